import { act, fireEvent, screen } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';

import { buildBoxResponse } from '../../../../test/box-fixture';
import { buildCard } from '../../../../test/factories';
import { createFakeApiServer } from '../../../../test/fakes/fake-api-server';
import { createFakeSocket } from '../../../../test/fakes/fake-socket';
import { pressButton, renderApp } from '../../../../test/render-app';
import { createSignedInServices } from '../../../../test/signed-in-services';
import { readDeviceDate } from '../../../shared/dates/today-store';

async function renderBox() {
  const server = createFakeApiServer();
  const socket = createFakeSocket();
  const mara = server.createSession('Mara').profile;
  const box = buildBoxResponse([mara, server.createSession('Alex').profile]);
  server.boxIds = [box.id];
  server.routes['GET /boxes'] = () => Response.json([box]);
  const services = await createSignedInServices({ server, openSocket: socket.openSocket });
  await renderApp({ services, initialUrl: `/box/${box.id}` });
  await screen.findByRole('button', { name: 'Add mood' });

  function receiveCard(type, fields) {
    const row = buildCard(type, {
      boxId: box.id,
      authorId: mara.id,
      date: readDeviceDate(),
      ...fields,
    });
    return act(() =>
      socket.emitEvent('card:upsert', { scopeId: box.id, entityType: 'card', revision: 1, row }),
    );
  }

  return { server, socket, services, box, receiveCard };
}

describe('box screen', () => {
  it('shows the column of the user before that of the owner', async () => {
    await renderBox();

    expect(screen.getAllByRole('heading', { name: /^(You|Mara)$/ })[0]).toHaveTextContent('You');
  });

  it('recovers a bedtime draft after a relaunch and saves it to the box', async () => {
    const { services, box } = await renderBox();
    await pressButton('Add bedtime');
    await fireEvent.changeText(await screen.findByLabelText('Bedtime'), '00:30');
    await screen.findByDisplayValue('00:30');
    await screen.unmount();

    await renderApp({ services, initialUrl: `/box/${box.id}` });
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^You, Bedtime: \d+:30/ })).toBeOnTheScreen();
  });

  it('offers no checkbox on the checklist of another member', async () => {
    const { receiveCard } = await renderBox();
    const items = [{ id: randomUUID(), text: 'Lemons', done: false, routineId: null }];

    await receiveCard('checklist', { w: 2, h: 2, payload: { items, appliedRoutineIds: [] } });

    expect(await screen.findByRole('button', { name: /^Mara, Checklist/ })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('offers no daily repeat in a shared checklist', async () => {
    await renderBox();

    await pressButton('Add shared card');
    await pressButton('Checklist');

    expect(await screen.findByLabelText('Item 1')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('hides rename and delete from a member who is not the owner', async () => {
    await renderBox();

    await pressButton('More');

    expect(await screen.findByRole('button', { name: 'Leave box' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Rename|Delete) box$/ })).toBeNull();
  });

  it('replaces the board with a notice when the user is removed', async () => {
    const { server, socket, box } = await renderBox();
    server.routes['GET /boxes'] = () => Response.json([]);

    await act(() => socket.emitEvent('box:changed', { boxId: box.id }));

    expect(await screen.findByText('You’re no longer in Flat 4B')).toBeOnTheScreen();
  });
});
