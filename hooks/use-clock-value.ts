import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import type { Clock } from '@/services/clock';
import type { Unsubscribe } from '@/utils/observable';

import { useServices } from './use-services';

function subscribeToMinutes(clock: Clock, listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleNextMinute(): void {
    const delayMs = millisecondsInMinute - (clock.getNowMs() % millisecondsInMinute);
    timer = setTimeout(() => {
      scheduleNextMinute();
      listener();
    }, delayMs);
  }
  scheduleNextMinute();
  return () => clearTimeout(timer);
}

/**
 * Re-evaluates `readValue` at the start of each minute, on foreground and after each write, which
 * covers midnight and zone changes. Re-renders only when the result differs.
 */
export function useClockValue<Value extends string | number>(
  readValue: (clock: Clock) => Value,
): Value {
  const { clock, device, database } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        subscribeToMinutes(clock, listener),
        device.subscribeToForeground(listener),
        database.subscribe(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [clock, device, database],
  );
  return useSyncExternalStore(subscribe, () => readValue(clock));
}
