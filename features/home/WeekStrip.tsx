import dayjs from 'dayjs';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DayDot } from '@/components/ui/DayDot';
import { Row } from '@/components/ui/Row';
import { addDays, daysFrom, type LocalDate } from '@/domain/study/localDate';
import { hasQualified, type StreakRun } from '@/domain/study/streak';
import { space, usePalette } from '@/theme';

export function WeekStrip({ today, runs }: { today: LocalDate; runs: StreakRun[] }): ReactElement {
  const palette = usePalette();
  const days = daysFrom(addDays(today, -6), 7).map((date) => ({ date, reached: hasQualified(runs, date) }));
  const label = `Goal reached on ${days.filter((day) => day.reached).length} of the last 7 days`;
  return (
    <Row spread gap={0} accessible role="img" aria-label={label}>
      {days.map(({ date, reached }) => (
        <View key={date} style={styles.day}>
          <DayDot state={reached ? 'reached' : 'blank'} isToday={date === today}>
            {reached && <Check size={16} strokeWidth={3} color={palette.onBrand} />}
          </DayDot>
          <AppText kind="small" ink={date === today ? 'text' : 'quiet'} maxFontSizeMultiplier={1.5}>
            {dayjs(date).format('dd')}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ day: { alignItems: 'center', gap: space.xs } });
