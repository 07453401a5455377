import { checkQuestion } from '@/domain/checks/checkQuestion';
import type { SectionContext } from '@/domain/facts/context';
import type { QuestionItem } from '@/domain/generation/contract';
import { choice, type Choice } from '@/scripts/eval/plantedItem';

export const answerOf = (item: QuestionItem) => item.options[item.correctIndex]!;

/** Why the checks refuse an item, or 'kept'. */
export function verdict(item: QuestionItem | Choice, section: SectionContext) {
  const check = checkQuestion('answer' in item ? choice(item) : item, section);
  return check.ok ? 'kept' : check.reason;
}
