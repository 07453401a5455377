import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { screenContent, ScreenFrame } from '@/components/ui/ScreenFrame';
import { queryKeys } from '@/constants/queryKeys';
import { counted } from '@/domain/plural';
import { QUIZ_LENGTH } from '@/domain/study/quizPlan';
import { applySetupFilter, NO_FILTER, toggled } from '@/domain/study/setupFilter';
import { ENOUGH_ANSWERS, judgeSection, WEAK_BELOW_PERCENT } from '@/domain/study/weakness';
import { describeMatches } from '@/domain/study/wording';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { useToday } from '@/hooks/useToday';
import { questionCountOf } from '@/repositories/progress';
import { getProtocol } from '@/repositories/protocols';
import { planQuiz } from '@/repositories/quizPlanning';
import { listStandings, type Standing } from '@/repositories/standings';
import { useStudyLevel } from '@/stores/preferences';
import { space } from '@/theme';

import { SectionTick } from './SectionTick';
import { SetupOptions } from './SetupOptions';
import { WaysForward } from './WaysForward';

const NO_WEAK_AREAS = `No section here is weak. That takes ${ENOUGH_ANSWERS} answers or more, with under ${WEAK_BELOW_PERCENT}% right.`;

const questionsIn = (sections: Standing[]): number =>
  sections.reduce((sum, section) => sum + questionCountOf(section), 0);

export function SetupScreen({
  protocolId,
  firstPicked,
}: {
  protocolId: string;
  firstPicked: string[];
}): ReactElement {
  const [today, level] = [useToday(), useStudyLevel()];
  const [filter, setFilter] = useState({ ...NO_FILTER, picked: firstPicked });
  const [count, setCount] = useState<number>(QUIZ_LENGTH.usual);
  const start = useStartQuiz('replace');
  const query = useLocalQuery(queryKeys.quizSetup(protocolId, level), async (db) => {
    const protocol = await getProtocol(db, protocolId);
    return protocol && { protocol, sections: await listStandings(db, { protocolId, level }) };
  });
  // Those picked on the way here lead the list, so that they are in sight.
  const leads = ({ sectionId }: Standing): number => Number(firstPicked.includes(sectionId));
  const sections = [...(query.data?.sections ?? [])].sort(
    (a, b) => leads(b) - leads(a) || a.position - b.position,
  );
  const { offered, chosen } = applySetupFilter(sections, filter);
  const sectionIds = chosen.map(({ sectionId }) => sectionId);
  const settings = { count, level, today };
  const preview = useLocalQuery(
    queryKeys.quizPreview(sectionIds, settings),
    async (db) => (await planQuiz(db, { kind: 'setup', sectionIds }, settings)).length,
    { enabled: !!query.data, keepPrevious: true },
  );
  const askable = preview.data;
  if (!query.data || askable === undefined)
    return <PendingScreen title="Quiz setup" query={query.data ? preview : query} />;

  const narrowed = chosen.length < sections.length;
  const allTicked = !offered.some(({ sectionId }) => filter.picked.includes(sectionId));
  return (
    <ScreenFrame
      title="Quiz setup"
      subtitle={query.data.protocol.name}
      scrolls={false}
      foot={
        <>
          <AppText kind="detail" ink="secondary" centred role="status">
            {describeMatches(questionsIn(chosen), askable, count)}
          </AppText>
          {askable < count && (
            <WaysForward
              protocolId={protocolId}
              sectionIds={sectionIds}
              onWiden={narrowed ? () => setFilter(NO_FILTER) : undefined}
            />
          )}
          <Notice tone="bad" message={start.error?.message} />
          <ActionButton
            size="foot"
            label="Start quiz"
            icon={Play}
            disabled={askable === 0}
            busy={start.isPending}
            onPress={() =>
              start.mutate({
                kind: 'setup',
                protocolId,
                sectionIds,
                count,
                topUp: !allTicked || filter.weakOnly,
              })
            }
          />
        </>
      }
    >
      <FlatList
        data={offered}
        keyExtractor={({ sectionId }) => sectionId}
        contentContainerStyle={[screenContent, styles.list]}
        ListHeaderComponent={
          <View style={styles.list}>
            <SetupOptions
              sections={sections}
              filter={filter}
              onFilter={setFilter}
              count={count}
              onCount={setCount}
            />
            <GroupTitle title="Sections" />
            {offered.length === 0 ? (
              <Notice message={filter.weakOnly ? NO_WEAK_AREAS : 'No section is in study.'} />
            ) : (
              <SectionTick
                title={filter.weakOnly ? 'All weak sections' : 'All sections'}
                detail={`${counted(offered.length, 'section')} · ${counted(questionsIn(offered), 'question')}`}
                ticked={allTicked}
                onPress={() => setFilter({ ...filter, picked: [] })}
              />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <SectionTick
            title={item.title}
            detail={`${item.category} · ${counted(questionCountOf(item), 'question')}`}
            weak={judgeSection(item.recent).verdict === 'weak'}
            ticked={filter.picked.includes(item.sectionId)}
            onPress={() => setFilter({ ...filter, picked: toggled(filter.picked, item.sectionId) })}
          />
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
