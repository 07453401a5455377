import { FSRSAlgorithm, Rating } from 'ts-fsrs';

import { addDays, daysBetween, type LocalDate } from './localDate';

export type Mastery = 'unseen' | 'learning' | 'known';

export interface Schedule {
  /** The days until recall is expected to fall to 90%. */
  stability: number;
  difficulty: number;
  lastDate: LocalDate;
  due: LocalDate;
  mastery: Mastery;
}

/** One right answer, which may be a guess, never gets this far. */
const KNOWN_STABILITY_DAYS = 7;

const algorithm = new FSRSAlgorithm({
  // Any higher, and reviews take so many of ten answers a day that much of a protocol is never reached.
  request_retention: 0.8,
  maximum_interval: 180,
  enable_short_term: false,
  enable_fuzz: false,
});

/** Call it only for a question's first answer of a day. */
export function reschedule(previous: Schedule | null, correct: boolean, today: LocalDate): Schedule {
  const elapsed = previous ? Math.max(0, daysBetween(previous.lastDate, today)) : 0;
  const { stability, difficulty } = algorithm.next_state(
    previous,
    elapsed,
    correct ? Rating.Good : Rating.Again,
  );
  return {
    stability,
    difficulty,
    lastDate: today,
    due: addDays(today, correct ? algorithm.next_interval(stability, elapsed) : 1),
    mastery: correct && stability >= KNOWN_STABILITY_DAYS ? 'known' : 'learning',
  };
}
