import type { Rect } from '@/domain/layout/rect';
import type { Picture } from './picture';

const INK = 150;
const MAX_SLOPE = Math.tan((7 * Math.PI) / 180);
/** The white inside and between letters is narrower than this, in points. */
const LETTER_GAP = 3;
const SAMPLE_POINTS = 180;

const isNarrow = (gap: number, scale: number): boolean => gap > 0 && gap <= LETTER_GAP * scale;

type Found = (x: number, y: number) => void;

/** Calls `found` at each narrow gap in the ink, along every fourth row. */
function forEachLevelGap({ width, height, pixels, scale }: Picture, found: Found): void {
  for (let y = 0; y < height; y += 4) {
    let lastInk = -Infinity;
    for (let x = 0, at = y * width; x < width; x++, at++) {
      if (pixels[at]! >= INK) continue;
      if (isNarrow(x - lastInk - 1, scale)) found(x, y);
      lastInk = x;
    }
  }
}

/** The same down every fourth column, all in step, since memory is slow to read downward. */
function forEachUprightGap({ width, height, pixels, scale }: Picture, found: Found): void {
  const lastInk = new Float64Array(width).fill(-Infinity);
  for (let y = 0; y < height; y++) {
    for (let x = 0, at = y * width; x < width; x += 4, at += 4) {
      if (pixels[at]! >= INK) continue;
      if (isNarrow(y - lastInk[x]! - 1, scale)) found(x, y);
      lastInk[x] = y;
    }
  }
}

/** Along a line of print, narrow gaps are far more common than across it. Ruled lines make none. */
export function looksSideways(picture: Picture): boolean {
  let balance = 0;
  forEachLevelGap(picture, () => (balance -= 1));
  forEachUprightGap(picture, () => (balance += 1));
  return balance > 0;
}

/** The square that holds the most print, for trying which way up the page is. */
export function busiestArea(picture: Picture): Rect {
  const half = Math.max(1, Math.round((SAMPLE_POINTS * picture.scale) / 2));
  const across = Math.ceil(picture.width / half) + 1;
  const counts = new Uint32Array(across * (Math.ceil(picture.height / half) + 1));
  const count = (x: number, y: number): void => {
    counts[Math.floor(y / half) * across + Math.floor(x / half)]! += 1;
  };
  forEachLevelGap(picture, count);
  forEachUprightGap(picture, count);
  const busyness = (at: number): number =>
    [0, 1, across, across + 1].reduce((sum, offset) => sum + (counts[at + offset] ?? 0), 0);
  let best = 0;
  for (let at = 0; at < counts.length; at++) if (busyness(at) > busyness(best)) best = at;
  const [left, top] = [(best % across) * half, Math.floor(best / across) * half];
  return { left, top, right: left + 2 * half, bottom: top + 2 * half };
}

/** How far the lines of print fall per pixel, left to right: the slope at which their feet line up best. */
export function findSlope(picture: Picture): number {
  const { width, height, pixels } = picture;
  const xs: number[] = [];
  const ys: number[] = [];
  // A photograph has edges everywhere, so their number is capped.
  for (let y = 0; y < height - 1 && xs.length < 2e5; y++) {
    for (let x = 0, at = y * width; x < width; x += 5, at += 5) {
      if (pixels[at]! >= INK || pixels[at + width]! < INK) continue;
      xs.push(x);
      ys.push(y);
    }
  }
  const margin = Math.ceil(2 * MAX_SLOPE * width) + 1;
  const rows = new Uint32Array(height + 2 * margin);
  const sharpness = (slope: number, rowHeight: number): number => {
    rows.fill(0);
    for (let at = 0; at < xs.length; at++) rows[((ys[at]! - slope * xs[at]! + margin) / rowHeight) | 0]! += 1;
    let sum = 0;
    for (let row = 0; row < rows.length; row++) sum += rows[row]! ** 2;
    return sum;
  };
  const sharpest = (around: number, reach: number, steps: number, rowHeight: number): number => {
    let best = { slope: around, value: sharpness(around, rowHeight) };
    for (let step = -steps; step <= steps; step++) {
      const slope = around + (reach * step) / steps;
      const value = sharpness(slope, rowHeight);
      if (value > best.value) best = { slope, value };
    }
    return best.slope;
  };
  return sharpest(sharpest(0, MAX_SLOPE, 28, 6), MAX_SLOPE / 28, 10, 1);
}
