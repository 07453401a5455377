import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { TextRun } from '@/domain/library/marking';
import { themedStyles } from '@/theme';

interface MarkedTextProps extends ComponentProps<typeof AppText> {
  runs: TextRun[];
  mark?: 'highlighted' | 'struck';
}

export function MarkedText({ runs, mark = 'highlighted', ...rest }: MarkedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText {...rest}>
      {runs.map(({ text, marked }, index) =>
        marked ? (
          <Text key={index} style={styles[mark]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    highlighted: { fontWeight: '700', color: palette.text, backgroundColor: palette.highlight },
    struck: { textDecorationLine: 'line-through' },
  }),
);
