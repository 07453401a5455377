import { clozeOf } from '@/domain/checks/cloze';
import { readStem, valueOf } from '@/domain/checks/stem';
import { protocolName } from '@/domain/facts/title';
import { findBounds, isBand } from '@/domain/facts/bounds';
import type { Fact, FactKind } from '@/domain/facts/fact';
import { withSafeDoses } from '@/domain/facts/quantity';
import { isAboutOrder, type SectionFacts } from '@/domain/facts/readSection';
import { isOnlyFigures } from '@/domain/facts/speakable';
import { squeezed, withoutBrackets } from '@/domain/facts/words';
import { nameOfAmount, routeWords } from '@/domain/writing/askOrders';
import { asTitle, withArticle } from '@/domain/writing/prose';
import { settingOf, subjectName } from '@/domain/writing/setting';

import type { Case, FactBrief } from './tasks';

const isBandOnly = (condition: string) => isOnlyFigures(condition) && findBounds(condition).every(isBand);

/**
 * `worked` is a text about a patient for whom the checks have passed. That patient's age and
 * weight then stand in for the fact's bands.
 */
export function caseOf(fact: Fact, section: SectionFacts, worked = ''): Case {
  const stem = readStem(worked, section);
  const [age, weight] = [valueOf(stem, 'age')?.quantity, valueOf(stem, 'weight')?.quantity];
  const { provider, patient, presentation, protocol, provisos } = settingOf(
    fact,
    section,
    weight && isBandOnly,
  );
  const name = asTitle(protocolName(section.context.title));
  const notes = /\((.*)\)/.exec(protocol?.replace(name, '') ?? '')?.[1];
  const when = [presentation, notes, ...provisos].filter((text): text is string => Boolean(text));
  const described = [
    age && `${age.low}-${age.unit.replace(/s$/, '')}-old`,
    weight && `${weight.low} kg`,
    patient,
  ];
  return {
    protocol: protocol ? name : undefined,
    provider: provider ?? undefined,
    patient: withArticle(described.filter(Boolean).join(' ')),
    when: when.length ? when : undefined,
    drug: isAboutOrder(fact) || fact.list ? undefined : section.findDrugs(fact.subject ?? '')[0]?.name,
  };
}

type Topic = (fact: Fact, section: SectionFacts) => Pick<FactBrief, 'ask' | 'passage'>;

const drugOf = (fact: Fact, section: SectionFacts) =>
  squeezed(`${routeWords(fact)} ${subjectName(fact, section)}`);
const amount: Topic = (fact, section) => ({ ask: nameOfAmount(fact, section) });
const blank: Topic = (fact, section) => ({
  passage: clozeOf(fact),
  ask: fact.list ? `the blank in this ${fact.list} of ${subjectName(fact, section)}` : 'the blank',
});

/** What a question on each kind of fact is about. The other kinds are asked from their passage. */
export const TOPICS: Partial<Record<FactKind, Topic>> = {
  dose: amount,
  max: amount,
  interval: (fact, section) => ({ ask: `the repeat interval for ${drugOf(fact, section)}` }),
  duration: (fact, section) => ({ ask: `over what time to give ${drugOf(fact, section)}` }),
  repeats: (fact, section) => ({ ask: `how many times ${drugOf(fact, section)} may be repeated` }),
  route: (fact, section) => ({ ask: `which of these routes is approved for ${subjectName(fact, section)}` }),
  drug: () => ({ ask: 'which of these drugs to give' }),
  contraindication: (fact, section) => ({
    ask: `which of these is a contraindication to ${subjectName(fact, section)}`,
  }),
  indication: (fact, section) => ({
    ask: `which of these is an indication for ${subjectName(fact, section)}`,
  }),
  step: ({ follows }) => ({
    ask: `which step comes directly after: ${withSafeDoses(withoutBrackets(follows?.text ?? ''))}`,
  }),
  threshold: blank,
  figure: blank,
  term: blank,
};
