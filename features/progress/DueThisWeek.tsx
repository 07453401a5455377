import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { counted } from '@/domain/plural';
import type { ProgressOverview } from '@/repositories/overviews';
import { corner, space, themedStyles } from '@/theme';

import { ReportPanel } from './ReportPanel';

export function DueThisWeek({ dueThisWeek }: Pick<ProgressOverview, 'dueThisWeek'>): ReactElement {
  const styles = useStyles();
  const total = dueThisWeek.reduce((sum, { due }) => sum + due, 0);
  return (
    <ReportPanel title="Due this week" detail={`${counted(total, 'question')} to review before you forget`}>
      <Row gap={space.xs}>
        {dueThisWeek.map(({ date, due }, offset) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${offset === 0 ? 'Today' : dayjs(date).format('dddd')}: ${due} due`}
            style={[styles.day, offset === 0 && styles.today]}
          >
            <AppText kind="small" ink={offset === 0 ? 'brandText' : 'secondary'} maxFontSizeMultiplier={1.3}>
              {offset === 0 ? 'Now' : dayjs(date).format('dd')}
            </AppText>
            <AppText
              kind={due > 99 ? 'small' : 'heading'}
              ink={due > 0 ? 'text' : 'secondary'}
              maxFontSizeMultiplier={1.3}
            >
              {due > 0 ? due : '–'}
            </AppText>
          </View>
        ))}
      </Row>
    </ReportPanel>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    day: {
      flex: 1,
      alignSelf: 'stretch',
      alignItems: 'center',
      paddingVertical: space.sm,
      borderRadius: corner.field,
      backgroundColor: palette.sunken,
    },
    today: { backgroundColor: palette.brandTile },
  }),
);
