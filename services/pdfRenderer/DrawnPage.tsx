import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import type { PageBox } from '@/domain/protocol/passage';
import type { PageSlot } from '@/domain/viewer/pageStack';
import type { PageDrawer } from '@/reader/core/pageDrawer';
import { lettering, space, usePalette } from '@/theme';

const MAX_PIXELS_ACROSS = 2600;
/** During a pinch the last picture is stretched. It is drawn again once the fingers rest. */
const REDRAW_AFTER_MS = 150;
const MARK_MARGIN = 2;

interface DrawnPageProps {
  drawer: PageDrawer;
  page: number;
  slot: PageSlot;
  width: number;
  marks: PageBox[];
}

export function DrawnPage({ drawer, page, slot, width, marks }: DrawnPageProps): ReactElement {
  const palette = usePalette();
  const canvas = useRef<HTMLCanvasElement>(null);
  const hasPicture = useRef(false);
  const [state, setState] = useState<'blank' | 'drawn' | 'failed'>('blank');
  const pixelsAcross = Math.min(MAX_PIXELS_ACROSS, Math.round(width * Math.max(2, window.devicePixelRatio)));

  useEffect(() => {
    const wanted = new AbortController();
    async function draw(): Promise<void> {
      const image = await drawer.draw(page, pixelsAcross, wanted.signal);
      if (!image || !canvas.current) return;
      canvas.current.width = image.width;
      canvas.current.height = image.height;
      canvas.current.getContext('2d')?.putImageData(new ImageData(image.pixels, image.width), 0, 0);
      hasPicture.current = true;
      setState('drawn');
    }
    const timer = setTimeout(
      () => draw().catch(() => setState('failed')),
      hasPicture.current ? REDRAW_AFTER_MS : 0,
    );
    return () => {
      clearTimeout(timer);
      wanted.abort();
    };
  }, [drawer, page, pixelsAcross]);

  const height = slot.height * width;
  return (
    <div style={{ position: 'absolute', top: slot.top * width, width, height, background: palette.paper }}>
      <canvas
        ref={canvas}
        role="img"
        aria-label={`PDF page ${page}`}
        aria-busy={state === 'blank'}
        style={FILL}
      />
      {state === 'failed' && (
        <p style={{ ...FAILURE, color: palette.text, background: palette.sunken }}>
          This page could not be drawn.
        </p>
      )}
      {marks.map((box, index) => (
        <mark
          key={index}
          style={{
            position: 'absolute',
            left: box.x * width - MARK_MARGIN,
            top: box.y * height - MARK_MARGIN,
            width: box.width * width + 2 * MARK_MARGIN,
            height: box.height * height + 2 * MARK_MARGIN,
            borderRadius: MARK_MARGIN,
            background: palette.highlight,
            mixBlendMode: 'multiply',
          }}
        />
      ))}
    </div>
  );
}

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
const FAILURE: CSSProperties = {
  position: 'relative',
  margin: space.xl,
  padding: space.lg,
  font: `${lettering.body.fontSize}px system-ui`,
};
