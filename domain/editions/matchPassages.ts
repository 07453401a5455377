import { scopeOf } from '@/domain/library/scope';
import type { Passage } from '@/domain/protocol/passage';

import { folded, type SectionPair } from './edition';

function keyed(passages: Passage[]): { passage: Passage; key: string }[] {
  return passages.map((passage) => ({
    passage,
    key: JSON.stringify([folded(passage.text), folded(scopeOf(passage)), passage.population, passage.level]),
  }));
}

/** For each old ordinal, the passage that says the same under the same headings. Repeats pair in order. */
export function matchPassages({ before, after }: SectionPair): Map<number, Passage> {
  const waiting = new Map<string, Passage[]>();
  for (const { passage, key } of keyed(after.passages))
    waiting.set(key, [...(waiting.get(key) ?? []), passage]);
  const matches = new Map<number, Passage>();
  for (const { passage, key } of keyed(before.passages)) {
    const twin = waiting.get(key)?.shift();
    if (twin) matches.set(passage.ordinal, twin);
  }
  return matches;
}

/** The bullets above a passage, itself, and those below it: a cap or a condition is often one of these. */
export function familyOf(passage: Passage, passages: Passage[]): Passage[] {
  const family = new Set([passage.ordinal]);
  for (const other of passages)
    if (other.parent !== null && family.has(other.parent)) family.add(other.ordinal);
  let parent = passage.parent;
  for (const other of [...passages].reverse()) {
    if (other.ordinal !== parent) continue;
    family.add(other.ordinal);
    parent = other.parent;
  }
  return passages.filter((other) => family.has(other.ordinal));
}
