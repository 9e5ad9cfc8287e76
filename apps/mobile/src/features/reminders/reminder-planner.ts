import type { ScheduledNotification } from '../../infrastructure/notifications/notifications';
import { addCalendarDays, listDates, type LocalDate } from '../../shared/dates/local-date';
import { toInstant } from '../../shared/dates/zoned-time';

/** A repeating trigger cannot skip a day, so each date has its own. iOS holds at most 64. */
const PLANNED_DAY_COUNT = 56;
const ID_PREFIX = 'reminder:';

export const REMINDER_CONTENT = { title: 'How was your day?', body: 'One small card is enough.' };

export interface ReminderSchedule {
  /** As `HH:mm`, or null when the reminder is off. */
  reminderTime: string | null;
  today: LocalDate;
  hasEntryToday: boolean;
}

export function isReminderId(notificationId: string): boolean {
  return notificationId.startsWith(ID_PREFIX);
}

/** Each id contains its trigger time, so a reminder whose time changes gets a new id. */
export function planReminders(
  { reminderTime, today, hasEntryToday }: ReminderSchedule,
  currentTime: Date,
  timeZone: string | undefined,
): ScheduledNotification[] {
  if (reminderTime === null) return [];
  const startDate = hasEntryToday ? addCalendarDays(today, 1) : today;
  return listDates({ startDate, endDate: addCalendarDays(today, PLANNED_DAY_COUNT - 1) })
    .map((date) => toInstant(date, reminderTime, timeZone))
    .filter((triggerAt) => triggerAt > currentTime)
    .map((triggerAt) => ({
      id: `${ID_PREFIX}${triggerAt.getTime()}`,
      triggerAt,
      ...REMINDER_CONTENT,
    }));
}
