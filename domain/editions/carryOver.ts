import { checkQuestion } from '@/domain/checks/checkQuestion';
import { checkScenario } from '@/domain/checks/checkScenario';
import type { ScenarioItem } from '@/domain/generation/contract';
import type { Question } from '@/domain/generation/question';
import type { Passage } from '@/domain/protocol/passage';

import { contextOf, type SectionPair } from './edition';
import { familyOf, matchPassages } from './matchPassages';
import { titleWords } from './matchSections';

type Matches = Map<number, Passage>;

/** Whether `after` holds exactly what `before` held, in the same order. */
function isUnchanged(before: Passage[], after: Passage[], matches: Matches): boolean {
  return (
    before.length === after.length && before.every((p, index) => matches.get(p.ordinal) === after[index])
  );
}

/** A stem names its section, so under another title it may be about another patient. */
const keepsTitle = (pair: SectionPair): boolean => titleWords(pair.before) === titleWords(pair.after);

function carryQuestion(question: Question, pair: SectionPair, matches: Matches): Question | null {
  const { before, after } = pair;
  const was = before.passages.find((passage) => passage.ordinal === question.passageOrdinal);
  const now = matches.get(question.passageOrdinal);
  if (!was || !now) return null;
  if (!isUnchanged(familyOf(was, before.passages), familyOf(now, after.passages), matches)) return null;

  const sourcePage = question.sourcePage + now.page - was.page;
  const verdict = checkQuestion({ ...question, sourcePage }, contextOf(after));
  if (!verdict.ok) return null;
  const { passageOrdinal, population, level } = verdict.question;
  if (passageOrdinal !== now.ordinal || population !== question.population || level !== question.level) {
    return null;
  }
  // What code cannot settle was judged by a model against the old section, so all of that must still stand.
  if (!verdict.settled && !isUnchanged(before.passages, after.passages, matches)) return null;
  // Stored answers point at options by their place, so only where it stands is taken from the check.
  const { factKey, headings, boxes } = verdict.question;
  return {
    ...question,
    ...{ sourcePage, passageOrdinal, factKey, headings, boxes },
    protocolId: after.protocolId,
    sectionId: after.id,
  };
}

/** The section's questions that still hold, as they stand in the newer edition. */
export function carryQuestions(questions: Question[], pair: SectionPair): Question[] {
  if (questions.length === 0 || !keepsTitle(pair)) return [];
  const matches = matchPassages(pair);
  return questions.flatMap((question) => (!question.retired && carryQuestion(question, pair, matches)) || []);
}

/** A scenario's patient was fitted to the whole section, so it is kept only if none of that changed. */
export function carryScenario<Stored extends ScenarioItem>(
  scenario: Stored,
  pair: SectionPair,
): Stored | null {
  const { before, after } = pair;
  if (!keepsTitle(pair) || !isUnchanged(before.passages, after.passages, matchPassages(pair))) return null;
  const shift = after.startPage - before.startPage;
  const stages = scenario.stages.map((stage) => ({ ...stage, sourcePage: stage.sourcePage + shift }));
  const moved = { ...scenario, stages };
  return checkScenario(moved, contextOf(after)).ok ? moved : null;
}
