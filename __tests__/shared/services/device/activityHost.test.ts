import { createDeviceActivityHost } from '@/shared/services/device/activityHost';
import { resetWidgetState, widgetState } from '@/test/fakes/fakeExpoWidgets';
import {
  ACTIVITY_END_TIME_MS,
  PAUSED_FOCUS,
  RUNNING_FOCUS,
  RUNNING_SLEEP,
} from '@/test/sampleActivities';

jest.mock('expo-constants', () => jest.requireActual('@/test/fakes/fakeExpoConstants'));
jest.mock('expo-widgets', () => jest.requireActual('@/test/fakes/fakeExpoWidgets'));

beforeEach(resetWidgetState);

async function startFocusActivity() {
  const activityHost = createDeviceActivityHost();
  await activityHost.showActivity(RUNNING_FOCUS);
  return { activityHost, activity: widgetState.activities[0] };
}

test('a tap on the activity opens the current session', async () => {
  expect((await startFocusActivity()).activity.url).toBe('stillpond://session/current');
});

test('a running activity becomes stale at its end time', async () => {
  expect((await startFocusActivity()).activity.staleDate).toEqual(new Date(ACTIVITY_END_TIME_MS));
});

test('pausing updates the same activity and removes its stale date', async () => {
  const { activityHost, activity } = await startFocusActivity();
  await activityHost.showActivity(PAUSED_FOCUS);
  expect(widgetState.activities).toEqual([activity]);
  expect(activity).toMatchObject({ staleDate: undefined, props: { status: 'Paused' } });
});

test('a new process keeps one existing activity and ends the others', async () => {
  const { activity } = await startFocusActivity();
  widgetState.activities.push({ ...activity, id: 'leftover' });
  await createDeviceActivityHost().showActivity(RUNNING_FOCUS);
  expect(widgetState.activities).toEqual([activity]);
});

test('ending requests immediate dismissal before it returns', async () => {
  const { activity } = await startFocusActivity();
  void createDeviceActivityHost().endActivities();
  expect(activity.dismissalPolicy).toBe('immediate');
});

test('a session that starts while the last activity is ending gets a new one', async () => {
  const { activityHost } = await startFocusActivity();
  await Promise.all([activityHost.endActivities(), activityHost.showActivity(RUNNING_SLEEP)]);
  expect(widgetState.activities).toMatchObject([{ props: { kind: 'sleep' } }]);
});

test('disabled Live Activities reject the promise instead of throwing', async () => {
  widgetState.areActivitiesEnabled = false;
  await expect(createDeviceActivityHost().showActivity(RUNNING_FOCUS)).rejects.toThrow('disabled');
});
