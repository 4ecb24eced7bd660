export type SqlValue = string | number | null;

/** One synchronous SQLite connection. Every method throws on failure. */
export interface Database {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): void;
  runStatement(sql: string, parameters?: SqlValue[]): void;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
}

export interface DatabaseFile {
  /** Returns the process's only connection, opening or creating the file on the first call. */
  openConnection(): Database;
  /** Closes the connection and renames the file, so that `openConnection` creates an empty one. */
  archiveFile(archiveId: string): Promise<void>;
  deleteArchives(): Promise<void>;
}
