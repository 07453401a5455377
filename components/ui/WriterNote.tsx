import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WriterName } from '@/domain/generation/contract';
import { usePalette } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Row';

export function WriterNote({ writer }: { writer: WriterName }): ReactElement {
  const Icon = writer === 'model' ? Sparkles : ScanText;
  return (
    <Row gap={6}>
      <Icon size={14} color={usePalette().quiet} />
      <AppText kind="detail" ink="quiet" style={styles.words}>
        {writer === 'model' ? 'AI-written, checked against the page' : 'Built from the page, without AI'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
