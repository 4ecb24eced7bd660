import type { SessionKind } from '@/shared/constants/sessionKinds';
import { createFakeServices, type FakeServices } from '@/test/createFakeServices';
import { launchRuntime, type TestRuntime } from '@/test/launchRuntime';
import { PAUSED_FOCUS, RUNNING_FOCUS, RUNNING_SLEEP } from '@/test/sampleActivities';
import { finishOperation } from '@/test/userData';

const SESSION_MS = 25 * 60_000;

async function startSession(kind: SessionKind, existingServices?: FakeServices) {
  const runtime = await launchRuntime(existingServices);
  const soundId = kind === 'sleep' ? 'rain-on-leaves' : null;
  runtime.sessionStore.getState().startSession({ kind, minutes: 25, source: 'app', soundId });
  await jest.advanceTimersByTimeAsync(0);
  return { ...runtime, activityHost: runtime.services.activityHost };
}

function reopenApp({ appState }: FakeServices) {
  appState.setState('background');
  appState.setState('active');
}

test.each([
  ['focus', RUNNING_FOCUS],
  ['sleep', RUNNING_SLEEP],
] as const)('a %s session shows its kind and end time', async (kind, expected) => {
  expect((await startSession(kind)).activityHost.activity).toEqual(expected);
});

test('a Breathe session shows no activity', async () => {
  expect((await startSession('breathe')).activityHost.showActivity).not.toHaveBeenCalled();
});

test('a paused session shows its remaining time, rounded up', async () => {
  const { activityHost, sessionStore } = await startSession('focus');
  jest.setSystemTime(Date.now() + 900_400);
  sessionStore.getState().pauseSession();
  expect(activityHost.activity).toEqual({
    ...PAUSED_FOCUS,
    timer: { isPaused: true, remainingMs: 599_600, remainingText: '10:00' },
  });
});

test('a resumed session shows its new end time', async () => {
  const { activityHost, sessionStore } = await startSession('focus');
  sessionStore.getState().pauseSession();
  jest.setSystemTime(Date.now() + 600_000);
  sessionStore.getState().resumeSession();
  expect(activityHost.activity?.status).toBe('Ends at 10:35');
});

test.each<[string, (runtime: TestRuntime) => unknown]>([
  ['elapsed time', () => jest.advanceTimersByTimeAsync(5000)],
  ['a sound change', ({ soundController }) => soundController.selectNextSleepSound()],
  ['a return to the app', ({ services }) => reopenApp(services)],
])('%s sends no update', async (_name, runAction) => {
  const runtime = await startSession('sleep');
  await runAction(runtime);
  expect(runtime.activityHost.showActivity).toHaveBeenCalledTimes(1);
});

test('a time zone change updates the end time on return', async () => {
  const { activityHost, services } = await startSession('focus');
  services.clock.localeSettings.timeZone = 'Asia/Tokyo';
  reopenApp(services);
  expect(activityHost.activity?.status).toBe('Ends at 19:25');
});

test('abandoning the session ends the activity', async () => {
  const { activityHost, sessionStore } = await startSession('focus');
  sessionStore.getState().abandonSession();
  expect(activityHost.activity).toBeNull();
});

test('a completion in the background ends the activity synchronously', async () => {
  const { activityHost, services, sessionStore } = await startSession('sleep');
  services.appState.setState('background');
  jest.setSystemTime(Date.now() + SESSION_MS);
  sessionStore.getState().refreshSession();
  expect(activityHost.activity).toBeNull();
});

test('erasing all data ends the activity', async () => {
  const { activityHost, backupStore } = await startSession('focus');
  await finishOperation(backupStore.getState().eraseAllData());
  expect(activityHost.activity).toBeNull();
});

test('a launch after the end time ends the activity of the killed process', async () => {
  const { activityHost, services } = await startSession('focus');
  jest.setSystemTime(Date.now() + SESSION_MS);
  await launchRuntime(services);
  expect(activityHost.activity).toBeNull();
});

test('a return to the app ends an activity whose end request was dropped', async () => {
  const { activityHost, services, sessionStore } = await startSession('sleep');
  activityHost.endActivities.mockResolvedValueOnce();
  sessionStore.getState().abandonSession();
  reopenApp(services);
  expect(activityHost.activity).toBeNull();
});

test('a launch in the background shows the activity only once the app is visible', async () => {
  const { activityHost, services } = await startSession('focus');
  activityHost.activity = null;
  services.appState.setState('background');
  await launchRuntime(services);
  expect(activityHost.activity).toBeNull();
  services.appState.setState('active');
  expect(activityHost.activity).toEqual(RUNNING_FOCUS);
});

test('granting the notification permission sends the activity again', async () => {
  const { activityHost, services } = await startSession('focus');
  expect(services.notifier.permission).toBe('granted');
  expect(activityHost.showActivity).toHaveBeenCalledTimes(2);
});

test('a refused activity does not stop the session', async () => {
  const services = await createFakeServices();
  services.activityHost.showActivity.mockRejectedValue(new Error('Activities are disabled.'));
  const { pondStore } = await startSession('focus', services);
  await jest.advanceTimersByTimeAsync(SESSION_MS);
  expect(pondStore.getState().food).toBe(5);
});

test('a refused activity is sent again on return', async () => {
  const services = await createFakeServices();
  services.activityHost.showActivity.mockRejectedValueOnce(new Error('Activities are disabled.'));
  await startSession('sleep', services);
  reopenApp(services);
  expect(services.activityHost.activity).toEqual(RUNNING_SLEEP);
});
