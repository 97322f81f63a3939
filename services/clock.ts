import type { LocalDate, LocalTimestamp, TimeOfDay } from '@/types/model';
import { createZonedTimestamp } from '@/utils/time-zone';
import { getLocalDate, getLocalTime } from '@/utils/timestamp';

/** The only source of the current instant and the device's time zone. */
export type Clock = {
  getNowMs: () => number;
  /** Returns an IANA name, such as `Asia/Seoul`. */
  getTimeZone: () => string;
};

export function getCurrentTimestamp(clock: Clock): LocalTimestamp {
  return createZonedTimestamp(clock.getNowMs(), clock.getTimeZone());
}

export function getCurrentDate(clock: Clock): LocalDate {
  return getLocalDate(getCurrentTimestamp(clock));
}

export function getCurrentTime(clock: Clock): TimeOfDay {
  return getLocalTime(getCurrentTimestamp(clock));
}

export function getUtcTimestamp(clock: Clock): string {
  return new Date(clock.getNowMs()).toISOString();
}
