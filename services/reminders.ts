import { NOTIFICATION_AMOUNT_ML } from '@/constants/limits';
import type { ReminderProblem, StoredSettings } from '@/types/model';
import { getI18n } from '@/utils/i18n';
import { listReminderTimes } from '@/utils/reminder-times';
import { createSerialQueue } from '@/utils/serial-queue';

import type { Clock } from './clock';
import type { Device } from './device';
import { logFailure } from './log-failure';
import type { ReminderPermission, ReminderScheduler, ReminderTexts } from './reminder-scheduler';
import type { SettingsService } from './settings';

export type ReminderService = {
  /** Turning on saves the intent, asks for permission, then schedules. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /**
   * Brings the system's schedule in line with the settings, without a prompt. Resolves to the
   * problem if this call turned reminders off.
   */
  syncSchedule: () => Promise<ReminderProblem | null>;
};

type Dependencies = {
  scheduler: ReminderScheduler;
  settings: SettingsService;
  clock: Clock;
  device: Device;
};

const PROBLEM_BY_PERMISSION: Record<Exclude<ReminderPermission, 'granted'>, ReminderProblem> = {
  denied: 'revoked',
  undetermined: 'unanswered',
  channelBlocked: 'channelBlocked',
};

const EMPTY_SCHEDULE_KEY = 'empty';

export function createReminderService(dependencies: Dependencies): ReminderService {
  const { scheduler, settings, clock, device } = dependencies;
  // The permission prompt shares this queue: it causes a foreground event, whose sync must wait.
  const enqueueTask = createSerialQueue();
  // Null means unknown, so each launch rebuilds a schedule that the system may have lost.
  let appliedScheduleKey: string | null = null;

  function getTexts({ locale }: StoredSettings): ReminderTexts {
    const { t } = getI18n(locale, device.getPreferences().languageTags);
    return {
      channelName: t('reminders.title'),
      title: t('appName'),
      body: t('reminders.notificationBody'),
      actionTitle: t('today.logAmount', { amountMl: NOTIFICATION_AMOUNT_ML }),
    };
  }

  async function clearSchedule(): Promise<void> {
    if (appliedScheduleKey === EMPTY_SCHEDULE_KEY) return;
    await scheduler.cancelAll();
    appliedScheduleKey = EMPTY_SCHEDULE_KEY;
  }

  async function applySchedule(currentSettings: StoredSettings): Promise<ReminderProblem | null> {
    const times = listReminderTimes(currentSettings);
    const texts = getTexts(currentSettings);
    const scheduleKey = JSON.stringify([times, texts, clock.getTimeZone()]);
    try {
      const permission = await scheduler.getPermission();
      if (permission !== 'granted') return PROBLEM_BY_PERMISSION[permission];
      if (scheduleKey === appliedScheduleKey) return null;
      appliedScheduleKey = null;
      await scheduler.cancelAll();
      await scheduler.scheduleDaily(times, texts);
      appliedScheduleKey = scheduleKey;
      return null;
    } catch (error) {
      logFailure(error);
      return 'scheduleFailed';
    }
  }

  async function disableReminders(reminderProblem: ReminderProblem | null): Promise<void> {
    await settings.updateSettings({ remindersEnabled: false, reminderProblem });
    await clearSchedule();
  }

  async function clearResolvedProblem({ reminderProblem }: StoredSettings): Promise<void> {
    if (reminderProblem === null || reminderProblem === 'scheduleFailed') return;
    if ((await scheduler.getPermission()) === 'granted') {
      await settings.updateSettings({ reminderProblem: null });
    }
  }

  async function syncSchedule(): Promise<ReminderProblem | null> {
    const currentSettings = await settings.readSettings();
    if (!currentSettings.remindersEnabled) {
      await clearSchedule();
      await clearResolvedProblem(currentSettings);
      return null;
    }
    const problem = await applySchedule(currentSettings);
    if (problem) await disableReminders(problem);
    return problem;
  }

  async function requestPermission(
    currentSettings: StoredSettings,
  ): Promise<ReminderProblem | null> {
    try {
      const permission = await scheduler.requestPermission(getTexts(currentSettings));
      return permission === 'denied' ? 'denied' : null;
    } catch (error) {
      logFailure(error);
      return 'scheduleFailed';
    }
  }

  async function enableReminders(): Promise<void> {
    await settings.updateSettings({ remindersEnabled: true, reminderProblem: null });
    const problem = await requestPermission(await settings.readSettings());
    if (problem) await disableReminders(problem);
    else await syncSchedule();
  }

  return {
    setEnabled: (isEnabled) =>
      enqueueTask(() => (isEnabled ? enableReminders() : disableReminders(null))),
    syncSchedule: () => enqueueTask(syncSchedule),
  };
}
