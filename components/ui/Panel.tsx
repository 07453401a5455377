import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, frame, space, themedStyles } from '@/theme';

import { Tappable } from './Tappable';

interface PanelProps extends ViewProps {
  onPress?: () => void;
}

/** The white card. Its children stack, 12 points apart. */
export function Panel({ onPress, style, ...rest }: PanelProps): ReactElement {
  const styles = useStyles();
  if (onPress) return <Tappable onPress={() => onPress()} style={[styles.panel, style]} {...rest} />;
  return <View style={[styles.panel, style]} {...rest} />;
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    panel: {
      gap: space.md,
      padding: frame.cardPadding,
      borderRadius: corner.card,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
      boxShadow: `0 8px 20px ${palette.shadow}`,
    },
  }),
);
