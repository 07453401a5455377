import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProtocolDetailScreen } from '@/features/library/ProtocolDetailScreen';

export default function ProtocolDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProtocolDetailScreen id={id} />;
}
