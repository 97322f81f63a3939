import { HISTORY_PAGE_SIZE, RECENT_AMOUNT_COUNT, TODAY_ENTRY_COUNT } from '@/constants/limits';
import type { DateRange, Entry, LocalDate, StoredEntry } from '@/types/model';
import type { DayTotal } from '@/utils/day-summary';
import { getEnclosingRange } from '@/utils/local-date';
import { getLocalDate } from '@/utils/timestamp';
import type { TrendData } from '@/utils/trends';

import type { Database } from './database/database';
import {
  type EntryCursor,
  selectDay,
  selectDayTotals,
  selectEntriesBefore,
  selectFirstEntryDate,
  selectRecentCustomAmounts,
} from './database/entry-queries';

type HistoryPage = {
  entries: Entry[];
  /** The full total of each date in `entries`, including its entries on other pages. */
  totals: DayTotal[];
  nextCursor: EntryCursor | null;
};

export type EntryReader = {
  readDay: (date: LocalDate) => Promise<{ total: DayTotal; latestEntries: Entry[] }>;
  readDayTotals: (range: DateRange) => Promise<DayTotal[]>;
  readHistoryPage: (cursor: EntryCursor) => Promise<HistoryPage>;
  /** Resolves to null when there are no entries. */
  readTrendData: (range: DateRange) => Promise<TrendData | null>;
  readRecentCustomAmounts: () => Promise<number[]>;
};

const MAX_DATE = '9999-12-31';

/** Returns the cursor of the first page up to `latestDate`, which defaults to all entries. */
export function createStartCursor(latestDate: LocalDate = MAX_DATE): EntryCursor {
  return [latestDate, Number.MAX_SAFE_INTEGER, 0];
}

function getEntryCursor(entry: StoredEntry): EntryCursor {
  return [getLocalDate(entry.loggedAt), Date.parse(entry.loggedAt), entry.sequence];
}

export function createEntryReader({ readSnapshot }: Database): EntryReader {
  return {
    readDay: (date) => readSnapshot((connection) => selectDay(connection, date, TODAY_ENTRY_COUNT)),

    readDayTotals: (range) => readSnapshot((connection) => selectDayTotals(connection, range)),

    readHistoryPage: (cursor) =>
      readSnapshot(async (connection) => {
        const entries = await selectEntriesBefore(connection, cursor, HISTORY_PAGE_SIZE);
        const range = getEnclosingRange(entries.map((entry) => getLocalDate(entry.loggedAt)));
        const lastEntryOfFullPage = entries[HISTORY_PAGE_SIZE - 1];
        return {
          entries,
          totals: range ? await selectDayTotals(connection, range) : [],
          nextCursor: lastEntryOfFullPage ? getEntryCursor(lastEntryOfFullPage) : null,
        };
      }),

    readTrendData: (range) =>
      readSnapshot(async (connection) => {
        const firstEntryDate = await selectFirstEntryDate(connection);
        if (firstEntryDate === null) return null;
        return { range, firstEntryDate, totals: await selectDayTotals(connection, range) };
      }),

    readRecentCustomAmounts: () =>
      readSnapshot((connection) => selectRecentCustomAmounts(connection, RECENT_AMOUNT_COUNT)),
  };
}
