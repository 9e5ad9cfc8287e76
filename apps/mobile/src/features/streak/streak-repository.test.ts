import { addTestCard, createTestStore } from '../../../test/test-store';
import { toLocalDate } from '../../shared/dates/local-date';
import { deleteCard } from '../cards/storage/card-repository';
import { getBestStreak, getStreak } from './streak-repository';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

function addNotes(...dates) {
  return Promise.all(dates.map((date) => addTestCard(store, 'note', { date })));
}

function readStreak(today) {
  return store.read((connection) => getStreak(connection, today));
}

describe('getStreak', () => {
  it('counts a 23-hour day as one day', async () => {
    const timestamps = [
      '2027-03-27T23:30+01:00',
      '2027-03-28T23:30+02:00',
      '2027-03-29T00:10+02:00',
    ];
    await addNotes(
      ...timestamps.map((timestamp) => toLocalDate(new Date(timestamp), 'Europe/Berlin')),
    );

    expect(await readStreak('2027-03-29')).toBe(3);
  });

  it('continues while today is empty', async () => {
    await addNotes('2027-01-04');

    expect(await readStreak('2027-01-05')).toBe(1);
  });

  it('is 0 after a whole day without a card', async () => {
    await addNotes('2027-01-04');

    expect(await readStreak('2027-01-06')).toBe(0);
  });

  it('stops at a missed day', async () => {
    await addNotes('2027-01-01', '2027-01-02', '2027-01-04', '2027-01-05');

    expect(await readStreak('2027-01-05')).toBe(2);
  });

  it('is repaired by a card on the missed day', async () => {
    await addNotes('2027-01-01', '2027-01-02', '2027-01-04', '2027-01-05');

    await addNotes('2027-01-03');

    expect(await readStreak('2027-01-05')).toBe(5);
  });

  it('ignores a deleted card', async () => {
    const [card] = await addNotes(
      '2027-01-04',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
      '2027-01-05',
    );

    await store.write((writer) => deleteCard(writer, card));

    expect(await readStreak('2027-01-05')).toBe(1);
  });
});

describe('getBestStreak', () => {
  function readBestStreak(today) {
    return store.read((connection) => getBestStreak(connection, today));
  }

  it('is 0 for an empty journal', async () => {
    expect(await readBestStreak('2027-01-08')).toBe(0);
  });

  it('finds the longest run of days, across a new year', async () => {
    await addNotes(
      '2026-12-30',
      '2026-12-31',
      '2026-12-31',
      '2027-01-01',
      '2027-01-07',
      '2027-01-08',
    );

    expect(await readBestStreak('2027-01-08')).toBe(3);
  });

  it('ignores days after today', async () => {
    await addNotes('2027-01-08', '2027-01-09');

    expect(await readBestStreak('2027-01-08')).toBe(1);
  });
});
