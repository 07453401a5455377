import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database } from '@/services/database/database';
import { getDatabase } from '@/stores/database';

interface LocalQueryOptions {
  enabled?: boolean;
  /** Keeps the last result on screen while a new key loads, as for a search. */
  keepPrevious?: boolean;
}

/** Reads from the database, and again after any write. A covered screen waits until it is shown. */
export function useLocalQuery<Data>(
  queryKey: QueryKey,
  read: (db: Database) => Promise<Data>,
  { enabled, keepPrevious }: LocalQueryOptions = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey,
    queryFn: () => read(getDatabase()),
    subscribed: useIsFocused(),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
