import { delMany, get, keys, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';

import type { Database, DatabaseFile } from '@/shared/services/Database';

import { wrapSqlJsDatabase } from './wrapSqlJsDatabase';

export const DATABASE_STORAGE_KEY = 'stillpond.db';
const ARCHIVE_PREFIX = 'archive-';

/** An in-memory SQLite database that is copied to IndexedDB after each write. */
export async function createPreviewDatabaseFile(sqlJs: SqlJsStatic): Promise<DatabaseFile> {
  let connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_STORAGE_KEY));
  // The launch benchmark starts here, because SQLite on a phone does not load the whole file.
  performance.mark('databaseLoaded');
  let isSavePending = false;

  // Transactions are synchronous, so none is open when the microtask runs.
  function scheduleSave(): void {
    if (isSavePending) return;
    isSavePending = true;
    queueMicrotask(() => {
      isSavePending = false;
      void set(DATABASE_STORAGE_KEY, connection.export());
    });
  }

  return {
    openConnection: (): Database => {
      const database = wrapSqlJsDatabase(connection);
      return {
        ...database,
        runStatement: (sql, parameters) => {
          scheduleSave();
          database.runStatement(sql, parameters);
        },
      };
    },
    archiveFile: async (archiveId) => {
      await set(ARCHIVE_PREFIX + archiveId, await get(DATABASE_STORAGE_KEY));
      await delMany([DATABASE_STORAGE_KEY]);
      connection.close();
      connection = new sqlJs.Database();
    },
    deleteArchives: async () =>
      delMany((await keys<string>()).filter((key) => key.startsWith(ARCHIVE_PREFIX))),
  };
}
