import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import type { DocumentReader } from '@/reader/contract';
import type { Machine } from '@/reader/core/capacity';
import { createReader } from '@/reader/core/createReader';
import type { Host } from '@/reader/core/host';

const ROOT = path.join(__dirname, '..', '..');

/** Worker threads run the engines from source, so `inspect` and the tests need no build. */
export function nodeHost(machine?: Partial<Machine>): Host {
  return {
    cores: availableParallelism(),
    memoryBudgetMb: 1024,
    ...machine,
    async spawn(engine) {
      const worker = new Worker(path.join(ROOT, 'reader', 'workers', `${engine}.node.ts`), {
        execArgv: ['--require', path.join(ROOT, 'node_modules', 'tsx', 'dist', 'cjs', 'index.cjs')],
        env: { ...process.env, TSX_TSCONFIG_PATH: path.join(ROOT, 'tsconfig.json') },
      });
      return {
        endpoint: nodeEndpoint(worker),
        onCrash: (listener) => worker.on('error', listener),
        terminate: () => void worker.terminate(),
      };
    },
  };
}

export function createNodeReader(machine?: Partial<Machine>): DocumentReader {
  return createReader(nodeHost(machine));
}
