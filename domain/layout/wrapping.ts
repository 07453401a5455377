import type { SetLine } from './lines';
import { isNumbering } from './markers';
import { printedText, type Line } from './pageLayout';
import { middleX, widthOf, type Rect } from './rect';
import { hasDose } from './wording';

/** The room that a run of lines was set in. */
export interface Measure extends Pick<Rect, 'left' | 'right'> {
  /** Its sides are drawn, so its width is known. */
  bordered: boolean;
  /** On this page a tag covers a whole paragraph, as Word's do. */
  tagsHoldParagraphs: boolean;
  /** OCR only estimates sizes and weights. */
  scanned: boolean;
}

/** How a run of lines is set. */
interface Setting {
  /** Where its lines break. */
  edge: number;
  /** The gap between the lines of one paragraph. */
  leading: number;
  /** It parts its paragraphs with white space, so lines set close belong together. */
  spacesParagraphs: boolean;
  /** Most of its lines stop short of the edge. */
  isList: boolean;
}

const ROUTES = /^(IV|IVP|IO|IM|IN|PO|SL|SQ|ODT)\b(?! (access|line|fluids?)|:)/;
const AWAITS_FIGURE = /([<>≤≥=]|\b(of|to|than|x|by|at))$/;
const TIMES = / [xX×]$/;
const NUMBER_WORD =
  /\b(one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty)$/;
