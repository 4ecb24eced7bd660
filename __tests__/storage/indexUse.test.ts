import { loadFocusStats } from '@/features/stats/loadFocusStats';
import { MINUTE_MS } from '@/shared/constants/time';
import { launchRuntime, type TestRuntime } from '@/test/launchRuntime';
import { createServicesWithHistory } from '@/test/userData';

/** A scan of a partial index reads only the rows that match its WHERE clause. */
const INDEXED_STEP_PATTERN =
  /^(SEARCH sessions USING|SCAN sessions USING (COVERING )?INDEX (activeSession|pendingResults|completedFocusByDate)$)/;

function startFocus({ sessionStore }: TestRuntime) {
  sessionStore.getState().startSession({ kind: 'focus', minutes: 1, source: 'app' });
}

/** Runs `operation`, and returns the steps of its query plans that read the sessions table. */
async function listSessionPlanSteps(operation: (app: TestRuntime) => unknown) {
  const app = await launchRuntime(await createServicesWithHistory());
  const { database } = app.services.databaseFile;
  const spies = [jest.spyOn(database, 'selectRows'), jest.spyOn(database, 'runStatement')];
  await operation(app);
  return spies
    .flatMap((spy) => spy.mock.calls)
    .flatMap(([sql, parameters]) =>
      database.selectRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    )
    .map(({ detail }) => detail)
    .filter((detail) => detail.includes('sessions'));
}

test.each<[string, (app: TestRuntime) => unknown]>([
  ['launch', ({ services }) => launchRuntime(services)],
  ['30-day stats', ({ database }) => loadFocusStats(database, '2027-01-13', 30)],
  ['start', startFocus],
  [
    'pause, resume and end',
    (app) => {
      startFocus(app);
      app.sessionStore.getState().pauseSession();
      app.sessionStore.getState().resumeSession();
      app.sessionStore.getState().abandonSession();
    },
  ],
  [
    'complete',
    async (app) => {
      startFocus(app);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
      app.sessionStore.getState().dismissResult();
    },
  ],
])('every query of %s reads sessions through an index', async (_name, operation) => {
  const steps = await listSessionPlanSteps(operation);
  expect(steps).not.toEqual([]);
  expect(steps.filter((step) => !INDEXED_STEP_PATTERN.test(step))).toEqual([]);
});

test('feeding does not read the sessions table', async () => {
  expect(await listSessionPlanSteps(({ pondStore }) => pondStore.getState().feedKoi())).toEqual([]);
});
