import { formatDate } from '../../../shared/dates/date-format';
import { addCalendarDays, toLocalDate, type LocalDate } from '../../../shared/dates/local-date';
import { getYear } from '../../../shared/dates/year-month';
import type { DeviceLocale } from '../../../shared/locale/device-locale';
import { formatDayName } from '../circle-format';
import type { Friend } from '../circle-types';

/** The line under a friend's name. */
export function describeFriend(
  { lastSharedDate, friendsSince }: Friend,
  today: LocalDate,
  locale: DeviceLocale,
): string {
  if (lastSharedDate === today) return 'Shared today';
  if (lastSharedDate === addCalendarDays(today, -1)) return 'Shared yesterday';
  if (lastSharedDate !== null) return `Shared ${formatDayName(lastSharedDate, today, locale)}`;
  const startDate = toLocalDate(new Date(friendsSince), locale.timeZone);
  const style = getYear(startDate) === getYear(today) ? 'month' : 'monthYear';
  return `Friends since ${formatDate(startDate, style, locale)}`;
}
