import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { corner, motion, themedStyles, toneColours, usePalette, type Tone } from '@/theme';

interface FillBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
  height?: number;
}

export function FillBar({ fraction, label, tone = 'brand', height = 8 }: FillBarProps): ReactElement {
  const styles = useStyles();
  const { ink } = toneColours(usePalette(), tone);
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  const filled = useSharedValue(0);
  useEffect(() => filled.set(withTiming(percent, { duration: motion.fillMs })), [filled, percent]);
  const filling = useAnimatedStyle(() => ({ width: `${filled.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: ink }, filling]} />
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    track: { borderRadius: corner.pill, backgroundColor: palette.hairline, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: corner.pill },
  }),
);
