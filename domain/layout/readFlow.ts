import {
  firstBlockOf,
  isBlock,
  plainTextOf,
  type Block,
  type BlockCell,
  type BlockTable,
  type Part,
} from './blocks';
import { isHeading, weightOf } from './headings';
import { Outline } from './outline';
import type { Reading } from './reading';
import { goesOnFrom, readTable, type TableEnd } from './readTable';
import { boundsOf, widthOf } from './rect';
import { isLevelKey } from './rowHeads';
import {
  atHeading,
  atMarks,
  atSentence,
  audienceOnly,
  OPEN_SCOPE,
  underHeading,
  withDoubt,
  type Scope,
} from './scope';
import { fitted, type Head } from './tableHeads';
import { isConditional, kindOfHead } from './wording';
import { isConnector, startsMidSentence } from './wrapping';

/** A run of text, in a cell or down the pages of a section, and all that is open at its end. */
export interface Flow {
  outline: Outline;
  section: number;
  /** Set while the last thing read was a table. */
  table: TableEnd<Flow> | null;
}

export const newFlow = (reading: Reading, scope: Scope): Flow => ({
  outline: new Outline(scope),
  section: reading.section,
  table: null,
});

const weigh = (reading: Reading, block: Block, banded: boolean): number =>
  weightOf(block, banded, reading.page.source === 'OCR');

function readBlock(
  reading: Reading,
  { outline }: Flow,
  block: Block,
  next: Part | undefined,
  resumes: boolean,
): void {
  const { text } = block;
  if (
    reading.opensSection(block) ||
    (!block.marker && reading.isTitle(text) && (outline.isEmpty || block.bold))
  ) {
    reading.add(block, outline.base, true);
  } else if (isConnector(text) || block.sideways) {
    if (block.sideways && kindOfHead(text) === 'level') reading.noteLevelKey();
    reading.add(block, outline.scopeBetween, false);
  } else if (resumes && !block.marker && !outline.isEmpty && startsMidSentence(text)) {
    // The rest of a sentence that the page broke.
    reading.add(block, outline.scope, false);
  } else if (isHeading(block, next, reading.bodySize)) {
    const weight = weigh(reading, block, false);
    outline.closeForHeading(block, weight);
    const outer = atMarks(outline.scope, block);
    reading.add(block, atHeading(outer, text), true);
    outline.open(block, underHeading(outer, text), weight);
  } else {
    outline.closeForText(block);
    const { own, inner } = atSentence(atMarks(outline.scope, block), block, reading.passages.length);
    reading.add(block, own, false);
    outline.open(block, inner, null);
  }
}

/** A box that opens with a heading like the one above it is that heading's peer, not its content. */
function scopeForTable(reading: Reading, { outline }: Flow, table: BlockTable): Scope {
  const first = firstBlockOf(table);
  const isBand = table.kind === 'ruled' && table.cells.length === 1 && table.cells[0]!.parts.length === 1;
  if (
    first.bold &&
    !first.marker &&
    (isBand || kindOfHead(first.text) === 'topic' || outline.isUnderPeerOf(first))
  ) {
    outline.closeForHeading(
      { ...first, indent: table.left },
      weigh(reading, first, isBand && table.cells[0]!.fill !== undefined),
    );
  }
  outline.closeForTable(table.left);
  return outline.scope;
}

/** Bands with nothing under them in their own table head the text that follows it. */
function openBands(reading: Reading, { outline }: Flow, table: BlockTable, heads: Head[]): void {
  for (const head of heads) {
    const cell = table.cells.find(({ top, left }) => top === head.top && left === head.left);
    if (!cell || head.hasBody || head.row.length > 1 || reading.isTitle(head.text)) continue;
    const block = { ...firstBlockOf(cell.parts[0]!), text: head.text, indent: cell.left };
    const weight = weigh(reading, block, true);
    outline.closeForHeading(block, weight);
    outline.open(block, underHeading(outline.scope, head.text), weight);
  }
}

/** An arrow says when a box applies, unless the box's own heading does. */
function scopeInChart(reading: Reading, outer: Scope, box: BlockTable): Scope {
  const scope = audienceOnly(outer);
  if (!box.linked) return scope;
  const first = firstBlockOf(box);
  const isHeaded = isHeading(first, box.cells[0]!.parts[1] ?? box.cells[1]?.parts[0], reading.bodySize);
  const standsAlone =
    reading.chart === 'steps' || isConditional(first.text) || kindOfHead(first.text) === 'topic';
  return isHeaded && standsAlone ? scope : withDoubt(scope, 'flow');
}

/** Reads parts in order. `resumes` says that they are the first on a page and the flow began on an earlier one. */
export function readFlow(reading: Reading, flow: Flow, parts: Part[], resumes: boolean): Flow {
  const readCell = (cell: BlockCell, scope: Scope, earlier: Flow | null): Flow =>
    readFlow(reading, earlier ?? newFlow(reading, scope), cell.parts, !!earlier);
  let waiting: { heads: Head[]; table: BlockTable } | null = null;
  let atTop = resumes;

  parts.forEach((part, at) => {
    reading.reach(firstBlockOf(part));
    if (flow.section !== reading.section) Object.assign(flow, newFlow(reading, OPEN_SCOPE));
    const above = waiting;
    waiting = null;
    if (isBlock(part)) {
      const isTitle = reading.isTitle(part.text);
      readBlock(reading, flow, part, parts[at + 1], atTop);
      if (isTitle) return;
      flow.table = null;
      atTop = false;
      return;
    }

    const carried = atTop && flow.table && goesOnFrom(flow.table, part) ? flow.table : null;
    let scope = carried ? flow.outline.scope : scopeForTable(reading, flow, part);
    const isChartBox = !!reading.chart && part.kind === 'ruled' && widthOf(part) < reading.page.width * 0.75;
    if (isChartBox) scope = scopeInChart(reading, scope, part);
    const lent = above
      ? fitted(
          above.heads,
          part,
          above.table.cells.slice(-above.heads.length).map((cell) => boundsOf(cell.parts)),
        )
      : [];
    const end = readTable(
      reading,
      part,
      scope,
      lent.length > 0 ? { heads: lent, columns: [] } : (carried ?? { heads: [], columns: [] }),
      readCell,
    );
    if (flow.section !== reading.section) Object.assign(flow, newFlow(reading, OPEN_SCOPE));

    const unused = end.heads.filter((head) => !head.hasBody && head.row.length > 1);
    const next = parts[at + 1];
    if (unused.length > 1 && next && !isBlock(next) && next.top - part.bottom < 40)
      waiting = { heads: unused[unused.length - 1]!.row, table: part };
    if (
      isLevelKey(part) &&
      (!waiting ||
        part.cells.length !==
          (next as BlockTable).cells.filter((cell) => cell.top === (next as BlockTable).top).length)
    )
      reading.noteLevelKey();
    else if (!isChartBox) openBands(reading, flow, part, end.heads);
    // A row of heads or a banner at the top of a page does not end the table that is about to go on.
    if (
      end.columns.length === 0 &&
      atTop &&
      !carried &&
      (waiting || part.cells.every((cell) => reading.isTitle(plainTextOf(cell) ?? '')))
    )
      return;
    flow.table = end;
    atTop = false;
  });
  return flow;
}
