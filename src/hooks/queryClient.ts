import { QueryClient } from '@tanstack/react-query';

import { NotOnboardedError } from '@/domain/notOnboardedError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isVisible: () => boolean };
  }
}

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
        // A screen that first loads during an erase stays blank until the root layout replaces it with onboarding.
        throwOnError: (error, query) => query.state.data === undefined && !(error instanceof NotOnboardedError),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Resolves when the visible screen is current. Hidden screens load after it, since transactions run one at a time. */
export async function refetchAllQueries(queryClient: QueryClient): Promise<void> {
  const visibleQueries = queryClient.getQueryCache().findAll({
    predicate: (query) => query.observers.some(({ options }) => options.meta?.isVisible() ?? true),
  });
  await queryClient.invalidateQueries({ predicate: (query) => visibleQueries.includes(query) });
  void queryClient.invalidateQueries({ predicate: (query) => !visibleQueries.includes(query) });
}
