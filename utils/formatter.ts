import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import type { Translation } from '@/locales/en';
import type {
  DateRange,
  DaySummary,
  LocalDate,
  LocaleSetting,
  LocalTimestamp,
  TimeOfDay,
} from '@/types/model';

import {
  getI18n,
  getNumberFormat,
  resolveLanguage,
  resolveNumberLocale,
  TRANSLATIONS,
} from './i18n';
import { createCalendarDate, shiftByDays } from './local-date';
import { DATE_WITHOUT_DST_TRANSITION, hasZoneOffset } from './time-zone';
import { formatOffset, getLocalTime, getStoredOffset } from './timestamp';

type PatternName = keyof Translation['patterns'];

type FormatterOptions = {
  locale: LocaleSetting;
  languageTags: string[];
  uses24HourClock: boolean;
  timeZone: string;
  today: LocalDate;
};

export type Formatter = {
  formatNumber: (value: number) => string;
  formatDate: (date: LocalDate, patternName: PatternName) => string;
  formatDateRange: (range: DateRange, patternName: PatternName) => string;
  /** Returns "Today", "Yesterday", or the weekday and date, with the year if it is not this year. */
  formatDayName: (date: LocalDate) => string;
  /** Returns a day's date and figures as one label for screen readers. */
  formatDayLabel: (day: DaySummary) => string;
  formatTime: (time: TimeOfDay) => string;
  /** Returns the stored wall-clock time, with its offset where the device's zone has another. */
  formatEntryTime: (loggedAt: LocalTimestamp) => string;
  formatDuration: (totalMinutes: number) => string;
};

// date-fns gives the same text on every engine; Intl's Korean day periods vary.
const DATE_LOCALES = { en: enUS, ko };

export function createFormatter(options: FormatterOptions): Formatter {
  const { locale, languageTags, uses24HourClock, timeZone, today } = options;
  const language = resolveLanguage(locale, languageTags);
  const numberFormat = getNumberFormat(resolveNumberLocale(locale, languageTags));
  const { t } = getI18n(locale, languageTags);

  function applyPattern(calendarDate: Date, patternName: PatternName): string {
    const pattern = TRANSLATIONS[language].patterns[patternName];
    return format(calendarDate, pattern, { locale: DATE_LOCALES[language] });
  }

  function formatDate(date: LocalDate, patternName: PatternName): string {
    return applyPattern(createCalendarDate(date), patternName);
  }

  function formatTime(time: TimeOfDay): string {
    const calendarDate = new Date(`${DATE_WITHOUT_DST_TRANSITION}T${time}:00`);
    return applyPattern(calendarDate, uses24HourClock ? 'time24' : 'time12');
  }

  return {
    formatDate,
    formatTime,
    formatNumber: (value) => numberFormat.format(value),

    formatDateRange: ({ startDate, endDate }, patternName) => {
      const dates = startDate === endDate ? [startDate] : [startDate, endDate];
      return dates.map((date) => formatDate(date, patternName)).join(' – ');
    },

    formatDayName: (date) => {
      if (date === today) return t('common.today');
      if (date === shiftByDays(today, -1)) return t('common.yesterday');
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return formatDate(date, isThisYear ? 'longDate' : 'longDateWithYear');
    },

    formatDayLabel: ({ date, totalMl, goalMl, reached }) => {
      const label = `${formatDate(date, 'longDate')}, ${t('day.total', { totalMl, goalMl })}`;
      return reached ? `${label}, ${t('day.reached')}` : label;
    },

    formatEntryTime: (loggedAt) => {
      const time = formatTime(getLocalTime(loggedAt));
      if (hasZoneOffset(loggedAt, timeZone)) return time;
      return `${time} (UTC${formatOffset(getStoredOffset(loggedAt))})`;
    },

    formatDuration: (totalMinutes) => {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('duration.minutes', { minutes });
      if (minutes === 0) return t('duration.hours', { hours });
      return t('duration.hoursAndMinutes', { hours, minutes });
    },
  };
}
