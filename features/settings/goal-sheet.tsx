import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/amount-field';
import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { Footnote } from '@/components/section';
import { useAmountInput } from '@/hooks/use-amount-input';
import type { SheetProps } from '@/hooks/use-sheet-control';

import { useSettingsSheet } from './use-settings-sheet';

export function GoalSheet({ onClosed }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { settings, sheet, saveSettings } = useSettingsSheet(onClosed);
  const input = useAmountInput('goal', settings.goalMl);

  function saveGoal(): void {
    const goalMl = input.validateAmount();
    if (goalMl !== null) saveSettings({ goalMl });
  }

  return (
    <BottomSheet
      control={sheet}
      title={t('settings.goal')}
      hasUnsavedInput={input.isEdited}
      footer={<Button label={t('common.save')} onPress={saveGoal} />}
    >
      <AmountField label={t('settings.goal')} input={input} />
      <Footnote text={t('settings.goalNote')} />
    </BottomSheet>
  );
}
