import { transfer } from 'comlink';
import type { Picture } from '@/domain/ocr/picture';
import { ReadError, type ByteSource, type ReadOptions, type ReadPage } from '@/reader/contract';
import type { OcrEngine } from '@/reader/workers/contract';
import { ocrWorkerCount, pdfWorkerCount } from './capacity';
import type { Host } from './host';
import { PdfWorker } from './pdfWorker';
import { SupervisedWorker, TaskFailure } from './supervisedWorker';

const BATCH_PAGES = 6;
const OCR_SECONDS = 180;
/** Each such page may cost a whole time limit, so a file full of them is refused. */
const MAX_UNREADABLE_PAGES = 5;

/** One call of `readPages`: the text pages first, on several workers, and then the scans. */
export class PageReading {
  private readonly helpers: { stop(): void }[] = [];
  private readonly scans: number[] = [];
  private readonly drawnAhead = new Map<number, Promise<Picture>>();
  private scansLeft = 0;
  private unreadable = 0;
  private saving: Promise<void> = Promise.resolve();
  private stopped = false;

  constructor(
    private readonly host: Host,
    private readonly file: ByteSource,
    private readonly main: PdfWorker,
    private readonly spares: PdfWorker[],
    private readonly options: ReadOptions,
  ) {}

  async read(pageNumbers: number[]): Promise<void> {
    const { signal } = this.options;
    signal.addEventListener('abort', this.stop);
    try {
      if (signal.aborted) throw new ReadError('interrupted');
      await this.readTextPages(pageNumbers);
      await this.readScans();
      await this.saving;
    } catch (error) {
      this.stop();
      // The caller must not see a save land after this call has ended.
      await this.saving.catch(() => undefined);
      throw signal.aborted ? (signal.reason ?? error) : error;
    } finally {
      signal.removeEventListener('abort', this.stop);
    }
  }

  readonly stop = (): void => {
    this.stopped = true;
    this.stopHelpers();
    this.main.stop();
  };

  private async readTextPages(pageNumbers: number[]): Promise<void> {
    const waiting = [...pageNumbers];
    const count = pdfWorkerCount(this.host, this.file.size, waiting.length);
    const extra = Array.from(
      { length: count - 1 },
      () => this.spares.pop() ?? new PdfWorker(this.host, this.file),
    );
    this.stopHelpers();
    this.helpers.push(...extra);
    await Promise.all(
      [this.main, ...extra].map(async (worker) => {
        while (waiting.length > 0) {
          // Batches shrink toward the end, so that the workers finish together.
          const size = Math.min(BATCH_PAGES, Math.ceil(waiting.length / (2 * count)));
          await this.readBatch(worker, waiting.splice(0, size));
        }
      }),
    );
    this.stopHelpers();
  }

  private async readBatch(worker: PdfWorker, batch: number[]): Promise<void> {
    const read = await this.attempt(() => worker.run((engine) => engine.readText(batch)));
    if (read) {
      this.scans.push(...read.scans);
      if (read.scans.length > 0) this.countScans(read.scans.length);
      await this.save(read.pages);
    } else if (batch.length === 1) {
      await this.save([await this.giveUpOn(batch[0]!, worker)]);
    } else {
      for (const pageNumber of batch) await this.readBatch(worker, [pageNumber]);
    }
  }

  private async readScans(): Promise<void> {
    if (this.scans.length === 0) return;
    const waiting = this.scans.sort((a, b) => a - b);
    const workers = Array.from(
      { length: ocrWorkerCount(this.host, this.file.size, waiting.length) },
      () =>
        new SupervisedWorker<OcrEngine>(
          () => this.host.spawn('ocr'),
          (engine) => engine.start(),
        ),
    );
    this.helpers.push(...workers);
    await Promise.all(
      workers.map(async (worker) => {
        worker.startEarly();
        while (waiting.length > 0) {
          this.drawAhead(waiting.slice(0, workers.length + 1));
          const pageNumber = waiting.shift()!;
          const scan = (): Promise<ReadPage> => this.readScan(worker, pageNumber);
          // A second try, because a worker that ran out of memory starts afresh.
          const page =
            (await this.attempt(scan)) ??
            (await this.attempt(scan)) ??
            (await this.giveUpOn(pageNumber, this.main));
          await this.save([page]);
          this.countScans(-1);
        }
        worker.stop();
      }),
    );
  }

  /** So that an OCR worker finds its next picture ready. */
  private drawAhead(pageNumbers: number[]): void {
    for (const pageNumber of pageNumbers.filter((number) => !this.drawnAhead.has(number))) {
      const picture = this.draw(pageNumber);
      // Whoever takes the picture sees this failure.
      picture.catch(() => undefined);
      this.drawnAhead.set(pageNumber, picture);
    }
  }

  private draw(pageNumber: number): Promise<Picture> {
    this.checkRunning();
    return this.main.run((engine) => engine.drawScan(pageNumber));
  }

  private async readScan(ocr: SupervisedWorker<OcrEngine>, pageNumber: number): Promise<ReadPage> {
    const drawing = this.drawnAhead.get(pageNumber) ?? this.draw(pageNumber);
    this.drawnAhead.delete(pageNumber);
    const picture = await drawing;
    this.checkRunning();
    const recognition = await ocr.run(OCR_SECONDS, (engine) =>
      engine.recognise(transfer(picture, [picture.pixels.buffer])),
    );
    this.checkRunning();
    return this.main.run((engine) => engine.layOutScan(pageNumber, recognition));
  }

  private giveUpOn(pageNumber: number, worker: PdfWorker): Promise<ReadPage> {
    this.checkRunning();
    this.unreadable += 1;
    if (this.unreadable > MAX_UNREADABLE_PAGES) throw new ReadError('damaged');
    return worker.run((engine) => engine.layOutUnreadable(pageNumber));
  }

  /** Null when the task brought its worker down. */
  private async attempt<T>(task: () => Promise<T>): Promise<T | null> {
    this.checkRunning();
    try {
      return await task();
    } catch (error) {
      if (error instanceof TaskFailure) return null;
      throw error;
    }
  }

  /** Saves run one at a time, while the worker goes on to its next pages. */
  private async save(pages: ReadPage[]): Promise<void> {
    if (pages.length === 0) return;
    const earlier = this.saving;
    this.saving = earlier.then(() => (this.stopped ? undefined : this.options.onPages(pages)));
    // Whoever saves next, or the end of the reading, sees this failure.
    this.saving.catch(() => undefined);
    await earlier;
  }

  private countScans(change: number): void {
    this.scansLeft += change;
    if (!this.stopped) this.options.onScansLeft?.(this.scansLeft);
  }

  /** A task given to a stopped worker would start it again. */
  private checkRunning(): void {
    if (this.stopped) throw new ReadError('interrupted');
  }

  private stopHelpers(): void {
    for (const helper of [...this.helpers.splice(0), ...this.spares.splice(0)]) helper.stop();
  }
}
