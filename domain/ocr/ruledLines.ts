import { heightOf, middleX, middleY, widthOf, type Rect } from '@/domain/layout/rect';
import { findBars, NOT_PAPER, type Bar } from './bars';
import { greyAtShare, WHITE, type Picture } from './picture';

// In points. No letter of a heading has a level or an upright stroke as long as a rule.
const SHORTEST_LEVEL_RULE = 24;
const SHORTEST_FREE_UPRIGHT_RULE = 26;
const SHORTEST_CELL_SIDE = 9;
const THICKEST_RULE = 3.5;
const LOWEST_BAND = 7;

/**
 * Finds the page's ruled lines and dark bands, in pixels, and takes them out of the picture:
 * Tesseract reads a border as "|" and passes over white print on black.
 */
export function liftRuledLines(picture: Picture): Rect[] {
  const { scale } = picture;
  const bands = findBars(picture, 'level', SHORTEST_LEVEL_RULE)
    .filter((bar) => heightOf(bar) >= LOWEST_BAND * scale)
    .flatMap((bar) => filledPart(picture, bar));
  for (const band of bands) clearBand(picture, band);

  const isThin = (bar: Bar): boolean => bar.thickness <= THICKEST_RULE * scale;
  const level = findBars(picture, 'level', SHORTEST_LEVEL_RULE).filter(isThin);
  const borders = [...level, ...bands.flatMap(edgesOf)];
  const endsOnBorder = (x: number, y: number): boolean =>
    borders.some(
      (rule) =>
        x >= rule.left - scale &&
        x <= rule.right + scale &&
        y >= rule.top - scale &&
        y <= rule.bottom + scale,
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

function inkShare({ width, pixels }: Picture, area: Rect): number {
  let ink = 0;
  for (let y = area.top; y < area.bottom; y++) {
    for (let x = area.left; x < area.right; x++) if (pixels[y * width + x]! < NOT_PAPER) ink++;
  }
  return ink / (widthOf(area) * heightOf(area));
}

/** The stretches of a bar that are filled from top to bottom, without the rules that run on from them. */
function filledPart(picture: Picture, bar: Bar): Rect[] {
  const isFilled = (x: number): boolean => inkShare(picture, { ...bar, left: x, right: x + 1 }) > 0.8;
  let { left, right } = bar;
  while (left < right && !isFilled(left)) left++;
  while (left < right && !isFilled(right - 1)) right--;
  const band = { left, right, top: bar.top, bottom: bar.bottom };
  if (widthOf(band) < SHORTEST_LEVEL_RULE * picture.scale) return [];
  return inkShare(picture, band) > 0.6 ? [band] : [];
}

/** Whatever differs from the fill, lighter or darker, becomes dark print on white. */
function clearBand(picture: Picture, band: Rect): void {
  const fill = greyAtShare(picture, 0.5, band);
  const lighter = greyAtShare(picture, 0.99, band) - fill;
  const darker = fill - greyAtShare(picture, 0.01, band);
  const contrast = Math.max(lighter, darker, 60) * (lighter > darker ? 1 : -1);
  const cleared = Uint8ClampedArray.from(
    { length: 256 },
    (_, grey) => WHITE * (1 - (grey - fill) / contrast),
  );
  const { width, height, pixels } = picture;
  const rim = Math.ceil(picture.scale / 2);
  for (let y = Math.max(0, band.top - 1); y < Math.min(height, band.bottom + 1); y++) {
    const onRim = y < band.top + rim || y >= band.bottom - rim;
    for (let x = Math.max(0, band.left - 1); x < Math.min(width, band.right + 1); x++) {
      const at = y * width + x;
      pixels[at] = onRim || x < band.left + rim || x >= band.right - rim ? WHITE : cleared[pixels[at]!]!;
    }
  }
}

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
