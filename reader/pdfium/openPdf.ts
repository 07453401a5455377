import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { blankPage, LETTER, type RawPage } from '@/domain/layout/rawPage';
import { MAX_PAGES } from '@/domain/protocol/model';
import { ReadError, type ByteSource } from '@/reader/contract';
import { engineOf, type Engine } from './engine';
import { extractPage } from './extractPage';
import { causeOfRefusal, findStart, isCutShort, isPortfolio } from './fileKind';
import { readInfo, readOutline, type OutlineEntry } from './outline';
import { renderPage, type PixelFormat, type RenderedPage } from './renderPage';

export interface PdfDocument {
  pageCount: number;
  hasAttachments: boolean;
  /** A page that cannot be loaded comes back empty, so that one bad page does not lose the rest. */
  extractPage(pageNumber: number): RawPage;
  /** In points, as displayed. */
  pageSize(pageNumber: number): { width: number; height: number };
  /** As displayed. A page that cannot be loaded comes back as one white pixel. */
  renderPage(pageNumber: number, scale: number, format: PixelFormat): RenderedPage;
  close(): void;
}

const PIECE_BYTES = 1024 * 1024;
const LONGEST_COVER = 2;

/** PDFium keeps a copy of every stream that it reads, until the document is closed. */
const MOST_BYTES_KEPT = 16 * 1024 * 1024;

function documentAt(engine: Engine, address: number, size: number, release: () => void): PdfDocument {
  const { call, scratch } = engine;
  let handle = call.FPDF_LoadMemDocument(address, size, 0);
  if (!handle) throw new ReadError(causeOfRefusal(call.FPDF_GetLastError()));
  const pageCount = call.FPDF_GetPageCount(handle);
  let bytesKept = 0;
  let outline: Map<number, OutlineEntry[]> | undefined;
  let open = true;

  const assertOpen = (): void => {
    if (!open) throw new ReadError('interrupted');
  };
  const withPage = <T>(pageNumber: number, borrow: (page: number) => T): T | null => {
    assertOpen();
    if (size > MOST_BYTES_KEPT && bytesKept > MOST_BYTES_KEPT) {
      call.FPDF_CloseDocument(handle);
      handle = call.FPDF_LoadMemDocument(address, size, 0);
      bytesKept = 0;
    }
    bytesKept += size / pageCount;
    const page = call.FPDF_LoadPage(handle, pageNumber - 1);
    if (!page) return null;
    try {
      return borrow(page);
    } finally {
      call.FPDF_ClosePage(page);
    }
  };

  return {
    pageCount,
    hasAttachments: call.FPDFDoc_GetAttachmentCount(handle) > 0,
    extractPage(pageNumber) {
      const page: RawPage =
        withPage(pageNumber, (loaded) => {
          outline ??= readOutline(engine, handle);
          return extractPage(engine, loaded, pageNumber, outline.get(pageNumber) ?? []);
        }) ?? blankPage(pageNumber);
      if (pageNumber === 1) page.info = readInfo(engine, handle);
      return page;
    },
    pageSize(pageNumber) {
      assertOpen();
      const found = call.FPDF_GetPageSizeByIndexF(handle, pageNumber - 1, scratch);
      return found ? { width: engine.float(0), height: engine.float(1) } : LETTER;
    },
    renderPage: (pageNumber, scale, format) =>
      withPage(pageNumber, (page) => renderPage(engine, page, scale, format)) ?? {
        width: 1,
        height: 1,
        scale: 1 / LETTER.width,
        data: new Uint8Array(format === 'grey' ? 1 : 4).fill(255),
      },
    close() {
      if (!open) return;
      open = false;
      call.FPDF_CloseDocument(handle);
      release();
    },
  };
}

/** Rejects with a `ReadError` that names the cause. No form environment is made, so a file's scripts never run. */
export async function openPdf(module: WrappedPdfiumModule, file: ByteSource): Promise<PdfDocument> {
  if (file.size === 0) throw new ReadError('empty');
  const engine = engineOf(module);
  const { call } = engine;
  const address = call.malloc(file.size);
  if (!address) throw new ReadError('interrupted');
  const release = (): void => void call.free(address);
  const bytesFrom = (start: number): Uint8Array =>
    engine.bytes.subarray(address + start, address + file.size);

  let document: PdfDocument | undefined;
  try {
    for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
      const piece = await file.read(offset, Math.min(PIECE_BYTES, file.size - offset));
      engine.bytes.set(piece, address + offset);
    }
    const start = findStart(bytesFrom(0));
    if (typeof start !== 'number') throw new ReadError(start);
    if (isCutShort(bytesFrom(start))) throw new ReadError('truncated');
    const opened = (document = documentAt(engine, address + start, file.size - start, release));
    if (opened.pageCount < 1) throw new ReadError('damaged');
    if (opened.pageCount > MAX_PAGES) throw new ReadError('too-many-pages');
    if (opened.pageCount <= LONGEST_COVER && opened.hasAttachments) {
      const coverText = (): string =>
        opened
          .extractPage(1)
          .words.map((word) => word.text)
          .join(' ');
      if (isPortfolio(bytesFrom(start), coverText)) throw new ReadError('portfolio');
    }
    return opened;
  } catch (error) {
    if (document) document.close();
    else release();
    throw error;
  }
}
