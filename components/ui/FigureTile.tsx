import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space, type Tone } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Panel } from './Panel';

interface FigureTileProps {
  icon: LucideIcon;
  value: string | number;
  label: string;
  tone?: Tone;
}

/** Put two or three in a wrapping `Row`. */
export function FigureTile({ icon, value, label, tone }: FigureTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Panel
      style={[styles.tile, { flexBasis: 96 * fontScale }]}
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
    >
      <IconTile icon={icon} tone={tone} size={32} />
      <View>
        <AppText kind="title">{value}</AppText>
        <AppText kind="small" ink="quiet">
          {label}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignSelf: 'stretch', gap: space.sm, padding: 14 },
});
