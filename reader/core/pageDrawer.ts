import type { ByteSource } from '@/reader/contract';
import type { PageImage, PageSize } from '@/reader/workers/contract';
import type { Host } from './host';
import { PdfWorker } from './pdfWorker';

export interface PageDrawer {
  pageSizes(): Promise<PageSize[]>;
  /** Null when the page was no longer wanted by the time its turn came. */
  draw(pageNumber: number, width: number, signal: AbortSignal): Promise<PageImage | null>;
  close(): void;
}

/** Draws pages for the viewer, off the UI thread. */
export function createPageDrawer(host: Host, file: ByteSource): PageDrawer {
  const worker = new PdfWorker(host, file);
  return {
    pageSizes: () => worker.run((engine) => engine.pageSizes()),
    draw: (pageNumber, width, signal) =>
      worker.run(async (engine) => (signal.aborted ? null : engine.drawPage(pageNumber, width))),
    close: () => worker.stop(),
  };
}
