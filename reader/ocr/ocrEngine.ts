import { recognisePage } from '@/domain/ocr/recognisePage';
import type { Recogniser } from '@/domain/ocr/recognition';
import type { OcrEngine } from '@/reader/workers/contract';
import { startTesseract, type TesseractFiles } from './tesseract';

export function createOcrEngine(loadFiles: () => Promise<TesseractFiles>): OcrEngine {
  let recogniser: Recogniser;
  return {
    async start() {
      recogniser = await startTesseract(await loadFiles());
    },
    recognise: (picture) => recognisePage(picture, recogniser),
  };
}
