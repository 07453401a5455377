import { wrap, type Endpoint, type Remote } from 'comlink';
import { ReadError } from '@/reader/contract';
import { afterRunningFor } from './runningTime';

/** A worker as its host starts it. */
export interface Thread {
  endpoint: Endpoint;
  onCrash(listener: (cause: unknown) => void): void;
  terminate(): void;
}

/** The worker threw, crashed or hung on this one task. The next task gets a fresh worker. */
export class TaskFailure extends Error {}

const START_SECONDS = 120;

function interrupt(cause: unknown): never {
  throw Object.assign(new ReadError('interrupted'), { cause });
}

interface Running<Api> {
  api: Remote<Api>;
  end(cause: unknown): void;
  /** Rejects when the thread ends, since a call to a dead worker never settles. */
  ended: Promise<never>;
}

/** Runs one task at a time on a worker that starts when needed and is replaced after any failure. */
export class SupervisedWorker<Api> {
  private running: Running<Api> | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private stops = 0;

  constructor(
    private readonly spawn: () => Promise<Thread>,
    private readonly prepare: (api: Remote<Api>) => Promise<void>,
  ) {}

  /** Rejects with a `TaskFailure`, or with 'interrupted' when the worker was stopped or cannot start. */
  run<T>(seconds: number, task: (api: Remote<Api>) => Promise<T>): Promise<T> {
    const stops = this.stops;
    const result = this.queue.then(async () => {
      if (stops !== this.stops) throw new ReadError('interrupted');
      const running = this.running ?? (await this.start(stops).catch(interrupt));
      return this.guard(running, seconds, task).catch((cause: unknown) => {
        throw stops === this.stops ? new TaskFailure(String(cause), { cause }) : new ReadError('interrupted');
      });
    });
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** Starts the worker ahead of its first task. If it cannot start, that task tries again and says so. */
  startEarly(): void {
    this.run(START_SECONDS, async () => undefined).catch(() => undefined);
  }

  /** Frees the worker's memory and rejects every task given so far. */
  stop(): void {
    this.stops += 1;
    this.running?.end(new Error('Stopped'));
  }

  private async start(stops: number): Promise<Running<Api>> {
    const thread = await this.spawn();
    if (stops !== this.stops) {
      thread.terminate();
      throw new Error('Stopped');
    }
    let reject: (cause: unknown) => void;
    const running: Running<Api> = {
      api: wrap<Api>(thread.endpoint),
      ended: new Promise((_, fail) => (reject = fail)),
      end: (cause) => {
        if (this.running === running) this.running = null;
        thread.terminate();
        reject(cause);
      },
    };
    thread.onCrash(running.end);
    this.running = running;
    await this.guard(running, START_SECONDS, this.prepare);
    return running;
  }

  private async guard<T>(
    running: Running<Api>,
    seconds: number,
    task: (api: Remote<Api>) => Promise<T>,
  ): Promise<T> {
    const cancel = afterRunningFor(seconds, () => running.end(new Error(`No answer in ${seconds} s`)));
    try {
      return await Promise.race([task(running.api), running.ended]);
    } catch (cause) {
      // After a trap, the WebAssembly heap cannot be trusted.
      running.end(cause);
      throw cause;
    } finally {
      cancel();
    }
  }
}
