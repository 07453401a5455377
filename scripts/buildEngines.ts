import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import type { EngineName } from '@/reader/workers/contract';

const ROOT = path.join(__dirname, '..');
const ENGINES: EngineName[] = ['pdf', 'ocr'];

/**
 * One file serves every host. Started as a worker, it runs. Loaded by a script tag, as on phones,
 * where a worker cannot start from a file:// address, it hands over its own source for a Blob.
 * The brackets round `engine` have it compiled at once, so that its megabytes are scanned only once.
 */
const wrap = (engine: EngineName, code: string): string => `(function () {
var engine = (function () {
${code}});
if (typeof document === 'undefined') engine();
else (window.readerEngines = window.readerEngines || {}).${engine} = '(' + engine + ')()';
})();
`;

const changeMark = (file: string): string => {
  const stats = statSync(path.resolve(ROOT, file), { throwIfNoEntry: false });
  return stats ? `${stats.size}:${stats.mtimeMs}` : 'missing';
};

function isCurrent(record: string): boolean {
  if (!existsSync(record)) return false;
  const marks = JSON.parse(readFileSync(record, 'utf8')) as Record<string, string>;
  return Object.entries(marks).every(([file, mark]) => changeMark(file) === mark);
}

function writeWhole(file: string, text: string): void {
  const draft = path.join(ROOT, '.cache', `${path.basename(file)}.${process.pid}`);
  for (const each of [draft, file]) mkdirSync(path.dirname(each), { recursive: true });
  writeFileSync(draft, text);
  renameSync(draft, file);
}

async function buildEngine(engine: EngineName): Promise<void> {
  const output = path.join(ROOT, 'public', 'engines', `${engine}.js`);
  const record = path.join(ROOT, '.cache', `engine-${engine}.json`);
  if (isCurrent(record)) return;
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: [`reader/workers/${engine}.browser.ts`],
    // Named, because esbuild ignores a tsconfig that it finds under node_modules.
    tsconfig: 'tsconfig.json',
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    loader: { '.wasm': 'base64', '.gz': 'base64' },
    // Tesseract's loader asks for these only under Node.
    external: ['fs', 'path', 'crypto'],
    define: { 'import.meta.url': '""' },
    metafile: true,
    write: false,
  });
  writeWhole(output, wrap(engine, outputFiles[0]!.text));
  const files = [...Object.keys(metafile.inputs), __filename, output];
  writeWhole(record, JSON.stringify(Object.fromEntries(files.map((file) => [file, changeMark(file)]))));
}

/** Writes public/engines/: the reader's workers with their WebAssembly inside. Skips what is current. */
export async function buildEngines(): Promise<void> {
  await Promise.all(ENGINES.map(buildEngine));
}

if (require.main === module) void buildEngines();
