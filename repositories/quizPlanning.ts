import { givesAway } from '@/domain/checks/givesAway';
import type { Question } from '@/domain/generation/question';
import type { StudyLevel } from '@/domain/protocol/level';
import { addDays, type LocalDate } from '@/domain/study/localDate';
import { addCandidates, type Candidate, type Reason } from '@/domain/study/quizPlan';
import { tierOfLearner } from '@/domain/study/tier';
import { WEAK_BELOW_PERCENT } from '@/domain/study/weakness';
import type { SqlReader, SqlValue } from '@/services/database/database';

import { findDailyPool } from './progress';
import { questionFromRow, type QuestionRow } from './questions';

export type QuizSelection =
  | { kind: 'today' }
  | { kind: 'setup' | 'practice'; sectionIds: string[] }
  | { kind: 'retry' | 'chosen'; questionIds: string[] };

export interface PlanSettings {
  count: number;
  level: StudyLevel;
  today: LocalDate;
}

/** Cards to try, best first. A later source is read only if the earlier ones leave room. */
interface Source {
  reason: Reason;
  where: string;
  params?: SqlValue[];
  order: string;
  /** The part of the quiz that it may take. */
  share?: number;
}

/** Candidates read beyond the room left, in case some give each other away. */
const SPARE = 12;
const LONGEST_AGO = '(SELECT max(seq) FROM answer WHERE answer.questionId = card.questionId)';

const slots = (values: unknown[]): string => values.map(() => '?').join();

function scheduledSources(
  today: LocalDate,
): Record<'changed' | 'due' | 'unseen' | 'ahead' | 'again', Source> {
  return {
    changed: { reason: 'changed', where: 'askFirst = 1', order: 'card.rowid' },
    due: { reason: 'due', where: 'due <= ?', params: [today], order: 'due, turn' },
    unseen: { reason: 'new', where: 'due IS NULL', order: 'turn, card.rowid' },
    ahead: {
      reason: 'review',
      where: 'due > ? AND lastDate <> ?',
      params: [today, today],
      order: 'due, turn',
    },
    again: { reason: 'review', where: 'lastDate = ?', params: [today], order: LONGEST_AGO },
  };
}

function weakSource(pool: number, tier: number, today: LocalDate): Source {
  return {
    reason: 'weak',
    where: `card.sectionId IN (
        SELECT sectionId FROM sectionStanding WHERE pool > 0 AND pool = ? AND tier = ? AND rank < ?
        ORDER BY rank, answered DESC LIMIT 5)
      AND mastery <> 'known' AND coalesce(lastDate, '') < ?`,
    // What was right yesterday gains little from being asked today.
    params: [pool, tier, WEAK_BELOW_PERCENT / 100, addDays(today, -1)],
    order: 'lastDate, turn',
    share: 0.5,
  };
}

async function sourcesFor(
  db: SqlReader,
  selection: QuizSelection,
  settings: PlanSettings,
): Promise<Source[]> {
  const tier = tierOfLearner(settings.level);
  const { changed, due, unseen, ahead, again } = scheduledSources(settings.today);
  const within = (where: string, params: SqlValue[]) => (source: Source) => ({
    ...source,
    where: `${where} AND ${source.where}`,
    params: [...params, ...(source.params ?? [])],
  });

  if ('questionIds' in selection) {
    const { questionIds, kind } = selection;
    const where = `+pool > 0 AND questionId IN (${slots(questionIds)})`;
    return [{ reason: kind === 'retry' ? 'missed' : 'review', where, params: questionIds, order: 'turn' }];
  }
  if ('sectionIds' in selection) {
    const { sectionIds, kind } = selection;
    const missed: Source = { reason: 'missed', where: 'missedLast', order: LONGEST_AGO };
    return [kind === 'practice' ? missed : changed, due, unseen, ahead, again].map(
      within(`+pool > 0 AND card.sectionId IN (${slots(sectionIds)})`, sectionIds),
    );
  }
  const pool = await findDailyPool(db, settings.level);
  const inPool = within('pool = ?', [pool]);
  const weak = weakSource(pool, tier, settings.today);
  return [
    inPool(changed),
    inPool(due),
    within('+pool = ?', [pool])(weak),
    ...[unseen, ahead, again].map(inPool),
  ];
}

/** The questions of a quiz, most needed first. It reads a bounded number of rows and changes nothing. */
export async function planQuiz(
  db: SqlReader,
  selection: QuizSelection,
  settings: PlanSettings,
): Promise<Candidate<Question>[]> {
  const { count, level } = settings;
  let plan: Candidate<Question>[] = [];
  for (const { reason, where, params = [], order, share = 1 } of await sourcesFor(db, selection, settings)) {
    const upTo = Math.min(count, plan.length + Math.ceil(count * share));
    if (plan.length === upTo) break;
    const taken = plan.map(({ question }) => question.id);
    const rows = await db.all<QuestionRow>(
      `SELECT question.* FROM card CROSS JOIN question ON question.id = questionId
       WHERE ${where} AND card.tier <= ? AND questionId NOT IN (${slots(taken)}) ORDER BY ${order} LIMIT ?`,
      [...params, tierOfLearner(level), ...taken, 2 * (upTo - plan.length) + SPARE],
    );
    const candidates = rows.map((row) => ({ reason, question: questionFromRow(row) }));
    plan = addCandidates(plan, candidates, upTo, givesAway);
  }
  return plan;
}
