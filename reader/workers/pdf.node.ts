import { readFileSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import { createPdfEngine } from './pdfEngine';

const wasm = readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'));

expose(createPdfEngine(wasm), nodeEndpoint(parentPort!));
