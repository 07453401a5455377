import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScenarioScreen } from '@/features/scenario/ScenarioScreen';

export default function ScenarioRoute(): ReactElement {
  return <ScenarioScreen runId={useLocalSearchParams<{ runId: string }>().runId} />;
}
