import type { PageText } from '@/domain/protocol/model';
import type { Rect } from './rect';

/** 0xRRGGBB. */
export type Colour = number;

/** A word, or a part of one where the style changes. Parts with no gap between them are joined again. */
export interface RawWord extends Rect {
  text: string;
  baseline: number;
  /** The font size in points. OCR gives every word of a line the same estimate. */
  size: number;
  bold: boolean;
  /** The word goes on from the one before it, with no space. */
  attached?: boolean;
  colour?: Colour;
  /** It runs up or down the page, as a label on the side of a table does. */
  sideways?: boolean;
  /** Words with the same tag belong to one element of the structure tree. */
  tag?: number;
  /** OCR was unsure of this figure or unit. */
  doubtful?: boolean;
}

/** A box, rounded or not, or any other drawn figure such as an arrow. */
export interface RawShape extends Rect {
  kind: 'box' | 'figure';
  fill: Colour | null;
  outlined: boolean;
}

export interface Bookmark {
  title: string;
  /** 0 for the top level. */
  depth: number;
  /** Its place in the whole outline. */
  order: number;
  /** How far down the page it points, in points, where it says. */
  top: number | null;
}

/** The document's own properties. Often empty or stale. */
export interface DocumentInfo {
  title: string;
  author: string;
}

/** What is on a page, before any reading order. PDFium and OCR both fill it. */
export interface RawPage {
  pageNumber: number;
  source: PageText['source'];
  width: number;
  height: number;
  /** Clockwise quarter turns that take these coordinates to the page as displayed. */
  turn: 0 | 1 | 2 | 3;
  words: RawWord[];
  /** Level and upright lines, as thin rectangles: table borders, underlines, strokes through text. */
  rules: Rect[];
  /** In painting order. */
  shapes: RawShape[];
  pictures: Rect[];
  /** Those that point at this page. */
  bookmarks: Bookmark[];
  /** On the first page only. */
  info?: DocumentInfo;
}

export const LETTER = { width: 612, height: 792 };

/** Stands for a page that could not be opened. */
export function blankPage(pageNumber: number): RawPage {
  return {
    pageNumber,
    source: 'Embedded',
    ...LETTER,
    turn: 0,
    words: [],
    rules: [],
    shapes: [],
    pictures: [],
    bookmarks: [],
  };
}
