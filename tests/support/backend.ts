import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import type { GenerateRequest } from '@/domain/generation/contract';
import { createServer } from '@/server/createServer';
import { readSettings } from '@/server/settings';
import type { Writer } from '@/server/writers/writer';

export async function temporaryFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'backend-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The real backend on a free loopback port, with its own data folder. It stops when the test ends. */
export async function startBackend(env: Record<string, string> = {}, writer?: Writer) {
  const dataDir = await temporaryFolder();
  const app = await createServer(readSettings({ DATA_DIR: dataDir, WEB_DIR: dataDir, ...env }), writer);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const post = (route: string, body: unknown, init: RequestInit = {}) =>
    fetch(url + route, {
      method: 'POST',
      body: typeof body === 'string' ? body : JSON.stringify(body),
      ...init,
      headers: { 'content-type': 'application/json', ...init.headers },
    });
  const health = async () => (await fetch(`${url}/health`)).json();
  return { app, url, dataDir, post, health };
}

export const seizureRequest: GenerateRequest = {
  kind: 'questions',
  sectionTitle: 'Seizure',
  category: 'Treatment',
  chunks: [{ page: 3, text: '[scope] {"for":"adult"}\n[p0] Give midazolam 7 mg IM.' }],
};

export const feedbackReport = { type: 'Bug', text: 'The chart is blank.', includeDevice: false };
