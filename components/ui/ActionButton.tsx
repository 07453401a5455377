import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { corner, frame, space, themedStyles, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

const INKS = {
  filled: 'onBrand',
  outlined: 'brandText',
  plain: 'brandText',
  destructive: 'bad',
  soft: 'text',
} as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  /** `foot` is the one large pill at the foot of a screen. */
  size?: 'compact' | 'regular' | 'foot';
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** For a label that needs its surroundings to make sense, such as "Practice". */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const {
    label,
    onPress,
    look = 'filled',
    size = 'regular',
    icon: Icon,
    busy = false,
    disabled = false,
  } = props;
  const styles = useStyles();
  const ink = usePalette()[INKS[look]];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      style={[styles.button, styles[size], styles[look], disabled && styles.disabled, props.style]}
      pressedStyle={look === 'filled' ? styles.filledPressed : undefined}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        Icon && <Icon size={size === 'foot' ? 20 : 18} color={ink} />
      )}
      <AppText kind={size === 'foot' ? 'heading' : 'strong'} ink={INKS[look]} centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingVertical: space.sm,
      maxWidth: '100%',
    },
    label: { flexShrink: 1 },
    compact: { minHeight: frame.touch, borderRadius: corner.pill, paddingHorizontal: space.lg },
    regular: { minHeight: 48, borderRadius: corner.button, paddingHorizontal: space.lg },
    foot: { minHeight: 56, borderRadius: corner.pill, paddingHorizontal: space.xxl },
    filled: { backgroundColor: palette.brand },
    filledPressed: { backgroundColor: palette.brandPressed },
    outlined: { borderWidth: 1.5, borderColor: palette.brandText },
    plain: {},
    destructive: { backgroundColor: palette.badFill, borderWidth: 1.5, borderColor: palette.bad },
    soft: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.hairline },
    disabled: { opacity: 0.45 },
  }),
);
