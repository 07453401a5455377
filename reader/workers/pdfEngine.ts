import { init } from '@embedpdf/pdfium';
import { transfer } from 'comlink';
import { layOutPage } from '@/domain/layout/layOutPage';
import { needsOcr } from '@/domain/layout/needsOcr';
import type { PageLayout } from '@/domain/layout/pageLayout';
import { blankPage, type RawPage } from '@/domain/layout/rawPage';
import { withOcr } from '@/domain/layout/withOcr';
import { WHITE } from '@/domain/ocr/picture';
import { assembleProtocol } from '@/domain/reading/assemble';
import { ReadError, type ReadPage } from '@/reader/contract';
import { openPdf, type PdfDocument } from '@/reader/pdfium/openPdf';
import type { PdfEngine } from './contract';

const OCR_DPI = 300;
const MAX_OCR_PIXELS = 12e6;

const finish = (raw: RawPage): ReadPage => ({
  pageNumber: raw.pageNumber,
  source: raw.source,
  layout: JSON.stringify(layOutPage(raw)),
});

/** A manual's empty pages are not worth starting OCR for. */
const isBlank = (pdf: PdfDocument, raw: RawPage): boolean =>
  raw.words.length + raw.pictures.length === 0 &&
  pdf.renderPage(raw.pageNumber, 1, 'grey').data.every((grey) => grey === WHITE);

export function createPdfEngine(wasmBinary: Uint8Array): PdfEngine {
  let load: () => Promise<PdfDocument>;
  let loading: Promise<PdfDocument> | undefined;
  const document = (): Promise<PdfDocument> => (loading ??= load());

  return {
    async start(size, read) {
      // Given `locateFile`, the loader does not work out an address, which a Blob worker lacks.
      const module = await init({ wasmBinary, locateFile: (name: string) => name });
      load = () => openPdf(module, { size, read });
    },
    async open() {
      try {
        return { pageCount: (await document()).pageCount };
      } catch (error) {
        if (error instanceof ReadError) return { failure: error.failure };
        throw error;
      }
    },
    async readText(pageNumbers) {
      const pdf = await document();
      const pages: ReadPage[] = [];
      const scans: number[] = [];
      for (const pageNumber of pageNumbers) {
        const raw = pdf.extractPage(pageNumber);
        if (needsOcr(raw) && !isBlank(pdf, raw)) scans.push(pageNumber);
        else pages.push(finish(raw));
      }
      return { pages, scans };
    },
    async drawScan(pageNumber) {
      const pdf = await document();
      const size = pdf.pageSize(pageNumber);
      const wanted = Math.min(OCR_DPI / 72, Math.sqrt(MAX_OCR_PIXELS / (size.width * size.height)));
      const { width, height, scale, data } = pdf.renderPage(pageNumber, wanted, 'grey');
      return transfer({ width, height, scale, pixels: new Uint8Array(data.buffer) }, [data.buffer]);
    },
    layOutScan: async (pageNumber, recognition) =>
      finish(withOcr((await document()).extractPage(pageNumber), recognition)),
    layOutUnreadable: async (pageNumber) => finish(blankPage(pageNumber)),
    assemble: async (pages) =>
      assembleProtocol(
        [...pages]
          .sort((a, b) => a.pageNumber - b.pageNumber)
          .map((page) => JSON.parse(page.layout) as PageLayout),
      ),
    async pageSizes() {
      const pdf = await document();
      return Array.from({ length: pdf.pageCount }, (_, index) => pdf.pageSize(index + 1));
    },
    async drawPage(pageNumber, wantedWidth) {
      const pdf = await document();
      const scale = wantedWidth / pdf.pageSize(pageNumber).width;
      const { width, height, data } = pdf.renderPage(pageNumber, scale, 'rgba');
      return transfer({ width, height, pixels: new Uint8ClampedArray(data.buffer) }, [data.buffer]);
    },
  };
}
