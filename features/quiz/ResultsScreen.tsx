import { Redirect } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GoalSummary } from '@/components/GoalSummary';
import { MissedAnswer } from '@/components/MissedAnswer';
import { QuestionActions } from '@/components/QuestionActions';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FillRing } from '@/components/ui/FillRing';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Rise } from '@/components/ui/Rise';
import { Row } from '@/components/ui/Row';
import { SampleWarning } from '@/components/ui/SampleWarning';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { queryKeys } from '@/constants/queryKeys';
import { counted } from '@/domain/plural';
import { percentOf, WEAK_BELOW_PERCENT } from '@/domain/study/weakness';
import { goBack } from '@/hooks/goBack';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { useToday } from '@/hooks/useToday';
import { getQuizResults } from '@/repositories/overviews';
import type { QuizItem } from '@/repositories/quizzes';
import { useStudyLevel } from '@/stores/preferences';
import { space } from '@/theme';

import { SectionEffects } from './SectionEffects';

export function ResultsScreen({ id }: { id: string }): ReactElement {
  const [today, level] = [useToday(), useStudyLevel()];
  const query = useLocalQuery(queryKeys.quizResults(id, today, level), (db) =>
    getQuizResults(db, id, level, today),
  );
  const retry = useStartQuiz('replace');
  if (!query.data) return <PendingScreen title="Results" query={query} />;
  const { quiz, status, standings } = query.data;
  if (!quiz.finishedAt) return <Redirect href={`/quiz/${id}`} />;

  const missed = quiz.items.filter(({ chosenIndex, question }) => chosenIndex !== question.correctIndex);
  const questionIds = missed.flatMap(({ question }) =>
    question.flagged || question.retired ? [] : [question.id],
  );
  const percent = percentOf({ correct: quiz.correct, answered: quiz.total });
  const protocolNames = [...new Set(quiz.items.map((item) => item.protocolName))];
  const canRetry = questionIds.length > 0;

  return (
    <ScreenFrame
      title="Results"
      subtitle={protocolNames.join(', ')}
      foot={
        <>
          <Notice tone="bad" message={retry.error?.message} />
          <Row wrap>
            {canRetry && (
              <ActionButton
                size="foot"
                label="Retry missed"
                icon={RotateCcw}
                look="outlined"
                busy={retry.isPending}
                onPress={() => retry.mutate({ kind: 'retry', questionIds })}
                style={styles.action}
              />
            )}
            <ActionButton size="foot" label="Done" onPress={goBack} style={styles.action} />
          </Row>
        </>
      }
    >
      <Rise>
        <Panel style={styles.score}>
          <FillRing
            size={128}
            fraction={percent / 100}
            tone={percent >= WEAK_BELOW_PERCENT ? 'good' : 'caution'}
            figure={`${percent}%`}
            caption="score"
            label={`Score: ${percent}%`}
          />
          <AppText kind="title" role="heading" aria-level={2} centred>
            {`${quiz.correct} of ${quiz.total} correct`}
          </AppText>
          <AppText ink="secondary" centred>
            {canRetry
              ? `${counted(questionIds.length, 'question')} to go over, below.`
              : 'Nothing to go over.'}
          </AppText>
          <Row>
            <SampleWarning isSample={quiz.items.some((item) => item.isSample)} />
          </Row>
        </Panel>
      </Rise>
      <Rise order={1}>
        <Panel>
          <GoalSummary status={status} size={76} />
        </Panel>
      </Rise>
      <Rise order={2}>
        <SectionEffects items={quiz.items} standings={standings} />
      </Rise>
      {missed.length > 0 && <GroupTitle title="What you missed" />}
      {missed.map((item) => (
        <MissedItem key={item.position} item={item} namesProtocol={protocolNames.length > 1} />
      ))}
    </ScreenFrame>
  );
}

function MissedItem({ item, namesProtocol }: { item: QuizItem; namesProtocol: boolean }): ReactElement {
  const { question, chosenIndex, sectionTitle, protocolName } = item;
  return (
    <Panel>
      <AppText kind="eyebrow" ink="brandText">
        {namesProtocol ? `${sectionTitle} · ${protocolName}` : sectionTitle}
      </AppText>
      <MissedAnswer
        stem={question.stem}
        given={question.options[chosenIndex ?? -1] ?? ''}
        right={question.options[question.correctIndex] ?? ''}
      />
      <QuestionActions question={question} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: space.sm },
  action: { flexGrow: 1 },
});
