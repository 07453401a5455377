import type { Protocol } from '@/domain/protocol/model';

export const FREE_QUESTIONS = 200;
export const FREE_LIMITS_LINE = `Free: one protocol at a time, up to ${FREE_QUESTIONS} questions, and one scenario a day.`;

export const LIMITS = ['scenario', 'protocols', 'questions'] as const;
export type Limit = (typeof LIMITS)[number];

export const LIMIT_REASONS: Record<Limit, string> = {
  scenario: 'You have used today’s free scenario. The next one is ready tomorrow.',
  protocols: 'The free version holds one protocol at a time. Delete the one you have, or unlock more.',
  questions: `This protocol has its ${FREE_QUESTIONS} free questions. You can keep studying all of them.`,
};

/** How many questions of one protocol may be in use. Flagged and retired ones are not in use. */
export function questionLimit(unlocked: boolean): number {
  return unlocked ? Infinity : FREE_QUESTIONS;
}

/** A failed import, the sample, and a newer edition on its way in do not take the free place. */
export function mayImportProtocol(
  protocols: readonly Pick<Protocol, 'status' | 'isSample' | 'replacesId'>[],
  unlocked: boolean,
): boolean {
  return unlocked || protocols.every((p) => p.status === 'Failed' || p.isSample || p.replacesId !== null);
}

export type ScenarioAllowance = 'unlimited' | 'available' | 'used';

/** Dates are local, as YYYY-MM-DD. */
export function scenarioAllowance(
  unlocked: boolean,
  lastFreeDate: string | null,
  today: string,
): ScenarioAllowance {
  if (unlocked) return 'unlimited';
  return lastFreeDate === today ? 'used' : 'available';
}
