import { router } from 'expo-router';

import { ListRow } from '../../shared/components/list-row';
import { formatLocalTime } from '../../shared/dates/date-format';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { useProfileSettings } from '../profile-settings/profile-settings-queries';
import { useNotificationPermission } from './reminder-queries';

export function ReminderRow() {
  const locale = useDeviceLocale();
  const reminderTime = useProfileSettings().data?.reminderTime;
  const permission = useNotificationPermission();
  const isBlocked = reminderTime && permission && permission !== 'granted';
  return (
    <ListRow
      icon={isBlocked ? 'bellOff' : 'bell'}
      title="Daily reminder"
      subtitle={isBlocked ? 'Notifications are off' : undefined}
      value={reminderTime === null ? 'Off' : reminderTime && formatLocalTime(reminderTime, locale)}
      onPress={() => router.push('/settings/reminder')}
    />
  );
}
