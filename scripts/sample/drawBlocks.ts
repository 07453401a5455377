import type { Block, FlowStep, Outline } from './content/model';
import { INK, PAGE, type Pen, type Style } from './pen';

const BODY: Style = { size: 11.5 };
const LEADING = 15.5;
const PADDING = 8;
const BAND_HEIGHT = 20;
const LEVEL_FILLS: Record<string, typeof INK.mist> = { EMT: INK.mist, AEMT: INK.amber, Paramedic: INK.blush };

interface Typeset {
  height: number;
  draw(x: number, top: number): void;
}

function typeset(pen: Pen, outline: Outline, width: number, style = BODY): Typeset {
  const lines = outline.split('\n');
  const runs: { text: string; x: number; top: number }[] = [];
  let top = 0;
  lines.forEach((line) => {
    const [, mark, words = ''] = /^\s*(?:(--?|\d+\.) )?(.*)$/.exec(line) ?? [];
    const nested = mark === '--';
    const markAt = nested ? 18 : 0;
    const textAt = markAt + (!mark ? 0 : mark.startsWith('-') ? 13 : 18);
    if (mark) runs.push({ text: nested ? '–' : mark === '-' ? '•' : mark, x: markAt, top });
    for (const text of pen.wrap(words, width - textAt, style)) {
      runs.push({ text, x: textAt, top });
      top += LEADING;
    }
    top += 4;
  });
  return {
    height: top - 7,
    draw: (x, y) => runs.forEach((run) => pen.write(run.text, x + run.x, y + run.top, style)),
  };
}

function drawRow(
  pen: Pen,
  top: number,
  cells: Outline[],
  shares: number[],
  styleOf: (column: number) => Style,
  fill?: typeof INK.mist,
): number {
  const total = shares.reduce((sum, share) => sum + share);
  const widths = shares.map((share) => (PAGE.inner * share) / total);
  const set = cells.map((cell, column) => typeset(pen, cell, widths[column]! - 2 * PADDING, styleOf(column)));
  const height = Math.max(...set.map((cell) => cell.height)) + 2 * PADDING;
  let x = PAGE.left;
  set.forEach((cell, column) => {
    pen.box({ x, top, width: widths[column]!, height }, fill, INK.rule);
    cell.draw(x + PADDING, top + PADDING);
    x += widths[column]!;
  });
  return top + height;
}

const drawHeads = (pen: Pen, top: number, heads: string[], shares: number[]) =>
  drawRow(pen, top, heads, shares, () => ({ ...BODY, bold: true, color: INK.white }), INK.navy);

function drawFlowchart(pen: Pen, top: number, steps: FlowStep[]): number {
  const [width, sideWidth, gap] = [300, 156, 28];
  const [centre, sideX] = [PAGE.left + width / 2, PAGE.left + PAGE.inner - sideWidth];
  const label: Style = { size: 9, bold: true };
  steps.forEach((step, index) => {
    const set = typeset(pen, step.text, width - 2 * PADDING, { ...BODY, bold: !!step.otherwise });
    const height = set.height + 3 * PADDING;
    pen.box({ x: PAGE.left, top, width, height }, step.otherwise ? INK.amber : INK.mist, INK.navy);
    set.draw(PAGE.left + PADDING, top + 1.5 * PADDING);
    if (step.otherwise) {
      const side = typeset(pen, step.otherwise, sideWidth - 2 * PADDING);
      const [middle, sideHeight] = [top + height / 2, side.height + 2 * PADDING];
      pen.line(PAGE.left + width, middle, sideX, middle, INK.navy);
      pen.shape('M0 0 L-7 -4 L-7 4 Z', sideX, middle, INK.navy);
      pen.write('No', PAGE.left + width + 20, middle - 12, label);
      pen.box(
        { x: sideX, top: middle - sideHeight / 2, width: sideWidth, height: sideHeight },
        INK.mist,
        INK.navy,
      );
      side.draw(sideX + PADDING, middle - side.height / 2);
      pen.write('Yes', centre + 8, top + height + 8, label);
    }
    top += height;
    if (index === steps.length - 1) return;
    pen.line(centre, top, centre, top + gap, INK.navy);
    pen.shape('M0 0 L-4 -7 L4 -7 Z', centre, (top += gap), INK.navy);
  });
  return top;
}

/** Returns where the block ends. */
export function drawBlock(pen: Pen, top: number, block: Block): number {
  switch (block.kind) {
    case 'text': {
      pen.write(block.heading, PAGE.left, top, { size: 13, bold: true, color: INK.navy });
      const body = typeset(pen, block.body, PAGE.inner);
      body.draw(PAGE.left, top + 20);
      return top + 20 + body.height;
    }
    case 'warning': {
      const body = typeset(pen, block.body, PAGE.inner - 2 * PADDING);
      const height = body.height + 20 + 2 * PADDING;
      pen.box({ x: PAGE.left, top, width: PAGE.inner, height }, INK.blush, INK.red);
      pen.write(block.heading, PAGE.left + PADDING, top + PADDING, { size: 13, bold: true, color: INK.red });
      body.draw(PAGE.left + PADDING, top + PADDING + 20);
      return top + height;
    }
    case 'bands':
      if (block.heads.length) top = drawHeads(pen, top, block.heads, [1, 1]);
      for (const { level, cells } of block.bands) {
        pen.box({ x: PAGE.left, top, width: PAGE.inner, height: BAND_HEIGHT }, LEVEL_FILLS[level], INK.rule);
        pen.writeCentred(level, PAGE.width / 2, top + 5, { size: 12, bold: true });
        top = drawRow(
          pen,
          top + BAND_HEIGHT,
          cells,
          cells.map(() => 1),
          () => BODY,
        );
      }
      return top;
    case 'table':
      top = drawHeads(pen, top, block.heads, block.shares);
      for (const row of block.rows)
        top = drawRow(pen, top, row, block.shares, (column) => ({ size: 10, bold: column === 0 }));
      return top;
    case 'flowchart':
      return drawFlowchart(pen, top, block.steps);
  }
}
