import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { DateTimeRow } from '@/components/date-time-row';
import { ErrorText } from '@/components/error-text';
import { RowGroup } from '@/components/row-group';
import { Footnote } from '@/components/section';
import { useSettingsSheet } from '@/features/settings/use-settings-sheet';
import type { SheetProps } from '@/hooks/use-sheet-control';
import { isWindowOrdered } from '@/utils/reminder-times';

const TIME_ROWS = [
  { field: 'windowStart', icon: 'sunny-outline', labelKey: 'reminders.start' },
  { field: 'windowEnd', icon: 'moon-outline', labelKey: 'reminders.end' },
] as const;

type WindowField = (typeof TIME_ROWS)[number]['field'];

type Props = SheetProps & { initialField: WindowField };

/** Both ends are saved together, so a window can move past its previous end. */
export function WindowSheet({ initialField, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const { settings, sheet, saveSettings } = useSettingsSheet(onClosed);
  const { windowStart, windowEnd } = settings;
  const [draft, setDraft] = useState({ windowStart, windowEnd });
  const [openField, setOpenField] = useState<WindowField | null>(null);
  const [isValidated, setIsValidated] = useState(false);

  function saveWindow(): void {
    setIsValidated(true);
    if (isWindowOrdered(draft)) saveSettings(draft);
  }

  return (
    <BottomSheet
      control={sheet}
      title={t('reminders.windowTitle')}
      hasUnsavedInput={draft.windowStart !== windowStart || draft.windowEnd !== windowEnd}
      // Android's picker is a dialog, which must open after the sheet's window to be above it.
      onOpened={() => setOpenField(initialField)}
      footer={
        <>
          {isValidated && !isWindowOrdered(draft) && (
            <ErrorText text={t('reminders.windowError')} />
          )}
          <Button label={t('common.save')} onPress={saveWindow} />
        </>
      }
    >
      <RowGroup>
        {TIME_ROWS.map(({ field, icon, labelKey }) => (
          <DateTimeRow
            key={field}
            mode="time"
            icon={icon}
            label={t(labelKey)}
            value={draft[field]}
            isOpen={openField === field}
            onOpen={() => setOpenField(field)}
            onClose={() => setOpenField(null)}
            onChange={(time) => setDraft({ ...draft, [field]: time })}
          />
        ))}
      </RowGroup>
      <Footnote text={t('reminders.approximateNote')} />
    </BottomSheet>
  );
}
