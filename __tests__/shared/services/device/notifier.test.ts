import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from '@/shared/services/device/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low', HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

beforeEach(() => jest.clearAllMocks());

async function scheduleNotification(kind: 'focus' | 'sleep', endAtMs = 60_000) {
  const notification = { sessionId: 'session-1', kind, endAtMs, title: 'Title', body: 'Body' };
  await createDeviceNotifier().scheduleNotification(notification);
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

test('the Focus notification is an exact, time-sensitive alarm with a sound', async () => {
  expect(await scheduleNotification('focus')).toMatchObject({
    identifier: 'session-1',
    content: { sound: 'focus_complete.wav', interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: 60_000, channelId: 'focus', delivery: 'alarmClock' },
  });
});

test('the Sleep notification is silent and passive', async () => {
  expect(await scheduleNotification('sleep')).toMatchObject({
    content: { sound: false, interruptionLevel: 'passive' },
    trigger: { channelId: 'sleep' },
  });
});

test.each([
  ['focus', { importance: 'high', sound: 'focus_complete.wav' }],
  ['sleep', { importance: 'low', sound: null, enableVibrate: false }],
] as const)('the Android channel %s is %j', async (kind, expected) => {
  await scheduleNotification(kind);
  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
    kind,
    expect.objectContaining(expected),
  );
});

test('the trigger rounds up to a whole second', async () => {
  expect((await scheduleNotification('focus', 60_001)).trigger.date).toBe(61_000);
});

test('cancelling removes both a pending and a delivered notification', async () => {
  await createDeviceNotifier().cancelNotification('session-1');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('session-1');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('session-1');
});

test('a notification that fires in the foreground shows and plays nothing', async () => {
  createDeviceNotifier();
  const behavior = await library.setNotificationHandler.mock.lastCall[0].handleNotification();
  expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});

test('the channels exist before the permission is requested', async () => {
  await createDeviceNotifier().requestPermission();
  expect(library.setNotificationChannelAsync.mock.invocationCallOrder.at(-1)).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  ['after a grant', 'granted', { granted: true, canAskAgain: true }, null],
  ['before the first prompt', 'undetermined', { granted: false, canAskAgain: true }, null],
  ['after a first refusal on Android', 'denied', { granted: false, canAskAgain: true }, {}],
  ['after a final refusal', 'denied', { granted: false, canAskAgain: false }, null],
])('the permission %s is %s', async (_, expected, response, channel) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  library.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await createDeviceNotifier().getPermissionStatus()).toBe(expected);
});
