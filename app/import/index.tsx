import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportGuideScreen } from '@/features/import/ImportGuideScreen';

export default function ImportGuideRoute(): ReactElement {
  const { replaces } = useLocalSearchParams<{ replaces?: string }>();
  return <ImportGuideScreen replacesId={replaces} />;
}
