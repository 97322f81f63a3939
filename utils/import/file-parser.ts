import type { ValidatedFile } from '@/types/import';

import { type ProgressListener, scaleProgress } from '../batches';
import { type BackupOptions, parseBackup } from './backup-parser';
import { type CsvOptions, parseCsv } from './csv-parser';
import { ImportFileError } from './errors';
import { validateRows } from './row-validation';

/** Recognizes the format from the content, then parses and validates every row. */
export async function parseImportFile(
  text: string,
  options: BackupOptions & CsvOptions,
  onProgress: ProgressListener,
): Promise<ValidatedFile> {
  // trim() also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new ImportFileError('empty');
  if (trimmedText.includes('\0')) throw new ImportFileError('notUtf8');

  const onParseProgress = scaleProgress(onProgress, 0, 0.7);
  const parsedFile = trimmedText.startsWith('{')
    ? await parseBackup(trimmedText, options, onParseProgress)
    : await parseCsv(text, options, onParseProgress);
  return validateRows(parsedFile, options.importedAt, scaleProgress(onProgress, 0.7, 1));
}
