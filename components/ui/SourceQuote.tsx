import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, themedStyles } from '@/theme';

import { AppText } from './AppText';

/** A dose must not wrap between its figure and its unit. */
const unbroken = (text: string): string => text.replace(/(\d) (?=(?:mcg|mg|g|mL|mEq|J)\b)/g, '$1\u00a0');

/** The protocol's own words, under the headings that govern them. */
export function SourceQuote({ quote, headings = [] }: { quote: string; headings?: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="figure" aria-label="From the protocol" style={styles.quote}>
      {headings.length > 0 && (
        <AppText kind="small" ink="secondary">
          {[...new Set(headings)].join(' › ')}
        </AppText>
      )}
      <AppText selectable>{`“${unbroken(quote)}”`}</AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    quote: {
      gap: space.xs,
      padding: space.md,
      borderTopRightRadius: corner.field,
      borderBottomRightRadius: corner.field,
      borderLeftWidth: 3,
      borderLeftColor: palette.gold,
      backgroundColor: palette.sunken,
    },
  }),
);
