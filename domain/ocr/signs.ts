import { heightOf, widthOf, type Rect } from '@/domain/layout/rect';
import type { Picture } from './picture';
import type { SeenWord } from './recognition';

const INK = 160;

/** The first and last inked column of one row. */
type Extent = [from: number, to: number] | null;

function extentsOf({ width, pixels }: Picture, area: Rect): Extent[] {
  return Array.from({ length: heightOf(area) }, (_, row) => {
    let extent: Extent = null;
    for (let x = area.left; x < area.right; x++) {
      if (pixels[(area.top + row) * width + x]! < INK) extent = [extent?.[0] ?? x, x];
    }
    return extent;
  });
}

function inkShare({ width, pixels }: Picture, area: Rect): number {
  let ink = 0;
  for (let y = area.top; y < area.bottom; y++) {
    for (let x = area.left; x < area.right; x++) if (pixels[y * width + x]! < INK) ink++;
  }
  return ink / Math.max(1, widthOf(area) * heightOf(area));
}

/** The word's leftmost glyph, trimmed to its ink. */
function firstGlyph(picture: Picture, word: Rect): Rect | null {
  const hasInk = (x: number): boolean => inkShare(picture, { ...word, left: x, right: x + 1 }) > 0;
  let { left } = word;
  while (left < word.right && !hasInk(left)) left++;
  let right = left;
  while (right < word.right && hasInk(right)) right++;
  const rows = extentsOf(picture, { ...word, left, right }).map(Boolean);
  if (!rows.includes(true)) return null;
  return { left, right, top: word.top + rows.indexOf(true), bottom: word.top + rows.lastIndexOf(true) + 1 };
}

/** A wedge over a bar. */
function orEqualSign(picture: Picture, glyph: Rect): '≥' | '≤' | null {
  const rows = extentsOf(picture, glyph);
  const gap = rows.lastIndexOf(null);
  if (gap < rows.length * 0.6) return null;
  const wedge = rows.slice(0, gap).filter((row) => row !== null);
  const width = widthOf(glyph);
  const isBar = rows.slice(gap + 1).some((row) => row && row[1] - row[0] > width * 0.75);
  if (!isBar || wedge.length < width * 0.5) return null;
  const middleOf = (share: number): number => {
    const [from, to] = wedge[Math.round((wedge.length - 1) * share)]!;
    return ((from + to) / 2 - glyph.left) / width;
  };
  const [top, tip, foot] = [middleOf(0.05), middleOf(0.5), middleOf(0.95)];
  if (tip > 0.6 && top < 0.35 && foot < 0.35) return '≥';
  return tip < 0.4 && top > 0.65 && foot > 0.65 ? '≤' : null;
}

/** Tesseract's English has no ≥ or ≤. It reads ">", "=" or, worse, "2", so that "≥90" becomes "290". */
export function withOrEqualSign(picture: Picture, word: SeenWord): SeenWord {
  const match = /^(?:[<>=]{1,2}|[2zZsS£$])(?=$|[\d.])/.exec(word.text);
  if (!match) return word;
  // The bar may hang below the box that Tesseract gives.
  const bottom = Math.min(picture.height, word.bottom + Math.round(2 * picture.scale));
  const glyph = firstGlyph(picture, { ...word, bottom });
  const sign = glyph && orEqualSign(picture, glyph);
  return sign ? { ...word, text: sign + word.text.slice(match[0].length) } : word;
}

/** A square with four whole sides: an option box, which Tesseract takes for "O", "[]" or "0". */
export function optionBox(picture: Picture, word: Rect): '☐' | '☒' | null {
  const glyph = firstGlyph(picture, word);
  if (!glyph || widthOf(glyph) < widthOf(word) * 0.7 || widthOf(glyph) < 5 * picture.scale) return null;
  if (Math.abs(widthOf(glyph) / heightOf(glyph) - 1) > 0.2) return null;
  const side = Math.ceil(widthOf(glyph) * 0.15);
  const spans = (area: Rect): boolean =>
    extentsOf(picture, area).some((row) => row && row[1] - row[0] > widthOf(glyph) * 0.8);
  const isWhole = (area: Rect): boolean =>
    extentsOf(picture, area).filter(Boolean).length > heightOf(glyph) * 0.85;
  const corner = Math.ceil(side / 2);
  const isSquare =
    spans({ ...glyph, bottom: glyph.top + corner }) &&
    spans({ ...glyph, top: glyph.bottom - corner }) &&
    isWhole({ ...glyph, right: glyph.left + side }) &&
    isWhole({ ...glyph, left: glyph.right - side });
  if (!isSquare) return null;
  const inset = Math.ceil(widthOf(glyph) / 4);
  const inside = inkShare(picture, {
    left: glyph.left + inset,
    right: glyph.right - inset,
    top: glyph.top + inset,
    bottom: glyph.bottom - inset,
  });
  if (inside > 0.9) return null;
  return inside < 0.05 ? '☐' : '☒';
}

/** What Tesseract makes of dots, squares, triangles and arrows at the start of a line. */
export function bulletFor(word: SeenWord, picture: Picture): string | null {
  if (/^(?:[—–-]+>|—)$/.test(word.text)) return '→';
  if (/^(?:[»›]|P>|p>)$/.test(word.text)) return '►';
  if (/^[oO0°©®]$/.test(word.text) && heightOf(word) < 6 * picture.scale) return '◦';
  const isBlob = inkShare(picture, word) > 0.65 && Math.abs(widthOf(word) / heightOf(word) - 1) < 0.3;
  return /^(?:[e¢«*°©®+]|e[eo])$/.test(word.text) || (isBlob && word.text.length <= 2) ? '•' : null;
}
