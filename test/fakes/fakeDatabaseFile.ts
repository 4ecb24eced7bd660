import initSqlJs from 'sql.js';

import { wrapSqlJsDatabase } from '@/dev/services/wrapSqlJsDatabase';

const sqlJsPromise = initSqlJs();

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE|COMMIT)/i;

/** A real in-memory SQLite database. `failWritesAfter(n)` fails every write after the next n. */
export async function createFakeDatabaseFile(bytes?: Uint8Array) {
  const sqlJs = await sqlJsPromise;
  const connection = new sqlJs.Database(bytes);
  const database = wrapSqlJsDatabase(connection);
  let remainingWriteCount = Infinity;

  function checkWrite(sql: string) {
    if (WRITE_PATTERN.test(sql) && remainingWriteCount-- <= 0) {
      throw new Error('database or disk is full');
    }
  }

  return {
    /** Bypasses injected failures. */
    database,
    failWritesAfter(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
    openConnection: (): typeof database => ({
      ...database,
      executeScript(sql) {
        checkWrite(sql);
        database.executeScript(sql);
      },
      runStatement(sql, parameters) {
        checkWrite(sql);
        return database.runStatement(sql, parameters);
      },
    }),
  };
}
