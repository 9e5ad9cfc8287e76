import { splitIntoChunks } from '../../shared/collections/chunk';
import {
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
  type LocalDate,
} from '../../shared/dates/local-date';
import { getMonthRange, getYearMonth, type YearMonth } from '../../shared/dates/year-month';

/** Returns whole weeks, in which a day outside `month` is null. */
export function buildCalendarWeeks(month: YearMonth, firstWeekday: number): (LocalDate | null)[][] {
  const { startDate, endDate } = getMonthRange(month);
  const dates = listDates({
    startDate: getWeekRange(startDate, firstWeekday).startDate,
    endDate: getWeekRange(endDate, firstWeekday).endDate,
  });
  return splitIntoChunks(
    dates.map((date) => (getYearMonth(date) === month ? date : null)),
    DAYS_PER_WEEK,
  );
}
