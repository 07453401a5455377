import { groupIntoTables, nestInBoxes, type Box } from './boxes';
import { drawnMarkers, findConnectors, markIcons } from './drawnMarks';
import { findRuns, findStrips, isSpan, type Piece } from './gutters';
import { setLine, type SetLine } from './lines';
import { cutAtGutters } from './openTables';
import type { Item, Line, PageLayout, Table } from './pageLayout';
import type { RawPage, RawWord } from './rawPage';
import { boundsOf, contains, overlapX, overlapY, rounded, tenths, widthOf, type Rect } from './rect';
import { findSpans, sharesLine, withMarkersAttached, type Span } from './spans';
import { readStrokes } from './strokes';
import { findFills, findWalls, wallsOfRules } from './walls';
import { markWrapping, type Measure } from './wrapping';

interface Ruled extends Rect {
  boxes: Box[];
}

interface Setting {
  lines: Line[];
  underlined: Set<RawWord>;
  /** Arrowheads and the lines that lead to them. */
  connectors: Rect[];
  style: Pick<Measure, 'tagsHoldParagraphs' | 'scanned'>;
}

type Room = Pick<Measure, 'left' | 'right' | 'bordered'>;

/** Spans of one strip, as lines from the top. Tall type can chain several lines into one strip. */
function intoLines(spans: Span[], tables: Rect[]): Span[][] {
  const isParted = (a: Span, b: Span): boolean => tables.length > 0 && overlapX(a, b) < -a.size * 4;
  const lines: Span[][] = [];
  for (const span of spans) {
    const line = span.words[0]!.sideways
      ? undefined
      : lines.find(
          ([first]) => !first!.words[0]!.sideways && sharesLine(first!, span) && !isParted(first!, span),
        );
    if (line) line.push(span);
    else lines.push([span]);
  }
  return lines.sort((a, b) => a[0]!.top - b[0]!.top);
}

function ruledTable({ boxes, ...bounds }: Ruled, setting: Setting): Table {
  const cells = boxes.map((box) => ({
    ...rounded(box),
    ...(box.fill !== undefined && { fill: box.fill }),
    items: arrangeBox(box, { left: box.left, right: box.right, bordered: true }, setting),
  }));
  const table: Table = { ...rounded(bounds), kind: 'ruled', cells };
  const touches = (mark: Rect): boolean =>
    overlapX(mark, bounds) > -5 &&
    overlapY(mark, bounds) > -5 &&
    !contains(bounds, mark, 2) &&
    !contains(mark, bounds, 2);
  if (cells.length <= 8 && setting.connectors.some(touches)) table.linked = true;
  return table;
}

function arrange(pieces: Piece<Ruled>[], room: Room, setting: Setting): Item[] {
  const items: Item[] = [];
  const set: SetLine[] = [];
  const add = (side: Piece<Ruled>[], floats = side.some(isSpan)): void => {
    const tables = side.filter((piece): piece is Ruled => !isSpan(piece));
    for (const table of tables) items.push({ ...ruledTable(table, setting), ...(floats && { floats }) });
    for (const spans of intoLines(side.filter(isSpan), tables)) {
      const line = setLine(spans, setting.underlined);
      items.push(setting.lines.push(line.line) - 1);
      set.push(line);
    }
  };

  for (const run of findRuns(findStrips(pieces))) {
    const { across, cells } = run.gutters.length > 0 ? cutAtGutters(run) : { across: false, cells: [] };
    const [first, ...others] = cells;
    if (!first || others.length === 0) {
      for (const strip of run.strips)
        add(
          strip.pieces.filter(isSpan).length < strip.pieces.length
            ? strip.pieces.sort((a, b) => a.top - b.top)
            : strip.pieces,
        );
    } else if (first.pieces.every(isSpan) && others.every((cell) => !cell.pieces.some(isSpan))) {
      // A box that floats beside running text does not make that text a column.
      for (const cell of others) add(cell.pieces, true);
      for (const strip of findStrips<Ruled>(first.pieces)) add(strip.pieces);
    } else {
      items.push({
        ...rounded(boundsOf(cells)),
        kind: across ? 'rows' : 'columns',
        cells: cells.map((cell) => {
          const right =
            cell.right < boundsOf(run.strips).right ? cell.right - 6 : Math.max(cell.right, room.right);
          return {
            ...rounded(cell),
            items: arrange(cell.pieces, { left: cell.left, right, bordered: false }, setting),
          };
        }),
      });
    }
  }
  if (set.length > 0) markWrapping(set, { ...room, ...setting.style });
  return items;
}

function arrangeBox(box: Box, room: Room, setting: Setting): Item[] {
  const tables = groupIntoTables(box.boxes).map((boxes) => ({ ...boundsOf(boxes), boxes }));
  return arrange([...withMarkersAttached(box.spans), ...tables], room, setting);
}

/** Some writers tag each line on its own, and then a change of tag says nothing. */
function tagsHoldParagraphs(words: RawWord[]): boolean {
  return words.some((word, at) => {
    const before = words[at - 1];
    return (
      !!before &&
      (word.tag ?? -1) >= 0 &&
      word.tag === before.tag &&
      word.baseline > before.baseline + word.size * 0.8
    );
  });
}

export function layOutPage(raw: RawPage): PageLayout {
  const { pageNumber, source, width, height, turn, bookmarks, info } = raw;
  const { words, underlined, ruled } = readStrokes(raw.words, wallsOfRules(raw.rules));
  const markers = drawnMarkers(raw, words);
  const shapes = raw.shapes.filter((shape) => !markers.some((marker) => contains(marker, shape, 4)));
  const fills = findFills(shapes, words);
  const walls = findWalls(ruled, shapes, fills);
  const spans = findSpans([...words, ...markers], walls.upright);
  const page = nestInBoxes(spans, walls, fills, { left: 0, top: 0, right: width, bottom: height });

  const setting: Setting = {
    lines: [],
    underlined,
    connectors: findConnectors(raw),
    style: { tagsHoldParagraphs: tagsHoldParagraphs(words), scanned: source === 'OCR' },
  };
  // A logo or a footer may stand outside the margin of the text.
  const long = page.spans.filter((span) => widthOf(span) > width / 2);
  const margin = Math.min(boundsOf(long.length > 0 ? long : page.spans).left, width / 6);
  const body = arrangeBox(page, { left: margin, right: width - margin, bordered: false }, setting);
  markIcons(raw.pictures, setting.lines);
  return {
    pageNumber,
    source,
    width: tenths(width),
    height: tenths(height),
    turn,
    bookmarks,
    ...(info && { info }),
    lines: setting.lines,
    body,
  };
}
