import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { motion, space, usePalette } from '@/theme';

interface ImportDialProps {
  /** From 0 to 1. */
  fraction: number;
  ink: 'brandText' | 'good' | 'caution';
  headline: string;
  line: string | null;
}

export function ImportDial({ fraction, ink, headline, line }: ImportDialProps): ReactElement {
  const palette = usePalette();
  const still = useReducedMotion();
  const percent = Math.floor(fraction * 100);
  useAnnouncement(headline);
  return (
    <View style={styles.dial}>
      <View
        accessible
        role="progressbar"
        aria-label="Import"
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
      >
        <AnimatedCircularProgress
          size={132}
          width={10}
          rotation={0}
          lineCap="round"
          fill={percent}
          duration={still ? 0 : motion.fillMs}
          tintColor={palette[ink]}
          backgroundColor={palette.hairline}
        >
          {() =>
            ink === 'good' ? (
              <Check size={52} strokeWidth={2.5} color={palette.good} />
            ) : (
              <AppText kind="display" maxFontSizeMultiplier={1.3}>
                {percent}%
              </AppText>
            )
          }
        </AnimatedCircularProgress>
      </View>
      <View style={styles.words}>
        <AppText kind="title" centred role="status">
          {headline}
        </AppText>
        {!!line && (
          <AppText ink="secondary" centred>
            {line}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  words: { gap: space.xs, alignSelf: 'stretch' },
});
