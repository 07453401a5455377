import { firstBlockOf, isBlock, plainTextOf, type BlockCell, type BlockTable } from './blocks';
import { looksSame } from './colour';
import type { Colour } from './rawPage';
import { middleX, overlapX, widthOf, type Rect } from './rect';
import { REACH } from './walls';
import {
  hasDose,
  isCapitals,
  isCaption,
  kindOfHead,
  namesAudience,
  needsOrder,
  type HeadKind,
} from './wording';

/** A column head, or a band across a table. */
export interface Head extends Rect {
  text: string;
  kind: HeadKind;
  size: number;
  fill: Colour | undefined;
  /** The heads of its row, itself included. A band is alone. */
  row: Head[];
  /** It is in the table's first row of column heads, which lasts to the table's end. */
  isMain: boolean;
  hasBody: boolean;
}

const LONGEST_HEAD = 90;
const LONGEST_SHADED_HEAD = 170;
const STRENGTH = /[\d.]+ ?m?c?g ?\/ ?[\d.]* ?ml\b/i;
const COLUMN_NAME =
  /^(\S+ )?(drugs?|medications?|dos(e|es|age|ing)|routes?|indications?|age|weight|concentration|volume|notes?|comments?|max\w*|size|rate)\b[^\d]{0,16}$/i;

/** What columns are often divided by. Two of these in a first row are heads, even in plain type. */
const COLUMN_CASE =
  /^((un)?stable|mild|moderate|severe|initial|repeat|IV|IO|IM|IN|PO|[<>≤≥]? ?[\d.]+( ?[-–] ?[\d.]+)? ?(kg|lbs?))$/i;

export function rowsOf({ cells }: BlockTable): BlockCell[][] {
  const rows: BlockCell[][] = [];
  for (const cell of cells) {
    const row = rows[rows.length - 1];
    if (row && Math.abs(row[0]!.top - cell.top) <= REACH) row.push(cell);
    else rows.push([cell]);
  }
  return rows;
}

export const isBoldCell = (cell: BlockCell): boolean =>
  cell.parts.every((part) => isBlock(part) && part.bold);

function headText(cell: BlockCell): string | null {
  const text = cell.parts.length <= 3 ? plainTextOf(cell) : null;
  return text &&
    /[A-Za-z]|\d/.test(text.replace(STRENGTH, '')) &&
    text.length <=
      (cell.fill !== undefined && (isBoldCell(cell) || firstBlockOf(cell.parts[0]!).centred)
        ? LONGEST_SHADED_HEAD
        : LONGEST_HEAD) &&
    !hasDose(text.replace(STRENGTH, '')) &&
    !/[a-z]{3}\.$/.test(text.replace(/cont\.$/i, '')) &&
    !/^[^:]+: .*\d/.test(text)
    ? text
    : null;
}

const differ = (a: Colour | undefined, b: Colour | undefined): boolean =>
  a === undefined || b === undefined ? a !== b : !looksSame(a, b);

/** Whether a row labels what is below it. `opening` is true until the table has had a row of content. */
export function isHeadRow(row: BlockCell[], table: BlockTable, opening: boolean): boolean {
  const texts = row.map(headText);
  if (texts.includes(null)) return false;
  const [first] = row as [BlockCell];
  // A row head that reaches down from above makes this a row of content.
  if (
    !opening &&
    table.cells.some(
      (cell) =>
        cell.top < first.top - REACH && cell.bottom > first.top + REACH && cell.right < first.left + REACH,
    )
  )
    return false;
  const kinds = texts.map((text) => kindOfHead(text!));
  const isBare = texts.every((text) => !/: \S/.test(text!) || text!.length < 60);
  if (kinds.every(namesAudience) && isBare && (row.length === 1 || new Set(kinds).size === 1)) return true;
  // "Drug | Adult | Pediatric" is a row of heads however it is set.
  if (
    kinds.filter(namesAudience).length > 1 &&
    texts.every((text) => text!.length < 40 && !/: \S/.test(text!))
  )
    return true;
  if (table.kind === 'columns')
    return (
      row.every((cell) => cell.parts.length === 1 && isBoldCell(cell)) &&
      kinds.every((kind) => kind === 'topic')
    );

  const isShaded = (cell: BlockCell): boolean =>
    cell.fill !== undefined &&
    differ(
      cell.fill,
      table.cells.find((below) => below.top > cell.bottom - REACH && overlapX(below, cell) > REACH)?.fill,
    );
  if (row.length === 1) {
    const isAcross = widthOf(first) > widthOf(table) * 0.85;
    const isSetOff =
      isBoldCell(first) || isCapitals(texts[0]!) || kinds[0] === 'topic' || needsOrder(texts[0]!);
    const isTitle =
      opening &&
      !!firstBlockOf(first.parts[0]!).centred &&
      first.parts.length === 1 &&
      table.cells.length > 6;
    return isAcross
      ? isSetOff ||
          isTitle ||
          (isShaded(first) && (!!firstBlockOf(first.parts[0]!).centred || (opening && texts[0]!.length < 50)))
      : isSetOff && (opening || isShaded(first));
  }
  if (!opening)
    return (
      row.every((cell) => isBoldCell(cell) && isShaded(cell)) &&
      !texts.some((text) => /^[\d\W]+$/.test(text!))
    );
  if (texts.filter((text) => COLUMN_NAME.test(text!)).length > 1 && !texts.some((text) => /^\d/.test(text!)))
    return true;
  if (
    texts.every((text) => COLUMN_NAME.test(text!) || COLUMN_CASE.test(text!)) &&
    texts.filter((text) => COLUMN_CASE.test(text!)).length > 1
  )
    return true;
  const isTinted = (cell: BlockCell): boolean =>
    cell.fill !== undefined &&
    !/\d/.test(plainTextOf(cell)!) &&
    table.cells.some(
      (below) => below.top > cell.top && overlapX(below, cell) > REACH && below.fill === undefined,
    );
  return (
    row.every(
      (cell, at) => isBoldCell(cell) || isShaded(cell) || isTinted(cell) || COLUMN_NAME.test(texts[at]!),
    ) && !texts[0]!.endsWith(':')
  );
}

