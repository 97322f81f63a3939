import type { TimeOfDay } from '@/types/model';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function getMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function formatMinuteOfDay(minuteOfDay: number): TimeOfDay {
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}
