import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { SessionRequest } from '@/features/session';

import type { TestRuntime } from './launchRuntime';
import { advanceTime, pressControl } from './renderApp';

/** Swipes up (positive `stepCount`) or down on an adjustable control, as a screen reader does. */
export async function adjustControl(label: string, stepCount: number) {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let step = 0; step < Math.abs(stepCount); step++) {
    await fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

/** From the Pond, with the default length of 25 minutes preselected. */
export async function startFocusFromPond(minutes = 25) {
  await pressControl(/^Focus, /);
  await adjustControl('Focus length', minutes - 25);
  await pressControl('Start');
}

export async function startBreatheFromPond({ length = '1 minute', pattern = 'Even 4-4' } = {}) {
  await pressControl(/^Breathe, /);
  await pressControl(length, 'radio');
  await pressControl(pattern, 'radio');
  await pressControl('Start');
}

/** Runs the clock one second at a time, so that the screen renders every tick. */
export async function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second++) await advanceTime(1000);
}

/** Starts a session through the store and waits for the subscriptions to follow. */
export async function startStoredSession(
  { sessionStore }: Pick<TestRuntime, 'sessionStore'>,
  request: Omit<SessionRequest, 'source'>,
) {
  await act(async () => void sessionStore.getState().startSession({ source: 'app', ...request }));
  await advanceTime(0);
}
