import type { EditionChange, SectionPair } from '@/domain/editions/edition';
import type { Stage } from '@/domain/generation/contract';
import type { Question } from '@/domain/generation/question';
import type { StudyLevel } from '@/domain/protocol/level';
import type { SqlReader, Transaction } from '@/services/database/database';

import { deleteProtocolRow, setProtocolStatus } from './protocols';
import { studiableSql } from './questions';
import { editSection } from './sections';

export interface EditionPlan {
  previousId: string;
  protocolId: string;
  pairs: SectionPair[];
  /** As they stand in the newer edition. */
  questions: Question[];
  scenarios: { id: string; sectionId: string; stages: Stage[] }[];
  changes: EditionChange[];
}

export interface Edition {
  keptQuestions: number;
  retiredQuestions: number;
  changesWritten: boolean;
}

/** Puts the newer edition in the older one's place. Triggers move each question's schedule and answers with it. */
export async function applyEdition(tx: Transaction, plan: EditionPlan, now: Date): Promise<void> {
  const { previousId, protocolId } = plan;
  await tx.run('UPDATE protocol SET replacesId = NULL WHERE id = ?', [protocolId]);
  await setProtocolStatus(tx, protocolId, 'Ready', null, now);
  // So far it had only the questions that Ready needs.
  await tx.run('DELETE FROM finishedSpread WHERE protocolId = ?', [protocolId]);
  for (const { before, after } of plan.pairs) {
    const title = before.title === before.extractedTitle ? after.title : before.title;
    await editSection(tx, after.id, { title, category: before.category, excluded: before.excluded });
  }
  for (const question of plan.questions) await moveQuestion(tx, question);
  for (const scenario of plan.scenarios) await moveScenario(tx, protocolId, scenario);

  const retired = await tx.first<{ count: number }>(
    'SELECT count(*) AS count FROM question WHERE protocolId = ? AND NOT retired',
    [previousId],
  );
  // Those of a dropped section have nowhere to go, and leave with the old edition.
  for (const { before, after } of plan.pairs) {
    await tx.run(
      `UPDATE question SET protocolId = ?, sectionId = ?, sourcePage = ?, retired = 1, passageOrdinal = -1,
         factKey = 'retired ' || id, boxes = '[]' WHERE sectionId = ?`,
      [protocolId, after.id, after.startPage, before.id],
    );
  }
  await tx.run('UPDATE quizSession SET protocolId = ? WHERE protocolId = ?', [protocolId, previousId]);
  await deleteProtocolRow(tx, previousId);

  await tx.insert('edition', [
    { protocolId, previousId, keptQuestions: plan.questions.length, retiredQuestions: retired?.count ?? 0 },
  ]);
  await tx.insert(
    'editionChange',
    plan.changes.map((change) => ({ protocolId, ...change })),
  );
}

async function moveQuestion(tx: Transaction, question: Question): Promise<void> {
  const { id, protocolId, sectionId, factKey } = question;
  // One written for the newer edition on the same fact has no history yet, and gives way.
  await tx.run('DELETE FROM question WHERE sectionId = ? AND factKey = ?', [sectionId, factKey]);
  await tx.run(
    `UPDATE question SET protocolId = ?, sectionId = ?, factKey = ?, sourcePage = ?, passageOrdinal = ?,
       headings = ?, boxes = ? WHERE id = ?`,
    [
      protocolId,
      sectionId,
      factKey,
      question.sourcePage,
      question.passageOrdinal,
      JSON.stringify(question.headings),
      JSON.stringify(question.boxes),
      id,
    ],
  );
}

async function moveScenario(
  tx: Transaction,
  protocolId: string,
  { id, sectionId, stages }: EditionPlan['scenarios'][number],
): Promise<void> {
  await tx.run('UPDATE scenario SET protocolId = ?, sectionId = ?, stages = ? WHERE id = ?', [
    protocolId,
    sectionId,
    JSON.stringify(stages),
    id,
  ]);
  await tx.run(
    `UPDATE answer SET protocolId = ?, sectionId = ?
     WHERE scenarioRunId IN (SELECT id FROM scenarioRun WHERE scenarioId = ?)`,
    [protocolId, sectionId, id],
  );
}

export async function getEdition(db: SqlReader, protocolId: string): Promise<Edition | null> {
  const row = await db.first<Edition>(
    'SELECT keptQuestions, retiredQuestions, changesWritten FROM edition WHERE protocolId = ?',
    [protocolId],
  );
  return row && { ...row, changesWritten: Boolean(row.changesWritten) };
}

/** The protocol that took this one's place. */
export async function findSuccessorId(db: SqlReader, previousId: string): Promise<string | null> {
  const row = await db.first<{ protocolId: string }>('SELECT protocolId FROM edition WHERE previousId = ?', [
    previousId,
  ]);
  return row?.protocolId ?? null;
}

export async function markChangesWritten(tx: Transaction, protocolId: string): Promise<void> {
  await tx.run('UPDATE edition SET changesWritten = 1 WHERE protocolId = ?', [protocolId]);
}

export function listEditionChanges(db: SqlReader, protocolId: string): Promise<EditionChange[]> {
  return db.all(
    `SELECT kind, sectionId, sectionTitle, page, passageOrdinal, oldText, newText, oldScope, newScope
     FROM editionChange WHERE protocolId = ? ORDER BY rowid`,
    [protocolId],
  );
}

/** Questions on changed lines, then those on new sections. */
export async function listChangeQuestionIds(
  db: SqlReader,
  protocolId: string,
  level: StudyLevel,
): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `SELECT question.id FROM question
     JOIN section ON section.id = question.sectionId AND NOT section.excluded
     JOIN editionChange edit ON edit.protocolId = question.protocolId AND edit.sectionId = question.sectionId
       AND (edit.kind = 'section-added' OR edit.passageOrdinal = question.passageOrdinal)
     WHERE question.protocolId = ? AND ${studiableSql(level)}
     ORDER BY edit.kind != 'changed', edit.kind != 'added', question.rowid`,
    [protocolId],
  );
  return rows.map((row) => row.id);
}
