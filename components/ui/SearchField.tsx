import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { corner, frame, space, themedStyles, usePalette } from '@/theme';

import { Tappable } from './Tappable';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.quiet}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...input}
      />
      <View style={[styles.end, styles.glass]}>
        <Search size={18} color={palette.quiet} />
      </View>
      {!!input.value && (
        <Tappable
          aria-label="Clear search"
          onPress={() => input.onChangeText('')}
          style={[styles.end, styles.clear]}
        >
          <X size={18} color={palette.secondary} />
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    field: { justifyContent: 'center' },
    input: {
      minHeight: 48,
      paddingVertical: space.sm,
      paddingHorizontal: frame.touch,
      fontSize: 16,
      color: palette.text,
      borderRadius: corner.field,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    end: {
      position: 'absolute',
      width: frame.touch,
      height: frame.touch,
      alignItems: 'center',
      justifyContent: 'center',
    },
    glass: { left: 0, pointerEvents: 'none' },
    clear: { right: 0 },
  }),
);
