export interface Machine {
  cores: number;
  /** What the reader's workers may use between them. */
  memoryBudgetMb: number;
}

const MAX_WORKERS = 4;
const PDF_WORKER_MB = 40;
const OCR_WORKER_MB = 140;
/** A worker takes about as long to start as to read this many text pages. */
const PAGES_WORTH_A_WORKER = 16;
const USUAL_PAGE_BYTES = 16 * 1024;

/** A PDF worker holds the file, and PDFium keeps its own copy of each stream that it has touched. */
const pdfWorkerMb = (fileBytes: number): number => PDF_WORKER_MB + (2 * fileBytes) / 2 ** 20;

const fewest = (...limits: number[]): number => Math.max(1, Math.floor(Math.min(MAX_WORKERS, ...limits)));

export function pdfWorkerCount(machine: Machine, fileBytes: number, pages: number): number {
  return fewest(
    machine.cores,
    machine.memoryBudgetMb / 2 / pdfWorkerMb(fileBytes),
    pages / PAGES_WORTH_A_WORKER,
  );
}

/** For the time before the file is open, when its pages can only be guessed from its size. */
export function likelyPdfWorkerCount(machine: Machine, fileBytes: number): number {
  return pdfWorkerCount(machine, fileBytes, fileBytes / USUAL_PAGE_BYTES);
}

/** They run beside one PDF worker, which draws their pages. */
export function ocrWorkerCount(machine: Machine, fileBytes: number, scans: number): number {
  return fewest(machine.cores, (machine.memoryBudgetMb - pdfWorkerMb(fileBytes)) / OCR_WORKER_MB, scans);
}
