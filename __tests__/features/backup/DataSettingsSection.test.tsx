import { screen } from 'expo-router/testing-library';

import { sharedStrings } from '@/shared/strings';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';
import {
  createServicesWithHistory,
  OPERATION_DURATION_MS,
  readAllTables,
  readFixture,
} from '@/test/userData';

const BACKUP_TEXT = readFixture('version1.json').toString();

async function openSettings() {
  const app = await renderApp(await createServicesWithHistory());
  app.services.backupFiles.setPickedFile(BACKUP_TEXT);
  await pressControl('Settings');
  return app;
}

test('the export row is busy until the share sheet closes', async () => {
  await openSettings();
  await pressControl('Export a backup');
  expect(screen.getByRole('button', { name: 'Export a backup, Preparing…' })).toBeBusy();
  await advanceTime(OPERATION_DURATION_MS);
  expect(screen.getByRole('button', { name: 'Export a backup' })).not.toBeBusy();
});

test('the confirmation says what the backup holds and what it replaces', async () => {
  await openSettings();
  await pressControl('Restore a backup');
  expect(screen.getByText(/The backup from 7 January 2027 will replace/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Food: 4 now, 12 in the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sessions: \d+ now, 5 in the backup/)).toBeOnTheScreen();
});

test('the restore row is busy before the database work begins', async () => {
  const { pondStore } = await openSettings();
  await pressControl('Restore a backup');
  await pressControl('Replace and restore');
  expect(screen.getByRole('button', { name: 'Restore a backup, Restoring…' })).toBeBusy();
  expect(pondStore.getState().food).toBe(4);
});

test('a confirmed restore shows in Settings and on the Pond', async () => {
  await openSettings();
  await pressControl('Restore a backup');
  await pressControl('Replace and restore');
  await advanceTime(OPERATION_DURATION_MS);
  expect(screen.getByRole('button', { name: 'Default focus, 40 min' })).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByLabelText('12 food')).toBeOnTheScreen();
});

test('a refused file gets a message that names the cause', async () => {
  const { services } = await openSettings();
  services.backupFiles.setPickedFile(BACKUP_TEXT.replace('"version": 1', '"version": 2'));
  await pressControl('Restore a backup');
  expect(screen.getByText(/comes from a newer version of Stillpond/)).toBeOnTheScreen();
});

test.each(['Restore a backup', 'Erase all data'])('cancelling %s changes nothing', async (row) => {
  const { database } = await openSettings();
  const expected = readAllTables(database);
  await pressControl(row);
  await pressControl('Cancel');
  await advanceTime(OPERATION_DURATION_MS);
  expect(readAllTables(database)).toEqual(expected);
});

test('a failed erase shows the error toast and keeps the food on the Pond', async () => {
  const { services } = await openSettings();
  services.databaseFile.failWritesAfter(3);
  await pressControl('Erase all data');
  await pressControl('Erase everything');
  expect(screen.getByText(sharedStrings.writeFailed)).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByLabelText('4 food')).toBeOnTheScreen();
});
