import { calculateRemainingMs } from '@/features/session';
import { recoverSessionInBackground } from '@/features/startup';
import { launchRuntime, replaceRuntime } from '@/test/launchRuntime';

const FOCUS_REQUEST = { kind: 'focus', minutes: 10, source: 'app' } as const;
const TEN_MINUTES_MS = 600_000;

async function launchWithSession(kind: 'focus' | 'breathe' = 'focus') {
  const runtime = await launchRuntime();
  runtime.sessionStore.getState().startSession({ ...FOCUS_REQUEST, kind });
  return runtime;
}

/** Moves the clock without running a timer. */
function moveClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

test('a second start is refused while a session is active', async () => {
  const { sessionStore } = await launchWithSession();
  expect(sessionStore.getState().startSession(FOCUS_REQUEST)).toBe('conflict');
});

test('an expired session does not block a new one', async () => {
  const { sessionStore } = await launchWithSession();
  moveClock(TEN_MINUTES_MS);
  expect(sessionStore.getState().startSession(FOCUS_REQUEST)).toBe('started');
});

test('a session completes by itself at its end time', async () => {
  const { sessionStore } = await launchWithSession();
  jest.advanceTimersByTime(TEN_MINUTES_MS - 1);
  expect(sessionStore.getState().pendingResult).toBeNull();
  jest.advanceTimersByTime(1);
  expect(sessionStore.getState().pendingResult).toMatchObject({
    state: 'completed',
    foodAwarded: 2,
  });
});

test('the background task, the foreground and a relaunch pay a session once', async () => {
  const { services, sessionStore } = await launchWithSession();
  moveClock(TEN_MINUTES_MS);

  recoverSessionInBackground(services);
  recoverSessionInBackground(services);
  sessionStore.getState().refreshSession();
  const { pondStore } = await launchRuntime(services);

  expect(pondStore.getState().food).toBe(2);
});

test('the background task completes a session of a killed app and starts nothing', async () => {
  const { services, database } = await launchWithSession();
  replaceRuntime();
  moveClock(TEN_MINUTES_MS);

  recoverSessionInBackground(services);

  expect(database.selectRows('SELECT state FROM sessions')).toEqual([{ state: 'completed' }]);
  expect(services.audioOutput.players).toEqual([]);
});

test('End after the end time completes the session instead of abandoning it', async () => {
  const { sessionStore, pondStore } = await launchWithSession();
  moveClock(TEN_MINUTES_MS);
  sessionStore.getState().abandonSession();
  expect(pondStore.getState().food).toBe(2);
});

test('an abandoned session is saved with its elapsed time and no food', async () => {
  const { sessionStore, database } = await launchWithSession();
  moveClock(30_250);
  sessionStore.getState().abandonSession();
  expect(database.selectRows('SELECT state, elapsedSeconds, foodAwarded FROM sessions')).toEqual([
    { state: 'abandoned', elapsedSeconds: 30.25, foodAwarded: 0 },
  ]);
});

test.each(['focus', 'breathe'] as const)(
  'a paused %s session relaunches with the same time left',
  async (kind) => {
    const { services, sessionStore } = await launchWithSession(kind);
    moveClock(100_000);
    sessionStore.getState().pauseSession();
    moveClock(86_400_000);

    const session = (await launchRuntime(services)).sessionStore.getState().activeSession!;

    expect([session.state, calculateRemainingMs(session, Date.now())]).toEqual(['paused', 500_000]);
  },
);

test('time in the background counts for Focus', async () => {
  const { services, sessionStore } = await launchWithSession();
  services.appState.setState('background');
  moveClock(TEN_MINUTES_MS);
  services.appState.setState('active');
  expect(sessionStore.getState().pendingResult).toMatchObject({ kind: 'focus' });
});

test('Breathe writes its elapsed time before the background handler returns', async () => {
  const { services, database } = await launchWithSession('breathe');
  moveClock(12_345);
  services.appState.setState('background');
  expect(database.selectRows('SELECT state, elapsedSeconds FROM sessions')).toEqual([
    { state: 'paused', elapsedSeconds: 12.345 },
  ]);
});

test('Breathe keeps running while the app is inactive', async () => {
  const { services, sessionStore } = await launchWithSession('breathe');
  services.appState.setState('inactive');
  expect(sessionStore.getState().activeSession?.state).toBe('running');
});

test('a clock set back moves the end time to one planned length from now', async () => {
  const { sessionStore } = await launchWithSession();
  moveClock(-3_600_000);
  jest.advanceTimersByTime(1000);
  expect(Date.parse(sessionStore.getState().activeSession!.endsAt!)).toBe(
    Date.now() + TEN_MINUTES_MS,
  );
});

test('an end time that does not parse is repaired at launch', async () => {
  const { services, database } = await launchWithSession();
  database.runStatement("UPDATE sessions SET endsAt = 'never'");
  const { sessionStore } = await launchRuntime(services);
  expect(Date.parse(sessionStore.getState().activeSession!.endsAt!)).toBe(
    Date.now() + TEN_MINUTES_MS,
  );
});

test('a completion whose write failed is retried at the next tick', async () => {
  const { services, pondStore } = await launchWithSession();
  services.databaseFile.failWritesAfter(0);
  jest.advanceTimersByTime(TEN_MINUTES_MS);
  expect(pondStore.getState().food).toBe(0);

  services.databaseFile.allowWrites();
  jest.advanceTimersByTime(1000);
  expect(pondStore.getState().food).toBe(2);
});
