import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionProgressScreen } from '@/features/progress/SectionProgressScreen';

export default function SectionProgressRoute(): ReactElement {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  return <SectionProgressScreen sectionId={sectionId} />;
}
