import { loadSampleData } from '@/dev/sampleData/loadSampleData';
import { MINUTE_MS } from '@/shared/constants/time';
import { sharedStrings } from '@/shared/strings';
import { launchRuntime, type TestRuntime } from '@/test/launchRuntime';
import {
  createServicesWithHistory,
  exportBackupText,
  listToastTexts,
  readAllTables,
  readFixture,
  readVisibleState,
  restoreBackupText,
} from '@/test/userData';

interface Operation {
  prepare?: (app: TestRuntime) => void;
  run: (app: TestRuntime) => unknown;
}

function startFocus({ sessionStore }: TestRuntime) {
  sessionStore.getState().startSession({ kind: 'focus', minutes: 25, source: 'app' });
}

function startPausedFocus(app: TestRuntime) {
  startFocus(app);
  app.sessionStore.getState().pauseSession();
}

function startFocusAndMoveClock(app: TestRuntime, offsetMs: number) {
  startFocus(app);
  jest.setSystemTime(Date.now() + offsetMs);
}

const OPERATIONS: Record<string, Operation> = {
  start: { run: startFocus },
  pause: { prepare: startFocus, run: (app) => app.sessionStore.getState().pauseSession() },
  resume: { prepare: startPausedFocus, run: (app) => app.sessionStore.getState().resumeSession() },
  end: { prepare: startFocus, run: (app) => app.sessionStore.getState().abandonSession() },
  'change the sound': {
    prepare: startFocus,
    run: (app) => app.sessionStore.getState().updateSessionSound({ isSoundPaused: true }),
  },
  complete: {
    prepare: (app) => startFocusAndMoveClock(app, 25 * MINUTE_MS),
    run: (app) => app.sessionStore.getState().refreshSession(),
  },
  'repair the end time': {
    prepare: (app) => startFocusAndMoveClock(app, -MINUTE_MS),
    run: (app) => app.sessionStore.getState().refreshSession(),
  },
  'feed and unlock': { run: (app) => app.pondStore.getState().feedKoi() },
  place: { run: (app) => app.pondStore.getState().setItemPlaced('goldenKoi', true) },
  remove: { run: (app) => app.pondStore.getState().setItemPlaced('pinkLotus', false) },
  'change a preference': {
    run: (app) => app.preferencesStore.getState().updatePreferences({ haptics: false }),
  },
  erase: { prepare: startFocus, run: (app) => app.backupStore.getState().eraseAllData() },
  restore: { run: (app) => restoreBackupText(app, readFixture('version1.json').toString()) },
};

function readState(app: TestRuntime) {
  return { stored: readAllTables(app.database), visible: readVisibleState(app) };
}

/** Runs `operation` on a new phone for each of its write statements, which fails in that run. */
async function* failEachStatement({ prepare, run }: Operation) {
  for (let writeCount = 0; ; writeCount++) {
    const app = await launchRuntime(await createServicesWithHistory());
    const { databaseFile } = app.services;
    await app.preferencesStore.getState().saveLastSoundId('initialSound');
    prepare?.(app);
    const initialState = readState(app);
    databaseFile.failWritesAfter(writeCount);
    await run(app);
    databaseFile.allowWrites();
    if (databaseFile.failedWriteCount === 0) return;
    yield { app, initialState };
  }
}

describe.each(Object.entries(OPERATIONS))(
  'a failure at any statement of "%s"',
  (_name, operation) => {
    beforeEach(() => expect.hasAssertions());

    test('leaves the old state in the database and the stores', async () => {
      for await (const { app, initialState } of failEachStatement(operation)) {
        expect(readState(app)).toEqual(initialState);
      }
    });

    test('shows only the error toast', async () => {
      for await (const { app } of failEachStatement(operation)) {
        expect(listToastTexts(app)).toEqual([sharedStrings.writeFailed]);
      }
    });

    test('does not block the next attempt', async () => {
      for await (const { app, initialState } of failEachStatement(operation)) {
        await operation.run(app);
        expect(readState(app).stored).not.toEqual(initialState.stored);
      }
    });
  },
);

test('a restore that fills the disk (SQLITE_FULL) leaves the old state', async () => {
  const oldApp = await launchRuntime();
  loadSampleData(oldApp.database, { clock: oldApp.services.clock, sessionCount: 1500 });
  const text = await exportBackupText(oldApp);
  const app = await launchRuntime(await createServicesWithHistory());
  const initialState = readState(app);

  app.database.executeScript('PRAGMA max_page_count = 30');
  await restoreBackupText(app, text);

  expect(app.services.logError).toHaveBeenCalledWith(new Error('database or disk is full'));
  expect(readState(app)).toEqual(initialState);
});

test('the app launches on a full disk with an expired session', async () => {
  const app = await launchRuntime();
  startFocusAndMoveClock(app, 30 * MINUTE_MS);
  app.services.databaseFile.failWritesAfter(0);
  const relaunchedApp = await launchRuntime(app.services);
  expect(readVisibleState(relaunchedApp).activeSession?.state).toBe('running');
});

test('a failed write of the last sound keeps the old sound', async () => {
  const app = await launchRuntime();
  await app.preferencesStore.getState().saveLastSoundId('initialSound');
  app.services.keyValueStore.setItem.mockRejectedValue(new Error('ENOSPC'));
  await app.preferencesStore.getState().saveLastSoundId('otherSound');
  expect(readVisibleState(app).lastSoundId).toBe('initialSound');
  expect(listToastTexts(app)).toEqual([sharedStrings.writeFailed]);
});
