import type { RawPage } from '@/domain/layout/rawPage';
import type { Rect } from '@/domain/layout/rect';
import type { Picture } from './picture';

/** In pixels of the picture that was read. */
export interface SeenWord extends Rect {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  doubtful?: boolean;
}

export interface SeenLine extends Rect {
  words: SeenWord[];
  baseline: number;
}

export type ReadPrint = (picture: Picture, as: 'page' | 'block' | 'line') => SeenLine[];

/** Tesseract, as the rules here need it. */
export interface Recogniser {
  readPrint: ReadPrint;
  /** Whether its English dictionary has this word. */
  isWord(word: string): boolean;
}

/** What OCR found on a page, in points, held upright and level. */
export type Recognition = Pick<RawPage, 'words' | 'rules' | 'width' | 'height' | 'turn'>;

/** A line that was read from a part of a picture, at its place in the whole. */
export function placedIn(part: Rect, line: SeenLine): SeenLine {
  const moved = <T extends Rect>(rect: T): T => ({
    ...rect,
    left: rect.left + part.left,
    right: rect.right + part.left,
    top: rect.top + part.top,
    bottom: rect.bottom + part.top,
  });
  return { ...moved(line), baseline: line.baseline + part.top, words: line.words.map(moved) };
}
