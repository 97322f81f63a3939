import { UTCDateMini } from '@date-fns/utc/date/mini';
import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { DateRange, LocalDate, TimeOfDay } from '@/types/model';

/** 0 is Sunday. */
export type Weekday = Day;

/** Returns a Date whose getters read UTC, so date-fns gives the same result in every zone. */
export function createCalendarDate(date: LocalDate, time: TimeOfDay = '00:00'): Date {
  return new UTCDateMini(`${date}T${time}:00Z`);
}

function serializeCalendarDate(calendarDate: Date): LocalDate {
  return calendarDate.toISOString().slice(0, 10);
}

/** Returns false for malformed text and for dates that do not exist, such as February 30. */
export function isLocalDate(text: string): boolean {
  const calendarDate = createCalendarDate(text);
  return !Number.isNaN(calendarDate.getTime()) && serializeCalendarDate(calendarDate) === text;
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
