import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getCurrentDate } from '@/services/clock';
import { logFailure } from '@/services/log-failure';
import type { UndoAction } from '@/types/model';
import { getLocalDate } from '@/utils/timestamp';

/** Offers Undo in the snackbar after each entry change, from any screen or a notification. */
export function useUndoSnackbar(): void {
  const { t } = useTranslation();
  const { entries, clock } = useServices();
  const { formatDate } = useFormatter();
  const snackbar = useSnackbar();

  function describeAction(action: UndoAction): string {
    const { amountMl, loggedAt } = action.after ?? action.before;
    const date = getLocalDate(loggedAt);
    return date === getCurrentDate(clock)
      ? t(`undo.${action.kind}`, { amountMl })
      : t(`undo.${action.kind}OnDate`, { amountMl, date: formatDate(date, 'monthDay') });
  }

  function showUndoMessage(text: string, isError: boolean): void {
    const undoChange = (): Promise<void> =>
      entries.undoLastChange().catch((error: unknown) => {
        logFailure(error);
        showUndoMessage(t('common.saveFailed'), true);
      });
    snackbar.setValue({ text, isError, action: { label: t('undo.action'), onPress: undoChange } });
  }

  const handleUndoAction = useEffectEvent((action: UndoAction | null) => {
    if (action) showUndoMessage(describeAction(action), false);
    else snackbar.setValue(null);
  });

  useEffect(() => entries.subscribeToUndo((action) => handleUndoAction(action)), [entries]);
}
