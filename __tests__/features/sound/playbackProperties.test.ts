import * as fc from 'fast-check';

import { SOUND_CATALOGUE } from '@/features/sound/catalogue';
import { PLAYER_STATUS_INTERVAL_MS } from '@/shared/services/AudioOutput';
import { flushAudioEvents } from '@/test/fakes/fakeAudioOutput';
import { startSoundSession } from '@/test/soundSession';

type App = Awaited<ReturnType<typeof startSoundSession>>;

const RUN_OPTIONS = { seed: 20270113, numRuns: 300 };

/** The steps begin this long before the end time, so that most runs cross it. */
const INITIAL_REMAINING_MS = 70_000;

const ACTIONS = {
  switchSound: (app: App) => app.soundController.selectNextSleepSound(),
  togglePause: (app: App) => app.soundController.toggleSoundPause(),
  lockPhone: (app: App) => app.lockPhone(),
  unlockPhone: (app: App) => app.unlockPhone(),
  startCall: (app: App) => app.audio.startCall(),
  endCall: (app: App) => app.audio.endCall(),
  pressLockScreenPause: (app: App) => app.audio.pressLockScreenPause(),
  pressLockScreenPlay: (app: App) => app.audio.pressLockScreenPlay(),
  removeHeadphones: (app: App) => app.audio.removeHeadphones(),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  // Whole status intervals, from within a ramp to most of the fade.
  delayMs: fc.constantFrom(0, 250, 750, 1500, 4000, 15_000, 40_000),
});

const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' }),
  failingSounds: fc.subarray(SOUND_CATALOGUE.slice(1)),
  phaseMs: fc.integer({ min: 0, max: PLAYER_STATUS_INTERVAL_MS - 1 }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Calls `checkState` after each action, before its status events arrive, and after each delay. */
async function runScenario(scenario: Scenario, checkState: (app: App) => void = () => {}) {
  const app = await startSoundSession();
  scenario.failingSounds.forEach(({ id }) => app.audio.failingSoundIds.add(id));
  jest.setSystemTime(app.endTimeMs - INITIAL_REMAINING_MS - scenario.phaseMs);

  for (const { action, delayMs } of scenario.steps) {
    ACTIONS[action](app);
    checkState(app);
    await flushAudioEvents();
    const isLocked = app.services.appState.getState() === 'background';
    if (isLocked) await app.audio.advanceWithoutTimers(delayMs);
    else await advanceWithTimers(delayMs);
    checkState(app);
  }
  return app;
}

async function advanceWithTimers(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += PLAYER_STATUS_INTERVAL_MS) {
    jest.advanceTimersByTime(PLAYER_STATUS_INTERVAL_MS);
    await flushAudioEvents();
  }
}

test('nothing is audible after the end time', async () => {
  let lateCheckCount = 0;
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      await runScenario(scenario, ({ audio, endTimeMs }) => {
        if (Date.now() < endTimeMs) return;
        lateCheckCount += 1;
        expect(audio.getAudibleVolumes()).toEqual({});
      });
    }),
    RUN_OPTIONS,
  );
  expect(lateCheckCount).toBeGreaterThan(RUN_OPTIONS.numRuns);
});

test('no player outlives the session', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const app = await runScenario(scenario);
      app.lockPhone();
      await app.advanceToRemaining(-1000);
      app.unlockPhone();
      expect(app.audio.getLivePlayers()).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('once the ramps finish, the status tells whether a player is running', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const steps = scenario.steps.map((step) => ({ ...step, delayMs: step.delayMs % 1000 }));
      const app = await runScenario({ ...scenario, steps });
      app.unlockPhone();
      await advanceWithTimers(4000);
      const runningPlayers = app.audio.players.filter(({ isRunning }) => isRunning);
      expect(runningPlayers).toHaveLength(app.getStatus() === 'playing' ? 1 : 0);
    }),
    RUN_OPTIONS,
  );
});
