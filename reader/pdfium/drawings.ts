import { looksSame, WHITE } from '@/domain/layout/colour';
import type { Colour, RawPage } from '@/domain/layout/rawPage';
import { boundsOf, type Rect } from '@/domain/layout/rect';
import type { Engine } from './engine';
import { chain, rectThrough, type Matrix } from './frame';
import { isThin, readOutlines, readPath } from './paths';

/** Something that text can lie on or under. */
export interface Ground extends Rect {
  /** Null for pictures, gradients and figures, whose colour at any one place is unknown. */
  colour: Colour | null;
  opaque: boolean;
  order: number;
}

export interface Drawings extends Pick<RawPage, 'rules' | 'shapes' | 'pictures'> {
  grounds: Ground[];
  /** Each text object's place in painting order, and the frame of the form that holds it. */
  texts: Map<number, { order: number; frame: Matrix }>;
}

const TEXT = 1;
const PATH = 2;
const IMAGE = 3;
const FORM = 5;
const DEEPEST_FORM = 12;
/** A path with more segments is a map or a logo, and only its bounds matter. */
const MOST_SEGMENTS = 1500;

/** The rectangle that an object is cut to, where it is cut to any. */
export function readClip(engine: Engine, object: number, frame: Matrix): Rect | null {
  const { call } = engine;
  const clip = call.FPDFPageObj_GetClipPath(object);
  const last = call.FPDFClipPath_CountPaths(clip) - 1;
  if (last < 0) return null;
  const count = call.FPDFClipPath_CountPathSegments(clip, last);
  if (count < 4 || count > 5) return null;
  return boundsOf(
    readOutlines(engine, count, (index) => call.FPDFClipPath_GetPathSegment(clip, last, index), frame),
  );
}

export function readDrawings(engine: Engine, page: number, pageFrame: Matrix): Drawings {
  const { call, scratch } = engine;
  const found: Drawings = { rules: [], shapes: [], pictures: [], grounds: [], texts: new Map() };
  let order = 0;

  const boundsIn = (frame: Matrix, object: number): Rect => {
    engine.fourOf(call.FPDFPageObj_GetBounds, object);
    return rectThrough(frame, engine.float(0), engine.float(1), engine.float(2), engine.float(3));
  };

  const addPath = (path: number, frame: Matrix, inForm: boolean): void => {
    call.FPDFPath_GetDrawMode(path, scratch, scratch + 4);
    const [isFilled, isStroked] = [engine.int(0) !== 0, engine.int(1) !== 0];
    const fill = isFilled ? engine.colour(call.FPDFPageObj_GetFillColor, path) : null;
    const stroke = isStroked ? engine.colour(call.FPDFPageObj_GetStrokeColor, path) : null;
    if (fill === null && stroke === null) return;
    const bounds = boundsIn(frame, path);
    const segments = call.FPDFPath_CountSegments(path);
    if (isThin(bounds) && segments <= 5) {
      found.rules.push(bounds);
    } else if (segments > MOST_SEGMENTS) {
      found.shapes.push({ ...bounds, kind: 'figure', fill, outlined: stroke !== null });
      found.grounds.push({ ...bounds, colour: null, opaque: false, order });
    } else {
      const outlined = stroke !== null && !looksSame(stroke, WHITE);
      const { rules, shapes, solid } = readPath(engine, path, frame, { fill, outlined });
      for (const rule of rules) found.rules.push(rule);
      for (const shape of shapes) found.shapes.push(shape);
      if (fill === null || shapes.length === 0) return;
      // A form may be see-through as a whole, which its paths do not say.
      const clip = solid ? readClip(engine, path, frame) : null;
      const plain = solid && !inForm && !call.FPDFPageObj_HasTransparency(path);
      const { left, top, right, bottom } = clip ?? bounds;
      found.grounds.push({
        left: Math.max(left, bounds.left),
        top: Math.max(top, bounds.top),
        right: Math.min(right, bounds.right),
        bottom: Math.min(bottom, bounds.bottom),
        colour: plain ? fill : null,
        opaque: plain,
        order,
      });
    }
  };

  const add = (object: number, frame: Matrix, depth: number): void => {
    const type = call.FPDFPageObj_GetType(object);
    order++;
    if (type === TEXT) found.texts.set(object, { order, frame });
    else if (type === PATH) addPath(object, frame, depth > 0);
    else if (type !== FORM) {
      const bounds = boundsIn(frame, object);
      if (isThin(bounds)) found.rules.push(bounds);
      else if (type === IMAGE) found.pictures.push(bounds);
      if (!isThin(bounds)) found.grounds.push({ ...bounds, colour: null, opaque: false, order });
    } else if (depth < DEEPEST_FORM) {
      call.FPDFPageObj_GetMatrix(object, scratch);
      const inner = chain(engine.matrix(), frame);
      const count = call.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < count; index++)
        add(call.FPDFFormObj_GetObject(object, index), inner, depth + 1);
    }
  };

  const count = call.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) add(call.FPDFPage_GetObject(page, index), pageFrame, 0);
  return found;
}
