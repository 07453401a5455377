import type { PageLevel } from '@/domain/protocol/level';
import { firstBlockOf, isBlock, plainTextOf, type BlockCell, type BlockTable } from './blocks';
import { levelOfLabel, narrowest } from './levels';
import type { Reading } from './reading';
import { overlapX, widthOf, type Rect } from './rect';
import {
  cellsLeftOf,
  colourCodedCells,
  colouredLevelCells,
  flatListIn,
  isBadgeLetter,
  isTick,
  levelOfBadges,
  namesWholeRow,
  rowHeadText,
  spansRowOf,
} from './rowHeads';
import { atHeading, OPEN_SCOPE, underHeading, withDoubt, type Scope } from './scope';
import {
  governs,
  headsOf,
  isBoldCell,
  isHeadRow,
  rowsOf,
  subheadsIn,
  withHeadRow,
  type Head,
} from './tableHeads';
import { hasDose, isConditional, kindOfHead, namesAudience, needsOrder } from './wording';

/** The lowest cell so far of one column. */
interface Column<Flow> extends Rect {
  flow: Flow | null;
  rowHead: string | null;
  /** Its row head also holds for rows below that leave the cell empty. */
  reachesDown?: boolean;
}

/** What a table leaves open at its foot, in case it goes on over the page. */
export interface TableEnd<Flow> {
  heads: Head[];
  columns: Column<Flow>[];
}

/** Reads a cell's content under a scope, going on from an earlier flow of text where one is given. */
export type ReadCell<Flow> = (cell: BlockCell, scope: Scope, earlier: Flow | null) => Flow;

const SAME_COLUMN = 9;

const sameColumn = (a: Rect, b: Rect): boolean =>
  Math.abs(a.left - b.left) < SAME_COLUMN && Math.abs(a.right - b.right) < SAME_COLUMN;
const statesItsCase = (text: string): boolean => isConditional(text) || /^[<>≤≥]|^[^\d:]+:/.test(text);

export function goesOnFrom<Flow>(end: TableEnd<Flow>, table: BlockTable): boolean {
  const known = [...end.columns, ...end.heads];
  const [firstRow = []] = rowsOf(table);
  // Columns set by white space are only as wide as their text.
  const matches = (cell: Rect, column: Rect): boolean =>
    table.kind === 'ruled' ? sameColumn(cell, column) : Math.abs(cell.left - column.left) < SAME_COLUMN * 3;
  return firstRow.every((cell) => known.some((column) => matches(cell, column)));
}

/** A table that goes on with its columns at other widths, as one typed again on each page does. */
export function refitted<Flow>(end: TableEnd<Flow>, table: BlockTable): TableEnd<Flow> | null {
  const [row = []] = rowsOf(table);
  const { columns, heads } = end;
  const isAlike = (cell: Rect, at: number): boolean =>
    overlapX(cell, columns[at]!) > Math.max(widthOf(cell), widthOf(columns[at]!)) * 0.6;
  if (
    table.kind !== 'ruled' ||
    row.length < 2 ||
    row.length !== columns.length ||
    !row.every(isAlike) ||
    isHeadRow(row, table, true)
  )
    return null;
  const moved = (edge: 'left' | 'right', x: number): number =>
    row[columns.findIndex((column) => Math.abs(column[edge] - x) < SAME_COLUMN)]?.[edge] ?? x;
  for (const rect of [...heads, ...columns])
    Object.assign(rect, { left: moved('left', rect.left), right: moved('right', rect.right) });
  return end;
}

/** Goes down a table row by row, keeping track of the heads in force. */
export class TableReader<Flow> {
  private heads: Head[];
  private columns: Column<Flow>[];
  /** True until a row of content has been read on this page. */
  private opening = true;
  private section: number;
  private readonly rowHeads = new Map<BlockCell, string>();
  /** The cells of the row being read, with those that reach down into it. */
  private inRow: BlockCell[] = [];
  /** The row heads above, where this row leaves their cells empty. */
  private leftBlank: string[] = [];
  private readonly wholeRowHeads: BlockCell[] = [];
  private readonly badges: BlockCell[];
  private readonly colourCoded: Set<BlockCell>;
  private readonly colouredLevels: Set<BlockCell>;

