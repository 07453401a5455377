import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import type { ReadingLine, ReadingPage } from '@/domain/library/readingView';
import { space, themedStyles, usePalette } from '@/theme';

import { PageButton } from './PageButton';

interface LineProps {
  line: ReadingLine;
  isSought: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
}

function Line({ line, isSought, onLayout }: LineProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const indent = { marginLeft: line.depth * space.lg };
  // A child's dose must not be mistaken for an adult's at a glance.
  const isPediatric = line.population === 'pediatric';
  return (
    <View onLayout={onLayout} style={styles.block}>
      {line.scope !== null && (
        <AppText
          kind="detail"
          ink={isPediatric ? 'note' : 'brandText'}
          role="heading"
          aria-level={3}
          style={[styles.scope, isPediatric && styles.pediatric]}
        >
          {line.scope}
        </AppText>
      )}
      {line.warning !== null && (
        <Row gap={6}>
          <TriangleAlert size={14} color={palette.caution} />
          <AppText kind="small" ink="caution" style={styles.text}>
            {line.warning}
          </AppText>
        </Row>
      )}
      <View style={[styles.line, indent, isSought && styles.sought]}>
        {!line.isHeading && (
          <AppText aria-hidden ink="quiet" style={styles.bullet}>
            {line.depth === 0 ? '•' : '◦'}
          </AppText>
        )}
        <AppText selectable kind={line.isHeading ? 'strong' : 'body'} style={styles.text}>
          {line.text}
        </AppText>
      </View>
    </View>
  );
}

interface ReadingPagePanelProps extends ReadingPage {
  protocolId: string;
  isScanned: boolean;
  /** The passage that a search led to, and where it lies in the scrolled content once that is known. */
  sought?: number;
  onFound: (y: number) => void;
}

export const ReadingPagePanel = memo(function ReadingPagePanel(props: ReadingPagePanelProps): ReactElement {
  const { protocolId, page, lines, isScanned, sought, onFound } = props;
  const styles = useStyles();
  const soughtLine = lines.find((line) => line.ordinal === sought);
  const [panelY, setPanelY] = useState<number>();
  const [lineY, setLineY] = useState<number>();
  useEffect(() => {
    if (panelY !== undefined && lineY !== undefined) onFound(panelY + lineY);
  }, [panelY, lineY, onFound]);
  return (
    <Panel
      style={styles.panel}
      onLayout={soughtLine && (({ nativeEvent }) => setPanelY(nativeEvent.layout.y))}
    >
      <Row spread wrap>
        <AppText kind="eyebrow" ink="quiet" role="heading" aria-level={2}>
          Page {page}
          {isScanned && ' · OCR'}
        </AppText>
        <PageButton protocolId={protocolId} page={page} quote={soughtLine?.text} />
      </Row>
      {lines.map((line) => (
        <Line
          key={line.ordinal}
          line={line}
          isSought={line === soughtLine}
          onLayout={line === soughtLine ? ({ nativeEvent }) => setLineY(nativeEvent.layout.y) : undefined}
        />
      ))}
    </Panel>
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    panel: { gap: space.sm, paddingTop: space.xs },
    block: { gap: 6 },
    scope: {
      marginTop: space.xs,
      paddingVertical: 6,
      paddingHorizontal: 10,
      borderRadius: space.sm,
      fontWeight: '700',
      backgroundColor: palette.selected,
    },
    pediatric: { backgroundColor: palette.noteFill },
    line: { flexDirection: 'row' },
    sought: { borderRadius: space.xs, backgroundColor: palette.highlight },
    bullet: { minWidth: space.lg, paddingLeft: space.xs },
    text: { flex: 1 },
  }),
);
