import { Directory, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, DatabaseFile } from '../Database';

const DATABASE_NAME = 'stillpond.db';
const DIRECTORY_NAME = 'database';
const ARCHIVE_PREFIX = 'database-archive-';

function wrapConnection(connection: SQLiteDatabase): Database {
  return {
    executeScript: (sql) => connection.execSync(sql),
    runStatement: (sql, parameters = []) => void connection.runSync(sql, parameters),
    selectRows: (sql, parameters = []) => connection.getAllSync(sql, parameters),
  };
}

/** The database has its own directory, so that one rename archives it with its write-ahead log. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

export function createDeviceDatabaseFile(): DatabaseFile {
  let connection: SQLiteDatabase | undefined;
  return {
    openConnection: () => {
      connection ??= openDatabaseSync(DATABASE_NAME, {}, getDatabaseDirectory().uri);
      return wrapConnection(connection);
    },
    archiveFile: async (archiveId) => {
      connection?.closeSync();
      connection = undefined;
      const directory = getDatabaseDirectory();
      if (directory.exists) directory.rename(ARCHIVE_PREFIX + archiveId);
    },
    deleteArchives: async () => {
      for (const entry of Paths.document.list()) {
        if (entry.name.startsWith(ARCHIVE_PREFIX)) entry.delete();
      }
    },
  };
}
