import type { DeviceLocale } from '../locale/device-locale';
import { getDateTimeFormat } from './date-time-format-cache';
import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from './local-date';
import { getYear } from './year-month';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayShortMonth: { day: 'numeric', month: 'short' },
  dayShortMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthInitial: { month: 'narrow' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(
  date: LocalDate,
  style: keyof typeof DATE_STYLES,
  locale: DeviceLocale,
): string {
  const options = { ...DATE_STYLES[style], timeZone: 'UTC', calendar: 'gregory' };
  return getDateTimeFormat(locale.languageTag, options).format(new Date(`${date}T00:00:00Z`));
}

/** "Today", "Yesterday", a weekday within the last week, and otherwise the day and month. */
export function formatRelativeDate(
  date: LocalDate,
  today: LocalDate,
  locale: DeviceLocale,
): string {
  const elapsedDayCount = countDaysBetween(date, today);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  if (elapsedDayCount > 1 && elapsedDayCount < DAYS_PER_WEEK) {
    return formatDate(date, 'weekday', locale);
  }
  const isSameYear = getYear(date) === getYear(today);
  return formatDate(date, isSameYear ? 'dayMonth' : 'dayShortMonthYear', locale);
}

/** Formats the time of day of an ISO 8601 `timestamp` in the device's time zone. */
export function formatTime(timestamp: string, locale: DeviceLocale): string {
  return getDateTimeFormat(locale.languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: locale.hourCycle,
    timeZone: locale.timeZone,
  }).format(new Date(timestamp));
}

/** Formats an `HH:mm` value. */
export function formatLocalTime(time: string, locale: DeviceLocale): string {
  return formatTime(`1970-01-01T${time}:00Z`, { ...locale, timeZone: 'UTC' });
}
