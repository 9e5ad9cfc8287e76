import { buildCard, TEST_DATE } from '../../../test/factories';
import { addTestCard, createStoreWithCards, createTestStore } from '../../../test/test-store';
import { deleteCard } from '../cards/storage/card-repository';
import { listActiveDays, listFutureDates } from './calendar-repository';

const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

function readActiveDays(store) {
  return store.read((connection) => listActiveDays(connection, WEEK));
}

describe('listActiveDays', () => {
  it('rounds the mean of the mood levels', async () => {
    const store = await createTestStore();
    for (const level of [2, 5, 5]) {
      await addTestCard(store, 'mood', { payload: { level, tag: null } });
    }
    await addTestCard(store, 'note');

    expect(await readActiveDays(store)).toEqual([{ date: TEST_DATE, moodLevel: 4 }]);
  });

  it('includes a day without a mood', async () => {
    const store = await createTestStore();
    await addTestCard(store, 'note');

    expect(await readActiveDays(store)).toEqual([{ date: TEST_DATE, moodLevel: null }]);
  });

  it('includes both ends of the range and nothing outside it', async () => {
    const dates = ['2027-01-03', WEEK.startDate, WEEK.endDate, '2027-01-11'];
    const store = await createStoreWithCards(dates.map((date) => buildCard('note', { date })));

    const days = await readActiveDays(store);

    expect(days.map((day) => day.date)).toEqual([WEEK.startDate, WEEK.endDate]);
  });

  it('omits a day whose cards are deleted', async () => {
    const store = await createTestStore();
    const card = await addTestCard(store, 'note');
    await store.write((writer) => deleteCard(writer, card));

    expect(await readActiveDays(store)).toEqual([]);
  });
});

describe('listFutureDates', () => {
  it('returns each date after today once, in ascending order', async () => {
    const store = await createTestStore();
    for (const date of ['2027-01-10', '2027-01-09', '2027-01-09', TEST_DATE]) {
      await addTestCard(store, 'note', { date });
    }

    const dates = await store.read((connection) => listFutureDates(connection, TEST_DATE));

    expect(dates).toEqual(['2027-01-09', '2027-01-10']);
  });
});
