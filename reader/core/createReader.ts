import { ReadError, type DocumentReader } from '@/reader/contract';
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
      const pageCount = await main.open();
      const readings = new Set<PageReading>();
      return {
        pageCount,
        async readPages(pageNumbers, options) {
          const reading = new PageReading(host, file, main, options);
          readings.add(reading);
          await reading.read(pageNumbers).finally(() => readings.delete(reading));
        },
        assemble: (pages) =>
          main
            .run((engine) => engine.assemble(pages), ASSEMBLE_SECONDS)
            .catch((cause: unknown) => {
              throw cause instanceof TaskFailure ? Object.assign(new ReadError('damaged'), { cause }) : cause;
            }),
        async close() {
          for (const reading of readings) reading.stop();
          main.stop();
        },
      };
    },
  };
}
