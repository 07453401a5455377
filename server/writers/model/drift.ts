import { foreignWords } from '@/domain/checks/caseFaults';
import type { SectionFacts } from '@/domain/facts/readSection';

import type { Dropped } from './review';
import type { Case } from './tasks';

/** "IV/IO" may be written "IV or IO". */
const BETWEEN_ROUTES = /\b(?:I[VOMN]|oral|intranasal),? or (?=I[VOMN]\b|oral|intranasal)/g;

const alternativesIn = (text: string) => text.replace(BETWEEN_ROUTES, '').match(/\bor\b/gi)?.length ?? 0;

/** The ways in which a model's wording strays from its brief while still naming all that the page does. */
export function driftFrom(brief: Case, written: string, { findDrugs }: SectionFacts): Dropped | null {
  const given = Object.values(brief).flat().join('. ');
  if (alternativesIn(written) > alternativesIn(given))
    return { reason: 'The wording adds an "or" to the case' };
  const phrases = written.split(/[^\p{L} ]+/u).map((phrase) => phrase.split(' '));
  const isNew = (word = '') => foreignWords(word, given).length > 0;
  // One new word is usually grammar. Two together are usually a finding or a diagnosis.
  if (phrases.some((words) => words.some((word, index) => isNew(word) && isNew(words[index + 1])))) {
    return { reason: 'The wording adds something to the case' };
  }
  const isNamed = !brief.drug || findDrugs(written).some(({ name }) => name === brief.drug);
  return isNamed ? null : { reason: 'The wording does not name the drug' };
}
