import { addCalendarDays, getWeekRange, listDates, toLocalDate } from './local-date';

describe('toLocalDate', () => {
  it('keeps a Chicago evening on its local date when UTC is a day ahead', () => {
    expect(toLocalDate(new Date('2027-01-06T20:30:00-06:00'), 'America/Chicago')).toBe(
      '2027-01-06',
    );
  });

  it('moves to the next date in a time zone ahead of UTC', () => {
    expect(toLocalDate(new Date('2027-01-06T20:30:00Z'), 'Asia/Tokyo')).toBe('2027-01-07');
  });
});

describe('addCalendarDays', () => {
  it('reaches a leap day', () => {
    expect(addCalendarDays('2028-03-01', -1)).toBe('2028-02-29');
  });
});

describe('listDates', () => {
  it('includes both ends of the range', () => {
    expect(listDates({ startDate: '2026-12-31', endDate: '2027-01-01' })).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });
});

describe('getWeekRange', () => {
  it.each([
    [1, '2027-01-04', '2027-01-10'],
    [0, '2027-01-10', '2027-01-16'],
  ])('starts the week of a Sunday on weekday %i', (firstWeekday, startDate, endDate) => {
    expect(getWeekRange('2027-01-10', firstWeekday)).toEqual({ startDate, endDate });
  });
});
