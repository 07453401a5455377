import type { StudyLevel } from '@/domain/protocol/level';
import { addDays, localDateOf, type LocalDate } from '@/domain/study/localDate';
import { dailyQuizLength, type Reason } from '@/domain/study/quizPlan';
import { hasQualified, type StreakRun } from '@/domain/study/streak';
import type { SqlReader } from '@/services/database/database';

import {
  getCoverage,
  hasAnswers,
  listCategoryTotals,
  listDayTotals,
  listDueThisWeek,
  type DayTotal,
  type StudyScope,
  type Totals,
} from './progress';
import { planQuiz } from './quizPlanning';
import { findUnfinishedQuiz, getQuiz, type Quiz } from './quizzes';
import { listStandingsOf, listWeakest, type Standing } from './standings';
import { getDayStatus, listStreakRuns, type DayStatus } from './streak';

const CHART_DAYS = 30;

export interface TodayOverview extends DayStatus {
  /** Those that touch the last seven days. */
  runs: StreakRun[];
  /** One for each question that today's quiz would ask. */
  reasons: Reason[];
  unfinished: Awaited<ReturnType<typeof findUnfinishedQuiz>>;
}

export async function getTodayOverview(
  db: SqlReader,
  { level, today, dailyGoal }: { level: StudyLevel; today: LocalDate; dailyGoal: number },
): Promise<TodayOverview> {
  const status = await getDayStatus(db, today);
  const count = dailyQuizLength(status.answered, dailyGoal);
  const open = await findUnfinishedQuiz(db, level);
  return {
    ...status,
    runs: await listStreakRuns(db, addDays(today, -6), today),
    reasons: (await planQuiz(db, { kind: 'today' }, { count, level, today })).map(({ reason }) => reason),
    // One that was opened on an earlier day and never begun is not worth going back to.
    unfinished: open && (open.answered > 0 || localDateOf(new Date(open.startedAt)) === today) ? open : null,
  };
}

export interface ProgressOverview {
  /** Those that progress can be shown for. */
  protocols: { id: string; name: string }[];
  hasAnswers: boolean;
  status: DayStatus;
  totals: Totals;
  categories: Awaited<ReturnType<typeof listCategoryTotals>>;
  weakest: Standing[];
  days: DayTotal[];
  dueThisWeek: Awaited<ReturnType<typeof listDueThisWeek>>;
}

export async function getProgressOverview(
  db: SqlReader,
  scope: StudyScope,
  today: LocalDate,
): Promise<ProgressOverview> {
  return {
    protocols: await db.all('SELECT id, name FROM protocol WHERE replacesId IS NULL ORDER BY isSample, name'),
    hasAnswers: await hasAnswers(db, scope.protocolId),
    status: await getDayStatus(db, today),
    totals: await getCoverage(db, scope),
    categories: await listCategoryTotals(db, scope),
    weakest: await listWeakest(db, scope),
    days: await listDayTotals(db, scope.protocolId, today, CHART_DAYS),
    dueThisWeek: await listDueThisWeek(db, scope, today),
  };
}

export async function getQuizResults(
  db: SqlReader,
  id: string,
  level: StudyLevel,
  today: LocalDate,
): Promise<{ quiz: Quiz; status: DayStatus; standings: Standing[] } | null> {
  const quiz = await getQuiz(db, id);
  if (!quiz) return null;
  const sectionIds = quiz.items.map(({ question }) => question.sectionId);
  return {
    quiz,
    status: await getDayStatus(db, today),
    standings: await listStandingsOf(db, level, sectionIds),
  };
}

export async function listCalendarDays(
  db: SqlReader,
  firstDate: LocalDate,
  count: number,
): Promise<{ date: LocalDate; answered: number; qualified: boolean }[]> {
  const lastDate = addDays(firstDate, count - 1);
  const runs = await listStreakRuns(db, firstDate, lastDate);
  const days = await listDayTotals(db, null, lastDate, count);
  return days.map(({ localDate: date, answered }) => ({
    date,
    answered,
    qualified: hasQualified(runs, date),
  }));
}
