import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SetupScreen } from '@/features/quiz/SetupScreen';

export default function SetupRoute(): ReactElement {
  const { protocolId = '', sectionIds = '' } = useLocalSearchParams<{
    protocolId: string;
    sectionIds: string;
  }>();
  return <SetupScreen protocolId={protocolId} firstPicked={sectionIds.split(',').filter(Boolean)} />;
}
