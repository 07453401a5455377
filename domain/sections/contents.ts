import { printedText, type Line, type PageLayout } from '@/domain/layout/pageLayout';
import { heightOf, overlapY } from '@/domain/layout/rect';

import { isCapitals } from '@/domain/layout/wording';

import type { Heading } from './headings';
import { bareTitle, titleKey, titleWords } from './titleText';

/** A title that the document lists, in its printed contents or its bookmarks. */
export interface Listing {
  title: string;
  key: string;
  words: Set<string>;
  /** The page that it points to, where it gives one. */
  page: number | null;
  /** How its line is set, where it is printed. */
  style?: string;
}

export function listing(printed: string, page: number | null): Listing {
  const title = bareTitle(printed);
  return { title, key: titleKey(title), words: titleWords(title), page };
}

const LEADERS = /(?:[.·…_=—-] ?){4,}/;
const PAGE_WORD = /\bp(?:age|g?\.) ?(?=\d+$)/i;
const REFERENCE = /^(?:[A-Z]{1,4}[- ]?)?\d{1,4}(?:[.-][A-Z]?\d{1,3})*[A-Z]?$/;

const onOneRow = (a: Line, b: Line): boolean => overlapY(a, b) > Math.min(heightOf(a), heightOf(b)) / 2;

/** The lines of a page read as contents: titles, each with the number that ends its row. */
export function readEntries({ lines }: PageLayout): Listing[] {
  const references = lines
    .map((line) => ({ line, text: printedText(line).replace(LEADERS, '').replace(PAGE_WORD, '').trim() }))
    .filter(({ text }) => REFERENCE.test(text))
    .sort((a, b) => a.line.left - b.line.left);
  return lines.flatMap((line) => {
    const text = printedText(line).replace(PAGE_WORD, '');
    const own = /[.·…_ -](\d{1,3})$/.exec(text)?.[1];
    const words = own ? text.slice(0, -own.length) : text;
    const title = words.split(LEADERS)[0]!;
    if (!/\p{L}{3}/u.test(title) || REFERENCE.test(title)) return [];
    const number =
      own ?? references.find((other) => other.line.left >= line.right && onOneRow(line, other.line))?.text;
    const style = [Math.round(line.size), line.bold, line.underlined, isCapitals(title)].join();
    return [{ ...listing(title, /^\d+$/.test(number ?? '') ? Number(number) : null), style }];
  });
}

export function hasLeaders({ lines }: PageLayout): boolean {
  return (
    lines.filter(
      (line) =>
        /\d/.test(line.text.at(-1) ?? '') && /(?:[.·…] ?){4}(?:page )?\S{0,6}$/i.test(line.text.slice(-24)),
    ).length >= 6
  );
}

/**
 * Printed page numbers are often offset, or are protocol numbers. They are believed only when one
 * offset takes many entries to a page that prints their title.
 */
export function toPhysicalPages(entries: Listing[], byPage: Heading[][]): Listing[] {
  const firstPages = new Map<string, number[]>();
  for (const { key, page } of byPage.flat()) {
    const pages = firstPages.get(key) ?? [];
    if (pages.length < 8) pages.push(page);
    firstPages.set(key, pages);
  }
  const votes = new Map<number, number>();
  const numbered = entries.filter((entry) => entry.page !== null);
  for (const entry of numbered) {
    for (const page of new Set(firstPages.get(entry.key))) {
      votes.set(page - entry.page!, (votes.get(page - entry.page!) ?? 0) + 1);
    }
  }
  const [offset, support] = [...votes].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0] ?? [0, 0];
  const believed = support >= Math.max(3, numbered.length * 0.4);
  return entries.map((entry) => ({
    ...entry,
    page: believed && entry.page !== null ? entry.page + offset : null,
  }));
}
