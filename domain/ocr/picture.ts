import type { RawPage } from '@/domain/layout/rawPage';
import type { Rect } from '@/domain/layout/rect';

/** Grey, row by row, from 0 for black. */
export interface Picture {
  width: number;
  height: number;
  /** Pixels per point. */
  scale: number;
  pixels: Uint8Array;
}

export type Turn = RawPage['turn'];

export const WHITE = 255;

/** The grey of the paper, which is most of a page. */
function paperGrey({ pixels }: Picture): number {
  const step = 101;
  const sample = Uint8Array.from(
    { length: Math.ceil(pixels.length / step) },
    (_, index) => pixels[index * step]!,
  );
  return sample.sort()[Math.floor(sample.length * 0.8)] ?? WHITE;
}

/** Turns grey or yellowed paper white, so that one threshold tells ink from paper on every scan. */
export function whitenPaper(picture: Picture): void {
  const paper = paperGrey(picture);
  if (paper === WHITE || paper < 140) return;
  const whitened = Uint8Array.from({ length: 256 }, (_, grey) => Math.min(WHITE, (grey * WHITE) / paper));
  const { pixels } = picture;
  for (let at = 0; at < pixels.length; at++) pixels[at] = whitened[pixels[at]!]!;
}

/** Clockwise. */
export function turned(picture: Picture, turn: Turn): Picture {
  if (turn === 0) return picture;
  if (turn === 2) return { ...picture, pixels: picture.pixels.slice().reverse() };
  const { width, height, pixels } = picture;
  const result = new Uint8Array(pixels.length);
  for (let y = 0; y < width; y++) {
    let from = turn === 1 ? (height - 1) * width + y : width - 1 - y;
    const step = turn === 1 ? -width : width;
    for (let x = 0; x < height; x++, from += step) result[y * height + x] = pixels[from]!;
  }
  return { ...picture, width: height, height: width, pixels: result };
}

/** Fills `width` by `height` pixels, each from the place that the matrix takes it to. Outside is white. */
function resampled(
  picture: Picture,
  size: Omit<Picture, 'pixels'>,
  [a, b, c, d, e, f]: [number, number, number, number, number, number],
): Picture {
  const { width, height, pixels } = picture;
  const result = new Uint8Array(size.width * size.height).fill(WHITE);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      const fromX = a * x + c * y + e;
      const fromY = b * x + d * y + f;
      if (fromX < 0 || fromY < 0 || fromX >= width - 1 || fromY >= height - 1) continue;
      const at = (fromY | 0) * width + (fromX | 0);
      const across = fromX - (fromX | 0);
      const upper = pixels[at]! + (pixels[at + 1]! - pixels[at]!) * across;
      const lower = pixels[at + width]! + (pixels[at + width + 1]! - pixels[at + width]!) * across;
      result[y * size.width + x] = upper + (lower - upper) * (fromY - (fromY | 0)) + 0.5;
    }
  }
  return { ...size, pixels: result };
}

/** Makes lines that fall by `slope` from left to right level, turning about the middle. */
export function levelled(picture: Picture, slope: number): Picture {
  const angle = Math.atan(slope);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [x, y] = [picture.width / 2, picture.height / 2];
  return resampled(picture, picture, [cos, sin, -sin, cos, x - cos * x + sin * y, y - sin * x - cos * y]);
}

/** A part of the picture, enlarged by `zoom`. */
export function cropped(picture: Picture, area: Rect, zoom = 1): Picture {
  const size = {
    width: Math.max(1, Math.round((area.right - area.left) * zoom)),
    height: Math.max(1, Math.round((area.bottom - area.top) * zoom)),
    scale: picture.scale * zoom,
  };
  return resampled(picture, size, [1 / zoom, 0, 0, 1 / zoom, area.left, area.top]);
}

/** The picture without its empty margins, which cost Tesseract as much to analyse as print does. */
export function trimmed(picture: Picture): { area: Rect; part: Picture } {
  const { width, height, pixels, scale } = picture;
  const ink = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      if (pixels[y * width + x]! > 200) continue;
      ink.left = Math.min(ink.left, x);
      ink.right = Math.max(ink.right, x);
      ink.top = Math.min(ink.top, y);
      ink.bottom = y;
    }
  }
  const margin = Math.ceil(8 * scale);
  const [left, top] = [
    Math.max(0, Math.min(ink.left, ink.right) - margin),
    Math.max(0, Math.min(ink.top, ink.bottom) - margin),
  ];
  const area = {
    left,
    top,
    right: Math.min(width, ink.right + margin),
    bottom: Math.min(height, ink.bottom + margin),
  };
  const across = area.right - left;
  const kept = new Uint8Array(across * (area.bottom - top));
  for (let y = top; y < area.bottom; y++) {
    kept.set(pixels.subarray(y * width + left, y * width + area.right), (y - top) * across);
  }
  return { area, part: { width: across, height: area.bottom - top, scale, pixels: kept } };
}
