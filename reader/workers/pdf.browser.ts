import wasm from '@embedpdf/pdfium/pdfium.wasm';
import { toByteArray } from 'base64-js';
import { expose } from 'comlink';
import { createPdfEngine } from './pdfEngine';

expose(createPdfEngine(toByteArray(wasm)));
