import type { Population } from '@/domain/protocol/passage';
import { partsOf } from './blocks';
import type { Line, PageLayout } from './pageLayout';
import { populationOfTitle } from './population';
import { newFlow, readFlow } from './readFlow';
import { Reading, type PlacedPassage, type SectionStart } from './reading';
import { findRunningLines } from './runningLines';
import { OPEN_SCOPE } from './scope';

export type { PlacedPassage, SectionStart };

function commonestSize(lines: Line[]): number {
  const letters = new Map<number, number>();
  for (const { size, text } of lines) letters.set(size, (letters.get(size) ?? 0) + text.length);
  return [...letters].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0;
}

/** "Adult Treatment Protocols" at the foot of each page. */
function populationOfMargins(lines: Line[]): Population {
  const text = lines
    .map((line) => line.text)
    .filter((line) => line.length <= 60)
    .join(' | ');
  return /adult|p(a?ediatric|eds)/i.test(text) ? populationOfTitle(text) : 'any';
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
    reading.pagePopulation = populationOfMargins(page.lines.filter((line) => running.has(line)));
    readFlow(reading, flow, partsOf(page, running), true);
  }
  reading.endSection();
  return reading.passages;
}
