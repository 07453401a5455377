import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ResultsScreen } from '@/features/quiz/ResultsScreen';

export default function ResultsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultsScreen id={id} />;
}
