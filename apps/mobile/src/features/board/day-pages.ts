import { addCalendarDays, countDaysBetween, type LocalDate } from '../../shared/dates/local-date';

/** The date of page 0. With a fixed origin, a day keeps its index when `today` changes. */
const ORIGIN_DATE = '2000-01-01';

/** Every day up to `today` has a page. After it, only `futureDates` do. */
export interface DayPages {
  today: LocalDate;
  futureDates: readonly LocalDate[];
}

/** A future `date` without a page maps to the page of `today`. */
export function getPageIndex(date: LocalDate, { today, futureDates }: DayPages): number {
  if (date <= today) return countDaysBetween(ORIGIN_DATE, date);
  return countDaysBetween(ORIGIN_DATE, today) + futureDates.indexOf(date) + 1;
}

export function getLastPageIndex(pages: DayPages): number {
  return getPageIndex(pages.today, pages) + pages.futureDates.length;
}

export function getPageDate(index: number, pages: DayPages): LocalDate {
  const futureIndex = index - getPageIndex(pages.today, pages) - 1;
  return pages.futureDates[futureIndex] ?? addCalendarDays(ORIGIN_DATE, index);
}
