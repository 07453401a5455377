import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScenarioStartScreen } from '@/features/scenario/ScenarioStartScreen';

export default function ScenarioStartRoute(): ReactElement {
  const { protocolId = '', sectionIds } = useLocalSearchParams<{
    protocolId?: string;
    sectionIds?: string;
  }>();
  return <ScenarioStartScreen protocolId={protocolId} sectionIds={sectionIds} />;
}
