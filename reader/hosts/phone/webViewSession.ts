import { fromByteArray } from 'base64-js';
import { ReadError, type ByteSource, type ReadOptions } from '@/reader/contract';
import { afterRunningFor } from '@/reader/core/runningTime';
import type { BridgeActions, BridgeCall, BridgeOutcome, BridgeResults } from './bridge';

const LOAD_SECONDS = 60;

/** The web view died or never loaded. The file may be sound. */
export class WebViewLost extends ReadError {
  constructor() {
    super('interrupted');
  }
}

type Listeners = Pick<ReadOptions, 'onPages' | 'onScansLeft'>;

interface Pending {
  call: BridgeCall;
  taken: boolean;
  listeners?: Listeners;
  settle(outcome: BridgeOutcome): void;
  fail(reason: unknown): void;
}

let sessions = 0;

/** The app's side of the bridge, for the life of one web view. */
export class WebViewSession {
  readonly key = (sessions += 1);
  ended = false;
  private announced = false;
  private pending: Pending | null = null;
  private wake: (() => void) | null = null;
  private saving: Promise<unknown> = Promise.resolve();
  private readonly cancelLoadLimit = afterRunningFor(LOAD_SECONDS, () => this.lose());

  constructor(
    private readonly file: ByteSource,
    private readonly onEnd: () => void,
  ) {}

  readonly actions: BridgeActions = {
    announce: async () => {
      this.cancelLoadLimit();
      if (this.announced) this.lose();
      this.announced = true;
    },
    nextCall: async () => {
      while (!this.pending || this.pending.taken) await new Promise<void>((wake) => (this.wake = wake));
      this.pending.taken = true;
      return this.pending.call;
    },
    finishCall: async (outcome) => {
      this.pending?.settle(outcome);
      this.pending = null;
    },
    readFile: async (offset, length) => fromByteArray(await this.file.read(offset, length)),
    savePages: async (pages) => {
      // The caller gets its own error back, such as a full disk, and not the bridge's copy of it.
      this.saving = Promise.resolve(this.pending?.listeners?.onPages(pages)).catch((error: unknown) =>
        this.end(error),
      );
      await this.saving;
    },
    countScans: async (left) => this.pending?.listeners?.onScansLeft?.(left),
  };

  async call<Call extends BridgeCall>(
    call: Call,
    listeners?: Listeners,
  ): Promise<BridgeResults[Call['method']]> {
    if (this.ended) throw new WebViewLost();
    const outcome = await new Promise<BridgeOutcome>((settle, fail) => {
      this.pending = { call, taken: false, listeners, settle, fail };
      this.wake?.();
    }).finally(() => this.saving);
    if ('failure' in outcome) throw new ReadError(outcome.failure);
    return outcome.result as BridgeResults[Call['method']];
  }

  /** For when the system ends the web view's process. */
  readonly lose = (): void => this.end(new WebViewLost());

  /** Removes the web view, which frees all that the reader holds. */
  end(reason: unknown = new ReadError('interrupted')): void {
    if (this.ended) return;
    this.ended = true;
    this.cancelLoadLimit();
    this.pending?.fail(reason);
    this.pending = null;
    this.onEnd();
  }
}
