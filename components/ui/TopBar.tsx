import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/hooks/goBack';
import { frame, space, themedStyles } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** As with the system's own bars: any larger, and the bar leaves no room for the screen. */
const LARGEST_TEXT = 1.5;

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Goes back a screen unless set. Null hides the tile. */
  onBack?: (() => void) | null;
  trailing?: ReactNode;
}

export function TopBar({ title, subtitle, onBack = goBack, trailing }: TopBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        <AppText kind="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={LARGEST_TEXT}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText kind="detail" ink="quiet" numberOfLines={2} maxFontSizeMultiplier={LARGEST_TEXT}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: 64,
      paddingVertical: space.sm,
      paddingHorizontal: frame.margin - 2,
      borderBottomWidth: 1,
      borderBottomColor: palette.hairline,
    },
    titles: { flex: 1, paddingLeft: 2 },
  }),
);
