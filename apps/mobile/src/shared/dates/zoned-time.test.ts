import { toInstant } from './zoned-time';

describe('toInstant', () => {
  it.each([
    ['2027-01-06', '20:30', 'America/Chicago', '2027-01-07T02:30:00.000Z'],
    ['2027-01-08', '00:00', 'Asia/Kathmandu', '2027-01-07T18:15:00.000Z'],
    ['2027-03-27', '21:00', 'Europe/Berlin', '2027-03-27T20:00:00.000Z'],
    ['2027-03-28', '01:30', 'Europe/Berlin', '2027-03-28T00:30:00.000Z'],
    ['2027-03-28', '21:00', 'Europe/Berlin', '2027-03-28T19:00:00.000Z'],
    ['2027-04-03', '21:00', 'Pacific/Auckland', '2027-04-03T08:00:00.000Z'],
  ])('converts %s %s in %s', (date, time, timeZone, expectedTimestamp) => {
    expect(toInstant(date, time, timeZone).toISOString()).toBe(expectedTimestamp);
  });
});
