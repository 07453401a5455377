import type { RawPage, RawWord } from './rawPage';
import { areaOf, heightOf, holdsMiddleOf, type Rect } from './rect';
import { UNREADABLE } from './symbols';

export type OcrReason = 'no-text' | 'gibberish' | 'picture';

const FEWEST_CHARACTERS = 20;
/** Shares of the page, and of a picture. */
const LARGE_PICTURE = 0.2;
const SPARSE_TEXT = 0.036;
const FEWEST_DRAWN_LETTERS = 60;

const characterCount = (words: RawWord[]): number => words.reduce((sum, word) => sum + word.text.length, 0);

/** A font with the wrong character map gives letters, but few that could be spoken. */
export function isScrambled(words: RawWord[]): boolean {
  let whole = '';
  let judged = 0;
  let odd = 0;
  const judge = (): void => {
    if (whole.length < 5 || (/^[\d\W_]+$/.test(whole) && !/[^\x20-\x7e]{4}/.test(whole))) return;
    judged++;
    if (
      !/[aeiouy]/i.test(whole) ||
      /[a-z][A-Z]+[a-z]+[A-Z]|[A-Za-z][$%&#\\^[\]{}|~][A-Za-z]|[B-DF-HJ-NP-TV-XZ]{5}|[\xc0-\u024f]{3}/.test(
        whole,
      )
    )
      odd++;
  };
  for (const word of words) {
    if (!word.attached) {
      judge();
      whole = '';
      if (judged >= 40 && odd < 4) return false;
    }
    whole += word.text;
  }
  judge();
  return judged >= 6 && odd > judged * 0.45;
}

/** Large pictures with little text on them, which may be a pasted chart or a scan under a typed header. */
function unreadPictures({ pictures, words, width, height }: RawPage): Rect[] {
  const large = pictures.filter((picture) => areaOf(picture) > width * height * 0.02);
  return large.filter((picture) => {
    const covered = words.reduce((sum, word) => sum + (holdsMiddleOf(picture, word) ? areaOf(word) : 0), 0);
    return covered < areaOf(picture) * SPARSE_TEXT;
  });
}

/** Text turned into outlines shows as small filled figures, set close along a line. Logos in the margins do not count. */
function hasDrawnLetters({ shapes, height }: RawPage): boolean {
  const figures = shapes.filter(
    (shape) =>
      shape.kind === 'figure' &&
      !shape.outlined &&
      heightOf(shape) < 16 &&
      shape.top > height * 0.14 &&
      shape.bottom < height * 0.88,
  );
  const inLine = figures.filter((figure, at) => {
    const before = figures[at - 1];
    return (
      !!before &&
      Math.abs(figure.bottom - before.bottom) < 3 &&
      figure.left > before.left + 1 &&
      figure.left - before.right < 6
    );
  });
  return inLine.length >= FEWEST_DRAWN_LETTERS;
}

export function needsOcr(page: RawPage): OcrReason | false {
  const characters = characterCount(page.words);
  if (characters < FEWEST_CHARACTERS) return 'no-text';
  const unreadable = characterCount(
    page.words.filter((word) => word.text.length > 1 && word.text.startsWith(UNREADABLE + UNREADABLE)),
  );
  if (unreadable >= FEWEST_CHARACTERS || isScrambled(page.words)) return 'gibberish';
  const pictured = unreadPictures(page).reduce((sum, picture) => sum + areaOf(picture), 0);
  if (pictured > page.width * page.height * LARGE_PICTURE) return 'picture';
  return hasDrawnLetters(page) ? 'picture' : false;
}
