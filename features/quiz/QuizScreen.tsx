import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REASON_LOOKS } from '@/components/reasonLooks';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Rise } from '@/components/ui/Rise';
import { SampleWarning } from '@/components/ui/SampleWarning';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatePill } from '@/components/ui/StatePill';
import { queryKeys } from '@/constants/queryKeys';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { recordQuizAnswer } from '@/repositories/answers';
import { getQuiz, leaveQuizItem, type Quiz, type QuizItem } from '@/repositories/quizzes';
import { usePreferences } from '@/stores/preferences';
import { space } from '@/theme';

import { AfterAnswer } from './AfterAnswer';
import { QuizTrack } from './QuizTrack';
import { useQuizScroll } from './useQuizScroll';

/** The screen holds no state of its own, so a quiz resumes exactly where it was. */
export function QuizScreen({ id }: { id: string }): ReactElement {
  const query = useLocalQuery(queryKeys.quiz(id), (db) => getQuiz(db, id));
  const quiz = query.data;
  if (!quiz) return <PendingScreen title="Quiz" query={query} />;
  const item = quiz.items.find(({ position }) => position >= quiz.shownPosition);
  return item ? <QuizStep quiz={quiz} item={item} /> : <Redirect href={`/quiz/${id}/results`} />;
}

function QuizStep({ quiz, item }: { quiz: Quiz; item: QuizItem }): ReactElement {
  const { question, position, chosenIndex } = item;
  const dailyGoal = usePreferences((preferences) => preferences.dailyGoal);
  const answer = useLocalMutation((db, chosen: { questionId: string; chosenIndex: number }) =>
    db.write((tx) => recordQuizAnswer(tx, { ...chosen, sessionId: quiz.id, now: new Date(), dailyGoal })),
  );
  const next = useLocalMutation((db, from: number) => db.write((tx) => leaveQuizItem(tx, quiz.id, from)));
  const answered = chosenIndex !== null;
  const { scrollRef, onQuestionLayout } = useQuizScroll(position, answered);
  const title = `Question ${quiz.items.indexOf(item) + 1} of ${quiz.items.length}`;
  useAnnouncement(answered ? null : `${title}. ${question.stem}`);
  const reason = REASON_LOOKS[item.reason];

  return (
    <ScreenFrame
      title={title}
      subtitle={item.protocolName}
      pinned={<QuizTrack items={quiz.items} current={item} />}
      scrollRef={scrollRef}
      foot={
        <>
          <Notice
            tone="bad"
            message={answer.error && `Your answer was not saved. Choose it again. ${answer.error.message}`}
          />
          <Notice tone="bad" message={next.error && `The quiz could not move on. ${next.error.message}`} />
          <ActionButton
            size="foot"
            label={
              !answered ? 'Choose an answer' : item === quiz.items.at(-1) ? 'See results' : 'Next question'
            }
            look={answered ? 'filled' : 'soft'}
            disabled={!answered}
            onPress={() => next.mutate(position)}
          />
        </>
      }
    >
      <Panel key={position} onLayout={onQuestionLayout} style={styles.question}>
        <View style={styles.asking}>
          <View style={styles.labels}>
            <AppText kind="eyebrow" ink="brandText">
              {question.type === 'MCQ' ? 'Multiple choice' : 'True or false'}
            </AppText>
            <StatePill label={reason.alone} tone={reason.tone} />
          </View>
          <AppText kind="stem" role="heading" aria-level={2}>
            {question.stem}
          </AppText>
          <SampleWarning isSample={item.isSample} />
        </View>
        <ChoiceList
          choices={question.options}
          order={item.optionOrder}
          correctIndex={question.correctIndex}
          chosenIndex={chosenIndex}
          onChoose={(index) => answer.mutate({ questionId: question.id, chosenIndex: index })}
        />
      </Panel>
      {answered && (
        <Rise>
          <AfterAnswer item={item} />
        </Rise>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.lg },
  asking: { gap: space.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
