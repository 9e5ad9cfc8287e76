import { calculateCompletionPercent, groupByCurrency, roundMoodLevel } from './journey-statistics';

describe('calculateCompletionPercent', () => {
  it.each([
    [0, 3, 0],
    [1, 1000, 1],
    [2, 3, 67],
    [999, 1000, 99],
    [3, 3, 100],
  ])('converts %i of %i to %i percent', (doneCount, itemCount, expected) => {
    expect(calculateCompletionPercent(doneCount, itemCount)).toBe(expected);
  });
});

describe('roundMoodLevel', () => {
  it('rounds to the nearest level, and a half upward', () => {
    expect([1, 3.49, 3.5, 5].map(roundMoodLevel)).toEqual([1, 3, 4, 5]);
  });
});

describe('groupByCurrency', () => {
  it('orders currencies by their number of days, not by amount', () => {
    const groups = groupByCurrency([
      { date: '2027-01-01', currency: 'JPY', hundredths: 68_000 },
      { date: '2027-01-02', currency: 'EUR', hundredths: 10 },
      { date: '2027-01-03', currency: 'EUR', hundredths: 20 },
    ]);

    expect(groups).toMatchObject([
      { currency: 'EUR', totalHundredths: 30 },
      { currency: 'JPY', totalHundredths: 68_000 },
    ]);
  });
});
