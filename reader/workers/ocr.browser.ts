import language from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import { toByteArray } from 'base64-js';
import { expose } from 'comlink';
import createRelaxedCore from 'tesseract.js-core/tesseract-core-relaxedsimd-lstm';
import relaxedWasm from 'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm';
import createSimdCore from 'tesseract.js-core/tesseract-core-simd-lstm';
import simdWasm from 'tesseract.js-core/tesseract-core-simd-lstm.wasm';
import { createOcrEngine } from '@/reader/ocr/ocrEngine';

expose(
  createOcrEngine(async () => {
    const gzippedLanguage = toByteArray(language);
    const relaxed = toByteArray(relaxedWasm);
    // Relaxed SIMD is quicker, but Safari lacks it.
    return WebAssembly.validate(relaxed as Uint8Array<ArrayBuffer>)
      ? { createCore: createRelaxedCore, wasm: relaxed, gzippedLanguage }
      : { createCore: createSimdCore, wasm: toByteArray(simdWasm), gzippedLanguage };
  }),
);
