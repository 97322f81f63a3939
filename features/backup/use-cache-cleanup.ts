import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { logFailure } from '@/services/log-failure';
import type { Services } from '@/services/services';

/** File system calls are synchronous, so they wait until launch is over. */
const CLEANUP_DELAY_MS = 3000;

/** Deletes cached files once a launch. Those of the last hour stay: a recipient may be reading. */
export function useCacheCleanup({ files, clock }: Services): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      files.deleteCachedFiles(clock.getNowMs() - millisecondsInHour).catch(logFailure);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [files, clock]);
}
