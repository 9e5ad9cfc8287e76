import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createFakeApiServer } from '../../../test/fakes/fake-api-server';
import { createFakeNetworkMonitor } from '../../../test/fakes/fake-network-monitor';
import { createFakeSocket } from '../../../test/fakes/fake-socket';
import { pressButton, renderApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';
import { createTestServices } from '../../../test/test-services';

const initialUrl = '/settings/account';

async function renderSignedIn(options) {
  await renderApp({ services: await createSignedInServices(options), initialUrl });
  await screen.findByText('Backed up');
}

describe('account screen', () => {
  it('opens no connection until the user has signed in', async () => {
    const server = createFakeApiServer();
    const socket = createFakeSocket();
    const services = createTestServices({ fetch: server.fetch, openSocket: socket.openSocket });
    await renderApp({ services, initialUrl });
    await pressButton('Sign in');
    expect([server.requestLog, socket.token]).toEqual([[], null]);

    await pressButton('Sign in with Google');

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
    expect(socket.token).toBe(await services.tokenStorage.readToken());
  });

  it('explains a sign-in that cannot reach the server', async () => {
    const services = createTestServices({ fetch: () => Promise.reject(new TypeError('offline')) });
    await renderApp({ services, initialUrl: '/sign-in' });

    await pressButton('Sign in with Google');

    expect(await screen.findByText(/can’t connect/)).toBeOnTheScreen();
  });

  it('syncs when the network returns', async () => {
    const server = createFakeApiServer();
    const network = createFakeNetworkMonitor();
    await renderSignedIn({ server, network });
    await act(() => network.setOnline(false));
    server.requestLog.length = 0;

    await act(() => network.setOnline(true));

    await waitFor(() => expect(server.requestLog).toContain('GET /sync/pull'));
  });

  it('reports no connection failure while the sync after a reconnect runs', async () => {
    const server = createFakeApiServer();
    const network = createFakeNetworkMonitor();
    await renderSignedIn({ server, network });
    server.routes['GET /sync/pull'] = () => Promise.reject(new TypeError('offline'));
    await act(() => network.setOnline(false));
    await pressButton('Back up now');
    await screen.findByText(/You’re offline/);
    server.routes['GET /sync/pull'] = () => new Promise(jest.fn());

    await act(() => network.setOnline(true));

    expect(screen.queryByText('Can’t connect')).toBeNull();
  });

  it('syncs on a return to the foreground', async () => {
    const server = createFakeApiServer();
    AppState.addEventListener.mockClear();
    await renderSignedIn({ server });
    server.requestLog.length = 0;

    await act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    await waitFor(() => expect(server.requestLog).toContain('GET /sync/pull'));
  });

  it('saves a new display name', async () => {
    await renderSignedIn();
    await pressButton(/^Name/);

    await fireEvent.changeText(await screen.findByLabelText('Display name'), ' Alexandra ');
    await pressButton('Save');

    expect(await screen.findByText('Alexandra')).toBeOnTheScreen();
  });

  it('closes the socket on sign-out', async () => {
    const socket = createFakeSocket();
    await renderSignedIn({ openSocket: socket.openSocket });

    await pressButton('Sign out');
    await pressButton('Keep journal on this phone');

    await waitFor(() => expect(socket.token).toBeNull());
  });
});

describe('after another device has deleted the account', () => {
  beforeEach(async () => {
    const server = createFakeApiServer();
    const { openSocket, emitEvent } = createFakeSocket();
    await renderSignedIn({ server, openSocket, requestIdToken: async () => 'New account' });
    server.revokeSessions();
    await act(() => emitEvent('sync:available', undefined));
    await screen.findByText('Sign in again');
  });

  it('shows no time of a last backup', () => {
    expect(screen.queryByText(/^Last backup/)).toBeNull();
  });

  it.each([
    ['at sign-out', ['Sign out', 'Clear it from this phone']],
    ['at the next sign-in', ['Sign in', 'Sign in with Google', 'Start without it']],
    ['from Delete account', ['Delete account and data', 'Sign out', 'Clear it from this phone']],
  ])('warns that clearing the journal %s can erase its only copy', async (_route, buttonNames) => {
    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(await screen.findByText(/may be the only copy/)).toBeOnTheScreen();
  });
});
