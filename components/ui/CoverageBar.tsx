import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coverage } from '@/repositories/progress';
import { corner, space, usePalette } from '@/theme';

import { Legend } from './Legend';

/** How many questions are known, being learnt and unseen. */
export function CoverageBar({
  coverage,
  height = 12,
}: {
  coverage: Coverage;
  height?: number;
}): ReactElement {
  const palette = usePalette();
  const parts = [
    { count: coverage.known, label: `${coverage.known} known`, colour: palette.good },
    { count: coverage.learning, label: `${coverage.learning} learning`, colour: palette.gold },
    { count: coverage.unseen, label: `${coverage.unseen} unseen`, colour: palette.hairline },
  ];
  return (
    <View style={styles.coverage}>
      <View aria-hidden style={[styles.bar, { height }]}>
        {parts.map(
          ({ count, label, colour }) =>
            count > 0 && (
              <View key={label} style={{ flexGrow: count, minWidth: 4, backgroundColor: colour }} />
            ),
        )}
      </View>
      <Legend entries={parts} />
    </View>
  );
}

const styles = StyleSheet.create({
  coverage: { gap: space.sm },
  bar: { flexDirection: 'row', gap: 2, borderRadius: corner.pill, overflow: 'hidden' },
});
