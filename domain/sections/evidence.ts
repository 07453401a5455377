import type { PageLayout } from '@/domain/layout/pageLayout';
import { populationOfHeading } from '@/domain/layout/population';
import { MARGIN } from '@/domain/layout/runningLines';
import { hasDose } from '@/domain/layout/wording';
import type { Population } from '@/domain/protocol/passage';

import { findChapters } from './chapters';
import { findHeadings, type Heading } from './headings';
import { favourHouseStyle } from './houseStyle';
import { addListedTitles } from './listedTitles';
import { findListings } from './listings';
import { findPageCounter, LONGEST_PROTOCOL, type PageCounter } from './pageCounter';
import { findPageRoles, type PageRole } from './pageRoles';
import { bestOf, scoreHeadings, type ScoredHeading } from './titleScore';
import { isCode } from './titleText';

/** What is known of one page. */
export interface PageEvidence {
  layout: PageLayout;
  role: PageRole;
  headings: ScoredHeading[];
  counter: PageCounter | null;
  /** Running lines and others around the title: the chapter, the protocol's number. */
  labels: string[];
  /** Whom the labels say that the page is about. */
  population: Population;
  /** The names of the chapters that it lies in, which the page itself may not print. */
  chapters: string[];
  /** The number of its protocol, where it prints one. */
  code: string | null;
}

export function solePopulation(texts: string[]): Population {
  const named = new Set(texts.map(populationOfHeading).filter((population) => population !== 'any'));
  const [only = 'any'] = named;
  return named.size > 1 || only === 'both' ? 'any' : only;
}

function labelsAround(headings: ScoredHeading[], { lines, height }: PageLayout): string[] {
  // A subheading that is often near the foot of a page is no footer.
  const isFooter = (heading: Heading): boolean =>
    (heading.top > height * (1 - MARGIN) ||
      !/:|^\S+$/.test(heading.printed) ||
      /^(section|chapter)\b/i.test(heading.printed)) &&
    !lines.some((line) => line.top > heading.top && (line.marker || hasDose(line.text)));
  const title = bestOf(headings.filter((heading) => heading.zone === 'head'));
  const isLabel = (heading: Heading): boolean =>
    (heading.sideways && /section|protocol|guideline/i.test(heading.printed)) ||
    (heading.zone === 'foot' && heading.pages > 2 && heading.printed.length < 60 && isFooter(heading)) ||
    (!!title && !heading.sideways && heading.top < title.bottom);
  return headings
    .filter((heading) => heading !== title && isLabel(heading))
    .map((heading) => heading.printed);
}

const codeOn = (headings: Heading[]): string | null =>
  headings.find((heading) => heading.zone !== 'body' && isCode(heading.printed))?.printed ?? null;

export function gatherEvidence(layouts: PageLayout[]): PageEvidence[] {
  const headings = findHeadings(layouts);
  const roles = findPageRoles(layouts, headings);
  const listings = findListings(layouts, roles, headings.byPage);
  const alone = layouts.map((layout, index) =>
    roles[index] === 'study'
      ? scoreHeadings(headings.byPage[index]!, layout, headings.bodySize, listings)
      : [],
  );
  const scored = addListedTitles(listings, layouts, roles, favourHouseStyle(alone));
  const chapters = findChapters(layouts, roles, listings.printed);
  const codes = headings.byPage.map(codeOn);
  const uses = new Map<string | null, number>();
  for (const code of codes) uses.set(code, (uses.get(code) ?? 0) + 1);
  return layouts.map((layout, index) => {
    const code = codes[index]!;
    const labels = labelsAround(scored[index]!, layout);
    return {
      layout,
      role: roles[index]!,
      headings: scored[index]!,
      counter: findPageCounter(layout),
      labels,
      population: solePopulation(labels),
      chapters: chapters[index]!,
      code: uses.get(code)! <= LONGEST_PROTOCOL ? code : null,
    };
  });
}
