import { calculateMean } from '../../../shared/collections/statistics';

const AVERAGE_RADIUS_DAYS = 7;
const MAX_INTERPOLATION_DAYS = 3;

/** One value for each day, or null for a day without data. */
export type Series = readonly (number | null)[];

function listValues(series: Series, startIndex: number, endIndex: number): number[] {
  return series.slice(Math.max(startIndex, 0), endIndex + 1).filter((value) => value !== null);
}

/** The two-week mean around each day. It bridges short gaps, and keeps long ones. */
export function calculateMovingAverage(series: Series): Series {
  return series.map((_, index) => {
    const isBetweenValues =
      listValues(series, index - MAX_INTERPOLATION_DAYS, index).length > 0 &&
      listValues(series, index, index + MAX_INTERPOLATION_DAYS).length > 0;
    if (!isBetweenValues) return null;
    return calculateMean(
      listValues(series, index - AVERAGE_RADIUS_DAYS, index + AVERAGE_RADIUS_DAYS - 1),
    );
  });
}

/** Returns a round number of at least `value` whose half is a whole number. */
export function getAxisMaximum(value: number): number {
  const step = 2 * 10 ** Math.floor(Math.log10(Math.max(value / 2, 1)));
  return Math.ceil(value / step) * step;
}
