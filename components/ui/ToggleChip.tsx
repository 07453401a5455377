import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, frame, space, themedStyles, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ToggleChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` where only one of a group can be on. */
  role?: 'checkbox' | 'radio';
}

export function ToggleChip({ label, selected, onPress, role = 'checkbox' }: ToggleChipProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {selected && <Check size={16} color={palette.brandText} />}
      <AppText kind="strong" ink={selected ? 'brandText' : 'secondary'} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: frame.touch,
      minWidth: frame.touch,
      maxWidth: '100%',
      paddingVertical: space.xs,
      paddingHorizontal: 14,
      borderRadius: corner.pill,
      borderWidth: 1.5,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    selected: { borderColor: palette.brandText, backgroundColor: palette.selected },
    label: { flexShrink: 1 },
  }),
);
