import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { frame, space, themedStyles } from '@/theme';

import { TopBar, type TopBarProps } from './TopBar';

interface ScreenFrameProps extends Partial<TopBarProps> {
  /** Stays put under the top bar: a thin bar, a search field. */
  pinned?: ReactNode;
  /** Stays put at the foot: the screen's main action. */
  foot?: ReactNode;
  /** False when the child scrolls by itself. Give a list `screenContent` as its content style. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** Safe areas, the keyboard, the top bar and the foot, in a centred column. */
export function ScreenFrame({
  title,
  pinned,
  foot,
  scrolls = true,
  scrollRef,
  children,
  ...bar
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.column} role="main">
        {title !== undefined && <TopBar title={title} {...bar} />}
        {pinned}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            contentContainerStyle={screenContent}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!foot && <View style={styles.foot}>{foot}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export const screenContent = { flexGrow: 1, padding: frame.margin, gap: frame.cardGap } as const;

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    column: { flex: 1, width: '100%', maxWidth: frame.columnWidth, alignSelf: 'center' },
    fill: { flex: 1 },
    foot: {
      gap: space.sm,
      paddingHorizontal: frame.margin,
      paddingVertical: space.md,
      borderTopWidth: 1,
      borderTopColor: palette.hairline,
    },
  }),
);
