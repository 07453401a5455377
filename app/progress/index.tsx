import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProgressScreen } from '@/features/progress/ProgressScreen';

export default function ProgressRoute(): ReactElement {
  const { protocolId } = useLocalSearchParams<{ protocolId?: string }>();
  return <ProgressScreen firstProtocolId={protocolId ?? null} />;
}
