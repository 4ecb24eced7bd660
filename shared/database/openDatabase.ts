import type { Database, DatabaseFile } from '@/shared/services/Database';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`Database user_version ${schemaVersion} exceeds supported version ${MIGRATIONS.length}.`);
  }
}

/** Opens the database and migrates it. A file from a newer version is left unchanged. */
export function openDatabase(databaseFile: DatabaseFile): Database {
  const database = databaseFile.openConnection();
  const [{ user_version: schemaVersion }] = database.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (schemaVersion > MIGRATIONS.length) throw new NewerDatabaseError(schemaVersion);

  // `secure_delete` overwrites deleted rows, so that erased data does not remain in free pages.
  database.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );
  for (let version = schemaVersion; version < MIGRATIONS.length; version++) {
    runTransaction(database, () => {
      database.executeScript(MIGRATIONS[version]);
      database.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
  return database;
}
