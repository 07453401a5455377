import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Hairline } from '@/components/ui/Hairline';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { queryKeys } from '@/constants/queryKeys';
import type { Category } from '@/domain/protocol/model';
import { RECENT_ANSWERS } from '@/domain/study/weakness';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { ProgressOverview } from '@/repositories/overviews';
import { questionCountOf, type StudyScope } from '@/repositories/progress';
import { listStandings } from '@/repositories/standings';
import { space } from '@/theme';

import { ReportPanel } from './ReportPanel';
import { StandingPills } from './StandingPills';

const FIRST_SHOWN = 10;
const SHOWN_PER_TAP = 40;

interface SectionStandingsProps extends Pick<ProgressOverview, 'categories'> {
  scope: StudyScope;
  namesProtocols: boolean;
}

export function SectionStandings({ scope, categories, namesProtocols }: SectionStandingsProps): ReactElement {
  const [filter, setFilter] = useState({ category: null as Category | null, limit: FIRST_SHOWN });
  const { data: standings = [], error } = useLocalQuery(
    queryKeys.standings(scope, filter),
    (db) => listStandings(db, scope, filter),
    { keepPrevious: true },
  );
  const sections = categories
    .filter(({ category }) => (filter.category ?? category) === category)
    .reduce((sum, totals) => sum + totals.sections, 0);

  return (
    <ReportPanel
      title="Accuracy by section"
      detail={`The last ${RECENT_ANSWERS} answers of each, weakest first`}
    >
      <Row wrap role="radiogroup" aria-label="Category">
        {[null, ...categories.map(({ category }) => category)].map((category) => (
          <ToggleChip
            key={category ?? 'All'}
            role="radio"
            label={category ?? 'All'}
            selected={category === filter.category}
            onPress={() => setFilter({ category, limit: FIRST_SHOWN })}
          />
        ))}
      </Row>
      <Notice tone="bad" message={error?.message} />
      {standings.map((standing) => {
        const questions = questionCountOf(standing);
        const details = [
          questions > 0 && `${questions - standing.unseen} of ${questions} seen`,
          questions > standing.unseen && `${standing.known} known`,
          namesProtocols && standing.protocolName,
        ];
        return (
          <View key={standing.sectionId} style={styles.entry}>
            <Hairline />
            <ListRow
              bare
              title={standing.title}
              onPress={() => router.navigate(`/progress/${standing.sectionId}`)}
            >
              <StandingPills standing={standing} />
              {details.some(Boolean) && (
                <AppText kind="detail" ink="quiet">
                  {details.filter(Boolean).join(' · ')}
                </AppText>
              )}
            </ListRow>
          </View>
        );
      })}
      {sections > filter.limit && (
        <ActionButton
          label={`Show more sections (${sections - filter.limit})`}
          look="soft"
          onPress={() => setFilter({ ...filter, limit: filter.limit + SHOWN_PER_TAP })}
        />
      )}
    </ReportPanel>
  );
}

const styles = StyleSheet.create({ entry: { gap: space.md } });
