import { populationsMeet } from '@/domain/facts/audience';
import { authorityIn } from '@/domain/facts/conditions';
import { namesIn, sameDrug } from '@/domain/facts/drugs';
import type { Fact, FactKind } from '@/domain/facts/fact';
import { isAboutOrder } from '@/domain/facts/readSection';
import { REPEAT_COUNTS, repeatCountIn } from '@/domain/facts/roles';
import { findRoutes } from '@/domain/facts/routes';
import { TERMS } from '@/domain/facts/terms';
import { coverage, isNegated, sharesKeyword, textOf, withoutBrackets, wordCount } from '@/domain/facts/words';

import { askFault } from './askFaults';
import { caseFault } from './caseFaults';
import { firstFault, refuse, type Hearing, type Ruling } from './claim';
import { clozeFault } from './cloze';
import { patientFault } from './patient';
import { isQuoted } from './quote';
import { holdsFor, rivalFault } from './rivals';

/** How to judge an item whose answer is in words, for one kind of fact. */
interface Judge {
  /** Whether the item asks for this kind of thing. */
  asks(hearing: Hearing): boolean;
  /** Whether a text gives the fact's answer. */
  gives(text: string, fact: Fact, hearing: Hearing): boolean;
  /** Whether an option could be defended from the section. */
  defensible(option: string, fact: Fact, hearing: Hearing): boolean;
  /** Whether the quote rules out every other answer, so that a statement of one is false. */
  exclusive?: boolean;
}

const alike = (a: string, b: string): boolean =>
  Math.min(coverage(a, b), coverage(b, a)) >= 0.66 && isNegated(a) === isNegated(b);
const FORBIDDING = /contraindicat|withh[eo]ld|\bavoid|rules? out/i;

const listJudge = (asks: (ask: string) => boolean): Judge => ({
  asks: ({ stem }) => asks(stem.ask) && stem.cloze === null,
  gives: (text, fact, { claim }) =>
    claim.truth === null
      ? alike(text, fact.answer)
      : coverage(fact.answer, text) === 1 && isNegated(text) === isNegated(fact.answer),
  defensible: (option, fact, { section }) =>
    section.facts.some((other) => other.kind === fact.kind && coverage(option, other.passage.text) >= 0.5),
});

const ordersOf = (fact: Fact, { section }: Hearing): Fact[] =>
  section.facts.filter(
    (other) =>
      other.kind === 'dose' &&
      sameDrug(other.subject, fact.subject) &&
      populationsMeet(other.scope.population, fact.scope.population),
  );

