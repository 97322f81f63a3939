export type IntegerRange = { min: number; max: number };

export const ENTRY_AMOUNT_RANGE: IntegerRange = { min: 1, max: 5000 };
export const GOAL_RANGE: IntegerRange = { min: 250, max: 10_000 };
export const REMINDER_INTERVAL_RANGE: IntegerRange = { min: 30, max: 240 };

/** The earliest date that the date picker and the CSV importer accept. */
export const EARLIEST_DATE = '2000-01-01';

export const NOTIFICATION_AMOUNT_ML = 250;
export const UNDO_TIMEOUT_MS = 8000;
export const TODAY_ENTRY_COUNT = 5;
export const RECENT_AMOUNT_COUNT = 3;
export const HISTORY_PAGE_SIZE = 60;

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_ROW_COUNT = 200_000;
