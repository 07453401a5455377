import type { PageLevel } from '@/domain/protocol/level';
import { isBlock, plainTextOf, type Block, type BlockCell, type BlockTable } from './blocks';
import { hueOf, isVivid, looksSame } from './colour';
import { isLevelBadge, levelOfLabel } from './levels';
import { widthOf } from './rect';
import { isBoldCell, type Head } from './tableHeads';
import { REACH } from './walls';
import { hasDose, kindOfHead, namesAudience } from './wording';

const LONGEST_ROW_HEAD = 110;
/** Columns that say which case the rest of the row is about. */
const QUALIFIES =
  /\b(indications?|conditions?|ages?|weights?|patients?|population|routes?|levels?|providers?|drugs?|medications?|criteria|situation|rhythm)\b/i;

const AMOUNT = /^(vol(ume)?|dos(e|age)|amount|concentration)\b/i;

/** Columns that govern their row from wherever they stand. */
export const namesWholeRow = (column: Head): boolean =>
  /^((provider|certification|minimum|patient) )?(level|provider|scope|who( may)?|population|age group|drug|medication)s?$/i.test(
    column.text,
  );

export const isBadgeLetter = (cell: BlockCell): boolean =>
  /^[A-Z]{1,2}$/.test(plainTextOf(cell) ?? '') && isLevelBadge(plainTextOf(cell)!) && widthOf(cell) < 45;

/** "A" or "P" on a coloured badge. Without the colour it may be a letter of a mnemonic. */
export function levelOfBadges(badges: BlockCell[]): PageLevel | null {
  const letters = badges
    .map((badge) => (badge.fill !== undefined && isVivid(badge.fill) ? plainTextOf(badge) : '?'))
    .join('');
  if (!/^[AP]+$/.test(letters)) return null;
  return letters.includes('A') ? 'AEMT' : 'Paramedic';
}

export const isTick = ({ parts: [only, ...rest] }: BlockCell): boolean =>
  rest.length === 0 && isBlock(only!) && /^([x✓✔☑☒•●y]|yes|SO)$/i.test(only.text);

export const spansRowOf = (other: BlockCell, cell: BlockCell): boolean =>
  other.top <= cell.top + REACH && other.bottom >= cell.bottom - REACH;

export const cellsLeftOf = (cell: BlockCell, cells: BlockCell[]): BlockCell[] =>
  cells
    .filter((other) => other.right <= cell.left + REACH && spansRowOf(other, cell))
    .sort((a, b) => a.left - b.left);

/** The text of a cell, where it names what the cells to its right are about. */
export function rowHeadText(cell: BlockCell, table: BlockTable, columnHeads: Head[]): string | null {
  if (table.kind === 'columns') return null;
  const column = columnHeads[columnHeads.length - 1];
  const qualifies = !!column && QUALIFIES.test(column.text) && !/\bdos(e|es|age|ing)\b/i.test(column.text);
  const text =
    plainTextOf(cell) ??
    (qualifies && cell.parts.every(isBlock) ? cell.parts.map((block) => block.text).join('; ') : null);
  if (!text || text.length > LONGEST_ROW_HEAD || isBadgeLetter(cell) || /^\W*\d{0,2}\W*$/.test(text))
    return null;
  if (column && namesWholeRow(column)) return text;
  if (cell.right > table.right - REACH || columnHeads.some((head) => namesAudience(head.kind))) return null;
  if (column?.row.length === 2 && column.row.every((head) => /indication/i.test(head.text))) return null;
  if (qualifies) return text;
  if (hasDose(text) || (column && AMOUNT.test(column.text))) return null;
  if (cell.left > table.left + REACH)
    return namesAudience(kindOfHead(text)) && text.length < 25 ? text : null;
  if (column) return column.kind === 'topic' ? null : text;
  const isNarrow = widthOf(cell) < widthOf(table) * 0.36;
  return table.kind === 'rows' ||
    isNarrow ||
    (cell.parts.length === 1 && (isBoldCell(cell) || text.endsWith(':')))
    ? text
    : null;
}

/** A cell's items, where it is a list of two or more with none nested. */
export function flatListIn({ parts }: BlockCell): Block[] | null {
  const blocks = parts.filter(isBlock);
  const isFlat = blocks.every(
    (block) => Math.abs(block.indent - blocks[0]!.indent) < REACH && block.marker === blocks[0]!.marker,
  );
  return blocks.length > 1 && blocks.length === parts.length && isFlat ? blocks : null;
}

/** Doses in one column on different strong colours, which is how some tables tell a child's from an adult's. */
export function colourCodedCells(table: BlockTable): Set<BlockCell> {
  const vivid = table.cells.filter(
    (cell) => cell.fill !== undefined && isVivid(cell.fill) && cell.left > table.left + REACH,
  );
  return new Set(
    vivid.filter((cell) => {
      const column = vivid.filter((other) => Math.abs(other.left - cell.left) <= REACH);
      return (
        column.some((other) => !looksSame(other.fill!, cell.fill!)) &&
        column.some((other) => hasDose(plainTextOf(other) ?? ''))
      );
    }),
  );
}

/** Level names down a column whose colour changes from row to row, as it does where red means "may not". */
export function colouredLevelCells({ cells }: BlockTable): Set<BlockCell> {
  const badges = cells.filter(
    (cell) =>
      cell.fill !== undefined &&
      isVivid(cell.fill) &&
      widthOf(cell) < 130 &&
      isLevelBadge(plainTextOf(cell) ?? ''),
  );
  const isStacked = (cell: BlockCell): boolean =>
    badges.some(
      (other) => Math.abs(other.top - cell.bottom) < REACH * 2 && Math.abs(other.left - cell.left) < REACH,
    );
  const isShort = (cell: BlockCell): boolean =>
    cells.some((other) => other.top < cell.top + REACH && other.bottom > cell.bottom + REACH);
  return new Set(badges.some((cell) => isStacked(cell) && isShort(cell)) ? badges : []);
}

export interface LevelKey {
  /** The least trained level that it names, leaving out any in red beside others in green. */
  least: PageLevel | null;
  /** Its names are set alike, so that it lists who may. Otherwise a colour picks among them. */
  isPlain: boolean;
}

/** A strip or a stack of level names. */
export function levelKeyIn({ cells, kind }: BlockTable): LevelKey | null {
  const texts = cells.map((cell) => plainTextOf(cell) ?? '');
  if (kind !== 'ruled' || cells.length < 2 || !texts.every(isLevelBadge)) return null;
  const named = cells.filter((_, at) => texts[at]!.length > 2);
  if (named.length === 0) return null;
  const green = named.filter(({ fill }) => fill !== undefined && hueOf(fill) === 'green');
  const red = named.filter(({ fill }) => fill !== undefined && hueOf(fill) === 'red');
  const allowed = green.length > 0 && green.length + red.length === named.length ? green : named;
  return {
    least: levelOfLabel(allowed.map(plainTextOf).join(' / ')),
    isPlain: named.every((cell) => cell.fill === named[0]!.fill),
  };
}
