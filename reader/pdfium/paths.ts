import type { RawShape } from '@/domain/layout/rawPage';
import { areaOf, contains, heightOf, widthOf, type Rect } from '@/domain/layout/rect';
import type { Engine } from './engine';
import { chain, xOf, yOf, type Matrix } from './frame';

export interface Outline extends Rect {
  /** x and y in turn. */
  points: number[];
  curved: boolean;
  closed: boolean;
}

export const THICKEST_RULE = 3.5;
const MOVE = 2;
const CURVE = 1;
const STRAIGHT = 0.6;
/** Anything smaller that is not a rectangle is an arrowhead or a bullet. */
const SMALLEST_ROUNDED_BOX = 13;

export const isThin = (rect: Rect): boolean => Math.min(widthOf(rect), heightOf(rect)) <= THICKEST_RULE;

export function readOutlines(
  engine: Engine,
  count: number,
  segmentAt: (index: number) => number,
  matrix: Matrix,
): Outline[] {
  const { call, scratch } = engine;
  const outlines: Outline[] = [];
  let outline: Outline | undefined;
  for (let index = 0; index < count; index++) {
    const segment = segmentAt(index);
    call.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
    const x = xOf(matrix, engine.float(0), engine.float(1));
    const y = yOf(matrix, engine.float(0), engine.float(1));
    const type = call.FPDFPathSegment_GetType(segment);
    if (type === MOVE || !outline) {
      outline = { left: x, top: y, right: x, bottom: y, points: [], curved: false, closed: false };
      outlines.push(outline);
    }
    outline.points.push(x, y);
    outline.left = Math.min(outline.left, x);
    outline.right = Math.max(outline.right, x);
    outline.top = Math.min(outline.top, y);
    outline.bottom = Math.max(outline.bottom, y);
    outline.curved ||= type === CURVE;
    outline.closed =
      outline.points.length > 6 && Math.abs(x - outline.points[0]!) + Math.abs(y - outline.points[1]!) < 1;
  }
  return outlines;
}

/** How much of its bounding rectangle it encloses: 1 for a rectangle, a half for a diamond. */
function fullness({ points, ...bounds }: Outline): number {
  let doubled = 0;
  for (let at = 0; at < points.length; at += 2) {
    const next = (at + 2) % points.length;
    doubled += points[at]! * points[next + 1]! - points[next]! * points[at + 1]!;
  }
  return Math.abs(doubled) / 2 / areaOf(bounds);
}

function straightParts({ points }: Outline): Rect[] {
  const parts: Rect[] = [];
  for (let at = 2; at < points.length; at += 2) {
    const [x1, y1, x2, y2] = points.slice(at - 2, at + 2) as [number, number, number, number];
    if (Math.abs(x1 - x2) < STRAIGHT || Math.abs(y1 - y2) < STRAIGHT) {
      parts.push({
        left: Math.min(x1, x2),
        top: Math.min(y1, y2),
        right: Math.max(x1, x2),
        bottom: Math.max(y1, y2),
      });
    }
  }
  return parts;
}

export interface PathParts {
  rules: Rect[];
  shapes: RawShape[];
  /** It is one filled rectangle, and so hides what was painted before it. */
  solid: boolean;
}

export function readPath(
  engine: Engine,
  path: number,
  frame: Matrix,
  paint: Pick<RawShape, 'fill' | 'outlined'>,
): PathParts {
  const { call, scratch } = engine;
  call.FPDFPageObj_GetMatrix(path, scratch);
  const outlines = readOutlines(
    engine,
    call.FPDFPath_CountSegments(path),
    (index) => call.FPDFPath_GetPathSegment(path, index),
    chain(engine.matrix(), frame),
  );
  // A border is often filled as one outline inside another.
  const [outer, inner] = outlines;
  const isFrame =
    outlines.length === 2 &&
    !!outer &&
    !!inner &&
    !isThin(inner) &&
    !isThin(outer) &&
    (contains(outer, inner) || contains(inner, outer));
  const parts: PathParts = { rules: [], shapes: [], solid: false };
  for (const outline of outlines) {
    const { left, top, right, bottom } = outline;
    const bounds = { left, top, right, bottom };
    if (isThin(outline)) {
      if (!outline.curved) parts.rules.push(bounds);
      else if (Math.abs(widthOf(bounds) - heightOf(bounds)) < 1)
        parts.shapes.push({ ...bounds, kind: 'figure', ...paint });
    } else if (outline.closed || paint.fill !== null) {
      const full = fullness(outline);
      const isRectangle = full > 0.98 && !outline.curved;
      const isBox =
        isRectangle || (full > 0.45 && Math.min(widthOf(bounds), heightOf(bounds)) >= SMALLEST_ROUNDED_BOX);
      parts.shapes.push({
        ...bounds,
        kind: isBox ? 'box' : 'figure',
        ...(isFrame ? { fill: null, outlined: true } : paint),
      });
      parts.solid = isRectangle && outlines.length === 1 && paint.fill !== null;
    } else {
      const straight = straightParts(outline);
      parts.rules.push(...straight);
      if (straight.length < outline.points.length / 2 - 1)
        parts.shapes.push({ ...bounds, kind: 'figure', ...paint });
    }
  }
  return parts;
}
