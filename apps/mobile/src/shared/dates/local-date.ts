import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { getDateTimeFormat } from './date-time-format-cache';

export const DAYS_PER_WEEK = 7;

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/**
 * Returns the calendar day of `instant` in `timeZone`. The zone is a parameter because Hermes
 * caches the one that `Date` getters use until the app restarts.
 */
export function toLocalDate(instant: Date, timeZone: string | undefined): LocalDate {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = getDateTimeFormat('en-US', options).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addCalendarDays(startDate, index));
}

/** `firstWeekday` is 0 for Sunday through 6 for Saturday. */
export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const dayIndex = (parseISO(date).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addCalendarDays(date, -dayIndex);
  return { startDate, endDate: addCalendarDays(startDate, DAYS_PER_WEEK - 1) };
}
