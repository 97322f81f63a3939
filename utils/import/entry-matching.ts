import type { ImportedEntry, ValidatedFile } from '@/types/import';
import type { Entry } from '@/types/model';

import { processInBatches } from '../batches';
import { getLocalDate, getLocalTime } from '../timestamp';

export type EntryMatches = { newEntries: ImportedEntry[]; updatedEntries: ImportedEntry[] };

/** Omits the offset, which depends on the zone at import, and seconds, which spreadsheets drop. */
function getOccurrenceKey({ loggedAt, amountMl }: ImportedEntry): string {
  return `${getLocalDate(loggedAt)} ${getLocalTime(loggedAt)} ${amountMl}`;
}

/**
 * Returns the entries of `file` that must be written. An entry with an id matches by id. Others
 * match by occurrence count: identical rows are separate drinks, so each stored entry matches one.
 */
export async function matchEntries(
  file: ValidatedFile,
  storedEntries: Entry[],
): Promise<EntryMatches> {
  const entriesById = new Map<string, ImportedEntry>(
    storedEntries.map((entry) => [entry.id, entry]),
  );
  const fileIds = new Set(file.entries.map((entry) => entry.id));
  const unmatchedCounts = new Map<string, number>();
  for (const entry of entriesById.values()) {
    if (fileIds.has(entry.id)) continue;
    const key = getOccurrenceKey(entry);
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }

  const matches: EntryMatches = { newEntries: [], updatedEntries: [] };

  function matchById(entry: ImportedEntry, id: string): void {
    const existing = entriesById.get(id);
    if (!existing) matches.newEntries.push(entry);
    else if (file.backup && Date.parse(entry.updatedAt) > Date.parse(existing.updatedAt)) {
      matches.updatedEntries.push(entry);
    } else return;
    entriesById.set(id, entry);
  }

  function matchByOccurrence(entry: ImportedEntry): void {
    const key = getOccurrenceKey(entry);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount === 0) matches.newEntries.push(entry);
    else unmatchedCounts.set(key, unmatchedCount - 1);
  }

  await processInBatches(file.entries, (batch) => {
    for (const entry of batch) {
      if (entry.id === null) matchByOccurrence(entry);
      else matchById(entry, entry.id);
    }
  });
  return matches;
}
