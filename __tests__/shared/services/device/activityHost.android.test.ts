import { countdownNotificationModule } from '@/modules/countdown-notification';
import { createDeviceActivityHost } from '@/shared/services/device/activityHost';
import {
  ACTIVITY_END_TIME_MS,
  PAUSED_FOCUS,
  RUNNING_FOCUS,
  RUNNING_SLEEP,
} from '@/test/sampleActivities';

jest.mock('expo-constants', () => jest.requireActual('@/test/fakes/fakeExpoConstants'));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ showCountdown: jest.fn(), cancelCountdown: jest.fn() }),
}));

const { showCountdown, cancelCountdown } = countdownNotificationModule;

beforeEach(() => jest.clearAllMocks());

test('running Focus posts a countdown that opens the session', async () => {
  await createDeviceActivityHost().showActivity(RUNNING_FOCUS);
  expect(showCountdown).toHaveBeenCalledWith({
    channelName: 'Focus countdown',
    title: 'Focus',
    text: 'Ends at 10:25',
    url: 'stillpond://session/current',
    endTimeMs: ACTIVITY_END_TIME_MS,
  });
});

test('paused Focus shows its remaining time without a timer', async () => {
  await createDeviceActivityHost().showActivity(PAUSED_FOCUS);
  expect(showCountdown).toHaveBeenCalledWith(
    expect.objectContaining({ text: 'Paused · 10:00', endTimeMs: null }),
  );
});

test('Sleep posts no countdown beside its media notification', async () => {
  await createDeviceActivityHost().showActivity(RUNNING_SLEEP);
  expect(showCountdown).not.toHaveBeenCalled();
});

test('ending cancels the countdown', async () => {
  await createDeviceActivityHost().endActivities();
  expect(cancelCountdown).toHaveBeenCalledTimes(1);
});
