import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, frame, themedStyles } from '@/theme';

import { Panel } from './Panel';

export function LoadingRows({ count = 3 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index}>
          <View style={[styles.line, styles.long]} />
          <View style={[styles.line, styles.short]} />
        </Panel>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    rows: { gap: frame.cardGap },
    line: { height: 14, borderRadius: corner.pill, backgroundColor: palette.sunken },
    long: { width: '70%' },
    short: { width: '40%' },
  }),
);
