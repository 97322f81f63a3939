import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import type { SheetProps } from '@/hooks/use-sheet-control';

import { QuickAmountFields } from './quick-amount-fields';
import { useQuickAmountInputs } from './use-quick-amount-inputs';
import { useSettingsSheet } from './use-settings-sheet';

export function QuickAmountsSheet({ onClosed }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { sheet, saveSettings } = useSettingsSheet(onClosed);
  const { inputs, validateAmounts } = useQuickAmountInputs();

  function saveAmounts(): void {
    const quickAmounts = validateAmounts();
    if (quickAmounts) saveSettings({ quickAmounts });
  }

  return (
    <BottomSheet
      control={sheet}
      title={t('settings.quickAmounts')}
      hasUnsavedInput={inputs.some((input) => input.isEdited)}
      footer={<Button label={t('common.save')} onPress={saveAmounts} />}
    >
      <QuickAmountFields inputs={inputs} />
    </BottomSheet>
  );
}
