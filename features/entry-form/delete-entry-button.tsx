import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import type { SheetControl } from '@/hooks/use-sheet-control';
import type { Entry } from '@/types/model';

type Props = { entry: Entry; sheet: SheetControl };

export function DeleteEntryButton({ entry, sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const { entries } = useServices();
  const time = useFormatter().formatEntryTime(entry.loggedAt);

  function confirmDelete(): void {
    sheet.setConfirmation({
      title: t('entryForm.deleteTitle'),
      message: t('entryForm.deleteMessage', { amountMl: entry.amountMl, time }),
      confirmLabel: t('entryForm.deleteConfirm'),
      cancelLabel: t('entryForm.deleteCancel'),
      onConfirm: () => sheet.saveAndClose(() => entries.deleteEntry(entry.id)),
    });
  }

  return <Button variant="destructiveOutline" label={t('common.delete')} onPress={confirmDelete} />;
}
