import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { ActionButton } from './ActionButton';

interface SourceLinkProps {
  protocolId: string;
  page: number;
  /** The viewer shows this question's quote, or else `quote`. */
  questionId?: string;
  quote?: string;
}

export function SourceLink(params: SourceLinkProps): ReactElement {
  return (
    <ActionButton
      label={`Source p. ${params.page}`}
      icon={FileText}
      look="outlined"
      size="compact"
      onPress={() => router.navigate({ pathname: '/viewer', params: { ...params } })}
    />
  );
}
