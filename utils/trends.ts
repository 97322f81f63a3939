import type { DateRange, DaySummary, GoalRecord, LocalDate } from '@/types/model';

import { type DayTotal, findDayTotal, summarizeDay } from './day-summary';
import { listDates, shiftByDays } from './local-date';

export type TrendData = {
  range: DateRange;
  totals: DayTotal[];
  firstEntryDate: LocalDate;
};

export type Trend = {
  range: DateRange;
  rangeDayCount: number;
  /** The days of the range since the first entry, oldest first; never empty. */
  days: DaySummary[];
  averageMl: number;
  reachedDayCount: number;
};

export function getTrendRange(today: LocalDate, dayCount: number): DateRange {
  return { startDate: shiftByDays(today, 1 - dayCount), endDate: today };
}

export function computeTrend(
  { range, totals, firstEntryDate }: TrendData,
  goals: GoalRecord[],
): Trend {
  const dates = listDates(range);
  const days = dates
    // After westward travel, firstEntryDate can be later than range.endDate.
    .filter((date) => date >= firstEntryDate || date === range.endDate)
    .map((date) => summarizeDay(findDayTotal(totals, date), goals));
  const sumMl = days.reduce((sum, day) => sum + day.totalMl, 0);
  return {
    range,
    rangeDayCount: dates.length,
    days,
    averageMl: Math.round(sumMl / days.length),
    reachedDayCount: days.filter((day) => day.reached).length,
  };
}
