import { PDFDocument } from '@cantoo/pdf-lib';
import { beforeAll, describe, expect, it } from 'vitest';

import { MAX_FILE_BYTES, MAX_PAGES } from '@/domain/protocol/model';
import type { AssembledProtocol } from '@/domain/reading/assembled';
import type { ReadFailure } from '@/reader/contract';
import { createNodeReader } from '@/reader/hosts/node';
import { readWhole, sourceOf } from '@/tests/support/reading';
import { encryptedPdf, passwordPdf, pdfOfBytes, pdfOfPages, samplePdf } from '@/tests/support/samplePdfs';

import * as variants from './variants';

const PAGES = 12;
const reader = createNodeReader({ cores: 1 });
const { latin1 } = variants;

/** All but the boxes, which turn with a page. */
const meaningOf = ({ passages, ...rest }: AssembledProtocol) => ({
  ...rest,
  passages: passages.map(({ box: _box, ...passage }) => passage),
});

let pdf: Uint8Array;
let clean: AssembledProtocol;
beforeAll(async () => {
  pdf = await pdfOfPages(PAGES);
  clean = await readWhole(reader, pdf);
});

describe('an ordinary file reads the same as a clean one', () => {
  it('starts from a file that holds something', () => {
    expect(clean.pages).toHaveLength(PAGES);
    expect(clean.sections.length).toBeGreaterThan(4);
    expect(clean.passages.length).toBeGreaterThan(100);
  });

  it.each<[string, (pdf: Uint8Array) => Promise<Uint8Array> | Uint8Array]>([
    ['linearized', variants.linearized],
    ['with object streams', variants.withObjectStreams],
    ['with a plain cross-reference table', variants.rewritten],
    ['encrypted with no open password', () => encryptedPdf(PAGES)],
    ['with rotated pages', variants.rotated],
    ['stored on landscape sheets', variants.storedLandscape],
    [
      'with junk before the header',
      (bytes) => Buffer.concat([latin1('X-Scanned: yes\r\n'.repeat(300)), bytes]),
    ],
    ['with padding after its end', (bytes) => Buffer.concat([bytes, new Uint8Array(3000)])],
    ['with wrong offsets in its cross-reference table', variants.withWrongOffsets],
    ['with a wrong address for that table', variants.withWrongIndexAddress],
    ['with scripts, which never run', variants.withScripts],
    ['of exactly 100 MB', () => pdfOfBytes(MAX_FILE_BYTES, PAGES)],
  ])('%s', async (_, make) => {
    expect(meaningOf(await readWhole(reader, await make(pdf)))).toEqual(meaningOf(clean));
  });

  it('on one worker or on several', async () => {
    const sample = await samplePdf();
    expect(await readWhole(createNodeReader({ cores: 2 }), sample)).toEqual(await readWhole(reader, sample));
  });
});

describe('limits', () => {
  it('reads 500 pages', async () => {
    const { pages } = await readWhole(reader, await pdfOfPages(MAX_PAGES));
    expect(pages.filter((page) => page.text !== '')).toHaveLength(MAX_PAGES);
  });

  it('reads a page of absurd size in bounded memory', async () => {
    const document = await PDFDocument.create();
    document.addPage([5e6, 5e6]).drawRectangle({ x: 1e6, y: 1e6, width: 1e6, height: 1e6 });
    document.addPage([1e6, 3]).drawRectangle({ x: 0, y: 0, width: 5e5, height: 2 });
    const before = process.memoryUsage.rss();
    let most = before;
    const measure = async () => void (most = Math.max(most, process.memoryUsage.rss()));
    const { pages } = await readWhole(reader, await document.save(), measure);
    expect(pages.map((page) => page.text)).toEqual(['', '']);
    expect(most - before).toBeLessThan(700 * 2 ** 20);
  });
});

describe('a file that cannot be read names its cause', () => {
  it.each<[ReadFailure, (pdf: Uint8Array) => Promise<Uint8Array> | Uint8Array]>([
    ['empty', () => new Uint8Array(0)],
    ['word-document', () => latin1('PK\x03\x04 [Content_Types].xml PK\x03\x04 word/document.xml')],
    ['word-document', () => latin1('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1 an older Word file')],
    ['not-pdf', () => latin1('<!doctype html><title>Sign in</title>')],
    ['portfolio', variants.portfolioOf],
    ['truncated', (bytes) => bytes.subarray(0, bytes.length * 0.7)],
    ['truncated', async (bytes) => (await variants.linearized(bytes)).subarray(0, bytes.length * 0.7)],
    ['damaged', () => latin1('%PDF-1.7\nnothing here\nstartxref\n9\n%%EOF\n')],
    ['password', passwordPdf],
    ['too-many-pages', () => pdfOfPages(MAX_PAGES + 1)],
  ])('%s', async (failure, make) => {
    await expect(reader.open(sourceOf(await make(pdf)))).rejects.toMatchObject({ failure });
  });
});
