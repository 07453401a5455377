import type { ImportRun } from './importFile';
import { countRepeats, isGrounded, longestIsRight } from './measures';
import { measurePlanted } from './planted';
import type { SampledQuestion } from './sample';

const figure = (value: number, digits = 2) => (Number.isFinite(value) ? value.toFixed(digits) : '–');

function table(head: string[], rows: (string | number)[][]): string {
  return [head, head.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

const QUALITY = ['Questions', 'Grounded', 'Repeats', 'Longest is right'];
type TextOf = (question: SampledQuestion) => string;

function quality(questions: SampledQuestion[], textOf: TextOf): (string | number)[] {
  const grounded = questions.filter((question) => isGrounded(question, textOf(question)));
  return [
    questions.length,
    figure(grounded.length / questions.length, 3),
    countRepeats(questions),
    figure(longestIsRight(questions)),
  ];
}

export function importsTable(runs: ImportRun[]): string {
  const textOf: TextOf = ({ file, sourcePage }) =>
    runs.find((run) => run.file === file)?.inspection.pages.find((page) => page.pageNumber === sourcePage)
      ?.text ?? '';
  const row = (name: string, some: ImportRun[]) => {
    const questions = some.flatMap((run) => run.questions);
    const minutes = some.reduce((sum, run) => sum + run.writingMs, 0) / 60_000;
    const waits = some
      .map((run) => run.firstQuestionMs)
      .filter(Number.isFinite)
      .sort((a, b) => a - b);
    const median = waits[Math.floor(waits.length / 2)] ?? NaN;
    return [
      name,
      ...quality(questions, textOf),
      figure(median / 1000, 1),
      figure(questions.length / minutes, 1),
    ];
  };
  return table(
    ['File', ...QUALITY, 'First question (s)', 'Kept per minute'],
    [...runs.map((run) => row(run.file, [run])), row('All (median wait)', runs)],
  );
}

export function plainTable(questions: SampledQuestion[], textOf: TextOf): string {
  return table(QUALITY, [quality(questions, textOf)]);
}

export function dropsTable(reasons: string[], passed: number): string {
  const counts = new Map<string, number>();
  for (const reason of reasons) {
    const kind = reason.split(':')[0] ?? reason;
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
  }
  return table(
    ["The model's tries", 'Count'],
    [['Passed', passed], ...[...counts].sort((a, b) => b[1] - a[1])],
  );
}

export function plantedTable(): string {
  const { faults, stopped, good, passed, byFault } = measurePlanted();
  const row = (name: string, all: number, right: number) => [name, all, right, figure(right / all, 3)];
  return table(
    ['Planted', 'Items', 'Judged rightly', 'Share'],
    [
      ...Object.entries(byFault).map(([fault, counts]) => row(fault, counts.faults, counts.stopped)),
      row('All faults (stopped)', faults, stopped),
      row('Good items (passed)', good, passed),
    ],
  );
}
