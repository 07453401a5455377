import type { Line, PageLayout } from '@/domain/layout/pageLayout';
import { findSections } from '@/domain/sections/findSections';

/** A line set under the one before it, unless `top` is given. With `beside` it shares that line's row. */
export type Typed = Partial<Line> & { text: string; beside?: true };

export const title = (text: string, size = 18): Typed => ({ text, size, bold: true });
export const subhead = (text: string, size = 11): Typed => ({ text, size, bold: true });
export const header = (text: string): Typed => ({ text, size: 10, centred: true });
export const footer = (text: string): Typed => ({ text, size: 8, top: 760 });
export const bullet = (text: string): Typed => ({ text, marker: '•' });

export const prose = (count = 8): Typed[] =>
  Array.from({ length: count }, (_, index) => ({
    text: `Keep the patient warm and still, and write down finding ${index + 1} on the way to the hospital.`,
  }));

export function typeset(...pages: Typed[][]): PageLayout[] {
  return pages.map((typed, index) => {
    let [top, next] = [0, 30];
    const lines = typed.map(({ beside, ...line }): Line => {
      const size = line.size ?? 11;
      top = line.top ?? (beside ? top : next);
      next = top + size * (line.wraps ? 2 : 1) + (line.bold && size > 11 ? 10 : 9);
      const left = line.left ?? (beside ? 520 : 60);
      return { left, right: left + line.text.length * size * 0.45, ...line, top, bottom: top + size, size };
    });
    const body = lines.map((_, line) => line);
    return {
      pageNumber: index + 1,
      source: 'Embedded',
      width: 612,
      height: 792,
      turn: 0,
      bookmarks: [],
      lines,
      body,
    };
  });
}

export const sectionsIn = (layouts: PageLayout[]) =>
  findSections(layouts).flatMap(({ section }) => section ?? []);

export const outline = (layouts: PageLayout[]) =>
  sectionsIn(layouts).map((section) => `${section.startPage}-${section.endPage} ${section.title}`);

export const AGENCY = header('Heron County EMS Agency');
export const protocol = (name: string): Typed[] => [AGENCY, title(name), ...prose()];
