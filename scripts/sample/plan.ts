import type { FoundSection } from '@/domain/protocol/model';

import { sectionsOf, type Edition } from './content/editions';
import type { SampleSection } from './content/model';

export const SAMPLE_PAGES = 40;
const FRONT_PAGES = 3;
const FEWEST_PAGES_WITH_FRONT = 10;

export interface PlacedSection extends SampleSection, FoundSection {
  number: number;
  /** Its name in the contents, where sections of one title are told apart. */
  listedAs: string;
}

/**
 * Where each section falls. A short file has no cover, contents or revision log, and a long one
 * repeats the sections under new titles.
 */
export function planSample(edition: Edition = 1, pageCount = SAMPLE_PAGES): PlacedSection[] {
  const sections = sectionsOf(edition);
  const placed: PlacedSection[] = [];
  let startPage = pageCount < FEWEST_PAGES_WITH_FRONT ? 1 : FRONT_PAGES + 1;
  while (startPage <= pageCount) {
    const section = sections[placed.length % sections.length]!;
    const round = Math.floor(placed.length / sections.length);
    const title = round ? `${section.title}, District ${String.fromCharCode(64 + round)}` : section.title;
    const hasTwin = sections.some((other) => other !== section && other.title === section.title);
    const pages = section.pages.slice(0, pageCount - startPage + 1);
    placed.push({
      ...section,
      title,
      pages,
      listedAs: hasTwin ? `${title} (${section.chapter.split(' ')[0]})` : title,
      number: 101 + placed.length,
      startPage,
      endPage: startPage + pages.length - 1,
    });
    startPage += pages.length;
  }
  return placed;
}
