import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { FigureTile } from '@/components/ui/FigureTile';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Row } from '@/components/ui/Row';
import { screenContent, ScreenFrame } from '@/components/ui/ScreenFrame';
import { queryKeys } from '@/constants/queryKeys';
import { gravestFirst } from '@/domain/editions/findChanges';
import { STOP_MESSAGES } from '@/domain/generation/outcome';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useOnline } from '@/hooks/useOnline';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { getEdition, listChangeQuestionIds, listEditionChanges } from '@/repositories/editions';
import { getProtocol } from '@/repositories/protocols';
import { useImportState } from '@/stores/importWork';
import { useStudyLevel } from '@/stores/preferences';

import { ChangeCard } from './ChangeCard';
import { proceedWithImport } from './useImportStatus';

interface ChangeActionsProps {
  id: string;
  questionIds: string[];
  isWritten: boolean;
}

function ChangeActions({ id, questionIds, isWritten }: ChangeActionsProps): ReactElement {
  const quiz = useStartQuiz();
  const online = useOnline();
  const isWriting = useImportState(id)?.outcome === null;
  if (questionIds.length > 0) {
    const start = (): void => quiz.mutate({ kind: 'chosen', questionIds });
    return (
      <>
        <Notice tone="bad" message={quiz.error?.message} />
        <ActionButton size="foot" label="Quiz me on what changed" busy={quiz.isPending} onPress={start} />
      </>
    );
  }
  if (isWritten)
    return (
      <Notice tone="neutral" message="No question could be written on these changes. Read them through." />
    );
  return (
    <>
      <Notice tone="caution" message={isWriting ? null : STOP_MESSAGES[online ? 'unavailable' : 'offline']} />
      <ActionButton
        size="foot"
        label="Write questions on the changes"
        busy={isWriting}
        onPress={() => proceedWithImport(id)}
      />
    </>
  );
}

export function EditionChangesScreen({ id }: { id: string }): ReactElement {
  const level = useStudyLevel();
  const query = useLocalQuery(queryKeys.editionChanges(id, level), async (db) => ({
    protocol: await getProtocol(db, id),
    edition: await getEdition(db, id),
    changes: gravestFirst(await listEditionChanges(db, id)),
    questionIds: await listChangeQuestionIds(db, id, level),
  }));
  if (!query.data?.edition) return <PendingScreen title="What changed" query={query} />;

  const { protocol, edition, changes, questionIds } = query.data;
  return (
    <ScreenFrame
      scrolls={false}
      title="What changed"
      subtitle={protocol?.name}
      foot={
        changes.length > 0 && (
          <ChangeActions id={id} questionIds={questionIds} isWritten={edition.changesWritten} />
        )
      }
    >
      <FlatList
        data={changes}
        renderItem={({ item }) => <ChangeCard protocolId={id} change={item} />}
        contentContainerStyle={screenContent}
        ListHeaderComponent={
          <Row wrap>
            <FigureTile icon={GitCompare} tone="caution" value={changes.length} label="Changes" />
            <FigureTile
              icon={ArchiveRestore}
              tone="good"
              value={edition.keptQuestions}
              label="Questions kept"
            />
            <FigureTile
              icon={Archive}
              tone="neutral"
              value={edition.retiredQuestions}
              label="Questions retired"
            />
          </Row>
        }
        ListEmptyComponent={
          <BlankSlate
            icon={CircleCheck}
            tone="good"
            title="The text is the same"
            message="No line of any section differs from the old edition."
          />
        }
      />
    </ScreenFrame>
  );
}
