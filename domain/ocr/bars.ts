import type { Rect } from '@/domain/layout/rect';
import type { Picture } from './picture';

/** Light enough to take in grey table borders and mid-toned fills. */
export const NOT_PAPER = 195;

/** One unbroken stretch of ink, on row or column `line`. */
export interface Run {
  line: number;
  from: number;
  to: number;
}

/** Long runs that touch from one row or column to the next: a ruled line, or a filled area. In pixels. */
export interface Bar extends Rect {
  runs: Run[];
  /** On average, across its length. */
  thickness: number;
}

function levelRuns({ width, height, pixels }: Picture, shortest: number): Run[] {
  const runs: Run[] = [];
  for (let line = 0; line < height; line++) {
    const row = line * width;
    // A run this long cannot lie between two of the pixels that are tried.
    for (let x = 0; x < width; x += shortest) {
      if (pixels[row + x]! >= NOT_PAPER) continue;
      let from = x;
      while (from > 0 && pixels[row + from - 1]! < NOT_PAPER) from--;
      while (x < width && pixels[row + x]! < NOT_PAPER) x++;
      if (x - from >= shortest) runs.push({ line, from, to: x });
    }
  }
  return runs;
}

function uprightRuns({ width, height, pixels }: Picture, shortest: number): Run[] {
  const runs: Run[] = [];
  for (let line = 0; line < width; line++) {
    for (let y = 0; y < height; y += shortest) {
      if (pixels[y * width + line]! >= NOT_PAPER) continue;
      let from = y;
      while (from > 0 && pixels[(from - 1) * width + line]! < NOT_PAPER) from--;
      while (y < height && pixels[y * width + line]! < NOT_PAPER) y++;
      if (y - from >= shortest) runs.push({ line, from, to: y });
    }
  }
  return runs;
}

function touchingGroups(runs: Run[]): Run[][] {
  const leaders = runs.map((_, index) => index);
  const leaderOf = (start: number): number => {
    let index = start;
    while (leaders[index] !== index) index = leaders[index] = leaders[leaders[index]!]!;
    return index;
  };
  let first = 0;
  runs.forEach((run, index) => {
    while (runs[first]!.line < run.line - 1) first++;
    for (let other = first; runs[other]!.line < run.line; other++) {
      if (runs[other]!.from <= run.to && runs[other]!.to >= run.from)
        leaders[leaderOf(other)] = leaderOf(index);
    }
  });
  const groups = new Map<number, Run[]>();
  runs.forEach((run, index) => {
    const group = groups.get(leaderOf(index));
    if (group) group.push(run);
    else groups.set(leaderOf(index), [run]);
  });
  return [...groups.values()];
}

export function findBars(picture: Picture, direction: 'level' | 'upright', shortestPoints: number): Bar[] {
  const shortest = Math.max(2, Math.round(shortestPoints * picture.scale));
  const level = direction === 'level';
  return touchingGroups((level ? levelRuns : uprightRuns)(picture, shortest)).map((runs) => {
    const [first, last] = [runs[0]!.line, runs[runs.length - 1]!.line + 1];
    const from = runs.reduce((least, run) => Math.min(least, run.from), Infinity);
    const to = runs.reduce((most, run) => Math.max(most, run.to), 0);
    const thickness = runs.reduce((sum, run) => sum + run.to - run.from, 0) / (to - from);
    return level
      ? { left: from, right: to, top: first, bottom: last, runs, thickness }
      : { left: first, right: last, top: from, bottom: to, runs, thickness };
  });
}
