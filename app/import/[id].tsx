import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportProgressScreen } from '@/features/import/ImportProgressScreen';

export default function ImportProgressRoute(): ReactElement {
  const { id, replaces } = useLocalSearchParams<{ id: string; replaces?: string }>();
  return <ImportProgressScreen id={id} replacesId={replaces} />;
}
