import type { PageLayout } from '@/domain/layout/pageLayout';
import { populationOfTitle } from '@/domain/layout/population';
import type { Bookmark } from '@/domain/layout/rawPage';

import type { Listing } from './contents';
import type { PageRole } from './pageRoles';

const LONGEST_NAME = 80;
/** A picture headed "Pediatric Airway" looks like a divider, and must not make all that follows pediatric. */
const NAMES_A_CHAPTER =
  /\b(?:section|chapter|protocols|guidelines|orders|treatments?|emergencies|medications|drugs|formulary|procedures|skills|policies|operations)\b|^[^a-z]*(?:adult|pediatric)s?$/i;

/** For each page, the bookmarks that all of its own, or the last one before it, are filed under. */
function bookmarkedChapters(layouts: PageLayout[]): string[][] {
  let open: Bookmark[] = [];
  return layouts.map(({ bookmarks }) => {
    const paths = [...bookmarks]
      .sort((a, b) => a.order - b.order)
      .map((mark) => {
        // After a gap in the outline, the missing bookmark may have opened another chapter.
        const follows = mark.order === (open.at(-1)?.order ?? -1) + 1;
        return (open = [...open.filter((other) => follows && other.depth < mark.depth), mark]);
      });
    return open
      .slice(0, Math.min(2, open.length - 1))
      .filter((mark) => paths.every((path) => path.includes(mark)))
      .map((mark) => mark.title);
  });
}

/** "Adult Cardiac": as a parent bookmark or a heading in the contents, though not as a page's title. */
const NAMES_A_GROUP =
  /^[^a-z]*(?:adult|pediatric) (?:cardiac|medical|trauma|general|respiratory|care|[AB]LS)$/i;
const isChapter = (name: string): boolean => name.length <= LONGEST_NAME && NAMES_A_CHAPTER.test(name);

/** The first pages of what the contents list under a heading for adults or for children, with that heading. */
function listedChapters(entries: Listing[]): Map<number, string> {
  const chapters = new Map<number, string>();
  let open: { head: Listing; entryStyle: string | undefined } | undefined;
  entries.forEach((entry, at) => {
    const entryStyle = entries[at + 1]?.style;
    if (entry.style === open?.entryStyle && entry.page !== null)
      return void chapters.set(entry.page, open!.head.title);
    const isHead =
      (entry.style !== entryStyle || entry.page === null) &&
      populationOfTitle(entry.title) !== 'any' &&
      (isChapter(entry.title) || NAMES_A_GROUP.test(entry.title));
    open = isHead ? { head: entry, entryStyle } : undefined;
  });
  return chapters;
}

function displayText({ lines }: PageLayout): string {
  const largest = Math.max(...lines.map((line) => line.size));
  return lines.flatMap((line) => (line.size > largest * 0.7 ? line.text : [])).join(' ');
}

/** The names of the chapters that each page lies in, from bookmarks, the contents and divider pages. */
export function findChapters(layouts: PageLayout[], roles: PageRole[], contents: Listing[]): string[][] {
  const listed = listedChapters(contents);
  // A lone divider says nothing of where its chapter ends.
  const usesDividers = roles.filter((role) => role === 'divider').length > 1;
  // A book for adults alone, or for children alone, may say so only on its cover.
  const cover = roles[0] === 'front' ? displayText(layouts[0]!) : '';
  let chapter = populationOfTitle(cover) === 'any' ? '' : cover;
  return bookmarkedChapters(layouts).map((bookmarked, index) => {
    if (roles[index] === 'divider') chapter = usesDividers ? displayText(layouts[index]!) : '';
    const outlined = [...bookmarked, listed.get(index + 1) ?? ''].filter(
      (name) => isChapter(name) || NAMES_A_GROUP.test(name),
    );
    return isChapter(chapter) ? [...outlined, chapter] : outlined;
  });
}
