/** While the permission is `requestable`, the system still shows its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
}

/** Local notifications, which the system delivers without the app running. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces any pending notification that has the same `id`. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /**
   * Calls `listener` with the id of each pressed notification, starting with the one that
   * launched the app. Returns the unsubscribe function.
   */
  subscribeToPresses(listener: (id: string) => void): () => void;
}
