import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { absoluteUri } from '@/services/files';
import { space, themedStyles } from '@/theme';
import { MAX_ZOOM, withinZoom, type PdfRendererProps } from './contract';

const FIT_WIDTH = 0;
/** The native view acts only on a scale that differs from the last one it was given. */
const NUDGE = 0.001;

/** The system's own viewer, which brings pinch and double tap, but cannot draw marks. */
export function PdfRenderer({
  ref,
  fileUri,
  firstPage,
  onPageChange,
  onError,
}: PdfRendererProps): ReactElement {
  const styles = useStyles();
  const [view, setView] = useState({ jumps: 0, page: firstPage, scale: 1 });
  // Not state: Android reloads the document whenever a prop changes, which would break off a pinch.
  const pinched = useRef(1);

  useImperativeHandle(ref, () => ({
    showPage(page) {
      pinched.current = 1;
      // A new view, because `setPage` can do nothing on Android, and the prop may not have changed.
      setView(({ jumps }) => ({ jumps: jumps + 1, page, scale: 1 }));
      onPageChange(page);
    },
    zoomBy(factor) {
      const scale = (pinched.current = withinZoom(pinched.current * factor));
      setView((last) => ({ ...last, scale: scale === last.scale ? scale + NUDGE : scale }));
    },
  }));

  return (
    <Pdf
      key={view.jumps}
      source={{ uri: absoluteUri(fileUri) }}
      page={view.page}
      scale={view.scale}
      maxScale={MAX_ZOOM}
      fitPolicy={FIT_WIDTH}
      spacing={space.sm}
      style={styles.pages}
      renderActivityIndicator={() => <ActivityIndicator aria-label="Opening the PDF" />}
      onPageChanged={(page) => onPageChange(page)}
      onScaleChanged={(scale) => (pinched.current = scale)}
      onError={onError}
    />
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({ pages: { flex: 1, backgroundColor: palette.sunken } }),
);
