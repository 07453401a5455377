import { namesIn, sameDrug } from '@/domain/facts/drugs';
import type { Fact } from '@/domain/facts/fact';
import { findQuantities, sameAmount, single } from '@/domain/facts/quantity';
import type { SectionFacts } from '@/domain/facts/readSection';

import { foreignWords, sourceOf } from './caseFaults';
import { refuse, type Claim, type Hearing, type Refusal, type Ruling } from './claim';
import { judgeFigureAnswer, judgeFigureStatement } from './figureClaims';
import { judgeFreely } from './freeClaims';
import { locateQuote, type Located } from './quote';
import { readStem } from './stem';
import { styleFault } from './style';
import { judgeWords } from './wordClaims';

/** More words of its own than this, and a stem may hold something that changes the answer. */
const STEM_OWN_WORDS = 2;
const EXPLANATION_OWN_WORDS = 3;

export interface Upheld {
  ok: true;
  fact: Fact;
  quote: Located;
  settled: boolean;
}

function explanationFault(fact: Fact, hearing: Hearing): string | null {
  const { claim, section } = hearing;
  const source = [
    sourceOf(fact, hearing),
    fact.subject,
    claim.truth === false ? hearing.stem.story : claim.stem,
    claim.answer,
  ].join('.\n');
  const product =
    claim.computed && single(claim.computed.perKg * claim.computed.weightKg, fact.amount?.unit ?? '');
  const known = [...findQuantities(source), ...(product ? [product] : [])];
  const drugs = namesIn(section.findDrugs(source));
  const adds =
    findQuantities(claim.explanation).some(
      (figure) => figure.unit && !known.some((other) => sameAmount(figure, other)),
    ) ||
    section.findDrugs(claim.explanation).some(({ name }) => !drugs.some((drug) => sameDrug(name, drug))) ||
    foreignWords(claim.explanation, source).length > EXPLANATION_OWN_WORDS;
  return adds ? 'The explanation adds to what the page says' : null;
}

function rulingsOn(hearing: Hearing): Ruling[] {
  const inWords = judgeWords(hearing);
  const figures = hearing.claim.truth === null ? judgeFigureAnswer(hearing) : judgeFigureStatement(hearing);
  // A listed line may hold a figure, and a statement about authority may hold a dose: each must then be right.
  const isListed = inWords.some((ruling) => ruling.ok && (ruling.fact.list || ruling.fact.kind === 'step'));
  const mustBeQuoted = figures.filter((ruling) => !ruling.ok && /in the quote$/.test(ruling.reason));
  if (isListed) return mustBeQuoted.length ? mustBeQuoted : inWords;
  if (figures.length) return figures;
  return inWords.length ? inWords : [judgeFreely(hearing)];
}

/** The checks that a question and a scenario stage share. */
export function checkClaim(claim: Claim, section: SectionFacts): Upheld | Refusal {
  const fault = styleFault(claim);
  if (fault) return refuse(fault);
  const stem = readStem(claim.stem, section);
  const outcomes = locateQuote(section.context, claim.sourcePage, claim.sourceQuote).flatMap((quote) => {
    const hearing = { claim, stem, quote, section };
    return rulingsOn(hearing).map((ruling): Upheld | Refusal => {
      if (!ruling.ok) return ruling;
      const added = explanationFault(ruling.fact, hearing);
      const ownWords = foreignWords(stem.story, `${sourceOf(ruling.fact, hearing)} ${ruling.fact.subject}`);
      return added
        ? refuse(added)
        : { ...ruling, quote, settled: ruling.settled && ownWords.length <= STEM_OWN_WORDS };
    });
  });
  const upheld = outcomes.filter((outcome) => outcome.ok);
  return (
    upheld.find(({ settled }) => settled) ??
    upheld[0] ??
    outcomes[0] ??
    refuse('The quote is not on the cited page')
  );
}
