import type { LocaleSetting } from '@/types/model';
import { getI18n } from '@/utils/i18n';

import type { CoreServices } from './core-services';
import type { ReminderAction } from './reminder-scheduler';

async function showFailureMessage(services: CoreServices, action: ReminderAction): Promise<void> {
  // The fault that failed the write can fail this read too.
  const locale: LocaleSetting = await services.settings.readSettings().then(
    (settings) => settings.locale,
    () => 'system',
  );
  const { t } = getI18n(locale, services.device.getPreferences().languageTags);
  // A persisted tap is retried automatically; asking for another tap would record it twice.
  const body = action.persistedTapTime ? t('reminders.saveDeferred') : t('common.saveFailed');
  await services.scheduler.showMessage(t('appName'), body);
}

/** Records "Log 250 ml" taps. It needs no React tree, as Android runs it headless. */
export function registerReminderAction(services: CoreServices): void {
  services.scheduler.onAction(async (action) => {
    try {
      await services.entries.addNotificationEntry(action.key, action.persistedTapTime);
    } catch (error) {
      await showFailureMessage(services, action);
      throw error;
    }
  });
}
