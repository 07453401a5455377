import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { motion, toneColours, usePalette, type Tone } from '@/theme';

import { AppText } from './AppText';

interface FillRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** In the middle: a figure, and a small line under it. */
  figure: string;
  caption: string;
  label: string;
  tone?: Tone;
  size?: number;
}

export function FillRing({
  fraction,
  figure,
  caption,
  label,
  tone = 'brand',
  size = 96,
}: FillRingProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, fraction) * 100);
  const side = Math.round(size * Math.max(1, Math.min(useWindowDimensions().fontScale, 1.6)));
  return (
    <View accessible role="img" aria-label={label}>
      <AnimatedCircularProgress
        size={side}
        width={Math.round(size / 10)}
        fill={percent}
        prefill={useReducedMotion() ? percent : 0}
        duration={motion.fillMs}
        rotation={0}
        lineCap="round"
        tintColor={toneColours(palette, tone).ink}
        backgroundColor={palette.hairline}
      />
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        <AppText kind={size > 110 ? 'display' : 'title'} maxFontSizeMultiplier={1.6}>
          {figure}
        </AppText>
        <AppText kind="small" ink="quiet" maxFontSizeMultiplier={1.6}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', justifyContent: 'center' } });
