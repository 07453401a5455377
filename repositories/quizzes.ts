import type { Question } from '@/domain/generation/question';
import type { StudyLevel } from '@/domain/protocol/level';
import type { Random } from '@/domain/random';
import { localDateOf } from '@/domain/study/localDate';
import { mixSections, nextOptionOrder, type Reason } from '@/domain/study/quizPlan';
import { tierOfLearner } from '@/domain/study/tier';
import type { SqlReader, Transaction } from '@/services/database/database';

import { newId } from './newId';
import { questionFromRow, type QuestionRow } from './questions';
import { planQuiz, type QuizSelection } from './quizPlanning';
import { resultsFromColumn } from './standings';

export interface QuizItem {
  position: number;
  question: Question;
  reason: Reason;
  /** Indexes into the question's options, in the order shown. */
  optionOrder: number[];
  /** Into the question's options. Null until answered. */
  chosenIndex: number | null;
  sectionTitle: string;
  protocolName: string;
  isSample: boolean;
  /** The section's last results as the quiz began. */
  recentBefore: boolean[];
}

export interface QuizSession {
  id: string;
  /** Null when the questions come from several protocols. */
  protocolId: string | null;
  kind: QuizSelection['kind'];
  startedAt: string;
  finishedAt: string | null;
  total: number;
  correct: number;
  shownPosition: number;
}

export interface Quiz extends QuizSession {
  items: QuizItem[];
}

export interface StartSettings {
  count: number;
  level: StudyLevel;
  now: Date;
  random: Random;
}

/** Gives the new quiz's id, or null if no question fits. An unfinished quiz ends, and keeps its answers. */
export async function startQuiz(
  tx: Transaction,
  selection: QuizSelection,
  { count, level, now, random }: StartSettings,
): Promise<string | null> {
  const plan = mixSections(await planQuiz(tx, selection, { count, level, today: localDateOf(now) }), random);
  if (plan.length === 0) return null;
  await tx.run(
    `DELETE FROM quizItem
     WHERE chosenIndex IS NULL AND sessionId IN (SELECT id FROM quizSession WHERE finishedAt IS NULL)`,
  );

  const before = await tx.all<{ questionId: string; recent: string; lastOrder: string | null }>(
    `SELECT questionId, recent,
       (SELECT optionOrder FROM quizItem WHERE questionId = card.questionId ORDER BY rowid DESC LIMIT 1) AS lastOrder
     FROM card CROSS JOIN sectionStanding s ON s.sectionId = card.sectionId AND s.tier = ?
     WHERE questionId IN (${plan.map(() => '?').join()})`,
    [tierOfLearner(level), ...plan.map(({ question }) => question.id)],
  );
  const id = newId();
  const [protocolId = null, another] = new Set(plan.map(({ question }) => question.protocolId));
  await tx.insert('quizSession', [
    {
      id,
      protocolId: another ? null : protocolId,
      kind: selection.kind,
      startedAt: now.toISOString(),
      total: plan.length,
    },
  ]);
  await tx.insert(
    'quizItem',
    plan.map(({ question, reason }, position) => {
      const { recent, lastOrder } = before.find((row) => row.questionId === question.id)!;
      const order = nextOptionOrder(question.options.length, JSON.parse(lastOrder ?? 'null'), random);
      return {
        sessionId: id,
        position,
        questionId: question.id,
        reason,
        optionOrder: JSON.stringify(order),
        recentBefore: recent,
      };
    }),
  );
  return id;
}

type ItemRow = QuestionRow &
  Pick<QuizItem, 'position' | 'reason' | 'chosenIndex' | 'sectionTitle' | 'protocolName'> & {
    optionOrder: string;
    recentBefore: string;
    isSample: number;
  };

function itemFromRow(row: ItemRow): QuizItem {
  const { position, reason, chosenIndex, sectionTitle, protocolName, ...rest } = row;
  const { optionOrder, recentBefore, isSample, ...question } = rest;
  return {
    position,
    reason,
    chosenIndex,
    sectionTitle,
    protocolName,
    question: questionFromRow(question),
    optionOrder: JSON.parse(optionOrder),
    recentBefore: resultsFromColumn(recentBefore),
    isSample: Boolean(isSample),
  };
}

export async function getQuiz(db: SqlReader, id: string): Promise<Quiz | null> {
  const session = await db.first<QuizSession>('SELECT * FROM quizSession WHERE id = ?', [id]);
  if (!session) return null;
  const rows = await db.all<ItemRow>(
    `SELECT question.*, quizItem.position, reason, optionOrder, chosenIndex, recentBefore,
       title AS sectionTitle, name AS protocolName, isSample
     FROM quizItem JOIN question ON question.id = questionId
     JOIN section ON section.id = question.sectionId JOIN protocol ON protocol.id = question.protocolId
     WHERE sessionId = ? ORDER BY quizItem.position`,
    [id],
  );
  return { ...session, items: rows.map(itemFromRow) };
}

/** Moves past an answered item. Asking twice moves once. */
export async function leaveQuizItem(tx: Transaction, id: string, position: number): Promise<void> {
  await tx.run('UPDATE quizSession SET shownPosition = max(shownPosition, ?) WHERE id = ?', [
    position + 1,
    id,
  ]);
}

/** Null, too, when a question still to come is above the level. */
export function findUnfinishedQuiz(
  db: SqlReader,
  level: StudyLevel,
): Promise<(QuizSession & { answered: number }) | null> {
  return db.first(
    `SELECT *, (SELECT count(chosenIndex) FROM quizItem WHERE sessionId = id) AS answered
     FROM quizSession WHERE finishedAt IS NULL AND NOT EXISTS (
       SELECT 1 FROM quizItem CROSS JOIN card USING (questionId)
       WHERE sessionId = id AND chosenIndex IS NULL AND tier > ?)`,
    [tierOfLearner(level)],
  );
}
