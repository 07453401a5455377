import type { Engine } from './engine';

export type PixelFormat = 'rgba' | 'grey';

export interface RenderedPage {
  width: number;
  height: number;
  /** Pixels to the point. Less than was asked for when the page is very large. */
  scale: number;
  /** Rows with no padding: four bytes to the pixel, or one. */
  data: Uint8Array<ArrayBuffer>;
}

const MOST_PIXELS = 16_000_000;
const LONGEST_SIDE = 16_000;
const GREY = 1;
const BGRA = 4;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const OPAQUE_WHITE = 0xffffffff;

export function renderPage(
  engine: Engine,
  page: number,
  wantedScale: number,
  format: PixelFormat,
): RenderedPage {
  const { call } = engine;
  const [across, down] = [call.FPDF_GetPageWidthF(page), call.FPDF_GetPageHeightF(page)];
  const scale = Math.min(
    wantedScale,
    Math.sqrt(MOST_PIXELS / (across * down)),
    LONGEST_SIDE / Math.max(across, down),
  );
  const width = Math.max(1, Math.floor(across * scale));
  const height = Math.max(1, Math.floor(down * scale));
  const stride = format === 'grey' ? width : width * 4;
  const pixels = call.malloc(stride * height);
  if (!pixels) throw new Error('There is not enough memory to draw this page.');
  const bitmap = call.FPDFBitmap_CreateEx(width, height, format === 'grey' ? GREY : BGRA, pixels, stride);
  try {
    call.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    call.FPDF_RenderPageBitmap(
      bitmap,
      page,
      0,
      0,
      width,
      height,
      0,
      WITH_ANNOTATIONS | (format === 'rgba' ? RED_FIRST : 0),
    );
    return { width, height, scale, data: engine.bytes.slice(pixels, pixels + stride * height) };
  } finally {
    call.FPDFBitmap_Destroy(bitmap);
    call.free(pixels);
  }
}
