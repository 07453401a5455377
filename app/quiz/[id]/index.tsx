import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuizScreen } from '@/features/quiz/QuizScreen';

export default function QuizRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QuizScreen id={id} />;
}
