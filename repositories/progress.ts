import { CATEGORIES, type Category } from '@/domain/protocol/model';
import type { StudyLevel } from '@/domain/protocol/level';
import { addDays, daysFrom, type LocalDate } from '@/domain/study/localDate';
import { tierOfLearner } from '@/domain/study/tier';
import type { Tally } from '@/domain/study/weakness';
import type { SqlReader } from '@/services/database/database';

// Everything here reads running totals, so its cost does not grow with the history behind them.

/** One protocol, or all of them when `protocolId` is null, as one provider level sees it. */
export interface StudyScope {
  protocolId: string | null;
  level: StudyLevel;
}

/** Questions in study, by how well they are known. */
export interface Coverage {
  unseen: number;
  learning: number;
  known: number;
}

export interface Totals extends Tally, Coverage {
  sections: number;
  sectionsWithQuestions: number;
}

/** An answer to a flagged question is neither correct nor wrong. */
export interface DayTotal {
  localDate: LocalDate;
  answered: number;
  correct: number;
  wrong: number;
}

const SAMPLE_POOL = 1;
const REAL_POOL = 2;

const SUMS = ['sections', 'sectionsWithQuestions', 'answered', 'correct', 'unseen', 'learning', 'known']
  .map((column) => `total(${column}) AS ${column}`)
  .join();

const keyOf = ({ protocolId, level }: StudyScope): [string, number] => [
  protocolId ?? '',
  tierOfLearner(level),
];

export function questionCountOf({ unseen, learning, known }: Coverage): number {
  return unseen + learning + known;
}

export async function getCoverage(db: SqlReader, scope: StudyScope): Promise<Totals> {
  const sql = `SELECT ${SUMS} FROM categoryTotal WHERE scope = ? AND tier = ?`;
  return (await db.first<Totals>(sql, keyOf(scope)))!;
}

/** By protocol id, in one read. A protocol with no section in study is absent. */
export async function getCoverageByProtocol(
  db: SqlReader,
  level: StudyLevel,
): Promise<Map<string, Coverage>> {
  const rows = await db.all<Coverage & { scope: string }>(
    `SELECT scope, sum(unseen) AS unseen, sum(learning) AS learning, sum(known) AS known
     FROM categoryTotal WHERE scope <> '' AND tier = ? GROUP BY scope`,
    [tierOfLearner(level)],
  );
  return new Map(rows.map(({ scope, ...coverage }) => [scope, coverage]));
}

export async function listCategoryTotals(
  db: SqlReader,
  scope: StudyScope,
): Promise<(Totals & { category: Category })[]> {
  const rows = await db.all<Totals & { category: Category }>(
    `SELECT category, ${SUMS} FROM categoryTotal WHERE scope = ? AND tier = ? GROUP BY category`,
    keyOf(scope),
  );
  return CATEGORIES.flatMap((category) => rows.filter((row) => row.category === category));
}

/** Every answer given on each of the days up to today, whatever the level, including deleted protocols'. */
export async function listDayTotals(
  db: SqlReader,
  protocolId: string | null,
  today: LocalDate,
  days: number,
): Promise<DayTotal[]> {
  const first = addDays(today, 1 - days);
  const rows = await db.all<DayTotal>(
    'SELECT localDate, answered, correct, wrong FROM dayTotal WHERE scope = ? AND localDate BETWEEN ? AND ?',
    [protocolId ?? '', first, today],
  );
  return daysFrom(first, days).map(
    (localDate) =>
      rows.find((row) => row.localDate === localDate) ?? { localDate, answered: 0, correct: 0, wrong: 0 },
  );
}

export async function hasAnswers(db: SqlReader, protocolId: string | null): Promise<boolean> {
  return !!(await db.first('SELECT 1 FROM dayTotal WHERE scope = ? LIMIT 1', [protocolId ?? '']));
}

/** What today's quiz draws on. The sample's invented doses are never mixed in with a real protocol's. */
export async function findDailyPool(db: SqlReader, level: StudyLevel): Promise<number> {
  const real = await db.first(
    `SELECT 1 FROM categoryTotal WHERE scope = '' AND tier = ? AND pool = ? AND sectionsWithQuestions > 0`,
    [tierOfLearner(level), REAL_POOL],
  );
  return real ? REAL_POOL : SAMPLE_POOL;
}

/** Today, with all that is overdue, and the six days after it. Over all protocols, what today's quiz will ask. */
export async function listDueThisWeek(
  db: SqlReader,
  scope: StudyScope,
  today: LocalDate,
): Promise<{ date: LocalDate; due: number }[]> {
  const pool = scope.protocolId ? null : await findDailyPool(db, scope.level);
  const rows = await db.all<{ date: LocalDate; due: number }>(
    `SELECT max(due, ?) AS date, sum(cards) AS due FROM dueTotal
     WHERE scope = ? AND tier <= ? AND dueTotal.due <= ? AND pool = coalesce(?, pool) GROUP BY 1`,
    [today, ...keyOf(scope), addDays(today, 6), pool],
  );
  return daysFrom(today, 7).map((date) => rows.find((row) => row.date === date) ?? { date, due: 0 });
}
