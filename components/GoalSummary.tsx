import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeGoal } from '@/domain/study/wording';
import type { DayStatus } from '@/repositories/streak';
import { usePreferences } from '@/stores/preferences';
import { space, usePalette } from '@/theme';

import { AppText } from './ui/AppText';
import { FillRing } from './ui/FillRing';
import { Row } from './ui/Row';

/** Today's goal as a ring, beside the streak. */
export function GoalSummary({ status, size }: { status: DayStatus; size?: number }): ReactElement {
  const { answered, streakDays, qualified } = status;
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const dailyGoal = usePreferences((preferences) => preferences.dailyGoal);
  return (
    <Row wrap gap={space.lg}>
      <FillRing
        size={size}
        fraction={answered / dailyGoal}
        tone={answered >= dailyGoal ? 'good' : 'brand'}
        figure={String(answered)}
        caption={`of ${dailyGoal}`}
        label={`Today’s goal: ${answered} of ${dailyGoal} answers`}
      />
      <View style={[styles.words, { flexBasis: 128 * fontScale }]}>
        <Row wrap gap={6}>
          <View>
            <Flame
              size={22}
              color={qualified ? palette.caution : palette.quiet}
              fill={qualified ? palette.gold : 'none'}
            />
          </View>
          <AppText kind="title" style={styles.streak}>{`${streakDays}-day streak`}</AppText>
        </Row>
        <AppText ink="secondary">{describeGoal(answered, dailyGoal, streakDays, qualified)}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  streak: { flexShrink: 1 },
});
