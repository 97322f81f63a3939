import type { BackupData, Entry } from './model';

export type PickedFile = { name: string; uri: string; sizeBytes: number };

export type ImportSource =
  'backup' | 'mogeumCsv' | 'samsungHealth' | 'waterMinder' | 'waterMinderOunces';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The cause of refusing a whole file. */
export type FileErrorCode =
  | 'unreadable'
  | 'empty'
  | 'tooLarge'
  | 'tooManyRows'
  | 'unknownLayout'
  | 'notUtf8'
  | 'brokenQuotes'
  | 'truncatedBackup'
  | 'checksumMismatch'
  | 'newerVersion'
  | 'invalidField';

/** The cause of skipping one row. */
export type RowErrorCode =
  | 'amount'
  | 'ambiguousAmount'
  | 'date'
  | 'time'
  | 'offset'
  | 'source'
  | 'future'
  | 'columnCount'
  | 'duplicateId'
  | 'field';

/** `rowNumber` starts at 1: the spreadsheet row in a CSV, the position in a backup's entries. */
export type RowProblem = { rowNumber: number; code: RowErrorCode; value: string };

/** `fields` should have the shape of Entry, but has not been validated. */
export type ParsedRow = { rowNumber: number; fields: unknown };

/** The output of every parser. */
export type ParsedFile = {
  source: ImportSource;
  rows: (ParsedRow | RowProblem)[];
  backup: Omit<BackupData, 'entries'> | null;
};

/** `id` is null where the file has no UUID for the row. */
export type ImportedEntry = Omit<Entry, 'id'> & { id: string | null };

export type ValidatedFile = Omit<ParsedFile, 'rows'> & {
  entries: ImportedEntry[];
  problems: RowProblem[];
};
