import { randomUUID } from 'node:crypto';

import { buildCard, TEST_DATE } from '../../../test/factories';
import { createStoreWithCards } from '../../../test/test-store';
import { listBoardCards } from '../cards/storage/card-repository';
import { resolveConflict } from './conflict-resolution';

async function resolveAndListCards(card, resolution) {
  const store = await createStoreWithCards([card]);
  await store.write((writer) => resolveConflict(writer, card, resolution));
  return store.read((connection) => listBoardCards(connection, TEST_DATE));
}

describe('resolveConflict', () => {
  const note = buildCard('note', { payload: { text: 'Tea' }, conflictTexts: ['Coffee'] });
  const item = { id: randomUUID(), text: 'Buy tea', done: true, routineId: null };
  const payload = { items: [item], appliedRoutineIds: [] };

  it.each([
    [{ kind: 'current' }, ['Tea']],
    [{ kind: 'replace', text: 'Coffee' }, ['Coffee']],
    [{ kind: 'all' }, ['Tea', 'Coffee']],
  ])('with %j leaves the notes %j', async (resolution, expectedTexts) => {
    const cards = await resolveAndListCards(note, resolution);

    expect(cards).toMatchObject(
      expectedTexts.map((text) => ({ payload: { text }, conflictTexts: [] })),
    );
  });

  it('gives an item the selected text and leaves the other texts unresolved', async () => {
    const checklist = buildCard('checklist', {
      payload,
      conflictTexts: ['Buy coffee', 'Call Sam'],
    });
    const resolution = { kind: 'replaceItem', itemId: item.id, text: 'Buy coffee' };

    expect(await resolveAndListCards(checklist, resolution)).toMatchObject([
      { payload: { items: [{ ...item, text: 'Buy coffee' }] }, conflictTexts: ['Call Sam'] },
    ]);
  });

  it('keeps all versions of a checklist item as items', async () => {
    const checklist = buildCard('checklist', { payload, conflictTexts: ['Buy coffee'] });

    const cards = await resolveAndListCards(checklist, { kind: 'all' });

    expect(cards).toMatchObject([
      { payload: { items: [item, { text: 'Buy coffee', done: false }] }, conflictTexts: [] },
    ]);
  });
});