  constructor(
    private readonly reading: Reading,
    private readonly table: BlockTable,
    private outer: Scope,
    private readonly from: TableEnd<Flow>,
    private readonly readCell: ReadCell<Flow>,
  ) {
    this.section = reading.section;
    this.heads = from.heads;
    this.columns = from.columns;
    this.badges = table.cells.filter(isBadgeLetter);
    this.colourCoded = colourCodedCells(table);
    this.colouredLevels = colouredLevelCells(table);
  }

  read(): TableEnd<Flow> {
    const { table } = this;
    for (const row of rowsOf(table)) {
      this.enterSection(row[0]!);
      const carried = this.heads.filter((head) => head.isMain && head.hasBody);
      const mayBeHeader =
        this.opening && carried.every((head) => row.some((cell) => plainTextOf(cell) === head.text));
      if (!this.colouredLevels.has(row[0]!) && isHeadRow(row, table, mayBeHeader)) this.readHeadRow(row);
      else this.readBodyRow(row);
    }
    return { heads: this.heads, columns: this.columns };
  }

  /** One table can hold many sections, as a list of drugs does. Only its own column heads outlast them. */
  private enterSection(cell: BlockCell): boolean {
    this.reading.reach(firstBlockOf(cell.parts[0]!));
    if (this.reading.section === this.section) return false;
    this.section = this.reading.section;
    this.outer = OPEN_SCOPE;
    this.heads = this.heads.filter(
      (head) => head.isMain && !(head.hasBody && this.from.heads.includes(head)),
    );
    this.columns = [];
    return true;
  }

  private under(heads: Head[]): Scope {
    return heads.reduce((scope, { text }) => {
      const inner = this.reading.isTitle(text) ? scope : underHeading(scope, text);
      // An order follows the levels' bands without saying whom it is for.
      return needsOrder(text) && !inner.level ? withDoubt(inner, 'level') : inner;
    }, this.outer);
  }

  private addAsHeading(cell: BlockCell, scope: Scope): void {
    const own = atHeading(scope, plainTextOf(cell)!);
    for (const block of cell.parts.filter(isBlock)) this.reading.add(block, own, true);
  }

  private readHeadRow(row: BlockCell[]): void {
    const fresh = headsOf(row, row.length > 1 && !this.heads.some((head) => head.isMain && head.hasBody));
    const isRepeat =
      this.opening &&
      fresh.every((head) => this.heads.some((old) => old.text === head.text && sameColumn(old, head)));
    if (!isRepeat) {
      this.heads = withHeadRow(this.heads, fresh);
      this.columns = [];
    }
    for (const cell of row) {
      const above = this.heads.filter((head) => head.text !== plainTextOf(cell) && governs(head, cell, row));
      this.addAsHeading(cell, this.under(isRepeat ? above.filter((head) => head.isMain) : above));
    }
  }

  private readBodyRow(row: BlockCell[]): void {
    this.inRow = [...this.inRow.filter((cell) => cell.bottom > row[0]!.top), ...row];
    // The first row on a page is the rest of the last one, unless it has a row head of its own.
    const startsRow = row.some((cell) =>
      this.columns.some((column) => column.rowHead && sameColumn(column, cell)),
    );
    let earlier = this.opening && !startsRow ? this.columns : [];
    this.leftBlank = this.opening ? [] : this.headsLeftBlank(row[0]!);
    for (const cell of row) {
      const columns = this.heads.filter((head) => head.row.length > 1 && governs(head, cell, row));
      const text = this.colouredLevels.has(cell) ? null : rowHeadText(cell, this.table, columns);
      if (text) this.rowHeads.set(cell, text);
      if (text && columns.some(namesWholeRow)) this.wholeRowHeads.push(cell);
    }
    for (const cell of row) {
      if (this.enterSection(cell)) [earlier, this.leftBlank] = [[], []];
      if (this.colouredLevels.has(cell)) {
        this.reading.noteLevelKey();
        for (const block of cell.parts.filter(isBlock)) this.reading.add(block, this.outer, true);
        continue;
      }
      const governing = this.heads.filter((head) => governs(head, cell, row));
      const rowHead = this.rowHeads.get(cell) ?? null;
      const { left, top, right, bottom } = cell;
      const reachesDown =
        !!rowHead &&
        (governing.some(namesWholeRow) ||
          namesAudience(kindOfHead(rowHead)) ||
          (isBoldCell(cell) && cell.left < this.table.left + SAME_COLUMN));
      const column = {
        left,
        top,
        right,
        bottom,
        rowHead,
        reachesDown,
        flow: this.readBodyCell(cell, governing, earlier),
      };
      this.columns = [...this.columns.filter((other) => overlapX(other, cell) < SAME_COLUMN), column].sort(
        (a, b) => a.left - b.left,
      );
    }
    this.heads = [...this.heads, ...subheadsIn(row, this.heads, this.table)];
    for (const head of this.heads) head.hasBody = true;
    this.opening = false;
  }

