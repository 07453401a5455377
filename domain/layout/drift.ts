import type { Line, PageLayout } from './pageLayout';

/** In points. */
const WIDEST_GUTTER = 55;
const SAME_EDGE = 2;

/**
 * How far a page's text lies to the right of the one before, as it does on facing pages and in
 * scans. A running line suggests the distance, and the body's left edges must bear it out.
 */
export function driftBetween(before: PageLayout, after: PageLayout, running: Set<Line>): number {
  const earlier = before.lines.filter((line) => running.has(line));
  const drifts = after.lines.flatMap((line) => {
    const twin = running.has(line) && earlier.find((other) => other.text === line.text);
    const drift = twin ? Math.round(line.left - twin.left) : 0;
    return Math.abs(drift) > SAME_EDGE && Math.abs(drift) < WIDEST_GUTTER ? drift : [];
  });
  if (drifts.length === 0) return 0;
  const edgesOf = ({ lines }: PageLayout): number[] =>
    lines.flatMap((line) => (running.has(line) || line.wraps || line.centred ? [] : line.left));
  const [old, fresh] = [edgesOf(before), edgesOf(after)];
  const fit = (drift: number): number =>
    fresh.filter((edge) => old.some((other) => Math.abs(edge - drift - other) <= SAME_EDGE)).length;
  const best = [...new Set(drifts)].sort((a, b) => fit(b) - fit(a))[0]!;
  return fit(best) > Math.max(fit(0) * 1.5, fresh.length / 2) ? best : 0;
}
