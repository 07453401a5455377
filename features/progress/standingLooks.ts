import { ENOUGH_ANSWERS, judgeSection } from '@/domain/study/weakness';
import { describeTally } from '@/domain/study/wording';
import { questionCountOf } from '@/repositories/progress';
import type { Standing } from '@/repositories/standings';
import type { Tone } from '@/theme';

export const TREND_LOOKS = {
  improving: { label: 'Improving', tone: 'good' },
  steady: { label: 'Steady', tone: 'neutral' },
  slipping: { label: 'Slipping', tone: 'caution' },
} as const;

/** A section's state in a word, and the figures behind it. Only a section that is all known is "Strong". */
export function standingLook(standing: Standing): { label: string; tone: Tone; figures: string } {
  const recent = judgeSection(standing.recent);
  const questions = questionCountOf(standing);
  if (recent.answered === 0)
    return { label: questions > 0 ? 'Not started' : 'No questions yet', tone: 'neutral', figures: '' };
  if (recent.verdict === 'notEnoughData')
    return {
      label: 'Not enough data',
      tone: 'neutral',
      figures: `${recent.correct} of ${recent.answered} right · ${ENOUGH_ANSWERS} answers needed`,
    };
  const figures = describeTally(recent);
  if (recent.verdict === 'weak') return { label: 'Weak', tone: 'bad', figures };
  return questions > 0 && standing.known === questions
    ? { label: 'Strong', tone: 'good', figures }
    : { label: 'On track', tone: 'note', figures };
}
