import wasm from '@embedpdf/pdfium/pdfium.wasm';
import { expose } from 'comlink';
import { inlinedBytes } from './inlinedBytes';
import { createPdfEngine } from './pdfEngine';

expose(createPdfEngine(inlinedBytes(wasm)));
