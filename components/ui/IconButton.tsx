import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, frame, themedStyles, usePalette } from '@/theme';

import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A 40-point bordered tile inside a 44-point target. */
export function IconButton({ icon: Icon, label, onPress, disabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={styles.tile}>
        <Icon size={20} color={palette.text} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    target: { width: frame.touch, height: frame.touch, padding: 2 },
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: corner.field,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    disabled: { opacity: 0.4 },
  }),
);
