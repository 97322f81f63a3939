import type { DaySummary, Entry, GoalRecord, LocalDate } from '@/types/model';

import { type DayTotal, findDayTotal, summarizeDay } from './day-summary';
import { getLocalDate } from './timestamp';

export type HistoryItem =
  | { type: 'day'; key: string; day: DaySummary }
  | { type: 'entry'; key: string; entry: Entry; isFirst: boolean; isLast: boolean };

/** Flattens pages into list items, with one header a day. `selectedDate` has one even if empty. */
export function buildHistoryItems(
  pages: { entries: Entry[]; totals: DayTotal[] }[],
  goals: GoalRecord[],
  selectedDate: LocalDate | undefined,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  let currentDay: DaySummary | undefined;
  let position = 0;

  function startDay(totals: DayTotal[], date: LocalDate): DaySummary {
    const day = summarizeDay(findDayTotal(totals, date), goals);
    items.push({ type: 'day', key: date, day });
    position = 0;
    return day;
  }

  for (const { entries, totals } of pages) {
    if (selectedDate) currentDay ??= startDay(totals, selectedDate);
    for (const entry of entries) {
      const date = getLocalDate(entry.loggedAt);
      if (date !== currentDay?.date) currentDay = startDay(totals, date);
      position += 1;
      items.push({
        type: 'entry',
        key: entry.id,
        entry,
        isFirst: position === 1,
        isLast: position === currentDay.count,
      });
    }
  }
  return items;
}
