import { firstBlockOf, isBlock, plainTextOf, type BlockCell, type BlockTable } from './blocks';
import type { Reading } from './reading';
import { overlapX, widthOf, type Rect } from './rect';
import { cellsLeftOf, colourCodedCells, isBadgeLetter, rowHeadText } from './rowHeads';
import { atHeading, OPEN_SCOPE, underHeading, withDoubt, type Scope } from './scope';
import { governs, headsOf, isHeadRow, rowsOf, withHeadRow, type Head } from './tableHeads';
import { needsOrder } from './wording';

/** What a table leaves open at its foot, in case it goes on over the page. */
export interface TableEnd<Flow> {
  heads: Head[];
  /** The lowest cell of each column. */
  columns: (Rect & { flow: Flow | null; rowHead: string | null })[];
}

/** Reads a cell's content under a scope, going on from an earlier flow of text where one is given. */
export type ReadCell<Flow> = (cell: BlockCell, scope: Scope, earlier: Flow | null) => Flow;

const SAME_COLUMN = 9;

const sameColumn = (a: Rect, b: Rect): boolean =>
  Math.abs(a.left - b.left) < SAME_COLUMN && Math.abs(a.right - b.right) < SAME_COLUMN;

export function goesOnFrom<Flow>(end: TableEnd<Flow>, table: BlockTable): boolean {
  const known = [...end.columns, ...end.heads];
  const [firstRow = []] = rowsOf(table);
  // Columns set by white space are only as wide as their text.
  const matches = (cell: Rect, column: Rect): boolean =>
    table.kind === 'ruled' ? sameColumn(cell, column) : Math.abs(cell.left - column.left) < SAME_COLUMN * 3;
  return firstRow.every((cell) => known.some((column) => matches(cell, column)));
}

function addHeadCell(reading: Reading, cell: BlockCell, scope: Scope): void {
  const own = atHeading(scope, plainTextOf(cell)!);
  for (const block of cell.parts.filter(isBlock)) reading.add(block, own, true);
}

export function readTable<Flow>(
  reading: Reading,
  table: BlockTable,
  start: Scope,
  from: TableEnd<Flow>,
  readCell: ReadCell<Flow>,
): TableEnd<Flow> {
  const rows = rowsOf(table);
  let outer = start;
  let { heads, columns } = from;
  let { section } = reading;
  let opening = true;
  const colourCoded = colourCodedCells(table.cells, table);
  const rowHeads = new Map<BlockCell, string>();

  const under = (governing: Head[]): Scope =>
    governing.reduce((scope, head) => {
      const inner = reading.isTitle(head.text) ? scope : underHeading(scope, head.text);
      // An order follows the levels' bands without saying whom it is for.
      return needsOrder(head.text) && !inner.level ? withDoubt(inner, 'level') : inner;
    }, outer);

  const readHeadRow = (row: BlockCell[]): void => {
    const fresh = headsOf(row, row.length > 1 && !heads.some((head) => head.isMain));
    const isRepeat =
      opening && fresh.every((head) => heads.some((old) => old.text === head.text && sameColumn(old, head)));
    if (!isRepeat) {
      heads = withHeadRow(heads, fresh);
      columns = [];
    }
    for (const cell of row) {
      const text = plainTextOf(cell);
      addHeadCell(
        reading,
        cell,
        under(
          heads.filter(
            (head) => head.text !== text && governs(head, cell, row) && (!isRepeat || head.isMain),
          ),
        ),
      );
    }
  };

  const readBodyRow = (row: BlockCell[]): void => {
    const earlier = opening ? columns : [];
    const startsRow = row.some((cell) =>
      earlier.some((column) => column.rowHead && sameColumn(column, cell)),
    );
    for (const cell of row) {
      const governing = heads.filter((head) => governs(head, cell, row));
      let scope = under(governing);
      const carried = startsRow
        ? []
        : earlier.filter((column) => column.rowHead && column.right < cell.left + SAME_COLUMN);
      const left = cellsLeftOf(cell, table);
      for (const text of [
        ...carried.map((column) => column.rowHead),
        ...left.map((other) => rowHeads.get(other)),
      ]) {
        if (text) scope = underHeading(scope, text);
      }
      const levels = heads.filter(
        (head) => head.kind === 'level' && head.row.length > 1 && overlapX(head, cell) > 0,
      );
      const isKeyed = !scope.level && new Set(levels.map((head) => head.fill)).size > 1;
      if (isKeyed || left.some(isBadgeLetter)) scope = withDoubt(scope, 'level');
      if (colourCoded.has(cell) && !['adult', 'pediatric'].includes(scope.population))
        scope = withDoubt(scope, 'population');

      const rowHead = rowHeadText(
        cell,
        table,
        governing.filter((head) => head.row.length > 1),
      );
      if (rowHead) rowHeads.set(cell, rowHead);
      let flow: Flow | null = null;
      if ((rowHead && left.length === 0 && !/\d|\.$/.test(rowHead)) || isBadgeLetter(cell))
        addHeadCell(reading, cell, scope);
      else {
        const above = startsRow
          ? undefined
          : earlier.find((column) => overlapX(column, cell) > Math.max(widthOf(column), widthOf(cell)) * 0.6);
        flow = readCell(cell, rowHead ? atHeading(scope, rowHead) : scope, above?.flow ?? null);
      }
      columns = [
        ...columns.filter((column) => overlapX(column, cell) < SAME_COLUMN),
        { left: cell.left, top: cell.top, right: cell.right, bottom: cell.bottom, flow, rowHead },
      ].sort((a, b) => a.left - b.left);
    }
    for (const head of heads) head.hasBody = true;
    opening = false;
  };

  for (const row of rows) {
    reading.reach(firstBlockOf(row[0]!.parts[0]!));
    if (reading.section !== section) {
      // One table can hold many sections, as a list of drugs does.
      section = reading.section;
      outer = OPEN_SCOPE;
      heads = heads.filter((head) => head.isMain && !from.heads.includes(head));
      columns = [];
    }
    const mayOpen =
      opening &&
      !heads.some(
        (head) => head.isMain && head.hasBody && !row.some((cell) => plainTextOf(cell) === head.text),
      );
    if (isHeadRow(row, table, mayOpen)) readHeadRow(row);
    else readBodyRow(row);
  }
  return { heads, columns };
}
