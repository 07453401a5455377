import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { build } from 'esbuild';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { loadFeedback } from '@/server/feedbackFile';
import { feedbackReport, seizureRequest, temporaryFolder } from '@/tests/support/backend';
import { startModelServer } from '@/tests/support/modelServer';

const CLIENTS = 200;
const ROUNDS = 10;
/** The clients send some 80 MB of text in all, so a server that held on to it would die. */
const HEAP_MB = 64;

let bundle: string;
beforeAll(async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'command-'));
  bundle = path.join(folder, 'server.cjs');
  await build({ entryPoints: ['server/main.ts'], outfile: bundle, bundle: true, platform: 'node' });
  return () => rm(folder, { recursive: true });
});

const run = (args: string[], env = {}) =>
  promisify(execFile)(process.execPath, [bundle, ...args], { env } as object);

async function serve(env = {}) {
  const DATA_DIR = await temporaryFolder();
  const server = spawn(process.execPath, [`--max-old-space-size=${HEAP_MB}`, bundle], {
    env: { PORT: '0', DATA_DIR, ...env } as any,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void server.kill('SIGKILL'));
  const url = /http:\S+/.exec(String(await once(server.stdout, 'data')))![0];
  const post = async (route: string, body: object) => {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(url + route, { method: 'POST', headers, body: JSON.stringify(body) });
    await response.arrayBuffer();
    return response;
  };
  return { server, url, post, DATA_DIR };
}

describe('the command', () => {
  it('explains itself, and refuses what it does not know', async () => {
    expect((await run(['--help'])).stdout).toContain('MODEL_URL');
    await expect(run(['serve'])).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('Usage') });
  });

  it('serves, prints feedback, names a port in use and stops cleanly', async () => {
    const { server, url, post, DATA_DIR } = await serve();
    expect(url).toContain('127.0.0.1');
    await post('/feedback', feedbackReport);
    expect((await run(['feedback'], { DATA_DIR })).stdout).toContain(feedbackReport.text);
    await expect(run([], { DATA_DIR, PORT: new URL(url).port })).rejects.toThrow('is in use');
    server.kill('SIGTERM');
    expect(await once(server, 'exit')).toEqual([0, null]);
  });

  it('holds up under 200 clients and a slow model, and loses no accepted feedback when killed', async () => {
    const atModel = { now: 0, most: 0 };
    const model = await startModelServer(async () => {
      atModel.most = Math.max(atModel.most, (atModel.now += 1));
      await sleep(100);
      atModel.now -= 1;
      return '{}';
    });
    const { server, url, post, DATA_DIR } = await serve({
      ...model.env,
      MODEL_CONCURRENCY: '2',
      ANSWER_WITHIN_MS: '100000',
      GENERATE_PER_MINUTE: '100000',
      FEEDBACK_PER_MINUTE: '100000',
    });
    const filler = { page: 4, text: 'A long note on the history of the service.\n'.repeat(139) };
    const request = { ...seizureRequest, chunks: [...seizureRequest.chunks, ...Array(7).fill(filler)] };

    const answers: string[] = [];
    const accepted: string[] = [];
    await Promise.all(
      Array.from({ length: CLIENTS }, async (_, client) => {
        for (let round = 0; round < ROUNDS; round += 1) {
          const { status, headers } = await post('/generate', request);
          answers.push(`${status} ${headers.has('retry-after')}`);
          if (round < 2) {
            const text = `Client ${client}, round ${round}`;
            if ((await post('/feedback', { ...feedbackReport, text })).status === 204) accepted.push(text);
          }
          if (status === 200) return;
        }
      }),
    );

    expect(new Set(answers)).toEqual(new Set(['200 false', '429 true']));
    expect(atModel.most).toBe(2);
    expect(await (await fetch(`${url}/health`)).json()).toMatchObject({ running: 0, waiting: 0 });
    server.kill('SIGKILL');
    expect(accepted.length).toBeGreaterThanOrEqual(CLIENTS);
    expect((await loadFeedback(DATA_DIR)).map(({ text }) => text).sort()).toEqual(accepted.sort());
  });
});
