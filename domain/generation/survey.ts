import type { SectionContext } from '@/domain/facts/context';
import { type Fact, findFacts } from '@/domain/facts/findFacts';
import { type PageLevel, type StudyLevel, suitsLevel } from '@/domain/protocol/level';
import type { Section } from '@/domain/protocol/model';
import type { Passage } from '@/domain/protocol/passage';

import { sectionWeight } from './budget';

export type AskableFact = Pick<Fact, 'key' | 'subject' | 'answer' | 'importance'> & { kind: string };

export interface Candidate {
  passage: Passage;
  /** Empty for prose in which code finds no fact, though a model may. */
  facts: AskableFact[];
}

/** What one section offers to one provider level. */
export interface Survey {
  sectionId: string;
  weight: number;
  /** The whole stored section, which every reply is checked against. */
  context: SectionContext;
  /** The passages that may leave the device. */
  sendable: Passage[];
  candidates: Candidate[];
}

const MAX_TITLE_CHARACTERS = 300;
const MIN_PROSE_WORDS = 5;

/** The title as printed: what the user typed in its place stays on the device. */
export function sectionContext(section: Section, passages: Passage[]): SectionContext {
  const title = section.extractedTitle.trim().slice(0, MAX_TITLE_CHARACTERS) || section.category;
  return { title, category: section.category, passages };
}

/** Passages within the provider's scope, each with the bullets that it is nested under. */
export function passagesForLevel(passages: readonly Passage[], level: StudyLevel): Passage[] {
  const parents = new Set<number | null>();
  const kept: Passage[] = [];
  for (const passage of [...passages].reverse()) {
    if (!suitsLevel(passage.level, level) && !parents.has(passage.ordinal)) continue;
    parents.add(passage.parent);
    kept.push(passage);
  }
  return kept.reverse();
}

const isPlainProse = (passage: Passage) =>
  !passage.isHeading && passage.doubts.length === 0 && passage.text.split(' ').length >= MIN_PROSE_WORDS;

/** With `above`, it offers only what that narrower level leaves out. */
export function surveySection(
  section: Section,
  passages: Passage[],
  level: StudyLevel,
  above?: StudyLevel,
): Survey {
  const isWanted = (material: { level: PageLevel | null }) =>
    suitsLevel(material.level, level) && !(above && suitsLevel(material.level, above));
  const context = sectionContext(section, passages);
  const allFacts = findFacts(context);
  const candidates = passages
    .filter((passage) => suitsLevel(passage.level, level))
    .flatMap((passage) => {
      const found = allFacts.filter((fact) => fact.passageOrdinal === passage.ordinal);
      const facts = found.filter(isWanted);
      const isOffered = found.length > 0 ? facts.length > 0 : isWanted(passage) && isPlainProse(passage);
      return isOffered ? { passage, facts } : [];
    });
  return {
    sectionId: section.id,
    weight: sectionWeight(context.title, context.category),
    context,
    sendable: passagesForLevel(passages, level),
    candidates,
  };
}
