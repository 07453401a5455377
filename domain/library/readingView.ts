import type { Doubt, Passage, Population } from '@/domain/protocol/passage';

import { scopeOf } from './scope';

export interface ReadingLine {
  ordinal: number;
  text: string;
  isHeading: boolean;
  depth: number;
  /** Set on the first line of a run that stands under the same headings. */
  scope: string | null;
  population: Population;
  /** Why this line must be checked against the page. */
  warning: string | null;
}

export interface ReadingPage {
  page: number;
  lines: ReadingLine[];
}

/** The gravest first. */
const WARNINGS: [Doubt, string][] = [
  ['unadopted', 'An option that is not ticked on the page'],
  ['number', 'A figure may be misread: check the page'],
  ['garbled', 'Not read clearly: check the page'],
  ['population', 'The page shows whether this is for adults or children'],
  ['flow', 'The page’s layout shows when this applies'],
  ['level', 'No words on the page say who may do this'],
];
/** These are about one line. The others are about a whole block, and are said once for it. */
const OF_ONE_LINE: Doubt[] = ['unadopted', 'number', 'garbled'];
const MAX_DEPTH = 3;
const NO_SCOPE = 'General';

export function warningOf({ doubts }: Passage): string | null {
  return WARNINGS.find(([kind]) => doubts.includes(kind))?.[1] ?? null;
}

/** Columns become one column here, so every run of lines says again what it stood under. */
export function layOutForReading(passages: readonly Passage[]): ReadingPage[] {
  const restated = new Set(
    passages.flatMap((p) => (p.isHeading ? [] : p.headings.map((h) => `${p.page} ${h}`))),
  );
  const lineages = new Map<number | null, Passage[]>();
  const pages: ReadingPage[] = [];
  let lastScope = '';
  let lastWarning: string | null = null;
  for (const passage of passages) {
    const { ordinal, page, text, isHeading, population } = passage;
    if (isHeading && [text, text.replace(/:$/, '')].some((form) => restated.has(`${page} ${form}`))) continue;
    if (pages[pages.length - 1]?.page !== page) {
      pages.push({ page, lines: [] });
      [lastScope, lastWarning] = ['', null];
    }
    const above = lineages.get(passage.parent) ?? [];
    lineages.set(ordinal, [...above, passage]);
    const depth = Math.min(MAX_DEPTH, above.length);
    // A condition that the line, or a bullet above it, already states is not said twice.
    const inView = [...above, passage].filter((line) => line.page === page);
    const conditions = passage.conditions.filter(
      (words) => !inView.some((line) => line.text.includes(words)),
    );
    const scope = isHeading ? '' : scopeOf({ ...passage, conditions });
    const opensRun = !isHeading && scope !== lastScope;
    const warning = warningOf(passage);
    const warns =
      opensRun || warning !== lastWarning || passage.doubts.some((kind) => OF_ONE_LINE.includes(kind));
    pages[pages.length - 1]!.lines.push({
      ...{ ordinal, text, isHeading, depth, population },
      scope: opensRun ? scope || NO_SCOPE : null,
      warning: warns ? warning : null,
    });
    [lastScope, lastWarning] = [scope, warning];
  }
  return pages;
}
