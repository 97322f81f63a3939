import { createHash } from 'node:crypto';

import { readFixture } from './services';

function sortKeys(_key, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Computes a backup's checksum without the app's serializer. */
export function computeChecksum(data) {
  return createHash('sha256').update(JSON.stringify(data, sortKeys), 'utf8').digest('hex');
}

/** Returns the reference backup after `changeBackup`, with a matching checksum. */
export function createChangedBackup(changeBackup) {
  const backup = JSON.parse(readFixture('backup-v1.json'));
  changeBackup(backup);
  backup.checksum.value = computeChecksum(backup.data);
  return JSON.stringify(backup);
}
