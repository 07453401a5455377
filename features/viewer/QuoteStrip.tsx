import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { SourceQuote } from '@/components/ui/SourceQuote';
import { frame, space, themedStyles } from '@/theme';
import type { Source } from './useSource';

const MOST_OF_SCREEN = 0.2;

interface QuoteStripProps {
  source: Source;
  /** Set while another page is showing. */
  onReturn?: () => void;
}

/** The quote in readable type, since a whole page on a phone is small. */
export function QuoteStrip({ source, onReturn }: QuoteStripProps): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MOST_OF_SCREEN;
  return (
    <View style={styles.strip}>
      {/* It keeps its room while hidden, so that the pages do not jump under a scrolling finger. */}
      <ScrollView
        style={[{ maxHeight }, onReturn && styles.away]}
        tabIndex={onReturn ? -1 : 0}
        aria-hidden={!!onReturn}
      >
        <SourceQuote quote={source.quote} headings={source.headings} />
      </ScrollView>
      {onReturn && (
        <View style={styles.over}>
          <ActionButton
            label={`Back to the quote on p. ${source.page}`}
            look="outlined"
            size="compact"
            onPress={onReturn}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    strip: {
      paddingHorizontal: frame.margin,
      paddingVertical: space.md,
      borderBottomWidth: 1,
      borderBottomColor: palette.hairline,
    },
    away: { opacity: 0 },
    over: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  }),
);
