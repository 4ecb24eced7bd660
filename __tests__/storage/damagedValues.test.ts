import { parseBackupText } from '@/features/backup/parseBackupText';
import { DEFAULT_PREFERENCES } from '@/features/preferences';
import { MINUTE_MS } from '@/shared/constants/time';
import { launchRuntime } from '@/test/launchRuntime';
import {
  createServicesWithHistory,
  exportBackupText,
  listToastTexts,
  readVisibleState,
} from '@/test/userData';

/** Starts a session, runs `sql` on the stored data and relaunches. */
async function launchAfterDamage(sql: string) {
  const app = await launchRuntime(await createServicesWithHistory());
  app.sessionStore.getState().startSession({ kind: 'focus', minutes: 5, source: 'app' });
  app.database.executeScript(sql);
  return launchRuntime(app.services);
}

const CASES: [string, object][] = [
  ['UPDATE pond SET food = -5, totalFed = -1', { food: 0, totalFed: 0, placedItemIds: [] }],
  ['UPDATE pond SET totalFed = 9000000', { totalFed: 9_000_000 }],
  ["UPDATE pond SET placedItemIds = '[pinkL'", { placedItemIds: [] }],
  [
    `UPDATE pond SET placedItemIds = '["heron", 7, "wisteria", "goldenKoi", "goldenKoi"]'`,
    { placedItemIds: ['goldenKoi'] },
  ],
  ['DELETE FROM pond', { food: 0, totalFed: 0 }],
  ["UPDATE unlocks SET unlockedAt = ''", { totalFed: 15 }],
  ['DELETE FROM preferences', { preferences: DEFAULT_PREFERENCES }],
  [
    "UPDATE preferences SET defaultFocusMin = 0, lastSleepMin = 17, appearance = 'sepia', haptics = 0",
    { preferences: { ...DEFAULT_PREFERENCES, haptics: false } },
  ],
  ['UPDATE sessions SET plannedSeconds = 999999', { activeSession: { plannedSeconds: 3600 } }],
  ['UPDATE sessions SET elapsedSeconds = 1e999', { activeSession: { elapsedSeconds: 300 } }],
  ['UPDATE sessions SET foodAwarded = -3', { food: 4 }],
  ["UPDATE sessions SET breathPattern = 'box'", { activeSession: { breathPattern: null } }],
  [
    "UPDATE sessions SET endsAt = 'soon'",
    { activeSession: { endsAt: '2027-01-13T10:05:00.000Z' } },
  ],
];

test.each(CASES)('the app launches with usable values after %s', async (sql, expected) => {
  expect(readVisibleState(await launchAfterDamage(sql))).toMatchObject(expected);
});

test.each(CASES)('the exported backup can be restored after %s', async (sql) => {
  const text = await exportBackupText(await launchAfterDamage(sql));
  expect(parseBackupText(text)).toHaveProperty('backup');
});

test('a completion awards food when the pond row is missing', async () => {
  const app = await launchAfterDamage('DELETE FROM pond');
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(readVisibleState(app).food).toBe(1);
});

test('an export says how many damaged sessions it left out', async () => {
  const app = await launchAfterDamage("UPDATE sessions SET endedAt = 'never' WHERE rowid = 1");
  await exportBackupText(app);
  expect(listToastTexts(app)).toEqual(['1 damaged session was left out of the backup.']);
});
