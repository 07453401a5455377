import { isBlock, plainTextOf, type Block, type BlockCell, type BlockTable } from './blocks';
import { isVivid, looksSame } from './colour';
import { isLevelBadge } from './levels';
import { widthOf } from './rect';
import { isBoldCell, type Head } from './tableHeads';
import { REACH } from './walls';
import { hasDose, kindOfHead, namesAudience } from './wording';

const LONGEST_ROW_HEAD = 110;
/** Columns that say which case the rest of the row is about. */
const QUALIFIES =
  /\b(indications?|conditions?|ages?|weights?|patients?|population|routes?|levels?|providers?|drugs?|medications?|criteria|situation|rhythm)\b/i;

/** Columns that govern their row from wherever they stand. */
export const namesWholeRow = (column: Head): boolean =>
  /^((provider|certification|minimum|patient) )?(level|provider|scope|who( may)?|population|age group|drug|medication)s?$/i.test(
    column.text,
  );

export const isBadgeLetter = (cell: BlockCell): boolean =>
  /^[A-Z]{1,2}$/.test(plainTextOf(cell) ?? '') && isLevelBadge(plainTextOf(cell)!) && widthOf(cell) < 45;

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
  if (hasDose(text)) return null;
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

/** A strip or a stack of level names, where a colour or a tick says which of them apply. */
export function isLevelKey({ cells, kind }: BlockTable): boolean {
  const texts = cells.map(plainTextOf);
  return (
    kind === 'ruled' &&
    cells.length > 1 &&
    texts.every((text) => !!text && isLevelBadge(text)) &&
    texts.some((text) => text!.length > 2)
  );
}
