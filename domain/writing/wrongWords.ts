import type { Fact } from '@/domain/facts/fact';
import type { SectionFacts } from '@/domain/facts/readSection';
import { shuffled, type Random } from '@/domain/random';

import { CONTRAINDICATIONS, INDICATIONS, lookAlikesOf, SKILL_CONTRAINDICATIONS } from './pools';

/** Three options near the answer in length, with its rank by length drawn at random. */
export function alikeInLength(answer: string, options: string[], random: Random): string[] {
  const gap = (option: string): number => Math.abs(option.length - answer.length);
  const near = shuffled(options, random).sort((a, b) => Math.floor(gap(a) / 8) - Math.floor(gap(b) / 8));
  const shorter = near.filter((option) => option.length < answer.length);
  const longer = near.filter((option) => option.length >= answer.length);
  const rank = Math.min(shorter.length, Math.max(Math.floor(random() * 4), 3 - longer.length));
  return [...shorter.slice(0, rank), ...longer.slice(0, 3 - rank)];
}

export function wrongWords(
  kind: 'drug' | 'indication' | 'contraindication',
  fact: Fact,
  section: SectionFacts,
  random: Random,
): string[] {
  const named = section.findDrugs(section.text).map(({ name }) => name);
  const text = `${section.text} ${named.join(' ')}`;
  const isSkill = kind === 'contraindication' && !section.findDrugs(fact.subject ?? '').length;
  const pools = {
    drug: lookAlikesOf(fact.answer),
    indication: INDICATIONS,
    contraindication: isSkill ? SKILL_CONTRAINDICATIONS : CONTRAINDICATIONS,
  };
  const absent = pools[kind].filter(([option, unless]) => !unless.test(text) && !named.includes(option));
  return alikeInLength(
    fact.answer,
    absent.map(([option]) => option),
    random,
  );
}
