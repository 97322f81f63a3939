import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/action-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Section } from '@/components/section';
import { DataSection } from '@/features/backup/data-section';
import { usePrivacyOptions } from '@/features/consent/use-banner';
import { IntervalSheet } from '@/features/reminders/interval-sheet';
import { RemindersSection } from '@/features/reminders/reminders-section';
import { WindowSheet } from '@/features/reminders/window-sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import type { Settings } from '@/types/model';

import { GoalSheet } from './goal-sheet';
import { LanguageSheet } from './language-sheet';
import { QuickAmountsSheet } from './quick-amounts-sheet';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useStoredSettings();
  const { formatNumber } = useFormatter();
  const openPrivacyOptions = usePrivacyOptions();
  const [editedField, setEditedField] = useState<keyof Settings | null>(null);

  function closeEditor(): void {
    setEditedField(null);
  }

  return (
    <>
      <Screen>
        <ScreenHeader title={t('tabs.Settings')} />
        <Section title={t('settings.logging')}>
          <RowGroup>
            <ActionRow
              icon="flag-outline"
              title={t('settings.goal')}
              value={t('common.amount', { amountMl: settings.goalMl })}
              onPress={() => setEditedField('goalMl')}
            />
            <ActionRow
              icon="flash-outline"
              title={t('settings.quickAmounts')}
              value={settings.quickAmounts.map(formatNumber).join(' · ')}
              onPress={() => setEditedField('quickAmounts')}
            />
          </RowGroup>
        </Section>
        <RemindersSection onEdit={setEditedField} />
        <DataSection />
        <Section title={t('settings.general')}>
          <RowGroup>
            <ActionRow
              icon="language-outline"
              title={t('settings.language')}
              value={t(`settings.locales.${settings.locale}`)}
              onPress={() => setEditedField('locale')}
            />
            <ActionRow
              icon="hand-left-outline"
              title={t('settings.adPrivacy')}
              onPress={openPrivacyOptions}
            />
            <ActionRow
              icon="information-circle-outline"
              title={t('settings.about')}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
      </Screen>
      {editedField === 'goalMl' && <GoalSheet onClosed={closeEditor} />}
      {editedField === 'quickAmounts' && <QuickAmountsSheet onClosed={closeEditor} />}
      {editedField === 'locale' && <LanguageSheet onClosed={closeEditor} />}
      {editedField === 'intervalMinutes' && <IntervalSheet onClosed={closeEditor} />}
      {(editedField === 'windowStart' || editedField === 'windowEnd') && (
        <WindowSheet initialField={editedField} onClosed={closeEditor} />
      )}
    </>
  );
}
