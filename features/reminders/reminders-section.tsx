import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/action-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { useFailureSnackbar } from '@/hooks/use-failure-snackbar';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import type { ReminderWindow } from '@/types/model';

import { ProblemNote } from './problem-note';
import { ReminderTimeline } from './reminder-timeline';

type Props = { onEdit: (field: keyof ReminderWindow) => void };

export function RemindersSection({ onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { reminders, telemetry } = useServices();
  const { settings } = useStoredSettings();
  const { formatTime, formatDuration } = useFormatter();
  const showSaveFailure = useFailureSnackbar('common.saveFailed');

  function toggleReminders(isEnabled: boolean): void {
    reminders.setEnabled(isEnabled).catch(showSaveFailure);
    void telemetry.track('reminders_toggled');
  }

  return (
    <Section title={t('reminders.title')}>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title={t('reminders.toggle')}
          isOn={settings.remindersEnabled}
          onChange={toggleReminders}
        />
        {settings.reminderProblem && <ProblemNote problem={settings.reminderProblem} />}
        <ActionRow
          icon="sunny-outline"
          title={t('reminders.start')}
          value={formatTime(settings.windowStart)}
          onPress={() => onEdit('windowStart')}
        />
        <ActionRow
          icon="moon-outline"
          title={t('reminders.end')}
          value={formatTime(settings.windowEnd)}
          onPress={() => onEdit('windowEnd')}
        />
        <ActionRow
          icon="repeat-outline"
          title={t('reminders.interval')}
          value={formatDuration(settings.intervalMinutes)}
          onPress={() => onEdit('intervalMinutes')}
        />
        <ReminderTimeline settings={settings} />
      </RowGroup>
    </Section>
  );
}
