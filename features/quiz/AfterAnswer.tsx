import type { ReactElement } from 'react';

import { QuestionActions } from '@/components/QuestionActions';
import { AnswerVerdict } from '@/components/ui/AnswerVerdict';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { SourceQuote } from '@/components/ui/SourceQuote';
import { WriterNote } from '@/components/ui/WriterNote';
import type { QuizItem } from '@/repositories/quizzes';

export function AfterAnswer({
  item: { question, chosenIndex, sectionTitle },
}: {
  item: QuizItem;
}): ReactElement {
  return (
    <Panel>
      <AnswerVerdict
        correct={chosenIndex === question.correctIndex}
        rightAnswer={question.options[question.correctIndex] ?? ''}
      />
      <AppText>{question.explanation}</AppText>
      <SourceQuote quote={question.sourceQuote} headings={[sectionTitle, ...question.headings]} />
      <QuestionActions question={question} />
      <WriterNote writer={question.writer} />
    </Panel>
  );
}
