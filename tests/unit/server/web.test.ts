import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { startBackend, temporaryFolder } from '@/tests/support/backend';

const SCRIPT = `entry-${'a1'.repeat(16)}.js`;

async function startWithWebBuild(env = {}) {
  const folder = await temporaryFolder();
  const webDir = path.join(folder, 'web');
  await mkdir(webDir);
  await writeFile(path.join(folder, 'outside.txt'), 'private');
  await writeFile(path.join(webDir, 'index.html'), '<title>App</title>');
  await writeFile(path.join(webDir, SCRIPT), 'plain');
  await writeFile(path.join(webDir, `${SCRIPT}.gz`), gzipSync('packed'));
  return startBackend({ WEB_DIR: webDir, ...env });
}

describe('the web build', () => {
  it.each(['/', '/quiz/12/results', '/viewer?quote=0.5+mg', '/feedback'])(
    'opens the app at %s',
    async (route) => {
      const response = await fetch((await startWithWebBuild()).url + route);
      expect([response.status, await response.text()]).toEqual([200, '<title>App</title>']);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
    },
  );

  it('sends the compressed copy to those who take it, to be kept for good', async () => {
    const { url } = await startWithWebBuild();
    const packed = await fetch(`${url}/${SCRIPT}`);
    expect(await packed.text()).toBe('packed');
    expect(packed.headers.get('content-type')).toContain('javascript');
    expect(packed.headers.get('cache-control')).toContain('immutable');
    const plain = await fetch(`${url}/${SCRIPT}`, { headers: { 'accept-encoding': 'identity' } });
    expect(await plain.text()).toBe('plain');
  });

  it.each(['/missing.js', '/..%2foutside.txt', '/%2e%2e/outside.txt'])('has nothing at %s', async (route) => {
    const response = await fetch((await startWithWebBuild()).url + route);
    expect([403, 404]).toContain(response.status);
    expect(await response.text()).not.toMatch(/private|<title>/);
  });

  it('still serves the API when there is no build', async () => {
    const { url, health } = await startBackend();
    expect((await fetch(`${url}/progress`)).status).toBe(404);
    expect(await health()).toMatchObject({ status: 'ok' });
  });

  it('lets only the listed origins call it', async () => {
    const { url } = await startWithWebBuild({ ALLOWED_ORIGINS: 'http://localhost:8081' });
    const allowed = async (origin: string) =>
      (await fetch(`${url}/health`, { headers: { origin } })).headers.get('access-control-allow-origin');
    expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await allowed('https://example.org')).toBeNull();
  });
});
