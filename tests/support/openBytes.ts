import { readFileSync } from 'node:fs';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { openPdf } from '@/reader/pdfium/openPdf';

let engine: Promise<WrappedPdfiumModule> | undefined;

/** Opens a PDF with PDFium in this thread. Tests run from the project's root. */
export async function openBytes(bytes: Uint8Array) {
  engine ??= init({ wasmBinary: readFileSync('node_modules/@embedpdf/pdfium/dist/pdfium.wasm') });
  return openPdf(await engine, {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  });
}
