import type { NotificationPermission, SessionNotification } from '@/shared/services/Notifier';

export function createFakeNotifier() {
  const notifications = new Map<string, SessionNotification>();
  const notifier = {
    permission: 'undetermined' as NotificationPermission,
    /** What the user answers to the system prompt. */
    promptAnswer: 'granted' as NotificationPermission,
    promptCount: 0,
    shouldFailScheduling: false,
    /** Scheduled and not cancelled, including those that have fired. */
    listNotifications: () => [...notifications.values()],
    listPendingNotifications: () =>
      notifier.listNotifications().filter(({ endAtMs }) => endAtMs > Date.now()),

    async scheduleNotification(notification: SessionNotification) {
      if (notifier.shouldFailScheduling) throw new Error('Failed to schedule the notification.');
      notifications.set(notification.sessionId, notification);
    },
    async cancelNotification(sessionId: string) {
      notifications.delete(sessionId);
    },
    getPermissionStatus: async () => notifier.permission,
    async requestPermission() {
      notifier.promptCount++;
      notifier.permission = notifier.promptAnswer;
      return notifier.permission;
    },
  };
  return notifier;
}
