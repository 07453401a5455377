import { asAlternative, OPENS_WITH_OR } from './alternatives';
import { firstBlockOf, isBlock, type Block, type BlockCell, type BlockTable, type Part } from './blocks';
import { isFieldLabel, isHeading, weightOf } from './headings';
import { asOneColumn, isNewspaper } from './newspaper';
import { Outline } from './outline';
import type { Reading } from './reading';
import { goesOnFrom, refitted, TableReader, type TableEnd } from './readTable';
import { boundsOf, widthOf } from './rect';
import { levelKeyIn } from './rowHeads';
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
import { hasDose, isCaption, isConditional, kindOfHead, namesAudience, needsOrder } from './wording';
import { isConnector, isLeftOpen, startsMidSentence } from './wrapping';

/** A run of text, in a cell or down the pages of a section, and all that is open at its end. */
export interface Flow {
  outline: Outline;
  section: number;
  /** Set while the last thing read was a table. */
  table: TableEnd<Flow> | null;
  /** The scope of the last sentence, and whether an "OR" has come since. */
  last?: { scope: Scope; hasAlternative: boolean };
}

export const newFlow = (reading: Reading, scope: Scope): Flow => ({
  outline: new Outline(scope),
  section: reading.section,
  table: null,
  last: undefined,
});

/** Moves all that is open sideways, for a page whose text lies `distance` to the right of the last one's. */
export function slide({ outline, table }: Flow, distance: number): void {
  outline.slide(distance);
  for (const rect of [...(table?.heads ?? []), ...(table?.columns ?? [])]) {
    rect.left += distance;
    rect.right += distance;
  }
  for (const { flow } of table?.columns ?? []) if (flow) slide(flow, distance);
}

/** In points. */
const FURTHEST_HEADS = 40;
/** What OCR makes of an arrow or a rule that touches a word. */
const STRAY_MARKS = /[_«»¥¢¬\\^{}]|[a-z][A-Z][a-z]+[A-Z]/;
const ENDS_IN_CONNECTOR = /\b(or|and)\W?$/i;

const weigh = (reading: Reading, block: Block, banded: boolean): number =>
  weightOf(block, banded, reading.page.source === 'OCR');

/** Stands in for the text that a heading at the foot of a page has on the next. */
const textUnder = (block: Block): Block => ({ ...block, text: '', bold: undefined });

function readBlock(
  reading: Reading,
  flow: Flow,
  block: Block,
  next: Part | undefined,
  resumes: boolean,
): void {
  const { text } = block;
  const { outline, last } = flow;
  flow.last = last && isConnector(text) ? { ...last, hasAlternative: true } : undefined;
  if (
    reading.opensSection(block) ||
    (!block.marker && reading.isTitle(text) && (outline.isEmpty || block.bold))
  ) {
    reading.add(block, outline.base, true);
  } else if (isConnector(text) || block.sideways) {
    if (block.sideways && kindOfHead(text) === 'level') reading.noteLevelKey();
    reading.add(block, outline.scopeBetween, false);
  } else if (
    resumes &&
    !block.marker &&
    !outline.isEmpty &&
    (startsMidSentence(text) ||
      (isLeftOpen(outline.lastText) && !block.bold && !ENDS_IN_CONNECTOR.test(outline.lastText)))
  ) {
    // The rest of a sentence that the page broke.
    reading.add(block, outline.scope, false);
  } else if (isFieldLabel(block, reading.page.lines)) {
    outline.closeForText(block);
    reading.add(block, outline.scope, true);
  } else if (
    isHeading(
      block,
      next ?? (outline.hasHeadingSetLike(block) ? textUnder(block) : undefined),
      reading.bodySize,
    )
  ) {
    const weight = weigh(reading, block, false);
    outline.closeForHeading(block, weight);
    const outer = atMarks(outline.scope, block);
    reading.add(block, atHeading(outer, text), true);
    const isMisread = block.garbled || (reading.page.source === 'OCR' && STRAY_MARKS.test(text));
    outline.open(block, isMisread ? withDoubt(outer, 'garbled') : underHeading(outer, text), weight);
  } else {
    const joinsLast = resumes && (last?.hasAlternative || ENDS_IN_CONNECTOR.test(outline.lastText));
    const choice = /[^,;] or$/.test(outline.lastText) ? last?.scope : undefined;
    const sibling = outline.closeForText(block, last?.hasAlternative && !block.marker);
    const leavesChoice =
      !!choice && hasDose(text) && choice.parent !== null && (outline.scope.parent ?? -1) < choice.parent;
    const isAlternative = sibling && (last?.hasAlternative || OPENS_WITH_OR.test(text));
    const placed = isAlternative ? asAlternative(outline.scope, text, sibling) : outline.scope;
    // "Adults: …", "OR", "…": the alternative is for the same patients.
    const sharesAudience = last?.hasAlternative && outline.scope.population === 'any' && !block.marker;
    const outer = sharesAudience ? { ...placed, population: last.scope.population } : placed;
    // An indent is often lost, above all at a page break, so it cannot show that "… or" has left its condition behind.
    const mayKeepCondition =
      !isConditional(text) &&
      (leavesChoice ||
        (joinsLast && last?.scope.conditions.some((text) => !outer.conditions.includes(text))));
    const marked = atMarks(mayKeepCondition ? withDoubt(outer, 'flow') : outer, block);
    const { own, inner } = atSentence(marked, block, reading.passages.length);
    flow.last = { scope: own, hasAlternative: false };
    reading.add(block, own, false);
    outline.open(block, inner, null);
  }
}

