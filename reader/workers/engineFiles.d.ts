/** scripts/buildEngines.ts inlines these files as base64. */
declare module '*.wasm' {
  const base64: string;
  export default base64;
}

declare module '*.traineddata.gz' {
  const base64: string;
  export default base64;
}

declare module 'tesseract.js-core/*-lstm' {
  const createCore: import('@/reader/ocr/tesseract').CreateCore;
  export default createCore;
}
