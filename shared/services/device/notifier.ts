import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { SECOND_MS } from '@/shared/constants/time';
import { sharedStrings } from '@/shared/strings';

import type { NotificationPermission, Notifier } from '../Notifier';

/** Bundled by the expo-notifications plugin; see app.config.ts. */
const FOCUS_SOUND_FILE = 'focus_complete.wav';

/** Android takes sound and importance from the channel. On iOS these calls do nothing. */
async function createChannels(): Promise<void> {
  await setNotificationChannelAsync('focus', {
    name: sharedStrings.sessionKinds.focus,
    importance: AndroidImportance.HIGH,
    sound: FOCUS_SOUND_FILE,
  });
  await setNotificationChannelAsync('sleep', {
    name: sharedStrings.sessionKinds.sleep,
    importance: AndroidImportance.LOW,
    sound: null,
    enableVibrate: false,
  });
}

/**
 * Android 13 and later report `denied` with `canAskAgain` both before the first prompt and after
 * a first refusal. The channels exist only once the user has been asked, which tells them apart.
 */
async function parsePermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (granted) return 'granted';
  const hasChannel = (await getNotificationChannelAsync('focus')) !== null;
  return canAskAgain && !hasChannel ? 'undetermined' : 'denied';
}

export function createDeviceNotifier(): Notifier {
  // The app shows a foreground completion itself.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    scheduleNotification: async ({ sessionId, kind, endAtMs, title, body }) => {
      const isFocus = kind === 'focus';
      await createChannels();
      await scheduleNotificationAsync({
        identifier: sessionId,
        content: {
          title,
          body,
          sound: isFocus ? FOCUS_SOUND_FILE : false,
          interruptionLevel: isFocus ? 'timeSensitive' : 'passive',
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          // iOS truncates the date to a whole second, which would fire before the end time.
          date: Math.ceil(endAtMs / SECOND_MS) * SECOND_MS,
          channelId: kind,
          delivery: isFocus ? 'alarmClock' : 'bestEffort',
        },
      });
    },
    cancelNotification: async (sessionId) => {
      await cancelScheduledNotificationAsync(sessionId);
      await dismissNotificationAsync(sessionId);
    },
    getPermissionStatus: async () => parsePermission(await getPermissionsAsync()),
    requestPermission: async () => {
      // Android shows the permission dialog only when a channel exists.
      await createChannels();
      return parsePermission(await requestPermissionsAsync());
    },
  };
}
