import { padTwoDigits } from '../time-of-day';
import { ImportRowError } from './errors';

const AM_PATTERN = /^오전|오전$|a\.? ?m\.?$/i;
const PM_PATTERN = /^오후|오후$|p\.? ?m\.?$/i;

const TIME_PATTERNS = [
  // 8:05, 08:05:30, 08:05:30.250
  /^(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?$/,
  // 8시 5분, 8시 05분 30초
  /^(\d\d?)시 ?(\d\d?)분(?: ?(\d\d?)초)?$/,
];

const OFFSET_PATTERN = /^(?:UTC|GMT)? ?([+-])(0?\d|1[0-4]):?([0-5]\d)$/i;

/** Returns `HH:mm:ss` for a 24-hour time, or a 12-hour time in English or Korean. */
export function parseTimeCell(text: string): string {
  const isPm = PM_PATTERN.test(text);
  const hasDayPeriod = isPm || AM_PATTERN.test(text);
  const digits = text.replace(isPm ? PM_PATTERN : AM_PATTERN, '').trim();
  const match = TIME_PATTERNS.map((pattern) => pattern.exec(digits)).find(Boolean);
  if (!match) throw new ImportRowError('time', text);

  const hour = Number(match[1]);
  const minute = Number(match[2]);
  const second = Number(match[3] ?? 0);
  if (hour > (hasDayPeriod ? 12 : 23) || minute > 59 || second > 59) {
    throw new ImportRowError('time', text);
  }
  const hourOfDay = hasDayPeriod ? (hour % 12) + (isPm ? 12 : 0) : hour;
  return [hourOfDay, minute, second].map(padTwoDigits).join(':');
}

/** Returns minutes east of UTC for a cell such as `UTC+0900`. */
export function parseOffsetCell(text: string): number {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) throw new ImportRowError('offset', text);
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  return match[1] === '-' ? -minutes : minutes;
}
