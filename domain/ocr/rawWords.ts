import type { RawWord } from '@/domain/layout/rawPage';
import { boundsOf, heightOf, rounded, tenths, widthOf, type Rect } from '@/domain/layout/rect';
import type { Picture } from './picture';
import type { SeenLine, SeenWord } from './recognition';
import { bulletFor, optionBox } from './signs';
import { boldAmong, sizeOfLine, steadySizes, strokeWidth } from './typeface';

/** Shares of the font size, as PDFium gives them for embedded text. */
const ASCENT = 0.8;
const DESCENT = 0.2;
const COLUMN_GAP = 2;

export const inPoints = (rect: Rect, scale: number): Rect =>
  rounded({
    left: rect.left / scale,
    top: rect.top / scale,
    right: rect.right / scale,
    bottom: rect.bottom / scale,
  });

/** Tesseract runs one line across the cells of a row. Each part has its own size and its own bullet. */
export function splitAtGaps(line: SeenLine): SeenLine[] {
  const parts: SeenLine['words'][] = [];
  line.words.forEach((word, index) => {
    const before = line.words[index - 1];
    const isMarker = parts[parts.length - 1]?.length === 1 && before!.text.length <= 2;
    const gap = heightOf(line) * COLUMN_GAP * (isMarker ? 1.5 : 1);
    if (!before || word.left - before.right > gap) parts.push([word]);
    else parts[parts.length - 1]!.push(word);
  });
  return parts.map((words) => ({ ...line, ...boundsOf(words), words }));
}

/** Signatures, seals and specks come out as scraps that Tesseract itself does not believe. */
export function isNoise({ words }: SeenLine): boolean {
  if (words.some((word) => word.confidence >= 80 && /[A-Za-z]{3}/.test(word.text))) return false;
  // An unsure figure is kept, and doubted, so that its cell does not look empty.
  if (words.every((word) => /\d/.test(word.text) && word.confidence >= 20)) return false;
  const hasSubstance = words.some((word) => /[A-Za-z]{3}|\d/.test(word.text));
  const confidence = words.reduce((sum, word) => sum + word.confidence, 0) / words.length;
  return confidence < (hasSubstance ? 50 : 75);
}

export function withMarker(picture: Picture, line: SeenLine): SeenLine {
  const [first, ...rest] = line.words;
  if (!first || rest.length === 0 || first.text.length > 3) return line;
  // A bold "II." is nearly a box.
  if (/^\w+[.)]$/.test(first.text)) return line;
  const text = optionBox(picture, first) ?? bulletFor(first, picture);
  return text ? { ...line, words: [{ ...first, text, confidence: 100 }, ...rest] } : line;
}

/** Gives each word the box, size and weight that it would have as embedded text. */
export function toRawWords(picture: Picture, lines: SeenLine[]): RawWord[] {
  const { scale } = picture;
  const sizes = steadySizes(
    lines.map(sizeOfLine),
    lines.map((line) => line.words.length),
  );
  const strokes = lines.map((line, index) =>
    line.words.map((word) => strokeWidth(picture, word) / sizes[index]!),
  );
  const isBold = boldAmong(strokes.flat());
  return lines.flatMap(({ words, baseline }, index) => {
    const size = sizes[index]!;
    return words.map((word, place) => {
      // Tesseract's boxes sometimes run on into the next word.
      const right = Math.max(
        word.left + 1,
        Math.min(word.right, (words[place + 1]?.left ?? Infinity) - size * 0.2),
      );
      const box = {
        left: word.left,
        right,
        top: baseline - size * ASCENT,
        bottom: baseline + size * DESCENT,
      };
      return {
        ...inPoints(box, scale),
        text: word.text,
        baseline: tenths(baseline / scale),
        size: tenths(size / scale),
        bold: isBold(strokes[index]![place]!),
        ...(word.doubtful && { doubtful: true }),
      };
    });
  });
}

export function toSidewaysWord(label: SeenWord, scale: number): RawWord {
  const box = inPoints(label, scale);
  const { text } = label;
  return {
    ...box,
    text,
    baseline: box.bottom,
    size: tenths(widthOf(box)),
    bold: false,
    sideways: true,
    doubtful: /\d/.test(text),
  };
}
