import { IMPORT_STAGES, type ImportProgress, type ImportStage } from '@/domain/library/importProgress';
import { counted } from '@/domain/plural';
import type { ProtocolStatus } from '@/domain/protocol/model';
import type { ProtocolSummary } from '@/repositories/library';

export interface StageRow {
  stage: ImportStage;
  state: 'done' | 'active' | 'paused' | 'waiting';
  detail: string;
}

export type StoredCounts = Pick<
  ProtocolSummary,
  'pageCount' | 'pagesRead' | 'pagesScanned' | 'sectionCount' | 'questionCount'
>;

/** Where an import that is not running would take up. */
export function restingProgress({ pageCount, pagesRead, sectionCount }: StoredCounts): ImportProgress {
  const isRead = pageCount > 0 && pagesRead === pageCount;
  const stage = sectionCount > 0 ? 'Generating' : isRead ? 'Sectioning' : 'Reading pages';
  return { stage, pageCount, pagesRead, scansLeft: 0, secondsLeft: null };
}

function readingDetail(counts: StoredCounts, progress: ImportProgress): string {
  if (counts.pageCount === 0) return 'Text, tables and scans, all on this device';
  const pagesRead = Math.max(counts.pagesRead, progress.pagesRead);
  const read = `${pagesRead} of ${counted(counts.pageCount, 'page')}`;
  if (progress.scansLeft > 0) return `${read} · ${progress.scansLeft} to scan`;
  return counts.pagesScanned > 0 ? `${read} · ${counts.pagesScanned} scanned by OCR` : read;
}

export function stageRows(
  status: ProtocolStatus,
  counts: StoredCounts,
  progress: ImportProgress,
): StageRow[] {
  const { pageCount, sectionCount, questionCount } = counts;
  const details: Record<ImportStage, string> = {
    Copying: pageCount > 0 ? `${counted(pageCount, 'page')} saved on this device` : 'Saving your own copy',
    'Reading pages': readingDetail(counts, progress),
    Sectioning:
      sectionCount > 0
        ? `${counted(sectionCount, 'section')} found`
        : 'Treatments, drugs, procedures and policies',
    Generating:
      questionCount > 0 ? `${counted(questionCount, 'question')} written` : 'Questions that cite their page',
  };
  const current = status === 'Ready' ? IMPORT_STAGES.length : IMPORT_STAGES.indexOf(progress.stage);
  const atCurrent = status === 'Processing' ? 'active' : 'paused';
  return IMPORT_STAGES.map((stage, index) => ({
    stage,
    detail: details[stage],
    state: index < current ? 'done' : index === current ? atCurrent : 'waiting',
  }));
}
