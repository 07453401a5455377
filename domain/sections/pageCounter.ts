import { printedText, type PageLayout } from '@/domain/layout/pageLayout';

/** "Page 2 of 3", where it counts the pages of one protocol. */
export interface PageCounter {
  page: number;
  of: number;
}

/** A longer count is of a chapter or of the whole manual. */
export const LONGEST_PROTOCOL = 15;
const COUNTER =
  /(?:\b(?:page|pg\.?):? ?(\d{1,3}) ?(?:of|\/) ?(\d{1,3})\b|(?:^|\()(\d{1,2}) of (\d{1,2})(?:\)|$))/gi;

export function findPageCounter(layout: PageLayout): PageCounter | null {
  for (const line of layout.lines) {
    if (line.top > layout.height * 0.25 && line.bottom < layout.height * 0.8) continue;
    for (const match of printedText(line).matchAll(COUNTER)) {
      const [page, of] = [Number(match[1] ?? match[3]), Number(match[2] ?? match[4])];
      if (page >= 1 && page <= of && of <= LONGEST_PROTOCOL) return { page, of };
    }
  }
  return null;
}
