import type { Line } from './pageLayout';
import type { RawPage, RawWord } from './rawPage';
import {
  boundsOf,
  contains,
  heightOf,
  middleX,
  middleY,
  overlapX,
  overlapY,
  widthOf,
  type Rect,
} from './rect';
import { EMPTY_BOX, TICKED_BOX } from './symbols';

const LARGEST_BULLET = 7;
const LARGEST_TICK_BOX = 15;
const LARGEST_ICON = 42;
const ICON_REACH = 70;
const MOST_MARKS = 400;

const longestSide = (rect: Rect): number => Math.max(widthOf(rect), heightOf(rect));
const isSquarish = (rect: Rect): boolean =>
  Math.abs(widthOf(rect) - heightOf(rect)) < longestSide(rect) * 0.25;

/** Bullets and tick boxes that are drawn and not typed, as the words that they stand for. */
export function drawnMarkers({ shapes, pictures }: RawPage, words: RawWord[]): RawWord[] {
  const marks: (Rect & { text: string })[] = [];
  for (const shape of shapes) {
    if (longestSide(shape) > LARGEST_TICK_BOX || !isSquarish(shape) || marks.length > MOST_MARKS) continue;
    if (longestSide(shape) <= LARGEST_BULLET) marks.push({ ...shape, text: '•' });
    else if (shape.kind === 'box' && shape.outlined) {
      const ticked = shapes.some((other) => other.kind === 'figure' && contains(shape, other, 2));
      marks.push({ ...shape, text: ticked ? TICKED_BOX : EMPTY_BOX });
    }
  }
  for (const picture of pictures)
    if (longestSide(picture) <= LARGEST_BULLET + 2) marks.push({ ...picture, text: '•' });

  const markers: RawWord[] = [];
  const marked = new Set<RawWord>();
  // Tick boxes first, so that a tick is not taken for a bullet.
  for (const mark of marks.sort((a, b) => widthOf(b) - widthOf(a))) {
    const y = middleY(mark);
    const beside = words.filter(
      (word) => word.top < y && word.baseline > y && word.right > mark.left - word.size,
    );
    const next = beside.reduce<RawWord | undefined>((a, b) => (a && a.left < b.left ? a : b), undefined);
    if (!next || marked.has(next) || next.left < mark.right || next.left - mark.right > next.size * 2.5)
      continue;
    marked.add(next);
    markers.push({
      ...next,
      left: mark.left,
      right: mark.right,
      text: mark.text,
      attached: false,
      doubtful: false,
    });
  }
  return markers;
}

/** Drawn figures, each arrowhead taken together with the straight line that leads to it. */
export function findConnectors({ shapes, rules }: RawPage): Rect[] {
  const figures = shapes.filter((shape) => shape.kind === 'figure').slice(0, MOST_MARKS);
  return figures.map((figure) => {
    if (longestSide(figure) > LARGEST_TICK_BOX) return figure;
    const inLine = (rule: Rect): boolean =>
      widthOf(rule) > heightOf(rule)
        ? Math.abs(middleY(rule) - middleY(figure)) < 1
        : Math.abs(middleX(rule) - middleX(figure)) < 1;
    return boundsOf([
      figure,
      ...rules.filter((rule) => inLine(rule) && overlapX(rule, figure) > -2 && overlapY(rule, figure) > -2),
    ]);
  });
}

/** Flags the line that each small picture stands beside. */
export function markIcons(pictures: Rect[], lines: Line[]): void {
  for (const icon of pictures.slice(0, MOST_MARKS)) {
    if (longestSide(icon) > LARGEST_ICON || longestSide(icon) <= LARGEST_BULLET + 2) continue;
    const distance = (line: Line): number =>
      Math.abs(line.top - icon.top) + Math.abs(middleY(line) - middleY(icon));
    const beside = lines.filter(
      (line) =>
        overlapY(icon, line) > 2 &&
        line.left - icon.right < ICON_REACH &&
        icon.left - line.right < ICON_REACH / 4,
    );
    const nearest = beside.sort((a, b) => distance(a) - distance(b))[0];
    if (nearest) nearest.icon = true;
  }
}
