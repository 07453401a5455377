import type { PageEvidence } from './evidence';
import { samePlace } from './houseStyle';
import type { PageCounter } from './pageCounter';
import { findRunOnTitles } from './runOnTitles';
import { bestOf, TITLE_SCORE, type ScoredHeading } from './titleScore';
import { figuresIn, likeness, saysContinued } from './titleText';

/** Where a section begins, or a stretch that is left out. */
export interface Start {
  page: number;
  /** An index into the page's lines. */
  line: number;
  heading: ScoredHeading | null;
  isStudy: boolean;
}

/** Pages with no title are studied in sections of this length. */
const UNTITLED_PAGES = 4;
const LONGEST_WITHOUT_ITS_TITLE = 20;
const SAME_TITLE = 0.85;

const differInFigures = (a: string, b: string): boolean =>
  !!figuresIn(a) && !!figuresIn(b) && figuresIn(a) !== figuresIn(b);

const repeats = (heading: ScoredHeading, title: ScoredHeading): boolean =>
  (heading.key === title.key || likeness(heading.words, title.words) >= SAME_TITLE) &&
  !differInFigures(heading.title, title.title);

/** Above zero where the page count says that a protocol begins here, and below where one goes on. */
function counterSays({ counter }: PageEvidence, before: PageCounter | null): number {
  if (counter?.page === 1) return before?.page === 1 && before.of === counter.of && counter.of > 1 ? 0 : 3;
  if (counter) return before?.page === counter.page - 1 ? -6 : -2;
  return before && before.page === before.of ? 1 : 0;
}

function beginsSection(
  page: PageEvidence,
  before: PageEvidence,
  title: ScoredHeading,
  best: ScoredHeading,
): boolean {
  const counted = counterSays(page, before.counter);
  const carried = bestOf(
    page.headings.filter((heading) => heading.zone !== 'body' && repeats(heading, title)),
  );
  const isRetitled =
    !!page.code &&
    page.code === before.code &&
    likeness(best.words, title.words) >= 0.6 &&
    !differInFigures(best.title, title.title);
  if (saysContinued(best.printed) || isRetitled) return false;
  if (carried && carried.score > best.score - 1.5) {
    const otherAge =
      page.population !== before.population && page.population !== 'any' && before.population !== 'any';
    const isRenumbered =
      page.counter?.page === 1 && counted > 0 && before.counter?.page === before.counter?.of;
    return (
      (otherAge && counted >= 0) ||
      (isRenumbered && (carried.pointedAt || page.counter!.of > 1 || before.counter?.of !== 1))
    );
  }
  // A bookmark or the contents outweighs a count that runs through a whole chapter.
  const against = best.pointedAt && best.inTitleStyle ? Math.max(-1, counted) : counted;
  const isLesser = best.size < title.size * 0.85 && !best.inTitleStyle && !best.pointedAt && !best.listed;
  const takesItsPlace = best.inTitleStyle && samePlace(best, title);
  const coded = page.code && before.code ? (page.code === before.code ? -2.5 : 1) : 0;
  return (
    best.score + against + coded + (takesItsPlace ? 1 : 0) - (carried ? 1.5 : 0) - (isLesser ? 2 : 0) >=
    TITLE_SCORE
  );
}

export function findStarts(pages: PageEvidence[]): Start[] {
  const runOnTitles = findRunOnTitles(pages);
  const starts: Start[] = [];
  let lastSeen = 0;
  pages.forEach((page, index) => {
    const { pageNumber } = page.layout;
    const current = starts.at(-1);
    const begin = (heading: ScoredHeading | null, isStudy = true, line = 0): void => {
      starts.push({ page: pageNumber, line, heading, isStudy });
      lastSeen = pageNumber;
    };
    const runOn = page.headings.filter((heading) => runOnTitles.has(heading));
    const topmost = runOn.find((heading) => !heading.underText);
    const best =
      topmost ??
      bestOf(
        page.headings.filter(
          (heading) => !runOnTitles.has(heading) && (!heading.underText || heading.zone !== 'body'),
        ),
      );
    const title =
      topmost ?? (best && best.score + (page.counter?.page === 1 ? 3 : 0) >= TITLE_SCORE ? best : null);
    const carriesTitle =
      !!current?.heading && page.headings.some((heading) => repeats(heading, current.heading!));

    if (page.role !== 'study') {
      const isInsideSection =
        page.role === 'blank' ? page.layout.lines.length === 0 : page.role === 'divider' && carriesTitle;
      if (!current || (current.isStudy && !isInsideSection)) begin(null, false);
    } else if (!current?.isStudy) {
      const logGoesOn = current && !title && pages[current.page - 1]!.role === 'housekeeping';
      if (!logGoesOn) begin(title ?? (best && best.score > 1 ? best : null));
    } else if (!current.heading) {
      if (title || pageNumber - current.page >= UNTITLED_PAGES) begin(title);
    } else if (
      topmost
        ? !repeats(topmost, current.heading)
        : best && beginsSection(page, pages[index - 1]!, current.heading, best)
    ) {
      begin(best!);
    } else if (carriesTitle) {
      lastSeen = pageNumber;
    } else if (pageNumber - lastSeen >= LONGEST_WITHOUT_ITS_TITLE) {
      begin(null);
    }
    for (const heading of runOn) {
      const open = starts.at(-1)!;
      const isNew = !open.heading || !repeats(heading, open.heading);
      if (heading.underText && isNew && (open.page < pageNumber || open.line < heading.lines[0]!))
        begin(heading, true, heading.lines[0]);
    }
  });
  return starts;
}
