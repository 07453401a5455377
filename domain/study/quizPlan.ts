import { shuffled, type Random } from '@/domain/random';

export const QUIZ_LENGTH = { min: 5, max: 50, usual: 10 } as const;
/** About five minutes. A larger goal is met in several quizzes. */
const LONGEST_DAILY_QUIZ = 20;

/** Why a question is in a quiz. */
export type Reason = 'changed' | 'due' | 'missed' | 'weak' | 'new' | 'review';

export interface Candidate<Asked> {
  question: Asked;
  reason: Reason;
}

interface Placed {
  id: string;
  sectionId: string;
}

/** Enough to reach today's goal. */
export function dailyQuizLength(answeredToday: number, dailyGoal: number): number {
  const left = dailyGoal - answeredToday;
  return left <= 0 ? QUIZ_LENGTH.usual : Math.min(LONGEST_DAILY_QUIZ, Math.max(QUIZ_LENGTH.min, left));
}

/** Adds candidates in their order until there are `count`, passing over any that clashes with one already in. */
export function addCandidates<Asked extends Placed>(
  chosen: Candidate<Asked>[],
  candidates: Candidate<Asked>[],
  count: number,
  clash: (a: Asked, b: Asked) => boolean,
): Candidate<Asked>[] {
  const plan = [...chosen];
  for (const candidate of candidates) {
    if (plan.length >= count) break;
    const next = candidate.question;
    const spoilt = plan.some(({ question }) => question.id === next.id || clash(question, next));
    if (!spoilt) plan.push(candidate);
  }
  return plan;
}

/** Keeps the reasons in their order. Within one reason, sections take turns. */
export function mixSections<Asked extends Placed>(
  plan: Candidate<Asked>[],
  random: Random,
): Candidate<Asked>[] {
  const reasons = [...new Set(plan.map(({ reason }) => reason))];
  return reasons.flatMap((reason) => {
    const taken = new Map<string, number>();
    return shuffled(
      plan.filter((candidate) => candidate.reason === reason),
      random,
    )
      .map((candidate, place) => {
        const turn = taken.get(candidate.question.sectionId) ?? 0;
        taken.set(candidate.question.sectionId, turn + 1);
        return { candidate, order: turn * plan.length + place };
      })
      .sort((a, b) => a.order - b.order)
      .map(({ candidate }) => candidate);
  });
}

/** The indexes of the options as they are to be shown: never as last time. True always precedes False. */
export function nextOptionOrder(optionCount: number, lastOrder: number[] | null, random: Random): number[] {
  const indexes = Array.from({ length: optionCount }, (_, index) => index);
  if (optionCount <= 2) return indexes;
  const order = shuffled(indexes, random);
  return order.join() === lastOrder?.join() ? order.reverse() : order;
}
