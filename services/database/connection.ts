export type SqlValue = string | number | null;

/** One SQLite connection. Callers reach it only through Database, which serializes access. */
export type SqlConnection = {
  /** Runs one or more statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters: SqlValue[]) => Promise<{ changedRowCount: number }>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

/** Runs a query that always returns a row. */
export async function selectOneRow<Row>(connection: SqlConnection, sql: string): Promise<Row> {
  const [row] = await connection.selectRows<Row>(sql);
  if (row === undefined) throw new Error(`Expected one row, received none: ${sql}`);
  return row;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as after SQLITE_FULL.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
