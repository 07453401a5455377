import type { Colour, RawPage } from './rawPage';
import type { Rect } from './rect';

/** One printed line within one cell or column. Flags are left out when false, to keep stored pages small. */
export interface Line extends Rect {
  /** Without its list marker. */
  text: string;
  /** The size of most of its characters. */
  size: number;
  /** Nearly all of it is bold. */
  bold?: true;
  underlined?: true;
  /** As printed: "•", "3.", "(b)", "☐". */
  marker?: string;
  /** Where the text starts after a marker. */
  textLeft?: number;
  /** It opens in bold and goes on in regular type. */
  boldLead?: true;
  centred?: true;
  /** It is the wrapped rest of the line before it. */
  wraps?: true;
  /** Some of it is in a colour other than black, grey or white. */
  coloured?: true;
  /** A small picture or badge stands beside it. */
  icon?: true;
  sideways?: true;
  doubtful?: true;
  garbled?: true;
}

/** An index into the page's lines, or a table. */
export type Item = number | Table;

export interface Cell extends Rect {
  items: Item[];
  fill?: Colour;
}

/** Cells that touch, in reading order. A lone box is a table of one cell. */
export interface Table extends Rect {
  cells: Cell[];
  /** `ruled` is drawn. The others are set by white space: `columns` read downward and `rows` across. */
  kind: 'ruled' | 'columns' | 'rows';
  /** An arrow or a connecting line touches it. */
  linked?: true;
  /** It stands beside the text, and so has no certain place in it. */
  floats?: true;
}

/** One page, laid out with no knowledge of the others. Plain JSON. */
export interface PageLayout extends Pick<
  RawPage,
  'pageNumber' | 'source' | 'width' | 'height' | 'turn' | 'bookmarks' | 'info'
> {
  /** In reading order, running headers and footers included. */
  lines: Line[];
  body: Item[];
}

export const printedText = (line: Line): string => (line.marker ? `${line.marker} ${line.text}` : line.text);

/** The size in which most of the characters are set. */
export function commonestSize(lines: Line[]): number {
  const characters = new Map<number, number>();
  for (const { size, text } of lines) {
    // Whole numbers are much quicker keys than fractions.
    const tenths = Math.round(size * 10);
    characters.set(tenths, (characters.get(tenths) ?? 0) + text.length);
  }
  return ([...characters].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 100) / 10;
}
