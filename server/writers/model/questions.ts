import { checkQuestion } from '@/domain/checks/checkQuestion';
import type { Fact } from '@/domain/facts/fact';
import { findFacts } from '@/domain/facts/findFacts';
import { isAboutOrder, type SectionFacts } from '@/domain/facts/readSection';
import type { QuestionItem } from '@/domain/generation/contract';
import type { Random } from '@/domain/random';
import { draftQuestions } from '@/domain/writing/writeQuestions';

import { caseOf, TOPICS } from './briefs';
import { driftFrom } from './drift';
import {
  BLIND_DISAGREES,
  blindPassAgrees,
  MALFORMED,
  tidiedQuestion,
  type Dropped,
  type Session,
} from './review';
import { askAboutFact } from './tasks';

/** The server remembers nothing, so a passage that is sent again must not always give the same fact first. */
const IMPORTANCE_JITTER = 0.4;
/** Time may run out, so a passage's second fact waits behind most other passages' first. */
const SAME_PASSAGE_PENALTY = 0.3;

/** A fact, with options, a quote and any sum that are known to pass the checks. Only its question is missing. */
export interface Opening {
  fact: Fact;
  worked: QuestionItem;
}

export function* openingsIn(section: SectionFacts, random: Random): Generator<Opening> {
  const ranked = findFacts(section.context)
    .filter(({ kind }) => kind in TOPICS)
    .map((fact) => ({ fact, rank: fact.importance + IMPORTANCE_JITTER * random() }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ fact, rank }, index, all) => {
      const ahead = all.slice(0, index).filter((other) => other.fact.passage === fact.passage);
      return { fact, rank: rank - SAME_PASSAGE_PENALTY * ahead.length };
    })
    .sort((a, b) => b.rank - a.rank);
  for (const { fact } of ranked) {
    const worked = draftQuestions(fact, section).find((draft) => {
      const check = draft.type === 'MCQ' && checkQuestion(draft, section.context);
      return check && check.ok && check.question.factKey === fact.key;
    });
    if (worked) yield { fact, worked };
  }
}

export async function writeOnFact(
  session: Session,
  { fact, worked }: Opening,
  fix?: string,
): Promise<QuestionItem | Dropped> {
  const { section } = session;
  const topic = TOPICS[fact.kind]?.(fact, section);
  const given = caseOf(fact, section, isAboutOrder(fact) ? worked.stem : '');
  const reply = topic && (await session.ask(askAboutFact, { ...given, ...topic, fix }));
  const stem = reply && tidiedQuestion(reply.question);
  if (!stem) return MALFORMED;

  const item: QuestionItem = { ...worked, stem, writer: 'model' };
  const check = checkQuestion(item, section.context);
  if (!check.ok) return { reason: check.reason };
  const drift = driftFrom({ ...given, ...topic }, stem, section);
  if (drift) return drift;
  if (check.question.factKey !== fact.key) return { reason: 'The question is about another fact' };
  // Code can tell that a reworded line keeps its words, but not that it keeps its sense.
  if (check.settled && !topic?.passage) return item;
  const blind = { question: stem, options: item.options, right: item.correctIndex, quote: item.sourceQuote };
  return (await blindPassAgrees(session, fact, blind)) ? item : BLIND_DISAGREES;
}
