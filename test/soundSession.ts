import type { SessionRequest } from '@/features/session';

import { flushAudioEvents } from './fakes/fakeAudioOutput';
import { launchRuntime, type TestRuntime } from './launchRuntime';

/** Longer than every ramp and the start timeout. */
export const SETTLE_MS = 4000;

/** Launches the app and starts a 15-minute Sleep session with rain, unless `changes` differ. */
export async function startSoundSession(
  changes: Partial<SessionRequest> = {},
  existingRuntime?: TestRuntime,
) {
  const runtime = existingRuntime ?? (await launchRuntime());
  const { services, sessionStore, soundController } = runtime;
  const request = { kind: 'sleep', minutes: 15, source: 'app', soundId: 'rain-on-leaves' } as const;
  sessionStore.getState().startSession({ ...request, ...changes });
  const endTimeMs = Date.parse(sessionStore.getState().activeSession!.endsAt!);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  return {
    ...runtime,
    audio: services.audioOutput,
    endTimeMs,
    getStatus: () => soundController.playbackStore.getState().status,
    lockPhone: () => services.appState.setState('background'),
    unlockPhone: () => services.appState.setState('active'),
    /** Runs no timer. A negative `remainingMs` is after the end time. */
    advanceToRemaining: (remainingMs: number) =>
      services.audioOutput.advanceWithoutTimers(endTimeMs - remainingMs - Date.now()),
  };
}

/** Runs `action`, then lets its status events arrive and its ramps finish. */
export async function runAudioAction(action: () => void) {
  action();
  await flushAudioEvents();
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
}
