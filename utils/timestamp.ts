import { millisecondsInMinute } from 'date-fns/constants';

import type { LocalDate, LocalTimestamp, TimeOfDay } from '@/types/model';

import { formatMinuteOfDay, getMinuteOfDay } from './time-of-day';

/** Returns the day that an entry belongs to: its date at the stored offset, in any device zone. */
export function getLocalDate(timestamp: LocalTimestamp): LocalDate {
  return timestamp.slice(0, 10);
}

export function getLocalTime(timestamp: LocalTimestamp): TimeOfDay {
  return timestamp.slice(11, 16);
}

export function getLocalTimeWithSeconds(timestamp: LocalTimestamp): string {
  return timestamp.slice(11, 19);
}

/** Returns the minutes east of UTC that `timestamp` was recorded at. */
export function getStoredOffset(timestamp: LocalTimestamp): number {
  if (timestamp.endsWith('Z')) return 0;
  const minutes = getMinuteOfDay(timestamp.slice(-5));
  return timestamp.at(-6) === '-' ? -minutes : minutes;
}

/** Formats minutes east of UTC as `+09:00`. */
export function formatOffset(offsetMinutes: number): string {
  return (offsetMinutes < 0 ? '-' : '+') + formatMinuteOfDay(Math.abs(offsetMinutes));
}

/** Returns the timestamp of `instantMs` at `offsetMinutes`, truncated to whole seconds. */
export function createTimestamp(instantMs: number, offsetMinutes: number): LocalTimestamp {
  const wallClock = new Date(instantMs + offsetMinutes * millisecondsInMinute);
  return wallClock.toISOString().slice(0, 19) + formatOffset(offsetMinutes);
}
