import * as v from 'valibot';

import type {
  ImportedEntry,
  ParsedFile,
  ParsedRow,
  RowErrorCode,
  RowProblem,
  ValidatedFile,
} from '@/types/import';

import { processInBatches, type ProgressListener } from '../batches';
import { entrySchema, uuidSchema } from '../schemas';
import { getLocalDate, getLocalTime } from '../timestamp';

const ERROR_CODE_BY_FIELD: Record<string, RowErrorCode> = {
  amountMl: 'amount',
  loggedAt: 'date',
  source: 'source',
};

function validateRow(
  { rowNumber, fields }: ParsedRow,
  latestInstantMs: number,
  earlierEntriesById: Map<string, ImportedEntry>,
): ImportedEntry | RowProblem {
  const result = v.safeParse(entrySchema, fields, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const fieldName = v.getDotPath(issue) ?? '';
    const code = ERROR_CODE_BY_FIELD[fieldName];
    return code
      ? { rowNumber, code, value: typeof issue.input === 'string' ? issue.input : issue.received }
      : { rowNumber, code: 'field', value: fieldName };
  }

  const { amountMl, loggedAt } = result.output;
  if (Date.parse(loggedAt) > latestInstantMs) {
    const value = `${getLocalDate(loggedAt)} ${getLocalTime(loggedAt)}`;
    return { rowNumber, code: 'future', value };
  }

  // Only a UUID is kept, so that no text from a file reaches an export.
  const id = v.is(uuidSchema, result.output.id) ? result.output.id.toLowerCase() : null;
  const earlier = id === null ? undefined : earlierEntriesById.get(id);
  if (earlier && (earlier.amountMl !== amountMl || earlier.loggedAt !== loggedAt)) {
    return { rowNumber, code: 'duplicateId', value: result.output.id };
  }
  return { ...result.output, id };
}

/** Splits the rows of any format into valid entries and problems. */
export async function validateRows(
  { rows, source, backup }: ParsedFile,
  importedAt: string,
  onProgress: ProgressListener,
): Promise<ValidatedFile> {
  // A backup restores whole even if this device's clock is behind that of the exporting device.
  const latestInstantMs = backup ? Infinity : Date.parse(importedAt);
  const entriesById = new Map<string, ImportedEntry>();
  const file: ValidatedFile = { source, backup, entries: [], problems: [] };

  function collectRow(row: ParsedRow | RowProblem): void {
    const result = 'fields' in row ? validateRow(row, latestInstantMs, entriesById) : row;
    if ('code' in result) {
      file.problems.push(result);
      return;
    }
    file.entries.push(result);
    if (result.id !== null) entriesById.set(result.id, result);
  }

  await processInBatches(rows, (batch) => batch.forEach(collectRow), onProgress);
  return file;
}
