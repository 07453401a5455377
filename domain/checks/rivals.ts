import { levelsMeet, populationsMeet } from '@/domain/facts/audience';
import { disjoint, findBounds, isBand, within } from '@/domain/facts/bounds';
import { sameDrug } from '@/domain/facts/drugs';
import type { Fact } from '@/domain/facts/fact';
import { comparable, sameAmount } from '@/domain/facts/quantity';
import { isAboutOrder } from '@/domain/facts/readSection';
import { extentIn, REPEAT_CUE } from '@/domain/facts/roles';
import { routesMeet } from '@/domain/facts/routes';
import { coverage, textOf } from '@/domain/facts/words';

import type { Hearing } from './claim';
import { meets } from './meets';
import type { Stem } from './stem';

const DEVICES = ['push-dose', 'auto-injector', 'paste'];

export function asksAboutRepeat({ ask }: Stem): boolean {
  return REPEAT_CUE.test(ask) || /\b(?:second|next|another)\b/i.test(ask);
}

function formsAgree(forms: string[], stem: Stem): boolean {
  const strengths = (all: string[]): string[] => all.filter((form) => !DEVICES.includes(form));
  const [theirs, asked] = [strengths(forms), strengths(stem.forms)];
  return (
    DEVICES.every((device) => forms.includes(device) === stem.forms.includes(device)) &&
    (!theirs.length || !asked.length || theirs.some((form) => asked.includes(form)))
  );
}

/** Whether a fact holds for the patient and provider of a stem. */
export function holdsFor(fact: Fact, stem: Stem): boolean {
  return (
    populationsMeet(fact.scope.population, stem.population ?? 'any') &&
    levelsMeet(fact.scope.level, stem.levels[0] ?? null) &&
    fact.scope.conditions.every((condition) => meets(stem, condition))
  );
}

function sameMatter(a: Fact, b: Fact, stem: Stem): boolean {
  if (a === b || a.kind !== b.kind) return false;
  if (isAboutOrder(a)) {
    const extent = extentIn(stem.ask);
    return (
      sameDrug(a.subject, b.subject) &&
      formsAgree(b.forms, stem) &&
      (a.kind === 'route' || routesMeet(b.routes, stem.routes)) &&
      (a.kind !== 'dose' || (b.turn === 'repeat') === asksAboutRepeat(stem)) &&
      (!extent || !b.extent || b.extent === extent)
    );
  }
  const isSameSentence = a.passage === b.passage && a.sentence.start === b.sentence.start;
  if (isSameSentence || a.measure !== b.measure || a.amount?.sign !== b.amount?.sign) return false;
  const [mine, theirs] = [textOf(a.passage.text, a.sentence), textOf(b.passage.text, b.sentence)];
  const areOtherPatients = findBounds(mine).some(
    (band) =>
      isBand(band) && band.measure !== a.measure && findBounds(theirs).some((other) => disjoint(band, other)),
  );
  return coverage(mine, theirs) >= 0.75 && a.list === b.list && !(areOtherPatients && stem.cloze !== null);
}

/** What else the section says of the same matter, for the stem's case. */
export function rivalsOf(fact: Fact, { stem, section }: Hearing): Fact[] {
  return section.facts.filter((other) => sameMatter(fact, other, stem) && holdsFor(other, stem));
}

const bandsOf = (fact: Fact): ReturnType<typeof findBounds> =>
  fact.scope.conditions.flatMap(findBounds).filter(isBand);

/** "Under 13 kg" is an exception to "under 40 kg". */
export function hasNarrowerBand(fact: Fact, other: Fact): boolean {
  return bandsOf(fact).some((mine) =>
    bandsOf(other).some((theirs) => within(mine, theirs) && !within(theirs, mine)),
  );
}

function overrides(fact: Fact, other: Fact): boolean {
  if (bandsOf(other).length) return hasNarrowerBand(fact, other);
  const [mine, theirs] = [fact.scope.conditions.join(' '), other.scope.conditions.join(' ')];
  return coverage(theirs, mine) === 1 && (coverage(mine, theirs) < 1 || bandsOf(fact).length > 0);
}

function disagree(fact: Fact, other: Fact): boolean {
  if (!fact.amount || !other.amount) return fact.answer !== other.answer;
  if (comparable(fact.amount, other.amount)) return !sameAmount(fact.amount, other.amount);
  return fact.kind === 'dose' && !other.aside && !fact.aside && bandsOf(other).length > 0;
}

export function rivalFault(fact: Fact, hearing: Hearing): string | null {
  const rival = rivalsOf(fact, hearing).find((other) => disagree(fact, other) && !overrides(fact, other));
  if (rival) return `Page ${rival.passage.page} gives ${rival.answer} for the same case`;
  // A stem that repeats a wide band takes in the patients of a narrower one.
  const { stem, section } = hearing;
  const swallowed = section.facts.some(
    (other) =>
      fact.kind === 'dose' &&
      sameMatter(fact, other, stem) &&
      other.scope.population === fact.scope.population &&
      hasNarrowerBand(other, fact) &&
      bandsOf(other).some((band) => stem.readings.some((reading) => within(band, reading))),
  );
  return swallowed ? 'The stem takes in patients of a narrower band' : null;
}
