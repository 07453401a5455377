import { findKnownDrugs } from '@/domain/facts/drugs';
import type { PageLayout } from '@/domain/layout/pageLayout';

import { overlapY } from '@/domain/layout/rect';

import type { Listing } from './contents';
import type { Heading, Headings } from './headings';
import { hasFieldLabel, isCode, likeness } from './titleText';
import {
  INNER_HEADING,
  KIND_OF_DOCUMENT,
  OPENING_HEADING,
  ORGANISATION,
  PAPERWORK,
  STATE,
} from './vocabulary';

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

const ORDER =
  /^(?:if|when|do not|give|administer|consider|contact|refer|see|ensure|monitor|apply|obtain|perform|use|follow|note|all|the|this|a|any)\b/i;
const DOSE = /\d ?(?:mg|mcg|ml|meq|mmhg|kg|j)\b/i;

/** Below zero where the words are not those of a title. */
export function scoreWording({ title, printed, key, zone, runs }: Heading): number {
  const words = title.split(' ');
  if (key.length < 3 || PAPERWORK.test(printed) || !/[A-Za-z]{3}/.test(title)) return -9;
  if (INNER_HEADING.test(title) || KIND_OF_DOCUMENT.test(title)) {
    // "Documentation" may head a policy, unless it heads a part of many.
    return zone === 'head' && runs <= 2 ? -3 : -5;
  }
  const lowerCaseWords = words.filter((word) => /^[a-z]{4}/.test(word)).length;
  let score = hasFieldLabel(printed) ? 3 : 0;
  if (ORGANISATION.test(title) || STATE.test(title))
    score -= words.length > 8 || /emergency department/i.test(title) ? 0.5 : 3;
  if (/^[a-z]{2}/.test(title)) score -= 3;
  if (/[a-z]{2}[.;,?!]$/.test(printed)) score -= 3;
  if (printed.endsWith(':') || OPENING_HEADING.test(printed)) score -= 2.5;
  if (ORDER.test(title)) score -= 1.5;
  if (DOSE.test(title)) score -= 3;
  if (/^(?:table|figure|step) \d/i.test(printed)) score -= 3;
  if (/^(?:\d{1,2}|[A-Z]|[IVX]+)[.)] /.test(printed)) score -= 1;
  return score - Math.min(2, Math.max(0, lowerCaseWords - 2) * 0.5) - (words.length > 12 ? 1 : 0);
}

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
  const scattered = Math.max(0, runs - (zone === 'body' ? 1 : 3));
  const long = Math.log2(Math.max(1, pages / runs / 8));
  const carriedOver = zone === 'head' && pages > runs && !long && !scattered ? 1 : 0;
  return carriedOver - Math.min(5, scattered * 1.2) - Math.min(5, long * 2);
}

export function isDrugName(title: string): boolean {
  const name = title.replace(/\(.*?\)/g, '').trim();
  const [first] = findKnownDrugs(name);
  return (
    first?.start === 0 && name.length - first.end <= 16 && !/overdose|toxicity|ingestion|poison/i.test(name)
  );
}

function scoreAlone(
  headings: Heading[],
  layout: PageLayout,
  bodySize: number,
  listings: Listings,
): ScoredHeading[] {
  const worded = headings.map((heading) => ({ heading, wording: scoreWording(heading) }));
  const plausible = worded.filter(
    ({ heading, wording }) => wording > -3 && heading.runs <= 3 && heading.pages < 16,
  );
  const largest = Math.max(...plausible.map(({ heading }) => heading.size));
  const pointers = listings.byPage.get(layout.pageNumber) ?? [];

  const cells = worded.flatMap(({ heading, wording }) =>
    wording > -9 && !isCode(heading.printed) && !ORGANISATION.test(heading.title) ? heading : [],
  );

  return worded.map(({ heading, wording }) => {
    let score = wording + scoreLook(heading, layout, bodySize, largest) + scoreRepetition(heading);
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
    const next = heading.lines.at(-1)! + 1;
    const opens = layout.lines.slice(next, next + 2).some((line) => OPENING_HEADING.test(line.text));
    score +=
      (pointedAt ? pointing : listed ? 1.5 : 0) +
      (echoed ? 1 : 0) +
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

/** Long titles are often set a little smaller, or start a line higher. */
export const samePlace = (a: Heading, b: Heading): boolean =>
  Math.abs(a.size - b.size) <= Math.max(a.size, b.size) * 0.25 &&
  a.bold === b.bold &&
  a.top < b.bottom &&
  b.top < a.bottom;

/**
 * Scores every heading alone, then learns from the winners where and how this document sets its
 * titles, and favours the headings that are set so.
 */
export function scoreHeadings(
  layouts: PageLayout[],
  headings: Headings,
  listings: Listings,
  isStudy: boolean[],
): ScoredHeading[][] {
  const scored = layouts.map((layout, index) =>
    isStudy[index] ? scoreAlone(headings.byPage[index]!, layout, headings.bodySize, listings) : [],
  );
  const winners = new Map<string, ScoredHeading>();
  for (const page of scored) {
    const best = bestOf(page);
    if (best && best.score >= TITLE_SCORE - 1.5 && !winners.has(best.key)) winners.set(best.key, best);
  }
  // An even sample keeps the work linear in pages.
  const examples = [...winners.values()].filter((_, index) => index % Math.ceil(winners.size / 100) === 0);
  const supportFor = (heading: Heading): number =>
    examples.filter((example) => example.key !== heading.key && samePlace(example, heading)).length;
  const strongest = Math.max(0, ...examples.map(supportFor));
  const hasHouseStyle = strongest >= 2 && strongest >= examples.length * 0.3;

  return scored.map((page) =>
    page.map((heading) => {
      if (!hasHouseStyle || heading.score < -2) return heading;
      const inTitleStyle = supportFor(heading) >= Math.max(2, strongest * 0.2);
      const isShifted =
        heading.zone === 'head' &&
        examples.filter((example) => sameStyle(example, heading)).length > examples.length / 2;
      return { ...heading, inTitleStyle, score: heading.score + (inTitleStyle ? 1.5 : isShifted ? 0 : -1) };
    }),
  );
}
