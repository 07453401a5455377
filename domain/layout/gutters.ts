import { isMarker } from './markers';
import { boundsOf, heightOf, type Rect } from './rect';
import { spanText, type Span } from './spans';

/** Anything that takes room in a flow of text: a span, or a table already found. */
export type Piece<T extends Rect> = Span | T;

export const isSpan = (piece: Rect): piece is Span => 'words' in piece;

/** Pieces that stand side by side, from left to right. */
export interface Strip<T extends Rect> extends Rect {
  pieces: Piece<T>[];
}

export interface Gutter {
  from: number;
  to: number;
}

/** Strips that belong together: either one with no gutter, or a run with white space down through it. */
export interface Run<T extends Rect> {
  strips: Strip<T>[];
  gutters: Gutter[];
}

const NARROWEST_GUTTER = 9;
/** On a single line, a smaller gap is a tab. In ems. */
const LONE_GUTTER = 2.5;

export function findStrips<T extends Rect>(pieces: Piece<T>[]): Strip<T>[] {
  // Lines set tight overlap a little, so only their cores count.
  const inset = (piece: Piece<T>): number =>
    isSpan(piece) ? Math.min(piece.size, heightOf(piece)) * 0.3 : 2;
  const groups: Piece<T>[][] = [];
  let reach = -Infinity;
  for (const piece of [...pieces].sort((a, b) => a.top + inset(a) - b.top - inset(b))) {
    if (piece.top + inset(piece) > reach) groups.push([]);
    groups[groups.length - 1]!.push(piece);
    reach = Math.max(reach, piece.bottom - inset(piece));
  }
  return groups.map((group) => {
    const { left, top, right, bottom } = boundsOf(group);
    return { left, top, right, bottom, pieces: group.sort((a, b) => a.left - b.left) };
  });
}

function gapsIn<T extends Rect>({ pieces }: Strip<T>): Gutter[] {
  const gaps: Gutter[] = [];
  let reach = pieces[0]!.right;
  for (const piece of pieces) {
    if (piece.left - reach >= (isSpan(piece) ? Math.max(NARROWEST_GUTTER, piece.size * 0.9) : 2))
      gaps.push({ from: reach, to: piece.left });
    reach = Math.max(reach, piece.right);
  }
  return gaps;
}

/** What is left of each gutter once this strip is added. */
function narrowed<T extends Rect>(gutters: Gutter[], { pieces }: Strip<T>): Gutter[] {
  return gutters.flatMap((gutter) => {
    let { from, to } = gutter;
    for (const piece of pieces) {
      if (piece.right <= from || piece.left >= to) continue;
      if (piece.left - from > to - piece.right) to = piece.left;
      else from = piece.right;
    }
    return to - from >= Math.min(NARROWEST_GUTTER * 0.7, gutter.to - gutter.from) ? [{ from, to }] : [];
  });
}

const isBold = (piece: Rect): boolean => isSpan(piece) && piece.words.every((word) => word.bold);
export const hasMarker = (span: Span): boolean => span.words.length > 1 && isMarker(span.words[0]!.text);

/** A short line that starts the next thing, though it happens to leave the gutter clear. */
function startsAfresh<T extends Rect>(strip: Strip<T>, run: Strip<T>[], gutters: Gutter[]): boolean {
  const [first] = strip.pieces;
  if (!first || strip.right > gutters[0]!.to) return false;
  if (!isSpan(first)) return false;
  const opening = run[0]!;
  if (strip.left < boundsOf(run).left - first.size * 0.5) return true;
  const gap = strip.top - run[run.length - 1]!.bottom;
  return (
    gap > first.size * 2.5 ||
    (gap > first.size * 0.4 && isBold(first) && !isBold(opening.pieces[0]!) && run.length < 12)
  );
}

/** A label and its value, or words set off by a tab, are one line and not two columns. */
function isOneLine<T extends Rect>(strip: Strip<T>, gutters: Gutter[]): boolean {
  const { pieces } = strip;
  const [first] = pieces;
  if (!first || !isSpan(first) || !pieces.every(isSpan) || heightOf(strip) > first.size * 1.8) return false;
  if (pieces.slice(1).some(hasMarker)) return false;
  if (pieces.length === 2 && spanText(first).endsWith(':') && !spanText(pieces[1]!).includes(':'))
    return true;
  return gutters.every(({ from, to }) => to - from < first.size * LONE_GUTTER);
}

/** The lines of a later column that starts above the first. */
function startsAbove<T extends Rect>(runs: Run<T>[], first: Strip<T>, gutters: Gutter[]): Strip<T>[] {
  const above: Strip<T>[] = [];
  for (let at = runs.length - 1; runs[at]?.gutters.length === 0; at--) {
    const row = runs[at]!.strips[0]!;
    if (
      row.left < gutters[0]!.to - 2 ||
      (above[0] ?? first).top - row.bottom > 12 ||
      narrowed(gutters, row).length < gutters.length
    )
      break;
    above.unshift(row);
  }
  return above;
}

export function findRuns<T extends Rect>(strips: Strip<T>[]): Run<T>[] {
  const runs: Run<T>[] = [];
  for (let at = 0; at < strips.length; at++) {
    const strip = strips[at]!;
    let gutters = gapsIn(strip);
    const run = [strip];
    let lastCrossing = 0;
    while (gutters.length > 0 && at + run.length < strips.length) {
      const next = strips[at + run.length]!;
      const left = narrowed(gutters, next);
      if (
        left.length === 0 ||
        startsAfresh(next, run, gutters) ||
        next.top - run[run.length - 1]!.bottom > 60
      )
        break;
      gutters = left;
      if (next.right > gutters[0]!.to) lastCrossing = run.length;
      run.push(next);
    }
    // The first column may run on below the others, but not across a blank line.
    const blank = run.findIndex(
      (row, index) => index > lastCrossing && row.top - run[index - 1]!.bottom > heightOf(row) * 0.6,
    );
    if (blank > 0 && lastCrossing < 6) run.length = blank;
    const sideBySide = run.filter((row) =>
      gutters.some(({ from, to }) => row.left < from && row.right > to),
    ).length;
    const above = gutters.length > 0 ? startsAbove(runs, strip, gutters) : [];
    if (gutters.length === 0 || (sideBySide < 2 && above.length === 0 && isOneLine(strip, gapsIn(strip)))) {
      runs.push({ strips: [strip], gutters: [] });
      continue;
    }
    at += run.length - 1;
    runs.length -= above.length;
    run.unshift(...above);
    runs.push({ strips: run, gutters });
  }
  return runs;
}