export function headsOf(cells: BlockCell[], isMain: boolean): Head[] {
  const row: Head[] = [];
  for (const cell of cells) {
    const { left, top, right, bottom, fill } = cell;
    const text = plainTextOf(cell) ?? firstBlockOf(cell.parts[0]!).text;
    row.push({
      left,
      top,
      right,
      bottom,
      text,
      kind: kindOfHead(text),
      size: firstBlockOf(cell.parts[0]!).size,
      fill,
      row,
      isMain,
      hasBody: false,
    });
  }
  return row;
}

const isBand = (head: Head): boolean => head.row.length === 1;

function ends(old: Head, head: Head, replacesSubBand: boolean): boolean {
  if (old.kind === head.kind && namesAudience(old.kind)) return true;
  if (!old.hasBody || old.size > head.size + 0.9) return false;
  if (old.isMain)
    return (
      !isBand(head) && (head.kind === 'topic' || (!namesAudience(old.kind) && !namesAudience(head.kind)))
    );
  if (!namesAudience(old.kind)) return !isBand(old) || isBand(head);
  if (namesAudience(head.kind) || isBand(old) !== isBand(head) || isCaption(head.text)) return false;
  return head.kind === 'topic' || (!replacesSubBand && (head.fill !== undefined || old.fill === undefined));
}

/** The heads in force once a new row of them is read. */
export function withHeadRow(heads: Head[], row: Head[]): Head[] {
  let kept = heads;
  for (const head of row) {
    const above = kept.filter((old) => overlapX(old, head) > REACH * 2);
    const twin = above.find(
      (old) =>
        !namesAudience(old.kind) &&
        !old.isMain &&
        old.hasBody &&
        head.fill !== undefined &&
        !differ(old.fill, head.fill),
    );
    const first = above.findIndex(
      (old, at) => old === twin || ends(old, head, !!twin && above.indexOf(twin) > at),
    );
    // What stood under an ended head ends with it, but column heads outlast bands, and a band just opened stays.
    const ended =
      first < 0
        ? []
        : above
            .slice(first)
            .filter((old, at) => at === 0 || (!old.isMain && old.hasBody) || ends(old, head, false));
    kept = kept.filter((old) => !ended.includes(old));
  }
  return [...kept, ...row];
}

/** A head governs a cell under it, unless the cell's row is divided some other way. */
export function governs(head: Head, cell: Rect, row: Rect[]): boolean {
  if (overlapX(head, cell) < widthOf(cell) * 0.7) return false;
  if (isBand(head)) return true;
  const straddles = (other: Rect): boolean =>
    head.row.filter((peer) => overlapX(peer, other) > Math.min(widthOf(peer), widthOf(other)) * 0.3).length >
    1;
  return (
    !straddles(cell) &&
    (!namesAudience(head.kind) || !row.some((other) => overlapX(head, other) > REACH * 2 && straddles(other)))
  );
}

/** "Stable" over two columns that its first row, "QRS: narrow | wide", tells apart. Those cells head their columns. */
export function subheadsIn(row: BlockCell[], heads: Head[], table: BlockTable): Head[] {
  const columns = heads.filter((head) => head.row.length > 1);
  // Only a table with a blank corner has a case in each column.
  if (columns.some((head) => head.left < table.left + REACH)) return [];
  return columns.flatMap((head) => {
    if (head.hasBody || head.kind !== 'other' || COLUMN_NAME.test(head.text)) return [];
    const under = row.filter((cell) => governs(head, cell, row));
    const texts = under.map(({ parts }) => (parts.length === 1 && isBlock(parts[0]!) ? parts[0].text : ''));

    const tellsApart =
      under.length > 1 &&
      new Set(texts).size === texts.length &&
      texts.every((text) => /^[A-Za-z]{3}/.test(text) && text.length < 30 && !hasDose(text));
    return tellsApart ? headsOf(under, false) : [];
  });
}

/** Heads that are printed above a table and not in it take the width of the columns under them. */
export function fitted(heads: Head[], table: BlockTable, middles: Rect[]): Head[] {
  const [firstRow = []] = rowsOf(table);
  const columns = middles.map((text) =>
    firstRow.find((cell) => cell.left < middleX(text) && cell.right > middleX(text)),
  );
  if (columns.includes(undefined) || new Set(columns).size < columns.length) return [];
  heads.forEach((head, at) => Object.assign(head, { left: columns[at]!.left, right: columns[at]!.right }));
  return heads;
}
