import type { PageEvidence } from './evidence';
import { bestOf, sameStyle, TITLE_SCORE, type ScoredHeading } from './titleScore';
import { saysContinued } from './titleText';
import { isDrugName, scoreWording } from './wording';

const SHORT_DOCUMENT = 6;

const readsAsTitle = (heading: ScoredHeading): boolean =>
  heading.runs <= 2 &&
  heading.pages <= 3 &&
  !heading.sideways &&
  scoreWording(heading) >= -1 &&
  !saysContinued(heading.printed);

const isRunningProtocolTitle = ({ zone, pages, runs, score, title }: ScoredHeading): boolean =>
  zone === 'head' &&
  pages > runs &&
  score >= TITLE_SCORE &&
  !isDrugName(title) &&
  !/medic|drug|formul|pharm/i.test(title);

/** The style that most often wins its page, and the larger of two that tie. */
function commonestTitleStyle(pages: ScoredHeading[][]): ScoredHeading | undefined {
  const styles = new Map<string, ScoredHeading[]>();
  for (const headings of pages) {
    const best = bestOf(headings.filter((heading) => heading.score > 0));
    const style = `${Math.round(best?.size ?? 0)} ${best?.bold}`;
    if (best) styles.set(style, [...(styles.get(style) ?? []), best]);
  }
  return [...styles.values()].sort((a, b) => b.length - a.length || b[0]!.size - a[0]!.size)[0]?.[0];
}

/**
 * The titles of sections that run on from one another, and so may begin anywhere on a page: a
 * manual typed as one document, or a formulary with several drugs to the page.
 */
export function findRunOnTitles(pages: PageEvidence[]): Set<ScoredHeading> {
  // Protocols that count their own pages each begin on a new one.
  const countsRestart = pages.filter((page) => page.counter?.page === 1).length > 1;
  const free = pages
    .filter((page) => !(countsRestart && page.counter))
    .map((page) => page.headings.filter((heading) => heading.zone !== 'foot'));
  const all = free.flat();

  // Inside a protocol that heads each of its pages, a drug is only a part of it.
  const monographs = free
    .filter((headings) => !headings.some(isRunningProtocolTitle))
    .flat()
    .filter((heading) => heading.opens && readsAsTitle(heading) && isDrugName(heading.title));
  const titles = new Set(monographs.length >= 3 ? monographs : []);

  const style = commonestTitleStyle(free);
  if (!style) return titles;
  const styled = all.filter((heading) => sameStyle(heading, style));
  const plausible = styled.filter(readsAsTitle);
  const listed = plausible.filter((heading) => heading.pointedAt || heading.listed);
  const runsOn = (headings: ScoredHeading[]): boolean =>
    headings.filter((heading) => heading.underText).length >= Math.max(2, headings.length * 0.25);
  const isUnderOneTitle =
    pages.length <= SHORT_DOCUMENT &&
    free[0]?.some((heading) => heading.size > style.size + 1 && heading.score > 3);

  if (runsOn(listed) && listed.length >= plausible.length * 0.3)
    for (const heading of listed) titles.add(heading);
  else if (
    runsOn(plausible) &&
    plausible.length >= styled.length * 0.75 &&
    !isUnderOneTitle &&
    pages.length > 2
  ) {
    for (const heading of plausible) titles.add(heading);
  }
  return titles;
}
