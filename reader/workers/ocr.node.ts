import { readFileSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import createCore from 'tesseract.js-core/tesseract-core-simd-lstm';
import { createOcrEngine } from '@/reader/ocr/ocrEngine';

const engine = createOcrEngine(async () => ({
  createCore,
  wasm: readFileSync(require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm')),
  gzippedLanguage: readFileSync(require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz')),
}));

expose(engine, nodeEndpoint(parentPort!));
