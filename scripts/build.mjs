// Builds the sample, the reader's engines, the web app and the server, unless nothing has changed.
// With --assets, only the first two, which the phone app needs too.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { buildWeb, filesUnder } from './support/buildWeb.mjs';
import { installIfMissing } from './support/install.mjs';
import { writeEngineLicences } from './support/licences.mjs';
import { root, run } from './support/run.mjs';

installIfMissing();
run('tsx', ['scripts/sample/write.ts']);
run('tsx', ['scripts/buildEngines.ts']);
writeEngineLicences();

if (!process.argv.includes('--assets')) {
  const web = resolve(root, process.env.WEB_DIR ?? 'dist/web');
  const stamp = `${web}.stamp`;
  const buildId = hashOfSources();
  if (!existsSync(web) || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== buildId) {
    await buildWeb(web, buildId);
    writeFileSync(stamp, buildId);
  }
  const { build } = await import('esbuild');
  await build({
    entryPoints: [join(root, 'server/main.ts')],
    outfile: join(root, 'dist/server.cjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
  });
}

function hashOfSources() {
  const { include } = JSON.parse(readFileSync(join(root, 'tsconfig.json'), 'utf8'));
  const inputs = [...include, 'assets', 'public', 'package.json'].filter((name) => name !== 'server');
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const input of inputs) {
    const path = join(root, input);
    for (const file of input.includes('.') ? [path] : filesUnder(path))
      hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}
