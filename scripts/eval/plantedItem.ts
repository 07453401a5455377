import type { QuestionItem } from '@/domain/generation/contract';

import type { SectionName } from './plantedSections';

export interface Planted {
  fault: string;
  item: QuestionItem;
}

/** A good item, and copies of it with one fault each. */
export interface Trial {
  section: SectionName;
  good: QuestionItem;
  planted: Planted[];
}

interface Sourced {
  stem: string;
  quote: string;
  page?: number;
}
export interface Choice extends Sourced {
  answer: string;
  wrong: string[];
  computed?: QuestionItem['computed'];
}
export interface Statement extends Sourced {
  truth: boolean;
}

const sourced = ({ stem, quote, page = 1 }: Sourced) =>
  ({
    stem,
    sourceQuote: quote,
    sourcePage: page,
    explanation: 'The protocol says so.',
    writer: 'model',
  }) as const;

export function choice(parts: Choice): QuestionItem {
  const { answer, wrong, computed } = parts;
  return {
    ...sourced(parts),
    type: 'MCQ',
    options: [answer, ...wrong],
    correctIndex: 0,
    ...(computed && { computed }),
  };
}

export function statement(parts: Statement): QuestionItem {
  return {
    ...sourced(parts),
    type: 'TrueFalse',
    options: ['True', 'False'],
    correctIndex: parts.truth ? 0 : 1,
  };
}
