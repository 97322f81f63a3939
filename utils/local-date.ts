import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { DateRange, LocalDate } from '@/types/model';

/** 0 is Sunday. */
export type Weekday = Day;

/**
 * Returns local noon of `date`, as a carrier of calendar fields for date-fns. Its fields read back
 * unchanged in any zone; its instant has no meaning.
 */
export function createCalendarDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

function serializeCalendarDate(calendarDate: Date): LocalDate {
  return formatISO(calendarDate, { representation: 'date' });
}

/** Returns false for malformed text and for dates that do not exist, such as February 30. */
export function isLocalDate(text: string): boolean {
  const midnight = `${text}T00:00:00.000Z`;
  return new Date(midnight).toJSON() === midnight;
}

export function shiftByDays(date: LocalDate, dayCount: number): LocalDate {
  return serializeCalendarDate(addDays(createCalendarDate(date), dayCount));
}

export function shiftByMonths(date: LocalDate, monthCount: number): LocalDate {
  return serializeCalendarDate(addMonths(createCalendarDate(date), monthCount));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const interval = { start: createCalendarDate(startDate), end: createCalendarDate(endDate) };
  return eachDayOfInterval(interval).map(serializeCalendarDate);
}

export function getWeekRange(date: LocalDate, weekStartsOn: Weekday): DateRange {
  const startDate = serializeCalendarDate(startOfWeek(createCalendarDate(date), { weekStartsOn }));
  return { startDate, endDate: shiftByDays(startDate, 6) };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: LocalDate, weekStartsOn: Weekday): DateRange {
  const monthEnd = serializeCalendarDate(endOfMonth(createCalendarDate(date)));
  return {
    startDate: getWeekRange(getMonthStart(date), weekStartsOn).startDate,
    endDate: getWeekRange(monthEnd, weekStartsOn).endDate,
  };
}

/** Returns the smallest range that contains every date, or null for no dates. */
export function getEnclosingRange(dates: LocalDate[]): DateRange | null {
  if (dates.length === 0) return null;
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}
