import stringifySorted from 'fast-json-stable-stringify';

import type { BackupData } from '@/types/model';

import { mapInBatches, type ProgressListener } from './batches';

export const BACKUP_FORMAT = 'water-log-backup';
export const BACKUP_VERSION = 1;
export const CHECKSUM_ALGORITHM = 'SHA-256';

/** Returns the text that the checksum covers: JSON with sorted keys and no whitespace. */
export async function serializeForChecksum(
  data: { entries: unknown[]; [key: string]: unknown },
  onProgress?: ProgressListener,
): Promise<string> {
  // `entries` is serialized in batches, because one call would block input for a large history.
  const entryTexts = await mapInBatches(
    data.entries,
    (entry) => stringifySorted(entry),
    onProgress,
  );
  const members = Object.keys(data)
    .sort()
    .map((key) => {
      const value = key === 'entries' ? `[${entryTexts.join(',')}]` : stringifySorted(data[key]);
      return `${JSON.stringify(key)}:${value}`;
    });
  return `{${members.join(',')}}`;
}

export function serializeBackup(data: BackupData, exportedAt: string, checksum: string): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    data,
    checksum: { algorithm: CHECKSUM_ALGORITHM, value: checksum },
  });
}
