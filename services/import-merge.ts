import type { ImportedEntry, ValidatedFile } from '@/types/import';
import type { DateRange, Entry, GoalRecord, LocalDate, Settings } from '@/types/model';
import { processInBatches, type ProgressListener } from '@/utils/batches';
import { type EntryMatches, matchEntries } from '@/utils/import/entry-matching';
import { getEnclosingRange } from '@/utils/local-date';
import { getLocalDate } from '@/utils/timestamp';

import type { SqlConnection } from './database/connection';
import { selectEntriesByIds, selectEntriesInRange } from './database/entry-queries';
import { upsertEntries } from './database/entry-writes';
import { insertGoals, selectGoals } from './database/goal-table';
import { selectSettings, updateSettingsRow } from './database/settings-table';

export type MergePlan = EntryMatches & {
  newGoals: GoalRecord[];
  /** Set when a backup is restored during Setup. */
  restoredSettings: Settings | null;
};

export function getEntryDateRange(entries: ImportedEntry[]): DateRange | null {
  return getEnclosingRange(entries.map((entry) => getLocalDate(entry.loggedAt)));
}

/** Returns the stored entries that can match `entries`, by id or by date. */
async function selectMatchCandidates(
  connection: SqlConnection,
  entries: ImportedEntry[],
  onProgress: ProgressListener,
): Promise<Entry[]> {
  const range = getEntryDateRange(entries.filter((entry) => entry.id === null));
  const candidates = range ? await selectEntriesInRange(connection, range) : [];
  await processInBatches(
    entries.flatMap((entry) => entry.id ?? []),
    async (ids) => {
      candidates.push(...(await selectEntriesByIds(connection, ids)));
    },
    onProgress,
  );
  return candidates;
}

async function planSettingsAndGoals(
  connection: SqlConnection,
  { backup }: ValidatedFile,
  today: LocalDate,
): Promise<Omit<MergePlan, keyof EntryMatches>> {
  if (!backup) return { newGoals: [], restoredSettings: null };

  const { onboardingDone } = await selectSettings(connection);
  if (onboardingDone) {
    const storedGoals = await selectGoals(connection);
    const newGoals = backup.goals.filter((goal) =>
      storedGoals.every((stored) => goal.effectiveDate < stored.effectiveDate),
    );
    return { newGoals, restoredSettings: null };
  }

  const { settings, goals } = backup;
  return {
    newGoals: goals.length > 0 ? goals : [{ effectiveDate: today, goalMl: settings.goalMl }],
    // Notification permission and consent belong to the device, so both are asked again.
    restoredSettings: {
      ...settings,
      onboardingDone: true,
      remindersEnabled: false,
      consentShown: false,
    },
  };
}

/** Compares `file` with the database. Writes nothing. */
export async function planMerge(
  connection: SqlConnection,
  file: ValidatedFile,
  today: LocalDate,
  onProgress: ProgressListener,
): Promise<MergePlan> {
  const candidates = await selectMatchCandidates(connection, file.entries, onProgress);
  return {
    ...(await matchEntries(file, candidates)),
    ...(await planSettingsAndGoals(connection, file, today)),
  };
}

export async function applyMerge(
  connection: SqlConnection,
  plan: MergePlan,
  createUuid: () => string,
  onProgress: ProgressListener,
): Promise<void> {
  const assignId = (entry: ImportedEntry): Entry => ({ ...entry, id: entry.id ?? createUuid() });
  await processInBatches(
    plan.newEntries.concat(plan.updatedEntries),
    (batch) => upsertEntries(connection, batch.map(assignId)),
    onProgress,
  );
  await insertGoals(connection, plan.newGoals);
  if (plan.restoredSettings) await updateSettingsRow(connection, plan.restoredSettings);
}
