import type { Colour } from './rawPage';
import { areaOf, contains, holdsMiddleOf, middleX, middleY, overlapX, overlapY, type Rect } from './rect';
import type { Span } from './spans';
import { REACH, type Fill, type Wall, type Walls } from './walls';

/** An area closed on all four sides, or the page itself. */
export interface Box extends Rect {
  sides: Wall[];
  spans: Span[];
  boxes: Box[];
  fill?: Colour;
}

/** How many walls to look past on each side, for text that stands next to a box and not in it. */
const WALLS_TRIED = 4;
/** Double borders and spaced cells leave this much between neighbours. */
const CELL_SPACING = 4.5;
const TALLEST_EMPTY_ROW = 60;

const boxAt = ({ left, top, right, bottom }: Rect, sides: Wall[]): Box => ({
  left,
  top,
  right,
  bottom,
  sides,
  spans: [],
  boxes: [],
  fill: undefined,
});

function enclosure(span: Span, { level, upright }: Walls): Omit<Box, 'spans' | 'boxes'> | null {
  const x = middleX(span);
  const y = middleY(span);
  const beside = upright.filter((wall) => wall.from < y && wall.to > y);
  const lefts = beside.filter((wall) => wall.at < x).reverse();
  const rights = beside.filter((wall) => wall.at >= x);
  for (let skipped = 0; skipped <= WALLS_TRIED * 2; skipped++) {
    for (let onLeft = 0; onLeft <= skipped; onLeft++) {
      const left = lefts[onLeft];
      const right = rights[skipped - onLeft];
      if (!left || !right) continue;
      const highest = Math.max(left.from, right.from) - REACH;
      const lowest = Math.min(left.to, right.to) + REACH;
      let above: Wall | undefined;
      let below: Wall | undefined;
      for (const wall of level) {
        if (wall.at > lowest) break;
        if (wall.at < highest || wall.from > left.at + REACH || wall.to < right.at - REACH) continue;
        if (wall.at < y) above = wall;
        else {
          below = wall;
          break;
        }
      }
      // A table that breaks over a page may be open where both its sides stop.
      const top = above?.at ?? (Math.abs(left.from - right.from) < REACH ? left.from : null);
      const bottom = below?.at ?? (Math.abs(left.to - right.to) < REACH ? left.to : null);
      if (top === null || bottom === null) continue;
      const sides = [left, right, above, below].filter((wall) => wall !== undefined);
      return { left: left.at, top, right: right.at, bottom, sides };
    }
  }
  return null;
}

/** Puts each span in the smallest box around it, and each box in the smallest box around that. */
export function nestInBoxes(spans: Span[], walls: Walls, fills: Fill[], sheet: Rect): Box {
  const page: Box = boxAt(sheet, []);
  const found = new Map<string, Box>();
  for (const span of spans) {
    const around = walls.upright.length > 1 ? enclosure(span, walls) : null;
    if (!around) {
      page.spans.push(span);
      continue;
    }
    const key = `${around.left | 0} ${around.top | 0} ${around.right | 0} ${around.bottom | 0}`;
    const box = found.get(key) ?? boxAt(around, around.sides);
    box.spans.push(span);
    found.set(key, box);
  }
  const boxes = [...found.values()].sort((a, b) => areaOf(a) - areaOf(b));
  const topmostFirst = [...fills].reverse();
  for (const box of boxes) {
    let parent = page;
    for (let at = boxes.length - 1; areaOf(boxes[at]!) > areaOf(box); at--) {
      if (contains(boxes[at]!, box, REACH / 2)) parent = boxes[at]!;
    }
    parent.boxes.push(box);
    box.fill = topmostFirst.find(
      (fill) => holdsMiddleOf(fill, box) && areaOf(fill) > areaOf(box) * 0.6,
    )?.colour;
  }
  return page;
}

function adjoin(a: Box, b: Box): boolean {
  const across = overlapX(a, b);
  const down = overlapY(a, b);
  if (Math.min(across, down) > -CELL_SPACING && Math.max(across, down) > CELL_SPACING) return true;
  // Empty cells may lie between them.
  return down > -TALLEST_EMPTY_ROW && a.sides.some((side) => b.sides.includes(side));
}

/** Boxes that share borders, each group in reading order. */
export function groupIntoTables(boxes: Box[]): Box[][] {
  const tableOf = new Map<Box, Box[]>();
  let inReach: Box[] = [];
  for (const box of [...boxes].sort((a, b) => a.top - b.top)) {
    inReach = inReach.filter((above) => above.bottom > box.top - TALLEST_EMPTY_ROW);
    let table = [box];
    tableOf.set(box, table);
    for (const other of inReach) {
      const theirs = tableOf.get(other)!;
      if (theirs === table || !adjoin(box, other)) continue;
      for (const cell of table) {
        theirs.push(cell);
        tableOf.set(cell, theirs);
      }
      table = theirs;
    }
    inReach.push(box);
  }
  return [...new Set(tableOf.values())].map((table) =>
    table.sort((a, b) => (Math.abs(a.top - b.top) > REACH ? a.top - b.top : a.left - b.left)),
  );
}
