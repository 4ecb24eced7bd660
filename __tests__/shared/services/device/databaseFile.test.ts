import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

import { createDeviceDatabaseFile } from '@/shared/services/device/databaseFile';

const mockConnection = { closeSync: jest.fn(), runSync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(() => mockConnection) }));

/** Opens a connection, and creates the files that SQLite would. */
function createOpenedDatabaseFile() {
  const databaseFile = createDeviceDatabaseFile();
  databaseFile.openConnection();
  const [fileName, , directoryUri] = jest.mocked(openDatabaseSync).mock.lastCall!;
  new File(directoryUri!, fileName).create({ intermediates: true });
  new File(directoryUri!, `${fileName}-wal`).create();
  return databaseFile;
}

function listNames(directory: Directory) {
  return directory.list().map(({ name }) => name);
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

test('every caller shares one connection', () => {
  createOpenedDatabaseFile().openConnection();
  expect(openDatabaseSync).toHaveBeenCalledTimes(1);
});

test('runStatement binds its parameters', () => {
  const database = createDeviceDatabaseFile().openConnection();
  database.runStatement('DELETE FROM sessions WHERE id = ?', ['a']);
  expect(mockConnection.runSync).toHaveBeenCalledWith('DELETE FROM sessions WHERE id = ?', ['a']);
});

test('archiving moves the database together with its write-ahead log', async () => {
  await createOpenedDatabaseFile().archiveFile('1');
  expect(listNames(Paths.document)).toEqual(['database-archive-1']);
  expect(listNames(new Directory(Paths.document, 'database-archive-1'))).toEqual([
    'stillpond.db',
    'stillpond.db-wal',
  ]);
});

test('archiving replaces the connection', async () => {
  const databaseFile = createOpenedDatabaseFile();
  await databaseFile.archiveFile('1');
  databaseFile.openConnection();
  expect(mockConnection.closeSync).toHaveBeenCalledTimes(1);
  expect(openDatabaseSync).toHaveBeenCalledTimes(2);
});

test('deleting the archives keeps the current database', async () => {
  await createOpenedDatabaseFile().archiveFile('1');
  await createOpenedDatabaseFile().deleteArchives();
  expect(listNames(Paths.document)).toEqual(['database']);
});
