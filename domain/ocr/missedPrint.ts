import { areaOf, heightOf, widthOf, type Rect } from '@/domain/layout/rect';
import { cropped, turned, WHITE, type Picture } from './picture';
import { placedIn, type ReadPrint, type SeenLine, type SeenWord } from './recognition';

const INK = 128;
// In points.
const CELL = 2;
const WORD_GAP = 8;
const LOWEST = 4;
const HIGHEST = 60;
const MARGIN = 4;
const MAX_PATCHES = 40;
const SURE = 60;

function withoutWords(picture: Picture, lines: SeenLine[]): Picture {
  const pixels = picture.pixels.slice();
  const slack = Math.ceil(picture.scale);
  for (const word of lines.flatMap((line) => line.words)) {
    const [left, right] = [Math.max(0, word.left - slack), Math.min(picture.width, word.right + slack)];
    for (let y = Math.max(0, word.top - slack); y < word.bottom + slack; y++) {
      pixels.fill(WHITE, y * picture.width + left, y * picture.width + right);
    }
  }
  return { ...picture, pixels };
}

/** Groups the ink that lies within a word's gap sideways, or touches above and below. */
function inkPatches({ width, height, pixels, scale }: Picture): Rect[] {
  const cell = Math.max(1, Math.round(CELL * scale));
  const across = Math.ceil(width / cell);
  const inked = new Uint8Array(across * Math.ceil(height / cell));
  for (let y = 0; y < height; y += 2) {
    const row = Math.floor(y / cell) * across;
    for (let x = 0; x < width; x += 2)
      if (pixels[y * width + x]! < INK) inked[row + Math.floor(x / cell)] = 1;
  }
  const patches: Rect[] = [];
  for (let start = inked.indexOf(1); start >= 0; start = inked.indexOf(1, start)) {
    const patch = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
    inked[start] = 0;
    for (const waiting = [start]; waiting.length > 0;) {
      const at = waiting.pop()!;
      const [x, y] = [at % across, Math.floor(at / across)];
      patch.left = Math.min(patch.left, x * cell);
      patch.right = Math.max(patch.right, (x + 1) * cell);
      patch.top = Math.min(patch.top, y * cell);
      patch.bottom = Math.max(patch.bottom, (y + 1) * cell);
      for (let row = y - 1; row <= y + 1; row++) {
        const last = Math.min(across - 1, x + WORD_GAP / CELL);
        for (let column = Math.max(0, x - WORD_GAP / CELL); column <= last; column++) {
          if (!inked[row * across + column]) continue;
          inked[row * across + column] = 0;
          waiting.push(row * across + column);
        }
      }
    }
    patches.push(patch);
  }
  return patches;
}

export interface MissedPrint {
  lines: SeenLine[];
  /** Labels that run up or down the page, which may say whom a table is for. */
  sideways: SeenWord[];
}

function readSideways(part: Picture, patch: Rect, readPrint: ReadPrint): SeenWord | undefined {
  return ([1, 3] as const)
    .map((turn) => readPrint(turned(part, turn), 'line').flatMap((line) => line.words))
    .filter((words) => words.some((word) => /[A-Za-z]{3}/.test(word.text)))
    .map((words) => ({
      ...patch,
      text: words.map((word) => word.text).join(' '),
      confidence: Math.min(...words.map((word) => word.confidence)),
    }))
    .sort((a, b) => b.confidence - a.confidence)
    .find((label) => label.confidence >= SURE);
}

/** Tesseract's page analysis passes over lone words and figures, as in table cells. This reads what it left. */
export function readMissedPrint(picture: Picture, found: SeenLine[], readPrint: ReadPrint): MissedPrint {
  const { scale } = picture;
  const rest = withoutWords(picture, found);
  const margin = Math.round(MARGIN * scale);
  const isPrintSized = (side: number): boolean => side > LOWEST * scale && side <= HIGHEST * scale;
  const isUpright = (patch: Rect): boolean =>
    isPrintSized(widthOf(patch)) && heightOf(patch) > 1.5 * widthOf(patch);
  const patches = inkPatches(rest)
    .filter((patch) => isPrintSized(heightOf(patch)) || isUpright(patch))
    .sort((a, b) => areaOf(b) - areaOf(a))
    .slice(0, MAX_PATCHES);

  const missed: MissedPrint = { lines: [], sideways: [] };
  for (const patch of patches) {
    const { left, top, right, bottom } = patch;
    const area = { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
    const part = cropped(rest, area);
    const label = isUpright(patch) ? readSideways(part, patch, readPrint) : undefined;
    if (label) missed.sideways.push(label);
    if (label || !isPrintSized(heightOf(patch))) continue;
    for (const line of readPrint(part, 'block')) {
      if (!line.words.some((word) => word.confidence >= SURE && /[A-Za-z]{2}|\d/.test(word.text))) continue;
      missed.lines.push(placedIn(area, line));
    }
  }
  return missed;
}
