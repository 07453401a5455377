import { isScrambled } from './needsOcr';
import type { RawPage } from './rawPage';
import { heightOf, overlapX, overlapY, widthOf } from './rect';
import { UNREADABLE } from './symbols';

const TYPED_WORDS = 25;
const LETTERHEAD = 0.1;

export type ScannedPage = Pick<RawPage, 'words' | 'rules' | 'width' | 'height' | 'turn'>;

/** The page with OCR's words added. Sound embedded text and drawn lines are exact, so they are kept where they exist. */
export function withOcr(embedded: RawPage, scanned: ScannedPage): RawPage {
  if (scanned.words.length === 0 && !isScrambled(embedded.words)) return embedded;
  const { words, rules, width, height, turn } = scanned;
  const page: RawPage = { ...embedded, source: 'OCR', words, rules, width, height, turn };
  if (turn !== embedded.turn) return { ...page, shapes: [], pictures: [] };

  const sound = isScrambled(embedded.words)
    ? []
    : embedded.words.filter((word) => !word.text.includes(UNREADABLE));
  // Around a typed page, all that OCR can add is the lettering of a logo.
  const isTyped = sound.length >= TYPED_WORDS;
  const added = words.filter((word) => {
    if (isTyped && (word.bottom < height * LETTERHEAD || word.top > height * (1 - LETTERHEAD))) return false;
    const beside = sound.filter(
      (known) => overlapY(known, word) > Math.min(heightOf(known), heightOf(word)) / 2,
    );
    return beside.reduce((sum, known) => sum + Math.max(0, overlapX(known, word)), 0) < widthOf(word) / 3;
  });
  // A scan is often stored in pieces, which are not icons.
  return {
    ...page,
    pictures: isTyped ? page.pictures : [],
    words: [...sound, ...added],
    rules: [...embedded.rules, ...rules],
  };
}
