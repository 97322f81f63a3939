import type { Observable } from '@/utils/observable';

import { createRequiredContext } from './required-context';

export type SnackbarMessage = {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** Setting a message replaces the current one; null hides the snackbar. */
export const [SnackbarContext, useSnackbar] =
  createRequiredContext<Observable<SnackbarMessage | null>>('SnackbarContext');
