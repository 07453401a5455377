import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';

import { startBackend } from '@/tests/support/backendProcess';

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, stdio: 'pipe', maxBuffer: 2 ** 26 });

const sources = {
  'a tarball'(folder: string) {
    npm('.', 'pack', '--pack-destination', folder);
    return join(folder, readdirSync(folder)[0]);
  },
  'a git URL': () => `git+${pathToFileURL(process.cwd())}`,
};

for (const [name, source] of Object.entries(sources)) {
  test(`installed from ${name}, the command serves an app that imports`, async ({ page }) => {
    test.setTimeout(1_200_000);
    const folder = mkdtempSync(join(tmpdir(), 'installed-'));
    const address = source(folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', address);

    const backend = await startBackend([join(folder, 'node_modules/.bin/protocol-quiz-study')]);
    try {
      await page.goto(`${backend.url}/import`);
      await page.getByRole('button', { name: /Try the sample protocol/ }).click();
      await expect(page.getByText('It works offline from now on')).toBeVisible({ timeout: 120_000 });
    } finally {
      await backend.stop();
      rmSync(folder, { recursive: true });
    }
  });
}
