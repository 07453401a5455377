import type { CheckedQuestion } from '@/domain/generation/question';
import { saveQuestions } from '@/repositories/questions';
import type { Database } from '@/services/database/database';

let made = 0;

/** A question unlike any made before. Its right answer is the first option. */
export function aQuestion(overrides: Partial<CheckedQuestion> = {}): CheckedQuestion {
  const dose = ++made;
  return {
    type: 'MCQ',
    stem: `What is the adult dose of test drug ${dose}?`,
    options: [dose, dose * 2, dose * 3, dose * 4].map((amount) => `${amount} mg`),
    correctIndex: 0,
    explanation: `The protocol gives ${dose} mg.`,
    writer: 'built-in',
    sourcePage: 1,
    sourceQuote: `Test drug ${dose}: ${dose} mg IV`,
    factKey: `test drug ${dose}|dose`,
    passageOrdinal: 0,
    level: null,
    population: 'adult',
    headings: ['Adults'],
    boxes: [{ x: 0.1, y: 0.2, width: 0.5, height: 0.02 }],
    ...overrides,
  };
}

export function seedQuestions(
  db: Database,
  section: { id: string; protocolId: string },
  count: number,
  overrides: Partial<CheckedQuestion> = {},
) {
  const questions = Array.from({ length: count }, () => aQuestion(overrides));
  const place = { protocolId: section.protocolId, sectionId: section.id, now: new Date() };
  return db.write((tx) => saveQuestions(tx, place, questions));
}
