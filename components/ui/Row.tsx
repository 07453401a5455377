import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Lets children flow onto a new line, for narrow screens and large text. */
  wrap?: boolean;
  spread?: boolean;
}

export function Row({ gap = space.sm, wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <View style={[styles.row, { gap }, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
