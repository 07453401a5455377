import { isLevelBadge } from './levels';
import { printedText, type Line, type PageLayout } from './pageLayout';
import { heightOf, middleX, middleY, overlapY } from './rect';
import { hasDose, kindOfHead } from './wording';

/** Shares of the page's height. */
const HEADER_ZONE = 0.17;
const FOOTER_ZONE = 0.86;
export const MARGIN = 0.075;
/** How many pages away to look for the same line. A header can change with each protocol. */
const NEARBY = 2;
const SAME_PLACE = 4;
const TALLEST_BAND = 30;

const PAGE_NUMBER =
  /^(page\s*)?[-–]?\s*\d{1,3}\s*[-–]?(\s*(of|\/)\s*\d{1,3})?$|\bpage:?\s+\d+(\s+of\s+\d+)?$/i;
const DATE_STAMP =
  /^(\w+ ){0,2}(effective|revised|revision|reviewed|approved|approval|date|supersedes)\b[^.]{0,24}(:\s*$|\d{2,4}$)/i;

/** A footnote, an age or a weight, or a numbered rule. */
const CONTENT = /^[*†‡¹²³]|\d\s*(kg|lbs?|years|months)\b|\d:$/i;

const ISSUER =
  /\b(county|department|office|agency|authority|bureau)\b.*\b(EMS|emergency medical|health)\b|\b(EMS|emergency medical)\b.*\b(office|agency|authority)$/i;

const isStampText = (text: string): boolean => DATE_STAMP.test(text) || PAGE_NUMBER.test(text);

const isSideStamp = (line: Line, { width }: PageLayout): boolean =>
  !!line.sideways && line.text.length > 20 && Math.abs(middleX(line) / width - 0.5) > 0.5 - MARGIN;

/** Counters differ from page to page; a dose that differs is another line. */
const patternOf = (line: Line): string =>
  (hasDose(line.text)
    ? printedText(line)
    : printedText(line).replace(/\d+/g, '#').replace(/\s/g, '')
  ).toLowerCase();

interface Candidate {
  line: Line;
  pattern: string;
  /** From the nearer edge, so that upright and landscape pages compare. Negative from the foot. */
  offset: number;
}

/** Lines in tables of several rows are content, however often the table's head repeats. */
function tableContent({ body, height }: PageLayout): Set<number> {
  const content = new Set<number>();
  const visit = (items: PageLayout['body'], inside: boolean): void => {
    for (const item of items) {
      if (typeof item === 'number') {
        if (inside) content.add(item);
        continue;
      }
      const reachesBody = item.kind === 'ruled' && item.bottom > height * 0.25 && item.top < height * 0.8;
      for (const cell of item.cells) {
        const isAlone = !item.cells.some((other) => other !== cell && overlapY(other, cell) > 4);
        const isBand =
          heightOf(cell) < TALLEST_BAND && cell.bottom > height * 0.15 && cell.top < height * FOOTER_ZONE;
        visit(cell.items, inside || (reachesBody && (isBand || !isAlone) && cell.bottom > height * 0.11));
      }
    }
  };
  visit(body, false);
  return content;
}

function candidatesOn(page: PageLayout): Candidate[] {
  const content = tableContent(page);
  return page.lines.flatMap((line, index) => {
    const y = middleY(line);
    const inZone = y < page.height * HEADER_ZONE || y > page.height * FOOTER_ZONE;
    if (!inZone || content.has(index) || isLevelBadge(line.text)) return [];
    return [{ line, pattern: patternOf(line), offset: y < page.height / 2 ? y : y - page.height }];
  });
}

/** Headers, footers, page numbers and date stamps: what is printed around a page and is no part of it. */
export function findRunningLines(pages: PageLayout[]): Set<Line> {
  const candidates = pages.map(candidatesOn);
  const places = new Map<string, { page: number; offset: number }[]>();
  candidates.forEach((onPage, page) => {
    for (const { pattern, offset } of onPage) {
      if (!places.has(pattern)) places.set(pattern, []);
      places.get(pattern)!.push({ page, offset });
    }
  });

  const running = new Set<Line>();
  pages.forEach((page, index) => {
    const repeats = ({ line, pattern, offset }: Candidate): boolean => {
      if (line.marker || hasDose(line.text) || CONTENT.test(line.text)) return false;
      const kind = Math.abs(offset) > page.height * MARGIN ? kindOfHead(line.text) : 'other';
      if (kind === 'level' || (kind === 'topic' && (line.bold || line.text.endsWith(':')))) return false;
      let count = 0;
      for (const other of places.get(pattern)!) {
        if (other.page === index || Math.abs(other.offset - offset) > SAME_PLACE) continue;
        if (Math.abs(other.page - index) <= NEARBY || ++count >= 3) return true;
      }
      return false;
    };
    const isStamp = ({ line }: Candidate): boolean => isStampText(line.text);
    const found = candidates[index]!.filter((candidate) => isStamp(candidate) || repeats(candidate));
    const foundLines = new Set(found.map(({ line }) => line));

    // A header is what lies beyond the body: repeated lines further in, such as "Indications:", are headings.
    const isBody = (line: Line): boolean =>
      !foundLines.has(line) && (!!line.marker || line.text.length > 70 || hasDose(line.text));
    const body = page.lines.filter(
      (line) =>
        isBody(line) &&
        !line.sideways &&
        middleY(line) > page.height * MARGIN &&
        middleY(line) < page.height * (1 - MARGIN),
    );
    for (const candidate of found) {
      const { line, offset } = candidate;
      const outside = body.every((other) => (offset > 0 ? other.bottom > line.top : other.top < line.bottom));
      const inMargin = Math.abs(offset) < page.height * MARGIN;
      if (inMargin || (outside && (offset < 0 || isStamp(candidate) || !opensBody(line, page, foundLines))))
        running.add(line);
    }
    page.lines.forEach((line, at) => {
      const above = page.lines[at - 1];
      if (line.wraps && above && !running.has(above) && !isStampText(line.text)) running.delete(line);
    });
    for (const line of page.lines) if (isSideStamp(line, page)) running.add(line);
    // A header that is misprinted on one page does not repeat, but still stands beyond the rest of the header.
    const headFoot = Math.max(
      ...found.filter(({ line, offset }) => offset > 0 && running.has(line)).map(({ line }) => line.top),
    );
    for (const { line } of candidates[index]!)
      if (line.top < headFoot && ISSUER.test(line.text)) running.add(line);
    // What shares the foot of the page with a footer is footer too: a short title, a code.
    const footTop = Math.min(
      ...found.filter(({ line, offset }) => offset < 0 && running.has(line)).map(({ line }) => line.top),
    );
    for (const { line, offset } of candidates[index]!) {
      if (offset < 0 && middleY(line) > footTop && !isBody(line) && !line.wraps) running.add(line);
    }
  });
  return running;
}

/** A heading that many pages start with has its own text close beneath it. */
function opensBody(line: Line, page: PageLayout, repeated: Set<Line>): boolean {
  if (/^(adults?|pediatrics?)$/i.test(line.text)) return true;
  if ([...repeated].some((other) => other !== line && overlapY(other, line) > 2)) return false;
  return page.lines.some(
    (other) =>
      !repeated.has(other) &&
      other.top > line.top + 2 &&
      other.top - line.bottom < line.size * 1.2 &&
      other.left > line.left - 2 &&
      other.left < line.left + line.size * 4 &&
      (!!other.marker ||
        (line.text.endsWith(':') && !other.bold) ||
        (!!line.bold && !other.bold && other.text.length > 50)),
  );
}
