import { spacing } from '@dayleaf/tokens';

import { useServices } from '../../infrastructure/services';
import { Banner } from '../../shared/components/banner';
import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { PermissionBanner } from '../../shared/components/permission-banner';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Text } from '../../shared/components/text';
import { Toggle } from '../../shared/components/toggle';
import {
  useProfileSettings,
  useUpdateProfileSettings,
} from '../profile-settings/profile-settings-queries';
import { ReminderPreview } from './reminder-preview';
import { useNotificationPermission, useRequestNotificationPermission } from './reminder-queries';

const DEFAULT_REMINDER_TIME = '21:00';
const BLOCKED_MESSAGE = 'Notifications are off for Dayleaf.';

function ReminderForm({ reminderTime }: { reminderTime: string | null }) {
  const { TimePicker } = useServices();
  const permission = useNotificationPermission();
  const { mutate: updateSettings } = useUpdateProfileSettings();
  const { mutate: requestPermission, isPending: isRequesting } = useRequestNotificationPermission();
  const isEnabled = reminderTime !== null;

  function setEnabled(shouldEnable: boolean): void {
    updateSettings({ reminderTime: shouldEnable ? DEFAULT_REMINDER_TIME : null });
    if (shouldEnable && permission !== 'granted') requestPermission();
  }

  return (
    <ScreenScrollView>
      <ReminderPreview time={reminderTime ?? DEFAULT_REMINDER_TIME} />
      {isEnabled && permission === 'denied' && (
        <PermissionBanner icon="bellOff" message={BLOCKED_MESSAGE} />
      )}
      {isEnabled && permission === 'requestable' && !isRequesting && (
        <Banner
          severity="warning"
          icon="bellOff"
          message={BLOCKED_MESSAGE}
          action={{ label: 'Allow', onPress: () => requestPermission() }}
        />
      )}
      <ListGroup>
        <ListRow
          icon="bell"
          title="Remind me each day"
          trailing={<Toggle label="Remind me each day" value={isEnabled} onChange={setEnabled} />}
        />
        {isEnabled && (
          <TimePicker
            label="Reminder time"
            value={reminderTime}
            onChange={(time) => updateSettings({ reminderTime: time })}
          />
        )}
      </ListGroup>
      <Text variant="label" color="textSecondary" style={{ paddingHorizontal: spacing.xxs }}>
        Skipped on days when you’ve already added a card.
      </Text>
    </ScreenScrollView>
  );
}

export default function ReminderScreen() {
  const { data: settings } = useProfileSettings();
  return (
    <Screen>
      <NavigationHeader title="Daily reminder" />
      {settings && <ReminderForm reminderTime={settings.reminderTime} />}
    </Screen>
  );
}
