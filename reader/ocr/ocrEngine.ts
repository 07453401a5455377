import { recognisePage } from '@/domain/ocr/recognisePage';
import type { ReadPrint } from '@/domain/ocr/recognition';
import type { OcrEngine } from '@/reader/workers/contract';
import { startTesseract, type TesseractFiles } from './tesseract';

export function createOcrEngine(loadFiles: () => Promise<TesseractFiles>): OcrEngine {
  let readPrint: ReadPrint;
  return {
    async start() {
      readPrint = await startTesseract(await loadFiles());
    },
    recognise: (picture) => recognisePage(picture, readPrint),
  };
}
