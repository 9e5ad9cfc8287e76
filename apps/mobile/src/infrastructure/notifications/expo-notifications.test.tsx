import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoNotifications } from './expo-notifications';

// An automatic mock would load native modules that the Android preset does not provide.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);

function mockPermission(status: { granted: boolean; canAskAgain: boolean }) {
  library.getPermissionsAsync.mockResolvedValue(
    status as ExpoNotifications.NotificationPermissionsStatus,
  );
}

afterEach(() => jest.clearAllMocks());

describe('expoNotifications', () => {
  it.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['requestable', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('reports the permission %s for %j', async (expected, status) => {
    mockPermission(status);

    expect(await expoNotifications.getPermission()).toBe(expected);
  });

  it('reports a blocked channel as denied on Android', async () => {
    mockPermission({ granted: true, canAskAgain: true });
    library.setNotificationChannelAsync.mockResolvedValueOnce({
      importance: ExpoNotifications.AndroidImportance.NONE,
    } as ExpoNotifications.NotificationChannel);

    expect(await expoNotifications.getPermission()).toBe(
      Platform.OS === 'android' ? 'denied' : 'granted',
    );
  });

  it('creates the channel that Android needs for its permission prompt', async () => {
    mockPermission({ granted: false, canAskAgain: true });

    await expoNotifications.requestPermission();

    expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it('schedules one date on the reminder channel', async () => {
    const triggerAt = new Date('2027-01-08T21:00:00Z');

    await expoNotifications.scheduleNotification({ id: 'a', title: '', body: '', triggerAt });

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
      identifier: 'a',
      trigger: { type: 'date', date: triggerAt, channelId: 'daily-reminder' },
    });
  });

  it('reports and clears the notification that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue({
      notification: { request: { identifier: 'reminder:1' } },
    } as ExpoNotifications.NotificationResponse);
    const listener = jest.fn();

    expoNotifications.subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledWith('reminder:1');
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
