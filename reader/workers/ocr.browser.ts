import language from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import { expose } from 'comlink';
import createRelaxedCore from 'tesseract.js-core/tesseract-core-relaxedsimd-lstm';
import relaxedWasm from 'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm';
import createSimdCore from 'tesseract.js-core/tesseract-core-simd-lstm';
import simdWasm from 'tesseract.js-core/tesseract-core-simd-lstm.wasm';
import { createOcrEngine } from '@/reader/ocr/ocrEngine';
import { inlinedBytes } from './inlinedBytes';

expose(
  createOcrEngine(async () => {
    const gzippedLanguage = inlinedBytes(language);
    const relaxed = inlinedBytes(relaxedWasm);
    // Relaxed SIMD is quicker, but Safari lacks it.
    return WebAssembly.validate(relaxed as Uint8Array<ArrayBuffer>)
      ? { createCore: createRelaxedCore, wasm: relaxed, gzippedLanguage }
      : { createCore: createSimdCore, wasm: inlinedBytes(simdWasm), gzippedLanguage };
  }),
);
