import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme';

export function Hairline(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().hairline }} />;
}
