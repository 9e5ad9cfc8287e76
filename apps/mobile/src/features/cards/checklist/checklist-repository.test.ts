import { randomUUID } from 'node:crypto';

import { addTestCard, createTestStore } from '../../../../test/test-store';
import { listRoutines } from '../../routines/routine-repository';
import { findCard } from '../storage/card-repository';
import { buildItem } from './checklist-draft';
import { saveRepeatChanges, toggleItem } from './checklist-repository';

const START_DATE = '2027-01-09';

describe('toggleItem', () => {
  it('applies both of two concurrent toggles', async () => {
    const store = await createTestStore();
    const items = [buildItem(randomUUID(), 'Stretch'), buildItem(randomUUID(), 'Read')];
    const { id: cardId } = await addTestCard(store, 'checklist', {
      payload: { items, appliedRoutineIds: [] },
    });

    await Promise.all(
      items.map(({ id }) => store.write((writer) => toggleItem(writer, { cardId, itemId: id }))),
    );

    const card = await store.read((connection) => findCard(connection, cardId));
    expect(card.payload.items).toMatchObject([{ done: true }, { done: true }]);
  });
});

describe('saveRepeatChanges', () => {
  const item = { ...buildItem(randomUUID(), 'Stretch'), routineId: randomUUID() };

  async function saveChange(store, items, isRepeating) {
    const draft = { items, repeatChanges: { [item.routineId]: isRepeating } };
    await store.write((writer) => saveRepeatChanges(writer, draft, START_DATE));
    return store.read(listRoutines);
  }

  it('starts a routine for a marked item', async () => {
    expect(await saveChange(await createTestStore(), [item], true)).toMatchObject([
      { text: 'Stretch', active: true, startDate: START_DATE },
    ]);
  });

  it('starts no routine for a marked item that was removed', async () => {
    expect(await saveChange(await createTestStore(), [], true)).toEqual([]);
  });

  it('deletes a routine that was stopped', async () => {
    const store = await createTestStore();
    await saveChange(store, [item], true);

    expect(await saveChange(store, [], false)).toEqual([]);
  });
});
