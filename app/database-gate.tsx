import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/hooks/use-services';
import { StoredSettingsContext } from '@/hooks/use-stored-settings';
import { NewerSchemaError } from '@/services/database/migrations';

import { FailureScreen } from './failure-screen';
import { LocaleProvider } from './locale-provider';
import { StackNavigator } from './stack-navigator';

/** Renders the screens once the settings have loaded, or the reason that they cannot load. */
export function DatabaseGate(): ReactElement | null {
  const { settings, telemetry } = useServices();
  const queryClient = useQueryClient();
  const { data, error, status, refetch } = useQuery({
    queryKey: ['settings'],
    queryFn: settings.readSettingsWithGoals,
  });
  if (status === 'pending') return null;

  return (
    <LocaleProvider locale={data?.settings.locale ?? 'system'}>
      {status === 'error' ? (
        <FailureScreen
          cause={error instanceof NewerSchemaError ? 'newerSchema' : 'database'}
          onRetry={refetch}
        />
      ) : (
        <ErrorBoundary
          onError={(renderError) => telemetry.recordError(renderError)}
          onReset={() => queryClient.removeQueries({ queryKey: ['entries'] })}
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen cause="render" onRetry={resetErrorBoundary} />
          )}
        >
          <StoredSettingsContext value={data}>
            <StackNavigator />
          </StoredSettingsContext>
        </ErrorBoundary>
      )}
    </LocaleProvider>
  );
}
