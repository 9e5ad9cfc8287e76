import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';

import { TEST_DATE } from '../../../test/factories';
import { buildErrorResponse, createFakeApiServer } from '../../../test/fakes/fake-api-server';
import { createFakeSocket } from '../../../test/fakes/fake-socket';
import { pressButton, renderApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';
import { createTestServices } from '../../../test/test-services';

const FRIEND = {
  id: randomUUID(),
  displayName: 'Mara',
  friendsSince: '2026-12-01T10:00:00Z',
  lastSharedDate: null,
};
const CIRCLE = { friends: [FRIEND], maxFriendCount: 15, pendingInvites: [], blockedUsers: [] };
const DAY_PATH = `/circle/days/${FRIEND.id}/${TEST_DATE}`;
const DAY_ROUTE = `/shared-day?ownerId=${FRIEND.id}&date=${TEST_DATE}`;
const SHARED_DAY = {
  owner: FRIEND,
  date: TEST_DATE,
  background: 'paper',
  cardStyle: 'leaf',
  cards: [{ id: randomUUID(), w: 2, h: 1, type: 'note', payload: { text: 'Swam' } }],
  comments: [],
};

async function openFriendDay(overrides = {}) {
  const server = createFakeApiServer();
  server.routes[`GET ${DAY_PATH}`] = (_request, user) =>
    Response.json({ ...SHARED_DAY, reactions: [{ user, emoji: '👏' }] });
  await renderApp({
    services: await createSignedInServices({ server, ...overrides }),
    initialUrl: DAY_ROUTE,
  });
  await screen.findByLabelText('Note: Swam');
  return server;
}

async function sendComment(text) {
  await fireEvent.changeText(screen.getByLabelText('Write a comment'), text);
  await pressButton('Send comment');
}

describe('circle', () => {
  it.each(['/circle', '/share-day', '/invite?code=K7PM4XQD', DAY_ROUTE])(
    'asks to sign in and makes no request at route %#',
    async (initialUrl) => {
      const fetch = jest.fn();
      await renderApp({ services: createTestServices({ fetch }), initialUrl });

      await screen.findByText('Sign in to use this');

      expect(fetch).not.toHaveBeenCalled();
    },
  );

  it('keeps a failed comment in the field and resends it with the same id', async () => {
    const server = await openFriendDay();
    const requestBodies: unknown[] = [];
    server.routes[`POST ${DAY_PATH}/comments`] = async (request) => {
      requestBodies.push(await request.json());
      return requestBodies.length === 1
        ? buildErrorResponse(503, 'unavailable')
        : Response.json({});
    };

    await sendComment('Brave!');
    await screen.findByText(/^Not sent/);
    await pressButton('Send comment');

    await waitFor(() => expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(''));
    expect(requestBodies).toEqual([{ id: expect.any(String), text: 'Brave!' }, requestBodies[0]]);
  });

  it('refuses a comment of 301 code points without cutting it', async () => {
    const server = await openFriendDay();

    await sendComment('🌿'.repeat(301));

    expect(screen.getByText(/1 character too long/)).toBeOnTheScreen();
    expect(server.requestLog).not.toContain(`POST ${DAY_PATH}/comments`);
  });

  it('withdraws the current reaction when it is pressed again', async () => {
    const server = await openFriendDay();

    await fireEvent.press(screen.getByRole('radio', { name: 'Applause', checked: true }));

    await waitFor(() => expect(server.requestLog).toContain(`DELETE ${DAY_PATH}/reaction`));
  });

  it('hides the content of an open day once the server refuses it', async () => {
    const server = await openFriendDay();
    const refuseRequest = () => buildErrorResponse(404, 'day_not_found');
    server.routes[`GET ${DAY_PATH}`] = refuseRequest;
    server.routes[`POST ${DAY_PATH}/comments`] = refuseRequest;

    await sendComment('Brave!');

    await screen.findByText('This day is no longer shared');
    expect(screen.queryByLabelText('Note: Swam')).toBeNull();
  });

  it('closes an open day as soon as its owner makes it private', async () => {
    const { openSocket, emitEvent } = createFakeSocket();
    const server = await openFriendDay({ openSocket });
    server.routes[`GET ${DAY_PATH}`] = () => buildErrorResponse(404, 'day_not_found');

    await act(() => emitEvent('day:changed', undefined));

    expect(await screen.findByText('This day is no longer shared')).toBeOnTheScreen();
  });

  it('closes the detail of a card that its owner deletes', async () => {
    const { openSocket, emitEvent } = createFakeSocket();
    const server = await openFriendDay({ openSocket });
    await pressButton('Note: Swam');
    await screen.findByRole('button', { name: 'Close' });
    server.routes[`GET ${DAY_PATH}`] = () =>
      Response.json({ ...SHARED_DAY, cards: [], reactions: [] });

    await act(() => emitEvent('day:changed', undefined));

    await waitFor(() => expect(screen.queryAllByText('Swam').length).toBe(0));
  });

  it('shows a friend’s new name in the open friend list', async () => {
    const { openSocket, emitEvent } = createFakeSocket();
    const server = createFakeApiServer();
    server.routes['GET /circle'] = () => Response.json(CIRCLE);
    const services = await createSignedInServices({ server, openSocket });
    await renderApp({ services, initialUrl: '/circle?segment=friends' });
    await screen.findByText('Mara');
    server.routes['GET /circle'] = () =>
      Response.json({ ...CIRCLE, friends: [{ ...FRIEND, displayName: 'Marisol' }] });

    await act(() => emitEvent('day:changed', undefined));

    expect(await screen.findByText('Marisol')).toBeOnTheScreen();
  });

  it('shows an invite that is created while the friend list first loads', async () => {
    const invite = { id: randomUUID(), code: 'K7PM4XQD', expiresAt: '2099-01-01T10:00:00Z' };
    const server = createFakeApiServer();
    server.routes['GET /circle'] = () => new Promise(jest.fn());
    server.routes['POST /circle/invites'] = () => {
      server.routes['GET /circle'] = () => Response.json({ ...CIRCLE, pendingInvites: [invite] });
      return Response.json(invite);
    };
    const services = await createSignedInServices({ server });
    await renderApp({ services, initialUrl: '/circle?segment=friends' });

    await pressButton('New invite');

    expect(await screen.findByText('K7PM-4XQD')).toBeOnTheScreen();
  });

  it('deletes the stored friend list at sign-out', async () => {
    const server = createFakeApiServer();
    server.routes['GET /circle'] = () => Response.json(CIRCLE);
    const services = await createSignedInServices({ server });
    const driver = await services.openSqlDriver();
    const listStoredCircles = () => driver.runStatement('SELECT circle FROM cached_circles', []);
    await renderApp({ services, initialUrl: '/circle?segment=friends' });
    await screen.findByText('Mara');
    expect(await listStoredCircles()).toHaveLength(1);

    await act(() => router.push('/settings/account'));
    await pressButton('Sign out');
    await pressButton(/^Keep/);

    await waitFor(async () => expect(await listStoredCircles()).toEqual([]));
  });
});
