import type { RawWord } from './rawPage';
import { widthOf } from './rect';
import { REACH, type Wall, type Walls } from './walls';

export interface StrokedText {
  /** A word that is struck through keeps its place and loses its text. An underlined sign becomes the one it stands for. */
  words: RawWord[];
  underlined: Set<RawWord>;
  /** The lines that are left to be borders. */
  ruled: Walls;
}

const UNDERLINED_SIGNS: Record<string, string> = { '<': '≤', '>': '≥', '+': '±' };

const covered = (line: Wall, word: RawWord): number =>
  Math.min(line.to, word.right) - Math.max(line.from, word.left);

/** The line starts and stops with these words, as a border would not. */
function follows(line: Wall, words: RawWord[]): boolean {
  const slack = words[0]!.size;
  const inked = words.reduce((sum, word) => sum + covered(line, word), 0);
  return (
    inked > (line.to - line.from) * 0.4 &&
    words.some((word) => word.left < line.from + slack * 0.6) &&
    words.some((word) => word.right > line.to - slack)
  );
}

/** Where the line lies under one sign and little else, the word with that sign changed. */
function withUnderlinedSign(line: Wall, word: RawWord): RawWord {
  const at = word.text.search(/[<>+]/);
  if (at < 0) return word;
  const length = line.to - line.from;
  const middle = word.left + ((at + 0.5) / word.text.length) * widthOf(word);
  if (middle < line.from - word.size * 0.3 || middle > line.to + word.size * 0.3) return word;
  if (length < word.size * 1.3)
    return { ...word, text: word.text.replace(/[<>+]/, (sign) => UNDERLINED_SIGNS[sign]!) };
  // Under a sign and its number, the line may be emphasis or may be "or equal".
  return length < word.size * 3 ? { ...word, doubtful: true } : word;
}

export function readStrokes(allWords: RawWord[], ruled: Walls): StrokedText {
  const underlined = new Set<RawWord>();
  const changed = new Map<RawWord, RawWord>();
  const endsAtBorder = (line: Wall): boolean =>
    ruled.upright.some(
      ({ at, from, to }) =>
        from <= line.at + 1 &&
        to >= line.at - 1 &&
        Math.min(Math.abs(at - line.from), Math.abs(at - line.to)) < REACH / 2,
    );

  const level = ruled.level.filter((line) => {
    const above: RawWord[] = [];
    const through: RawWord[] = [];
    for (const word of allWords) {
      const drop = line.at - word.baseline;
      if (drop > word.size * 0.3 || drop < word.size * -0.5 || word.sideways || covered(line, word) < 1)
        continue;
      if (drop > word.size * -0.1) above.push(word);
      else if (drop < word.size * -0.15) through.push(word);
    }
    if (through.length > above.length && follows(line, through) && !endsAtBorder(line)) {
      for (const word of through) {
        const share = covered(line, word) / widthOf(word);
        if (share > 0.25)
          changed.set(word, share > 0.75 ? { ...word, text: '' } : { ...word, doubtful: true });
      }
      return false;
    }
    const isShort = above.length > 0 && line.to - line.from < above[0]!.size * 1.3;
    if (above.length === 0 || !(isShort || follows(line, above)) || endsAtBorder(line)) return true;
    for (const word of above) {
      const read = withUnderlinedSign(line, word);
      if (read !== word) changed.set(word, read);
      else if (covered(line, word) > widthOf(word) / 2) underlined.add(word);
    }
    return false;
  });

  const words = changed.size === 0 ? allWords : allWords.map((word) => changed.get(word) ?? word);
  return { words, underlined, ruled: { level, upright: ruled.upright } };
}