  private headsLeftBlank(first: BlockCell): string[] {
    if (this.table.kind !== 'ruled') return [];
    const left = this.columns.filter((column) => column.right < first.left + SAME_COLUMN);
    return left.flatMap(({ rowHead, reachesDown, top }, at) =>
      rowHead && reachesDown && left.slice(0, at).every((outer) => outer.top < top + SAME_COLUMN)
        ? rowHead
        : [],
    );
  }

  /** The least trained level whose column has a tick in the cell's row. */
  private tickedLevel(cell: BlockCell): PageLevel | null {
    const levels = this.heads.filter((head) => head.kind === 'level' && head.row.length > 1);
    if (levels.length === 0) return null;
    const ticks = this.inRow.filter((other) => isTick(other) && spansRowOf(other, cell));
    return narrowest(
      levels.flatMap((head) =>
        ticks.some((tick) => governs(head, tick, [])) ? (levelOfLabel(head.text) ?? []) : [],
      ),
    );
  }

  private readBodyCell(cell: BlockCell, governing: Head[], earlier: Column<Flow>[]): Flow | null {
    const left = cellsLeftOf(cell, this.inRow);
    const right = this.wholeRowHeads.filter((other) => other.left > cell.left && spansRowOf(other, cell));
    const scopeFor = (item: number | null): Scope => {
      const carried = earlier
        .filter((column) => column.right < cell.left + SAME_COLUMN)
        .map((column) => column.rowHead);
      const beside = [...left, ...right].map(
        (other) =>
          this.rowHeads.has(other) &&
          ((item !== null && flatListIn(other)?.[item]?.text) || this.rowHeads.get(other)),
      );
      const scope = [...carried, ...this.leftBlank, ...beside].reduce(
        (outer, text) => (text ? underHeading(outer, text) : outer),
        this.under(governing),
      );
      return this.withColourDoubts({ ...scope, level: scope.level ?? this.tickedLevel(cell) }, cell);
    };

    const rowHead = this.rowHeads.get(cell);
    if (
      isBadgeLetter(cell) ||
      (rowHead && plainTextOf(cell) && left.length === 0 && !/\d|\.$/.test(rowHead))
    ) {
      this.addAsHeading(cell, scopeFor(null));
      return null;
    }

    // A list of cases beside a list of doses is read across, item by item.
    const cases = left
      .filter((other) => this.rowHeads.has(other))
      .map(flatListIn)
      .find((list) => list?.[0]!.marker);
    const items = cases ? flatListIn(cell)?.filter(({ text }) => !statesItsCase(text)) : undefined;
    if (items?.length === cell.parts.length && items.length === cases?.length) {
      items.forEach((item, at) => this.readCell({ ...cell, parts: [item] }, scopeFor(at), null));
      return null;
    }
    let scope = scopeFor(null);
    if (items && items.filter(({ text }) => hasDose(text)).length > 1) scope = withDoubt(scope, 'flow');
    if (rowHead && plainTextOf(cell)) scope = atHeading(scope, rowHead);
    const above = earlier.find(
      (column) => overlapX(column, cell) > Math.max(widthOf(column), widthOf(cell)) * 0.6,
    );
    return this.readCell(cell, scope, above?.flow ?? null);
  }

  private withColourDoubts(scope: Scope, cell: BlockCell): Scope {
    const levels = this.heads.filter(
      (head) => head.kind === 'level' && head.row.length > 1 && overlapX(head, cell) > 0,
    );
    const isUnderKey = !scope.level && new Set(levels.map((head) => head.fill)).size > 1;
    const badges = this.badges.filter((badge) => badge !== cell && spansRowOf(badge, cell));
    const level = scope.level ?? levelOfBadges(badges);
    const marked = isUnderKey || badges.length > 0 ? withDoubt({ ...scope, level }, 'level') : scope;
    const isStated = scope.population === 'adult' || scope.population === 'pediatric';
    return this.colourCoded.has(cell) && !isStated ? withDoubt(marked, 'population') : marked;
  }
}
