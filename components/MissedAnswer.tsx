import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette } from '@/theme';

import { AppText } from './ui/AppText';
import { Row } from './ui/Row';

/** A question with the answer that was given and the right one, which is the one to remember. */
export function MissedAnswer({
  stem,
  given,
  right,
}: {
  stem: string;
  given: string;
  right: string;
}): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.missed}>
      <AppText kind="strong">{stem}</AppText>
      <Row style={styles.given}>
        <X size={18} color={palette.bad} />
        <AppText kind="detail" ink="secondary" style={styles.words}>{`You answered: ${given}`}</AppText>
      </Row>
      <Row style={[styles.right, { backgroundColor: palette.goodFill }]}>
        <Check size={18} strokeWidth={3} color={palette.good} />
        <AppText kind="strong" style={styles.words}>{`Right answer: ${right}`}</AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  missed: { gap: space.sm },
  given: { paddingHorizontal: space.md },
  right: { paddingHorizontal: space.md, paddingVertical: 10, borderRadius: corner.field },
  words: { flex: 1 },
});
