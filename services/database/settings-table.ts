import * as v from 'valibot';

import type { LocaleSetting, ReminderProblem, StoredSettings } from '@/types/model';
import { settingsSchema } from '@/utils/schemas';

import { selectOneRow, type SqlConnection } from './connection';

type SettingsRow = {
  goal_ml: number;
  quick_amount_1: number;
  quick_amount_2: number;
  quick_amount_3: number;
  onboarding_done: number;
  locale: LocaleSetting;
  reminders_enabled: number;
  window_start: string;
  window_end: string;
  interval_minutes: number;
  reminder_problem: ReminderProblem | null;
  consent_shown: number;
  personalized_ads: number;
  diagnostics: number;
};

function serializeSettings(settings: StoredSettings): SettingsRow {
  return {
    goal_ml: settings.goalMl,
    quick_amount_1: settings.quickAmounts[0],
    quick_amount_2: settings.quickAmounts[1],
    quick_amount_3: settings.quickAmounts[2],
    onboarding_done: Number(settings.onboardingDone),
    locale: settings.locale,
    reminders_enabled: Number(settings.remindersEnabled),
    window_start: settings.windowStart,
    window_end: settings.windowEnd,
    interval_minutes: settings.intervalMinutes,
    reminder_problem: settings.reminderProblem,
    consent_shown: Number(settings.consentShown),
    personalized_ads: Number(settings.personalizedAds),
    diagnostics: Number(settings.diagnostics),
  };
}

export async function selectSettings(connection: SqlConnection): Promise<StoredSettings> {
  const row = await selectOneRow<SettingsRow>(connection, 'SELECT * FROM settings');
  return {
    goalMl: row.goal_ml,
    quickAmounts: [row.quick_amount_1, row.quick_amount_2, row.quick_amount_3],
    onboardingDone: Boolean(row.onboarding_done),
    locale: row.locale,
    remindersEnabled: Boolean(row.reminders_enabled),
    windowStart: row.window_start,
    windowEnd: row.window_end,
    intervalMinutes: row.interval_minutes,
    reminderProblem: row.reminder_problem,
    consentShown: Boolean(row.consent_shown),
    personalizedAds: Boolean(row.personalized_ads),
    diagnostics: Boolean(row.diagnostics),
  };
}

/** Applies `changes` to the stored row. Throws if the merged settings are invalid. */
export async function updateSettingsRow(
  connection: SqlConnection,
  changes: Partial<StoredSettings>,
): Promise<void> {
  const settings = { ...(await selectSettings(connection)), ...changes };
  v.assert(settingsSchema, settings);
  const row = serializeSettings(settings);
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  await connection.runStatement(
    `UPDATE settings SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}
