import { get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';

import type { DatabaseFile } from '@/shared/services/Database';

import { wrapSqlJsDatabase } from './wrapSqlJsDatabase';

const STORAGE_KEY = 'stillpond.db';

/** An in-memory SQLite database that is copied to IndexedDB after each write. */
export async function createPreviewDatabaseFile(sqlJs: SqlJsStatic): Promise<DatabaseFile> {
  const connection = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const database = wrapSqlJsDatabase(connection);
  let isSavePending = false;

  // Transactions are synchronous, so none is open when the microtask runs.
  function scheduleSave(): void {
    if (isSavePending) return;
    isSavePending = true;
    queueMicrotask(() => {
      isSavePending = false;
      void set(STORAGE_KEY, connection.export());
    });
  }

  return {
    openConnection: () => ({
      ...database,
      runStatement: (sql, parameters) => {
        scheduleSave();
        return database.runStatement(sql, parameters);
      },
    }),
  };
}
