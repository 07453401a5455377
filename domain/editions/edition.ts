import type { SectionContext } from '@/domain/facts/context';
import type { Section } from '@/domain/protocol/model';
import type { Passage } from '@/domain/protocol/passage';

export interface EditionSection extends Section {
  passages: Passage[];
}

/** One section in both editions. */
export interface SectionPair {
  before: EditionSection;
  after: EditionSection;
}

export interface EditionChange {
  kind: 'changed' | 'added' | 'removed' | 'section-added' | 'section-removed';
  /** These three are of the newer edition, and null for what it no longer has. */
  sectionId: string | null;
  page: number | null;
  passageOrdinal: number | null;
  sectionTitle: string;
  oldText: string | null;
  newText: string | null;
  /** What the text stands under. */
  oldScope: string | null;
  newScope: string | null;
}

export function contextOf({ extractedTitle, category, passages }: EditionSection): SectionContext {
  return { title: extractedTitle, category, passages };
}

/** Case and spacing change when a manual is laid out again; they do not change a rule. */
export const folded = (text: string): string => text.toLowerCase().replace(/\s+/g, ' ').trim();

/** From 0 to 1: twice what two sets share, over their sizes. */
export function likeness(a: ReadonlySet<string>, b: ReadonlySet<string>): number {
  let shared = 0;
  for (const item of a) if (b.has(item)) shared += 1;
  return shared && (2 * shared) / (a.size + b.size);
}

/** Pairs off the best-scoring candidates first, each at most once. Equal scores keep their order. */
export function pairOff<A, B>(
  firsts: readonly A[],
  seconds: readonly B[],
  score: (a: A, b: B) => number,
  atLeast: number,
): Map<A, B> {
  const candidates: { a: A; b: B; value: number }[] = [];
  for (const a of firsts) {
    for (const b of seconds) {
      const value = score(a, b);
      if (value >= atLeast) candidates.push({ a, b, value });
    }
  }
  const pairs = new Map<A, B>();
  const taken = new Set<B>();
  for (const { a, b } of candidates.sort((x, y) => y.value - x.value)) {
    if (pairs.has(a) || taken.has(b)) continue;
    pairs.set(a, b);
    taken.add(b);
  }
  return pairs;
}
