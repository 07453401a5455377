import { addDays, type LocalDate } from '@/domain/study/localDate';
import {
  hasQualified,
  NO_STREAK,
  qualifyDay,
  shownStreakDays,
  type Streak,
  type StreakRun,
} from '@/domain/study/streak';
import type { SqlReader, Transaction } from '@/services/database/database';

export interface DayStatus {
  answered: number;
  /** The day has been counted in the streak. A goal raised later does not undo that. */
  qualified: boolean;
  streakDays: number;
  bestDays: number;
}

export async function getStreak(db: SqlReader): Promise<Streak> {
  return (await db.first<Streak>('SELECT currentDays, bestDays, lastQualifiedDate FROM streak')) ?? NO_STREAK;
}

/** The runs that include any day from `from` to `to`. */
export function listStreakRuns(db: SqlReader, from: LocalDate, to: LocalDate): Promise<StreakRun[]> {
  return db.all('SELECT firstDate, lastDate FROM streakRun WHERE lastDate >= ? AND firstDate <= ?', [
    from,
    to,
  ]);
}

async function countAnswersOn(db: SqlReader, date: LocalDate): Promise<number> {
  const day = await db.first<{ answered: number }>(
    `SELECT answered FROM dayTotal WHERE scope = '' AND localDate = ?`,
    [date],
  );
  return day?.answered ?? 0;
}

export async function getDayStatus(db: SqlReader, today: LocalDate): Promise<DayStatus> {
  const streak = await getStreak(db);
  const runs = await listStreakRuns(db, addDays(today, -1), today);
  return {
    answered: await countAnswersOn(db, today),
    qualified: hasQualified(runs, today),
    streakDays: shownStreakDays(streak, runs, today),
    bestDays: streak.bestDays,
  };
}

/** Counts the day in the streak, once, if its answers have reached the goal. */
export async function settleDay(tx: Transaction, date: LocalDate, dailyGoal: number): Promise<void> {
  if ((await countAnswersOn(tx, date)) < dailyGoal) return;
  const runs = await listStreakRuns(tx, addDays(date, -1), addDays(date, 1));
  if (hasQualified(runs, date)) return;
  const { streak, run } = qualifyDay(await getStreak(tx), runs, date);
  await tx.run('DELETE FROM streakRun WHERE lastDate BETWEEN ? AND ?', [run.firstDate, run.lastDate]);
  await tx.insert('streakRun', [{ ...run }]);
  await tx.run('DELETE FROM streak');
  await tx.insert('streak', [{ id: 1, ...streak }]);
}
