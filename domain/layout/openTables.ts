import { hasMarker, isSpan, type Piece, type Run, type Strip } from './gutters';
import { boundsOf, middleX, type Rect } from './rect';
import { spanText, type Span } from './spans';
import { kindOfHead, namesAudience } from './wording';

/** A cell of a table that has no lines. */
export interface OpenCell<T extends Rect> extends Rect {
  pieces: Piece<T>[];
}

const LONGEST_LABEL = 45;

const isBold = (span: Span): boolean => span.words.every((word) => word.bold);

const isLabel = (span: Span): boolean => spanText(span).endsWith(':');
const share = (spans: Span[], test: (span: Span) => boolean): number =>
  spans.filter(test).length / spans.length;

/** Short labels on the left with their values beside them, as against columns that are each read to the end. */
function readsAcross<T extends Rect>({ strips, gutters }: Run<T>): boolean {
  const edge = gutters[0]!.to;
  const pieces = strips.flatMap((strip) => strip.pieces);
  if (!pieces.every(isSpan)) return false;
  const labels = pieces.filter((span) => span.left < edge - 1);
  const values = pieces.filter((span) => span.left >= edge - 1);
  const heads = strips[0]!.pieces.filter(isSpan);
  if (heads.length > 1 && heads.every((head) => namesAudience(kindOfHead(spanText(head))))) return false;
  if (labels.filter(hasMarker).length > labels.length / 3) return false;
  if (share(labels, (span) => spanText(span).length <= LONGEST_LABEL) < 0.9) return false;
  const last = values.filter((span) => span.left >= gutters[gutters.length - 1]!.to - 1);
  if (share(labels, isLabel) > 0.5) return share(last, isLabel) < 0.5;
  if (strips.length < 2) return false;
  const aligned = share(labels, (label) =>
    values.some((value) => Math.abs(value.bottom - label.bottom) < 2.5),
  );
  if (aligned > 0.6 && share(labels, isBold) > 0.6 && share(values, isBold) < 0.5) return true;
  if (aligned < 0.8 || share(labels, (span) => /^[a-z]/.test(spanText(span))) >= 0.25) return false;
  const letters = (spans: Span[]): number => spans.reduce((sum, span) => sum + spanText(span).length, 0);
  const figures = strips.filter((strip) =>
    strip.pieces.some((piece) => piece.left >= edge - 1 && /\d/.test(spanText(piece as Span))),
  );
  return (
    figures.length >= labels.length * 0.6 || (gutters.length === 1 && letters(values) > letters(labels) * 2.5)
  );
}

/** A row starts at its label, or at the widest gap above it when the label is set low in its row. */
function splitIntoRows<T extends Rect>({ strips, gutters }: Run<T>): Strip<T>[][] {
  const labelOf = (strip: Strip<T>): string =>
    strip.left < gutters[0]!.from ? spanText(strip.pieces[0] as Span) : '';
  const gapAbove = (at: number): number => strips[at]!.top - strips[at - 1]!.bottom;
  const starts = [0];
  let lastLabel = -1;
  strips.forEach((strip, at) => {
    const label = labelOf(strip);
    if (!label) return;
    const previous = lastLabel;
    lastLabel = at;
    if (previous < 0) return;
    const { size } = strip.pieces[0] as Span;
    const before = labelOf(strips[previous]!);
    const runsOn = /^[a-z(]/.test(label) || /[-/&,]$/.test(before) || strip.pieces.length === 1;
    if (previous === at - 1 && gapAbove(at) < size / 2 && runsOn && !before.endsWith(':')) return;
    let start = at;
    for (let above = at - 1; above > previous; above--)
      if (gapAbove(above) > gapAbove(start) + size * 0.4 && gapAbove(at) < size * 0.5) start = above;
    starts.push(start);
  });
  return starts.map((start, index) => strips.slice(start, starts[index + 1]));
}

export function cutAtGutters<T extends Rect>(run: Run<T>): { across: boolean; cells: OpenCell<T>[] } {
  const { strips } = run;
  const bounds = boundsOf(strips);
  const across = readsAcross(run);
  // Labels in the second column start a table of their own.
  const second = strips
    .flatMap((strip) => strip.pieces)
    .filter(isSpan)
    .filter((span) => span.left > run.gutters[0]!.from && span.right < (run.gutters[1]?.to ?? 0));
  const gutters = across && share(second, isLabel) > 0.5 ? run.gutters.slice(0, 1) : run.gutters;
  const cells = (across ? splitIntoRows(run) : [strips]).flatMap((row) => {
    const { top, bottom } = boundsOf(row);
    const pieces = row.flatMap((strip) => strip.pieces);
    return Array.from({ length: gutters.length + 1 }, (_, column) => {
      const from = gutters[column - 1]?.to ?? -Infinity;
      const to = gutters[column]?.to ?? Infinity;
      return {
        left: Math.max(from, bounds.left),
        top,
        right: Math.min(to - 1, bounds.right),
        bottom,
        pieces: pieces.filter((piece) => middleX(piece) >= from && middleX(piece) < to),
      };
    });
  });
  return { across, cells: cells.filter((cell) => cell.pieces.length > 0) };
}
