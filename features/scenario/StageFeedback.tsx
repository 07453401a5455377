import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SourceLink } from '@/components/ui/SourceLink';
import { SourceQuote } from '@/components/ui/SourceQuote';
import type { Stage } from '@/domain/generation/contract';

export function StageFeedback({ stage, protocolId }: { stage: Stage; protocolId: string }): ReactElement {
  return (
    <>
      <AppText>{stage.feedback}</AppText>
      <SourceQuote quote={stage.sourceQuote} />
      <SourceLink protocolId={protocolId} page={stage.sourcePage} quote={stage.sourceQuote} />
    </>
  );
}
