import {
  rgb,
  StandardFonts,
  type Color,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

export const PAGE = { width: 612, height: 792, left: 48, inner: 516, bottom: 730 };

export const INK = {
  text: rgb(0.11, 0.12, 0.14),
  quiet: rgb(0.35, 0.38, 0.42),
  rule: rgb(0.62, 0.66, 0.7),
  white: rgb(1, 1, 1),
  navy: rgb(0.08, 0.22, 0.36),
  mist: rgb(0.91, 0.94, 0.97),
  amber: rgb(1, 0.95, 0.8),
  red: rgb(0.66, 0.11, 0.11),
  blush: rgb(0.99, 0.94, 0.93),
};

export interface Style {
  size: number;
  bold?: boolean;
  color?: Color;
}

export interface Box {
  x: number;
  top: number;
  width: number;
  height: number;
}

export type Fonts = Record<'regular' | 'bold' | 'symbol', PDFFont>;

export function embedFonts(document: PDFDocument): Fonts {
  return {
    regular: document.embedStandardFont(StandardFonts.Helvetica),
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
    symbol: document.embedStandardFont(StandardFonts.Symbol),
  };
}

/** Draws on one page, measuring down from its top edge. */
export class Pen {
  constructor(
    readonly page: PDFPage,
    private readonly fonts: Fonts,
  ) {}

  /** Helvetica has no ≥ or ≤, so they come from the Symbol font, as they do in many real files. */
  private fontFor(text: string, style: Style): PDFFont {
    if (text === '≥' || text === '≤') return this.fonts.symbol;
    return style.bold ? this.fonts.bold : this.fonts.regular;
  }

  /** By the character, because pdf-lib kerns a string when it measures it but not when it draws it. */
  widthOf(text: string, style: Style): number {
    let width = 0;
    for (const character of text)
      width += this.fontFor(character, style).widthOfTextAtSize(character, style.size);
    return width;
  }

  wrap(text: string, width: number, style: Style): string[] {
    const lines: string[] = [];
    // A figure stays on the line of its unit.
    for (const word of text.split(/(?<!\d) /)) {
      const longer = `${lines.at(-1)} ${word}`;
      if (lines.length && this.widthOf(longer, style) <= width) lines[lines.length - 1] = longer;
      else lines.push(word);
    }
    return lines;
  }

  write(text: string, x: number, top: number, style: Style): void {
    const y = PAGE.height - top - style.size * 0.8;
    for (const run of text.split(/([≥≤])/).filter(Boolean)) {
      const font = this.fontFor(run, style);
      if (font !== this.currentFont) this.page.setFont((this.currentFont = font));
      this.page.drawText(run, { x, y, size: style.size, color: style.color ?? INK.text });
      x += this.widthOf(run, style);
    }
  }
  private currentFont?: PDFFont;

  writeCentred(text: string, centre: number, top: number, style: Style): void {
    this.write(text, centre - this.widthOf(text, style) / 2, top, style);
  }

  writeRight(text: string, right: number, top: number, style: Style): void {
    this.write(text, right - this.widthOf(text, style), top, style);
  }

  box({ x, top, width, height }: Box, fill?: Color, border?: Color): void {
    const y = PAGE.height - top - height;
    this.page.drawRectangle({
      x,
      y,
      width,
      height,
      color: fill,
      borderColor: border,
      borderWidth: border ? 0.7 : 0,
    });
  }

  line(x1: number, top1: number, x2: number, top2: number, color = INK.rule): void {
    const [start, end] = [
      { x: x1, y: PAGE.height - top1 },
      { x: x2, y: PAGE.height - top2 },
    ];
    this.page.drawLine({ start, end, color, thickness: 0.8 });
  }

  /** An SVG path, with its origin at the given point. */
  shape(path: string, x: number, top: number, color: Color): void {
    this.page.drawSvgPath(path, { x, y: PAGE.height - top, color });
  }
}
