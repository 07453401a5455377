import { Refusal } from './refusal';
import type { Writer } from './writers/writer';

export interface WorkQueue {
  /** Runs `work` when a place is free. Refuses with 429 if the line is full or `giveUp` aborts first. */
  run<T>(work: () => Promise<T>, giveUp: AbortSignal): Promise<T>;
  load(): { running: number; waiting: number };
}

export function createWorkQueue(capacity: Writer['capacity'], retryAfterSeconds: number): WorkQueue {
  const line = new Set<() => void>();
  let running = 0;
  const busy = () => new Refusal(429, 'The question writer is busy. Try again shortly.', retryAfterSeconds);

  // p-queue would keep a request that has left in its line, and counted, until its turn came.
  const waitForPlace = (giveUp: AbortSignal) =>
    new Promise<void>((resolve, reject) => {
      if (line.size >= capacity.waiting || giveUp.aborted) throw busy();
      line.add(resolve);
      giveUp.addEventListener('abort', () => line.delete(resolve) && reject(busy()), { once: true });
    });

  function passPlaceOn(): void {
    const [next] = line;
    if (!next) {
      running -= 1;
      return;
    }
    line.delete(next);
    next();
  }

  return {
    async run(work, giveUp) {
      if (running < capacity.running) running += 1;
      else await waitForPlace(giveUp);
      try {
        return await work();
      } finally {
        passPlaceOn();
      }
    },
    load: () => ({ running, waiting: line.size }),
  };
}
