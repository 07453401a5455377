import type { QuestionItem } from '@/domain/generation/contract';

type Shown = Pick<
  QuestionItem,
  'type' | 'stem' | 'options' | 'correctIndex' | 'explanation' | 'sourcePage' | 'sourceQuote'
>;

const flat = (text: string): string =>
  ` ${text
    .toLowerCase()
    .replace(/[^a-z0-9.]+|\.(?!\d)/g, ' ')
    .replace(/ +/g, ' ')
    .trim()} `;

function reveals(shown: Shown, asked: Shown): boolean {
  if (flat(shown.sourceQuote).includes(flat(asked.sourceQuote))) return true;
  if (asked.type !== 'MCQ' || shown.sourcePage !== asked.sourcePage) return false;
  const answer = flat(asked.options[asked.correctIndex] ?? '');
  return [shown.stem, shown.explanation, shown.sourceQuote].some((text) => flat(text).includes(answer));
}

/** Whether answering either question, and reading its feedback, shows the answer to the other. */
export function givesAway(a: Shown, b: Shown): boolean {
  return reveals(a, b) || reveals(b, a);
}
