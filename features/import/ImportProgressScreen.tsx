import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { PendingScreen } from '@/components/ui/PendingScreen';
import { queryKeys } from '@/constants/queryKeys';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getProtocolSummary } from '@/repositories/library';
import { useImportState } from '@/stores/importWork';
import { useStudyLevel } from '@/stores/preferences';

import { RunningView, ImportStagesView } from './ImportStagesView';
import { DuplicateView, RefusalView } from './ImportTurnedAway';

interface ImportProgressScreenProps {
  id: string;
  replacesId?: string;
}

export function ImportProgressScreen({ id, replacesId }: ImportProgressScreenProps): ReactElement {
  const level = useStudyLevel();
  const state = useImportState(id);
  const query = useLocalQuery(queryKeys.protocolSummary(id, level), (db) =>
    getProtocolSummary(db, id, level),
  );
  if (query.data) return <ImportStagesView protocol={query.data} />;

  const outcome = state?.outcome;
  if (outcome?.kind === 'needs-unlock') return <Redirect href="/paywall?reason=protocols" />;
  if (outcome?.kind === 'duplicate')
    return <DuplicateView existingId={outcome.existingId} replacesId={replacesId} />;
  if (outcome && 'message' in outcome)
    return <RefusalView message={outcome.message} replacesId={replacesId} />;
  if (state && !outcome) return <RunningView id={id} progress={state} />;
  return <PendingScreen title="Import" query={query} />;
}
