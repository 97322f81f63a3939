import type { GoalRecord, StoredSettings } from '@/types/model';

import { type Clock, getCurrentDate } from './clock';
import type { Database } from './database/database';
import { replaceLatestGoal, selectGoals } from './database/goal-table';
import { selectSettings, updateSettingsRow } from './database/settings-table';

export type SettingsWithGoals = { settings: StoredSettings; goals: GoalRecord[] };

export type SettingsService = {
  readSettings: () => Promise<StoredSettings>;
  readSettingsWithGoals: () => Promise<SettingsWithGoals>;
  /** A change of `goalMl` also writes today's goal record, in the same transaction. */
  updateSettings: (changes: Partial<StoredSettings>) => Promise<void>;
};

export function createSettingsService(database: Database, clock: Clock): SettingsService {
  return {
    readSettings: () => database.readSnapshot(selectSettings),

    readSettingsWithGoals: () =>
      database.readSnapshot(async (connection) => ({
        settings: await selectSettings(connection),
        goals: await selectGoals(connection),
      })),

    updateSettings: (changes) =>
      database.commitChanges(['settings'], async (connection) => {
        await updateSettingsRow(connection, changes);
        if (changes.goalMl !== undefined) {
          const effectiveDate = getCurrentDate(clock);
          await replaceLatestGoal(connection, { effectiveDate, goalMl: changes.goalMl });
        }
      }),
  };
}
