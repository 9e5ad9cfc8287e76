import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { withSystemUi } from '../system-ui/system-ui-tracker';
import type { NotificationPermission, Notifications } from './notifications';

const CHANNEL_ID = 'daily-reminder';

/** Creating the channel again keeps the user's settings, and returns them. */
async function ensureChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'requestable' : 'denied';
  const channel = await ensureChannel();
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

export const expoNotifications: Notifications = {
  getPermission,
  requestPermission: withSystemUi(async () => {
    // Android 13 and later show the prompt only after a channel exists.
    await ensureChannel();
    await ExpoNotifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return getPermission();
  }),
  async listScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  async scheduleNotification({ id, title, body, triggerAt }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
  subscribeToPresses(listener) {
    function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
      ExpoNotifications.clearLastNotificationResponse();
      listener(notification.request.identifier);
    }
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
