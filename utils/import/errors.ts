import type { FileErrorCode, RowErrorCode } from '@/types/import';

export class ImportFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly detail: string = '',
  ) {
    super(`File refused: code=${code} detail=${detail}`);
  }
}

export class ImportRowError extends Error {
  constructor(
    readonly code: RowErrorCode,
    readonly value: string,
  ) {
    super(`Row refused: code=${code} value=${value}`);
  }
}

/** The file must be parsed again with an explicit date order. */
export class AmbiguousDateOrderError extends Error {
  constructor(readonly sampleDate: string) {
    super(`No row determines the day and month order: sampleDate=${sampleDate}`);
  }
}
