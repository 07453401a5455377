import { PDFDocument, rgb, StandardFonts, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { buildPassages, type SectionStart } from '@/domain/layout/buildPassages';
import { layOutPage } from '@/domain/layout/layOutPage';
import { openBytes } from '@/tests/support/openBytes';

interface Type {
  size?: number;
  font?: 'regular' | 'bold' | 'symbol';
  colour?: number;
  underline?: boolean;
  /** `x` is then the middle of the text. */
  centre?: boolean;
}

const HEIGHT = 792;
export const BOLD = { font: 'bold' } as const;
const colourOf = (hex: number) => rgb((hex >> 16) / 255, ((hex >> 8) & 255) / 255, (hex & 255) / 255);

/** A letter page to write on, measured from its top left corner. */
export class Sheet {
  constructor(
    readonly page: PDFPage,
    readonly fonts: Record<'regular' | 'bold' | 'symbol', PDFFont>,
  ) {}

  /** Returns where the text ends. */
  text(
    x: number,
    y: number,
    text: string,
    { size = 11, font = 'regular', colour = 0, underline, centre }: Type = {},
  ) {
    const width = [...text].reduce(
      (sum, letter) => sum + this.fonts[font].widthOfTextAtSize(letter, size),
      0,
    );
    const left = centre ? x - width / 2 : x;
    this.page.drawText(text, {
      x: left,
      y: HEIGHT - y,
      size,
      font: this.fonts[font],
      color: colourOf(colour),
    });
    if (underline) this.line(left, y + 1.5, left + width, y + 1.5);
    return left + width;
  }

  /** Lines 14 points apart. Two leading spaces indent, "# " is bold, and a list marker hangs. */
  lines(x: number, y: number, lines: string[]) {
    lines.forEach((line, at) => {
      const [, indent = '', bold, marker, text = ''] = /^( *)(# )?(?:(•|o|\d+\.|[a-z]\.) )?(.*)$/.exec(line)!;
      const left = x + indent.length * 9;
      if (marker) this.text(left, y + at * 14, marker);
      if (text) this.text(left + (marker ? 18 : 0), y + at * 14, text, bold ? BOLD : {});
    });
  }

  line(x1: number, y1: number, x2: number, y2: number) {
    this.page.drawLine({ start: { x: x1, y: HEIGHT - y1 }, end: { x: x2, y: HEIGHT - y2 }, thickness: 0.6 });
  }

  box(left: number, top: number, right: number, bottom: number, fill?: number, outlined = true) {
    this.page.drawRectangle({
      x: left,
      y: HEIGHT - bottom,
      width: right - left,
      height: bottom - top,
      ...(fill !== undefined && { color: colourOf(fill) }),
      ...(outlined && { borderColor: rgb(0, 0, 0), borderWidth: 0.6 }),
    });
  }

  /** A ruled row between `edges`. Returns its foot. */
  row(edges: number[], top: number, cells: string[][], fill?: number) {
    const bottom = top + Math.max(...cells.map((lines) => lines.length)) * 14 + 8;
    cells.forEach((lines, at) => {
      this.box(edges[at]!, top, edges[at + 1]!, bottom, fill);
      this.lines(edges[at]! + 6, top + 15, lines);
    });
    return bottom;
  }

  arrowDown(x: number, from: number, to: number) {
    this.line(x, from, x, to - 6);
    this.page.drawSvgPath(`M ${x - 4} ${to - 7} L ${x + 4} ${to - 7} L ${x} ${to} Z`, {
      x: 0,
      y: HEIGHT,
      color: rgb(0, 0, 0),
    });
  }

  async picture(left: number, top: number, width: number, height: number) {
    const dot =
      'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';
    this.page.drawImage(await this.page.doc.embedPng(dot), {
      x: left,
      y: HEIGHT - top - height,
      width,
      height,
    });
  }
}

export type Draw = (sheet: Sheet) => unknown;

export async function documentOf(...pages: Draw[]) {
  const document = await PDFDocument.create();
  const fonts = {
    regular: await document.embedFont(StandardFonts.Helvetica),
    bold: await document.embedFont(StandardFonts.HelveticaBold),
    symbol: await document.embedFont(StandardFonts.Symbol),
  };
  for (const draw of pages) await draw(new Sheet(document.addPage([612, HEIGHT]), fonts));
  return document;
}

export async function rawPagesOf(...pages: Draw[]) {
  const pdf = await openBytes(await (await documentOf(...pages)).save());
  const raw = pages.map((_, at) => pdf.extractPage(at + 1));
  pdf.close();
  return raw;
}

export async function read(pages: Draw | Draw[], starts: SectionStart[] = []) {
  const raw = await rawPagesOf(...[pages].flat());
  // Pages are stored as JSON between the two steps.
  const passages = buildPassages(JSON.parse(JSON.stringify(raw.map(layOutPage))), starts);
  const find = (text: string) => {
    const found = passages.filter((passage) => passage.text.includes(text));
    if (found.length !== 1)
      throw new Error(`${found.length} passages hold "${text}" in:\n${texts.join('\n')}`);
    return found[0]!;
  };
  const texts = passages.map((passage) => passage.text);
  const parentOf = (text: string) => passages[find(text).parent ?? -1]?.text ?? null;
  return { passages, texts, find, parentOf };
}