const JUDGES: Partial<Record<FactKind, Judge>> = {
  contraindication: listJudge((ask) => FORBIDDING.test(ask)),
  indication: listJudge(
    (ask) =>
      /\bindicat|reason to|calls for/i.test(ask) &&
      !FORBIDDING.test(ask) &&
      !/(?:which|what) (?:drug|medication)/i.test(ask),
  ),
  route: {
    asks: ({ stem, claim }) =>
      /\broutes?\b/i.test(stem.ask) ||
      (findRoutes(claim.answer).length > 0 && wordCount(claim.answer) < 4 && !/\d/.test(claim.answer)),
    gives: (text, fact) =>
      findRoutes(text).length > 0 && findRoutes(text).every((route) => fact.routes.includes(route)),
    defensible: (option, fact, hearing) =>
      findRoutes(option).every((route) =>
        ordersOf(fact, hearing).some((order) => order.routes.includes(route)),
      ),
  },
  drug: {
    asks: ({ claim, section }) =>
      section.findDrugs(claim.answer).length > 0 && wordCount(claim.answer) < 5 && !/\d/.test(claim.answer),
    gives: (text, fact, { section }) =>
      String(namesIn(section.findDrugs(text))) === fact.subject && !isNegated(text),
    defensible: (option, _, { section, stem }) =>
      section
        .findDrugs(option)
        .some(({ name }) =>
          section.facts.some(
            (other) => other.kind === 'dose' && sameDrug(other.subject, name) && holdsFor(other, stem),
          ),
        ),
  },
  repeats: {
    asks: ({ stem, claim }) => /\brepeat/i.test(stem.ask) && repeatCountIn(claim.answer || stem.ask) >= 0,
    gives: (text, fact) => REPEAT_COUNTS[repeatCountIn(text)] === fact.answer,
    defensible: (option, fact) => REPEAT_COUNTS[repeatCountIn(option)] === fact.answer,
    exclusive: true,
  },
  authority: {
    asks: ({ stem, claim }) => authorityIn(claim.answer || stem.ask) !== null,
    gives: (text, fact) => authorityIn(text) === fact.answer && !/\b(?:not|no|never)\b/i.test(text),
    defensible: (option, fact) => authorityIn(option) === fact.answer,
    exclusive: true,
  },
  term: {
    asks: ({ claim }) => TERMS.some(({ name }) => name.toLowerCase() === claim.answer.toLowerCase()),
    gives: (text, fact, { stem }) =>
      text.toLowerCase() === fact.answer.toLowerCase() &&
      (stem.cloze === null
        ? coverage(textOf(fact.passage.text, fact.sentence), `${stem.text} ${text}`) >= 0.6
        : !clozeFault(fact, stem.cloze)),
    defensible: (option, _, { section }) =>
      TERMS.some(({ mention }) => mention.test(option) && mention.test(section.text)),
  },
  step: {
    asks: ({ stem }) => /\bstep\b/i.test(stem.text) && /\b(?:next|after|follows)\b/i.test(stem.text),
    gives: (text, fact, { stem }) =>
      alike(text, fact.answer) && coverage(withoutBrackets(fact.follows?.text ?? ''), stem.text) >= 0.8,
    defensible: (option, fact) => coverage(option, fact.passage.text) >= 0.6,
  },
  directive: {
    asks: ({ claim, stem, section, quote }) =>
      claim.truth !== null &&
      section.facts.some(
        (fact) => fact.kind === 'directive' && isQuoted(quote, fact) && coverage(fact.answer, stem.ask) === 1,
      ),
    gives: (text, fact) => isNegated(text) === isNegated(fact.answer),
    defensible: () => false,
    exclusive: true,
  },
};

function judge(fact: Fact, rules: Judge, hearing: Hearing): Ruling {
  const { claim, stem, section } = hearing;
  const isGiven = rules.gives(claim.answer || stem.ask, fact, hearing);
  const subject = fact.list && fact.subject === section.context.title ? fact.subject : '';
  const fault = firstFault(
    () =>
      claim.truth === false &&
      !rules.exclusive &&
      'The quote omits the statement, and does not contradict it',
    () => isGiven === (claim.truth === false) && 'The quote does not give that answer',
    () =>
      fact.kind === 'directive' &&
      coverage(fact.answer, stem.ask) < 1 &&
      'The statement is about another step',
    () =>
      fact.list && claim.truth === null && /\b(?:not|never)\b/i.test(stem.ask) && 'The stem adds a negation',
    () => subject && !sharesKeyword(subject, stem.text) && `The item is not about ${subject}`,
    () => caseFault(fact, hearing),
    () => isAboutOrder(fact) && askFault(fact, hearing),
    () => patientFault(fact, hearing),
    () => ['repeats', 'authority'].includes(fact.kind) && rivalFault(fact, hearing),
    () =>
      claim.distractors.some((option) => rules.defensible(option, fact, hearing)) &&
      'A wrong option is also right',
  );
  return fault ? refuse(fault) : { ok: true, fact, settled: fact.sure };
}

/** Empty when the item asks for no kind of thing that code can read. */
export function judgeWords(hearing: Hearing): Ruling[] {
  const quoted = hearing.section.facts.filter((fact) => isQuoted(hearing.quote, fact));
  return Object.entries(JUDGES).flatMap(([kind, rules]) => {
    if (!rules.asks(hearing)) return [];
    const facts = quoted.filter((fact) => fact.kind === kind);
    if (facts.length) return facts.map((fact) => judge(fact, rules, hearing));
    const isLoose = kind === 'indication' || kind === 'step' || kind === 'term';
    const mistakesList = kind === 'indication' && quoted.some(({ list }) => list === 'contraindication');
    return isLoose && !mistakesList ? [] : [refuse(`The quote states no ${kind}`)];
  });
}
