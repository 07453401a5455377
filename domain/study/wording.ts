import { counted } from '@/domain/plural';

import { percentOf, type Tally } from './weakness';

/** A percentage never appears without the counts behind it. */
export function describeTally(tally: Tally): string {
  return `${percentOf(tally)}% · ${tally.correct} of ${tally.answered}`;
}

export function describeGoal(
  answered: number,
  dailyGoal: number,
  streakDays: number,
  qualified: boolean,
): string {
  const left = dailyGoal - answered;
  if (left <= 0) return 'Today’s goal reached';
  if (qualified) return `Today is counted. ${counted(left, 'more answer')} for your new goal`;
  const answers = counted(left, answered > 0 ? 'more answer' : 'answer');
  return `${answers} to ${streakDays > 0 ? 'keep it going' : 'start one'}`;
}

/** Fewer can be asked than match when one question would give away another. */
export function describeMatches(matching: number, askable: number, wanted: number): string {
  const matches = `${counted(matching, 'question')} ${matching === 1 ? 'matches' : 'match'}`;
  if (matching === 0) return 'No questions match';
  if (askable >= wanted) return matches;
  return askable < matching
    ? `${matches}, but only ${askable} can be asked together without giving an answer away`
    : `Only ${matches}, of the ${wanted} you asked for`;
}
