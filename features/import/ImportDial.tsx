import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FillRing } from '@/components/ui/FillRing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space, type Tone } from '@/theme';

interface ImportDialProps {
  /** From 0 to 1. */
  fraction: number;
  tone: Tone;
  headline: string;
  line: string | null;
}

export function ImportDial({ fraction, tone, headline, line }: ImportDialProps): ReactElement {
  const figure = `${Math.floor(fraction * 100)}%`;
  useAnnouncement(headline);
  return (
    <View style={styles.dial}>
      <FillRing
        size={128}
        tone={tone}
        fraction={fraction}
        figure={figure}
        caption="imported"
        label={`${figure} imported`}
      />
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
