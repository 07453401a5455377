import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ActivityIndicator, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { pageAt } from '@/domain/viewer/pageStack';
import { space, themedStyles } from '@/theme';
import { withinZoom, type PdfRendererProps } from './contract';
import { DrawnPage } from './DrawnPage';
import { listenForPinch, type Point } from './listenForPinch';
import { useDrawnFile, type DrawnFile } from './useDrawnFile';

/** The page that counts as current is the one this far down the viewer, in page widths. */
const READING_LINE = 0.09;

/** PDFium draws the pages in a worker. Only those in view, and their neighbours, are kept. */
export function PdfRenderer(props: PdfRendererProps): ReactElement {
  const styles = useStyles();
  const file = useDrawnFile(props.fileUri, props.onError);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  return (
    // A covered screen measures nothing, and must keep its place.
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      {file && frame ? (
        <Pages {...props} file={file} frame={frame} />
      ) : (
        <ActivityIndicator aria-label="Opening the PDF" />
      )}
    </View>
  );
}

type PagesProps = PdfRendererProps & { file: DrawnFile; frame: LayoutRectangle };

function Pages({
  ref,
  file: { drawer, slots },
  frame,
  firstPage,
  marks,
  onPageChange,
}: PagesProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const [zoom, setZoom] = useState(1);
  const width = frame.width * zoom;

  /** The top of a page, or as much lower as it takes to bring its marks into view. */
  function placeOf(page: number): number {
    const slot = slots[page - 1] ?? slots[0]!;
    if (page !== firstPage || marks.length === 0) return slot.top;
    const head = Math.min(...marks.map((box) => box.y)) * slot.height;
    const foot = Math.max(...marks.map((box) => box.y + box.height)) * slot.height;
    const spare = space.vast / width;
    return slot.top + Math.max(0, Math.min(head - spare, foot + spare - frame.height / width));
  }

  const [top, setTop] = useState(() => placeOf(firstPage));
  /** A place on the pages, in page widths, and the point of the viewer that it stays under as they resize. */
  const anchor = useRef({ place: { x: 0, y: top }, under: { x: 0, y: 0 } });

  function anchorAt(under: Point): void {
    const { scrollLeft, scrollTop } = scroller.current!;
    anchor.current = {
      place: { x: (scrollLeft + under.x) / width, y: (scrollTop + under.y) / width },
      under,
    };
  }

  function zoomBy(factor: number, about: Point): void {
    anchorAt(about);
    setZoom((last) => withinZoom(last * factor));
  }

  useLayoutEffect(() => {
    const { place, under } = anchor.current;
    scroller.current!.scrollTo(place.x * width - under.x, place.y * width - under.y);
  }, [width]);

  const onPinch = useEffectEvent(zoomBy);
  useEffect(() => listenForPinch(scroller.current!, (factor, about) => onPinch(factor, about)), []);

  useImperativeHandle(ref, () => ({
    showPage: (page) => scroller.current!.scrollTo({ top: placeOf(page) * width }),
    // From the left edge, where lines begin, unless the reader has already moved across.
    zoomBy: (factor) => zoomBy(factor, { x: scroller.current!.scrollLeft > 0 ? frame.width / 2 : 0, y: 0 }),
  }));

  function onScroll(): void {
    const place = scroller.current!.scrollTop / width;
    anchorAt(anchor.current.under);
    setTop(place);
    onPageChange(pageAt(slots, place + READING_LINE));
  }

  const [first, last] = [pageAt(slots, top), pageAt(slots, top + frame.height / width)];
  const shown = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  const end = slots[slots.length - 1]!;
  return (
    <div
      ref={scroller}
      role="region"
      aria-label="PDF pages"
      tabIndex={0}
      onScroll={onScroll}
      style={{
        position: 'absolute',
        inset: 0,
        overflowX: zoom > 1 ? 'auto' : 'hidden',
        overflowY: 'auto',
        overflowAnchor: 'none',
        touchAction: 'pan-x pan-y',
      }}
    >
      {/* Tall enough for the last page to reach the top. */}
      <div style={{ width, height: end.top * width + Math.max(end.height * width, frame.height) }}>
        {[first - 1, ...shown, last + 1]
          .filter((page) => slots[page - 1])
          .map((page) => (
            <DrawnPage
              key={page}
              drawer={drawer}
              page={page}
              slot={slots[page - 1]!}
              width={width}
              marks={page === firstPage ? marks : []}
            />
          ))}
      </div>
    </div>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({ frame: { flex: 1, justifyContent: 'center', backgroundColor: palette.sunken } }),
);
