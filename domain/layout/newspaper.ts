import { firstBlockOf, isBlock, type BlockTable, type Part } from './blocks';
import { boundsOf, heightOf, widthOf } from './rect';
import { kindOfHead, namesAudience } from './wording';

/** Shares of the page. */
const SHORTEST = 0.4;
const NARROWEST = 0.15;

/** Tall columns of one width, each filled before the next begins, and none with an audience of its own. */
export function isNewspaper(table: BlockTable, page: { width: number; height: number }): boolean {
  const { cells, kind } = table;
  if (kind !== 'columns' || heightOf(table) < page.height * SHORTEST) return false;
  const texts = cells.map((cell) => boundsOf(cell.parts));
  const isWithin = (text: (typeof texts)[number], at: number): boolean =>
    widthOf(text) > page.width * NARROWEST &&
    Math.abs(text.top - table.top) < page.height * 0.04 &&
    (at === cells.length - 1 ||
      (text.bottom > table.bottom - page.height * 0.06 &&
        Math.abs((texts[at + 1]!.left - text.left) * cells.length - (page.width - texts[0]!.left * 2)) <
          page.width * 0.1));
  const audiences = cells.filter((cell) => namesAudience(kindOfHead(firstBlockOf(cell.parts[0]!).text)));
  return texts.every(isWithin) && audiences.length < 2;
}

/** The columns as one run of text, with each indent measured as if it were in the first column. */
export function asOneColumn({ cells }: BlockTable): Part[] {
  return cells.flatMap((cell) =>
    cell.parts.map((part) =>
      isBlock(part) ? { ...part, indent: part.indent - cell.left + cells[0]!.left } : part,
    ),
  );
}
