import type { Database } from '@/shared/services/Database';

/** Commits every statement of `write`, or none. Rethrows the error that stopped it. */
export function runTransaction(database: Database, write: () => void): void {
  database.executeScript('BEGIN IMMEDIATE');
  try {
    write();
    database.executeScript('COMMIT');
  } catch (error) {
    try {
      database.executeScript('ROLLBACK');
    } catch {
      // SQLITE_FULL and SQLITE_IOERR can roll back automatically, after which ROLLBACK fails.
    }
    throw error;
  }
}
