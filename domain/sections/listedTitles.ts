import type { PageLayout } from '@/domain/layout/pageLayout';

import type { Listing } from './contents';
import type { PageRole } from './pageRoles';
import { bestOf, TITLE_SCORE, type Listings, type ScoredHeading } from './titleScore';
import { likeness } from './titleText';
import { scoreWording } from './wording';

/** Contents go stale by a page or two. */
const DRIFT = 3;

function asHeading({ title, key, words }: Listing, page: number): ScoredHeading {
  return {
    ...{ title, key, words, page, size: 0, printed: title, lines: [], zone: 'head', pages: 1, runs: 1 },
    ...{
      left: 0,
      top: 0,
      right: 0,
      bottom: 0,
      bold: false,
      centred: false,
      underlined: false,
      sideways: false,
      underText: false,
    },
    ...{ score: TITLE_SCORE, pointedAt: true, listed: true, opens: false, inTitleStyle: false },
  };
}

/**
 * A title may be a picture, or lost to OCR. Where the contents or a bookmark points to a page
 * that shows no title, the listed one stands in for it.
 */
export function addListedTitles(
  listings: Listings,
  layouts: PageLayout[],
  roles: PageRole[],
  scored: ScoredHeading[][],
): ScoredHeading[][] {
  const bests = scored.map((headings) => bestOf(headings));
  const pointed = [...listings.byPage.keys()].flatMap((page) => bests[page - 1] ?? []);
  const titled = pointed.filter((best) => best.score >= TITLE_SCORE);
  // Listings that name other things than the titles found are not a list of sections.
  if (
    titled.length > pointed.length * 0.3 &&
    titled.filter((best) => best.pointedAt).length < titled.length * 0.6
  )
    return scored;

  return scored.map((headings, index) => {
    const page = layouts[index]!.pageNumber;
    const [entry] = listings.byPage.get(page) ?? [];
    if (!entry || roles[index] !== 'study' || (bests[index]?.score ?? 0) >= TITLE_SCORE) return headings;
    const nearby = scored.slice(Math.max(0, index - DRIFT), index + DRIFT + 1).flat();
    const isPrinted = nearby.some(
      (heading) => heading.score > 1 && likeness(heading.words, entry.words) >= 0.8,
    );
    const heading = asHeading(entry, page);
    return isPrinted || scoreWording(heading) < -0.5 ? headings : [...headings, heading];
  });
}
