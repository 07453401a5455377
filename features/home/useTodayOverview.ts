import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '@/constants/queryKeys';
import type { LocalDate } from '@/domain/study/localDate';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getTodayOverview, type TodayOverview } from '@/repositories/overviews';
import { settleDay } from '@/repositories/streak';
import { usePreferences, useStudyLevel } from '@/stores/preferences';

export function useTodayOverview(today: LocalDate): UseQueryResult<TodayOverview> {
  const level = useStudyLevel();
  const dailyGoal = usePreferences((preferences) => preferences.dailyGoal);
  const overview = useLocalQuery(
    queryKeys.today(today, level, dailyGoal),
    (db) => getTodayOverview(db, { level, today, dailyGoal }),
    { keepPrevious: true },
  );

  // A goal lowered to what has already been answered is reached without another answer.
  const { mutate: settle } = useLocalMutation((db) => db.write((tx) => settleDay(tx, today, dailyGoal)));
  const unsettled = !!overview.data && !overview.data.qualified && overview.data.answered >= dailyGoal;
  useEffect(() => {
    if (unsettled) settle();
  }, [unsettled, settle]);
  return overview;
}
