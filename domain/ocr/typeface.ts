import { heightOf } from '@/domain/layout/rect';
import type { Picture } from './picture';
import type { SeenLine, SeenWord } from './recognition';

const INK = 160;
/** Shares of the font size, in common faces. */
const CAPITAL_HEIGHT = 0.72;
const SMALL_LETTER_HEIGHT = 0.5;
const BOLD_STROKE = 1.3;
const SAME_SIZE = 0.09;

export function median(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** In pixels, from how far the line's letters rise above its baseline. */
export function sizeOfLine({ words, baseline }: SeenLine): number {
  const rises = (pattern: RegExp, share: number): number[] =>
    words.filter((word) => pattern.test(word.text)).map((word) => (baseline - word.top) / share);
  const size =
    median(rises(/^[\w.,:;-]*[A-Z\dbdfhkl][\w.,:;-]*$/, CAPITAL_HEIGHT)) ??
    median(rises(/[A-Z\dbdfhklit]/, CAPITAL_HEIGHT)) ??
    median(rises(/[a-z]/, SMALL_LETTER_HEIGHT));
  return size && size > 0 ? size : Math.max(1, ...words.map(heightOf));
}

/** Measured sizes jitter. Those near a commoner size become that size, so that a heading stands out. */
export function steadySizes(sizes: number[], weights: number[]): number[] {
  const steady = sizes.map(() => 0);
  for (;;) {
    const open = sizes.flatMap((_, index) => (steady[index] ? [] : [index]));
    if (open.length === 0) return steady;
    const near = (size: number, slack: number): number[] =>
      open.filter((index) => Math.abs(sizes[index]! / size - 1) <= slack);
    const support = open.map((index) =>
      near(sizes[index]!, SAME_SIZE / 3).reduce((sum, other) => sum + weights[other]!, 0),
    );
    const commonest = sizes[open[support.indexOf(Math.max(...support))]!]!;
    for (const index of near(commonest, SAME_SIZE)) steady[index] = commonest;
  }
}

/** The mean width of the word's strokes, in pixels: twice their area over their outline. */
export function strokeWidth({ width, pixels }: Picture, word: SeenWord): number {
  let area = 0;
  let outline = 0;
  for (let y = Math.max(1, word.top); y <= word.bottom; y++) {
    for (let x = Math.max(1, word.left); x <= word.right; x++) {
      const at = y * width + x;
      const isInk = pixels[at]! < INK;
      if (isInk) area++;
      if (isInk !== pixels[at - 1]! < INK) outline++;
      if (isInk !== pixels[at - width]! < INK) outline++;
    }
  }
  return outline === 0 ? 0 : (2 * area) / outline;
}

/** Takes each word's stroke width as a share of its size. Most words of a page are taken to be regular. */
export function boldAmong(strokes: number[]): (stroke: number) => boolean {
  const regular = [...strokes].sort((a, b) => a - b)[Math.floor(strokes.length * 0.4)] ?? 0;
  return (stroke) => stroke > regular * BOLD_STROKE;
}
