import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { SampleWarning } from '@/components/ui/SampleWarning';
import { screenContent, ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchField } from '@/components/ui/SearchField';
import { queryKeys } from '@/constants/queryKeys';
import { fromFirstMark, markWords, searchWords } from '@/domain/library/marking';
import { warningOf } from '@/domain/library/readingView';
import { scopeOf } from '@/domain/library/scope';
import { counted } from '@/domain/plural';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useProtocols } from '@/hooks/useProtocols';
import { searchPassages, type SearchHit } from '@/repositories/passages';
import { frame, space } from '@/theme';

import { openPage, openSection } from './links';
import { MarkedText } from './MarkedText';

const MAX_HITS = 100;
const MIN_CHARACTERS = 2;

function Hit({
  protocolId,
  hit,
  words,
}: {
  protocolId: string;
  hit: SearchHit;
  words: string[];
}): ReactElement {
  const [scope, warning] = [scopeOf(hit), warningOf(hit)];
  const open = (): void =>
    hit.sectionId ? openSection(hit.sectionId, hit.ordinal) : openPage(protocolId, hit.page, hit.text);
  return (
    <Panel onPress={open} style={styles.hit}>
      <Row spread style={styles.top}>
        <AppText kind="strong" style={styles.title}>
          {hit.sectionTitle ?? 'Outside the sections'}
        </AppText>
        <AppText kind="detail" ink="quiet">
          p. {hit.page}
        </AppText>
      </Row>
      {!!scope && (
        <AppText kind="detail" ink="brandText">
          {scope}
        </AppText>
      )}
      {!!hit.parentText && (
        <AppText kind="detail" ink="secondary" numberOfLines={2}>
          Under: {hit.parentText}
        </AppText>
      )}
      <MarkedText ink="secondary" numberOfLines={4} runs={fromFirstMark(markWords(hit.text, words))} />
      {!!warning && (
        <AppText kind="small" ink="caution">
          {warning}
        </AppText>
      )}
    </Panel>
  );
}

export function TextSearchScreen({
  id,
  initialQuery = '',
}: {
  id: string;
  initialQuery?: string;
}): ReactElement {
  const protocol = useProtocols().data?.find((listed) => listed.id === id);
  const [typed, setTyped] = useState(initialQuery);
  const query = useDeferredValue(typed.trim());
  const search = useLocalQuery(
    queryKeys.textSearch(id, query),
    async (db) => {
      const words = query.length < MIN_CHARACTERS ? [] : searchWords(query);
      return { words, hits: await searchPassages(db, id, words, MAX_HITS + 1) };
    },
    { keepPrevious: true },
  );
  const { words = [], hits = [] } = search.data ?? {};
  const tally =
    hits.length > MAX_HITS
      ? `The best ${MAX_HITS} matches. Add a word to narrow them.`
      : counted(hits.length, 'match', 'matches');
  return (
    <ScreenFrame
      scrolls={false}
      title="Search text"
      subtitle={protocol?.name}
      pinned={
        <View style={styles.field}>
          <SearchField
            label="Drug, dose or any words"
            value={typed}
            onChangeText={setTyped}
            autoFocus={!initialQuery}
          />
          <SampleWarning isSample={protocol?.isSample ?? false} />
          <Notice tone="bad" message={search.error && `The search failed: ${search.error.message}`} />
        </View>
      }
    >
      <FlatList
        data={hits.slice(0, MAX_HITS)}
        keyExtractor={(hit) => String(hit.ordinal)}
        renderItem={({ item }) => <Hit protocolId={id} hit={item} words={words} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[screenContent, styles.list]}
        ListHeaderComponent={
          hits.length > 0 ? (
            <AppText kind="detail" ink="secondary" role="status">
              {tally}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          words.length > 0 ? (
            <BlankSlate
              icon={SearchX}
              title="No matches"
              message="Try fewer words, or a drug’s other name."
            />
          ) : (
            <BlankSlate
              icon={TextSearch}
              title="Search every page"
              message="Headings count too, so “pediatric epinephrine” finds the child’s dose. It works offline."
            />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm, paddingHorizontal: frame.margin, paddingTop: space.md, paddingBottom: space.xs },
  list: { paddingTop: space.sm, gap: space.sm },
  hit: { gap: space.xs, paddingVertical: 14 },
  top: { alignItems: 'baseline' },
  title: { flex: 1 },
});
