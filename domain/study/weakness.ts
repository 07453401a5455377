export const RECENT_ANSWERS = 20;
export const ENOUGH_ANSWERS = 5;
export const WEAK_BELOW_PERCENT = 70;

export interface Tally {
  correct: number;
  answered: number;
}

export type Verdict = 'weak' | 'sound' | 'notEnoughData';

export interface Trend {
  direction: 'improving' | 'steady' | 'slipping';
  earlier: Tally;
  later: Tally;
}

export function tally(results: boolean[]): Tally {
  return { correct: results.filter(Boolean).length, answered: results.length };
}

export function percentOf({ correct, answered }: Tally): number {
  return answered === 0 ? 0 : Math.round((100 * correct) / answered);
}

/** Results run from the oldest to the newest, here and below. */
export function judgeSection(results: boolean[]): Tally & { verdict: Verdict } {
  const recent = tally(results.slice(-RECENT_ANSWERS));
  if (recent.answered < ENOUGH_ANSWERS) return { ...recent, verdict: 'notEnoughData' };
  return {
    ...recent,
    verdict: 100 * recent.correct < WEAK_BELOW_PERCENT * recent.answered ? 'weak' : 'sound',
  };
}

/** The later half of the recent answers against the earlier half. Null until each half has enough. */
export function trendOf(results: boolean[]): Trend | null {
  const half = Math.floor(Math.min(results.length, RECENT_ANSWERS) / 2);
  if (half < ENOUGH_ANSWERS) return null;
  const earlier = tally(results.slice(-2 * half, -half));
  const later = tally(results.slice(-half));
  const gain = later.correct - earlier.correct;
  // A difference of one answer is one lucky guess.
  return { direction: gain > 1 ? 'improving' : gain < -1 ? 'slipping' : 'steady', earlier, later };
}

export type WeaknessChange = 'becameWeak' | 'stillWeak' | 'recovered';

/** Null for a section that neither was nor is weak. */
export function weaknessChange(before: boolean[], after: boolean[]): WeaknessChange | null {
  const wasWeak = judgeSection(before).verdict === 'weak';
  const { verdict } = judgeSection(after);
  if (verdict === 'weak') return wasWeak ? 'stillWeak' : 'becameWeak';
  return wasWeak && verdict === 'sound' ? 'recovered' : null;
}
