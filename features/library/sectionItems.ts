import { holdsEveryWord, searchWords } from '@/domain/library/marking';
import { CATEGORIES, type Category, type Section } from '@/domain/protocol/model';

export type SectionItem =
  | { key: string; section: Section }
  | { key: string; category: Category; count: number; selectableIds: string[] };

/** One flat list: each category's heading, then its sections in the document's order. */
export function sectionItems(sections: Section[], query: string, only: Category | null): SectionItem[] {
  const words = searchWords(query);
  const shown = sections.filter((section) => holdsEveryWord(section.title, words));
  return CATEGORIES.filter((category) => !only || category === only).flatMap((category): SectionItem[] => {
    const group = shown.filter((section) => section.category === category);
    if (group.length === 0) return [];
    const selectableIds = group.filter((section) => !section.excluded).map((section) => section.id);
    return [
      { key: category, category, count: group.length, selectableIds },
      ...group.map((section) => ({ key: section.id, section })),
    ];
  });
}
