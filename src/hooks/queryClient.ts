import { QueryClient } from '@tanstack/react-query';

// The plan day and the entitlement also change with the clock while the app stays open.
const CLOCK_REFETCH_INTERVAL_MS = 30_000;

export function createQueryClient(): QueryClient {
  // The database is local, so queries neither wait for a network nor retry.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchInterval: CLOCK_REFETCH_INTERVAL_MS,
        refetchOnWindowFocus: 'always',
        staleTime: CLOCK_REFETCH_INTERVAL_MS,
        // A screen that opens again reads the database again, so it never starts from outdated values.
        gcTime: 0,
        throwOnError: (_error, query) => query.state.data === undefined,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
