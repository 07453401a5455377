import { router } from 'expo-router';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { screenContent } from '@/components/ui/ScreenFrame';
import type { Category } from '@/domain/protocol/model';
import { frame, space } from '@/theme';

import { SectionFilters } from './SectionFilters';
import { sectionItems, type SectionItem } from './sectionItems';
import { SectionRow } from './SectionRow';
import type { ProtocolDetail } from './useProtocolDetail';

interface SectionListProps {
  detail: ProtocolDetail;
  header: ReactElement;
  selected: ReadonlySet<string>;
  onSelect: (ids: string[], selected: boolean) => void;
}

export function SectionList({ detail, header, selected, onSelect }: SectionListProps): ReactElement {
  const { protocol, sections, questionCounts } = detail;
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const items = useMemo(() => sectionItems(sections, query, category), [sections, query, category]);

  function renderItem({ item }: { item: SectionItem }): ReactElement {
    if ('section' in item) {
      const { id } = item.section;
      const questions = questionCounts[id] ?? 0;
      return (
        <SectionRow
          section={item.section}
          questions={questions}
          selected={selected.has(id)}
          onSelect={onSelect}
        />
      );
    }
    const allSelected = item.selectableIds.every((id) => selected.has(id));
    const label = allSelected ? 'Deselect all' : 'Select all';
    return (
      <Row spread wrap style={styles.group}>
        <AppText kind="heading" role="heading" aria-level={2}>
          {item.category}
          <AppText ink="quiet">{`  ${item.count}`}</AppText>
        </AppText>
        {item.selectableIds.length > 0 && (
          <ActionButton
            look="plain"
            size="compact"
            label={label}
            spokenLabel={`${label} in ${item.category}`}
            onPress={() => onSelect(item.selectableIds, !allSelected)}
            style={styles.flush}
          />
        )}
      </Row>
    );
  }

  const words = query.trim();
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenContent, styles.list]}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* Out of the way while typing, so that the matches are above the keyboard. */}
          {!query && header}
          {sections.length > 0 && (
            <SectionFilters {...{ sections, query, category }} onQuery={setQuery} onCategory={setCategory} />
          )}
        </View>
      }
      ListFooterComponent={
        words ? (
          <ListRow
            icon={TextSearch}
            title={`Search the text for “${words}”`}
            detail={items.length === 0 ? 'No section title matches.' : undefined}
            onPress={() =>
              router.navigate({ pathname: '/protocol/[id]/search', params: { id: protocol.id, q: words } })
            }
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  header: { gap: frame.cardGap },
  group: { minHeight: frame.touch },
  flush: { paddingHorizontal: space.xs },
});
