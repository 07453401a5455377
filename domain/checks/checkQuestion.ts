import type { SectionContext } from '@/domain/facts/context';
import { readSection } from '@/domain/facts/readSection';
import { questionItemSchema } from '@/domain/generation/contract';
import type { CheckedQuestion } from '@/domain/generation/question';

import { checkClaim } from './checkClaim';
import { refuse, type Refusal } from './claim';

/** `settled` is false where code found no fault but could not prove the item right: a blind pass must then agree. */
export type QuestionCheck = { ok: true; question: CheckedQuestion; settled: boolean } | Refusal;

/** Judges an item from any writer, on its wording alone, against the whole section. */
export function checkQuestion(item: unknown, context: SectionContext): QuestionCheck {
  const parsed = questionItemSchema.safeParse(item);
  if (!parsed.success) return refuse(`The item is malformed: ${parsed.error.issues[0]?.message}`);
  const question = parsed.data;
  const { type, options, correctIndex } = question;
  const isChoice = type === 'MCQ';
  if (!isChoice && String([...options].sort()) !== 'False,True')
    return refuse('The options must be True and False');
  if (!isChoice && question.computed) return refuse('A sum must be a multiple-choice question');

  const right = options[correctIndex] ?? '';
  const ruling = checkClaim(
    {
      ...question,
      answer: isChoice ? right : '',
      distractors: isChoice ? options.filter((_, index) => index !== correctIndex) : [],
      truth: isChoice ? null : right === 'True',
    },
    readSection(context),
  );
  if (!ruling.ok) return ruling;
  const { fact, quote, settled } = ruling;
  return {
    ok: true,
    settled,
    question: {
      ...question,
      factKey: fact.key,
      passageOrdinal: fact.passageOrdinal,
      level: fact.level,
      population: fact.scope.population,
      headings: fact.passage.headings,
      boxes: [...quote.parts.keys()].map(({ box }) => box),
    },
  };
}
