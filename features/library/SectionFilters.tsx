import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { CATEGORIES, type Category, type Section } from '@/domain/protocol/model';
import { frame, space } from '@/theme';

interface SectionFiltersProps {
  sections: Section[];
  query: string;
  onQuery: (query: string) => void;
  category: Category | null;
  onCategory: (category: Category | null) => void;
}

export function SectionFilters({
  sections,
  query,
  onQuery,
  category,
  onCategory,
}: SectionFiltersProps): ReactElement {
  const present = CATEGORIES.filter((name) => name === category || sections.some((s) => s.category === name));
  return (
    <>
      <SearchField label="Find a section" value={query} onChangeText={onQuery} />
      {present.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Category"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {[null, ...present].map((name) => (
            <ToggleChip
              key={name}
              role="radio"
              label={name ?? 'All'}
              selected={name === category}
              onPress={() => onCategory(name)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -frame.margin },
  chips: { gap: space.sm, paddingHorizontal: frame.margin },
});
