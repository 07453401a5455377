import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DayDot } from '@/components/ui/DayDot';
import { IconButton } from '@/components/ui/IconButton';
import { Legend } from '@/components/ui/Legend';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { queryKeys } from '@/constants/queryKeys';
import { counted } from '@/domain/plural';
import { localDateOf, type LocalDate } from '@/domain/study/localDate';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listCalendarDays } from '@/repositories/overviews';
import type { DayStatus } from '@/repositories/streak';
import { space, usePalette } from '@/theme';

import { ReportPanel } from './ReportPanel';

const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

export function StreakCalendar({ status, today }: { status: DayStatus; today: LocalDate }): ReactElement {
  const palette = usePalette();
  const [monthsBack, setMonthsBack] = useState(0);
  const month = dayjs(today).startOf('month').subtract(monthsBack, 'month');
  const firstDate = localDateOf(month.toDate());
  const { data: days = [], error } = useLocalQuery(
    queryKeys.streakMonth(firstDate),
    (db) => listCalendarDays(db, firstDate, month.daysInMonth()),
    { keepPrevious: true },
  );

  return (
    <ReportPanel
      title="Streak history"
      detail={`Now ${counted(status.streakDays, 'day')} · best ${counted(status.bestDays, 'day')}`}
    >
      <Row spread>
        <IconButton icon={ChevronLeft} label="Earlier month" onPress={() => setMonthsBack(monthsBack + 1)} />
        <AppText kind="strong" centred aria-live="polite" style={styles.month}>
          {month.format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Later month"
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <Notice tone="bad" message={error?.message} />
      <Row gap={0} aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            kind="small"
            ink="quiet"
            centred
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {weekday}
          </AppText>
        ))}
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.slice(0, dayjs(days[0]?.date).day()).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {days.map(({ date, answered, qualified }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${dayjs(date).format('MMMM D')}: ${counted(answered, 'answer')}${qualified ? ', goal reached' : ''}`}
            style={styles.cell}
          >
            <DayDot
              state={qualified ? 'reached' : answered > 0 ? 'partial' : 'plain'}
              isToday={date === today}
            >
              <AppText
                kind="detail"
                ink={qualified ? 'onBrand' : date > today ? 'quiet' : 'text'}
                maxFontSizeMultiplier={1.3}
              >
                {dayjs(date).date()}
              </AppText>
            </DayDot>
          </View>
        ))}
      </View>
      <Legend
        entries={[
          { label: 'Goal reached', colour: palette.brand },
          { label: 'Some answers', colour: palette.brandTile },
        ]}
      />
    </ReportPanel>
  );
}

const styles = StyleSheet.create({
  month: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  // Just under a seventh, or rounding pushes Saturday onto the next line.
  cell: { width: '14.28%', alignItems: 'center' },
});
