import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, DatabaseFile } from '../Database';

const DATABASE_NAME = 'stillpond.db';

function wrapConnection(connection: SQLiteDatabase): Database {
  return {
    executeScript: (sql) => connection.execSync(sql),
    runStatement: (sql, parameters = []) => connection.runSync(sql, parameters).changes,
    selectRows: (sql, parameters = []) => connection.getAllSync(sql, parameters),
  };
}

export function createDeviceDatabaseFile(): DatabaseFile {
  let connection: SQLiteDatabase | undefined;
  return {
    openConnection: () => {
      connection ??= openDatabaseSync(DATABASE_NAME);
      return wrapConnection(connection);
    },
  };
}
