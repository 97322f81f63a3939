import { EARLIEST_DATE } from '@/constants/limits';
import type { DateOrder } from '@/types/import';
import type { LocalDate } from '@/types/model';

import { isLocalDate, shiftByDays } from '../local-date';
import { padTwoDigits } from '../time-of-day';
import { AmbiguousDateOrderError, ImportRowError } from './errors';

type DateFields = { year?: string; month?: string; day?: string };

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const UNAMBIGUOUS_PATTERNS = [
  // 2026-12-01, 2026/12/01, 2026. 12. 1.
  /^(?<year>\d{4}) ?[-/.] ?(?<month>\d\d?) ?[-/.] ?(?<day>\d\d?)\.?$/,
  // 2026년 12월 1일 화요일
  /^(?<year>\d{4}|\d\d)년 ?(?<month>\d\d?)월 ?(?<day>\d\d?)일( .요일)?$/,
  // 20261201
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  // 01-Dec-26, Tuesday, 1 December 2026
  /^([a-z]+,? )?(?<day>\d\d?)[-. ]+(?<month>[a-z]{3,9})[-., ]+(?<year>\d{4}|\d\d)$/i,
  // Dec 1, 2026, Tuesday, December 1, 2026
  /^([a-z]+,? )?(?<month>[a-z]{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})$/i,
];

// 8.03.2026, 3/8/26
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.](\d\d| ?\d{4})$/;

// A spreadsheet date that has lost its format: 46357 is 2026-12-01.
const SERIAL_DATE_PATTERN = /^\d{5}$/;
const SERIAL_DATE_EPOCH = '1899-12-30';

function matchDateFields(text: string, order: DateOrder): DateFields {
  for (const pattern of UNAMBIGUOUS_PATTERNS) {
    const fields = pattern.exec(text)?.groups;
    if (fields) return fields;
  }
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  return order === 'dayFirst'
    ? { year, month: second, day: first }
    : { year, month: first, day: second };
}

function matchDate(text: string, order: DateOrder): LocalDate | null {
  const { year, month, day } = matchDateFields(text, order);
  if (!year || !month || !day) return null;
  const fullYear = Number(year) + (year.length === 2 ? 2000 : 0);
  const monthNumber = Number(month) || MONTH_NAMES.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const date = `${fullYear}-${padTwoDigits(monthNumber)}-${padTwoDigits(Number(day))}`;
  return isLocalDate(date) && date >= EARLIEST_DATE ? date : null;
}

export function parseDateCell(text: string, order: DateOrder): LocalDate {
  const isSerial = SERIAL_DATE_PATTERN.test(text);
  const date = matchDate(isSerial ? shiftByDays(SERIAL_DATE_EPOCH, Number(text)) : text, order);
  if (date === null) throw new ImportRowError('date', text);
  return date;
}

/** Splits a cell such as `2026-12-07 23:30`. `timeText` is empty if the cell has only a date. */
export function splitDateTimeCell(text: string): { dateText: string; timeText: string } {
  const [, dateText = text, timeText = ''] =
    /^(.+?)(?:T|,? )((?:오[전후] ?)?\d\d?:\d\d.*)$/.exec(text) ?? [];
  return { dateText, timeText };
}

/**
 * Returns the order that `dateTexts` prove, as 16.04.2026 proves day first. Throws if a date has
 * two readings and the others prove neither order, or both.
 */
export function detectDateOrder(dateTexts: Iterable<string>): DateOrder {
  const provenOrders = new Set<DateOrder>();
  let ambiguousText: string | undefined;
  for (const text of dateTexts) {
    if (!YEAR_LAST_PATTERN.test(text)) continue;
    const dayFirstDate = matchDate(text, 'dayFirst');
    const monthFirstDate = matchDate(text, 'monthFirst');
    if (dayFirstDate === monthFirstDate) continue;
    if (dayFirstDate && monthFirstDate) ambiguousText ??= text;
    else provenOrders.add(dayFirstDate ? 'dayFirst' : 'monthFirst');
  }
  if (ambiguousText && provenOrders.size !== 1) throw new AmbiguousDateOrderError(ambiguousText);
  return provenOrders.has('monthFirst') ? 'monthFirst' : 'dayFirst';
}
