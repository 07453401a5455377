import { PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';

import { IMPORT_MESSAGES } from '@/domain/library/messages';
import { createNodeReader } from '@/reader/hosts/node';
import { listProtocols } from '@/repositories/protocols';
import { listSections } from '@/repositories/sections';
import { setUpImport } from '@/tests/support/importing';
import { blankPdf, encryptedPdf, passwordPdf, pdfOfPages } from '@/tests/support/samplePdfs';

const text = (value: string) => new TextEncoder().encode(value);

async function importOffline(bytes: Uint8Array, name?: string) {
  const app = await setUpImport({ reader: createNodeReader({ cores: 1 }) });
  app.world.online = false;
  const result = await app.run(bytes, {}, name);
  const sections = (await listSections(app.db, result.id)).map((s) => [s.title, s.startPage, s.endPage]);
  return { ...app, ...result, sections };
}

describe('with the real reader', () => {
  it.each([
    ['password', passwordPdf],
    ['too-many-pages', () => blankPdf(501)],
  ] as const)('%s saves nothing', async (problem, make) => {
    const { outcome, db, files } = await importOffline(await make());
    expect(outcome).toEqual({ kind: 'refused', message: IMPORT_MESSAGES[problem] });
    expect([await listProtocols(db), await files.list()]).toEqual([[], []]);
  });

  it.each([
    ['empty', async () => new Uint8Array(0)],
    ['word-document', async () => text('PK\x03\x04\x14\0\x06\0[Content_Types].xml word/document.xml')],
    ['not-pdf', async () => text('<!doctype html><title>Please sign in</title>')],
    ['truncated', async () => (await pdfOfPages(3)).slice(0, 2000)],
    ['no-text', () => blankPdf(1)],
    [
      'portfolio',
      async () => {
        const document = await PDFDocument.load(await pdfOfPages(1));
        await document.attach(await pdfOfPages(2), 'inner.pdf', { mimeType: 'application/pdf' });
        document.catalog.set(
          document.context.obj('Collection'),
          document.context.obj({ Type: 'Collection' }),
        );
        return document.save();
      },
    ],
  ] as const)('%s is Failed, with its cause', async (problem, make) => {
    const { protocol } = await importOffline(await make());
    expect(protocol).toMatchObject({ status: 'Failed', errorMessage: IMPORT_MESSAGES[problem] });
  });

  it('ordinary oddities change nothing', async () => {
    const clean = await pdfOfPages(3);
    const { sections } = await importOffline(clean);
    expect(sections).toHaveLength(2);
    const oddities: [Uint8Array, string][] = [
      [await encryptedPdf(3), 'no extension'],
      [Buffer.concat([text('junk from a mail server\n'), clean]), `${'Protocólo é'.repeat(20)}.PDF`],
    ];
    for (const [bytes, name] of oddities)
      expect((await importOffline(bytes, name)).sections).toEqual(sections);
  });
});
