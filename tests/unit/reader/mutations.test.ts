import { decodePDFRawStream, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { ReadError } from '@/reader/contract';
import { createNodeReader } from '@/reader/hosts/node';
import { createPdfEngine } from '@/reader/workers/pdfEngine';
import { everyPage, readWhole, sourceOf } from '@/tests/support/reading';
import { pdfOfPages } from '@/tests/support/samplePdfs';

import { latin1, rewritten, textOf } from './variants';

const RUNS = Number(process.env.MUTATIONS ?? 120);
const MEMORY_CAP = 1024 * 2 ** 20;
const WILD_NUMBERS = [
  '0',
  '-1',
  '0.0001',
  '99999',
  '-32768',
  '2147483647',
  '340000000000000000000000000000000000000',
];

/** With its page contents in the clear, so that a mutation reaches the layout and not only a decompressor. */
const uncompressed = (pdf: Uint8Array) =>
  rewritten(pdf, ({ context }) => {
    for (const [ref, stream] of context.enumerateIndirectObjects()) {
      if (!(stream instanceof PDFRawStream)) continue;
      const contents = decodePDFRawStream(stream).decode();
      stream.dict.delete(PDFName.of('Filter'));
      context.assign(ref, PDFRawStream.of(stream.dict, contents));
    }
  });

const mutations = fc.array(
  fc.record({
    kind: fc.constantFrom('flip', 'cut', 'repeat', 'number', 'number', 'reference'),
    place: fc.noBias(fc.integer({ min: 0, max: 999_999 })),
    amount: fc.noBias(fc.integer({ min: 1, max: 2000 })),
  }),
  { minLength: 1, maxLength: 60, size: 'max' },
);
type Mutations = typeof mutations extends fc.Arbitrary<infer Value> ? Value : never;

function mutate(pdf: string, steps: Mutations) {
  const changed = steps.reduce((text, { kind, place, amount }) => {
    const at = Math.floor((text.length * place) / 1e6);
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    if (kind === 'flip') return head + String.fromCharCode(amount % 256) + tail.slice(1);
    if (kind === 'cut') return head + tail.slice(amount % 200);
    if (kind === 'repeat') return head + tail.slice(0, amount).repeat(5) + tail;
    if (kind === 'reference') return head + tail.replace(/\d+ 0 R/, `${amount % 40} 0 R`);
    return head + tail.replace(/-?\d+(\.\d+)?/, WILD_NUMBERS[amount % WILD_NUMBERS.length]!);
  }, pdf);
  return latin1(changed);
}

let sample: string;
beforeAll(async () => {
  sample = textOf(await uncompressed(await pdfOfPages(9)));
});

// In this thread, where no supervisor would turn a throw into an unreadable page.
it('no mutation of the sample makes extraction, layout or sectioning throw', async () => {
  const wasm = readFileSync('node_modules/@embedpdf/pdfium/dist/pdfium.wasm');
  const before = process.memoryUsage.rss();
  let read = 0;
  await fc.assert(
    fc.asyncProperty(mutations, async (steps) => {
      const engine = createPdfEngine(wasm);
      const file = sourceOf(mutate(sample, steps));
      await engine.start(file.size, file.read);
      const opened = await engine.open();
      if ('failure' in opened) return;
      const { pages, scans } = await engine.readText(everyPage(opened));
      const blanks = await Promise.all(scans.map((pageNumber) => engine.layOutUnreadable(pageNumber)));
      expect((await engine.assemble([...pages, ...blanks])).pages).toHaveLength(opened.pageCount);
      expect(process.memoryUsage.rss() - before).toBeLessThan(MEMORY_CAP);
      read += 1;
    }),
    { numRuns: RUNS, endOnFailure: true },
  );
  expect(read).toBeGreaterThan(RUNS / 2);
});

it('the whole reader ends each mutated file with all its pages or a named cause', async () => {
  const reader = createNodeReader({ cores: 1 });
  await fc.assert(
    fc.asyncProperty(mutations, async (steps) => {
      const outcome = await readWhole(reader, mutate(sample, steps)).catch(
        (error: unknown) => error as ReadError,
      );
      if (outcome instanceof ReadError) expect(outcome.failure).not.toBe('interrupted');
      else
        expect(outcome.pages.map((page) => page.pageNumber)).toEqual(
          everyPage({ pageCount: outcome.pages.length }),
        );
    }),
    { numRuns: Math.ceil(RUNS / 20), endOnFailure: true },
  );
});
