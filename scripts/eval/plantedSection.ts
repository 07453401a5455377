import type { ContextPassage, SectionContext } from '@/domain/facts/context';

type Line = string | (Partial<ContextPassage> & { text: string });

/** Lines that share a population, a level or headings. */
export function under(shared: Partial<ContextPassage>, ...lines: Line[]): Line[] {
  return lines.map((line) => ({ ...shared, ...(typeof line === 'string' ? { text: line } : line) }));
}

/** A section from lines of text. Two leading spaces nest a line under the one before it. */
export function sectionOf(
  title: string,
  lines: Line[],
  category: SectionContext['category'] = 'Treatment',
): SectionContext {
  const latestAt: number[] = [];
  const passages = lines.map((line, ordinal): ContextPassage => {
    const given = typeof line === 'string' ? { text: line } : line;
    const depth = given.text.search(/\S/) / 2;
    latestAt[depth] = ordinal;
    return {
      ordinal,
      page: 1,
      box: { x: 0.1, y: ordinal / 100, width: 0.8, height: 0.01 },
      isHeading: false,
      parent: latestAt[depth - 1] ?? null,
      headings: [],
      population: 'any',
      level: null,
      conditions: [],
      doubts: [],
      ...given,
      text: given.text.trim(),
    };
  });
  return { title, category, passages };
}
