import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/amount-field';
import { BottomSheet } from '@/components/bottom-sheet';
import { Button, ButtonPair } from '@/components/button';
import { DateTimeRow } from '@/components/date-time-row';
import { ErrorText } from '@/components/error-text';
import { RowGroup } from '@/components/row-group';
import { type SheetProps, useSheetControl } from '@/hooks/use-sheet-control';

import { DeleteEntryButton } from './delete-entry-button';
import { RecentAmounts } from './recent-amounts';
import { type EntryFormTarget, useEntryForm } from './use-entry-form';

const PICKER_ROWS = [
  { mode: 'date', icon: 'calendar-outline' },
  { mode: 'time', icon: 'time-outline' },
] as const;

/** Custom Amount and Edit Entry. */
export function EntrySheet({ entry, date, onClosed }: EntryFormTarget & SheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheetControl(onClosed);
  const form = useEntryForm({ entry, date }, sheet);
  const [openPickerMode, setOpenPickerMode] = useState<'date' | 'time' | null>(null);

  const saveButton = <Button label={t('common.save')} onPress={form.saveEntry} />;
  const footer = (
    <>
      {form.hasFutureError && <ErrorText text={t('entryForm.futureError')} />}
      {entry ? (
        <ButtonPair>
          <DeleteEntryButton entry={entry} sheet={sheet} />
          {saveButton}
        </ButtonPair>
      ) : (
        saveButton
      )}
    </>
  );

  return (
    <BottomSheet
      control={sheet}
      title={t(entry ? 'entryForm.editTitle' : 'entryForm.addTitle')}
      hasUnsavedInput={form.isEdited}
      footer={footer}
    >
      <AmountField label={t('entryForm.amount')} input={form.amountInput} />
      <RecentAmounts
        amounts={form.recentAmounts}
        onSelect={(amountMl) => form.amountInput.setText(String(amountMl))}
      />
      <RowGroup>
        {PICKER_ROWS.map(({ mode, icon }) => (
          <DateTimeRow
            key={mode}
            mode={mode}
            icon={icon}
            label={t(`entryForm.${mode}`)}
            value={form.wallClock[mode]}
            maximumDate={mode === 'date' ? form.maximumDate : undefined}
            isOpen={openPickerMode === mode}
            onOpen={() => setOpenPickerMode(mode)}
            onClose={() => setOpenPickerMode(null)}
            onChange={(value) => form.changeWallClock({ [mode]: value })}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
