import type { PageLevel } from '@/domain/protocol/level';
import type { Population } from '@/domain/protocol/passage';
import { partsOf, type Part } from './blocks';
import { chartOn } from './charts';
import { driftBetween } from './drift';
import { applyFootnotes, countBody } from './footnotes';
import { levelOfLabel } from './levels';
import { doubtPolledOptions } from './optionPolls';
import { bandsOn } from './pageBand';
import { commonestSize, type Line, type PageLayout } from './pageLayout';
import { populationOfTitle } from './population';
import { newFlow, readFlow, slide, type Flow } from './readFlow';
import { Reading, type PlacedPassage, type SectionStart } from './reading';
import { middleY } from './rect';
import { findRunningLines, MARGIN } from './runningLines';
import { audienceOnly, OPEN_SCOPE } from './scope';

export type { PlacedPassage, SectionStart };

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

/** Footnotes and pictures are read apart, so that the text goes on over the page as if they were not there. */
function readPage(reading: Reading, flow: Flow, parts: Part[]): void {
  const apart = (): Flow => newFlow(reading, audienceOnly(flow.outline.scope));
  const count = countBody(parts, reading.page.height, reading.bodySize);
  const first = reading.passages.length;
  readFlow(reading, reading.chart === 'pictured' ? apart() : flow, parts.slice(0, count), true);
  applyFootnotes(parts.slice(count), reading.passages.slice(first));
  readFlow(reading, apart(), parts.slice(count), false);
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
  for (const [at, page] of pages.entries()) {
    if (at > 0) slide(flow, driftBetween(pages[at - 1]!, page, running));
    reading.page = page;
    reading.bodySize = commonestSize(page.lines.filter((line) => !running.has(line)));
    const margins = page.lines.filter((line) => running.has(line));

    reading.pagePopulation = populationOfMargins(margins);
    reading.pageLevel = levelOfMargins(page);
    reading.pageBands = bandsOn(page);
    reading.chart = chartOn(page);
    readPage(reading, flow, partsOf(page, running));
  }
  reading.endSection();
  doubtPolledOptions(reading.passages);
  return reading.passages;
}
