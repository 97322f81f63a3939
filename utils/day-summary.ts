import type { DaySummary, GoalRecord, LocalDate } from '@/types/model';

export type DayTotal = Pick<DaySummary, 'date' | 'totalMl' | 'count'>;

/** `goals` is sorted by date. A date before the first record takes that record's goal. */
function getGoalForDate(goals: GoalRecord[], date: LocalDate): number {
  const record = goals.findLast((goal) => goal.effectiveDate <= date) ?? goals[0];
  if (!record) throw new Error(`No goal applies to date=${date}: goals is empty`);
  return record.goalMl;
}

export function summarizeDay(total: DayTotal, goals: GoalRecord[]): DaySummary {
  const goalMl = getGoalForDate(goals, total.date);
  return { ...total, goalMl, reached: total.totalMl >= goalMl };
}

export function findDayTotal(totals: DayTotal[], date: LocalDate): DayTotal {
  return totals.find((total) => total.date === date) ?? { date, totalMl: 0, count: 0 };
}

export function getRemainingMl(day: DaySummary): number {
  return Math.max(0, day.goalMl - day.totalMl);
}

/** Returns the fraction of the goal that is recorded, capped at 1. */
export function getProgress(day: DaySummary): number {
  return Math.min(1, day.totalMl / day.goalMl);
}
