import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import type { Question } from '@/domain/generation/question';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { setQuestionFlag } from '@/repositories/questions';
import { isUnlocked } from '@/stores/entitlement';

import { ActionButton } from './ui/ActionButton';
import { Notice } from './ui/Notice';
import { Row } from './ui/Row';
import { SourceLink } from './ui/SourceLink';

/** Check a question against its page, and flag it if it is wrong. */
export function QuestionActions({ question }: { question: Question }): ReactElement {
  const { id, protocolId, sourcePage, flagged, retired } = question;
  const flag = useLocalMutation((db, on: boolean) =>
    db.write((tx) => setQuestionFlag(tx, id, on, isUnlocked())),
  );
  if (retired)
    return <Notice tone="caution" message="A newer edition has changed this. Do not rely on it." />;
  return (
    <>
      <Row spread wrap>
        <SourceLink protocolId={protocolId} page={sourcePage} questionId={id} />
        <ActionButton
          label={flagged ? 'Undo flag' : 'Flag'}
          spokenLabel={flagged ? 'Undo flag' : 'Flag this question as wrong'}
          icon={flagged ? Undo2 : Flag}
          look="soft"
          size="compact"
          onPress={() => flag.mutate(!flagged)}
        />
      </Row>
      <Notice
        tone="caution"
        message={flagged ? 'Flagged. It will not be asked again or count in your accuracy.' : null}
      />
      <Notice tone="bad" message={flag.error?.message} />
    </>
  );
}
