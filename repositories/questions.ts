import { FREE_QUESTIONS, questionLimit } from '@/domain/allowances';
import type { CheckedQuestion, Question } from '@/domain/generation/question';
import { levelsWithin, type StudyLevel } from '@/domain/protocol/level';
import type { SqlReader, Transaction } from '@/services/database/database';

import { newId } from './newId';

export interface QuestionRow extends Omit<
  Question,
  'options' | 'computed' | 'headings' | 'boxes' | 'flagged' | 'retired'
> {
  options: string;
  computed: string | null;
  headings: string;
  boxes: string;
  flagged: number;
  retired: number;
}

export function questionFromRow({ computed, ...row }: QuestionRow): Question {
  return {
    ...row,
    ...(computed === null ? {} : { computed: JSON.parse(computed) }),
    options: JSON.parse(row.options),
    headings: JSON.parse(row.headings),
    boxes: JSON.parse(row.boxes),
    flagged: Boolean(row.flagged),
    retired: Boolean(row.retired),
  };
}

/** An SQL condition: the `level` column of `table` is within the provider's scope. */
export function suitsLevelSql(level: StudyLevel, table: string): string {
  const levels = levelsWithin(level).map((name) => `'${name}'`);
  return `(${table}.level IS NULL OR ${table}.level IN (${levels.join()}))`;
}

/** An SQL condition: the question is in use, and within the provider's scope. */
export function studiableSql(level: StudyLevel, table = 'question'): string {
  return `(NOT ${table}.flagged AND NOT ${table}.retired AND ${suitsLevelSql(level, table)})`;
}

export async function saveQuestions(
  tx: Transaction,
  { protocolId, sectionId, now }: { protocolId: string; sectionId: string; now: Date },
  checked: readonly CheckedQuestion[],
): Promise<Question[]> {
  const rows = checked.map((question) => ({
    id: newId(),
    protocolId,
    sectionId,
    type: question.type,
    stem: question.stem,
    options: JSON.stringify(question.options),
    correctIndex: question.correctIndex,
    explanation: question.explanation,
    sourcePage: question.sourcePage,
    sourceQuote: question.sourceQuote,
    writer: question.writer,
    computed: question.computed ? JSON.stringify(question.computed) : null,
    factKey: question.factKey,
    passageOrdinal: question.passageOrdinal,
    level: question.level,
    population: question.population,
    headings: JSON.stringify(question.headings),
    boxes: JSON.stringify(question.boxes),
    generatedAt: now.toISOString(),
    flagged: 0,
    retired: 0,
  }));
  await tx.insert('question', rows);
  return rows.map(questionFromRow);
}

export async function getQuestion(db: SqlReader, id: string): Promise<Question | null> {
  const row = await db.first<QuestionRow>('SELECT * FROM question WHERE id = ?', [id]);
  return row && questionFromRow(row);
}

export interface QuestionFilter {
  sectionIds?: readonly string[];
  level?: StudyLevel;
  /** Leave out flagged and retired questions. */
  inUseOnly?: boolean;
}

/** In the order they were written. */
export async function listQuestions(
  db: SqlReader,
  protocolId: string,
  { sectionIds, level = 'Everything', inUseOnly = false }: QuestionFilter = {},
): Promise<Question[]> {
  const wanted = inUseOnly ? studiableSql(level) : suitsLevelSql(level, 'question');
  const inSections = sectionIds ? `AND sectionId IN (${sectionIds.map(() => '?').join()})` : '';
  const rows = await db.all<QuestionRow>(
    `SELECT * FROM question WHERE protocolId = ? AND ${wanted} ${inSections} ORDER BY rowid`,
    [protocolId, ...(sectionIds ?? [])],
  );
  return rows.map(questionFromRow);
}

/** Questions in use. */
export async function countQuestions(
  db: SqlReader,
  protocolId: string,
  level: StudyLevel = 'Everything',
): Promise<number> {
  const row = await db.first<{ count: number }>(
    `SELECT count(*) AS count FROM question WHERE protocolId = ? AND ${studiableSql(level)}`,
    [protocolId],
  );
  return row?.count ?? 0;
}

/** Questions in use, by section id. A section with none is absent. */
export async function countQuestionsBySection(
  db: SqlReader,
  protocolId: string,
  level: StudyLevel = 'Everything',
): Promise<Record<string, number>> {
  const rows = await db.all<{ sectionId: string; count: number }>(
    `SELECT sectionId, count(*) AS count FROM question
     WHERE protocolId = ? AND ${studiableSql(level)} GROUP BY sectionId`,
    [protocolId],
  );
  return Object.fromEntries(rows.map((row) => [row.sectionId, row.count]));
}

export class QuestionLimitError extends Error {
  constructor() {
    super(
      `Another question has taken its place among the ${FREE_QUESTIONS} free ones. Flag one of those first, or unlock more.`,
    );
  }
}

export async function setQuestionFlag(
  tx: Transaction,
  id: string,
  flagged: boolean,
  unlocked: boolean,
): Promise<void> {
  const question = await getQuestion(tx, id);
  if (!question || question.flagged === flagged) return;
  // A protocol that is already past the limit got there while unlocked, and keeps all that it has.
  const isFull = (await countQuestions(tx, question.protocolId)) === questionLimit(unlocked);
  if (!flagged && !question.retired && isFull) throw new QuestionLimitError();
  await tx.run('UPDATE question SET flagged = ? WHERE id = ?', [flagged, id]);
}
