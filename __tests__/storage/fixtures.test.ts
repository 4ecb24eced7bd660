import { createFakeServices } from '@/test/createFakeServices';
import { createFakeDatabaseFile } from '@/test/fakes/fakeDatabaseFile';
import { launchRuntime } from '@/test/launchRuntime';
import {
  exportBackupText,
  readFixture,
  readVisibleState,
  restoreBackupText,
} from '@/test/userData';

// The fixtures are frozen: every later version must pass these tests with the same two files.
const BACKUP_TEXT = readFixture('version1.json').toString();
const { sessions, unlocks, pond, preferences } = JSON.parse(BACKUP_TEXT);

async function launchWithVersion1Database() {
  const services = await createFakeServices();
  services.databaseFile = await createFakeDatabaseFile(readFixture('version1.db'));
  await services.keyValueStore.setItem('lastSoundId', preferences.lastSoundId);
  return launchRuntime(services);
}

test('the version 1 database opens with every record', async () => {
  const text = await exportBackupText(await launchWithVersion1Database());
  expect(JSON.parse(text)).toMatchObject({ sessions, unlocks, pond, preferences });
});

test('the version 1 database opens with its paused session and pending result', async () => {
  expect(readVisibleState(await launchWithVersion1Database())).toMatchObject({
    activeSession: { kind: 'focus', state: 'paused', plannedSeconds: 1500, elapsedSeconds: 90.5 },
    pendingResult: { kind: 'sleep', foodAwarded: 6 },
  });
});

test('the version 1 backup restores with every record', async () => {
  const app = await launchRuntime();
  await restoreBackupText(app, BACKUP_TEXT);
  const text = await exportBackupText(app);
  expect(JSON.parse(text)).toMatchObject({ sessions, unlocks, pond, preferences });
});
