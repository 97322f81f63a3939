import type { Entry } from '@/types/model';
import { getLocalDate } from '@/utils/timestamp';

import type { SqlConnection } from './connection';

// The rows travel as one JSON parameter: a batch of any size is one call to the native module.
// SQLite's grammar requires the WHERE clause between SELECT and ON CONFLICT.
const UPSERT_ENTRIES = `
  INSERT INTO entries
    (sequence, id, amount_ml, logged_at, local_date, instant_ms, source, created_at, updated_at)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
    value ->> 5, value ->> 6, value ->> 7, value ->> 8
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET
    amount_ml = excluded.amount_ml,
    logged_at = excluded.logged_at,
    local_date = excluded.local_date,
    instant_ms = excluded.instant_ms,
    source = excluded.source,
    created_at = excluded.created_at,
    updated_at = excluded.updated_at`;

/** Inserts or replaces by id. A new entry without `sequence` takes the next one. */
export async function upsertEntries(
  connection: SqlConnection,
  entries: (Entry & { sequence?: number })[],
): Promise<void> {
  const rows = entries.map((entry) => [
    entry.sequence ?? null,
    entry.id,
    entry.amountMl,
    entry.loggedAt,
    getLocalDate(entry.loggedAt),
    Date.parse(entry.loggedAt),
    entry.source,
    entry.createdAt,
    entry.updatedAt,
  ]);
  await connection.runStatement(UPSERT_ENTRIES, [JSON.stringify(rows)]);
}

export async function deleteEntryRow(connection: SqlConnection, id: string): Promise<void> {
  await connection.runStatement('DELETE FROM entries WHERE id = ?', [id]);
}

/**
 * Returns false if `actionKey` is already stored. Keys outlive their entries, so that a replayed
 * notification response cannot restore a deleted entry.
 */
export async function insertActionKey(
  connection: SqlConnection,
  actionKey: string,
): Promise<boolean> {
  const { changedRowCount } = await connection.runStatement(
    'INSERT OR IGNORE INTO handled_actions (action_key) VALUES (?)',
    [actionKey],
  );
  return changedRowCount === 1;
}
