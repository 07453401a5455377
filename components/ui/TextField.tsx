import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { corner, space, themedStyles, usePalette } from '@/theme';

import { AppText } from './AppText';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A react-hook-form field with its label, and its error beside it. */
export function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  style,
  ...input
}: TextFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error?.message;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText kind="detail" ink="secondary">
        {label}
      </AppText>
      <TextInput
        ref={ref}
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={palette.quiet}
        style={[styles.input, input.multiline && styles.tall, !!error && styles.wrong, style]}
        {...input}
      />
      {!!error && (
        <AppText kind="detail" ink="bad" role="alert">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText kind="detail" ink="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    // Under 16 points, Safari zooms in on focus.
    input: {
      minHeight: 48,
      padding: space.md,
      fontSize: 16,
      color: palette.text,
      borderRadius: corner.field,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    tall: { minHeight: 140, textAlignVertical: 'top' },
    wrong: { borderColor: palette.bad },
  }),
);
