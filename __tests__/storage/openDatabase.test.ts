import { MIGRATIONS } from '@/shared/database/migrations';
import { NewerDatabaseError, openDatabase } from '@/shared/database/openDatabase';
import { createFakeDatabaseFile } from '@/test/fakes/fakeDatabaseFile';
import { readFixture } from '@/test/userData';

/** BEGIN, the script, user_version and COMMIT. */
const MIGRATION_WRITE_INDEXES = [0, 1, 2, 3];

test('a new file is migrated to the current version', async () => {
  const database = openDatabase(await createFakeDatabaseFile());
  expect(database.selectRows('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test.each(MIGRATION_WRITE_INDEXES)(
  'a migration that fails at write %i is rolled back',
  async (index) => {
    const databaseFile = await createFakeDatabaseFile();
    databaseFile.failWritesAfter(index);
    expect(() => openDatabase(databaseFile)).toThrow('disk is full');
    expect(databaseFile.database.selectRows('SELECT name FROM sqlite_schema')).toEqual([]);
    expect(databaseFile.database.selectRows('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  },
);

test('a file from a newer version is refused and left unchanged', async () => {
  const databaseFile = await createFakeDatabaseFile(readFixture('version1.db'));
  databaseFile.database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedBytes = databaseFile.exportBytes();
  expect(() => openDatabase(databaseFile)).toThrow(NewerDatabaseError);
  expect(databaseFile.exportBytes()).toEqual(expectedBytes);
});

test('a file that is not a database is refused', async () => {
  const databaseFile = await createFakeDatabaseFile(new Uint8Array(4096).fill(7));
  expect(() => openDatabase(databaseFile)).toThrow('not a database');
});
