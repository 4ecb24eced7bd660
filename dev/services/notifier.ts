import type { Notifier } from '@/shared/services/Notifier';

import { previewSettings } from '../previewSettings';

/** Grants the permission when asked, and logs what a phone would schedule. */
export const previewNotifier: Notifier = {
  scheduleNotification: async (notification) => console.info('scheduleNotification', notification),
  cancelNotification: async (sessionId) => console.info('cancelNotification', sessionId),
  getPermissionStatus: async () => previewSettings.getState().notificationPermission,
  requestPermission: async () => {
    previewSettings.setState({ notificationPermission: 'granted' });
    return 'granted';
  },
};
