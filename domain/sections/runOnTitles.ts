import type { PageEvidence } from './evidence';
import { bestOf, TITLE_SCORE, type ScoredHeading } from './titleScore';
import { saysContinued } from './titleText';
import { isDrugName, NEVER_A_TITLE, scoreWording } from './wording';

/** The title of a section that runs on from the one before it, and so may begin anywhere on a page. */
export interface RunOnTitle {
  heading: ScoredHeading;
  /** Where the section begins, as an index into the page's lines. */
  line: number;
  /** The last larger heading before it. */
  chapter?: string;
}

const SHORT_DOCUMENT = 6;
const STYLES_TRIED = 3;

const readsAsTitle = (heading: ScoredHeading): boolean =>
  heading.runs <= 2 && heading.pages <= 3 && scoreWording(heading) >= -1 && !saysContinued(heading.printed);

const isRunningProtocolTitle = ({ zone, pages, runs, score, title }: ScoredHeading): boolean =>
  zone === 'head' &&
  pages > runs &&
  score >= TITLE_SCORE &&
  !isDrugName(title) &&
  !/medic|drug|formul|pharm/i.test(title);

/** Drug names, each over "Class" or "Indications". Inside a protocol that heads its pages, a drug is only a part of it. */
function monographTitles(pages: ScoredHeading[][]): ScoredHeading[] {
  const names = pages
    .filter((headings) => !headings.some(isRunningProtocolTitle))
    .flat()
    .filter((heading) => heading.opens && readsAsTitle(heading) && isDrugName(heading.title));
  return names.length >= 3 && names.some((heading) => heading.underText) ? names : [];
}

const typeOf = ({ size, bold }: ScoredHeading): string => `${Math.round(size)} ${bold}`;

/** Titles that are set in the type of their subheadings may still be numbered, underlined or in capitals. */
const MARKS: ((heading: ScoredHeading) => boolean)[] = [
  () => true,
  ({ printed }) => /^(?:[A-Z]{1,3}[- ]?\d|\d+[.-]\d|\d{3})/.test(printed),
  ({ underlined }) => underlined,
  ({ title }) => !/[a-z]/.test(title),
];

/** The headings of each type that wins pages, the commonest winner first. */
function byWinningType(pages: ScoredHeading[][]): ScoredHeading[][] {
  const winners = pages.flatMap((headings) => bestOf(headings.filter((heading) => heading.score > -1)) ?? []);
  const wins = new Map<string, number>();
  // The larger of two that tie comes first.
  for (const winner of winners) wins.set(typeOf(winner), (wins.get(typeOf(winner)) ?? winner.size / 100) + 1);
  const all = pages.flat();
  return [...wins]
    .sort((a, b) => b[1] - a[1])
    .slice(0, STYLES_TRIED)
    .map(([type]) => all.filter((heading) => typeOf(heading) === type));
}

const runsOn = (headings: ScoredHeading[]): boolean =>
  headings.filter((heading) => heading.underText).length >= Math.max(2, headings.length * 0.25);

/** The headings in the document's title style, if titles so set often fall in the middle of a page. */
function styledTitles(pages: ScoredHeading[][]): ScoredHeading[] {
  for (const typed of byWinningType(pages)) {
    const plausible = typed.filter(readsAsTitle);
    const listed = plausible.filter((heading) => heading.pointedAt || heading.listed);
    const isUnderOneTitle =
      pages.length <= SHORT_DOCUMENT &&
      pages[0]!.some((heading) => heading.size > typed[0]!.size + 1 && heading.score > 3);
    const pure = MARKS.map((isMarked) => typed.filter(isMarked)).find(
      (marked) => marked.length > 0 && marked.filter(readsAsTitle).length >= marked.length * 0.75,
    );
    if (pure && runsOn(pure.filter(readsAsTitle)) && !isUnderOneTitle && pages.length > 2)
      return pure.filter(readsAsTitle);
    if (runsOn(listed) && listed.length >= plausible.length * 0.3) return listed;
    // These titles each head a page, so any smaller type is that of subheadings.
    if (pure || typed.filter((heading) => heading.inTitleStyle && readsAsTitle(heading)).length >= 3) break;
  }
  return [];
}

/** For each page, in order. All are empty unless the manual is typed as one document, or has several drugs to a page. */
export function findRunOnTitles(pages: PageEvidence[]): RunOnTitle[][] {
  // Protocols that count their own pages each begin on a new one.
  const countsRestart = pages.filter((page) => page.counter?.page === 1).length > 1;
  const free = pages.map(({ headings, counter }) =>
    countsRestart && counter
      ? []
      : headings.filter((heading) => heading.zone !== 'foot' && !heading.sideways && heading.lines.length),
  );
  const styled = styledTitles(free);
  const titles = new Set([...monographTitles(free), ...styled]);
  const isChapter = (heading: ScoredHeading): boolean =>
    heading.size > (styled[0]?.size ?? Infinity) + 1 &&
    heading.pages === 1 &&
    scoreWording(heading) > NEVER_A_TITLE;

  let chapter: ScoredHeading | undefined;
  return free.map((headings) => {
    const found: RunOnTitle[] = [];
    for (const heading of headings) {
      if (isChapter(heading)) chapter = heading;
      else if (titles.has(heading)) {
        const isUnderChapter =
          chapter?.page === heading.page && chapter.lines.at(-1)! + 1 === heading.lines[0];
        const opener = isUnderChapter ? chapter! : heading;
        found.push({
          heading,
          line: found.length || opener.underText ? opener.lines[0]! : 0,
          chapter: chapter?.title,
        });
      }
    }
    return found;
  });
}
