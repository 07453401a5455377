import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, themedStyles } from '@/theme';

import { ListRow } from './ListRow';
import { Tappable } from './Tappable';

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function ToggleRow({ label, detail, value, onChange }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Tappable role="switch" aria-checked={value} aria-label={label} onPress={() => onChange(!value)}>
      <ListRow bare title={label} detail={detail} trailing={track} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    track: { width: 50, padding: 3, borderRadius: corner.pill, backgroundColor: palette.outline },
    on: { alignItems: 'flex-end', backgroundColor: palette.brand },
    thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: palette.onBrand },
  }),
);
