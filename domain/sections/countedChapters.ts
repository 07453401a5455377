import type { PageEvidence } from './evidence';
import { bestOf, sameStyle, TITLE_SCORE, type ScoredHeading } from './titleScore';

const SURE = TITLE_SCORE + 1.5;

/** The runs of pages that one page count goes through. */
function countedRuns(pages: PageEvidence[]): PageEvidence[][] {
  const runs: PageEvidence[][] = [];
  pages.forEach((page, index) => {
    const before = pages[index - 1]?.counter;
    if (page.counter && before?.page === page.counter.page - 1) runs.at(-1)!.push(page);
    else runs.push([page]);
  });
  return runs;
}

/** The titles of a run's later pages: the sure ones, and any that are set like them. */
function laterTitles(run: PageEvidence[]): ScoredHeading[] {
  const [first, ...later] = run.map((page) => bestOf(page.headings));
  const titles = later.flatMap((best) =>
    best && best.score >= TITLE_SCORE - 1 && best.key !== first?.key ? best : [],
  );
  return titles.filter((title) => titles.some((other) => other.score >= SURE && sameStyle(other, title)));
}

/**
 * "Page 3 of 9" may count a chapter in which most pages have a title of their own. Its count and
 * its number then hold no pages together, and its first page says whom all of it is about.
 */
export function openCountedChapters(pages: PageEvidence[]): PageEvidence[] {
  return countedRuns(pages).flatMap((run) => {
    const first = run[0]!;
    const titles = laterTitles(run);
    if (new Set(titles.map((title) => title.key)).size < Math.max(2, run.length * 0.35)) return run;
    const sharesCode = run.every((page) => !page.code || page.code === first.code);
    return run.map((page) => ({
      ...page,
      headings: page.headings.map((heading) =>
        titles.includes(heading) ? { ...heading, score: Math.max(SURE, heading.score) } : heading,
      ),
      counter: page === first ? page.counter : null,
      code: sharesCode ? null : page.code,
      chapters: run.length < pages.length ? [...page.chapters, ...first.labels] : page.chapters,
    }));
  });
}