const LEFT_OPEN =
  /([,/(&+=<>≤≥×–-]|\b(a|an|the|of|to|in|on|at|by|for|from|with|without|and|or|than|per|via|if|is|are|be|as|not|every|over|may|should|shall|that))$/;
const OPEN_BRACKET = /\([^)]*$/;
const CLOSES_BRACKET = /^[^(]{2,}\)/;
const CONNECTOR = /^\W*(or|and|and\/or|then|plus)\W*$/i;
const LABELLED = /^[A-Z][\w /&()-]{1,32}:(\s|$)/;

export const isConnector = (text: string): boolean => text.length < 12 && CONNECTOR.test(text);
export const isLeftOpen = (text: string): boolean => LEFT_OPEN.test(text.slice(-12));
export const startsMidSentence = (text: string): boolean =>
  /^\(?[a-zµ]/.test(text) && !/^[a-z][A-Z]{1,2}\b(?<!m[Ll])/.test(text);

/** Where lines break: at the longest ones if several end together, or else at the margin. */
function breakingEdge(lines: SetLine[], measure: Measure): number {
  const longest = lines.reduce((right, { line }) => Math.max(right, line.right), 0);
  const together = lines.filter(
    ({ line }) => line.right > longest - line.size * 2 && widthOf(line) > line.size * 14,
  ).length;
  if (together >= 3) return longest;
  return Math.max(longest, measure.right - (measure.bordered ? 6 : 0));
}

function wraps(opening: SetLine, before: SetLine, next: SetLine, room: Setting, measure: Measure): boolean {
  const [start, above, line] = [opening.line, before.line, next.line];
  const { size } = line;
  const gap = next.first.baseline - before.last.baseline - size;
  if (line.sideways || above.sideways) return !!line.sideways && !!above.sideways;
  if (gap < -size / 2 || gap > size * 1.3 || isConnector(above.text)) return false;
  if (Math.abs(above.size - size) > size * (measure.scanned ? 0.3 : 0.13)) return false;

  if (OPEN_BRACKET.test(above.text) && CLOSES_BRACKET.test(line.text)) return true;

  const hangs = start.textLeft !== undefined && Math.abs(line.left - start.textLeft) < size * 0.4;
  const centred =
    Math.abs(middleX(above) - middleX(line)) < size * 0.4 && Math.abs(above.left - line.left) > 1;
  const indent = line.left - (above.textLeft ?? above.left);
  const underLabel = indent > 0 && above === start && LABELLED.test(above.text) && line.left < above.right;
  const isAligned =
    indent <= size * 4 && line.left >= Math.min(start.left, above.left) - size * (start.marker ? 0.5 : 4);

  const needed = next.firstWordWidth + size * 0.3;
  const full =
    centred || above.centred
      ? widthOf(above) + needed > room.edge - measure.left - 6
      : above.right + needed > room.edge - 1;
  const spaced = gap > room.leading + size * 0.22;
  const ended = /[.:;!?]["”)]?$/.test(above.text);
  // A paragraph may come back to the margin after a deep first indent.
  if (!centred && !underLabel && !isAligned)
    return indent < 0 && full && !spaced && !ended && startsMidSentence(line.text);
  if (isConnector(line.text) && !(full && startsMidSentence(line.text))) return false;
  if (startsMidSentence(line.text)) return ended ? full && !spaced : full || !spaced;
  if (spaced) return false;
  const sameTag = measure.tagsHoldParagraphs && before.last.tag === next.first.tag;
  if (isLeftOpen(above.text) && (full || sameTag || centred || !/\b(or|and)$/.test(above.text)))
    return !LABELLED.test(line.text) || full;
  // A heading that names several things, one to a line.
  if (
    start.bold &&
    line.bold &&
    LABELLED.test(start.text) &&
    !start.text.endsWith(':') &&
    !start.marker &&
    line.left > start.left + size * 2 &&
    !centred
  )
    return true;
  if (ROUTES.test(line.text) && !ended && hasDose(above.text.slice(-12))) return true;
  if (sameTag && (full || (hangs && !ended && !hasDose(line.text)))) return true;
  if (hangs) return full || (!ended && (line.text.startsWith('(') || ROUTES.test(line.text)));
  const isNarrow = room.edge - measure.left < size * 16;
  // In a narrow column every line is nearly full. A drawn cell is read as one thing, and a bare column as a list.
  if (isNarrow && !start.marker && !!above.bold === !!line.bold && !LABELLED.test(line.text)) {
    if (!measure.bordered || (/^\d/.test(above.text) && /^\d/.test(line.text)))
      return line.text.startsWith('(');
    return (
      !ended && !(hasDose(above.text) && hasDose(line.text) && !line.text.startsWith('(')) && !room.isList
    );
  }
  if (!full) return !ended && line.text.startsWith('(') && !!above.bold === !!line.bold;
  if (above.text.endsWith(':') || (LABELLED.test(line.text) && !(line.bold && above.bold && !ended)))
    return false;
  const looksLikeHeading = line.bold && !line.text.endsWith('.') && line.right < room.edge - size * 5;
  if (before.last.bold !== next.first.bold) {
    if ((above.bold && above === start) || looksLikeHeading || (ended && !room.spacesParagraphs))
      return false;
    if (room.spacesParagraphs) return true;
  }
  if (!!above.underlined !== !!line.underlined && above === start) return false;
  return (
    !measure.tagsHoldParagraphs ||
    (!ended && (widthOf(above) > size * 20 || !!start.marker || !/\d/.test(line.text)))
  );
}

/** An indented line can end up in the middle by chance, but then it shares its indent with others. */
function isCentred(line: Line, lines: SetLine[], { left, right }: Measure): boolean {
  if (line.marker || Math.abs(middleX(line) - (left + right) / 2) > line.size * 0.6) return false;
  if (line.left < left + line.size * 1.2 || (widthOf(line) > (right - left) * 0.8 && !line.bold))
    return false;
  return !lines.some(
    ({ line: other }) =>
      Math.abs((other.textLeft ?? other.left) - line.left) < 0.6 && Math.abs(other.right - line.right) > 2,
  );
}

function settingOf(lines: SetLine[], measure: Measure): Setting {
  const { size } = lines[lines.length >> 1]!.line;
  const gaps = lines
    .slice(1)
    .map(({ first, line }, at) => first.baseline - lines[at]!.last.baseline - line.size);
  const tightest = gaps.reduce((least, gap) => (gap > 0 ? Math.min(least, gap) : least), Infinity);
  const leading = Math.min(Math.max(tightest, size * (measure.scanned ? 0.4 : 0.2)), size * 0.7);
  const edge = breakingEdge(lines, measure);
  const short = lines
    .slice(1)
    .filter(
      ({ firstWordWidth }, at) =>
        widthOf(lines[at]!.line) + firstWordWidth + size < edge - measure.left - size,
    );
  return {
    edge,
    leading,
    spacesParagraphs:
      gaps.filter((gap) => gap > leading + size * 0.4).length >= Math.max(2, lines.length / 10),
    isList: lines.length > 4 && short.length > gaps.length * 0.3,
  };
}

/** Marks which of a run of lines are centred, and which are the wrapped rest of the line above. */
export function markWrapping(lines: SetLine[], measure: Measure): void {
  for (const { line } of lines) if (isCentred(line, lines, measure)) line.centred = true;
  const setting = settingOf(lines, measure);
  let opening = lines[0]!;
  for (let at = 1; at < lines.length; at++) {
    const [before, next] = [lines[at - 1]!, lines[at]!];
    const { line } = next;
    // "… up to a total of / 3. Reassess" only looks like a numbered step.
    const isFigure =
      !!line.marker &&
      isNumbering(line.marker) &&
      Math.abs(line.left - (opening.line.textLeft ?? opening.line.left)) < 1 &&
      (/^\(\d/.test(line.marker)
        ? NUMBER_WORD.test(before.line.text)
        : TIMES.test(before.line.text) ||
          (!/^\(?[1aAiI]\W/.test(line.marker) && AWAITS_FIGURE.test(before.line.text)));
    if (isFigure) {
      line.text = printedText(line);
      delete line.marker;
      delete line.textLeft;
    }
    if (isFigure || (!line.marker && wraps(opening, before, next, setting, measure))) line.wraps = true;
    else opening = next;
  }
}
