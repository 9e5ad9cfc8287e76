import { addCalendarDays, type DateRange, type LocalDate } from './local-date';

/** A calendar month as `YYYY-MM`. It sorts as a string. */
export type YearMonth = string;

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** The number of months since January of the year 0. */
export function toMonthIndex(month: YearMonth): number {
  return getYear(month) * 12 + Number(month.slice(5)) - 1;
}

export function fromMonthIndex(monthIndex: number): YearMonth {
  const year = String(Math.floor(monthIndex / 12)).padStart(4, '0');
  return `${year}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

export function getMonthStart(month: YearMonth): LocalDate {
  return `${month}-01`;
}

export function getMonthRange(month: YearMonth): DateRange {
  const nextMonth = fromMonthIndex(toMonthIndex(month) + 1);
  return {
    startDate: getMonthStart(month),
    endDate: addCalendarDays(getMonthStart(nextMonth), -1),
  };
}
