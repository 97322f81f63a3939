import { type Clock, getCurrentDate, getCurrentTime } from '@/services/clock';
import type { Entry, LocalDate } from '@/types/model';
import { listDates } from '@/utils/local-date';
import { formatMinuteOfDay, getMinuteOfDay } from '@/utils/time-of-day';
import { resolveWallClock } from '@/utils/time-zone';
import { getTrendRange } from '@/utils/trends';

type Drink = Pick<Entry, 'amountMl' | 'source'>;
type Slot = { date: LocalDate; minuteOfDay: number };

// These cycles have different prime lengths, so no two days look alike.
const AMOUNTS = [
  250, 150, 500, 250, 330, 150, 250, 500, 150, 350, 250, 150, 750, 250, 150, 250, 500,
];
const DAILY_COUNTS = [8, 7, 9, 5, 0, 4, 7, 6, 8, 5, 7, 6, 9];
const MINUTE_SHIFTS = [10, 35, 0, 25, 5, 40, 20, 15, 45, 30, 5];

const WAKE_MINUTE = 7 * 60;
const WAKING_MINUTES = 15 * 60;
const UNIFORM_DAILY_COUNT = 10;

function getCyclic(values: number[], index: number): number {
  return values[index % values.length] ?? 0;
}

function getDrink(index: number): Drink {
  const amountMl = getCyclic(AMOUNTS, index);
  if (![150, 250, 500].includes(amountMl)) return { amountMl, source: 'custom' };
  return { amountMl, source: amountMl === 250 && index % 3 === 0 ? 'notification' : 'app' };
}

function createEntries(clock: Clock, slots: Slot[]): Entry[] {
  const timeZone = clock.getTimeZone();
  return slots.map(({ date, minuteOfDay }, index) => {
    const time = formatMinuteOfDay(Math.floor(minuteOfDay));
    const loggedAt = resolveWallClock({ date, time }, timeZone);
    const createdAt = new Date(loggedAt).toISOString();
    const id = `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`;
    return { id, ...getDrink(slots.length - index), loggedAt, createdAt, updatedAt: createdAt };
  });
}

function listRecentDates(clock: Clock, dayCount: number): LocalDate[] {
  return listDates(getTrendRange(getCurrentDate(clock), dayCount));
}

/** Returns uneven days, some of them empty, up to the current time. */
export function generateRealisticEntries(clock: Clock, dayCount: number): Entry[] {
  const slots = listRecentDates(clock, dayCount).flatMap((date, dayIndex) => {
    const drinkCount = getCyclic(DAILY_COUNTS, dayCount - 1 - dayIndex);
    return Array.from({ length: drinkCount }, (_, index) => ({
      date,
      minuteOfDay:
        WAKE_MINUTE +
        (index * WAKING_MINUTES) / drinkCount +
        getCyclic(MINUTE_SHIFTS, dayIndex + index),
    }));
  });
  return createEntries(clock, slots).filter(
    (entry) => Date.parse(entry.loggedAt) <= clock.getNowMs(),
  );
}

/** Returns exactly ten entries a day, today included. */
export function generateUniformEntries(clock: Clock, dayCount: number): Entry[] {
  const slots = listRecentDates(clock, dayCount).flatMap((date, dayIndex) => {
    const isToday = dayIndex === dayCount - 1;
    const startMinute = isToday ? 0 : WAKE_MINUTE;
    const spanMinutes = isToday ? getMinuteOfDay(getCurrentTime(clock)) : WAKING_MINUTES;
    return Array.from({ length: UNIFORM_DAILY_COUNT }, (_, index) => ({
      date,
      minuteOfDay: startMinute + (index * spanMinutes) / UNIFORM_DAILY_COUNT,
    }));
  });
  return createEntries(clock, slots);
}
