import { heightOf, widthOf, type Rect } from '@/domain/layout/rect';
import { settleFigures } from './figures';
import { readMissedPrint } from './missedPrint';
import { busiestArea, findSlope, looksSideways } from './orientation';
import { cropped, levelled, trimmed, turned, whitenPaper, type Picture, type Turn } from './picture';
import { inPoints, isNoise, splitAtGaps, toRawWords, toSidewaysWord, withMarker } from './rawWords';
import { placedIn, type ReadPrint, type Recogniser, type Recognition, type SeenLine } from './recognition';
import { repairSpelling } from './repair';
import { liftRuledLines } from './ruledLines';

/** Across a page, a smaller slope moves a line by less than a point. */
const LEVEL_ENOUGH = 0.0012;
const READS_WELL = 0.5;
/** In points. A taller, narrow line is print that runs up or down the page. */
const TALLEST_LONE_LETTER = 20;
const TURNS: Turn[] = [0, 1, 2, 3];

interface Reading {
  turn: Turn;
  picture: Picture;
  rules: Rect[];
  lines: SeenLine[];
}

/** Letters in words that Tesseract believes and that lie level. It can also read print that runs downward. */
const soundLetters = (lines: SeenLine[]): number =>
  lines
    .flatMap((line) => line.words)
    .filter((word) => word.confidence >= 80 && word.text.length >= 3 && widthOf(word) > heightOf(word))
    .reduce((sum, word) => sum + word.text.length, 0);

const allLetters = (lines: SeenLine[]): number =>
  lines.flatMap((line) => line.words).reduce((sum, word) => sum + word.text.length, 0);

function readTurned(page: Picture, turn: Turn, readPrint: ReadPrint): Reading {
  const upright = turned(page, turn);
  const slope = findSlope(upright);
  const picture =
    Math.abs(slope) < LEVEL_ENOUGH
      ? { ...upright, pixels: upright.pixels.slice() }
      : levelled(upright, slope);
  const rules = liftRuledLines(picture);
  const { area, part } = trimmed(picture);
  return { turn, picture, rules, lines: readPrint(part, 'page').map((line) => placedIn(area, line)) };
}

/** Reads a small part of the page each way up. */
function bestTurn(page: Picture, readPrint: ReadPrint): Turn {
  const sample = cropped(page, busiestArea(page));
  const scores = TURNS.map((turn) => soundLetters(readPrint(turned(sample, turn), 'block')));
  return TURNS[scores.indexOf(Math.max(...scores))]!;
}

/** Most scans are upright, so the other ways are tried only when the page looks or reads wrong. */
function readUpright(page: Picture, readPrint: ReadPrint): Reading {
  if (looksSideways(page)) return readTurned(page, bestTurn(page, readPrint), readPrint);
  const first = readTurned(page, 0, readPrint);
  if (soundLetters(first.lines) >= allLetters(first.lines) * READS_WELL) return first;
  const turn = bestTurn(page, readPrint);
  if (turn === 0) return first;
  const second = readTurned(page, turn, readPrint);
  return soundLetters(second.lines) > soundLetters(first.lines) ? second : first;
}

/** The words and ruled lines of a scanned page, whichever way up and however slightly askew it is. */
export function recognisePage(page: Picture, { readPrint, isWord }: Recogniser): Recognition {
  whitenPaper(page);
  const { turn, picture, rules, lines } = readUpright(page, readPrint);
  const { scale } = picture;
  const legible = (seen: SeenLine[]): SeenLine[] =>
    seen
      .filter((line) => heightOf(line) < Math.max(widthOf(line), TALLEST_LONE_LETTER * scale))
      .flatMap(splitAtGaps)
      .map((line) => withMarker(picture, line))
      .filter((line) => !isNoise(line));
  const found = legible(lines);
  const missed = readMissedPrint(picture, found, readPrint);
  return {
    words: [
      ...toRawWords(picture, settleFigures(picture, [...found, ...legible(missed.lines)], readPrint)),
      ...missed.sideways.map((label) => toSidewaysWord(label, scale)),
    ].map((word) => ({ ...word, text: repairSpelling(word.text, isWord) })),
    rules: rules.map((rule) => inPoints(rule, scale)),
    width: picture.width / scale,
    height: picture.height / scale,
    turn: TURNS[(4 - turn) % 4]!,
  };
}
