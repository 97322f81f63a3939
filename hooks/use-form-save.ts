import { useRef, useState } from 'react';

import { logFailure } from '@/services/log-failure';

type FormSave = {
  /** Ignores further calls unless `write` fails, so a double tap is one write. */
  saveOnce: (write: () => Promise<unknown>) => void;
  failureCount: number;
};

export function useFormSave(): FormSave {
  const isLocked = useRef(false);
  const [failureCount, setFailureCount] = useState(0);

  function saveOnce(write: () => Promise<unknown>): void {
    if (isLocked.current) return;
    isLocked.current = true;
    write().catch((error: unknown) => {
      logFailure(error);
      isLocked.current = false;
      setFailureCount((count) => count + 1);
    });
  }

  return { saveOnce, failureCount };
}
