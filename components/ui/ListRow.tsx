import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { frame, space, usePalette, type Tone } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Panel } from './Panel';
import { Tappable } from './Tappable';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** Under the detail: pills, a bar. */
  children?: ReactNode;
  /** Without a card of its own, for use inside a panel or a sheet. */
  bare?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  onPress,
  trailing,
  children,
  bare,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText kind="strong">{title}</AppText>
        {!!detail && (
          <AppText kind="detail" ink="quiet">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <ChevronRight size={20} color={palette.quiet} />)}
    </>
  );
  if (!bare)
    return (
      <Panel onPress={onPress} style={[styles.row, styles.card]}>
        {content}
      </Panel>
    );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: frame.touch },
  card: { paddingVertical: 14, paddingHorizontal: space.lg },
  words: { flex: 1, gap: 2 },
});
