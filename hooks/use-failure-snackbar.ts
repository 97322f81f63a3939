import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { logFailure } from '@/services/log-failure';

import { useSnackbar } from './use-snackbar';

/** Returns a rejection handler that shows the text of `messageKey` in the snackbar. */
export function useFailureSnackbar(
  messageKey: Extract<ParseKeys, `${string}Failed`>,
): (error: unknown) => void {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  return (error) => {
    logFailure(error);
    snackbar.setValue({ text: t(messageKey), isError: true });
  };
}
