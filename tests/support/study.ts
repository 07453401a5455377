import type { Question } from '@/domain/generation/question';
import type { StudyLevel } from '@/domain/protocol/level';
import { seededRandom } from '@/domain/random';
import { recordQuizAnswer } from '@/repositories/answers';
import type { QuizSelection } from '@/repositories/quizPlanning';
import { getQuiz, startQuiz } from '@/repositories/quizzes';
import type { Database } from '@/services/database/database';

const random = seededRandom('study tests');

/** Noon on the machine's own calendar. Day 0 is 1 March 2027. */
export const noonOn = (day: number) => new Date(2027, 2, 1 + day, 12);

interface Sitting {
  now?: Date;
  level?: StudyLevel;
  count?: number;
  dailyGoal?: number;
}

export async function openQuiz(db: Database, selection: QuizSelection, sitting: Sitting = {}) {
  const { now = noonOn(0), level = 'Everything', count = 10 } = sitting;
  const id = await db.write((tx) => startQuiz(tx, selection, { count, level, now, random }));
  return id === null ? null : getQuiz(db, id);
}

export function giveAnswer(
  db: Database,
  sessionId: string,
  question: Question,
  correct: boolean,
  { now = noonOn(0), dailyGoal = 10 }: Sitting = {},
) {
  const chosenIndex = (question.correctIndex + (correct ? 0 : 1)) % question.options.length;
  return db.write((tx) =>
    recordQuizAnswer(tx, { sessionId, questionId: question.id, chosenIndex, now, dailyGoal }),
  );
}

/** A quiz of one question. False if that question is out of study. */
export async function answerOnce(db: Database, question: Question, correct: boolean, sitting: Sitting = {}) {
  const quiz = await openQuiz(db, { kind: 'chosen', questionIds: [question.id] }, sitting);
  return quiz !== null && giveAnswer(db, quiz.id, question, correct, sitting);
}
