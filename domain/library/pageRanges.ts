import type { FoundSection } from '@/domain/protocol/model';

export type PageRange = [first: number, last: number];

/** Of ascending page numbers. */
export function pageRanges(pages: readonly number[]): PageRange[] {
  const ranges: PageRange[] = [];
  for (const page of pages) {
    const last = ranges[ranges.length - 1];
    if (last && page <= last[1] + 1) last[1] = page;
    else ranges.push([page, page]);
  }
  return ranges;
}

export const describePages = (first: number, last: number): string =>
  first === last ? `p. ${first}` : `pp. ${first}–${last}`;

export function pagesOutside(sections: readonly FoundSection[], pageCount: number): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1).filter(
    (page) => !sections.some(({ startPage, endPage }) => startPage <= page && page <= endPage),
  );
}
