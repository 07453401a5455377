import { QueryClient } from '@tanstack/react-query';

import type { Database } from '@/services/database/database';

const REST_BETWEEN_REFRESHES_MS = 150;

/** Every query is local, so none pauses offline, and none goes stale until the database is written. */
export function createLocalQueryClient(db: Database): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  let refreshing = false;
  let behind = false;

  // An import writes many times a second: its writes share one refresh, and never cancel a read.
  async function refresh(): Promise<void> {
    refreshing = true;
    while (behind) {
      // A read already under way may have begun before the write.
      behind = client.isFetching() > 0;
      await client.invalidateQueries(undefined, { cancelRefetch: false });
      if (behind) await new Promise((rested) => setTimeout(rested, REST_BETWEEN_REFRESHES_MS));
    }
    refreshing = false;
  }

  db.onWrite(() => {
    behind = true;
    if (!refreshing) void refresh();
  });
  return client;
}
