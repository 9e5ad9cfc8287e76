import { createBoxFixture } from '../../../test/box-fixture';
import { TEST_DATE } from '../../../test/factories';
import { addTestCard } from '../../../test/test-store';
import { getBoxDay } from '../cards/storage/box-card-repository';
import { deleteCard, listBoardCards } from '../cards/storage/card-repository';
import { countActiveDaysByMonth } from '../history/history-repository';
import { getJourney } from '../journey/journey-repository';
import { listDeletedCards } from '../recently-deleted/recently-deleted-repository';
import { searchCards } from '../search/search-repository';
import { getStreak } from '../streak/streak-repository';

describe('a device with only box cards', () => {
  let store;

  beforeAll(async () => {
    const fixture = await createBoxFixture();
    store = fixture.store;
    await fixture.saveCard({ type: 'note', payload: { text: 'Soup' } });
    await fixture.saveCard({ type: 'mood', payload: { level: 4, tag: null } });
    const deletedCard = await fixture.saveCard({ type: 'note', payload: { text: 'Bins' } });
    await store.write((writer) => deleteCard(writer, deletedCard));
  });

  it('has an empty board', async () => {
    expect(await store.read((connection) => listBoardCards(connection, TEST_DATE))).toEqual([]);
  });

  it('has no day in History', async () => {
    expect(await store.read((connection) => countActiveDaysByMonth(connection, 2027))).toEqual({});
  });

  it('has no data in Journey', async () => {
    const journey = await store.read((connection) =>
      getJourney(connection, { startDate: TEST_DATE, endDate: TEST_DATE }),
    );

    expect(journey).toMatchObject({ activeDayCount: 0, moods: [] });
  });

  it('has no search result', async () => {
    const results = await store.read((connection) =>
      searchCards(connection, { query: 'soup', type: 'note', limit: 10 }),
    );

    expect(results.cards).toEqual([]);
  });

  it('has no streak', async () => {
    expect(await store.read((connection) => getStreak(connection, TEST_DATE))).toBe(0);
  });

  it('has no card in Recently deleted', async () => {
    expect(await store.read((connection) => listDeletedCards(connection, new Date()))).toEqual([]);
  });
});

describe('a box', () => {
  it('contains no card of the journal', async () => {
    const { store, box } = await createBoxFixture();
    await addTestCard(store, 'mood');
    await addTestCard(store, 'note');

    const day = await store.read((connection) => getBoxDay(connection, box.id, TEST_DATE));

    expect(day).toMatchObject({ personalCards: [], sharedCards: [] });
  });
});
