import type { QuestionItem } from '@/domain/generation/contract';
import { seededRandom, shuffled } from '@/domain/random';

/** What a judge needs in order to hold a question against its page. */
export type SampledQuestion = { file: string } & Pick<
  QuestionItem,
  'sourcePage' | 'stem' | 'options' | 'correctIndex' | 'explanation' | 'sourceQuote' | 'computed'
>;

export function forJudging(file: string, question: Omit<SampledQuestion, 'file'>): SampledQuestion {
  const { sourcePage, stem, options, correctIndex, explanation, sourceQuote, computed } = question;
  return { file, sourcePage, stem, options, correctIndex, explanation, sourceQuote, computed };
}

/** A random draw, put in page order so that a judge opens each page once. */
export function drawSample(
  questions: readonly SampledQuestion[],
  size: number,
  seed: string,
): SampledQuestion[] {
  return shuffled(questions, seededRandom(seed))
    .slice(0, size)
    .sort((a, b) => a.file.localeCompare(b.file) || a.sourcePage - b.sourcePage);
}
