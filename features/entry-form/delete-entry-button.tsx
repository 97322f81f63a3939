import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import type { SheetControl } from '@/hooks/use-sheet-control';
import type { Entry } from '@/types/model';

type Props = { entry: Entry; sheet: SheetControl };

export function DeleteEntryButton({ entry, sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const { entries } = useServices();
  const { formatEntryTime } = useFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function deleteEntry(): void {
    closeDialog();
    sheet.saveAndClose(() => entries.deleteEntry(entry.id));
  }

  return (
    <>
      <Button variant="destructiveOutline" label={t('common.delete')} onPress={openDialog} />
      {isDialogOpen && (
        <Dialog
          title={t('entryForm.deleteTitle')}
          message={t('entryForm.deleteMessage', {
            amountMl: entry.amountMl,
            time: formatEntryTime(entry.loggedAt),
          })}
          onDismiss={closeDialog}
        >
          <Button
            variant="destructive"
            label={t('entryForm.deleteConfirm')}
            onPress={deleteEntry}
          />
          <Button variant="secondary" label={t('entryForm.deleteCancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
