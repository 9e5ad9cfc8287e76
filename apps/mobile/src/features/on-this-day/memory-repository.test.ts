import { buildCard } from '../../../test/factories';
import { createStoreWithCards } from '../../../test/test-store';
import { listMemoryDates } from './memory-repository';

async function readMemoryDates(today, cardDates) {
  const store = await createStoreWithCards(cardDates.map((date) => buildCard('note', { date })));
  return store.read((connection) => listMemoryDates(connection, today));
}

describe('listMemoryDates', () => {
  it('returns the same day of earlier years, newest first', async () => {
    const cardDates = ['2017-01-08', '2026-01-08', '2026-01-08', '2026-01-09', '2027-01-08'];

    expect(await readMemoryDates('2027-01-08', cardDates)).toEqual(['2026-01-08', '2017-01-08']);
  });

  it('returns nothing in the first year of a journal', async () => {
    expect(await readMemoryDates('2027-01-08', ['2027-01-08'])).toEqual([]);
  });

  it.each([
    ['2027-02-28', ['2024-02-29']],
    ['2028-02-28', []],
    ['2028-02-29', ['2024-02-29']],
  ])('on %s, returns %j for a card on a leap day', async (today, expected) => {
    expect(await readMemoryDates(today, ['2024-02-29'])).toEqual(expected);
  });
});
