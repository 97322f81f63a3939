import { REMINDER_INTERVAL_RANGE } from '@/constants/limits';
import type { ReminderWindow, TimeOfDay } from '@/types/model';

import { formatMinuteOfDay, getMinuteOfDay } from './time-of-day';

export function isWindowOrdered(
  window: Pick<ReminderWindow, 'windowStart' | 'windowEnd'>,
): boolean {
  return window.windowStart < window.windowEnd;
}

export function getWindowMinutes(window: ReminderWindow): number {
  return getMinuteOfDay(window.windowEnd) - getMinuteOfDay(window.windowStart);
}

/** The end time is included only where it falls on the interval. */
export function listReminderTimes(window: ReminderWindow): TimeOfDay[] {
  const startMinute = getMinuteOfDay(window.windowStart);
  const timeCount = Math.floor(getWindowMinutes(window) / window.intervalMinutes) + 1;
  return Array.from({ length: timeCount }, (_, index) =>
    formatMinuteOfDay(startMinute + index * window.intervalMinutes),
  );
}

export function getNextReminder(
  window: ReminderWindow,
  currentTime: TimeOfDay,
): { time: TimeOfDay; isTomorrow: boolean } {
  const time = listReminderTimes(window).find((candidate) => candidate > currentTime);
  return time ? { time, isTomorrow: false } : { time: window.windowStart, isTomorrow: true };
}

/** Returns quarter-hour steps, plus `currentMinutes`, which a restored backup may place between. */
export function listIntervalChoices(currentMinutes: number): number[] {
  const { min, max } = REMINDER_INTERVAL_RANGE;
  return Array.from({ length: max - min + 1 }, (_, index) => min + index).filter(
    (minutes) => minutes % 15 === 0 || minutes === currentMinutes,
  );
}
