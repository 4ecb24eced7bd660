import type { Database as SqlJsDatabase } from 'sql.js';

import type { Database, SqlValue } from '@/shared/services/Database';

/** Adapts a sql.js connection, which is real SQLite, for the preview, tests and benchmarks. */
export function wrapSqlJsDatabase(connection: SqlJsDatabase): Database {
  return {
    executeScript: (sql) => void connection.exec(sql),
    runStatement: (sql, parameters = []) => void connection.run(sql, parameters),
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []): Row[] => {
      const statement = connection.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
