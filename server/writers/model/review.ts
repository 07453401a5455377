import type { Fact } from '@/domain/facts/fact';
import { withSafeDoses } from '@/domain/facts/quantity';
import type { SectionFacts } from '@/domain/facts/readSection';
import { squeezed } from '@/domain/facts/words';

import type { Task } from './chatModel';
import { answerBlind } from './tasks';

/** The model, within one request. */
export interface Session {
  section: SectionFacts;
  ask<Input, Reply>(task: Task<Input, Reply>, input: Input): Promise<Reply | null>;
}

/** Why a try was dropped. */
export interface Dropped {
  reason: string;
}

export const MALFORMED: Dropped = { reason: 'The reply is not of the shape asked for' };
export const BLIND_DISAGREES: Dropped = { reason: 'The blind pass does not agree' };

const LONGEST_TEXT = 480;
/** Links, markup, blanks, other scripts' letters, and talk of the prompt itself. */
const NOT_PROSE =
  /https?:|www\.|\w\.(?:com|org|net)\b|@|[{}`_*|\\\p{C}]|<\/?[a-z]|[^\P{L}\p{sc=Latin}µμ]|\b(?:passage|blank|JSON|veltorin|doraxine)\b/iu;

/** A model's words, with doses written safely. Null if they are not plain prose. */
export function tidied(text: string): string | null {
  const tidy = squeezed(text);
  return tidy && tidy.length <= LONGEST_TEXT && !NOT_PROSE.test(tidy) ? withSafeDoses(tidy) : null;
}

/** Null unless it asks exactly one thing, and asks it last. */
export function tidiedQuestion(text: string): string | null {
  const question = tidied(text);
  return question && /^[^?]+\?$/.test(question) ? question : null;
}

/** A fresh prompt sees the source and the options, but not which is meant to be right. */
export async function blindPassAgrees(
  { ask, section }: Session,
  { passage }: Pick<Fact, 'passage'>,
  item: { question: string; options: string[]; right: number; quote: string },
): Promise<boolean> {
  const leads = section.placed.find((placed) => placed.passage === passage)?.leads ?? [];
  const over = [
    section.context.title,
    ...passage.headings,
    ...passage.conditions,
    ...leads.map(({ text }) => text),
  ];
  const source = [...new Set(over.filter((text) => !item.quote.includes(text))), item.quote].join(' > ');
  const reply = await ask(answerBlind, { question: item.question, options: item.options, source });
  return reply !== null && reply.answer === item.options[item.right];
}
