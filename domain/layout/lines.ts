import { isVivid } from './colour';
import { isMarker, isStrayLetter, startsWithBullet } from './markers';
import type { Line } from './pageLayout';
import type { RawWord } from './rawPage';
import { boundsOf, rounded, tenths, widthOf } from './rect';
import type { Span } from './spans';
import { UNREADABLE } from './symbols';

/** A line with what is needed to tell whether it wraps, which is not stored. */
export interface SetLine {
  line: Line;
  first: RawWord;
  last: RawWord;
  firstWordWidth: number;
}

const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** A circled letter is an icon that happens to be a character. */
const BADGE = /[Ⓐ-ⓩ\u{1f150}-\u{1f189}]/u;
const DECIMAL_NUMBERING = /^[1-9]\d?\.\d\d?$/;

const touches = (before: RawWord, word: RawWord): boolean =>
  word.left - before.right < Math.max(before.size, word.size) * (word.attached ? 0.2 : 0.04);

/** A footnote's 1 after "5" must not make it 51. */
function raised(text: string, next: RawWord | undefined): string {
  if (/^[o0]$/.test(text) && (text === 'o' || /^[CF]\b/.test(next?.text ?? ''))) return '°';
  if (next?.text.startsWith('/')) return ` ${text}`;
  return text.replace(/\d/g, (digit) => RAISED_DIGITS[Number(digit)]!);
}

function spell(words: RawWord[], main: RawWord): string {
  let text = '';
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    if (
      at > 0 &&
      !(word.size < main.size * 0.85 && /^(st|nd|rd|th)$/.test(word.text)) &&
      !(word.sideways ? word.attached : touches(words[at - 1]!, word))
    )
      text += ' ';
    const isRaised =
      word.size < main.size * 0.85 && word.baseline < main.baseline - main.size * 0.2 && !word.sideways;
    text += isRaised ? raised(word.text, words[at + 1]) : word.text;
  }
  return text.trim();
}

/** Words that cannot follow a figure such as 2.5, and so show that it numbers a paragraph. */
const OPENS_A_RULE =
  /^(If|For|When|The|All|Adults?|Pediatrics?|Children|Infants|Give|Administer|Consider|Contact|Repeat|Do):?$/;

/** How many of the first words make up a list marker. */
function markerLength(words: RawWord[]): number {
  let text = '';
  for (let at = 0; at < 4 && at < words.length - 1; at++) {
    const [word, next] = [words[at]!, words[at + 1]!];
    text += word.text;
    if (touches(word, next)) continue;
    const isTabbed = next.left - word.right > next.size * 0.6;
    if (DECIMAL_NUMBERING.test(text))
      return (isTabbed && /^[A-Z][a-z]{3}/.test(next.text)) || OPENS_A_RULE.test(next.text) ? at + 1 : 0;
    // These could be a minus sign, a section sign or a route.
    if (/^([-–§]|IV\.)$/.test(text) && !isTabbed && !/^[A-Z]/.test(next.text)) return 0;

    return isMarker(text) || (isTabbed && isStrayLetter(text) && /^[A-Z\ufffd]/.test(next.text)) ? at + 1 : 0;
  }
  return 0;
}

function inLineOrder(spans: Span[]): RawWord[] {
  if (spans.length === 1) return spans[0]!.words;
  const words = spans.flatMap((span) => span.words).sort((a, b) => a.left - b.left);
  // A shadow, or bold made by printing twice.
  return words.filter(
    (word, at) => word.text !== words[at - 1]?.text || word.left - words[at - 1]!.left > widthOf(word) / 3,
  );
}

export function setLine(spans: Span[], underlined: Set<RawWord>): SetLine {
  const all = inLineOrder(spans);
  const marked = markerLength(all);
  const words = marked ? all.slice(marked) : all;
  let main = words[0]!;
  let [letters, bold, ruled] = [0, 0, 0];
  let [coloured, doubtful] = [false, false];
  for (const word of words) {
    if (word.text.length > main.text.length) main = word;
    letters += word.text.length;
    if (word.bold) bold += word.text.length;
    if (underlined.size > 0 && underlined.has(word)) ruled += word.text.length;
    else if (word.colour && isVivid(word.colour)) coloured = true;
    if (word.doubtful) doubtful = true;
  }
  const first = words[0]!;
  const line = rounded(boundsOf(words)) as Line;
  line.text = spell(words, main);
  line.size = tenths(main.size);
  if (marked) {
    line.marker = all
      .slice(0, marked)
      .map((word) => word.text)
      .join('');
    line.textLeft = line.left;
    line.left = tenths(all[0]!.left);
  } else if (startsWithBullet(line.text)) {
    line.marker = line.text.charAt(0);
    line.text = line.text.slice(1).trim();
    line.textLeft = tenths(line.left + line.size * 0.6);
  }
  if (bold >= letters * 0.9) line.bold = true;
  else if (first.bold) line.boldLead = true;
  if (ruled >= letters * 0.85) line.underlined = true;
  if (coloured) line.coloured = true;
  if (doubtful) line.doubtful = true;
  if (first.sideways) line.sideways = true;
  if (line.text.includes(UNREADABLE)) line.garbled = true;
  if (BADGE.test(line.text)) line.icon = true;

  let end = 0;
  while (end + 1 < words.length && touches(words[end]!, words[end + 1]!)) end++;
  return { line, first, last: words[words.length - 1]!, firstWordWidth: words[end]!.right - first.left };
}
