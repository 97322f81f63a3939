import type { ReminderWindow, TimeOfDay } from '@/types/model';

import { formatMinuteOfDay, getMinuteOfDay } from './time-of-day';

export function isWindowOrdered(
  window: Pick<ReminderWindow, 'windowStart' | 'windowEnd'>,
): boolean {
  return window.windowStart < window.windowEnd;
}

/** The end time is included only where it falls on the interval. */
export function listReminderTimes(window: ReminderWindow): TimeOfDay[] {
  const startMinute = getMinuteOfDay(window.windowStart);
  const windowMinutes = getMinuteOfDay(window.windowEnd) - startMinute;
  const timeCount = Math.floor(windowMinutes / window.intervalMinutes) + 1;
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
