import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { queryKeys } from '@/constants/queryKeys';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { findUnfinishedRun } from '@/repositories/scenarios';
import { useStudyLevel } from '@/stores/preferences';

/** A crash does not refund the free scenario, but the one that was started can still be finished. */
export function UnfinishedScenario(): ReactElement | null {
  const level = useStudyLevel();
  const { data: run } = useLocalQuery(queryKeys.unfinishedScenario(level), (db) =>
    findUnfinishedRun(db, level),
  );
  if (!run) return null;
  return (
    <ListRow
      icon={Ambulance}
      title="Finish the scenario you started"
      detail={run.scenario.title}
      onPress={() => router.replace(`/scenario/${run.id}`)}
    />
  );
}
