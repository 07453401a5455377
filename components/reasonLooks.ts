import type { Reason } from '@/domain/study/quizPlan';
import type { Tone } from '@/theme';

/** `counted` follows a number, as in "3 due". `alone` labels one question. */
export const REASON_LOOKS: Record<Reason, { counted: string; alone: string; tone: Tone }> = {
  changed: { counted: 'changed', alone: 'Changed in this edition', tone: 'caution' },
  due: { counted: 'due', alone: 'Due', tone: 'brand' },
  missed: { counted: 'missed', alone: 'Missed before', tone: 'caution' },
  weak: { counted: 'weak', alone: 'Weak area', tone: 'caution' },
  new: { counted: 'new', alone: 'New', tone: 'note' },
  review: { counted: 'to review', alone: 'Review', tone: 'neutral' },
};
