import type { Category } from '@/domain/protocol/model';

/** One item to a line. "- " starts a bullet, "-- " a nested bullet and "1. " a step. */
export type Outline = string;

export interface FlowStep {
  text: Outline;
  /** A decision: "No" leads to this box at the side, and "Yes" to the next step. */
  otherwise?: Outline;
}

export type Block =
  | { kind: 'text'; heading: string; body: Outline }
  | { kind: 'warning'; heading: string; body: Outline }
  | { kind: 'bands'; heads: string[]; bands: { level: string; cells: Outline[] }[] }
  | { kind: 'table'; heads: string[]; shares: number[]; rows: Outline[][] }
  | { kind: 'flowchart'; steps: FlowStep[] };

export interface SampleSection {
  title: string;
  category: Category;
  /** Printed above the title. */
  chapter: string;
  pages: Block[][];
}

export const text = (heading: string, body: Outline): Block => ({ kind: 'text', heading, body });
export const warning = (heading: string, body: Outline): Block => ({ kind: 'warning', heading, body });

/** Adult and pediatric columns, crossed by one band for each provider level. */
export const byAge = (bands: Record<string, [Outline, Outline]>): Block => ({
  kind: 'bands',
  heads: ['Adult', 'Pediatric'],
  bands: Object.entries(bands).map(([level, cells]) => ({ level, cells })),
});

export const byLevel = (bands: Record<string, Outline>): Block => ({
  kind: 'bands',
  heads: [],
  bands: Object.entries(bands).map(([level, cell]) => ({ level, cells: [cell] })),
});

export const table = (heads: string[], shares: number[], rows: Outline[][]): Block => ({
  kind: 'table',
  heads,
  shares,
  rows,
});

export const inChapter =
  (chapter: string, category: Category) =>
  (title: string, ...pages: Block[][]): SampleSection => ({ title, category, chapter, pages });
