import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileX from 'lucide-react-native/icons/file-x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Tappable } from '@/components/ui/Tappable';
import { SAMPLE_WARNING } from '@/domain/protocol/model';
import type { PdfControls } from '@/services/pdfRenderer/contract';
import { PdfRenderer } from '@/services/pdfRenderer/PdfRenderer';
import { corner, frame, space, themedStyles } from '@/theme';
import { PageJump } from './PageJump';
import { QuoteStrip } from './QuoteStrip';
import { useSource, type Source, type SourceRequest } from './useSource';

const ZOOM_STEP = 1.5;

export function ViewerPage(request: SourceRequest): ReactElement {
  const query = useSource(request);
  if (!query.data) return <PendingScreen title="Protocol PDF" query={query} />;
  return <Viewer key={JSON.stringify(request)} source={query.data} />;
}

function Viewer({ source }: { source: Source }): ReactElement {
  const styles = useStyles();
  const { name, fileUri, pageCount, isSample } = source.protocol;
  const pdf = useRef<PdfControls>(null);
  const [page, setPage] = useState(source.page);
  const [jumping, setJumping] = useState(false);
  const [failed, setFailed] = useState(false);
  const show = (wanted: number): void => pdf.current?.showPage(wanted);

  if (failed) {
    const retry = (): void => {
      setPage(source.page);
      setFailed(false);
    };
    return (
      <ScreenFrame title={name}>
        <BlankSlate
          icon={FileX}
          tone="bad"
          title="The PDF could not be shown"
          message="Your questions and answers are safe. If this keeps happening, import the file again."
        >
          <ActionButton label="Try again" onPress={retry} />
        </BlankSlate>
      </ScreenFrame>
    );
  }

  const controls = (
    <Row gap={space.xs}>
      <IconButton
        icon={ChevronUp}
        label="Previous page"
        disabled={page <= 1}
        onPress={() => show(page - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label="Next page"
        disabled={page >= pageCount}
        onPress={() => show(page + 1)}
      />
      <Tappable
        aria-label={`Page ${page} of ${pageCount}. Go to a page`}
        style={styles.place}
        onPress={() => setJumping(true)}
      >
        <AppText kind="detail" centred aria-live="polite">{`Page ${page} of ${pageCount}`}</AppText>
      </Tappable>
      <IconButton icon={ZoomOut} label="Zoom out" onPress={() => pdf.current?.zoomBy(1 / ZOOM_STEP)} />
      <IconButton icon={ZoomIn} label="Zoom in" onPress={() => pdf.current?.zoomBy(ZOOM_STEP)} />
    </Row>
  );
  const onReturn = page === source.page ? undefined : () => show(source.page);

  return (
    <ScreenFrame
      title={name}
      subtitle={isSample ? SAMPLE_WARNING : undefined}
      scrolls={false}
      pinned={source.quote !== '' && <QuoteStrip source={source} onReturn={onReturn} />}
      foot={controls}
    >
      <PdfRenderer
        ref={pdf}
        fileUri={fileUri}
        firstPage={source.page}
        marks={source.marks}
        onPageChange={setPage}
        onError={() => setFailed(true)}
      />
      <BottomSheet title="Go to a page" visible={jumping} onClose={() => setJumping(false)}>
        <PageJump
          pageCount={pageCount}
          onJump={(wanted) => {
            setJumping(false);
            show(wanted);
          }}
        />
      </BottomSheet>
    </ScreenFrame>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    place: {
      flex: 1,
      minHeight: frame.touch,
      justifyContent: 'center',
      paddingHorizontal: space.xs,
      borderRadius: corner.field,
      backgroundColor: palette.sunken,
    },
  }),
);
