import { randomUUID } from 'node:crypto';

import { buildCard, TEST_DATE } from '../../../test/factories';
import { addTestCard, createTestStore } from '../../../test/test-store';
import { rejectedRows } from '../../infrastructure/database/schema/sync';
import { listRejectedRows } from '../../infrastructure/sync/rejected-rows';
import { MAX_CARDS_PER_BOARD } from '../cards/storage/board-capacity';
import { listBoardCards } from '../cards/storage/card-repository';
import { reuseRejectedRow } from './rejected-row-reuse';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

async function insertRejectedBoxCard(type, fields = {}) {
  const after = buildCard(type, { boxId: randomUUID(), authorId: randomUUID(), ...fields });
  const values = {
    reason: 'changes_forbidden',
    change: { entityType: 'card', before: null, after },
  };
  const [row] = await store.write(({ connection }) =>
    connection.insert(rejectedRows).values(values).returning(),
  );
  return row;
}

const reuseRow = (row) => store.write((writer) => reuseRejectedRow(writer, row));
const listCards = () => store.read((connection) => listBoardCards(connection, TEST_DATE));

describe('reuseRejectedRow', () => {
  it.each([
    ['note', { type: 'note', payload: { text: 'Coffee on the balcony' } }],
    ['spending', { type: 'expense', payload: { amount: '18.40', currency: 'EUR' } }],
    ['bedtime', { type: 'note', payload: { text: 'Went to bed at 23:00' } }],
  ])('moves a %s card from a box to the journal', async (type, expected) => {
    await reuseRow(await insertRejectedBoxCard(type));

    expect(await listCards()).toMatchObject([expected]);
    expect(await store.read(listRejectedRows)).toEqual([]);
  });

  it('keeps the other versions of a note', async () => {
    await reuseRow(await insertRejectedBoxCard('note', { conflictTexts: ['Tea'] }));

    expect(await listCards()).toMatchObject([{ conflictTexts: ['Tea'] }]);
  });

  it('adds one card when it is called twice', async () => {
    const row = await insertRejectedBoxCard('note');

    await Promise.all([reuseRow(row), reuseRow(row)]);

    expect(await listCards()).toHaveLength(1);
  });

  it('keeps the rejected row when the day is full', async () => {
    const row = await insertRejectedBoxCard('note');
    await Promise.all(
      Array.from({ length: MAX_CARDS_PER_BOARD }, () => addTestCard(store, 'mood')),
    );

    await expect(reuseRow(row)).rejects.toThrow('is full');

    expect(await store.read(listRejectedRows)).toEqual([row]);
  });
});
