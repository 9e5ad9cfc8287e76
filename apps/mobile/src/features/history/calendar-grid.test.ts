import { buildCalendarWeeks } from './calendar-grid';

describe('buildCalendarWeeks', () => {
  it.each([
    ['Monday', 6, 1],
    ['Sunday', 0, 0],
    ['Saturday', 1, 6],
  ])(
    'with a %s start, gives November 2026 %i leading blanks',
    (_name, blankCount, firstWeekday) => {
      const cells = buildCalendarWeeks('2026-11', firstWeekday).flat();

      expect(cells.indexOf('2026-11-01')).toBe(blankCount);
    },
  );

  it('fills the last week with blanks', () => {
    expect(buildCalendarWeeks('2026-11', 1).at(-1)).toEqual(['2026-11-30', ...Array(6).fill(null)]);
  });

  it.each([
    ['2027-02', 28],
    ['2028-02', 29],
    ['2026-12', 31],
  ])('gives %s %i days', (month, dayCount) => {
    expect(buildCalendarWeeks(month, 1).flat().filter(Boolean)).toHaveLength(dayCount);
  });
});
