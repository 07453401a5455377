import type { Rect } from '@/domain/layout/rect';

export type Matrix = readonly [number, number, number, number, number, number];
export type Turn = 0 | 1 | 2 | 3;

/** A rectangle as PDF has it, with y growing upward. */
export interface PdfBox {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** Takes PDF coordinates to those of the page turned clockwise by `turn`, from its top left corner. */
export function frameOf(box: PdfBox, turn: Turn): Matrix {
  if (turn === 0) return [1, 0, 0, -1, -box.left, box.top];
  if (turn === 1) return [0, 1, 1, 0, -box.bottom, -box.left];
  if (turn === 2) return [-1, 0, 0, 1, box.right, -box.bottom];
  return [0, -1, -1, 0, box.top, box.right];
}

export const xOf = (m: Matrix, x: number, y: number): number => m[0] * x + m[2] * y + m[4];
export const yOf = (m: Matrix, x: number, y: number): number => m[1] * x + m[3] * y + m[5];

/** `first`, and then `second`. */
export function chain(first: Matrix, second: Matrix): Matrix {
  return [
    first[0] * second[0] + first[1] * second[2],
    first[0] * second[1] + first[1] * second[3],
    first[2] * second[0] + first[3] * second[2],
    first[2] * second[1] + first[3] * second[3],
    xOf(second, first[4], first[5]),
    yOf(second, first[4], first[5]),
  ];
}

/** The rectangle between two opposite corners. */
export function rectThrough(m: Matrix, x1: number, y1: number, x2: number, y2: number): Rect {
  const ax = xOf(m, x1, y1);
  const ay = yOf(m, x1, y1);
  const bx = xOf(m, x2, y2);
  const by = yOf(m, x2, y2);
  return { left: Math.min(ax, bx), top: Math.min(ay, by), right: Math.max(ax, bx), bottom: Math.max(ay, by) };
}
