import type { Fact } from '@/domain/facts/fact';
import type { SectionFacts } from '@/domain/facts/readSection';
import type { Stage } from '@/domain/generation/contract';

import type { Located } from './quote';
import type { Stem } from './stem';

/** What a question or a scenario stage asserts, in the one form that the checks judge. */
export interface Claim extends Pick<Stage, 'sourcePage' | 'sourceQuote' | 'computed'> {
  /** All that the learner is told, ending with what is asked. */
  stem: string;
  /** Empty for a true/false item, whose stem holds the assertion. */
  answer: string;
  distractors: string[];
  truth: boolean | null;
  explanation: string;
}

/** A claim beside the place that it cites. */
export interface Hearing {
  claim: Claim;
  stem: Stem;
  quote: Located;
  section: SectionFacts;
}

export interface Refusal {
  ok: false;
  reason: string;
}

/** `settled` is false where code found no fault but could not prove the item right. */
export type Ruling = { ok: true; fact: Fact; settled: boolean } | Refusal;

export function refuse(reason: string): Refusal {
  return { ok: false, reason };
}

/** The first fault, looking no further than it must. */
export function firstFault(...checks: (() => string | null | false | undefined)[]): string | null {
  for (const check of checks) {
    const fault = check();
    if (fault) return fault;
  }
  return null;
}
