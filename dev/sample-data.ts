import { getCurrentDate } from '@/services/clock';
import type { CoreServices } from '@/services/core-services';
import { upsertEntries } from '@/services/database/entry-writes';
import { insertGoals } from '@/services/database/goal-table';
import { updateSettingsRow } from '@/services/database/settings-table';
import type { Entry } from '@/types/model';
import { processInBatches } from '@/utils/batches';
import { shiftByDays } from '@/utils/local-date';

const RESET_SCRIPT = `
  DELETE FROM entries;
  DELETE FROM goals;
  DELETE FROM handled_actions;
  REPLACE INTO settings (id) VALUES (1);
`;

/** Returns the database to the state of a fresh install. */
export function resetData(services: CoreServices): Promise<void> {
  return services.entries.runImport((connection) => connection.executeScript(RESET_SCRIPT));
}

/** Replaces all data with `entries`, a completed Setup and a recent goal change. */
export function loadSampleData(services: CoreServices, entries: Entry[]): Promise<void> {
  const today = getCurrentDate(services.clock);
  return services.entries.runImport(async (connection) => {
    await connection.executeScript(RESET_SCRIPT);
    await updateSettingsRow(connection, { onboardingDone: true, consentShown: true });
    await insertGoals(connection, [
      { effectiveDate: shiftByDays(today, -41), goalMl: 1800 },
      { effectiveDate: shiftByDays(today, -3), goalMl: 2000 },
    ]);
    await processInBatches(entries, (batch) => upsertEntries(connection, batch));
  });
}
