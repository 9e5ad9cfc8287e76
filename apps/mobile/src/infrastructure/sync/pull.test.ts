import { randomUUID } from 'node:crypto';

import { buildCard } from '../../../test/factories';
import { createSyncFixture } from '../../../test/sync-fixture';

let fixture;
beforeEach(async () => {
  fixture = await createSyncFixture();
  await fixture.signIn();
});
afterEach(() => fixture.stop());

/** Saves `card` while a pull is under way, and lets no push through afterwards. */
function saveDuringNextPull(card) {
  delete fixture.server.routes['POST /sync/push'];
  fixture.interceptRequest('/sync/pull', async (request) => {
    await fixture.saveCards(card);
    return fixture.server.fetch(request);
  });
}

describe('pull', () => {
  it('fetches pages until the server has no more', async () => {
    fixture.server.pageSize = 2;
    Array.from({ length: 5 }, () => fixture.storeServerCard(buildCard('note')));

    await fixture.runSync();

    expect(await fixture.listCards()).toHaveLength(5);
  });

  it.each([
    ['photo', 1],
    ['note', 0],
  ])('after three pages of %s cards, has photoCardVersion=%i', async (type, expected) => {
    fixture.server.pageSize = 1;
    Array.from({ length: 3 }, () => fixture.storeServerCard(buildCard(type)));

    await fixture.runSync();

    expect(fixture.device.engine.status.getState().photoCardVersion).toBe(expected);
  });

  it('leaves a row that has a change in the outbox', async () => {
    const { row } = fixture.storeServerCard(buildCard('note'));
    const editedCard = { ...row, payload: { text: 'Typed here' } };
    saveDuringNextPull(editedCard);

    await fixture.runSync();

    expect(await fixture.listCards()).toEqual([editedCard]);
  });

  it('does not write a row again that a push response has stored', async () => {
    const runStatement = jest.spyOn(fixture.device.driver, 'runStatement');

    await fixture.saveCards(buildCard('note'));
    runStatement.mockClear();
    await fixture.runSync();

    const statements = runStatement.mock.calls.map(([statement]) => statement);
    expect(statements.filter((text) => text.startsWith('insert into "cards"'))).toHaveLength(1);
  });

  it('removes a card that the server has purged', async () => {
    const record = fixture.storeServerCard(buildCard('note'));
    await fixture.runSync();
    const row = {
      ...record.row,
      payload: { appliedRoutineIds: [] },
      deletedAt: record.row.updatedAt,
    };
    fixture.server.storeRecord({ ...record, entityType: 'purgedCard', row });

    await fixture.runSync();

    expect(await fixture.listCards()).toEqual([]);
  });

  it('deletes the cards of a box that is no longer listed, but not their outbox changes', async () => {
    const { row: journalCard } = fixture.storeServerCard(buildCard('mood'));
    const boxCard = buildCard('note', { boxId: randomUUID(), authorId: fixture.userId });
    saveDuringNextPull(boxCard);

    await fixture.runSync();

    expect(await fixture.listCards()).toEqual([journalCard]);
    expect(await fixture.listOutbox()).toMatchObject([{ scopeId: boxCard.boxId }]);
  });
});
