import { proxy, type Remote } from 'comlink';
import { ReadError, type ByteSource } from '@/reader/contract';
import type { Opened, PdfEngine } from '@/reader/workers/contract';
import type { Host } from './host';
import { SupervisedWorker, TaskFailure } from './supervisedWorker';

const PAGE_SECONDS = 30;
/** Any task may have to load the file first, and a phone's bridge is slow. */
const LOADING_SECONDS_PER_MB = 1;

/** A worker that has the file open, and opens it again whenever it has to be replaced. */
export class PdfWorker {
  private readonly worker: SupervisedWorker<PdfEngine>;

  constructor(
    host: Host,
    private readonly file: ByteSource,
  ) {
    const read: ByteSource['read'] = (offset, length) =>
      file.read(offset, length).catch((error: unknown) => {
        // Storage that fails says nothing about the PDF, so the task is interrupted rather than failed.
        this.stop();
        throw error;
      });
    this.worker = new SupervisedWorker<PdfEngine>(
      () => host.spawn('pdf'),
      (engine) => engine.start(file.size, proxy(read)),
    );
  }

  /** Resolves with the page count, or rejects with the `ReadError` that names what is wrong. */
  async open(): Promise<number> {
    const opened = await this.run<Opened>((engine) => engine.open()).catch((error: unknown): Opened => {
      if (error instanceof TaskFailure) return { failure: 'damaged' };
      throw error;
    });
    if ('pageCount' in opened) return opened.pageCount;
    this.stop();
    throw new ReadError(opened.failure);
  }

  run<T>(task: (engine: Remote<PdfEngine>) => Promise<T>, seconds = PAGE_SECONDS): Promise<T> {
    return this.worker.run(seconds + (LOADING_SECONDS_PER_MB * this.file.size) / 2 ** 20, task);
  }

  startEarly(): void {
    this.worker.startEarly();
  }

  stop(): void {
    this.worker.stop();
  }
}
