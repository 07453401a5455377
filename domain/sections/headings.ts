import { commonestSize, printedText, type Line, type PageLayout } from '@/domain/layout/pageLayout';
import { boundsOf, overlapX, type Rect } from '@/domain/layout/rect';

import { countPresence } from './presence';
import { bareTitle, titleKey, titleWords } from './titleText';
import { OPENING_HEADING, ORGANISATION, PAPERWORK } from './vocabulary';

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
const HEAD_SHARE = 0.35;
const FOOT_SHARE = 0.86;

export const findBodySize = (layouts: PageLayout[]): number =>
  commonestSize(layouts.flatMap(({ lines }) => lines));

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

/** A line that stands out or lies in a margin. */
interface Candidate {
  line: Line;
  index: number;
  zone: Heading['zone'];
  key: string;
}

function candidatesOn(layout: PageLayout, bodySize: number): Candidate[] {
  const head = headBottom(layout, bodySize);
  const candidates: Candidate[] = [];
  layout.lines.forEach((line, index) => {
    const zone = line.top < head ? 'head' : line.top > layout.height * FOOT_SHARE ? 'foot' : 'body';
    const standsOut =
      line.bold ||
      line.underlined ||
      line.sideways ||
      line.size >= bodySize * 1.12 ||
      !/[a-z]/.test(line.text);
    if (!line.garbled && !isBulleted(line) && (zone !== 'body' || standsOut))
      candidates.push({ line, index, zone, key: titleKey(line.text) });
  });
  return candidates;
}

const ENDS_UNFINISHED = /(?:[:,&/–—-]|\b(?:and|or|of|for|the|with|to|in|by))$/i;

function goesOn(above: Line, below: Line, isScanned: boolean): boolean {
  // OCR only estimates a size.
  const slack = isScanned ? above.size * 0.15 : 0.6;
  return (
    !below.marker &&
    Math.abs(above.size - below.size) < slack &&
    above.bold === below.bold &&
    below.top > above.top + above.size * 0.5 &&
    below.top - above.bottom < above.size * 0.7 &&
    overlapX(above, below) > 0 &&
    !(below.text.includes(':') && OPENING_HEADING.test(below.text))
  );
}

function joinWrapped(
  candidates: Candidate[],
  isScanned: boolean,
  pagesWith: (key: string) => number,
): Candidate[][] {
  // A chapter or an agency is printed on more pages than the title beside it.
  const standsAlone = ({ line, key }: Candidate, other: Candidate): boolean =>
    pagesWith(key) > 3 * pagesWith(other.key) + 1 ||
    PAPERWORK.test(line.text) ||
    ORGANISATION.test(line.text);
  const joins = (above: Candidate, below: Candidate): boolean =>
    goesOn(above.line, below.line, isScanned) &&
    ((ENDS_UNFINISHED.test(above.line.text) && !PAPERWORK.test(below.line.text)) ||
      (!standsAlone(above, below) && !standsAlone(below, above)));

  const groups: Candidate[][] = [];
  for (const candidate of candidates) {
    // The cells of a header may come between the lines of its title.
    const group = groups.slice(-4).find((lines) => joins(lines.at(-1)!, candidate));
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups;
}

type Wording = Pick<Heading, 'title' | 'key' | 'words'>;

function headingsOn(
  layout: PageLayout,
  candidates: Candidate[],
  bodySize: number,
  pagesWith: (key: string) => number,
  wordingOf: (printed: string) => Wording,
): Heading[] {
  const byIndex = new Map(candidates.map((candidate) => [candidate.index, candidate]));
  const isText = layout.lines.map((line, index) => {
    const candidate = byIndex.get(index);
    if (!candidate) return !line.garbled;
    return (candidate.zone !== 'head' || pagesWith(candidate.key) <= 2) && isProse(line, bodySize);
  });
  return joinWrapped(candidates, layout.source === 'OCR', pagesWith).flatMap((group): Heading[] => {
    const { line, zone, index } = group[0]!;
    const printed = group.map((member) => printedText(member.line)).join(' ');
    if (group.length > MOST_LINES || printed.length > LONGEST_TITLE) return [];
    const { left, top, right, bottom } = boundsOf(group.map((member) => member.line));
    const { title, key, words } = wordingOf(printed);
    const underText = layout.lines.some(
      (other, at) => at < index && isText[at] && (other.bottom <= top + 1 || other.right < left),
    );
    return [
      {
        left,
        top,
        right,
        bottom,
        printed,
        title,
        key,
        words,
        zone,
        underText,
        page: layout.pageNumber,
        lines: group.map((member) => member.index),
        size: line.size,
        bold: !!line.bold,
        centred: !!line.centred,
        underlined: !!line.underlined,
        sideways: !!line.sideways,
        pages: 1,
        runs: 1,
      },
    ];
  });
}

/** Every line that stands out or lies in a margin, with wrapped titles joined. */
export function findHeadings(layouts: PageLayout[]): Headings {
  const bodySize = findBodySize(layouts);
  const candidates = layouts.map((layout) => candidatesOn(layout, bodySize));
  const linePresence = countPresence(candidates.map((lines) => lines.map(({ key }) => key)));
  const pagesWith = (key: string): number => linePresence.get(key)!.pages;

  // Most headings are running lines, which need reading only once.
  const wordings = new Map<string, Wording>();
  const wordingOf = (printed: string): Wording => {
    if (!wordings.has(printed)) {
      const title = bareTitle(printed);
      wordings.set(printed, { title, key: titleKey(title), words: titleWords(title) });
    }
    return wordings.get(printed)!;
  };
  const byPage = layouts.map((layout, index) =>
    headingsOn(layout, candidates[index]!, bodySize, pagesWith, wordingOf),
  );

  // A title may be cited all over the body of a manual, so the body and the margins are counted apart.
  for (const inBody of [true, false]) {
    const zoned = byPage.map((headings) => headings.filter(({ zone }) => (zone === 'body') === inBody));
    const presence = countPresence(zoned.map((headings) => headings.map(({ key }) => key)));
    for (const heading of zoned.flat())
      ({ pages: heading.pages, runs: heading.runs } = presence.get(heading.key)!);
  }
  return { bodySize, byPage };
}
