import { addDays, daysBetween, type LocalDate } from './localDate';

export interface Streak {
  currentDays: number;
  bestDays: number;
  lastQualifiedDate: LocalDate | null;
}

/** Consecutive days on which the goal was reached. */
export interface StreakRun {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const NO_STREAK: Streak = { currentDays: 0, bestDays: 0, lastQualifiedDate: null };

const lengthOf = (run: StreakRun): number => daysBetween(run.firstDate, run.lastDate) + 1;

export function hasQualified(runs: StreakRun[], date: LocalDate): boolean {
  return runs.some((run) => run.firstDate <= date && date <= run.lastDate);
}

/**
 * Counts a day that has reached its goal. While dates run forward, this adds one after yesterday and
 * otherwise starts again at 1. After travel west or a clock set back, the day joins the days on both sides.
 */
export function qualifyDay(
  streak: Streak,
  runs: StreakRun[],
  date: LocalDate,
): { streak: Streak; run: StreakRun } {
  const run = {
    firstDate: runs.find(({ lastDate }) => lastDate === addDays(date, -1))?.firstDate ?? date,
    lastDate: runs.find(({ firstDate }) => firstDate === addDays(date, 1))?.lastDate ?? date,
  };
  const currentDays = lengthOf(run);
  const bestDays = Math.max(streak.bestDays, currentDays);
  return { run, streak: { currentDays, bestDays, lastQualifiedDate: run.lastDate } };
}

/** 0 once a whole day has been missed. A clock that is behind has missed nothing. */
export function shownStreakDays(streak: Streak, runs: StreakRun[], today: LocalDate): number {
  const alive = runs.find((run) => run.firstDate <= today && addDays(today, -1) <= run.lastDate);
  if (alive) return lengthOf(alive);
  return streak.lastQualifiedDate !== null && streak.lastQualifiedDate > today ? streak.currentDays : 0;
}
