import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useCacheCleanup } from '@/features/backup/use-cache-cleanup';
import { ServicesContext } from '@/hooks/use-services';
import { SnackbarContext, type SnackbarMessage } from '@/hooks/use-snackbar';
import type { Services } from '@/services/services';
import { createObservable } from '@/utils/observable';

import { DatabaseGate } from './database-gate';
import { DeviceStateProvider } from './device-state-provider';
import { QueryProvider } from './query-provider';
import { ThemeProvider } from './theme-provider';

export function Root({ services }: { services: Services }): ReactElement {
  const [snackbar] = useState(() => createObservable<SnackbarMessage | null>(null));
  useCacheCleanup(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <SnackbarContext value={snackbar}>
            <QueryProvider>
              <ThemeProvider>
                <DeviceStateProvider>
                  <DatabaseGate />
                </DeviceStateProvider>
              </ThemeProvider>
            </QueryProvider>
          </SnackbarContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
