import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/database/connection';

/** Opens an empty in-memory SQLite database. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    executeScript: async (sql) => void database.exec(sql),
    runStatement: async (sql, parameters) => {
      database.run(sql, parameters);
      return { changedRowCount: database.getRowsModified() };
    },
    selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) => {
      const [result] = database.exec(sql, parameters);
      if (!result) return [];
      return result.values.map(
        (values) =>
          Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row,
      );
    },
  };
}
