import { printedText, type Line, type PageLayout } from '@/domain/layout/pageLayout';
import { boundsOf, overlapX, type Rect } from '@/domain/layout/rect';

import { bareTitle, titleKey, titleWords } from './titleText';
import { ORGANISATION, PAPERWORK } from './vocabulary';

/** A few lines in one style that might be a title. */
export interface Heading extends Rect {
  page: number;
  /** Its lines, as indexes into the page's. */
  lines: number[];
  printed: string;
  title: string;
  key: string;
  words: Set<string>;
  size: number;
  bold: boolean;
  centred: boolean;
  underlined: boolean;
  sideways: boolean;
  /** `head` is above the page's running text, and `foot` in its bottom margin. */
  zone: 'head' | 'body' | 'foot';
  /** Running text comes before it on its page. */
  underText: boolean;
  /** How many pages print it, and in how many unbroken runs. */
  pages: number;
  runs: number;
}

export interface Headings {
  bodySize: number;
  byPage: Heading[][];
}

const LONGEST_TITLE = 150;
const MOST_LINES = 3;
const HEAD_SHARE = 0.3;
const FOOT_SHARE = 0.86;

/** The size in which most of the characters are set. */
export function findBodySize(layouts: PageLayout[]): number {
  const characters = new Map<number, number>();
  for (const { lines } of layouts) {
    for (const { size, text } of lines) characters.set(size, (characters.get(size) ?? 0) + text.length);
  }
  return [...characters].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 10;
}

const isBulleted = (line: Line): boolean => !!line.marker && !/\d|^[IVX]+\./.test(line.marker);

const isProse = (line: Line, bodySize: number): boolean =>
  line.size < bodySize * 1.15 &&
  line.size > bodySize * 0.8 &&
  (isBulleted(line) ||
    (!line.bold &&
      !line.centred &&
      (line.text.length > 60 || /[a-z]{3}\.$/.test(line.text)) &&
      !PAPERWORK.test(line.text)));

/** Where the running text starts: at the second line that is plainly part of it. */
function headBottom({ lines, height }: PageLayout, bodySize: number): number {
  const tops = lines
    .filter((line) => line.top > height * 0.06 && line.top < height * HEAD_SHARE && isProse(line, bodySize))
    .map((line) => line.top)
    .sort((a, b) => a - b);
  return Math.min(height * HEAD_SHARE, tops[1] ?? Infinity);
}

interface Presence {
  pages: number;
  runs: number;
  lastPage: number;
}

function countPresence(keysByPage: string[][]): Map<string, Presence> {
  const presence = new Map<string, Presence>();
  keysByPage.forEach((keys, page) => {
    for (const key of keys) {
      const seen = presence.get(key) ?? { pages: 0, runs: 0, lastPage: -2 };
      if (seen.lastPage === page) continue;
      presence.set(key, {
        pages: seen.pages + 1,
        runs: seen.runs + (seen.lastPage < page - 1 ? 1 : 0),
        lastPage: page,
      });
    }
  });
  return presence;
}

const ENDS_UNFINISHED = /(?:[:,&/–—-]|\b(?:and|or|of|for|the|with|to|in|by))$/i;

function goesOn(above: Line, below: Line): boolean {
  return (
    !below.marker &&
    Math.abs(above.size - below.size) < 0.6 &&
    above.bold === below.bold &&
    below.top > above.top + above.size * 0.5 &&
    below.top - above.bottom < above.size * 0.7 &&
    overlapX(above, below) > 0
  );
}

/** Every line that stands out or lies in a margin, with wrapped titles joined. */
export function findHeadings(layouts: PageLayout[]): Headings {
  const bodySize = findBodySize(layouts);
  const pages = layouts.map((layout) => {
    const head = headBottom(layout, bodySize);
    return layout.lines.flatMap((line, index) => {
      const zone: Heading['zone'] =
        line.top < head ? 'head' : line.top > layout.height * FOOT_SHARE ? 'foot' : 'body';
      const standsOut =
        line.bold || line.underlined || line.size >= bodySize * 1.12 || !/[a-z]/.test(line.text);
      if (line.garbled || isBulleted(line) || (zone === 'body' && !standsOut && !line.sideways)) return [];
      return [{ line, index, zone, key: titleKey(line.text) }];
    });
  });
  const linePresence = countPresence(pages.map((lines) => lines.map(({ key }) => key)));
  const pagesWith = (key: string): number => linePresence.get(key)?.pages ?? 1;

  const byPage = pages.map((candidates, pageIndex) => {
    const groups: (typeof candidates)[] = [];
    for (const candidate of candidates) {
      const group = groups.slice(-4).find((lines) => goesOn(lines.at(-1)!.line, candidate.line));
      const above = group?.at(-1);
      const standsAlone = ({ line, key }: typeof candidate, other: typeof candidate): boolean =>
        // A chapter or an agency is printed on more pages than the title beside it.
        pagesWith(key) > 3 * pagesWith(other.key) + 1 ||
        PAPERWORK.test(line.text) ||
        ORGANISATION.test(line.text);
      const joins =
        above &&
        ((ENDS_UNFINISHED.test(above.line.text) && !PAPERWORK.test(candidate.line.text)) ||
          (!standsAlone(above, candidate) && !standsAlone(candidate, above)));
      if (group && joins) group.push(candidate);
      else groups.push([candidate]);
    }
    const marginal = new Set(candidates.map(({ line }) => line));
    const inHead = new Set(
      candidates.filter(({ zone, key }) => zone === 'head' && pagesWith(key) > 2).map(({ line }) => line),
    );
    const text = layouts[pageIndex]!.lines.map((line, index) => ({ line, index })).filter(
      ({ line }) => (isProse(line, bodySize) && !inHead.has(line)) || (!marginal.has(line) && !line.garbled),
    );
    return groups.flatMap((group): Heading[] => {
      const { line, zone } = group[0]!;
      const printed = group.map((member) => printedText(member.line)).join(' ');
      if (group.length > MOST_LINES || printed.length > LONGEST_TITLE) return [];
      const title = bareTitle(printed);
      return [
        {
          ...boundsOf(group.map((member) => member.line)),
          page: layouts[pageIndex]!.pageNumber,
          lines: group.map((member) => member.index),
          printed,
          title,
          key: titleKey(title),
          words: titleWords(title),
          size: line.size,
          bold: !!line.bold,
          centred: !!line.centred,
          underlined: !!line.underlined,
          sideways: !!line.sideways,
          zone,
          underText: text.some(
            (other) =>
              other.index < group[0]!.index &&
              (other.line.bottom <= line.top + 1 || other.line.right < line.left),
          ),
          pages: 1,
          runs: 1,
        },
      ];
    });
  });

  // A title may be cited all over the body of a manual, so each zone is counted apart.
  const zonedKey = (heading: Heading): string => `${heading.zone === 'body'} ${heading.key}`;
  const presence = countPresence(byPage.map((headings) => headings.map(zonedKey)));
  for (const heading of byPage.flat()) {
    const { pages: printedOn, runs } = presence.get(zonedKey(heading))!;
    Object.assign(heading, { pages: printedOn, runs });
  }
  return { bodySize, byPage };
}
