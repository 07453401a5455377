import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles, usePalette } from '@/theme';

/** Only the drawing: the row around it is the checkbox. */
export function TickBox({ ticked }: { ticked: boolean }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.box, ticked && styles.ticked]}>
      {ticked && <Check size={16} strokeWidth={3} color={palette.onBrand} />}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 7,
      borderWidth: 1.5,
      borderColor: palette.outline,
    },
    ticked: { borderColor: palette.brand, backgroundColor: palette.brand },
  }),
);
