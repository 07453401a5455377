import { afterEach, describe, expect, it, vi } from 'vitest';

import type { ReadOptions, ReadPage } from '@/reader/contract';
import { ocrWorkerCount, pdfWorkerCount } from '@/reader/core/capacity';
import { createReader } from '@/reader/core/createReader';
import { everyPage, readWhole, sourceOf } from '@/tests/support/reading';

import { fakeHost } from './fakeHost';

const FILE = sourceOf(new Uint8Array(10));
const MB = 2 ** 20;

async function start(faults: Parameters<typeof fakeHost>[0], options: Partial<ReadOptions> = {}) {
  const fake = fakeHost(faults);
  const document = await createReader(fake.host).open(FILE);
  const saved: ReadPage[] = [];
  const reading = document.readPages(everyPage(document), {
    signal: new AbortController().signal,
    ...options,
    async onPages(pages) {
      await options.onPages?.(pages);
      saved.push(...pages);
    },
  });
  const numbers = (layout?: string) =>
    saved
      .filter((page) => !layout || page.layout === layout)
      .map((page) => page.pageNumber)
      .sort((a, b) => a - b);
  return { ...fake, document, reading, numbers };
}

afterEach(() => vi.useRealTimers());

describe('the reader’s core', () => {
  it('gives every page once, counts the scans down, and leaves no worker behind', async () => {
    const counts: number[] = [];
    const run = await start({ scans: [3, 17, 40] }, { onScansLeft: (left) => counts.push(left) });
    await run.reading;
    expect(run.numbers()).toEqual(everyPage(run.document));
    expect(run.numbers('scan')).toEqual([3, 17, 40]);
    expect(counts.slice(-4)).toEqual([3, 2, 1, 0]);
    expect(run.seen.mostAlive).toBe(3);
    await run.document.close();
    expect(run.alive.size).toBe(0);
  });

  it('starts workers while a long file opens, and leaves none behind if it is never read', async () => {
    const { host, alive } = fakeHost({ cores: 4 });
    const document = await createReader(host).open(sourceOf(new Uint8Array(2 * MB)));
    expect(alive.size).toBe(4);
    await document.close();
    expect(alive.size).toBe(0);
  });

  it.each([2, 100])(
    'reads %i pages with the workers that it started early, and stops them',
    async (pageCount) => {
      const { host, alive, seen } = fakeHost({ cores: 4, pageCount });
      const { pages } = await readWhole(createReader(host), new Uint8Array(2 * MB));
      expect(pages).toHaveLength(pageCount);
      expect([seen.mostAlive, alive.size]).toEqual([4, 0]);
    },
  );

  it('leaves no worker behind when a long file cannot be opened', async () => {
    const { host, alive } = fakeHost({ cores: 4 });
    const file = { size: 2 * MB, read: () => Promise.reject(new Error('I/O')) };
    await expect(createReader(host).open(file)).rejects.toThrow();
    expect(alive.size).toBe(0);
  });

  it('saves one batch at a time', async () => {
    let saving = 0;
    const overlaps: number[] = [];
    const onPages = async () => {
      overlaps.push(saving++);
      await new Promise((resolve) => setImmediate(resolve));
      saving--;
    };
    await (
      await start({ cores: 4, pageCount: 100 }, { onPages })
    ).reading;
    expect(new Set(overlaps)).toEqual(new Set([0]));
  });

  it('loses only the page that crashes its worker', async () => {
    const run = await start({ crashesOn: [9] });
    await run.reading;
    expect(run.numbers('unreadable')).toEqual([9]);
    expect(run.numbers()).toEqual(everyPage(run.document));
  });

  it('loses only the page that hangs its worker', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const run = await start({ hangsOn: [2], cores: 1 });
    // Once in its batch, and once alone.
    for (const hangs of [1, 2]) {
      while (run.seen.hung < hangs) await new Promise((resolve) => setImmediate(resolve));
      vi.advanceTimersByTime(31_000);
    }
    await run.reading;
    expect(run.numbers('unreadable')).toEqual([2]);
    expect(run.numbers()).toHaveLength(40);
  });

  it('calls a file damaged when page after page brings the reader down', async () => {
    const run = await start({ crashesOn: [1, 2, 3, 4, 5, 6] });
    await expect(run.reading).rejects.toMatchObject({ failure: 'damaged' });
    expect(run.alive.size).toBe(0);
  });

  it.each([
    [1, 'scan'],
    [2, 'unreadable'],
  ])('after %i OCR failures the page is saved as %s', async (ocrFailures, layout) => {
    const run = await start({ scans: [5], ocrFailures });
    await run.reading;
    expect(run.numbers(layout)).toEqual([5]);
  });

  it('stops at once when cancelled, and can go on afterwards', async () => {
    const cancel = new AbortController();
    const run = await start({}, { signal: cancel.signal, onPages: async () => cancel.abort('cancelled') });
    await expect(run.reading).rejects.toBe('cancelled');
    expect(run.alive.size).toBe(0);
    expect(run.numbers().length).toBeLessThanOrEqual(6);

    const onPages = vi.fn(async () => undefined);
    await run.document.readPages([40], { signal: new AbortController().signal, onPages });
    expect(onPages).toHaveBeenCalledWith([expect.objectContaining({ pageNumber: 40 })]);
  });

  it('rejects with the caller’s own error when a save fails', async () => {
    const full = new Error('The disk is full');
    const run = await start({}, { onPages: () => Promise.reject(full) });
    await expect(run.reading).rejects.toBe(full);
    expect(run.alive.size).toBe(0);
  });

  it('does not blame the PDF when storage fails', async () => {
    const file = { size: 10, read: () => Promise.reject(new Error('I/O')) };
    await expect(createReader(fakeHost().host).open(file)).rejects.toMatchObject({ failure: 'interrupted' });
  });
});

describe('how many workers', () => {
  const phone = { cores: 8, memoryBudgetMb: 400 };

  it('follows the cores, the memory and the work', () => {
    expect(pdfWorkerCount(phone, 3 * MB, 300)).toBe(4);
    expect(pdfWorkerCount({ ...phone, cores: 2 }, 3 * MB, 300)).toBe(2);
    expect(pdfWorkerCount(phone, 3 * MB, 10)).toBe(1);
    expect(pdfWorkerCount({ cores: 8, memoryBudgetMb: 800 }, 100 * MB, 500)).toBe(1);
    expect(ocrWorkerCount(phone, 3 * MB, 50)).toBe(2);
    expect(ocrWorkerCount(phone, 100 * MB, 50)).toBe(1);
    expect(ocrWorkerCount({ cores: 8, memoryBudgetMb: 800 }, 3 * MB, 1)).toBe(1);
  });
});
