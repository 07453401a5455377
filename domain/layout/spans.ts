import { isMarker, isStrayLetter } from './markers';
import type { RawWord } from './rawPage';
import { heightOf, middleY, overlapX, overlapY, type Rect } from './rect';
import type { Wall } from './walls';

/** Words that follow each other on one line, with no wide gap or border between them. */
export interface Span extends Rect {
  words: RawWord[];
  size: number;
}

/** In ems. Wider than a stretched space, narrower than a gutter. */
const WIDEST_SPACE = 0.9;
const WIDEST_MARKER_GAP = 5;

function extend(span: Span, word: RawWord): void {
  span.words.push(word);
  span.left = Math.min(span.left, word.left);
  span.right = Math.max(span.right, word.right);
  span.top = Math.min(span.top, word.top);
  span.bottom = Math.max(span.bottom, word.bottom);
  span.size = Math.max(span.size, word.size);
}

export const sharesLine = (a: Rect, b: Rect): boolean =>
  overlapY(a, b) > Math.min(heightOf(a), heightOf(b)) * 0.45;

function goesOn(last: RawWord, word: RawWord, upright: Wall[]): boolean {
  if (word.sideways || last.sideways) {
    return (
      !!word.sideways &&
      !!last.sideways &&
      overlapX(last, word) > word.size / 2 &&
      overlapY(last, word) > -word.size
    );
  }
  const gap = word.left - last.right;
  const size = Math.max(last.size, word.size);
  if (gap > size * WIDEST_SPACE || gap < -size / 2) return false;
  if (Math.abs(word.baseline - last.baseline) > size * 0.55) return false;
  if (gap < size * 0.35) return true;
  const y = middleY(word);
  return !upright.some(({ at, from, to }) => at > last.right - 1 && at < word.left + 1 && from < y && to > y);
}

/** One pass in the order the words were written, which is nearly always along the line. */
export function findSpans(words: RawWord[], upright: Wall[]): Span[] {
  const spans: Span[] = [];
  let span: Span | undefined;
  let last: RawWord | undefined;
  for (const word of words) {
    if (last && !goesOn(last, word, upright)) span = undefined;
    last = word;
    if (!word.text) continue;
    if (span) extend(span, word);
    else {
      span = {
        left: word.left,
        top: word.top,
        right: word.right,
        bottom: word.bottom,
        words: [word],
        size: word.size,
      };
      spans.push(span);
    }
  }
  return spans;
}

export const spanText = (span: Span): string =>
  span.words.map((word, at) => (at && !word.attached ? ' ' : '') + word.text).join('');

/** A tab after a bullet is not a gutter. */
export function withMarkersAttached(spans: Span[]): Span[] {
  return spans.filter((marker) => {
    if (marker.words.length > 3 || !(isMarker(spanText(marker)) || isStrayLetter(spanText(marker))))
      return true;
    let next: Span | undefined;
    for (const span of spans) {
      if (span.left > marker.left && sharesLine(marker, span) && (!next || span.left < next.left))
        next = span;
    }
    // A bullet with nothing after it says nothing, unless it is all that a cell holds.
    if (!next || next.left - marker.right > next.size * WIDEST_MARKER_GAP)
      return spans.length === 1 || spanText(marker) !== '•';
    next.words.unshift(...marker.words);
    next.left = marker.left;
    return false;
  });
}
