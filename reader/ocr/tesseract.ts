import type { Rect } from '@/domain/layout/rect';
import type { Picture } from '@/domain/ocr/picture';
import type { ReadPrint, Recogniser, SeenLine } from '@/domain/ocr/recognition';

interface Results {
  Empty(level: number): boolean;
  Next(level: number): boolean;
  IsAtBeginningOf(level: number): boolean;
  GetUTF8Text(level: number): string;
  Confidence(level: number): number;
  getBoundingBox(level: number): Box;
  getBaseline(level: number): Box;
}

interface BaseApi {
  Init(dataPath: null, language: string, mode: number): number;
  SetVariable(name: string, value: string): void;
  SetImage(address: number, width: number, height: number, pixelBytes: number, rowBytes: number): void;
  Recognize(monitor: null): number;
  GetIterator(): Results;
  IsValidWord(word: string): number;
  Clear(): void;
}

interface Core {
  FS: { writeFile(path: string, data: Uint8Array): void; unlink(path: string): void };
  TessBaseAPI: new () => BaseApi;
  _malloc(bytes: number): number;
  _free(address: number): void;
  getPointer(object: Results): number;
  destroy(object: Results): void;
}

export type CreateCore = (settings: {
  instantiateWasm(imports: WebAssembly.Imports, done: (instance: WebAssembly.Instance) => void): void;
}) => Promise<Core>;

export interface TesseractFiles {
  createCore: CreateCore;
  wasm: Uint8Array;
  gzippedLanguage: Uint8Array;
}

interface Box {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

const LSTM_ONLY = 1;
const LINE = 2;
const WORD = 3;
/** domain/ocr has already dealt with light print, tables and sideways labels, so that work is skipped. */
const SETTINGS = {
  debug_file: '/dev/null',
  tessedit_do_invert: '0',
  textord_tabfind_find_tables: '0',
  textord_tabfind_vertical_text: '0',
};
const SEGMENTATION = { page: '3', block: '6', line: '7' } as const;

const rectOf = (box: Box): Rect => ({ left: box.x0, top: box.y0, right: box.x1, bottom: box.y1 });

/** Word by word, because Tesseract's JSON spends a long time on every letter and its alternatives. */
function linesOf(results: Results): SeenLine[] {
  const lines: SeenLine[] = [];
  do {
    if (results.Empty(WORD)) continue;
    if (results.IsAtBeginningOf(LINE)) {
      const { y0, y1 } = results.getBaseline(LINE);
      lines.push({ ...rectOf(results.getBoundingBox(LINE)), baseline: (y0 + y1) / 2, words: [] });
    }
    const text = results.GetUTF8Text(WORD).trim();
    const confidence = Math.trunc(results.Confidence(WORD));
    if (text) lines.at(-1)!.words.push({ ...rectOf(results.getBoundingBox(WORD)), text, confidence });
  } while (results.Next(WORD));
  return lines.filter((line) => line.words.length > 0);
}

async function gunzip(bytes: Uint8Array): Promise<Uint8Array> {
  const stream = new Response(bytes as BodyInit).body!.pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

/** Uses Tesseract's core directly: the tesseract.js wrapper starts workers of its own and looks to a CDN. */
export async function startTesseract({
  createCore,
  wasm,
  gzippedLanguage,
}: TesseractFiles): Promise<Recogniser> {
  const [module, language] = await Promise.all([
    WebAssembly.compile(wasm as BufferSource),
    gunzip(gzippedLanguage),
  ]);
  let memory: WebAssembly.Memory;
  const core = await new Promise<Core>((resolve, reject) => {
    createCore({
      instantiateWasm: (imports, done) =>
        void WebAssembly.instantiate(module, imports).then((instance) => {
          // The core's export names are minified.
          memory = Object.values(instance.exports).find((each) => each instanceof WebAssembly.Memory)!;
          done(instance);
        }, reject),
    }).then(resolve, reject);
  });
  core.FS.writeFile('eng.traineddata', language);
  const api = new core.TessBaseAPI();
  if (api.Init(null, 'eng', LSTM_ONLY) !== 0) throw new Error('Tesseract did not start.');
  core.FS.unlink('eng.traineddata');
  for (const [name, value] of Object.entries(SETTINGS)) api.SetVariable(name, value);

  const setImage = ({ width, height, pixels }: Picture): void => {
    const address = core._malloc(pixels.length);
    if (!address) throw new Error('Tesseract could not take the picture.');
    new Uint8Array(memory.buffer).set(pixels, address);
    api.SetImage(address, width, height, 1, width);
    core._free(address);
  };

  const readPrint: ReadPrint = (picture, as) => {
    api.SetVariable('tessedit_pageseg_mode', SEGMENTATION[as]);
    api.SetVariable('user_defined_dpi', String(Math.max(70, Math.min(2400, Math.round(picture.scale * 72)))));
    setImage(picture);
    api.Recognize(null);
    const results = api.GetIterator();
    const lines = core.getPointer(results) ? linesOf(results) : [];
    core.destroy(results);
    api.Clear();
    return lines;
  };
  return { readPrint, isWord: (word) => api.IsValidWord(word) !== 0 };
}
