import { TEST_LOCALE } from '../../../test/factories';
import { formatLocalTime, formatRelativeDate } from './date-format';

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-09', '9 January'],
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-02', 'Saturday'],
    ['2027-01-01', '1 January'],
    ['2026-12-31', '31 Dec 2026'],
  ])('on 8 January 2027, formats %s as "%s"', (date, expected) => {
    expect(formatRelativeDate(date, '2027-01-08', TEST_LOCALE)).toBe(expected);
  });
});

describe('formatLocalTime', () => {
  it('does not shift the value by the device’s time zone', () => {
    expect(formatLocalTime('21:30', { ...TEST_LOCALE, timeZone: 'Asia/Tokyo' })).toBe('21:30');
  });
});
