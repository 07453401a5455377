import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, frame, space, themedStyles } from '@/theme';

import { AppText } from './AppText';

export interface OverlayProps {
  visible: boolean;
  title: string;
  /** Also called by Android's back button, Escape and a tap outside. */
  onClose: () => void;
  children?: ReactNode;
}

/** What a bottom sheet and a confirmation card have in common. */
export function Overlay({
  place,
  visible,
  title,
  onClose,
  children,
}: OverlayProps & { place: 'bottom' | 'centre' }): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  // Unmounted rather than hidden: iOS cannot present one modal while another is still fading out.
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.area, styles[place], { paddingTop: insets.top + space.xl }]}>
          <View
            style={[
              styles.surface,
              place === 'bottom' ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.card,
            ]}
          >
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              <AppText kind="title" role="heading" aria-level={2}>
                {title}
              </AppText>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    area: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
    bottom: { justifyContent: 'flex-end' },
    centre: { justifyContent: 'center', padding: frame.margin },
    surface: { width: '100%', flexShrink: 1, backgroundColor: palette.card },
    sheet: {
      maxWidth: frame.columnWidth,
      borderTopLeftRadius: corner.sheet,
      borderTopRightRadius: corner.sheet,
    },
    card: { maxWidth: 400, borderRadius: corner.card },
    content: { padding: frame.margin, gap: space.md },
  }),
);
