import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../../src/infrastructure/notifications/notifications';

export interface FakeNotifications extends Notifications {
  listScheduled(): ScheduledNotification[];
  pressNotification(id: string): void;
}

/** Holds scheduled notifications in memory, and delivers none. */
export function createFakeNotifications(
  getPermission: () => NotificationPermission = () => 'granted',
): FakeNotifications {
  const notificationsById = new Map<string, ScheduledNotification>();
  const listeners = new Set<(id: string) => void>();
  return {
    getPermission: async () => getPermission(),
    requestPermission: async () => getPermission(),
    listScheduledIds: async () => [...notificationsById.keys()],
    scheduleNotification: async (notification) =>
      void notificationsById.set(notification.id, notification),
    cancelNotification: async (id) => void notificationsById.delete(id),
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listScheduled: () => [...notificationsById.values()],
    pressNotification: (id) => listeners.forEach((listener) => listener(id)),
  };
}
