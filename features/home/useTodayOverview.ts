import type { UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import type { LocalDate } from '@/domain/study/localDate';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getTodayOverview, type TodayOverview } from '@/repositories/overviews';
import { usePreferences, useStudyLevel } from '@/stores/preferences';

export function useTodayOverview(today: LocalDate): UseQueryResult<TodayOverview> {
  const level = useStudyLevel();
  const dailyGoal = usePreferences((preferences) => preferences.dailyGoal);
  return useLocalQuery(
    queryKeys.today(today, level, dailyGoal),
    (db) => getTodayOverview(db, { level, today, dailyGoal }),
    { keepPrevious: true },
  );
}
