/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;

/** A wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

/** An ISO 8601 local date and time with its UTC offset, such as `2027-01-08T15:05:00+09:00`. */
export type LocalTimestamp = string;

/** Both ends are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export const ENTRY_SOURCES = ['app', 'custom', 'notification'] as const;
type EntrySource = (typeof ENTRY_SOURCES)[number];

export type Entry = {
  id: string;
  amountMl: number;
  loggedAt: LocalTimestamp;
  source: EntrySource;
  createdAt: string;
  updatedAt: string;
};

/** `sequence` is the insertion order, which sorts entries that share an instant. */
export type StoredEntry = Entry & { sequence: number };

export const LOCALE_SETTINGS = ['system', 'en', 'ko'] as const;
export type LocaleSetting = (typeof LOCALE_SETTINGS)[number];
export type Language = Exclude<LocaleSetting, 'system'>;

export type QuickAmounts = [number, number, number];

export type ReminderWindow = {
  windowStart: TimeOfDay;
  windowEnd: TimeOfDay;
  intervalMinutes: number;
};

export type Settings = ReminderWindow & {
  goalMl: number;
  quickAmounts: QuickAmounts;
  onboardingDone: boolean;
  locale: LocaleSetting;
  remindersEnabled: boolean;
  consentShown: boolean;
};

export type GoalRecord = { effectiveDate: LocalDate; goalMl: number };

export type EntryChange =
  | { kind: 'add'; before: null; after: Entry }
  | { kind: 'edit'; before: StoredEntry; after: Entry }
  | { kind: 'delete'; before: StoredEntry; after: null };

export type UndoAction = EntryChange & { expiresAt: string };

export type DaySummary = {
  date: LocalDate;
  totalMl: number;
  goalMl: number;
  reached: boolean;
  count: number;
};

export type BackupData = { settings: Settings; goals: GoalRecord[]; entries: Entry[] };

export type ConsentChoices = { personalizedAds: boolean; diagnostics: boolean };

/** The cause of reminders being off although the user turned them on. */
export type ReminderProblem =
  'denied' | 'unanswered' | 'revoked' | 'channelBlocked' | 'scheduleFailed';

/** Settings plus the fields that belong to one device and are never exported. */
export type StoredSettings = Settings &
  ConsentChoices & { reminderProblem: ReminderProblem | null };
