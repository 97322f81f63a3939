import type { SqlConnection, SqlValue } from '@/services/database/connection';

export type SqlFaults = {
  /** Called before each statement, which fails instead of running if this returns true. */
  shouldFail: (sql: string) => boolean;
  wrapConnection: (connection: SqlConnection) => SqlConnection;
};

export function createSqlFaults(): SqlFaults {
  async function runUnlessFailing<Result>(
    sql: string,
    run: () => Promise<Result>,
  ): Promise<Result> {
    if (faults.shouldFail(sql)) throw new Error('SQLITE_IOERR: injected fault');
    return run();
  }

  const faults: SqlFaults = {
    shouldFail: () => false,
    wrapConnection: (connection) => ({
      executeScript: (sql) => runUnlessFailing(sql, () => connection.executeScript(sql)),
      runStatement: (sql, parameters) =>
        runUnlessFailing(sql, () => connection.runStatement(sql, parameters)),
      selectRows: <Row>(sql: string, parameters?: SqlValue[]) =>
        runUnlessFailing(sql, () => connection.selectRows<Row>(sql, parameters)),
    }),
  };
  return faults;
}

export function isCommit(sql: string): boolean {
  return sql === 'COMMIT';
}
