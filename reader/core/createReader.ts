import { ReadError, type DocumentReader } from '@/reader/contract';
import { likelyPdfWorkerCount } from './capacity';
import type { Host } from './host';
import { PdfWorker } from './pdfWorker';
import { PageReading } from './readPages';
import { TaskFailure } from './supervisedWorker';

const ASSEMBLE_SECONDS = 120;

/** The reader's one core. It only hands out work: PDFium and Tesseract run in the host's workers. */
export function createReader(host: Host): DocumentReader {
  return {
    async open(file) {
      const main = new PdfWorker(host, file);
      const opening = main.open();
      // The first reading takes these over, so that it need not wait for workers to start.
      const spares = Array.from(
        { length: likelyPdfWorkerCount(host, file.size) - 1 },
        () => new PdfWorker(host, file),
      );
      const stopSpares = (): void => spares.splice(0).forEach((spare) => spare.stop());
      for (const spare of spares) spare.startEarly();
      const pageCount = await opening.catch((error: unknown) => {
        stopSpares();
        throw error;
      });
      const readings = new Set<PageReading>();
      return {
        pageCount,
        async readPages(pageNumbers, options) {
          const reading = new PageReading(host, file, main, spares.splice(0), options);
          readings.add(reading);
          await reading.read(pageNumbers).finally(() => readings.delete(reading));
        },
        assemble(pages) {
          stopSpares();
          return main
            .run((engine) => engine.assemble(pages), ASSEMBLE_SECONDS)
            .catch((cause: unknown) => {
              throw cause instanceof TaskFailure ? Object.assign(new ReadError('damaged'), { cause }) : cause;
            });
        },
        async close() {
          for (const reading of readings) reading.stop();
          stopSpares();
          main.stop();
        },
      };
    },
  };
}
