import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../database/connection';

export async function openSqliteConnection(): Promise<SqlConnection> {
  // Without useNewConnection, Android shares one native handle between wrappers and destroys it
  // when any of them is garbage-collected.
  const database = await openDatabaseAsync('mogeum.db', { useNewConnection: true });

  // The app has a fixed set of SQL strings. Reusing a statement saves two native calls a query.
  const statements = new Map<string, SQLiteStatement>();
  async function getStatement(sql: string): Promise<SQLiteStatement> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    return statement;
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      const statement = await getStatement(sql);
      const result = await statement.executeAsync(parameters);
      return { changedRowCount: result.changes };
    },
    selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) => {
      const statement = await getStatement(sql);
      const result = await statement.executeAsync<Row>(parameters);
      return result.getAllAsync();
    },
  };
}
