import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { listUnlockedCollectibles } from '@/features/pond';
import { recoverSessionInBackground } from '@/features/startup';
import { SESSION_KINDS, SESSION_MINUTE_LIMITS } from '@/shared/constants/sessionKinds';
import { MINUTE_MS, SECOND_MS } from '@/shared/constants/time';

import { launchRuntime, replaceRuntime } from '../launchRuntime';
import {
  createPlaceTransition,
  createStartTransition,
  EMPTY_MODEL,
  endModelSession,
  feedModelKoi,
  hasExcessTime,
  pauseModelSession,
  reconcileModel,
  resumeModelSession,
} from './appModel';
import type { ModelHarness } from './modelHarness';

const TIME_ZONES = ['UTC', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

const requestArbitrary = fc
  .constantFrom(...SESSION_KINDS)
  .chain((kind) =>
    fc.record({ kind: fc.constant(kind), minutes: fc.integer(SESSION_MINUTE_LIMITS[kind]) }),
  );
/** Whole minutes often land exactly on an end time. */
const durationArbitrary = fc.oneof(
  fc.nat(90).map((minutes) => minutes * MINUTE_MS),
  fc.nat(5400).map((seconds) => seconds * SECOND_MS),
);
const noArgument = fc.constant(null);

function defineCommand<Argument>(
  name: string,
  weight: number,
  argumentArbitrary: fc.Arbitrary<Argument>,
  run: (harness: ModelHarness, argument: Argument) => unknown,
) {
  const arbitrary = argumentArbitrary.map((argument) => ({
    run: (harness: ModelHarness) => run(harness, argument),
    [fc.toStringMethod]: () => `${name}(${JSON.stringify(argument)})`,
  }));
  return { weight, arbitrary };
}

function moveClock(offsetMs: number) {
  jest.setSystemTime(Date.now() + offsetMs);
}

export const commandArbitrary = fc.oneof(
  defineCommand('start', 5, requestArbitrary, ({ app, runStep }, request) =>
    runStep(
      () => app.sessionStore.getState().startSession({ ...request, source: 'app' }),
      [reconcileModel, createStartTransition(request.kind, request.minutes * MINUTE_MS)],
    ),
  ),
  defineCommand('openLink', 3, requestArbitrary, ({ services, runStep }, { kind, minutes }) =>
    runStep(
      // The app ignores a URL that repeats within a second, so each link is unique.
      () => services.linkSource.openLink(`app://session/${kind}?min=${minutes}&id=${randomUUID()}`),
      [reconcileModel, createStartTransition(kind, minutes * MINUTE_MS)],
    ),
  ),
  defineCommand('pause', 2, noArgument, ({ app, model, runStep }) => {
    // Sleep's Pause silences only the sound.
    if (model.session?.kind === 'sleep') return;
    return runStep(app.sessionStore.getState().pauseSession, [reconcileModel, pauseModelSession]);
  }),
  defineCommand('resume', 3, noArgument, ({ app, runStep }) =>
    runStep(app.sessionStore.getState().resumeSession, [reconcileModel, resumeModelSession]),
  ),
  defineCommand('end', 1, noArgument, ({ app, runStep }) =>
    runStep(app.sessionStore.getState().abandonSession, [reconcileModel, endModelSession]),
  ),
  defineCommand('dismissResult', 1, noArgument, ({ app, runStep }) =>
    runStep(app.sessionStore.getState().dismissResult, []),
  ),
  defineCommand('feed', 4, fc.integer({ min: 1, max: 6 }), async ({ app, runStep }, tapCount) => {
    for (let tap = 0; tap < tapCount; tap++) {
      await runStep(app.pondStore.getState().feedKoi, [feedModelKoi]);
    }
  }),
  defineCommand('togglePlacement', 2, fc.nat(11), ({ app, model, runStep }, index) => {
    const unlocked = listUnlockedCollectibles(model.totalFed);
    if (unlocked.length === 0) return;
    const { id } = unlocked[index % unlocked.length];
    const isPlaced = !model.placedItemIds.includes(id);
    return runStep(
      () => app.pondStore.getState().setItemPlaced(id, isPlaced),
      [createPlaceTransition(id, isPlaced)],
    );
  }),
  defineCommand('erase', 1, noArgument, ({ app, runStep }) =>
    runStep(app.backupStore.getState().eraseAllData, [() => EMPTY_MODEL]),
  ),

  defineCommand('waitOneSecond', 2, noArgument, ({ model, runStep }) => {
    // A tick or an audio event repairs such an end time, at an instant that the model cannot know.
    if (hasExcessTime(model, Date.now())) return;
    return runStep(() => jest.advanceTimersByTimeAsync(SECOND_MS), [reconcileModel]);
  }),
  defineCommand(
    'leaveApp',
    4,
    durationArbitrary,
    async ({ services, model, runStep }, durationMs) => {
      await runStep(
        () => services.appState.setState('background'),
        model.session?.kind === 'breathe' ? [reconcileModel, pauseModelSession] : [],
      );
      moveClock(durationMs);
      await runStep(() => services.appState.setState('active'), [reconcileModel]);
    },
  ),
  defineCommand(
    'killAndRelaunch',
    3,
    fc.record({ durationMs: durationArbitrary, runsBackgroundTask: fc.boolean() }),
    (harness, { durationMs, runsBackgroundTask }) =>
      harness.runStep(async () => {
        replaceRuntime();
        moveClock(durationMs);
        // A task that throws only reports its failure to the system.
        if (runsBackgroundTask) await Promise.allSettled([runBackgroundTask(harness)]);
        harness.app = await launchRuntime(harness.services);
      }, [reconcileModel]),
  ),
  defineCommand('setClockForward', 2, durationArbitrary, (_, offsetMs) => moveClock(offsetMs)),
  defineCommand('setClockBack', 2, durationArbitrary, (_, offsetMs) => moveClock(-offsetMs)),
  defineCommand('setTimeZone', 1, fc.constantFrom(...TIME_ZONES), ({ services }, timeZone) => {
    services.clock.localeSettings.timeZone = timeZone;
  }),
  defineCommand('failWritesAfter', 2, fc.nat(7), ({ services }, writeCount) =>
    services.databaseFile.failWritesAfter(writeCount),
  ),
  defineCommand('allowWrites', 4, noArgument, ({ services }) =>
    services.databaseFile.allowWrites(),
  ),
);

async function runBackgroundTask({ services }: ModelHarness) {
  recoverSessionInBackground(services);
}
