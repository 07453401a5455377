import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, themedStyles } from '@/theme';

interface DayDotProps {
  /** `partial`: some answers, short of the goal. */
  state: 'reached' | 'partial' | 'blank' | 'plain';
  isToday: boolean;
  children?: ReactNode;
}

/** One day of a streak. */
export function DayDot({ state, isToday, children }: DayDotProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, styles[state], isToday && styles.today]}>{children}</View>;
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    dot: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
    reached: { backgroundColor: palette.brand },
    partial: { backgroundColor: palette.brandTile },
    blank: { backgroundColor: palette.sunken },
    plain: {},
    today: { borderWidth: 2, borderColor: palette.gold },
  }),
);
