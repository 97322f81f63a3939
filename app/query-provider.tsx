import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';

// The default is setTimeout, which on React Native can delay a new total by a frame.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network and goes stale only through a write.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Invalidates the queries whose key starts with the scope of each committed write. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { database } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => database.subscribe((scope) => queryClient.invalidateQueries({ queryKey: [scope] })),
    [database, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
