import type { PageLayout } from '@/domain/layout/pageLayout';
import { populationOfTitle } from '@/domain/layout/population';
import type { Population } from '@/domain/protocol/passage';

import { findHeadings, type Heading } from './headings';
import { findListings } from './listings';
import { findPageCounter, type PageCounter } from './pageCounter';
import { findPageRoles, type PageRole } from './pageRoles';
import { bestOf, scoreHeadings, type ScoredHeading } from './titleScore';

/** What is known of one page. */
export interface PageEvidence {
  layout: PageLayout;
  role: PageRole;
  headings: ScoredHeading[];
  counter: PageCounter | null;
  /** Running lines and others around the title: the chapter, the protocol's number. */
  labels: string[];
  population: Population;
}

function solePopulation(texts: string[]): Population {
  const named = new Set(texts.map(populationOfTitle).filter((population) => population !== 'any'));
  return named.size === 1 ? [...named][0]! : 'any';
}

function labelsAround(headings: ScoredHeading[]): string[] {
  const title = bestOf(headings.filter((heading) => heading.zone === 'head'));
  const isLabel = (heading: Heading): boolean =>
    heading.sideways ||
    (heading.zone === 'foot' && heading.pages > 2 && heading.printed.length < 60) ||
    (!!title && heading.top < title.bottom);
  return headings
    .filter((heading) => heading !== title && isLabel(heading))
    .map((heading) => heading.printed);
}

export function gatherEvidence(layouts: PageLayout[]): PageEvidence[] {
  const headings = findHeadings(layouts);
  const roles = findPageRoles(layouts, headings);
  const listings = findListings(layouts, roles, headings.byPage);
  const scored = scoreHeadings(
    layouts,
    headings,
    listings,
    roles.map((role) => role === 'study'),
  );
  return layouts.map((layout, index) => {
    const labels = labelsAround(scored[index]!);
    return {
      layout,
      role: roles[index]!,
      headings: scored[index]!,
      counter: findPageCounter(layout),
      labels,
      population: solePopulation(labels),
    };
  });
}
