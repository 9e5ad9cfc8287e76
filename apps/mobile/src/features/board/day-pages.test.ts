import { getLastPageIndex, getPageDate, getPageIndex } from './day-pages';

const today = '2027-01-08';

describe('day pages', () => {
  it('end at today', () => {
    const pages = { today, futureDates: [] };

    expect(getPageDate(getLastPageIndex(pages), pages)).toBe(today);
  });

  it('skip the empty days before a future board', () => {
    const pages = { today, futureDates: ['2027-01-12'] };

    expect(getPageDate(getPageIndex(today, pages) + 1, pages)).toBe('2027-01-12');
  });

  it('map a future date without a board to today', () => {
    const pages = { today, futureDates: ['2027-01-12'] };

    expect(getPageDate(getPageIndex('2027-01-09', pages), pages)).toBe(today);
  });

  it.each(['1998-05-01', '2026-03-29', '2026-10-25'])('map %s to its own page', (date) => {
    const pages = { today, futureDates: [] };

    expect(getPageDate(getPageIndex(date, pages), pages)).toBe(date);
  });
});