/** A box that opens with a heading like the one above it is that heading's peer, not its content. */
function scopeForTable(reading: Reading, { outline }: Flow, table: BlockTable): Scope {
  const first = firstBlockOf(table);
  const isBand = table.kind === 'ruled' && table.cells.length === 1 && table.cells[0]!.parts.length === 1;
  const kind = first.marker ? 'other' : kindOfHead(first.text);
  if (namesAudience(kind)) outline.closeForAudience(kind);
  if (first.bold && !first.marker && (isBand || kind === 'topic')) {
    outline.closeForHeading(
      { ...first, indent: table.left },
      weigh(reading, first, isBand && table.cells[0]!.fill !== undefined && !isCaption(first.text)),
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
    // A bold row at the foot of a table is a note to the table.
    if (heads.some((other) => other.hasBody) && head.kind === 'other' && !needsOrder(head.text)) continue;
    if (widthOf(cell) < reading.page.width * 0.35 && !namesAudience(head.kind) && head.kind !== 'topic')
      continue;
    const block = { ...firstBlockOf(cell.parts[0]!), text: head.text, indent: cell.left };
    const weight = weigh(reading, block, !isCaption(head.text));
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

/** Column heads that stand alone above the next table, fitted to its columns. */
function headsForNext(table: BlockTable, { heads }: TableEnd<Flow>, next: Part | undefined): Head[] {
  const row = heads.filter((head) => !head.hasBody && head.row.length > 1).pop()?.row;
  if (!row || !next || isBlock(next) || next.top - table.bottom > FURTHEST_HEADS) return [];
  return fitted(
    row,
    next,
    table.cells.slice(-row.length).map((cell) => boundsOf(cell.parts)),
  );
}

function enterSection(reading: Reading, flow: Flow): void {
  if (flow.section !== reading.section) Object.assign(flow, newFlow(reading, OPEN_SCOPE));
}

/** A title or a reference number above the body does not end the table that is about to go on. */
function isPageHead(reading: Reading, part: Part): boolean {
  if (!isBlock(part))
    return part.cells.every((cell) => cell.parts.every((inner) => isPageHead(reading, inner)));
  const isLoose =
    part.bottom < reading.page.height * 0.15 && !part.marker && part.text.length < 60 && !hasDose(part.text);
  return (
    reading.isTitle(part.text) ||
    (isLoose && kindOfHead(part.text) === 'other' && !startsMidSentence(part.text))
  );
}

/** Reads parts in order. `resumes` says that they are the first on a page and the flow began on an earlier one. */
export function readFlow(reading: Reading, flow: Flow, parts: Part[], resumes: boolean): Flow {
  const readCell = (cell: BlockCell, scope: Scope, earlier: Flow | null): Flow =>
    readFlow(reading, earlier ?? newFlow(reading, scope), cell.parts, !!earlier);
  let lent: Head[] = [];
  let atTop = resumes;

  const readTable = (table: BlockTable, next: Part | undefined): TableEnd<Flow> => {
    const carried =
      atTop && flow.table ? (goesOnFrom(flow.table, table) ? flow.table : refitted(flow.table, table)) : null;
    const isAside = table.floats && widthOf(table) < reading.page.width / 2;
    const placed = carried || isAside ? flow.outline.scope : scopeForTable(reading, flow, table);
    const outer = isAside ? audienceOnly(placed) : placed;
    const isChartBox =
      !!reading.chart && table.kind === 'ruled' && widthOf(table) < reading.page.width * 0.75;
    const scope = isChartBox ? scopeInChart(reading, outer, table) : outer;
    const from = carried && lent.length === 0 ? carried : { heads: lent, columns: [] };
    const end = new TableReader(reading, table, scope, from, readCell).read();
    enterSection(reading, flow);
    lent = headsForNext(table, end, next);
    const key = lent.length === 0 && levelKeyIn(table);
    if (key) reading.noteLevelKey(key, table);
    else if (!isChartBox && !isAside) openBands(reading, flow, table, end.heads);
    return end;
  };

  parts.forEach((part, at) => {
    reading.reach(firstBlockOf(part));
    enterSection(reading, flow);
    const hasHeads = lent.length > 0 || (atTop && !!flow.table);
    if (!isBlock(part) && !hasHeads && !reading.chart && isNewspaper(part, reading.page)) {
      readFlow(reading, flow, asOneColumn(part), atTop);
      atTop = false;
      return;
    }
    let end: TableEnd<Flow> | null = null;
    if (isBlock(part)) readBlock(reading, flow, part, parts[at + 1], atTop);
    else end = readTable(part, parts[at + 1]);
    if (atTop && at < parts.length - 1 && (lent.length > 0 || isPageHead(reading, part))) return;
    flow.table = end;
    atTop = false;
  });
  return flow;
}
