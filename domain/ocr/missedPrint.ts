import { heightOf, widthOf, type Rect } from '@/domain/layout/rect';
import { cropped, WHITE, type Picture } from './picture';
import type { ReadPrint, SeenLine } from './recognition';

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

function shifted<T extends Rect>(rect: T, by: Rect): T {
  const { left, top, right, bottom } = rect;
  return {
    ...rect,
    left: left + by.left,
    right: right + by.left,
    top: top + by.top,
    bottom: bottom + by.top,
  };
}

/** Tesseract's page analysis passes over lone words and figures, as in table cells. This reads what it left. */
export function readMissedPrint(picture: Picture, found: SeenLine[], readPrint: ReadPrint): SeenLine[] {
  const { scale } = picture;
  const rest = withoutWords(picture, found);
  const margin = Math.round(MARGIN * scale);
  return inkPatches(rest)
    .filter((patch) => heightOf(patch) > LOWEST * scale && heightOf(patch) <= HIGHEST * scale)
    .sort((a, b) => widthOf(b) - widthOf(a))
    .slice(0, MAX_PATCHES)
    .flatMap(({ left, top, right, bottom }) => {
      const area = { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
      return readPrint(cropped(rest, area), 'block')
        .filter((line) =>
          line.words.some((word) => word.confidence >= SURE && /[A-Za-z]{2}|\d/.test(word.text)),
        )
        .map((line) => ({
          ...shifted(line, area),
          baseline: line.baseline + area.top,
          words: line.words.map((word) => shifted(word, area)),
        }));
    });
}
