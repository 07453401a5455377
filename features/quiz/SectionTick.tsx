import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatePill } from '@/components/ui/StatePill';
import { Tappable } from '@/components/ui/Tappable';
import { TickBox } from '@/components/ui/TickBox';
import { corner, space, themedStyles } from '@/theme';

interface SectionTickProps {
  title: string;
  detail: string;
  weak?: boolean;
  ticked: boolean;
  onPress: () => void;
}

export function SectionTick({ title, detail, weak, ticked, onPress }: SectionTickProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={ticked}
      onPress={() => onPress()}
      style={[styles.row, ticked && styles.ticked]}
    >
      <TickBox ticked={ticked} />
      <View style={styles.words}>
        <AppText kind="strong">{title}</AppText>
        <AppText kind="detail" ink="secondary">
          {detail}
        </AppText>
      </View>
      <View>{weak && <StatePill tone="bad" label="Weak" />}</View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: 10,
      paddingHorizontal: 14,
      borderRadius: corner.choice,
      borderWidth: 1.5,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    ticked: { borderColor: palette.brandText, backgroundColor: palette.selected },
    words: { flex: 1 },
  }),
);
