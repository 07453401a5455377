import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Row';

export function Legend({ entries }: { entries: { label: string; colour: string }[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, colour }) => (
        <Row key={label} gap={6}>
          <View style={[styles.swatch, { backgroundColor: colour }]} />
          <AppText kind="detail" ink="secondary">
            {label}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, columnGap: space.md },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
