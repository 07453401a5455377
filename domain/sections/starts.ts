import type { PageEvidence } from './evidence';
import { beginsSection, bringsBack, repeats } from './pageTurn';
import { findRunOnTitles, type RunOnTitle } from './runOnTitles';
import { bestOf, TITLE_SCORE, type ScoredHeading } from './titleScore';

/** Where a section begins, or a stretch that is left out. */
export interface Start {
  page: number;
  /** An index into the page's lines. */
  line: number;
  heading: ScoredHeading | null;
  isStudy: boolean;
  /** The larger heading that a run-on section falls under. */
  chapter?: string;
  strayPages?: number[];
}

/** Pages with no title are studied in sections of this length. */
const UNTITLED_PAGES = 4;
const LONGEST_WITHOUT_ITS_TITLE = 20;
const LONGEST_LOG = 6;

/** The likeliest title of a page whose first lines begin a section. */
function headTitle({ headings }: PageEvidence, runOn: RunOnTitle[]): ScoredHeading | undefined {
  const firstRunOn = runOn[0]?.line ?? Infinity;
  return bestOf(
    headings.filter(({ underText, zone, sideways, lines }) =>
      runOn.length ? !underText && lines[0]! < firstRunOn : !underText || zone !== 'body' || sideways,
    ),
  );
}

/** `open` is the start before the page at `index`, whose title was last printed on page `lastSeen`. */
function startAtHead(
  pages: PageEvidence[],
  index: number,
  open: Start | undefined,
  best: ScoredHeading | undefined,
  lastSeen: number,
): Start | null {
  const page = pages[index]!;
  const { pageNumber, lines } = page.layout;
  const start = (heading: ScoredHeading | null, isStudy = true): Start => ({
    page: pageNumber,
    line: 0,
    heading,
    isStudy,
  });
  const carriesTitle = lastSeen === pageNumber;
  const title = best && best.score + (page.counter?.page === 1 ? 3 : 0) >= TITLE_SCORE ? best : null;

  if (page.role !== 'study') {
    const isInsideSection = lines.length === 0 || (page.role === 'divider' && carriesTitle);
    return !open || (open.isStudy && !isInsideSection) ? start(null, false) : null;
  }
  if (!open?.isStudy) {
    const recent = pages
      .slice(Math.max(0, index - LONGEST_LOG), index)
      .filter(({ role }) => role !== 'study');
    if (recent.at(-1)?.role === 'housekeeping' && !title) return null;
    return start(title ?? (best && best.score > 1 ? best : null));
  }
  if (!open.heading) return title || pageNumber - open.page >= UNTITLED_PAGES ? start(title) : null;
  const turn = { title: open.heading, first: pages[open.page - 1]!, before: pages[index - 1]!, page };
  if (best && beginsSection({ ...turn, best })) return start(best);
  return pageNumber - lastSeen >= LONGEST_WITHOUT_ITS_TITLE ? start(null) : null;
}

/** In order. The first is at the head of the first page. */
export function findStarts(pages: PageEvidence[]): Start[] {
  const runOnTitles = findRunOnTitles(pages);
  const starts: Start[] = [];
  let lastSeen = 0;
  pages.forEach((page, index) => {
    const { pageNumber } = page.layout;
    const runOn = runOnTitles[index]!;
    const open = starts.at(-1);
    const title = open?.heading;
    if (title && page.headings.some((heading) => repeats(heading, title))) lastSeen = pageNumber;

    const atHead =
      runOn[0]?.line === 0 ? null : startAtHead(pages, index, open, headTitle(page, runOn), lastSeen);
    const earlier = starts.at(-2);
    const isStray =
      !!atHead?.heading &&
      !!title &&
      !!earlier?.heading &&
      bringsBack(atHead.heading, page, earlier.heading, pages[earlier.page - 1]!);
    if (isStray) (open.strayPages ??= []).push(pageNumber);
    else if (atHead) starts.push(atHead);
    for (const { heading, line, chapter } of runOn) {
      const isCarriedOver = line === 0 && !!title && repeats(heading, title) && chapter === open.chapter;
      if (!isCarriedOver) starts.push({ page: pageNumber, line, heading, isStudy: true, chapter });
    }
    if (starts.at(-1) !== open) lastSeen = pageNumber;
  });
  return starts;
}
