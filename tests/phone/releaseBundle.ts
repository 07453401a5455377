import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { run } from '@/scripts/support/run.mjs';

export type Platform = 'ios' | 'android';

/** Writes what Xcode's and Gradle's release builds put in the app. Returns the path of the reader's page. */
export function buildReleaseBundle(platform: Platform, folder: string) {
  mkdirSync(folder);
  const bundle = join(folder, 'main.jsbundle');
  run('expo', [
    'export:embed',
    ...['--platform', platform, '--dev', 'false'],
    ...['--entry-file', 'node_modules/expo-router/entry.js'],
    ...['--bundle-output', bundle, '--assets-dest', folder],
  ]);
  const code = readFileSync(bundle, 'utf8');
  const pages = readdirSync(join(folder, 'www.bundle')).filter(
    (name) => /^[\da-f]{32}\.html$/.test(name) && code.includes(name),
  );
  assert.equal(pages.length, 1, 'The app should name exactly one embedded page.');
  assert.doesNotMatch(
    code,
    /FPDF_LoadPage|TessBaseAPI/,
    'The engines belong in the web view, not in Hermes.',
  );
  return join(folder, 'www.bundle', pages[0]!);
}
