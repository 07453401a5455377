import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { lettering, usePalette, type Palette } from '@/theme';

interface AppTextProps extends TextProps {
  kind?: keyof typeof lettering;
  ink?: keyof Palette;
  centred?: boolean;
}

export function AppText({
  kind = 'body',
  ink = 'text',
  centred,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      style={[lettering[kind], { color: palette[ink] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
