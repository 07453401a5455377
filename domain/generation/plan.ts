import type { Passage } from '@/domain/protocol/passage';

import type { QuestionBank } from './bank';
import { claimToNextTurn, QUESTIONS_PER_TURN } from './budget';
import { chunksAsking } from './chunkText';
import type { GenerateRequest } from './contract';
import type { CheckedQuestion } from './question';
import type { Survey } from './survey';

/** About as many as a model on a CPU gets through before the request times out. */
const PASSAGES_PER_REQUEST = 4;
/** Fruitless offers after which a passage is used up. */
export const USED_UP = 2;

export interface Turn {
  survey: Survey;
  request: GenerateRequest;
  /** The passages that are open to questions, most valuable first. The rest travel as context. */
  asked: Passage[];
}

export interface Openings {
  bank: QuestionBank;
  /** Whether the passage with this ordinal is neither used up nor skipped. */
  isOpen: (ordinal: number) => boolean;
  /** The built-in writer asks only about facts that code has found, so prose is wasted on it. */
  includeProse: boolean;
}

/** The rest of the section travels too, as context: a rule is only right with its caps and contraindications. */
export function requestAbout(
  kind: GenerateRequest['kind'],
  { context, sendable }: Survey,
  passages: readonly Passage[],
): { request: GenerateRequest; sent: number[] } {
  const { chunks, sent } = chunksAsking(sendable, new Set(passages.map(({ ordinal }) => ordinal)));
  return { request: { kind, sectionTitle: context.title, category: context.category, chunks }, sent };
}

function bestPassages({ candidates }: Survey, { bank, isOpen, includeProse }: Openings) {
  return candidates
    .filter(({ passage, facts }) => (includeProse || facts.length > 0) && isOpen(passage.ordinal))
    .map(({ passage, facts }) => ({ passage, value: bank.valueOfPassage(passage.ordinal, facts) }))
    .filter(({ value }) => value > 0)
    .sort((a, b) => b.value - a.value)
    .slice(0, PASSAGES_PER_REQUEST);
}

/** The next request: the best open passages of the section with the strongest claim. Null when none is open. */
export function planTurn(surveys: readonly Survey[], openings: Openings): Turn | null {
  const [winner] = surveys
    .map((survey) => {
      const best = bestPassages(survey, openings);
      const values = best.map(({ value }) => value);
      const claim = claimToNextTurn(survey.weight, values, openings.bank.inSection(survey.sectionId));
      return { survey, passages: best.map(({ passage }) => passage), claim };
    })
    .filter(({ passages }) => passages.length > 0)
    .sort((a, b) => b.claim - a.claim);
  if (!winner) return null;

  const { survey, passages } = winner;
  const { request, sent } = requestAbout('questions', survey, passages);
  const carried = passages.filter(({ ordinal }) => sent.includes(ordinal));
  return {
    survey,
    request,
    // A passage too long for any request is still counted as offered, so that it is used up in the end.
    asked: carried.length > 0 ? carried : passages,
  };
}

/**
 * Adds the most valuable of a reply's questions to the bank, and returns them. The built-in writer's
 * surplus can be had again for nothing, but a model's took time to write and is kept if there is room.
 */
export function takeBest(
  bank: QuestionBank,
  sectionId: string,
  offered: readonly CheckedQuestion[],
  room: number,
): CheckedQuestion[] {
  const taken: CheckedQuestion[] = [];
  while (taken.length < room) {
    const [best] = offered
      .filter((question) => bank.wants(question))
      .filter((question) => question.writer === 'model' || taken.length < QUESTIONS_PER_TURN)
      .sort((a, b) => bank.valueOfQuestion(b) - bank.valueOfQuestion(a));
    if (!best) break;
    bank.add(best, sectionId);
    taken.push(best);
  }
  return taken;
}

/**
 * How much a reply counts against each asked passage that gave nothing new. A slow reply may have been
 * cut short, so it says nothing about the passages that the writer did not reach. Still, a reply with
 * nothing new always uses up a passage: that is why the job ends.
 */
export function fruitlessOffers(
  asked: readonly Passage[],
  { fresh, repeats }: Record<'fresh' | 'repeats', readonly CheckedQuestion[]>,
  wasSlow: boolean,
): Map<number, number> {
  const isSourceOf = (questions: readonly CheckedQuestion[], { ordinal }: Passage) =>
    questions.some((question) => question.passageOrdinal === ordinal);
  const strike = (passages: Passage[], times: number) =>
    new Map(passages.map(({ ordinal }) => [ordinal, times]));
  const barren = asked.filter((passage) => !isSourceOf(fresh, passage));
  if (!wasSlow) return strike(barren, fresh.some(({ writer }) => writer === 'model') ? 1 : USED_UP);
  const reached = barren.filter((passage) => isSourceOf(repeats, passage));
  return strike(reached.length > 0 || fresh.length > 0 ? reached : barren.slice(0, 1), USED_UP);
}
