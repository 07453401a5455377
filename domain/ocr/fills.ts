import { boundsOf, heightOf, widthOf, type Rect } from '@/domain/layout/rect';
import { NOT_PAPER } from './bars';
import { WHITE, type Picture } from './picture';

// In points. The stem of a large letter is neither so long nor so wide as a fill.
const CELL = 0.75;
const SHORTEST = 28;
const NARROWEST = 7;
/** In greys. */
const PALEST_FILL = 232;
const SAME_TONE = 16;
const FAINTEST_PRINT = 40;

interface Fill {
  tone: number;
  /** One for each row of cells, from its first cell of that tone to its last, so that it takes in the print. */
  rows: Rect[];
}

// The work on one row is a function of its own, which the engine optimises far sooner than a long loop.
function addRow(sums: Uint32Array, row: Uint8Array, cell: number): void {
  for (let column = 0, at = 0; column < sums.length; column++) {
    let sum = 0;
    for (const end = at + cell; at < end; at++) sum += row[at]!;
    sums[column]! += sum;
  }
}

function cellMeans({ width, height, pixels }: Picture, cell: number, across: number): Uint8Array {
  const down = Math.floor(height / cell);
  const means = new Uint8Array(across * down);
  const sums = new Uint32Array(across);
  for (let row = 0; row < down; row++) {
    sums.fill(0);
    for (let y = row * cell; y < (row + 1) * cell; y++) addRow(sums, pixels.subarray(y * width), cell);
    for (let column = 0; column < across; column++)
      means[row * across + column] = sums[column]! / (cell * cell);
  }
  return means;
}

/** The mean grey of each cell, or white where a cell is not of one tone with its neighbours. */
function flatTones(picture: Picture, cell: number): { tones: Uint8Array; across: number } {
  const across = Math.floor(picture.width / cell);
  const means = cellMeans(picture, cell, across);
  const tones = new Uint8Array(means.length).fill(WHITE);
  for (let at = 0; at < means.length - across - 1; at++) {
    const mean = means[at]!;
    if (mean > PALEST_FILL || at % across === across - 1) continue;
    const right = means[at + 1]!;
    const below = means[at + across]!;
    const corner = means[at + across + 1]!;
    if (Math.max(mean, right, below, corner) - Math.min(mean, right, below, corner) <= 1.5 * SAME_TONE) {
      tones[at] = (mean + right + below + corner) / 4;
    }
  }
  return { tones, across };
}

function findFills(picture: Picture, cell: number): Fill[] {
  const { tones, across } = flatTones(picture, cell);
  const neighbours = [-1, 1, -across, across];
  const fills: Fill[] = [];
  for (let seed = 0; seed < tones.length; seed++) {
    if (tones[seed] === WHITE) continue;
    const rows = new Map<number, Rect>();
    let [sum, count] = [tones[seed]!, 1];
    tones[seed] = WHITE;
    for (const waiting = [seed]; waiting.length > 0;) {
      const at = waiting.pop()!;
      const left = (at % across) * cell;
      const top = Math.floor(at / across) * cell;
      let row = rows.get(top);
      if (!row) rows.set(top, (row = { left, top, right: left, bottom: top + cell }));
      row.left = Math.min(row.left, left);
      row.right = Math.max(row.right, left + 2 * cell);
      for (let side = 0; side < neighbours.length; side++) {
        const next = at + neighbours[side]!;
        const tone = tones[next] ?? WHITE;
        if (tone === WHITE || Math.abs(tone - sum / count) > SAME_TONE) continue;
        sum += tone;
        count += 1;
        tones[next] = WHITE;
        waiting.push(next);
      }
    }
    // Most patches are strokes of letters.
    if (rows.size * cell < NARROWEST * picture.scale) continue;
    const fill = { tone: sum / count, rows: [...rows.values()] };
    const bounds = boundsOf(fill.rows);
    const spanned = fill.rows.reduce((area, row) => area + widthOf(row) * cell, 0);
    const sides = [widthOf(bounds), heightOf(bounds), spanned / widthOf(bounds), spanned / heightOf(bounds)];
    const isLarge =
      Math.max(...sides) >= SHORTEST * picture.scale && Math.min(...sides) >= NARROWEST * picture.scale;
    // A thick frame spans much, but covers little of it.
    if (isLarge && count * cell ** 2 > spanned * 0.35) fills.push(fill);
  }
  return fills;
}

/** How far the print stands from the fill: positive where it is lighter. */
function printContrast({ width, pixels }: Picture, { tone, rows }: Fill): number {
  const tally = { lighter: { count: 0, most: 0 }, darker: { count: 0, most: 0 } };
  for (const row of rows) {
    for (let at = row.top * width + row.left; at < row.top * width + row.right; at++) {
      const distance = Math.abs(pixels[at]! - tone);
      if (distance < FAINTEST_PRINT) continue;
      const side = pixels[at]! > tone ? tally.lighter : tally.darker;
      side.count += 1;
      side.most = Math.max(side.most, distance);
    }
  }
  if (tally.lighter.count > tally.darker.count) return tally.lighter.most;
  return -Math.max(tally.darker.most || tone, 2 * FAINTEST_PRINT);
}

function clear(picture: Picture, source: Uint8Array, fill: Fill, cell: number): void {
  const { width, height, pixels } = picture;
  const contrast = printContrast({ ...picture, pixels: source }, fill);
  const cleared = Uint8ClampedArray.from(
    { length: 256 },
    (_, grey) => WHITE * (1 - (grey - fill.tone) / contrast),
  );
  // The fill goes on a little past its last flat cell. Turned over, the paper beyond would become ink.
  for (const row of fill.rows) {
    const [left, right] = [Math.max(0, row.left - cell), Math.min(width, row.right + cell)];
    for (let y = Math.max(0, row.top - cell); y < Math.min(height, row.bottom + 2 * cell); y++) {
      for (let at = y * width + left; at < y * width + right; at++) {
        pixels[at] = contrast > 0 ? WHITE : cleared[source[at]!]!;
      }
    }
  }
  for (const row of fill.rows) {
    for (let y = row.top; y < row.bottom + cell; y++) {
      for (let at = y * width + row.left; at < y * width + row.right; at++)
        pixels[at] = cleared[source[at]!]!;
    }
  }
}

/**
 * Turns each filled cell, band or box into dark print on white, whether its print was lighter or
 * darker than the fill. Returns the dark ones that are rectangles, in pixels.
 */
export function clearFills(picture: Picture): Rect[] {
  const cell = Math.max(1, Math.round(CELL * picture.scale));
  const fills = findFills(picture, cell);
  const source = fills.length > 0 ? picture.pixels.slice() : picture.pixels;
  // Outermost first, so that a box within a shaded panel is cleared by its own tone.
  for (const fill of fills.sort((a, b) => b.rows.length - a.rows.length)) clear(picture, source, fill, cell);
  return fills.flatMap(({ tone, rows }) => {
    const bounds = boundsOf(rows);
    const wideRows = rows.filter((row) => widthOf(row) > widthOf(bounds) * 0.9);
    return tone < NOT_PAPER && wideRows.length > rows.length * 0.7
      ? [{ ...bounds, bottom: bounds.bottom + cell }]
      : [];
  });
}
