import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { listStaleKeys } from '../../hooks/queryKeys';
import { useServices } from '../../hooks/useServices';

/** SQLite answers within a frame, so results that no screen shows are not worth their memory. */
const UNUSED_RESULT_LIFETIME_MS = 5000;

/** Invalidates queries when the services report a change. */
export default function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { adapters, events } = useServices();

  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: {
            networkMode: 'always',
            staleTime: Infinity,
            gcTime: UNUSED_RESULT_LIFETIME_MS,
            retry: false,
          },
        },
        queryCache: new QueryCache({
          onError: (error) => adapters.logger.logError('Query failed', error),
        }),
      }),
  );

  useEffect(
    () =>
      events.addListener('dataChanged', (resources, record) => {
        for (const queryKey of listStaleKeys(resources, record))
          void queryClient.invalidateQueries({ queryKey });
      }),
    [events, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
