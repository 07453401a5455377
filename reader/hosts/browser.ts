import type { Host } from '@/reader/core/host';
import type { EngineName } from '@/reader/workers/contract';

/** Safari does not tell. */
const ASSUMED_DEVICE_GB = 4;
const BUDGET_MB_PER_DEVICE_GB = 100;

/** Web Workers, for the web app and for a phone's web view, which find the engines' scripts differently. */
export function browserHost(locate: (engine: EngineName) => Promise<string>): Host {
  const deviceGb = (navigator as { deviceMemory?: number }).deviceMemory ?? ASSUMED_DEVICE_GB;
  return {
    cores: navigator.hardwareConcurrency,
    memoryBudgetMb: Math.min(deviceGb, 8) * BUDGET_MB_PER_DEVICE_GB,
    async spawn(engine) {
      const worker = new Worker(await locate(engine));
      return {
        endpoint: worker,
        onCrash: (listener) =>
          worker.addEventListener('error', (event) => listener(new Error(event.message))),
        terminate: () => worker.terminate(),
      };
    },
  };
}
