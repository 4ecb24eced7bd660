import initSqlJs from 'sql.js';

import { wrapSqlJsDatabase } from '@/dev/services/wrapSqlJsDatabase';
import type { Database } from '@/shared/services/Database';

const sqlJsPromise = initSqlJs();

const WRITE_PATTERN = /^\s*(BEGIN|INSERT|UPDATE|DELETE|CREATE|COMMIT|PRAGMA user_version =)/i;

/** A real in-memory SQLite database. `failWritesAfter(n)` fails every write after the next n. */
export async function createFakeDatabaseFile(bytes?: Uint8Array) {
  const sqlJs = await sqlJsPromise;
  let connection = new sqlJs.Database(bytes);
  let remainingWriteCount = Infinity;

  function checkWrite(sql: string) {
    if (WRITE_PATTERN.test(sql) && remainingWriteCount-- <= 0) {
      databaseFile.failedWriteCount++;
      throw new Error('database or disk is full');
    }
  }

  const databaseFile = {
    /** Bypasses injected failures. */
    database: wrapSqlJsDatabase(connection),
    archives: [] as Uint8Array[],
    failedWriteCount: 0,
    exportBytes: () => connection.export(),
    /** Frees the WebAssembly memory of the database. */
    closeConnection: () => connection.close(),
    failWritesAfter(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },

    openConnection: (): Database => ({
      selectRows: (sql, parameters) => databaseFile.database.selectRows(sql, parameters),
      executeScript(sql) {
        checkWrite(sql);
        databaseFile.database.executeScript(sql);
      },
      runStatement(sql, parameters) {
        checkWrite(sql);
        databaseFile.database.runStatement(sql, parameters);
      },
    }),
    async archiveFile() {
      databaseFile.archives.push(connection.export());
      connection = new sqlJs.Database();
      databaseFile.database = wrapSqlJsDatabase(connection);
    },
    async deleteArchives() {
      databaseFile.archives = [];
    },
  };
  return databaseFile;
}
