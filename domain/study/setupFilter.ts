import type { Category } from '@/domain/protocol/model';

import { judgeSection } from './weakness';

/** An empty list of categories or of picked sections means all of them. */
export interface SetupFilter {
  categories: Category[];
  picked: string[];
  weakOnly: boolean;
}

export const NO_FILTER: SetupFilter = { categories: [], picked: [], weakOnly: false };

/** `offered` fit the categories and "weak areas only". `chosen` are the picked among them, or else all. */
export function applySetupFilter<
  Section extends { sectionId: string; category: Category; recent: boolean[] },
>(
  sections: Section[],
  { categories, picked, weakOnly }: SetupFilter,
): { offered: Section[]; chosen: Section[] } {
  const offered = sections.filter(
    ({ category, recent }) =>
      (categories.length === 0 || categories.includes(category)) &&
      (!weakOnly || judgeSection(recent).verdict === 'weak'),
  );
  const ticked = offered.filter(({ sectionId }) => picked.includes(sectionId));
  return { offered, chosen: ticked.length > 0 ? ticked : offered };
}

export function toggled<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((each) => each !== item) : [...items, item];
}
