import { MAX_IMPORT_MEGABYTES } from '@/constants/limits';
import type { DateOrder, PickedFile, ValidatedFile } from '@/types/import';
import type { DateRange } from '@/types/model';
import { type ProgressListener, scaleProgress } from '@/utils/batches';
import { ImportFileError } from '@/utils/import/errors';
import { parseImportFile } from '@/utils/import/file-parser';

import { type Clock, getCurrentDate, getUtcTimestamp } from './clock';
import type { CryptoProvider } from './crypto';
import type { Database } from './database/database';
import type { EntryService } from './entries';
import type { FileService } from './files';
import { applyMerge, getEntryDateRange, type MergePlan, planMerge } from './import-merge';

export type ImportSummary = {
  newCount: number;
  updatedCount: number;
  presentCount: number;
  goalCount: number;
  restoresSettings: boolean;
};

export type ImportPreview = ImportSummary & { file: ValidatedFile; dateRange: DateRange | null };

export type Importer = {
  /** Writes nothing. Rejects with ImportFileError or AmbiguousDateOrderError for a bad file. */
  previewImport: (
    pickedFile: PickedFile,
    onProgress: ProgressListener,
    dateOrder?: DateOrder,
  ) => Promise<ImportPreview>;
  commitImport: (file: ValidatedFile, onProgress: ProgressListener) => Promise<ImportSummary>;
};

type Dependencies = {
  database: Database;
  entries: EntryService;
  files: FileService;
  clock: Clock;
  crypto: CryptoProvider;
};

const BYTES_PER_MEGABYTE = 1_000_000;

function summarizePlan(file: ValidatedFile, plan: MergePlan): ImportSummary {
  return {
    newCount: plan.newEntries.length,
    updatedCount: plan.updatedEntries.length,
    presentCount: file.entries.length - plan.newEntries.length - plan.updatedEntries.length,
    goalCount: plan.newGoals.length,
    restoresSettings: plan.restoredSettings !== null,
  };
}

export function createImporter({
  database,
  entries,
  files,
  clock,
  crypto,
}: Dependencies): Importer {
  async function readFileText(pickedFile: PickedFile): Promise<string> {
    if (pickedFile.sizeBytes > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new ImportFileError('tooLarge');
    }
    try {
      return await files.readText(pickedFile);
    } catch {
      throw new ImportFileError('unreadable');
    }
  }

  return {
    previewImport: async (pickedFile, onProgress, dateOrder) => {
      const options = {
        dateOrder,
        timeZone: clock.getTimeZone(),
        importedAt: getUtcTimestamp(clock),
        computeSha256: crypto.computeSha256,
      };
      const text = await readFileText(pickedFile);
      const file = await parseImportFile(text, options, scaleProgress(onProgress, 0, 0.8));
      const plan = await database.readSnapshot((connection) =>
        planMerge(connection, file, getCurrentDate(clock), scaleProgress(onProgress, 0.8, 1)),
      );
      return { ...summarizePlan(file, plan), file, dateRange: getEntryDateRange(file.entries) };
    },

    commitImport: (file, onProgress) =>
      entries.runImport(async (connection) => {
        // Planned again, because the database can change while the preview is open.
        const today = getCurrentDate(clock);
        const plan = await planMerge(connection, file, today, scaleProgress(onProgress, 0, 0.2));
        await applyMerge(connection, plan, crypto.createUuid, scaleProgress(onProgress, 0.2, 1));
        return summarizePlan(file, plan);
      }),
  };
}
