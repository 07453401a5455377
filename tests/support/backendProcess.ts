import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export interface Backend {
  url: string;
  dataDir: string;
  stop(): Promise<void>;
}

/** The backend as users run it, on a free loopback port, with the built-in writer and an empty data folder. */
export async function startBackend(command = [process.execPath, 'dist/server.cjs']): Promise<Backend> {
  const dataDir = mkdtempSync(join(tmpdir(), 'protocol-quiz-study-'));
  const webDir = process.env.WEB_DIR;
  const child = spawn(command[0], command.slice(1), {
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: dataDir,
      ...(webDir && { WEB_DIR: resolve(webDir) }),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((found, failed) => {
    child.stdout.on('data', (output) => {
      const [printed] = /http:\/\/[\w.]+:\d+/.exec(String(output)) ?? [];
      if (printed) found(printed);
    });
    exited.then(() => failed(new Error('The backend ended before it printed its URL.')), failed);
  });
  return {
    url,
    dataDir,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** Everything in the backend's data folder, as text. */
export const storedBy = ({ dataDir }: Backend) =>
  readdirSync(dataDir)
    .map((name) => readFileSync(join(dataDir, name), 'utf8'))
    .join('');
