import type { SessionKind } from '@/shared/constants/sessionKinds';
import {
  createFakeServices,
  TEST_START_TIME_MS,
  type FakeServices,
} from '@/test/createFakeServices';
import { launchRuntime } from '@/test/launchRuntime';

const DURATION_MS = 900_000;

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchWithSession(
  kind: SessionKind,
  notifierState: Partial<FakeServices['notifier']>,
) {
  const services = await createFakeServices();
  Object.assign(services.notifier, notifierState);
  const runtime = await launchRuntime(services);
  runtime.sessionStore.getState().startSession({ kind, minutes: 15, source: 'app' });
  await flushPromises();
  return { ...runtime, notifier: services.notifier };
}

function launchGrantedFocus() {
  return launchWithSession('focus', { permission: 'granted' });
}

describe('scheduling', () => {
  test.each(['focus', 'sleep'] as const)(
    'starting %s schedules one notification for its end time',
    async (kind) => {
      const { notifier } = await launchWithSession(kind, { permission: 'granted' });
      expect(notifier.listNotifications()).toMatchObject([
        { kind, endAtMs: TEST_START_TIME_MS + DURATION_MS },
      ]);
    },
  );

  test('Breathe has no notification', async () => {
    const { notifier } = await launchWithSession('breathe', { permission: 'granted' });
    expect(notifier.listNotifications()).toEqual([]);
  });

  test('resuming schedules the new end time', async () => {
    const { notifier, sessionStore } = await launchGrantedFocus();
    sessionStore.getState().pauseSession();
    await jest.advanceTimersByTimeAsync(5000);
    sessionStore.getState().resumeSession();
    await flushPromises();
    expect(notifier.listNotifications()).toMatchObject([{ endAtMs: Date.now() + DURATION_MS }]);
  });

  test('a clock set back reschedules the notification', async () => {
    const { notifier } = await launchGrantedFocus();
    jest.setSystemTime(Date.now() - 3_600_000);
    await jest.advanceTimersByTimeAsync(1000);
    expect(notifier.listNotifications()).toMatchObject([{ endAtMs: Date.now() + DURATION_MS }]);
  });

  test('a relaunch leaves one notification pending', async () => {
    const { notifier, services } = await launchGrantedFocus();
    await launchRuntime(services);
    expect(notifier.listNotifications()).toHaveLength(1);
  });
});

describe('cancelling', () => {
  test.each(['pauseSession', 'abandonSession'] as const)(
    '%s cancels the notification',
    async (actionName) => {
      const { notifier, sessionStore } = await launchGrantedFocus();
      sessionStore.getState()[actionName]();
      await flushPromises();
      expect(notifier.listNotifications()).toEqual([]);
    },
  );

  test('turning the setting off cancels the notification', async () => {
    const { notifier, preferencesStore } = await launchGrantedFocus();
    preferencesStore.getState().updatePreferences({ notifyOnEnd: false });
    await flushPromises();
    expect(notifier.listNotifications()).toEqual([]);
  });

  test('a completion in the foreground cancels the notification', async () => {
    const { notifier } = await launchGrantedFocus();
    await jest.advanceTimersByTimeAsync(DURATION_MS);
    expect(notifier.listNotifications()).toEqual([]);
  });

  test('a completion in the background leaves the notification to fire', async () => {
    const { notifier, services, sessionStore } = await launchGrantedFocus();
    services.appState.setState('background');
    jest.setSystemTime(Date.now() + DURATION_MS);
    sessionStore.getState().refreshSession();
    await flushPromises();
    expect(notifier.listNotifications()).toHaveLength(1);
  });
});

describe('permission', () => {
  test('a grant at the first Focus start schedules the running session', async () => {
    const { notifier } = await launchWithSession('focus', { promptAnswer: 'granted' });
    expect(notifier.listNotifications()).toHaveLength(1);
  });

  test.each(['breathe', 'sleep'] as const)('%s never asks', async (kind) => {
    const { notifier } = await launchWithSession(kind, {});
    expect(notifier.promptCount).toBe(0);
  });

  test('a refusal is not asked again', async () => {
    const { notifier, sessionStore } = await launchWithSession('focus', { promptAnswer: 'denied' });
    sessionStore.getState().abandonSession();
    sessionStore.getState().startSession({ kind: 'focus', minutes: 1, source: 'app' });
    await flushPromises();
    expect(notifier.promptCount).toBe(1);
  });

  test('a session completes without the permission', async () => {
    const { pondStore } = await launchWithSession('focus', { permission: 'denied' });
    await jest.advanceTimersByTimeAsync(DURATION_MS);
    expect(pondStore.getState().food).toBe(3);
  });

  test('a grant in system settings takes effect on foreground', async () => {
    const { notifier, services } = await launchWithSession('focus', { permission: 'denied' });
    services.appState.setState('background');
    notifier.permission = 'granted';
    services.appState.setState('active');
    await flushPromises();
    expect(notifier.listNotifications()).toHaveLength(1);
  });
});
