import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/test/createFakeServices';
import { createFakeDatabaseFile } from '@/test/fakes/fakeDatabaseFile';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';
import { createServicesWithHistory, OPERATION_DURATION_MS, readFixture } from '@/test/userData';

const PAGE_BYTES = 4096;
/** Every page after the schema is overwritten. */
const DAMAGED_BYTES = Uint8Array.from(readFixture('version1.db')).fill(7, PAGE_BYTES);

/** The first page holds a counter that changes with each export. */
function dropFirstPage(bytes: Uint8Array) {
  return bytes.slice(PAGE_BYTES);
}

async function renderWithDamagedFile() {
  const services = await createFakeServices();
  services.databaseFile = await createFakeDatabaseFile(DAMAGED_BYTES.slice());
  await renderApp(services);
  return services;
}

async function startFresh() {
  await pressControl('Start fresh');
  await pressControl('Start a new pond');
}

test('a damaged file gets an explanation and is left unchanged', async () => {
  const { databaseFile } = await renderWithDamagedFile();
  expect(screen.getByText('Your pond couldn’t be opened')).toBeOnTheScreen();
  expect(dropFirstPage(databaseFile.exportBytes())).toEqual(dropFirstPage(DAMAGED_BYTES));
});

test('a file from a newer version asks for an update', async () => {
  const services = await createServicesWithHistory();
  services.databaseFile.database.executeScript('PRAGMA user_version = 99');
  await renderApp(services);
  expect(screen.getByText('Stillpond needs an update')).toBeOnTheScreen();
});

test('Try again opens the pond once the failure has passed', async () => {
  const services = await createFakeServices();
  services.databaseFile.failWritesAfter(0);
  await renderApp(services);
  services.databaseFile.allowWrites();
  await pressControl('Try again');
  expect(screen.getByLabelText('0 food')).toBeOnTheScreen();
});

test('Try again says so when it fails too', async () => {
  await renderWithDamagedFile();
  await pressControl('Try again');
  expect(screen.getByText('It still couldn’t be opened.')).toBeOnTheScreen();
});

test('Start fresh keeps the old file', async () => {
  const { databaseFile } = await renderWithDamagedFile();
  await startFresh();
  expect(databaseFile.archives.map(dropFirstPage)).toEqual([dropFirstPage(DAMAGED_BYTES)]);
});

test('a backup can be restored after Start fresh', async () => {
  const { backupFiles } = await renderWithDamagedFile();
  backupFiles.setPickedFile(readFixture('version1.json').toString());
  await startFresh();
  await pressControl('Settings');
  await pressControl('Restore a backup');
  await pressControl('Replace and restore');
  await advanceTime(OPERATION_DURATION_MS);
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test('Start fresh says so when the old file cannot be renamed', async () => {
  const { databaseFile } = await renderWithDamagedFile();
  jest.spyOn(databaseFile, 'archiveFile').mockRejectedValue(new Error('EACCES'));
  await startFresh();
  expect(screen.getByText(/The old file couldn’t be set aside/)).toBeOnTheScreen();
});
