import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TextSearchScreen } from '@/features/library/TextSearchScreen';

export default function TextSearchRoute(): ReactElement {
  const { id, q } = useLocalSearchParams<{ id: string; q?: string }>();
  return <TextSearchScreen id={id} initialQuery={q} />;
}
