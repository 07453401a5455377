import { isPale, looksSame, WHITE } from '@/domain/layout/colour';
import type { Colour, RawWord } from '@/domain/layout/rawPage';
import { contains, holdsMiddleOf, overlapX, overlapY, type Rect } from '@/domain/layout/rect';
import { plainSpelling, UNREADABLE } from '@/domain/layout/symbols';
import { readClip, type Drawings, type Ground } from './drawings';
import type { Engine } from './engine';
import { rectThrough, xOf, yOf, type Matrix, type Turn } from './frame';
import type { TextRun, TextStyle } from './textRuns';

const ASCENT = 0.8;
const DESCENT = 0.2;
const SMALLEST_TYPE = 2;
const WATERMARK_TYPE = 44;
/** The steps along and above a baseline, by its direction. */
const ALONG = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
] as const;

function rectOf({ x, y, length, style }: TextRun, direction: Turn, frame: Matrix): Rect {
  const [dx, dy] = ALONG[direction];
  const above = style.size * ASCENT;
  const below = style.size * DESCENT;
  return rectThrough(
    frame,
    x + dy * below,
    y - dx * below,
    x + dx * length - dy * above,
    y + dy * length + dx * above,
  );
}

/** Painted over, or written in the colour of what it lies on. */
function isConcealed(word: Rect, colour: Colour, order: number, grounds: Ground[]): boolean {
  for (let at = grounds.length - 1; at >= 0; at--) {
    const ground = grounds[at]!;
    if (!holdsMiddleOf(ground, word)) continue;
    if (ground.order < order) return ground.colour !== null && looksSame(ground.colour, colour);
    if (ground.opaque && contains(ground, word, 1.5)) return true;
  }
  return looksSame(colour, WHITE);
}

/** The words that a person holding the page would see, less stamps and watermarks. */
export function visibleWords(
  engine: Engine,
  runs: TextRun[],
  drawings: Drawings,
  frame: Matrix,
  reading: Turn,
  sheet: Rect,
): RawWord[] {
  const words: RawWord[] = [];
  let current: TextStyle | undefined;
  let order = 0;
  let clip: Rect | null = null;
  let previousShown = false;
  for (const run of runs) {
    const { style } = run;
    const { colour, direction, size, font } = style;
    const attached = run.attached && previousShown;
    previousShown = false;
    if (colour === null || direction === null || !(size >= SMALLEST_TYPE)) continue;
    if (size >= WATERMARK_TYPE && isPale(colour) && !looksSame(colour, WHITE)) continue;
    if (style !== current) {
      const painted = drawings.texts.get(style.object);
      current = style;
      order = painted?.order ?? Infinity;
      clip = painted ? readClip(engine, style.object, painted.frame) : null;
    }
    const rect = rectOf(run, direction, frame);
    if (!holdsMiddleOf(sheet, rect) || isConcealed(rect, colour, order, drawings.grounds)) continue;
    if (clip && (overlapX(clip, rect) < 0 || overlapY(clip, rect) < size * 0.25)) continue;

    // A font that fails to name many of its characters has only stumbled on the rest.
    const scrambled = font.unreadable > 3 && font.unreadable > font.characters * 0.15;
    const sideways = (direction - reading) % 2 !== 0;
    words.push({
      left: rect.left,
      top: rect.top,
      right: rect.right,
      bottom: rect.bottom,
      text: scrambled ? UNREADABLE.repeat(run.text.length) : plainSpelling(run.text),
      baseline: sideways ? xOf(frame, run.x, run.y) : yOf(frame, run.x, run.y),
      size,
      bold: style.bold,
      attached,
      colour,
      sideways,
      tag: style.tag,
    });
    previousShown = true;
  }
  return words;
}
