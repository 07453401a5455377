import { counted } from '@/domain/plural';
import { QUESTIONS_FOR_READY } from '@/domain/protocol/model';

export const IMPORT_STAGES = ['Copying', 'Reading pages', 'Sectioning', 'Generating'] as const;
export type ImportStage = (typeof IMPORT_STAGES)[number];

export interface ImportProgress {
  stage: ImportStage;
  pageCount: number;
  pagesRead: number;
  /** Pages known to be waiting for OCR. */
  scansLeft: number;
  /** Only during a scan, once its pace is known. */
  secondsLeft: number | null;
}

/** Workers start together and finish in bursts, so the first scans say little about the pace. */
const SCANS_FOR_ESTIMATE = 2;

export function estimateSecondsLeft(scansDone: number, scansLeft: number, elapsedMs: number): number | null {
  if (scansDone < SCANS_FOR_ESTIMATE || scansLeft === 0) return null;
  return Math.ceil((Math.max(0, elapsedMs) / scansDone / 1000) * scansLeft);
}

export function describeTimeLeft(seconds: number): string {
  return seconds < 50 ? 'Under a minute left' : `About ${counted(Math.round(seconds / 60), 'minute')} left`;
}

/** From 0 to 1, up to Ready. Reading takes most of the time. */
export function importFraction({ stage, pagesRead, pageCount }: ImportProgress, questions = 0): number {
  if (stage === 'Copying') return 0.03;
  if (stage === 'Reading pages') return 0.06 + (0.69 * pagesRead) / Math.max(1, pageCount);
  if (stage === 'Sectioning') return 0.78;
  return 0.85 + 0.15 * Math.min(1, questions / QUESTIONS_FOR_READY);
}

export function describeProgress({ stage, pagesRead, pageCount, secondsLeft }: ImportProgress): string {
  if (stage !== 'Reading pages') return `${stage}…`;
  const read = `${pagesRead} of ${counted(pageCount, 'page')}`;
  return secondsLeft === null ? read : `${read} · ${describeTimeLeft(secondsLeft)}`;
}
