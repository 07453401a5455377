import type { PageLevel } from '@/domain/protocol/level';
import type { Population } from '@/domain/protocol/passage';
import { partsOf } from './blocks';
import { levelOfLabel } from './levels';
import { bandsOn } from './pageBand';
import { commonestSize, type Item, type Line, type PageLayout } from './pageLayout';
import { populationOfTitle } from './population';
import { newFlow, readFlow } from './readFlow';
import { Reading, type PlacedPassage, type SectionStart } from './reading';
import { middleY } from './rect';
import { findRunningLines, MARGIN } from './runningLines';
import { OPEN_SCOPE } from './scope';

export type { PlacedPassage, SectionStart };

const FEWEST_CHART_BOXES = 3;

function countLinked(items: Item[]): number {
  const tables = items.filter((item) => typeof item !== 'number');
  return tables.reduce(
    (count, { linked, cells }) => count + (linked ? 1 : 0) + countLinked(cells.flatMap((cell) => cell.items)),
    0,
  );
}

function chartOn({ body, lines }: PageLayout): Reading['chart'] {
  const linked = countLinked(body);
  if (linked > 0 && lines.filter((line) => /^(yes|no)$/i.test(line.text)).length >= 2) return 'decisions';
  return linked >= FEWEST_CHART_BOXES ? 'steps' : null;
}

/** "Adult Treatment Protocols" at the foot of each page. */
function populationOfMargins(lines: Line[]): Population {
  const text = lines
    .map((line) => line.text)
    .filter((line) => line.length <= 60)
    .join(' | ');
  return /adult|p(a?ediatric|eds)/i.test(text) ? populationOfTitle(text) : 'any';
}

/** "ALS Standing Orders" at the head or foot of a page that names no other level. */
function levelOfMargins({ lines, height }: PageLayout): PageLevel | null {
  const inMargin = (line: Line): boolean => Math.min(middleY(line), height - middleY(line)) < height * MARGIN;
  const stated = lines.find(
    (line) =>
      inMargin(line) &&
      /^\w+( \w+)+$/.test(line.text) &&
      !/\band\b/i.test(line.text) &&
      levelOfLabel(line.text),
  );
  const level = stated ? levelOfLabel(stated.text) : null;
  return level && lines.every((line) => (levelOfLabel(line.text) ?? level) === level) ? level : null;
}

/**
 * Turns laid-out pages into passages, carrying headings, lists and tables over page breaks within a section.
 * Pass `running` when it is already known.
 */
export function buildPassages(
  pages: PageLayout[],
  starts: SectionStart[],
  running: Set<Line> = findRunningLines(pages),
): PlacedPassage[] {
  const reading = new Reading([...starts].sort((a, b) => a.page - b.page || a.line - b.line));
  const flow = newFlow(reading, OPEN_SCOPE);
  for (const page of pages) {
    reading.page = page;
    reading.bodySize = commonestSize(page.lines.filter((line) => !running.has(line)));
    const margins = page.lines.filter((line) => running.has(line));
    reading.pagePopulation = populationOfMargins(margins);
    reading.pageLevel = levelOfMargins(page);
    reading.pageBands = bandsOn(page);
    reading.chart = chartOn(page);
    readFlow(reading, flow, partsOf(page, running), true);
  }
  reading.endSection();
  return reading.passages;
}
