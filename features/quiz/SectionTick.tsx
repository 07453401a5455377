import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatePill } from '@/components/ui/StatePill';
import { Tappable } from '@/components/ui/Tappable';
import { corner, space, themedStyles, usePalette } from '@/theme';

interface SectionTickProps {
  title: string;
  detail: string;
  weak?: boolean;
  ticked: boolean;
  onPress: () => void;
}

export function SectionTick({ title, detail, weak, ticked, onPress }: SectionTickProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable
      role="checkbox"
      aria-checked={ticked}
      onPress={() => onPress()}
      style={[styles.row, ticked && styles.ticked]}
    >
      <View style={[styles.box, ticked && styles.filled]}>
        {ticked && <Check size={16} strokeWidth={3} color={palette.onBrand} />}
      </View>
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
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 7,
      borderWidth: 1.5,
      borderColor: palette.outline,
    },
    filled: { borderColor: palette.brand, backgroundColor: palette.brand },
    words: { flex: 1 },
  }),
);
