import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../infrastructure/services';
import { showToast } from '../../shared/feedback/feedback';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { useOnForeground } from '../../shared/react/use-on-foreground';
import { planReminders } from './reminder-planner';
import { useNotificationPermission, useReminderSchedule } from './reminder-queries';
import { reconcileReminders } from './reminder-reconciler';

/** Keeps the pending reminders consistent with the journal, the permission and the time zone. */
export function useReminderReconciliation(): void {
  const { notifications } = useServices();
  const { timeZone } = useDeviceLocale();
  const { data: schedule } = useReminderSchedule();
  const permission = useNotificationPermission();

  function updateReminders(): void {
    if (!schedule || !permission) return;
    const reminders = permission === 'granted' ? planReminders(schedule, new Date(), timeZone) : [];
    reconcileReminders(notifications, reminders).catch(() =>
      showToast({
        severity: 'warning',
        message: 'Couldn’t set your reminder. Reopen Dayleaf to try again.',
      }),
    );
  }

  const handleInputChange = useEffectEvent(updateReminders);
  useEffect(() => handleInputChange(), [schedule, permission, timeZone]);
  useOnForeground(updateReminders);
}
