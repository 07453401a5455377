import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionScreen } from '@/features/library/SectionScreen';

export default function SectionRoute(): ReactElement {
  const { id, passage } = useLocalSearchParams<{ id: string; passage?: string }>();
  return <SectionScreen id={id} sought={passage ? Number(passage) : undefined} />;
}
