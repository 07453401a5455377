import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { gzipSync } from 'node:zlib';

import { root, run } from './run.mjs';

export const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();

/** The web export, its offline worker, and a compressed copy of each large script. */
export async function buildWeb(folder, buildId) {
  run('expo', ['export', '--platform', 'web', '--output-dir', folder]);
  const files = filesUnder(folder);
  const { build } = await import('esbuild');
  await build({
    entryPoints: [join(root, 'services/offline/serviceWorker.js')],
    outfile: join(folder, 'service-worker.js'),
    define: {
      BUILD_ID: JSON.stringify(buildId),
      BUILD_FILES: JSON.stringify(files.map((file) => `/${relative(folder, file).replaceAll(sep, '/')}`)),
    },
  });
  for (const file of files.filter((name) => /\.(js|wasm)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}
