import { QueryClient } from '@tanstack/react-query';

import type { CoreServices } from '@/services/core-services';

/** A write to a table refreshes every query that names the table in `meta.tables`. */
export function createQueryClient({ database }: Pick<CoreServices, 'database'>): QueryClient {
  // TanStack's own idea of being online is about the internet, which neither SQLite nor a server
  // at the base needs.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribe((changedTables) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) =>
        Array.isArray(meta?.tables) && meta.tables.some((table) => changedTables.has(table)),
    });
  });
  return queryClient;
}
