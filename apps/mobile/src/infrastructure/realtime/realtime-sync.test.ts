import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { buildCard } from '../../../test/factories';
import { createFakeSocket } from '../../../test/fakes/fake-socket';
import { createSyncFixture } from '../../../test/sync-fixture';
import { startRealtimeSync } from './realtime-sync';

const BOX_ID = randomUUID();

let fixture;
let socket;
beforeEach(async () => {
  fixture = await createSyncFixture();
  fixture.server.boxIds.push(BOX_ID);
  socket = createFakeSocket();
  startRealtimeSync(socket.openSocket({ token: 'token' }), fixture.device.engine);
  await fixture.signIn();
});
afterEach(() => fixture.stop());

async function emitEvent(name, body) {
  socket.emitEvent(name, body);
  await flushPromises();
}

function buildBoxRecord(revision, fields = {}) {
  const row = buildCard('note', { boxId: BOX_ID, authorId: randomUUID(), ...fields });
  return { scopeId: BOX_ID, entityType: 'card', revision, row };
}

function buildDeletionRecord({ row, revision }) {
  const purgedRow = { ...row, payload: { appliedRoutineIds: [] }, deletedAt: row.updatedAt };
  return { scopeId: BOX_ID, entityType: 'purgedCard', revision: revision + 1, row: purgedRow };
}

describe('realtime sync', () => {
  it.each(['connect', 'sync:available'])('pulls on %s', async (eventName) => {
    const { row } = fixture.storeServerCard(buildCard('note'));

    await emitEvent(eventName);

    expect(await fixture.listCards()).toEqual([row]);
  });

  it('joins a box when a pull first lists it', async () => {
    const newBoxId = randomUUID();
    fixture.server.boxIds.push(newBoxId);

    await fixture.runSync();

    expect([...socket.joinedBoxIds]).toEqual([BOX_ID, newBoxId]);
  });

  it('joins its boxes again after a reconnect', async () => {
    await emitEvent('connect');

    expect([...socket.joinedBoxIds]).toEqual([BOX_ID]);
  });

  it('stores the card of card:upsert', async () => {
    const record = buildBoxRecord(1);

    await emitEvent('card:upsert', record);

    expect(await fixture.listCards()).toEqual([record.row]);
  });

  it('ignores an event with a lower revision', async () => {
    const record = buildBoxRecord(2);
    await emitEvent('card:upsert', record);

    await emitEvent(
      'card:upsert',
      buildBoxRecord(1, { id: record.row.id, payload: { text: 'Old' } }),
    );

    expect(await fixture.listCards()).toEqual([record.row]);
  });

  it('removes the card of card:delete', async () => {
    const record = buildBoxRecord(1);
    await emitEvent('card:upsert', record);

    await emitEvent('card:delete', buildDeletionRecord(record));

    expect(await fixture.listCards()).toEqual([]);
  });

  it('does not insert a card whose deletion arrived first', async () => {
    const record = buildBoxRecord(1);
    await emitEvent('card:delete', buildDeletionRecord(record));

    await emitEvent('card:upsert', record);

    expect(await fixture.listCards()).toEqual([]);
  });
});
