export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface SessionNotification {
  sessionId: string;
  /** Focus plays a sound. Sleep is silent and does not light the screen. */
  kind: 'focus' | 'sleep';
  endAtMs: number;
  title: string;
  body: string;
}

export interface Notifier {
  /** Replaces any pending notification with the same `sessionId`. */
  scheduleNotification(notification: SessionNotification): Promise<void>;
  /** Removes the session's notification, whether it is pending or already delivered. */
  cancelNotification(sessionId: string): Promise<void>;
  getPermissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
