import { TEST_DATE } from '../../../../test/factories';
import { addTestCard, createTestStore } from '../../../../test/test-store';
import { findBoard } from './board-repository';
import { deleteCard, listBoardCards, restoreCard, saveLayout, updateCard } from './card-repository';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

function listCards() {
  return store.read((connection) => listBoardCards(connection, TEST_DATE));
}

async function addNotes(count) {
  for (let index = 0; index < count; index++) await addTestCard(store, 'note');
}

describe('listBoardCards', () => {
  it('creates no board for an empty day', async () => {
    await listCards();

    expect(await store.read((connection) => findBoard(connection, TEST_DATE))).toBeNull();
  });
});

describe('addCard', () => {
  it('creates the board with the first card', async () => {
    const card = await addTestCard(store, 'note');

    expect(await store.read((connection) => findBoard(connection, TEST_DATE))).toMatchObject({
      id: card.boardId,
    });
  });

  it('stores SQL syntax and emoji as text', async () => {
    const payload = { text: `'); DROP TABLE cards; -- "🌿" %_\\` };

    await addTestCard(store, 'note', { payload });

    expect(await listCards()).toMatchObject([{ payload }]);
  });

  it('refuses the 41st card', async () => {
    await addNotes(40);

    await expect(addTestCard(store, 'note')).rejects.toThrow('cardCount=40');
  });
});

describe('updateCard', () => {
  it('keeps a move that was made after the edit began', async () => {
    const card = await addTestCard(store, 'note');
    await store.write((writer) => saveLayout(writer, TEST_DATE, [{ ...card, x: 2 }]));

    await store.write((writer) => updateCard(writer, card, { payload: { text: 'Edited' } }));

    expect(await listCards()).toMatchObject([{ x: 2, payload: { text: 'Edited' } }]);
  });

  it('replaces the payload', async () => {
    const card = await addTestCard(store, 'note');

    await store.write((writer) => updateCard(writer, card, { payload: { text: 'Edited' } }));

    expect(await listCards()).toMatchObject([{ payload: { text: 'Edited' } }]);
  });
});

describe('deleteCard', () => {
  it('moves the card below into the vacated cells', async () => {
    const upperCard = await addTestCard(store, 'note', { size: 'full' });
    const lowerCard = await addTestCard(store, 'note');

    await store.write((writer) => deleteCard(writer, upperCard));

    expect(await listCards()).toMatchObject([{ id: lowerCard.id, y: 0 }]);
  });
});

describe('restoreCard', () => {
  it('returns the card to its former position', async () => {
    const upperCard = await addTestCard(store, 'note', { size: 'full' });
    const lowerCard = await addTestCard(store, 'note');
    await store.write((writer) => deleteCard(writer, upperCard));

    await store.write((writer) => restoreCard(writer, upperCard.id));

    expect(await listCards()).toMatchObject([
      { id: upperCard.id, y: 0 },
      { id: lowerCard.id, y: 2 },
    ]);
  });

  it('refuses when the board has become full', async () => {
    const card = await addTestCard(store, 'note');
    await store.write((writer) => deleteCard(writer, card));
    await addNotes(40);

    await expect(store.write((writer) => restoreCard(writer, card.id))).rejects.toThrow(
      'cardCount=40',
    );
  });
});
