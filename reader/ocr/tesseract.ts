import type { Rect } from '@/domain/layout/rect';
import type { Picture } from '@/domain/ocr/picture';
import type { ReadPrint, Recogniser, SeenLine } from '@/domain/ocr/recognition';

interface BaseApi {
  Init(dataPath: null, language: string, mode: number): number;
  SetVariable(name: string, value: string): void;
  SetImageFile(exifOrientation: number, angle: number): number;
  Recognize(monitor: null): number;
  GetJSONText(): string;
  IsValidWord(word: string): number;
  Clear(): void;
}

interface Core {
  FS: { writeFile(path: string, data: Uint8Array): void; unlink(path: string): void };
  TessBaseAPI: new () => BaseApi;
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

interface JsonLine {
  bbox: Box;
  baseline: Box;
  words: { text: string; confidence: number; bbox: Box }[];
}

interface JsonPage {
  blocks: { paragraphs: { lines: JsonLine[] }[] }[];
}

const LSTM_ONLY = 1;
/** domain/ocr has already dealt with light print, tables and sideways labels, so that work is skipped. */
const SETTINGS = {
  debug_file: '/dev/null',
  tessedit_do_invert: '0',
  textord_tabfind_find_tables: '0',
  textord_tabfind_vertical_text: '0',
};
const SEGMENTATION = { page: '3', block: '6', line: '7' } as const;

const rectOf = (box: Box): Rect => ({ left: box.x0, top: box.y0, right: box.x1, bottom: box.y1 });

const lineOf = ({ bbox, baseline, words }: JsonLine): SeenLine => ({
  ...rectOf(bbox),
  baseline: (baseline.y0 + baseline.y1) / 2,
  words: words
    .filter((word) => word.text.trim() !== '')
    .map((word) => ({ ...rectOf(word.bbox), text: word.text.trim(), confidence: word.confidence })),
});

/** The one format that Tesseract reads with no decoding. */
function asPgm({ width, height, pixels }: Picture): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + pixels.length);
  file.set(header);
  file.set(pixels, header.length);
  return file;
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
  const core = await new Promise<Core>((resolve, reject) => {
    createCore({
      instantiateWasm: (imports, done) => void WebAssembly.instantiate(module, imports).then(done, reject),
    }).then(resolve, reject);
  });
  core.FS.writeFile('eng.traineddata', language);
  const api = new core.TessBaseAPI();
  if (api.Init(null, 'eng', LSTM_ONLY) !== 0) throw new Error('Tesseract did not start.');
  core.FS.unlink('eng.traineddata');
  for (const [name, value] of Object.entries(SETTINGS)) api.SetVariable(name, value);

  const readPrint: ReadPrint = (picture, as) => {
    api.SetVariable('tessedit_pageseg_mode', SEGMENTATION[as]);
    api.SetVariable('user_defined_dpi', String(Math.max(70, Math.min(2400, Math.round(picture.scale * 72)))));
    core.FS.writeFile('/input', asPgm(picture));
    if (api.SetImageFile(1, 0) === 1) throw new Error('Tesseract could not take the picture.');
    api.Recognize(null);
    const { blocks } = JSON.parse(api.GetJSONText()) as JsonPage;
    api.Clear();
    return blocks
      .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines.map(lineOf)))
      .filter((line) => line.words.length > 0);
  };
  return { readPrint, isWord: (word) => api.IsValidWord(word) !== 0 };
}
