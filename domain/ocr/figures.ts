import { boundsOf, heightOf } from '@/domain/layout/rect';
import { cropped, type Picture } from './picture';
import type { ReadPrint, SeenLine, SeenWord } from './recognition';
import { isFigureOrUnit, isMalformed, repairWords } from './repair';
import { withOrEqualSign } from './signs';

/** At or above this, a figure is believed. Below `HOPELESS` it is doubted. Between, it is read again. */
const SURE = 90;
const HOPELESS = 35;
const SECOND_ZOOM = 0.8;
const MAX_SECOND_READINGS = 60;

function mended(picture: Picture, words: SeenWord[]): SeenWord[] {
  const signed = words.map((word) => withOrEqualSign(picture, word));
  return repairWords(signed.map((word) => word.text)).map((text, index) => ({ ...signed[index]!, text }));
}

const gist = (words: SeenWord[]): string =>
  words
    .map((word) => word.text)
    .join(' ')
    .toLowerCase();

/** Its digits, decimal points and signs, each with the two letters that begin its unit, whatever the spacing. */
const figuresIn = (text: string): string =>
  (text.match(/[<>=≤≥]|\.?\d+(?: ?[a-z]{1,2})?/g) ?? []).join('|').replace(/ /g, '');

/** Reads the word again with its neighbours, at another size and apart from the rest of its line. */
function readsTheSame(picture: Picture, line: SeenLine, words: SeenWord[], readPrint: ReadPrint): boolean {
  const { left, right } = boundsOf(words);
  const margin = Math.round(heightOf(line) * 0.15);
  const area = {
    left: left - margin,
    right: right + margin,
    top: line.top - margin,
    bottom: line.bottom + margin,
  };
  const part = cropped(picture, area, SECOND_ZOOM);
  const again = mended(
    part,
    readPrint(part, 'line').flatMap((each) => each.words),
  );
  return figuresIn(gist(again)) === figuresIn(gist(words));
}

/** Mends what context settles, and marks each figure or unit that is still unsure as doubtful. */
export function settleFigures(picture: Picture, lines: SeenLine[], readPrint: ReadPrint): SeenLine[] {
  let readingsLeft = MAX_SECOND_READINGS;
  return lines.map((line) => {
    const words = mended(picture, line.words);
    const isDoubtful = (word: SeenWord, index: number): boolean => {
      if (isMalformed(word.text, words[index + 1]?.text)) return true;
      if (word.confidence >= SURE || !isFigureOrUnit(word.text, words[index - 1]?.text)) return false;
      if (word.confidence < HOPELESS || (readingsLeft -= 1) < 0) return true;
      return !readsTheSame(picture, line, words.slice(Math.max(0, index - 1), index + 2), readPrint);
    };
    return { ...line, words: words.map((word, index) => ({ ...word, doubtful: isDoubtful(word, index) })) };
  });
}
