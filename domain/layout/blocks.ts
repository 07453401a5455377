import type { Cell, Item, Line, PageLayout, Table } from './pageLayout';
import type { Rect } from './rect';

/** A line with its wrapped lines: the makings of one passage. */
export interface Block extends Omit<Line, 'wraps' | 'textLeft'> {
  /** Of its first line, in the page's lines. */
  index: number;
  /** Where its first line starts. */
  indent: number;
}

export interface BlockCell extends Omit<Cell, 'items'> {
  parts: Part[];
}

export interface BlockTable extends Omit<Table, 'cells'> {
  cells: BlockCell[];
}

export type Part = Block | BlockTable;

export const isBlock = (part: Part): part is Block => 'text' in part;

export function firstBlockOf(part: Part): Block {
  return isBlock(part) ? part : firstBlockOf(part.cells[0]!.parts[0]!);
}

/** A cell's text, or null when it holds a table or a list. */
export function plainTextOf({ parts }: BlockCell): string | null {
  const blocks = parts.filter(isBlock);
  if (blocks.length < parts.length || blocks.some((block) => block.marker)) return null;
  return blocks.map((block) => block.text).join(' ');
}

/** Spelled out so that every block has one shape, which keeps the engine's property look-ups fast. */
function blockOf(line: Line, index: number): Block {
  const {
    left,
    top,
    right,
    bottom,
    text,
    size,
    marker,
    bold,
    boldLead,
    underlined,
    centred,
    coloured,
    icon,
    sideways,
    doubtful,
    garbled,
  } = line;
  return {
    index,
    indent: left,
    left,
    top,
    right,
    bottom,
    text,
    size,
    marker,
    bold,
    boldLead,
    underlined,
    centred,
    coloured,
    icon,
    sideways,
    doubtful,
    garbled,
  };
}

function grow(block: Rect, line: Rect): void {
  block.left = Math.min(block.left, line.left);
  block.right = Math.max(block.right, line.right);
  block.top = Math.min(block.top, line.top);
  block.bottom = Math.max(block.bottom, line.bottom);
}

function append(block: Block, line: Line): void {
  block.text += /\S[-/]$/.test(block.text) && !/^(and|or|to)\b/.test(line.text) ? line.text : ` ${line.text}`;
  grow(block, line);
  if (block.bold && !line.bold) {
    block.bold = undefined;
    block.boldLead = true;
  }
  block.underlined &&= line.underlined;
  block.centred ||= line.centred && !block.marker ? true : undefined;
  block.coloured ||= line.coloured;
  block.icon ||= line.icon;
  block.doubtful ||= line.doubtful;
  block.garbled ||= line.garbled;
}

/** The page's body with wrapped lines joined, and without `running` lines or the cells that they leave empty. */
export function partsOf(page: PageLayout, running: Set<Line>, items: Item[] = page.body): Part[] {
  const parts: Part[] = [];
  let open: Block | undefined;
  for (const item of items) {
    if (typeof item !== 'number') {
      const cells = item.cells
        .map(({ left, top, right, bottom, fill, items: inner }) => ({
          left,
          top,
          right,
          bottom,
          fill,
          parts: partsOf(page, running, inner),
        }))
        .filter((cell) => cell.parts.length > 0);
      if (cells.length === 1 && item.kind !== 'ruled') parts.push(...cells[0]!.parts);
      else if (cells.length > 0) parts.push({ ...item, cells });
      continue;
    }
    const line = page.lines[item]!;
    if (running.has(line)) open = undefined;
    else if (line.wraps && open) append(open, line);
    else parts.push((open = blockOf(line, item)));
  }
  return parts;
}
