import * as v from 'valibot';

import type { BackupData } from '@/types/model';
import { serializeBackup, serializeForChecksum } from '@/utils/backup-format';
import { serializeCsv } from '@/utils/csv-export';
import { settingsSchema } from '@/utils/schemas';

import { type Clock, getCurrentDate, getUtcTimestamp } from './clock';
import type { CryptoProvider } from './crypto';
import type { SqlConnection } from './database/connection';
import type { Database } from './database/database';
import { selectAllEntries } from './database/entry-queries';
import { selectGoals } from './database/goal-table';
import { selectSettings } from './database/settings-table';
import type { ExportFile } from './files';

export type ExportFormat = 'json' | 'csv';

export type Exporter = { buildFile: (format: ExportFormat) => Promise<ExportFile> };

type Dependencies = { database: Database; clock: Clock; crypto: CryptoProvider };

async function selectBackupData(connection: SqlConnection): Promise<BackupData> {
  return {
    // Parsing drops the fields outside the backup format, consent choices among them.
    settings: v.parse(settingsSchema, await selectSettings(connection)),
    goals: await selectGoals(connection),
    entries: await selectAllEntries(connection),
  };
}

export function createExporter({ database, clock, crypto }: Dependencies): Exporter {
  async function buildJsonFile(): Promise<ExportFile> {
    const data = await database.readSnapshot(selectBackupData);
    const checksum = await crypto.computeSha256(await serializeForChecksum(data));
    return {
      name: `mogeum-backup-${getCurrentDate(clock)}.json`,
      mimeType: 'application/json',
      text: serializeBackup(data, getUtcTimestamp(clock), checksum),
    };
  }

  async function buildCsvFile(): Promise<ExportFile> {
    return {
      name: `mogeum-drinks-${getCurrentDate(clock)}.csv`,
      mimeType: 'text/csv',
      text: serializeCsv(await database.readSnapshot(selectAllEntries)),
    };
  }

  return { buildFile: (format) => (format === 'json' ? buildJsonFile() : buildCsvFile()) };
}
