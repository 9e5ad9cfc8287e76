import { randomUUID } from 'node:crypto';

import { buildCard } from '../../../test/factories';
import { buildErrorResponse } from '../../../test/fakes/fake-api-server';
import { createSyncFixture } from '../../../test/sync-fixture';
import { listRejectedRows } from './rejected-rows';

let fixture;
beforeEach(async () => {
  fixture = await createSyncFixture();
  await fixture.signIn();
});
afterEach(() => fixture.stop());

function recordBatches() {
  const batches = [];
  const handlePush = fixture.server.routes['POST /sync/push'];
  fixture.server.routes['POST /sync/push'] = async (request) => {
    batches.push((await request.clone().json()).changes);
    return handlePush(request);
  };
  return batches;
}

function rejectNextChangeOf(card) {
  fixture.interceptRequest('/sync/push', async (request) => {
    const { changeId } = (await request.json()).changes.find(
      ({ entityId }) => entityId === card.id,
    );
    return buildErrorResponse(422, 'changes_invalid', { changeIds: [changeId] });
  });
}

describe('push', () => {
  it('sends the outbox in order, in batches of at most 500 changes', async () => {
    const batches = recordBatches();
    const cards = Array.from({ length: 1100 }, () => buildCard('mood'));

    await fixture.saveCards(...cards);
    await fixture.runSync();

    expect(batches.map((batch) => batch.length)).toEqual([500, 500, 100]);
    expect(batches.flat().map(({ entityId }) => entityId)).toEqual(cards.map(({ id }) => id));
    expect(await fixture.listOutbox()).toEqual([]);
  });

  it('splits a batch of large changes', async () => {
    const batches = recordBatches();
    const items = Array.from({ length: 50 }, () => ({
      id: randomUUID(),
      text: 'x'.repeat(200),
      done: false,
      routineId: null,
    }));
    const payload = { items, appliedRoutineIds: [] };

    await fixture.saveCards(
      ...Array.from({ length: 60 }, () => buildCard('checklist', { payload })),
    );
    await fixture.runSync();

    expect(batches).toHaveLength(2);
  });

  it('keeps an edit that is made while an earlier one is being sent', async () => {
    const card = buildCard('note');
    let cardAfterFirstResponse;
    fixture.interceptRequest('/sync/push', async (request) => {
      await fixture.saveCards({ ...card, payload: { text: 'Second' } });
      return fixture.server.fetch(request);
    });
    fixture.interceptRequest('/sync/push', async (request) => {
      cardAfterFirstResponse = await fixture.findCard(card.id);
      return fixture.server.fetch(request);
    });

    await fixture.saveCards(card);
    await fixture.runSync();

    expect(cardAfterFirstResponse.payload.text).toBe('Second');
    expect(fixture.server.records).toMatchObject([{ row: { payload: { text: 'Second' } } }]);
  });

  it('reverts an edit that lost the merge and so raised no revision', async () => {
    const record = fixture.storeServerCard(buildCard('mood', { x: 1 }));
    await fixture.runSync();
    fixture.interceptRequest('/sync/push', async () => Response.json({ records: [record] }));

    await fixture.saveCards({ ...record.row, x: 2 });
    await fixture.runSync();

    expect(await fixture.listCards()).toEqual([record.row]);
  });

  it('does not advance the cursor past a row from another device', async () => {
    const { row } = fixture.storeServerCard(buildCard('note'));

    await fixture.saveCards(buildCard('mood'));
    await fixture.runSync();

    expect(await fixture.findCard(row.id)).toEqual(row);
  });
});

describe('rejected change', () => {
  it('moves the last version of its row to the rejected rows', async () => {
    const card = buildCard('note');
    const editedCard = { ...card, payload: { text: 'Edited' } };
    rejectNextChangeOf(card);

    await fixture.saveCards(card, editedCard);
    await fixture.runSync();

    expect(await fixture.listCards()).toEqual([]);
    expect(await fixture.device.store.read(listRejectedRows)).toMatchObject([
      { reason: 'changes_invalid', change: { after: editedCard } },
    ]);
  });

  it('does not block the other changes of its batch', async () => {
    const [invalidCard, validCard] = [buildCard('note'), buildCard('mood')];
    rejectNextChangeOf(invalidCard);

    await fixture.saveCards(invalidCard, validCard);
    await fixture.runSync();

    expect(fixture.server.records.map(({ row }) => row)).toEqual([validCard]);
  });

  it('is replaced by the version on the server', async () => {
    const { row } = fixture.storeServerCard(buildCard('note'));
    await fixture.runSync();
    rejectNextChangeOf(row);

    await fixture.saveCards({ ...row, payload: { text: 'Edited' } });
    await fixture.runSync();

    expect(await fixture.listCards()).toEqual([row]);
  });
});
