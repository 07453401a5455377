import { firstBlockOf, isBlock, type Block, type Part } from './blocks';
import { isNumbering } from './markers';
import type { Line } from './pageLayout';
import {
  hasDose,
  isCapitals,
  isConditional,
  isWholeOrder,
  kindOfHead,
  namesAudience,
  needsOrder,
} from './wording';
import { isConnector, startsMidSentence } from './wrapping';

const LONGEST_HEADING = 90;
const LONGEST_FIELD_LABEL = 30;
const FEWEST_FIELDS = 3;
/** A bold paragraph can head a list, as "Chest pain with a systolic pressure above …" does. */
const LONGEST_LIST_HEADING = 220;
/** It ends a level's orders, and heads nothing. */
const STOP_SIGN = /^[\w/-]+( [\w/-]+)? STOP$/;
/** Headings even in plain type. */
const RULED_OFF = /^[-–—*=_~]{3,}.{6,60}[-–—*=_~]{3,}$/;
const SEVERITY = /^((un)?stable|mild|moderate|severe)( (patients?|reactions?|symptoms|distress))?$/i;
const INSTRUCTION =
  /^(do not|don't|never|always|give|administer|consider|contact|call|refer|see|repeat|may|go to|ensure)\b/i;

/** Whether a block is set as a heading over what follows it. */
export function isHeading(block: Block, next: Part | undefined, bodySize: number): boolean {
  const { text, marker } = block;
  if (text.length > LONGEST_LIST_HEADING || !/[A-Za-z]{2}/.test(text) || isConnector(text)) return false;
  if ((marker && !isNumbering(marker)) || (hasDose(text) && !isConditional(text)) || startsMidSentence(text))
    return false;
  if (STOP_SIGN.test(text)) return false;
  if (
    !marker &&
    next &&
    (RULED_OFF.test(text) ||
      (SEVERITY.test(text) && !firstBlockOf(next).marker && firstBlockOf(next).top > block.bottom - 2))
  )
    return true;
  const isLarge = block.size > bodySize * 1.15;
  const isSetOff = block.bold || block.underlined || isLarge;
  if (!isSetOff && (marker || text.length > 60)) return false;
  const kind = kindOfHead(text);
  const isBare = !/:\s*\S/.test(text) && !/\.$/.test(text);
  if (
    !marker &&
    isBare &&
    (kind === 'level' ||
      kind === 'topic' ||
      (kind === 'population' && (isSetOff || /^\S+( (dos\w+|patients?))?$/i.test(text))))
  ) {
    return !!isSetOff || !!next;
  }
  if (!next) return (isLarge && !isWholeOrder(text)) || (!!block.bold && text.endsWith(':'));

  const below = firstBlockOf(next);
  const headsList =
    isBlock(next) && (below.indent > block.indent + 3 || (!!below.marker && !marker)) && !below.centred;
  if (!isSetOff)
    return (
      isCapitals(text) &&
      isBare &&
      !/\d/.test(text) &&
      !isCapitals(below.text) &&
      (headsList || text.endsWith(':'))
    );
  if (isWholeOrder(text) && !headsList) return false;
  if (INSTRUCTION.test(text) && !(needsOrder(text) && (headsList || text.endsWith(':')))) return false;
  if (/[.!]$/.test(text) && !isLarge && text.length > 25 && !(block.bold && block.underlined)) return false;
  if (headsList || (block.bold && kind === 'topic' && !marker && !/[a-z]{3} [a-z]{2}/.test(text)))
    return true;
  if (marker && text.length < 50 && (text.endsWith(':') || (block.bold && block.underlined))) return true;
  if (marker) return isLarge;
  if (text.length > LONGEST_HEADING)
    return isLarge || (!!block.bold && !below.bold && below.top - block.bottom < block.size / 2);
  return (
    isLarge ||
    !!block.underlined ||
    !!block.centred ||
    !below.bold ||
    !isBlock(next) ||
    text.endsWith(':') ||
    (isCapitals(text) && !isCapitals(below.text)) ||
    namesAudience(kind)
  );
}

/** One of a stack of labels on a form. Its value is beside it, so it governs nothing below. */
export function isFieldLabel(block: Block, lines: Line[]): boolean {
  const isLabel = ({ text, marker }: Pick<Line, 'text' | 'marker'>): boolean =>
    !marker &&
    text.length <= LONGEST_FIELD_LABEL &&
    text.endsWith(':') &&
    kindOfHead(text) === 'other' &&
    !isConditional(text);
  if (!isLabel(block)) return false;
  const stacked = lines.filter(
    (line) => Math.abs(line.left - block.left) < 2 && Math.abs(line.top - block.top) < block.size * 3.6,
  );
  const hasValue = (label: Line): boolean =>
    lines.some((line) => line.left > label.right && Math.abs(line.top - label.top) < label.size);
  return stacked.filter((line) => isLabel(line) && hasValue(line)).length >= FEWEST_FIELDS;
}

/** Heavier headings hold lighter ones. Size counts for most. */
export function weightOf(block: Block, banded: boolean, scanned: boolean): number {
  const size = scanned ? Math.round(block.size / 4) * 4 : Math.round(block.size);
  const endsInColon = block.text.endsWith(':') || /^\w+:/.test(block.text);
  return (
    size +
    (banded ? 4 : 0) +
    (block.bold ? 0.4 : 0) +
    (isCapitals(block.text) && !endsInColon ? 0.2 : 0) +
    (block.centred ? 0.1 : 0)
  );
}
