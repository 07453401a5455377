import type { UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { listLibrary, type ListedProtocol } from '@/repositories/library';
import { useStudyLevel } from '@/stores/preferences';

import { useLocalQuery } from './useLocalQuery';

export function useProtocols(): UseQueryResult<ListedProtocol[]> {
  const level = useStudyLevel();
  return useLocalQuery(queryKeys.protocols(level), (db) => listLibrary(db, level));
}
