import type { PageLayout } from '@/domain/layout/pageLayout';

import { listing, readEntries, toPhysicalPages, type Listing } from './contents';
import type { Heading } from './headings';
import type { PageRole } from './pageRoles';
import type { Listings } from './titleScore';

const MOST_ENTRIES_PER_WORD = 40;
const MOST_BOOKMARKS_PER_PAGE = 2.5;
const FILE_NAME_TAIL =
  /(?:[ _-]+(?:template|final|\d{1,4}[.-]\d{1,2}[.-]\d{1,4}))*(?:\.(?:pdf|docx?|vsdx?))?$/i;

/**
 * Word turns every styled paragraph into a bookmark, so an outline is read only down to the depth
 * at which it outnumbers the pages.
 */
function soundBookmarks(layouts: PageLayout[]): Listing[] {
  const bookmarks = layouts.flatMap(({ bookmarks: own, pageNumber }) =>
    own.map((mark) => ({ ...mark, pageNumber })),
  );
  let depth = 0;
  const countTo = (deepest: number): number => bookmarks.filter((mark) => mark.depth <= deepest).length;
  while (depth < 3 && countTo(depth + 1) <= layouts.length * MOST_BOOKMARKS_PER_PAGE) depth += 1;
  return bookmarks
    .filter((mark) => mark.depth <= depth)
    .map((mark) =>
      listing(mark.title.slice(0, 200).replace(FILE_NAME_TAIL, '').replace(/_/g, ' '), mark.pageNumber),
    );
}

/** The titles that the document's contents and bookmarks give. */
export function findListings(
  layouts: PageLayout[],
  roles: PageRole[],
  headings: Heading[][],
): Listings & { printed: Listing[] } {
  const printed = layouts.flatMap((layout, index) =>
    roles[index] === 'contents' ? readEntries(layout) : [],
  );
  const entries = toPhysicalPages(printed, headings);
  const listings: Listings = { byPage: new Map(), byWord: new Map() };
  for (const entry of [...entries, ...soundBookmarks(layouts)]) {
    if (entry.page !== null)
      listings.byPage.set(entry.page, [...(listings.byPage.get(entry.page) ?? []), entry]);
  }
  for (const entry of entries) {
    for (const word of entry.words) {
      const sharing = listings.byWord.get(word) ?? [];
      if (sharing.length < MOST_ENTRIES_PER_WORD) listings.byWord.set(word, [...sharing, entry]);
    }
  }
  return { ...listings, printed: entries };
}
