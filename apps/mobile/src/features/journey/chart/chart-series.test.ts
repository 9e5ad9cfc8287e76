import { calculateMovingAverage, getAxisMaximum } from './chart-series';

describe('calculateMovingAverage', () => {
  it('does not count a day without data as zero', () => {
    expect(calculateMovingAverage([2, null, 4])).toEqual([3, 3, 3]);
  });

  it('keeps a gap of a week', () => {
    const gap = Array(7).fill(null);

    expect(calculateMovingAverage([2, ...gap, 4])).toEqual([2, ...gap, 4]);
  });
});

describe('getAxisMaximum', () => {
  it.each([
    [0.3, 2],
    [12.5, 14],
    [74, 80],
    [80, 80],
    [680, 800],
  ])('rounds %d up to %d', (value, expected) => {
    expect(getAxisMaximum(value)).toBe(expected);
  });
});
