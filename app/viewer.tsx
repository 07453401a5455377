import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ViewerPage } from '@/features/viewer/ViewerPage';

type Params = Partial<Record<'protocolId' | 'page' | 'questionId' | 'quote', string>>;

export default function ViewerRoute(): ReactElement {
  const { protocolId = '', page, questionId, quote } = useLocalSearchParams<Params>();
  return (
    <ViewerPage
      protocolId={protocolId}
      page={Math.trunc(Number(page)) || 1}
      questionId={questionId}
      quote={quote}
    />
  );
}
