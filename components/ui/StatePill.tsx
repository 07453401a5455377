import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, toneColours, usePalette, type Tone } from '@/theme';

import { AppText } from './AppText';

export function StatePill({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { ink, fill } = toneColours(usePalette(), tone);
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: ink }]} />
      <AppText kind="small" style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1 },
});
