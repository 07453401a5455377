import type { PageLayout } from '@/domain/layout/pageLayout';

import { overlapY } from '@/domain/layout/rect';

import type { Listing } from './contents';
import { findBodySize, type Heading } from './headings';
import { hasFieldLabel, isCode, likeness } from './titleText';
import { OPENING_HEADING, ORGANISATION } from './vocabulary';
import { isDrugName, NEVER_A_TITLE, scoreWording } from './wording';

export interface ScoredHeading extends Heading {
  /** How much it looks like the title of a section. */
  score: number;
  /** A bookmark or the contents gives this title for this page. */
  pointedAt: boolean;
  /** The contents give this title, for some page. */
  listed: boolean;
  /** "Purpose", "Indications" or the like comes next. */
  opens: boolean;
  /** It is set as the document sets its titles. */
  inTitleStyle: boolean;
}

export interface Listings {
  /** Those that point to each page. */
  byPage: Map<number, Listing[]>;
  /** The contents' entries, by each of their words. */
  byWord: Map<string, Listing[]>;
}

/** The score from which a heading is taken for a title. */
export const TITLE_SCORE = 3.5;
const ALIKE = 0.65;
/** More on one page are its paragraphs or cells. */
const MOST_SOUND_POINTERS = 4;

function scoreLook(heading: Heading, layout: PageLayout, bodySize: number, largest: number): number {
  const growth = Math.log2(heading.size / bodySize);
  const place = { head: 1.5 - heading.top / layout.height, body: -1, foot: -1.5 }[heading.zone];
  return (
    place +
    Math.max(-1, Math.min(2.5, growth * 3)) +
    (heading.bold ? 0.7 : 0) +
    (heading.centred ? 0.5 : 0) +
    (/[a-z]/.test(heading.title) ? 0 : 0.3) +
    (heading.size >= largest - 0.3 && growth > 0.1 ? 0.7 : 0) -
    (heading.sideways ? 2 : 0)
  );
}

/** A title heads one short run of pages, or two or three where adults and children each have their own. */
function scoreRepetition({ pages, runs, zone }: Heading): number {
  const scattered = Math.max(0, runs - (zone === 'body' ? 1 : 4));
  const long = Math.log2(Math.max(1, pages / runs / 8));
  const carriedOver = zone === 'head' && pages > runs && !long && !scattered ? 1 : 0;
  return carriedOver - Math.min(5, scattered * 1.2) - Math.min(5, long * 2);
}

/** Scores the headings of one page, with no knowledge of how the other pages set their titles. */
export function scoreHeadings(
  headings: Heading[],
  layout: PageLayout,
  bodySize: number,
  listings: Listings,
): ScoredHeading[] {
  const worded = headings.map((heading) => ({ heading, wording: scoreWording(heading) }));
  const plausible = worded.filter(
    ({ heading, wording }) => wording > -3 && heading.runs <= 4 && heading.pages < 16,
  );
  const largest = Math.max(...plausible.map(({ heading }) => heading.size));
  // A long page may be shrunk to fit, title and all.
  const textSize = layout.lines.length > 30 ? Math.sqrt(bodySize * findBodySize([layout])) : bodySize;
  const pointers = listings.byPage.get(layout.pageNumber) ?? [];

  const cells = worded.flatMap(({ heading, wording }) =>
    wording > NEVER_A_TITLE && !isCode(heading.printed) && !ORGANISATION.test(heading.title) ? heading : [],
  );

  return worded.map(({ heading, wording }) => {
    let score = wording + scoreLook(heading, layout, textSize, largest) + scoreRepetition(heading);
    if (score < -2)
      return { ...heading, score, pointedAt: false, listed: false, opens: false, inTitleStyle: false };
    const matches = (entry: Listing): boolean =>
      entry.key === heading.key || likeness(entry.words, heading.words) >= ALIKE;
    const pointedAt = pointers.some(matches);
    // Column heads stand side by side.
    score -= Math.min(
      3,
      cells.filter((other) => other !== heading && sameStyle(other, heading) && overlapY(other, heading) > 0)
        .length * 1.2,
    );
    const pointing = pointers.length > MOST_SOUND_POINTERS ? 1 : 2.5;
    const listed = [...heading.words].slice(0, 2).some((word) => listings.byWord.get(word)?.some(matches));
    const echoed = plausible.some(({ heading: other }) => other !== heading && other.key === heading.key);
    const isFieldValue = headings.some(
      (label) =>
        !label.key &&
        hasFieldLabel(label.printed) &&
        overlapY(label, heading) > 0 &&
        label.right <= heading.left &&
        heading.left - label.right < 120,
    );
    const next = heading.lines.at(-1)! + 1;
    const opens = layout.lines.slice(next, next + 2).some((line) => OPENING_HEADING.test(line.text));
    score +=
      (pointedAt ? pointing : listed ? 1.5 : 0) +
      (echoed ? 1 : 0) +
      (isFieldValue ? 3 : 0) +
      (opens ? 0.7 : 0) +
      (isDrugName(heading.title) ? (opens ? 1.3 : 0.5) : 0);
    return { ...heading, score, pointedAt, listed, opens, inTitleStyle: false };
  });
}

export const bestOf = (headings: ScoredHeading[]): ScoredHeading | undefined =>
  headings.reduce<ScoredHeading | undefined>(
    (best, next) => (best && best.score >= next.score ? best : next),
    undefined,
  );

export const sameStyle = (a: Heading, b: Heading): boolean =>
  Math.abs(a.size - b.size) < 0.6 && a.bold === b.bold;
