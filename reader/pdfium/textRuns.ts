import type { Colour } from '@/domain/layout/rawPage';
import { characterOf, fontKindOf, UNREADABLE, type FontKind } from '@/domain/layout/symbols';
import type { Engine } from './engine';
import type { Turn } from './frame';

export interface Font {
  kind: FontKind;
  bold: boolean;
  characters: number;
  unreadable: number;
}

/** What all the characters of one text object share. */
export interface TextStyle {
  object: number;
  font: Font;
  size: number;
  bold: boolean;
  /** Null when it paints nothing. */
  colour: Colour | null;
  /** Anticlockwise quarter turns of its baseline. Null when it is slanted, as stamps are. */
  direction: Turn | null;
  tag: number;
}

/** Characters of one text object with no space between them, in PDF coordinates. */
export interface TextRun {
  text: string;
  style: TextStyle;
  attached: boolean;
  /** Where its baseline starts. */
  x: number;
  y: number;
  length: number;
}

const FILL_AND_STROKE = 2;
const INVISIBLE_MODES = [3, 7];
const FORCE_BOLD = 1 << 18;
/** PDFium's code for a hyphen that ends a line. */
const LINE_END_HYPHEN = 2;

const isSpace = (code: number): boolean =>
  code === 32 ||
  code === 13 ||
  code === 10 ||
  code === 9 ||
  code === 0xa0 ||
  code === 0xf020 ||
  (code >= 0x2000 && code <= 0x200a) ||
  code === 0x202f;

function readFont(engine: Engine, handle: number): Font {
  const { call } = engine;
  const name = engine.text((buffer, length) => call.FPDFFont_GetBaseFontName(handle, buffer, length), 1);
  // The weight is worked out from stem widths that many writers get wrong, so a telling name comes first.
  const nameless = /CIDFont|^(\w{6}\+)?(TT|F\d|T\d|$)/.test(name);
  const bold =
    /bold|black|heavy|demi|[-,]bd/i.test(name) ||
    (call.FPDFFont_GetFlags(handle) & FORCE_BOLD) !== 0 ||
    (nameless && call.FPDFFont_GetWeight(handle) >= 600);
  return { kind: fontKindOf(name), bold, characters: 0, unreadable: 0 };
}

function readStyle(
  engine: Engine,
  textPage: number,
  index: number,
  object: number,
  fonts: Map<number, Font>,
): TextStyle {
  const { call, scratch } = engine;
  const handle = call.FPDFTextObj_GetFont(object);
  let font = fonts.get(handle);
  if (!font) fonts.set(handle, (font = readFont(engine, handle)));

  const fontSize = call.FPDFText_GetFontSize(textPage, index);
  call.FPDFText_GetMatrix(textPage, index, scratch);
  const across = engine.float(0) * Math.sign(fontSize);
  const up = engine.float(1) * Math.sign(fontSize);
  const scale =
    Math.abs(engine.float(0) * engine.float(3) - engine.float(1) * engine.float(2)) /
    Math.sqrt(across * across + up * up);
  let direction: Turn | null = null;
  if (Math.abs(up) < Math.abs(across) * 0.15) direction = across > 0 ? 0 : 2;
  else if (Math.abs(across) < Math.abs(up) * 0.15) direction = up > 0 ? 1 : 3;

  const mode = call.FPDFTextObj_GetTextRenderMode(object);
  const paint = mode === 1 ? call.FPDFPageObj_GetStrokeColor : call.FPDFPageObj_GetFillColor;
  return {
    object,
    font,
    size: Math.abs(fontSize * scale),
    bold: font.bold || mode === FILL_AND_STROKE,
    colour: INVISIBLE_MODES.includes(mode) ? null : engine.colour(paint, object),
    direction,
    tag: call.FPDFPageObj_GetMarkedContentID(object),
  };
}

/** Every character costs two calls. Positions are asked for only at the two ends of a run. */
export function readTextRuns(engine: Engine, textPage: number): TextRun[] {
  const { call, scratch } = engine;
  const { FPDFText_GetUnicode: codeAt, FPDFText_GetTextObject: objectAt } = call;
  const fonts = new Map<number, Font>();
  const runs: TextRun[] = [];
  let style: TextStyle | undefined;
  let text = '';
  let first = 0;
  let attached = false;

  const place = (run: string, from: number, to: number, runStyle: TextStyle, joined: boolean): void => {
    call.FPDFText_GetCharOrigin(textPage, from, scratch, scratch + 8);
    const x = engine.double(0);
    const y = engine.double(1);
    call.FPDFText_GetLooseCharBox(textPage, to, scratch);
    const { direction } = runStyle;
    const length = !direction
      ? engine.float(2) - x
      : direction === 1
        ? engine.float(1) - y
        : direction === 2
          ? x - engine.float(0)
          : y - engine.float(3);
    // Some writers reach the next column by stretching the space between two characters.
    if (to > from && run.length === to - from + 1 && length > (run.length + 0.5) * runStyle.size) {
      for (let at = from; at <= to; at++) place(run.charAt(at - from), at, at, runStyle, joined || at > from);
    } else runs.push({ text: run, style: runStyle, attached: joined, x, y, length: Math.max(length, 0) });
  };
  const finish = (end: number, nextIsAttached: boolean): void => {
    if (text && style) {
      style.font.characters += text.length;
      place(text, first, end - 1, style, attached);
      attached = nextIsAttached;
    } else attached &&= nextIsAttached;
    text = '';
  };

  const count = call.FPDFText_CountChars(textPage);
  for (let index = 0; index < count; index++) {
    const code = codeAt(textPage, index);
    const object = isSpace(code) ? 0 : objectAt(textPage, index);
    if (!object) {
      finish(index, false);
      continue;
    }
    if (object !== style?.object) {
      finish(index, true);
      style = readStyle(engine, textPage, index, object, fonts);
    }
    if (!text) first = index;
    if (code > 32 && code < 127 && style.font.kind === 'text') text += String.fromCharCode(code);
    else if (code === LINE_END_HYPHEN && call.FPDFText_IsHyphen(textPage, index) === 1) {
      text += '-';
      finish(index + 1, false);
    } else {
      const character = characterOf(code, style.font.kind);
      if (character === UNREADABLE) style.font.unreadable++;
      text += character;
    }
  }
  finish(count, false);
  return runs;
}
