import { heightOf, middleX, middleY, widthOf, type Rect } from '@/domain/layout/rect';
import { findBars, NOT_PAPER, type Bar } from './bars';
import { clearFills } from './fills';
import { WHITE, type Picture } from './picture';

// In points. No letter of a heading has a level or an upright stroke as long as a rule.
const SHORTEST_LEVEL_RULE = 24;
const SHORTEST_FREE_UPRIGHT_RULE = 26;
const SHORTEST_CELL_SIDE = 9;
const THICKEST_RULE = 3.5;

/**
 * Finds the page's ruled lines and dark bands, in pixels, and takes them out of the picture:
 * Tesseract reads a border as "|" and passes over white print on black.
 */
export function liftRuledLines(picture: Picture): Rect[] {
  const { scale } = picture;
  const bands = clearFills(picture);
  const isThin = (bar: Bar): boolean => bar.thickness <= THICKEST_RULE * scale;
  const level = findBars(picture, 'level', SHORTEST_LEVEL_RULE).filter(isThin);
  const borders = [...level, ...bands.flatMap(edgesOf)];
  const endsOnBorder = (x: number, y: number): boolean =>
    borders.some(
      (rule) =>
        x >= rule.left - scale &&
        x <= rule.right + scale &&
        y >= rule.top - 2 * scale &&
        y <= rule.bottom + 2 * scale,
    );
  const upright = findBars(picture, 'upright', SHORTEST_CELL_SIDE).filter(
    (bar) =>
      isThin(bar) &&
      (heightOf(bar) >= SHORTEST_FREE_UPRIGHT_RULE * scale ||
        (endsOnBorder(middleX(bar), bar.top) && endsOnBorder(middleX(bar), bar.bottom))),
  );
  for (const bar of upright) eraseUpright(picture, bar);
  for (const bar of level) eraseLevel(picture, bar);

  return [
    ...level.map((bar) => ({
      left: bar.left,
      right: bar.right,
      top: middleY(bar) - bar.thickness / 2,
      bottom: middleY(bar) + bar.thickness / 2,
    })),
    ...upright.map((bar) => ({
      left: middleX(bar) - bar.thickness / 2,
      right: middleX(bar) + bar.thickness / 2,
      top: bar.top,
      bottom: bar.bottom,
    })),
    ...bands.flatMap(edgesOf),
  ];
}

const edgesOf = (band: Rect): Rect[] => [
  { ...band, bottom: band.top + 1 },
  { ...band, top: band.bottom - 1 },
  { ...band, right: band.left + 1 },
  { ...band, left: band.right - 1 },
];

function eraseUpright({ width, pixels }: Picture, bar: Bar): void {
  for (const { line, from, to } of bar.runs) {
    for (let y = from; y < to; y++) {
      pixels.fill(WHITE, y * width + Math.max(0, line - 1), y * width + Math.min(width, line + 2));
    }
  }
}

/** Leaves the tails of letters that cross an underline. */
function eraseLevel({ width, height, pixels }: Picture, bar: Bar): void {
  const tops = new Int32Array(widthOf(bar)).fill(height);
  const bottoms = new Int32Array(widthOf(bar));
  for (const { line, from, to } of bar.runs) {
    for (let at = from - bar.left; at < to - bar.left; at++) {
      tops[at] = Math.min(tops[at]!, line);
      bottoms[at] = line;
    }
  }
  const isInk = (x: number, y: number): boolean => (pixels[y * width + x] ?? WHITE) < NOT_PAPER;
  for (let x = bar.left; x < bar.right; x++) {
    const [top, bottom] = [tops[x - bar.left]!, bottoms[x - bar.left]!];
    const [above, below] = [isInk(x, top - 2), isInk(x, bottom + 2)];
    if (above && below) continue;
    for (let y = above ? top : top - 1; y <= (below ? bottom : bottom + 1); y++)
      pixels[y * width + x] = WHITE;
  }
}
