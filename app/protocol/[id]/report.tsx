import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportReportScreen } from '@/features/library/ImportReportScreen';

export default function ImportReportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ImportReportScreen id={id} />;
}
