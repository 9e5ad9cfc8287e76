import { randomUUID } from 'node:crypto';

import { addTestCard, createTestStore } from '../../../test/test-store';
import { deriveRoutineCardId } from '../../infrastructure/journal/derived-ids';
import { deleteChecklistIfEmpty, toggleItem } from '../cards/checklist/checklist-repository';
import { deleteCard, findCard, listBoardCards, updateCard } from '../cards/storage/card-repository';
import { buildDefaultRoutineCard, buildGeneratedRoutineCard } from './routine-card';
import { generateRoutineItems } from './routine-generation';
import { deleteRoutine, listRoutines, startRoutines, updateRoutine } from './routine-repository';

const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';
const STRETCH = { id: randomUUID(), text: 'Stretch', startDate: TODAY };
const READ = { id: randomUUID(), text: 'Read', startDate: TODAY };

async function createStoreWithRoutines(routines, options) {
  const store = await createTestStore(options);
  await store.write((writer) => startRoutines(writer, routines));
  return store;
}

async function generateCard(store, date = TODAY) {
  await store.write((writer) => generateRoutineItems(writer, date));
  const cards = await store.read((connection) => listBoardCards(connection, date));
  return cards.find((card) => card.id === deriveRoutineCardId(date));
}

async function generateTexts(store, date) {
  return (await generateCard(store, date))?.payload.items.map((item) => item.text);
}

describe('generateRoutineItems', () => {
  it('adds one unchecked item per routine, in the order of creation', async () => {
    const card = await generateCard(await createStoreWithRoutines([STRETCH, READ]));

    expect(card.payload.items).toMatchObject([
      { text: 'Stretch', done: false },
      { text: 'Read', done: false },
    ]);
  });

  it('writes nothing when it runs again', async () => {
    const store = await createStoreWithRoutines([STRETCH]);
    await generateCard(store);
    const listener = jest.fn();
    store.subscribe(listener);

    await generateCard(store);

    expect(listener).not.toHaveBeenCalled();
  });

  it('generates identical rows on devices with different clocks', async () => {
    const firstStore = await createStoreWithRoutines([STRETCH, READ]);
    const secondStore = await createStoreWithRoutines([STRETCH, READ], {
      getCurrentTime: () => new Date('2027-01-08T03:00:00Z'),
    });

    expect(await generateCard(firstStore)).toEqual(await generateCard(secondStore));
  });

  it('records the default card as the row before the change', async () => {
    const store = await createStoreWithRoutines([STRETCH]);
    const listener = jest.fn();
    store.subscribe(listener);

    const after = await generateCard(store);

    expect(listener.mock.lastCall[0]).toContainEqual({
      entityType: 'card',
      before: buildDefaultRoutineCard(TODAY),
      after,
    });
  });

  it('appends a routine that was added later in the day', async () => {
    const store = await createStoreWithRoutines([STRETCH]);
    await generateCard(store);

    await store.write((writer) => startRoutines(writer, [READ]));

    expect(await generateTexts(store)).toEqual(['Stretch', 'Read']);
  });

  it('leaves a removed item out today and adds it tomorrow', async () => {
    const store = await createStoreWithRoutines([STRETCH, READ]);
    const card = await generateCard(store);
    const payload = { ...card.payload, items: card.payload.items.slice(1) };

    await store.write((writer) => updateCard(writer, card, { payload }));

    expect(await generateTexts(store, TODAY)).toEqual(['Read']);
    expect(await generateTexts(store, TOMORROW)).toEqual(['Stretch', 'Read']);
  });

  it('adds a new routine to a card that was deleted with its last item', async () => {
    const store = await createStoreWithRoutines([STRETCH]);
    const card = await generateCard(store);
    await store.write(async (writer) => {
      await updateCard(writer, card, { payload: { ...card.payload, items: [] } });
      await deleteChecklistIfEmpty(writer, card.id);
    });

    await store.write((writer) => startRoutines(writer, [READ]));

    expect(await generateTexts(store)).toEqual(['Read']);
  });

  it('does not restore a deleted card', async () => {
    const store = await createStoreWithRoutines([STRETCH]);
    const card = await generateCard(store);

    await store.write((writer) => deleteCard(writer, card));
    await store.write((writer) => startRoutines(writer, [READ]));

    expect(await generateCard(store)).toBeUndefined();
  });

  it.each([
    ['paused', (writer) => updateRoutine(writer, { id: STRETCH.id, active: false })],
    ['deleted', (writer) => deleteRoutine(writer, STRETCH.id)],
    ['not started', (writer) => startRoutines(writer, [{ ...STRETCH, startDate: TOMORROW }])],
  ])('skips a routine that is %s', async (_state, changeRoutine) => {
    const store = await createStoreWithRoutines([STRETCH]);

    await store.write(changeRoutine);

    expect(await generateCard(store)).toBeUndefined();
  });

  it('takes free cells on a board that has cards', async () => {
    const store = await createStoreWithRoutines([STRETCH]);
    await addTestCard(store, 'note', { size: 'wide' });

    expect(await generateCard(store)).toMatchObject({ x: 2, y: 0 });
  });

  it('adds no 41st card', async () => {
    const store = await createStoreWithRoutines([STRETCH]);
    for (let index = 0; index < 40; index++) await addTestCard(store, 'note');

    expect(await generateCard(store)).toBeUndefined();
  });
});

describe('buildGeneratedRoutineCard', () => {
  it('reconstructs the generated row from an edited card', async () => {
    const store = await createStoreWithRoutines([STRETCH, READ]);
    const expected = await generateCard(store);
    await store.write((writer) =>
      toggleItem(writer, { cardId: expected.id, itemId: expected.payload.items[0].id }),
    );

    const editedCard = await store.read((connection) => findCard(connection, expected.id));

    expect(buildGeneratedRoutineCard(editedCard, await store.read(listRoutines))).toEqual(expected);
  });
});
