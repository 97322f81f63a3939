import { createEmitter, type Unsubscribe } from '@/utils/observable';
import { createSerialQueue } from '@/utils/serial-queue';

import { runInTransaction, type SqlConnection } from './connection';
import { migrateSchema } from './migrations';

/** `settings` covers the settings row and the goal records. */
type DataScope = 'entries' | 'settings';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

export type Database = {
  /** No write runs between the statements of `task`, so they read one snapshot. */
  readSnapshot: <Result>(task: DatabaseTask<Result>) => Promise<Result>;
  /** Runs `task` in a transaction and, after it commits, reports `scopes` to subscribers. */
  commitChanges: <Result>(scopes: DataScope[], task: DatabaseTask<Result>) => Promise<Result>;
  subscribe: (listener: (scope: DataScope) => void) => Unsubscribe;
};

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
`;

/**
 * Every task goes through one queue, because statements on a shared connection would otherwise
 * join another task's open transaction. The first task opens and migrates the database; if that
 * fails, the next task tries again.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createSerialQueue();
  const changes = createEmitter<DataScope>();
  let connection: SqlConnection | undefined;
  let isMigrated = false;

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await connection.executeScript(CONNECTION_PRAGMAS);
      await migrateSchema(connection);
      isMigrated = true;
    }
    return connection;
  }

  return {
    readSnapshot: (task) => enqueueTask(async () => task(await getConnection())),
    commitChanges: (scopes, task) =>
      enqueueTask(async () => {
        const result = await runInTransaction(await getConnection(), task);
        scopes.forEach(changes.emit);
        return result;
      }),
    subscribe: changes.subscribe,
  };
}
