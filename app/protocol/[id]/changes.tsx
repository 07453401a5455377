import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditionChangesScreen } from '@/features/library/EditionChangesScreen';

export default function EditionChangesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditionChangesScreen id={id} />;
}
