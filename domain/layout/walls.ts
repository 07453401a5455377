import { looksSame, WHITE } from './colour';
import type { Colour, RawShape, RawWord } from './rawPage';
import { contains, heightOf, holdsMiddleOf, middleX, middleY, widthOf, type Rect } from './rect';

/** A straight edge that text does not cross: at `at` on one axis, from `from` to `to` on the other. */
export interface Wall {
  at: number;
  from: number;
  to: number;
}

/** Each sorted by `at`. */
export interface Walls {
  level: Wall[];
  upright: Wall[];
}

export interface Fill extends Rect {
  colour: Colour;
}

/** How far apart two lines can be and still meet, in points. */
export const REACH = 3;
const SMALLEST_BOX = 7;
/** Past this many, a page's boxes are a drawing and not a table. */
const MOST_BOXES = 1500;

/** Joins pieces that lie in line and touch: dashes, corners, the borders of neighbouring cells. */
export function joinWalls(pieces: Wall[], thickness: number, gap: number): Wall[] {
  pieces.sort((a, b) => a.at - b.at);
  const walls: Wall[] = [];
  for (let start = 0, end = 0; start < pieces.length; start = end) {
    while (end < pieces.length && pieces[end]!.at - pieces[start]!.at <= thickness) end++;
    let wall: Wall | undefined;
    for (const piece of pieces.slice(start, end).sort((a, b) => a.from - b.from)) {
      if (wall && piece.from <= wall.to + gap) wall.to = Math.max(wall.to, piece.to);
      else walls.push((wall = { ...piece }));
    }
  }
  return walls.sort((a, b) => a.at - b.at);
}

export function wallsOfRules(rules: Rect[]): Walls {
  const level: Wall[] = [];
  const upright: Wall[] = [];
  for (const rule of rules) {
    const isDot = Math.max(widthOf(rule), heightOf(rule)) <= REACH;
    if (isDot || widthOf(rule) > heightOf(rule))
      level.push({ at: middleY(rule), from: rule.left, to: rule.right });
    if (isDot || widthOf(rule) <= heightOf(rule))
      upright.push({ at: middleX(rule), from: rule.top, to: rule.bottom });
  }
  const isLine = (wall: Wall): boolean => wall.to - wall.from > REACH;
  return {
    level: joinWalls(level, 0.8, 2).filter(isLine),
    upright: joinWalls(upright, 0.8, 2).filter(isLine),
  };
}

/** A marker pen's stroke: one line high, and ending where its words end. */
function isHighlight(fill: Rect, words: RawWord[]): boolean {
  if (heightOf(fill) > 30) return false;
  let [left, right, size] = [Infinity, -Infinity, 0];
  for (const word of words) {
    if (word.baseline < fill.top || !holdsMiddleOf(fill, word)) continue;
    left = Math.min(left, word.left);
    right = Math.max(right, word.right);
    size = Math.max(size, word.size);
  }
  return heightOf(fill) < size * 1.6 && left - fill.left < size * 0.4 && fill.right - right < size * 0.7;
}

const isBox = (shape: RawShape): boolean =>
  shape.kind === 'box' && Math.max(widthOf(shape), heightOf(shape)) > SMALLEST_BOX;

/** Shaded areas as they look. Word shades a cell, then each line within it again. */
export function findFills(shapes: RawShape[], words: RawWord[]): Fill[] {
  const fills: Fill[] = [];
  for (const shape of shapes) {
    const { left, top, right, bottom, fill: colour } = shape;
    if (colour === null || !isBox(shape) || looksSame(colour, WHITE) || fills.length > MOST_BOXES) continue;
    let merged = false;
    for (let at = fills.length - 1; at >= 0 && !merged; at--) {
      const fill = fills[at]!;
      if (fill.colour !== colour) {
        if (contains(fill, shape, 1)) break;
      } else if (contains(fill, shape, 1)) merged = true;
      else if (
        Math.abs(fill.left - left) < 1 &&
        Math.abs(fill.right - right) < 1 &&
        Math.abs(fill.bottom - top) < 0.4
      ) {
        fill.bottom = bottom;
        merged = true;
      }
    }
    if (!merged && !isHighlight(shape, words)) fills.push({ left, top, right, bottom, colour });
  }
  return fills;
}

/** A table often has no border down its sides, where its level lines simply stop. */
function missingSides({ level, upright }: Walls): Wall[] {
  const meets = (side: Wall, line: Wall, x: number): boolean =>
    Math.abs(side.at - x) <= REACH * 2 && side.from <= line.at + REACH && side.to >= line.at - REACH;
  const sides: Wall[] = [];
  for (const inner of upright) {
    const crossing = level.filter(
      (line) => line.from < inner.at - 20 && line.to > inner.at + 20 && meets(inner, line, inner.at),
    );
    if (crossing.length < 2) continue;
    for (const end of ['from', 'to'] as const) {
      const x = crossing[0]![end];
      const open = crossing.filter(
        (line) => Math.abs(line[end] - x) <= REACH && !upright.some((side) => meets(side, line, x)),
      );
      if (open.length === crossing.length) sides.push({ at: x, from: inner.from, to: inner.to });
    }
  }
  return sides;
}

export function findWalls(ruled: Walls, shapes: RawShape[], fills: Fill[]): Walls {
  const level = [...ruled.level];
  const upright = [...ruled.upright];
  const outlined = shapes.filter((shape) => shape.outlined && isBox(shape)).slice(0, MOST_BOXES);
  for (const { left, top, right, bottom } of [...outlined, ...fills]) {
    level.push({ at: top, from: left, to: right }, { at: bottom, from: left, to: right });
    upright.push({ at: left, from: top, to: bottom }, { at: right, from: top, to: bottom });
  }
  const join = (pieces: Wall[]): Wall[] =>
    joinWalls(pieces, 2.2, REACH)
      .filter((wall) => wall.to - wall.from >= SMALLEST_BOX)
      .slice(0, MOST_BOXES);
  const walls = { level: join(level), upright: join(upright) };
  return { level: walls.level, upright: join([...walls.upright, ...missingSides(walls)]) };
}
