import type { DateRange, Entry, LocalDate, StoredEntry } from '@/types/model';
import type { DayTotal } from '@/utils/day-summary';

import { selectOneRow, type SqlConnection } from './connection';

/** A position in the sort order of entries. */
export type EntryCursor = [date: LocalDate, instantMs: number, sequence: number];

const ENTRY_COLUMNS = `id, amount_ml AS amountMl, logged_at AS loggedAt, source,
  created_at AS createdAt, updated_at AS updatedAt`;

export async function selectEntry(connection: SqlConnection, id: string): Promise<StoredEntry> {
  const [entry] = await connection.selectRows<StoredEntry>(
    `SELECT sequence, ${ENTRY_COLUMNS} FROM entries WHERE id = ?`,
    [id],
  );
  if (!entry) throw new Error(`No entry has id=${id}`);
  return entry;
}

/** Returns the total of `date` and its latest entries with one statement, as it runs on each tap. */
export async function selectDay(
  connection: SqlConnection,
  date: LocalDate,
  entryLimit: number,
): Promise<{ total: DayTotal; latestEntries: Entry[] }> {
  const rows = await connection.selectRows<Entry & { totalMl: number; count: number }>(
    `SELECT ${ENTRY_COLUMNS}, sum(amount_ml) OVER () AS totalMl, count(*) OVER () AS count
     FROM entries WHERE local_date = ? ORDER BY instant_ms DESC, sequence DESC LIMIT ?`,
    [date, entryLimit],
  );
  return {
    total: { date, totalMl: rows[0]?.totalMl ?? 0, count: rows[0]?.count ?? 0 },
    latestEntries: rows.map(({ totalMl, count, ...entry }) => entry),
  };
}

/** Returns the entries that sort before `cursor`, newest first. */
export function selectEntriesBefore(
  connection: SqlConnection,
  cursor: EntryCursor,
  entryLimit: number,
): Promise<StoredEntry[]> {
  return connection.selectRows(
    `SELECT sequence, ${ENTRY_COLUMNS} FROM entries
     WHERE (local_date, instant_ms, sequence) < (?, ?, ?)
     ORDER BY local_date DESC, instant_ms DESC, sequence DESC LIMIT ?`,
    [...cursor, entryLimit],
  );
}

/** Dates without entries have no row. */
export function selectDayTotals(connection: SqlConnection, range: DateRange): Promise<DayTotal[]> {
  return connection.selectRows(
    `SELECT local_date AS date, sum(amount_ml) AS totalMl, count(*) AS count
     FROM entries WHERE local_date BETWEEN ? AND ? GROUP BY local_date`,
    [range.startDate, range.endDate],
  );
}

export async function selectFirstEntryDate(connection: SqlConnection): Promise<LocalDate | null> {
  const { date } = await selectOneRow<{ date: LocalDate | null }>(
    connection,
    'SELECT min(local_date) AS date FROM entries',
  );
  return date;
}

export async function selectRecentCustomAmounts(
  connection: SqlConnection,
  amountLimit: number,
): Promise<number[]> {
  const rows = await connection.selectRows<{ amountMl: number }>(
    `SELECT amount_ml AS amountMl FROM entries WHERE source = 'custom'
     GROUP BY amount_ml ORDER BY max(sequence) DESC LIMIT ?`,
    [amountLimit],
  );
  return rows.map((row) => row.amountMl);
}

export function selectEntriesByIds(connection: SqlConnection, ids: string[]): Promise<Entry[]> {
  return connection.selectRows(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

export function selectEntriesInRange(
  connection: SqlConnection,
  range: DateRange,
): Promise<Entry[]> {
  return connection.selectRows(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE local_date BETWEEN ? AND ?`,
    [range.startDate, range.endDate],
  );
}

/** Returns every entry, oldest first. */
export function selectAllEntries(connection: SqlConnection): Promise<Entry[]> {
  return connection.selectRows(
    `SELECT ${ENTRY_COLUMNS} FROM entries ORDER BY instant_ms, sequence`,
  );
}
