import { Mutex } from 'async-mutex';

import type {
  Notifications,
  ScheduledNotification,
} from '../../infrastructure/notifications/notifications';
import { isReminderId } from './reminder-planner';

/** Without it, a run could list the ids before an earlier run has scheduled its reminders. */
const mutex = new Mutex();

/**
 * A force stop on Android removes the app's alarms, although their ids remain listed. Each reminder
 * is therefore scheduled again once per launch.
 */
const idsScheduledSinceLaunch = new Set<string>();

/** Makes the system's pending reminders equal to `reminders`. */
export function reconcileReminders(
  notifications: Notifications,
  reminders: readonly ScheduledNotification[],
): Promise<void> {
  return mutex.runExclusive(async () => {
    const scheduledIds = new Set((await notifications.listScheduledIds()).filter(isReminderId));
    const plannedIds = new Set(reminders.map((reminder) => reminder.id));
    for (const id of scheduledIds) {
      if (!plannedIds.has(id)) await notifications.cancelNotification(id);
    }
    for (const reminder of reminders) {
      if (scheduledIds.has(reminder.id) && idsScheduledSinceLaunch.has(reminder.id)) continue;
      await notifications.scheduleNotification(reminder);
      idsScheduledSinceLaunch.add(reminder.id);
    }
  });
}
