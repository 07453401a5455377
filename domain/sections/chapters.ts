import type { PageLayout } from '@/domain/layout/pageLayout';
import type { Bookmark } from '@/domain/layout/rawPage';

import type { PageRole } from './pageRoles';

/** For each page, the bookmarks that its own bookmark, or the last one before it, is filed under. */
function bookmarkedChapters(layouts: PageLayout[]): string[][] {
  let open: Bookmark[] = [];
  return layouts.map(({ bookmarks }) => {
    let chapters: Bookmark[] | undefined;
    for (const mark of [...bookmarks].sort((a, b) => a.order - b.order)) {
      // After a gap in the outline, the missing bookmark may have opened another chapter.
      const follows = mark.order === (open.at(-1)?.order ?? -1) + 1;
      open = [...open.filter((other) => follows && other.depth < mark.depth), mark];
      chapters = open.slice(0, -1).filter((other) => other.depth < 2);
    }
    return (chapters ?? open.slice(0, -1)).map((mark) => mark.title);
  });
}

/** The names of the chapters that each page lies in, from bookmarks and divider pages. */
export function findChapters(layouts: PageLayout[], roles: PageRole[]): string[][] {
  // A lone divider says nothing of where its chapter ends.
  const usesDividers = roles.filter((role) => role === 'divider').length > 1;
  let divider: string[] = [];
  return bookmarkedChapters(layouts).map((bookmarked, index) => {
    const { lines } = layouts[index]!;
    if (usesDividers && roles[index] === 'divider') {
      const largest = Math.max(...lines.map((line) => line.size));
      divider = [lines.flatMap((line) => (line.size > largest * 0.7 ? line.text : [])).join(' ')];
    }
    return [...bookmarked, ...divider].filter((name) => name.length <= 60);
  });
}
