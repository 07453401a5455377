import { scopeOf } from '@/domain/library/scope';
import type { Passage } from '@/domain/protocol/passage';

import {
  folded,
  likeness,
  pairOff,
  type EditionChange,
  type EditionSection,
  type SectionPair,
} from './edition';
import { matchPassages } from './matchPassages';

const REWORDED_LIKENESS = 0.5;
const SAME_SCOPE_BONUS = 0.15;

function change(
  kind: EditionChange['kind'],
  section: EditionSection,
  before?: Passage,
  after?: Passage,
): EditionChange {
  return {
    kind,
    sectionId: kind === 'section-removed' ? null : section.id,
    sectionTitle: section.title,
    page: after?.page ?? (kind === 'section-added' ? section.startPage : null),
    passageOrdinal: after?.ordinal ?? null,
    oldText: before?.text ?? null,
    newText: after?.text ?? null,
    oldScope: before ? scopeOf(before) : null,
    newScope: after ? scopeOf(after) : null,
  };
}

const describe = (passage: Passage) => ({
  passage,
  scope: scopeOf(passage),
  words: new Set(folded(passage.text).split(' ')),
});

function changesWithin(pair: SectionPair): EditionChange[] {
  const matches = matchPassages(pair);
  const same = new Set(matches.values());
  // A changed heading shows in the scope of what stands under it.
  const gone = pair.before.passages.filter((p) => !p.isHeading && !matches.has(p.ordinal)).map(describe);
  const fresh = pair.after.passages.filter((p) => !p.isHeading && !same.has(p)).map(describe);
  const earlier = pairOff(
    fresh,
    gone,
    (a, b) => likeness(a.words, b.words) + (a.scope === b.scope ? SAME_SCOPE_BONUS : 0),
    REWORDED_LIKENESS,
  );
  const reworded = new Set(earlier.values());
  return [
    ...fresh.map((item) => {
      const before = earlier.get(item)?.passage;
      return change(before ? 'changed' : 'added', pair.after, before, item.passage);
    }),
    ...gone.filter((item) => !reworded.has(item)).map((item) => change('removed', pair.after, item.passage)),
  ];
}

/** In the newer edition's order, with dropped sections last. */
export function findChanges(
  before: EditionSection[],
  after: EditionSection[],
  pairs: SectionPair[],
): EditionChange[] {
  const pairOf = new Map(pairs.map((pair) => [pair.after, pair]));
  const continued = new Set(pairs.map((pair) => pair.before));
  return [
    ...after.flatMap((section) => {
      const pair = pairOf.get(section);
      return pair ? changesWithin(pair) : [change('section-added', section)];
    }),
    ...before
      .filter((section) => !continued.has(section))
      .map((section) => change('section-removed', section)),
  ];
}

const figuresIn = (text: string | null): string =>
  (text?.match(/[<>≤≥]|\d+(?:\.\d+)?|\b(?:mc?g|g|m[lL]|kg)\b/g) ?? []).join();

/** A changed figure is what a provider most needs to see; whole sections come next, then wording. */
export function gravestFirst(changes: EditionChange[]): EditionChange[] {
  const rankOf = ({ kind, oldText, newText }: EditionChange): number => {
    if (kind === 'changed') return figuresIn(oldText) === figuresIn(newText) ? 3 : 0;
    return kind.startsWith('section') ? 1 : 2;
  };
  return changes
    .map((change) => ({ change, rank: rankOf(change) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ change }) => change);
}
