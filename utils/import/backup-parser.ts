import * as v from 'valibot';

import { MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import type { ParsedFile } from '@/types/import';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  CHECKSUM_ALGORITHM,
  serializeForChecksum,
} from '../backup-format';
import type { ProgressListener } from '../batches';
import { goalRecordSchema, settingsSchema, timestampSchema } from '../schemas';
import { ImportFileError } from './errors';

export type BackupOptions = { computeSha256: (text: string) => Promise<string> };

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });

const envelopeSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  // Loose, because the checksum covers every key that the file has.
  data: v.looseObject({ entries: v.array(v.unknown()) }),
  checksum: v.object({ algorithm: v.literal(CHECKSUM_ALGORITHM), value: v.string() }),
});

const settingsAndGoalsSchema = v.object({
  data: v.object({
    settings: settingsSchema,
    goals: v.pipe(
      v.array(goalRecordSchema),
      v.check((goals) => new Set(goals.map((goal) => goal.effectiveDate)).size === goals.length),
    ),
  }),
});

function parseBackupJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportFileError('truncatedBackup');
  }
}

function parseFields<Output>(schema: v.GenericSchema<unknown, Output>, json: unknown): Output {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (result.success) return result.output;
  throw new ImportFileError('invalidField', v.getDotPath(result.issues[0]) ?? '');
}

export async function parseBackup(
  text: string,
  { computeSha256 }: BackupOptions,
  onProgress: ProgressListener,
): Promise<ParsedFile> {
  const json = parseBackupJson(text);
  if (!v.is(formatSchema, json)) throw new ImportFileError('unknownLayout');
  if (v.is(newerVersionSchema, json)) throw new ImportFileError('newerVersion');

  const { data, checksum } = parseFields(envelopeSchema, json);
  if (data.entries.length > MAX_IMPORT_ROW_COUNT) throw new ImportFileError('tooManyRows');
  const actualChecksum = await computeSha256(await serializeForChecksum(data, onProgress));
  if (actualChecksum !== checksum.value.toLowerCase())
    throw new ImportFileError('checksumMismatch');

  return {
    source: 'backup',
    rows: data.entries.map((fields, index) => ({ rowNumber: index + 1, fields })),
    backup: parseFields(settingsAndGoalsSchema, json).data,
  };
}
