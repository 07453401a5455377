import { dimensionOf, findQuantities } from '@/domain/facts/quantity';
import { escaped, squeezed } from '@/domain/facts/words';

import { firstFault, type Claim } from './claim';

const CATCH_ALL =
  /\b(?:all|none|both|neither|any) of (?:the above|these|the (?:options|choices))|^both [a-d] and [a-d]/i;
const TRICK = /\bEXCEPT\b|\bexcept[:?]|\b(?:which|what)\b[^.?"]*\b(?:is|are|would|should|does) not\b/i;
const ABOUT_THE_TEXT =
  /\b(?:according to|based on|in|from|per) (?:the|this) (?:text|passage|excerpt|quote|document|page)\b/i;
const UNSAFE_DOSE = /(?<![\d.])\.\d+ ?(?:m|g)|\d\.\d*0 ?(?:mg|mcg|g|ml|meq)\b|\d ?(?:[µμu]g|cc|gm|U|IU)\b/i;
const LOWER_CASE_MILLILITRE = /\d ?ml\b/;

function optionFault({ answer, distractors }: Claim): string | null {
  if (!distractors.length) return null;
  const options = [answer, ...distractors];
  if (new Set(options.map((option) => squeezed(option).toLowerCase())).size < options.length)
    return 'Two options are the same';
  if (options.some((option) => CATCH_ALL.test(option))) return 'An option is a catch-all';
  const lengths = distractors.map((option) => option.length);
  const isOdd =
    answer.length > 1.6 * Math.max(...lengths) + 6 || answer.length < 0.4 * Math.min(...lengths) - 4;
  if (isOdd) return "The answer's length gives it away";
  const form = (option: string): string => String(findQuantities(option).slice(0, 1).map(dimensionOf));
  const isFigure = /^[\d<>≤≥]/.test(answer);
  return isFigure && distractors.some((option) => form(option) !== form(answer))
    ? 'The options are not alike in form'
    : null;
}

/** Faults of wording that need no protocol to see. */
export function styleFault(claim: Claim): string | null {
  const written = [claim.stem, claim.answer, ...claim.distractors, claim.explanation];
  const ownWords = claim.stem.replace(/[“"].*[”"]/, '');
  const answer = squeezed(claim.answer).toLowerCase();
  return firstFault(
    () =>
      claim.truth === null &&
      (TRICK.test(ownWords.split(/, (?=what|which|how)/).pop() ?? '') || /\bNOT\b/.test(ownWords)) &&
      'The stem turns on NOT or EXCEPT',
    () => ABOUT_THE_TEXT.test(ownWords) && 'The stem does not stand alone',
    () =>
      written.some((text) => UNSAFE_DOSE.test(text) || LOWER_CASE_MILLILITRE.test(text)) &&
      'A dose is not written safely',
    () =>
      answer.length > 3 &&
      new RegExp(`(?<![\\w.–-])${escaped(answer)}(?![\\w/])`, 'i').test(claim.stem) &&
      'The stem holds the answer',
    () => optionFault(claim),
  );
}
