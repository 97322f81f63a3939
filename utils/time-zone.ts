// Hermes caches the local UTC offset, so local Date getters go stale after a zone change.
// These functions take the zone as a parameter and read its offset through Intl.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { LocalDate, LocalTimestamp, TimeOfDay } from '@/types/model';

import { memoizeByArguments } from './memoize';
import {
  createTimestamp,
  formatOffset,
  getLocalDate,
  getLocalTime,
  getStoredOffset,
} from './timestamp';

/** `time` is `HH:mm` or `HH:mm:ss`. */
export type WallClock = { date: LocalDate; time: TimeOfDay };

/** Every time of day exists on this date, in every zone. */
export const DATE_WITHOUT_DST_TRANSITION = '2021-02-10';

const getZoneFormat = memoizeByArguments(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

function computeZoneOffset(instantMs: number, timeZone: string): number {
  const fields = getZoneFormat(timeZone).format(instantMs).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // With hour12 off, some engines print midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / millisecondsInMinute - Math.floor(instantMs / millisecondsInMinute);
}

const getOffsetAtDayStart = memoizeByArguments((epochDay: number, timeZone: string) =>
  computeZoneOffset(epochDay * millisecondsInDay, timeZone),
);

/** Returns minutes east of UTC. Intl is slow on phones, so only transition days skip the cache. */
function getZoneOffset(instantMs: number, timeZone: string): number {
  const epochDay = Math.floor(instantMs / millisecondsInDay);
  const startOffset = getOffsetAtDayStart(epochDay, timeZone);
  const hasTransition = startOffset !== getOffsetAtDayStart(epochDay + 1, timeZone);
  return hasTransition ? computeZoneOffset(instantMs, timeZone) : startOffset;
}

export function createZonedTimestamp(instantMs: number, timeZone: string): LocalTimestamp {
  return createTimestamp(instantMs, getZoneOffset(instantMs, timeZone));
}

export function getWallClock(timestamp: LocalTimestamp): WallClock {
  return { date: getLocalDate(timestamp), time: getLocalTime(timestamp) };
}

/** Returns whether the stored offset equals the offset of `timeZone` at the same instant. */
export function hasZoneOffset(timestamp: LocalTimestamp, timeZone: string): boolean {
  return getStoredOffset(timestamp) === getZoneOffset(Date.parse(timestamp), timeZone);
}

/** A time that DST skips moves forward; a time that DST repeats takes the earlier instant. */
export function resolveWallClock({ date, time }: WallClock, timeZone: string): LocalTimestamp {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const createCandidate = (referenceMs: number): LocalTimestamp => {
    const offset = getZoneOffset(referenceMs, timeZone);
    return createTimestamp(wallClockMs - offset * millisecondsInMinute, offset);
  };

  const beforeTransition = createCandidate(wallClockMs - millisecondsInDay);
  if (hasZoneOffset(beforeTransition, timeZone)) return beforeTransition;
  const afterTransition = createCandidate(wallClockMs + millisecondsInDay);
  if (hasZoneOffset(afterTransition, timeZone)) return afterTransition;
  return createZonedTimestamp(Date.parse(beforeTransition), timeZone);
}

/**
 * Returns `timestamp` moved to `target`, at its stored offset. A timestamp recorded in `timeZone`
 * and moved across a DST transition takes that zone's offset instead.
 */
export function moveTimestamp(
  timestamp: LocalTimestamp,
  target: WallClock,
  timeZone: string,
): LocalTimestamp {
  const prefix = `${target.date}T${target.time}`;
  if (timestamp.startsWith(prefix)) return timestamp;

  const moved = `${prefix}:00${formatOffset(getStoredOffset(timestamp))}`;
  const crossesTransition = hasZoneOffset(timestamp, timeZone) && !hasZoneOffset(moved, timeZone);
  return crossesTransition ? resolveWallClock(target, timeZone) : moved;
}
