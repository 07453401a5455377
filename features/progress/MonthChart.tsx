import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/AppText';
import { Legend } from '@/components/ui/Legend';
import { Row } from '@/components/ui/Row';
import { counted } from '@/domain/plural';
import { percentOf } from '@/domain/study/weakness';
import type { DayTotal } from '@/repositories/progress';
import { usePreferences } from '@/stores/preferences';
import { lettering, usePalette } from '@/theme';

import { ReportPanel } from './ReportPanel';

const AXIS_WIDTH = 30;
const PLOT_HEIGHT = 120;

const shortDate = (day: DayTotal | undefined): string => dayjs(day?.localDate).format('MMM D');

export function MonthChart({ days }: { days: DayTotal[] }): ReactElement {
  const palette = usePalette();
  // A third as strong, so that it differs from the green in lightness as well as hue.
  const wrongColour = `${palette.bad}59`;
  const dailyGoal = usePreferences((preferences) => preferences.dailyGoal);
  const [width, setWidth] = useState(0);
  const sum = (key: 'answered' | 'correct' | 'wrong'): number =>
    days.reduce((total, day) => total + day[key], 0);
  const [answered, correct, wrong] = [sum('answered'), sum('correct'), sum('wrong')];
  const flagged = answered - correct - wrong;
  const studied = days.filter((day) => day.answered > 0);
  const slot = (width - AXIS_WIDTH) / days.length;
  const spoken = studied.map((day) => `${shortDate(day)}: ${day.correct} right, ${day.wrong} wrong`);

  return (
    <ReportPanel
      title={`Last ${days.length} days`}
      detail={
        answered > 0
          ? `${counted(answered, 'answer')} on ${counted(studied.length, 'day')} · ${percentOf({ correct, answered: correct + wrong })}% right`
          : 'No answers in this time'
      }
    >
      <View
        accessible
        role="img"
        aria-label={['Answers by day', ...spoken].join('. ')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.plot}>
          {width > 0 && (
            <BarChart
              stackData={days.map((day) => ({
                stacks: [
                  { value: day.correct, color: palette.good },
                  { value: day.wrong, color: wrongColour },
                  { value: day.answered - day.correct - day.wrong, color: palette.outline },
                ],
              }))}
              width={width - AXIS_WIDTH}
              height={PLOT_HEIGHT}
              maxValue={10 * Math.ceil(Math.max(dailyGoal, ...days.map((day) => day.answered)) / 10)}
              noOfSections={2}
              barWidth={slot * 0.7}
              spacing={slot * 0.3}
              initialSpacing={0}
              endSpacing={0}
              yAxisLabelWidth={AXIS_WIDTH}
              yAxisThickness={0}
              yAxisTextStyle={{ ...lettering.small, color: palette.quiet }}
              xAxisColor={palette.outline}
              xAxisLabelsHeight={0}
              rulesType="solid"
              rulesColor={palette.hairline}
              disableScroll
              disablePress
            />
          )}
        </View>
        <Row spread style={styles.dates}>
          {[shortDate(days[0]), shortDate(days[days.length >> 1]), 'Today'].map((label) => (
            <AppText key={label} kind="small" ink="quiet" maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          ))}
        </Row>
      </View>
      <Legend
        entries={[
          { label: `${correct} right`, colour: palette.good },
          { label: `${wrong} wrong`, colour: wrongColour },
          ...(flagged > 0 ? [{ label: `${flagged} flagged`, colour: palette.outline }] : []),
        ]}
      />
    </ReportPanel>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 18, overflow: 'hidden', pointerEvents: 'none' },
  dates: { paddingLeft: AXIS_WIDTH },
});
