import { findQuantities, isDose } from '@/domain/facts/quantity';
import type { PageLayout } from '@/domain/layout/pageLayout';

import { hasLeaders, readEntries } from './contents';
import type { Heading, Headings } from './headings';
import { CONTENTS_TITLE, HOUSEKEEPING_TITLE, LEFT_BLANK, PAPERWORK } from './vocabulary';

/** Only `study` pages belong to sections. */
export type PageRole = 'study' | 'front' | 'contents' | 'housekeeping' | 'divider' | 'blank';

const LAST_PAGE_OF_FRONT = 10;
const MOST_WORDS_ON_COVER = 90;
const MOST_WORDS_ON_DIVIDER = 14;

const givesDose = ({ lines }: PageLayout): boolean =>
  lines.some((line) => findQuantities(line.text).some(isDose));

/** The words of a page that are its own: not running lines, dates or page numbers. */
function countOwnWords({ lines }: PageLayout, headings: Heading[], enough: number): number {
  const running = new Set(
    headings.filter((heading) => heading.pages > 3).flatMap((heading) => heading.lines),
  );
  let words = 0;
  for (let index = 0; index < lines.length && words < enough; index += 1) {
    const { text } = lines[index]!;
    if (!running.has(index) && !PAPERWORK.test(text)) words += text.match(/\p{L}{2,}/gu)?.length ?? 0;
  }
  return words;
}

/** Whether most of a page's lines are titles that are printed at the head of other pages. */
function listsTitles(layout: PageLayout, headPages: Map<string, number[]>, fewest: number): boolean {
  if (layout.lines.filter((line) => line.text.length > 50 && /[a-z][.,;]( |$)/.test(line.text)).length > 4)
    return false;
  const entries = readEntries(layout);
  const elsewhere = entries.filter(({ key }) => headPages.get(key)?.some((page) => page > layout.pageNumber));
  return elsewhere.length >= fewest && elsewhere.length >= entries.length * 0.4;
}

function indexHeads(byPage: Heading[][]): Map<string, number[]> {
  const headPages = new Map<string, number[]>();
  for (const { key, page, zone, runs, pages } of byPage.flat()) {
    if (zone === 'head' && runs <= 4 && pages <= 15)
      headPages.set(key, [...(headPages.get(key) ?? []), page]);
  }
  return headPages;
}

export function findPageRoles(layouts: PageLayout[], { byPage, bodySize }: Headings): PageRole[] {
  const headPages = indexHeads(byPage);
  const roles: PageRole[] = [];
  layouts.forEach((layout, index) => {
    const headings = byPage[index]!;
    const previous = roles[index - 1];
    const titled = (pattern: RegExp): boolean =>
      headings.some(
        (heading) =>
          heading.zone === 'head' &&
          heading.runs <= 3 &&
          (heading.bold || heading.centred || heading.size > bodySize) &&
          pattern.test(heading.title),
      );
    const words = countOwnWords(layout, headings, MOST_WORDS_ON_COVER);
    const isDisplay = headings.some((heading) => heading.size >= bodySize * 1.4 && heading.zone === 'body');
    const mayList = index < LAST_PAGE_OF_FRONT || previous !== 'study';
    const mayBeCover = layouts.length > 3 && (index === 0 || previous === 'front');

    if (layout.lines.length === 0) roles.push('blank');
    else if (words <= MOST_WORDS_ON_DIVIDER && layout.lines.some((line) => LEFT_BLANK.test(line.text)))
      roles.push('blank');
    else if (hasLeaders(layout) && !givesDose(layout)) roles.push('contents');
    else if (
      (titled(CONTENTS_TITLE) ||
        (mayList && listsTitles(layout, headPages, previous === 'contents' ? 1 : 4))) &&
      !givesDose(layout)
    )
      roles.push('contents');
    else if (titled(HOUSEKEEPING_TITLE)) roles.push('housekeeping');
    else if (mayBeCover && words < MOST_WORDS_ON_COVER && isDisplay && !givesDose(layout))
      roles.push('front');
    else if (
      layouts.length > 3 &&
      words <= MOST_WORDS_ON_DIVIDER &&
      layout.lines.length <= MOST_WORDS_ON_DIVIDER &&
      isDisplay &&
      !givesDose(layout)
    )
      roles.push('divider');
    else roles.push('study');
  });

  // Letters and signatures come between the cover and the contents.
  const contents = roles.indexOf('contents');
  if (contents < LAST_PAGE_OF_FRONT && contents < layouts.length / 4) {
    for (let index = 0; index < contents; index += 1) if (!givesDose(layouts[index]!)) roles[index] = 'front';
  }
  // Better a cover to study than a file with nothing in it.
  return roles.includes('study') ? roles : roles.map((role) => (role === 'blank' ? role : 'study'));
}
