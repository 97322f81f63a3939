import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { type SnackbarMessage, useSnackbar } from '@/hooks/use-snackbar';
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
  const queryClient = useQueryClient();

  /** Waits for the refetch that the write started, so that the new total renders first. */
  async function replaceMessage(message: SnackbarMessage | null): Promise<void> {
    await queryClient.refetchQueries(
      { queryKey: ['entries'], fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    snackbar.setValue(message);
  }

  function describeAction(action: UndoAction): string {
    const { amountMl, loggedAt } = action.after ?? action.before;
    const date = getLocalDate(loggedAt);
    return date === getCurrentDate(clock)
      ? t(`undo.${action.kind}`, { amountMl })
      : t(`undo.${action.kind}OnDate`, { amountMl, date: formatDate(date, 'monthDay') });
  }

  function createUndoMessage(text: string, isError: boolean): SnackbarMessage {
    const undoChange = (): Promise<void> =>
      entries.undoLastChange().catch((error: unknown) => {
        logFailure(error);
        return replaceMessage(createUndoMessage(t('common.saveFailed'), true));
      });
    return { text, isError, action: { label: t('undo.action'), onPress: undoChange } };
  }

  const handleUndoAction = useEffectEvent((action: UndoAction | null) =>
    replaceMessage(action && createUndoMessage(describeAction(action), false)),
  );

  useEffect(() => entries.subscribeToUndo((action) => handleUndoAction(action)), [entries]);
}
