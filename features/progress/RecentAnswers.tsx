import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { counted } from '@/domain/plural';
import { trendOf } from '@/domain/study/weakness';
import { describeTally } from '@/domain/study/wording';
import type { Standing } from '@/repositories/standings';
import { space, usePalette } from '@/theme';

import { ReportPanel } from './ReportPanel';
import { TREND_LOOKS } from './standingLooks';
import { StandingPills } from './StandingPills';

export function RecentAnswers({ standing }: { standing: Standing }): ReactElement {
  const palette = usePalette();
  const { recent } = standing;
  const trend = trendOf(recent);
  return (
    <ReportPanel
      title="Recent answers"
      detail={recent.length > 0 ? `The last ${counted(recent.length, 'answer')}, oldest first` : undefined}
    >
      <StandingPills standing={standing} />
      {recent.length > 0 && (
        <>
          <Row
            wrap
            gap={space.xs}
            accessible
            role="img"
            aria-label={recent.map((correct) => (correct ? 'right' : 'wrong')).join(', ')}
          >
            {recent.map((correct, place) => {
              const Icon = correct ? Check : X;
              return (
                <View
                  key={place}
                  style={[styles.mark, { backgroundColor: palette[correct ? 'goodFill' : 'badFill'] }]}
                >
                  <Icon size={15} strokeWidth={3} color={palette[correct ? 'good' : 'bad']} />
                </View>
              );
            })}
          </Row>
          <View>
            {trend && (
              <AppText kind="detail" ink="secondary">
                {`${TREND_LOOKS[trend.direction].label}: ${trend.later.correct} of the last ${trend.later.answered} right, after ${trend.earlier.correct} of ${trend.earlier.answered}`}
              </AppText>
            )}
            <AppText kind="detail" ink="secondary">{`All time: ${describeTally(standing)}`}</AppText>
          </View>
        </>
      )}
    </ReportPanel>
  );
}

const styles = StyleSheet.create({
  mark: { width: 27, height: 27, alignItems: 'center', justifyContent: 'center', borderRadius: space.sm },
});
