import { type StudyLevel, suitsLevel } from '@/domain/protocol/level';

import { varietyFactor } from './budget';
import type { CheckedQuestion, Question } from './question';
import type { AskableFact } from './survey';

/** What prose is worth beside the facts that code has found, whose importance runs from 0 to 1. */
const PROSE: AskableFact = { key: '', kind: 'prose', subject: null, answer: '', importance: 0.1 };

const stemKey = (stem: string) => stem.toLowerCase().replace(/\s+/g, ' ').trim();

/** Manuals restate a common order, such as a fluid bolus, in section after section. */
const lessonOf = ({ kind, subject, answer }: AskableFact) => `${kind}|${subject}|${answer}`;

class Tally<Key> extends Map<Key, number> {
  of(key: Key): number {
    return this.get(key) ?? 0;
  }
  add(key: Key): void {
    this.set(key, this.of(key) + 1);
  }
}

/** A protocol's questions so far, as they bear on what is worth asking next. */
export class QuestionBank {
  /** Neither flagged nor retired, at any level. This is what the free allowance counts. */
  inUse = 0;
  /** In use, and within the provider's scope. */
  studiable = 0;
  private readonly factKeys = new Set<string>();
  private readonly stems = new Set<string>();
  private readonly bySection = new Tally<string>();
  private readonly byPassage = new Tally<number>();
  private readonly byKind = new Tally<string>();
  private readonly byLesson = new Tally<string>();

  constructor(
    questions: readonly Question[],
    private readonly level: StudyLevel,
    private readonly factsByKey: ReadonlyMap<string, AskableFact>,
  ) {
    for (const question of questions) {
      if (question.retired) continue;
      // Asking again about a flagged question's fact would bring the same question back.
      if (question.flagged) this.remember(question);
      else this.add(question, question.sectionId);
    }
  }

  add(question: CheckedQuestion, sectionId: string): void {
    this.remember(question);
    this.inUse++;
    if (!suitsLevel(question.level, this.level)) return;
    this.studiable++;
    this.bySection.add(sectionId);
    const fact = this.factOf(question);
    this.byKind.add(fact.kind);
    if (fact !== PROSE) this.byLesson.add(lessonOf(fact));
  }

  inSection(sectionId: string): number {
    return this.bySection.of(sectionId);
  }

  /** It suits the provider, and repeats neither a fact nor a stem. */
  wants(question: CheckedQuestion): boolean {
    const repeats = this.factKeys.has(question.factKey) || this.stems.has(stemKey(question.stem));
    return !repeats && suitsLevel(question.level, this.level);
  }

  valueOfQuestion(question: CheckedQuestion): number {
    return this.valueOfFact(this.factOf(question), question.passageOrdinal);
  }

  /** What the passage's best unasked fact is worth: 0 when it is used up. */
  valueOfPassage(ordinal: number, facts: readonly AskableFact[]): number {
    if (facts.length === 0) return this.byPassage.has(ordinal) ? 0 : this.valueOfFact(PROSE, ordinal);
    const unasked = facts.filter((fact) => !this.factKeys.has(fact.key));
    return Math.max(0, ...unasked.map((fact) => this.valueOfFact(fact, ordinal)));
  }

  private valueOfFact(fact: AskableFact, ordinal: number): number {
    const variety = varietyFactor(this.byKind.of(fact.kind), this.studiable);
    const familiarity = this.byPassage.of(ordinal) / 2 + this.byLesson.of(lessonOf(fact));
    return (fact.importance * variety) / (1 + familiarity);
  }

  private factOf(question: CheckedQuestion): AskableFact {
    return this.factsByKey.get(question.factKey) ?? PROSE;
  }

  private remember(question: CheckedQuestion): void {
    this.factKeys.add(question.factKey);
    this.stems.add(stemKey(question.stem));
    this.byPassage.add(question.passageOrdinal);
  }
}
