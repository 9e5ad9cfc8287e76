import { formatDate, formatRelativeDate } from '../../shared/dates/date-format';
import { addCalendarDays, type LocalDate } from '../../shared/dates/local-date';
import type { DeviceLocale } from '../../shared/locale/device-locale';

export function formatDayHeading(
  date: LocalDate,
  today: LocalDate,
  locale: DeviceLocale,
): { overline: string; title: string } {
  const weekday = formatDate(date, 'weekday', locale);
  if (date !== today && date !== addCalendarDays(today, -1)) {
    return { overline: formatDate(date, 'dayMonthYear', locale), title: weekday };
  }
  return {
    overline: `${weekday} · ${formatDate(date, 'dayMonth', locale)}`,
    title: formatRelativeDate(date, today, locale),
  };
}
