import * as v from 'valibot';

import { NOTIFICATION_AMOUNT_ML, UNDO_TIMEOUT_MS } from '@/constants/limits';
import type { Entry, EntryChange, LocalTimestamp, UndoAction } from '@/types/model';
import { createObservable, type Unsubscribe } from '@/utils/observable';
import { entrySchema } from '@/utils/schemas';
import { createSerialQueue } from '@/utils/serial-queue';

import { type Clock, getCurrentTimestamp, getUtcTimestamp } from './clock';
import type { CryptoProvider } from './crypto';
import type { SqlConnection } from './database/connection';
import type { Database } from './database/database';
import { selectEntry } from './database/entry-queries';
import { deleteEntryRow, insertActionKey, upsertEntries } from './database/entry-writes';

/** `loggedAt` defaults to the time of the call. */
type NewEntry = Pick<Entry, 'amountMl' | 'source'> & { loggedAt?: LocalTimestamp };

/** Every mutation of entries. Each promise resolves after its transaction has committed. */
export type EntryService = {
  addEntry: (fields: NewEntry) => Promise<void>;
  /** Adds the notification action's entry, unless `actionKey` was handled before. */
  addNotificationEntry: (actionKey: string, loggedAt?: LocalTimestamp) => Promise<void>;
  editEntry: (id: string, changes: Pick<Entry, 'amountMl' | 'loggedAt'>) => Promise<void>;
  deleteEntry: (id: string) => Promise<void>;
  /** Runs `task` as one transaction that cannot be undone. */
  runImport: <Result>(task: (connection: SqlConnection) => Promise<Result>) => Promise<Result>;
  /** Reverses the latest change unless it has expired. A failure restarts its timeout. */
  undoLastChange: () => Promise<void>;
  subscribeToUndo: (listener: (action: UndoAction | null) => void) => Unsubscribe;
};

type Dependencies = {
  database: Database;
  clock: Clock;
  crypto: CryptoProvider;
  /** Called after a screen has added an entry. */
  onLoggedInApp: () => void;
};

export function createEntryService(dependencies: Dependencies): EntryService {
  const { database, clock, crypto, onLoggedInApp } = dependencies;
  const undoAction = createObservable<UndoAction | null>(null);
  // A mutation and its update of undoAction finish together before the next mutation starts.
  const enqueueMutation = createSerialQueue();

  function offerUndo(change: EntryChange): void {
    const expiresAt = new Date(clock.getNowMs() + UNDO_TIMEOUT_MS).toISOString();
    undoAction.setValue({ ...change, expiresAt });
  }

  function commitUndoableChange(
    task: (connection: SqlConnection) => Promise<EntryChange | null>,
  ): Promise<void> {
    return enqueueMutation(async () => {
      const change = await database.commitChanges(['entries'], task);
      if (change) offerUndo(change);
    });
  }

  async function insertEntry(fields: NewEntry, actionKey?: string): Promise<void> {
    // The clock is read before queueing, so a write that waits keeps the time of its tap.
    const createdAt = getUtcTimestamp(clock);
    const entry = v.parse(entrySchema, {
      ...fields,
      id: crypto.createUuid(),
      loggedAt: fields.loggedAt ?? getCurrentTimestamp(clock),
      createdAt,
      updatedAt: createdAt,
    });
    await commitUndoableChange(async (connection) => {
      if (actionKey && !(await insertActionKey(connection, actionKey))) return null;
      await upsertEntries(connection, [entry]);
      return { kind: 'add', before: null, after: entry };
    });
  }

  async function revertChange(change: EntryChange): Promise<void> {
    try {
      await database.commitChanges(['entries'], (connection) =>
        change.kind === 'add'
          ? deleteEntryRow(connection, change.after.id)
          : upsertEntries(connection, [change.before]),
      );
      undoAction.setValue(null);
    } catch (error) {
      offerUndo(change);
      throw error;
    }
  }

  return {
    addEntry: (fields) => insertEntry(fields).then(onLoggedInApp),

    addNotificationEntry: (actionKey, loggedAt) =>
      insertEntry(
        { amountMl: NOTIFICATION_AMOUNT_ML, source: 'notification', loggedAt },
        actionKey,
      ),

    editEntry: (id, changes) =>
      commitUndoableChange(async (connection) => {
        const before = await selectEntry(connection, id);
        const updatedAt = getUtcTimestamp(clock);
        const after = v.parse(entrySchema, { ...before, ...changes, updatedAt });
        await upsertEntries(connection, [after]);
        return { kind: 'edit', before, after };
      }),

    deleteEntry: (id) =>
      commitUndoableChange(async (connection) => {
        const before = await selectEntry(connection, id);
        await deleteEntryRow(connection, id);
        return { kind: 'delete', before, after: null };
      }),

    runImport: (task) =>
      enqueueMutation(async () => {
        const result = await database.commitChanges(['entries', 'settings'], task);
        undoAction.setValue(null);
        return result;
      }),

    undoLastChange: () => {
      const requestedAtMs = clock.getNowMs();
      return enqueueMutation(async () => {
        const action = undoAction.getValue();
        if (action && requestedAtMs < Date.parse(action.expiresAt)) await revertChange(action);
      });
    },

    subscribeToUndo: undoAction.subscribe,
  };
}
