import { formatDate, formatRelativeDate, formatTime } from '../../shared/dates/date-format';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  toLocalDate,
  type LocalDate,
} from '../../shared/dates/local-date';
import type { DeviceLocale } from '../../shared/locale/device-locale';

const MAX_FULL_NAME_LENGTH = 16;

export function getFirstName(displayName: string): string {
  return displayName.replace(/ .*/, '');
}

/** Keeps a long `displayName` from filling the line that it shares with other text. */
export function shortenName(displayName: string): string {
  return displayName.length > MAX_FULL_NAME_LENGTH ? getFirstName(displayName) : displayName;
}

/** "Mara", "Mara and Jon" or "Mara and 2 others". Hermes has no `Intl.ListFormat`. */
export function formatNames(displayNames: readonly string[]): string {
  const names = displayNames.map(shortenName);
  if (names.length <= 2) return names.join(' and ');
  return `${names[0]} and ${names.length - 1} others`;
}

/** The weekday within the last week, as in "Mara’s Friday", and otherwise the day and month. */
export function formatDayName(date: LocalDate, today: LocalDate, locale: DeviceLocale): string {
  const isRecent = countDaysBetween(date, today) < DAYS_PER_WEEK;
  return isRecent ? formatDate(date, 'weekday', locale) : formatRelativeDate(date, today, locale);
}

/** The time of day for a `timestamp` of today, and otherwise its day. */
export function formatTimestamp(timestamp: string, today: LocalDate, locale: DeviceLocale): string {
  const date = toLocalDate(new Date(timestamp), locale.timeZone);
  return date >= today ? formatTime(timestamp, locale) : formatRelativeDate(date, today, locale);
}
