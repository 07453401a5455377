import type { PageLevel } from '@/domain/protocol/level';
import { localDateOf } from '@/domain/study/localDate';
import { tierOfMaterial } from '@/domain/study/tier';
import type { SqlReader, SqlValue, Transaction } from '@/services/database/database';

import { scheduleAfterAnswer } from './schedule';
import { settleDay } from './streak';

interface GivenAnswer {
  /** Into the stored options, whatever order they were shown in. */
  chosenIndex: number;
  now: Date;
  dailyGoal: number;
}

export interface QuizAnswer extends GivenAnswer {
  sessionId: string;
  questionId: string;
}

export interface ScenarioAnswer extends GivenAnswer {
  scenarioRunId: string;
  stageIndex: number;
  correct: boolean;
}

async function storeAnswer(
  tx: Transaction,
  given: GivenAnswer,
  columns: Record<string, SqlValue>,
): Promise<void> {
  const { chosenIndex, now, dailyGoal } = given;
  const localDate = localDateOf(now);
  await tx.insert('answer', [{ ...columns, chosenIndex, answeredAt: now.toISOString(), localDate }]);
  await settleDay(tx, localDate, dailyGoal);
}

/** False, with nothing changed, if the quiz is not waiting for an answer to that question. */
export async function recordQuizAnswer(tx: Transaction, answer: QuizAnswer): Promise<boolean> {
  const { sessionId, questionId, chosenIndex, now } = answer;
  const item = await tx.first<{
    position: number;
    correctIndex: number;
    protocolId: string;
    sectionId: string;
    level: PageLevel | null;
  }>(
    `SELECT position, correctIndex, protocolId, sectionId, level
     FROM quizItem JOIN question ON question.id = questionId
     WHERE sessionId = ? AND +questionId = ? AND chosenIndex IS NULL`,
    [sessionId, questionId],
  );
  if (!item) return false;

  const correct = chosenIndex === item.correctIndex;
  await tx.run('UPDATE quizItem SET chosenIndex = ?, correct = ? WHERE sessionId = ? AND position = ?', [
    chosenIndex,
    correct,
    sessionId,
    item.position,
  ]);
  await tx.run(
    `UPDATE quizSession SET correct = correct + ?, finishedAt = (
       SELECT ? WHERE NOT EXISTS (SELECT 1 FROM quizItem WHERE sessionId = quizSession.id AND chosenIndex IS NULL))
     WHERE id = ?`,
    [correct, now.toISOString(), sessionId],
  );
  await scheduleAfterAnswer(tx, questionId, correct, localDateOf(now));
  await storeAnswer(tx, answer, {
    id: `${sessionId}:${item.position}`,
    sessionId,
    questionId,
    protocolId: item.protocolId,
    sectionId: item.sectionId,
    tier: tierOfMaterial(item.level),
    correct,
  });
  return true;
}

/** Counts toward the goal, the streak and accuracy. False if that stage already has its answer. */
export async function recordScenarioAnswer(tx: Transaction, answer: ScenarioAnswer): Promise<boolean> {
  const { scenarioRunId, stageIndex, correct } = answer;
  const id = `${scenarioRunId}:${stageIndex}`;
  const scenario = await tx.first<{ protocolId: string; sectionId: string; level: PageLevel | null }>(
    `SELECT protocolId, sectionId, level FROM scenarioRun JOIN scenario ON scenario.id = scenarioId
     WHERE scenarioRun.id = ? AND NOT EXISTS (SELECT 1 FROM answer WHERE id = ?)`,
    [scenarioRunId, id],
  );
  if (!scenario) return false;
  const { protocolId, sectionId, level } = scenario;
  await storeAnswer(tx, answer, {
    id,
    scenarioRunId,
    stageIndex,
    protocolId,
    sectionId,
    tier: tierOfMaterial(level),
    correct,
  });
  return true;
}

/** The choices made so far in a run, in the order given. */
export async function listScenarioChoices(db: SqlReader, scenarioRunId: string): Promise<number[]> {
  const rows = await db.all<{ chosenIndex: number }>(
    'SELECT chosenIndex FROM answer WHERE scenarioRunId = ? ORDER BY seq',
    [scenarioRunId],
  );
  return rows.map((row) => row.chosenIndex);
}
