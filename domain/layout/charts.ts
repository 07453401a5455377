import type { Item, Line, PageLayout, Table } from './pageLayout';
import { widthOf } from './rect';

/** A flowchart of plain steps, one that branches on questions, or a picture of one, whose arrows cannot be seen. */
export type Chart = 'steps' | 'decisions' | 'pictured';

const FEWEST_BOXES = 3;
const MOST_CELLS_IN_A_BOX = 8;
const BRANCH = /^[^a-z\d]*(yes|no)[^a-z\d]*$/i;
const CAPTION = /\b(flow ?chart|algorithm|decision tree|flow diagram)\b/i;

const tablesIn = (items: Item[]): Table[] =>
  items.flatMap((item) =>
    typeof item === 'number' ? [] : [item, ...tablesIn(item.cells.flatMap((cell) => cell.items))],
  );

/** "Yes" and "No" as they stand beside arrows, and not in the cells of a checklist. */
function countBranches(lines: Line[], tables: Table[]): number {
  const tabled = new Set(
    tables
      .filter(({ kind, cells }) => kind === 'ruled' && cells.length > MOST_CELLS_IN_A_BOX)
      .flatMap(({ cells }) => cells.flatMap(({ items }) => (items.length === 1 ? items : []))),
  );
  return lines.filter((line, at) => !line.marker && BRANCH.test(line.text) && !tabled.has(at)).length;
}

export function chartOn({ body, lines, source, width }: PageLayout): Chart | null {
  const tables = tablesIn(body);
  const linked = tables.filter((table) => table.linked).length;
  const branches = countBranches(lines, tables) >= 2;
  if (linked > 0 && branches) return 'decisions';
  if (linked >= FEWEST_BOXES) return 'steps';
  const boxes = tables.filter(
    (table) =>
      table.kind === 'ruled' && table.cells.length <= MOST_CELLS_IN_A_BOX && widthOf(table) < width * 0.6,
  ).length;
  if (source !== 'OCR') return branches && boxes >= FEWEST_BOXES ? 'pictured' : null;
  const isCaptioned =
    boxes > 1 && lines.some(({ text, marker }) => !marker && text.length < 70 && CAPTION.test(text));
  return branches || isCaptioned || boxes > FEWEST_BOXES ? 'pictured' : null;
}
