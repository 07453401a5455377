import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';
import { openBytes } from '@/tests/support/openBytes';
import { encryptedPdf, passwordPdf } from '@/tests/support/samplePdfs';
import { documentOf, type Sheet } from './sheets';

const latin = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));
const onePage = () => documentOf((sheet) => sheet.text(72, 200, 'Check the pulse.'));
const plainText = async () =>
  Buffer.from(await (await onePage()).save({ useObjectStreams: false })).toString('latin1');

async function blankPages(count: number) {
  const document = await PDFDocument.create();
  for (let page = 0; page < count; page++) document.addPage();
  return document.save();
}

async function withAttachment(isPortfolio: boolean) {
  const document = await onePage();
  await document.attach(await blankPages(1), 'inner.pdf');
  if (isPortfolio)
    document.catalog.set(PDFName.of('Collection'), document.context.obj({ Type: 'Collection' }));
  return document.save({ useObjectStreams: false });
}

describe('a file that is refused', () => {
  it.each([
    ['empty', async () => new Uint8Array()],
    ['word-document', async () => latin('PK\x03\x04 [Content_Types].xml word/document.xml')],
    ['word-document', async () => latin('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1')],
    ['not-pdf', async () => latin('<html>Please sign in</html>')],
    ['truncated', async () => latin((await plainText()).slice(0, 700))],
    ['truncated', async () => latin(`${await plainText()}\n20 0 obj\n<< /Length 900 >>\nstream\nabc`)],
    ['damaged', async () => latin('%PDF-1.7\nnothing of use\n%%EOF')],
    ['portfolio', () => withAttachment(true)],
    ['password', passwordPdf],
    ['too-many-pages', () => blankPages(501)],
  ])('is named as %s', async (failure, bytes) => {
    await expect(openBytes(await bytes())).rejects.toMatchObject({ failure });
  });
});

describe('a file that opens', () => {
  it.each([
    [
      'junk before its header',
      async () => latin('Content-Type: application/pdf\n'.repeat(200) + (await plainText())),
    ],
    ['padding after its end', async () => latin((await plainText()) + '\0'.repeat(200_000))],
    [
      'a wrong index offset',
      async () => latin((await plainText()).replace(/startxref\s+\d+/, 'startxref\n17')),
    ],
    ['a wrong index', async () => latin((await plainText()).replace(/\d{10}(?= 00000 n)/g, '0000000003'))],
    ['object streams', async () => (await onePage()).save({ useObjectStreams: true })],
    ['an attachment', () => withAttachment(false)],
  ])('with %s reads as a clean one', async (_, bytes) => {
    const pdf = await openBytes(await bytes());
    expect(pdf.extractPage(1).words.map((word) => word.text)).toEqual(['Check', 'the', 'pulse.']);
  });

  it('may be encrypted, or have 500 pages', async () => {
    expect((await openBytes(await encryptedPdf())).extractPage(1).words.length).toBeGreaterThan(3);
    expect((await openBytes(await blankPages(500))).pageCount).toBe(500);
  });

  it('may be so large that PDFium is reopened along the way', async () => {
    const pages = [1, 2, 3, 4].map((page) => (sheet: Sheet) => sheet.text(72, 200, `Page${page}`));
    const document = await documentOf(...pages);
    document.context.register(document.context.stream(new Uint8Array(40_000_000)));
    const pdf = await openBytes(await document.save());
    expect([1, 2, 3, 4, 1].map((page) => pdf.extractPage(page).words[0]?.text)).toEqual([
      'Page1',
      'Page2',
      'Page3',
      'Page4',
      'Page1',
    ]);
    pdf.close();
  });

  it('gives its title, and its bookmarks even when they loop', async () => {
    const document = await onePage();
    const { context } = document;
    document.setTitle('Field Guide');
    const entry = context.nextRef();
    const Dest = [document.getPage(0).ref, 'XYZ', 0, 692, 0];
    context.assign(entry, context.obj({ Title: PDFHexString.fromText('Pulse'), Dest, Next: entry }));
    document.catalog.set(PDFName.of('Outlines'), context.obj({ First: entry, Last: entry }));
    const page = (await openBytes(await document.save())).extractPage(1);
    expect(page.info?.title).toBe('Field Guide');
    expect(page.bookmarks).toEqual([{ title: 'Pulse', depth: 0, order: 0, top: 100 }]);
  });

  it('is refused once closed, and not read from freed memory', async () => {
    const pdf = await openBytes(await blankPages(1));
    pdf.close();
    expect(() => pdf.extractPage(1)).toThrow('interrupted');
  });
});

describe('drawing a page', () => {
  it('gives red first, or one grey byte to the pixel', async () => {
    const pdf = await openBytes(
      await (await documentOf((sheet) => sheet.box(0, 0, 50, 50, 0xff0000, false))).save(),
    );
    expect([...pdf.renderPage(1, 0.5, 'rgba').data.slice(0, 4)]).toEqual([255, 0, 0, 255]);
    const { width, height, data } = pdf.renderPage(1, 0.5, 'grey');
    expect([width, height, data.length, data[data.length - 1]]).toEqual([306, 396, 306 * 396, 255]);
  });

  it.each([
    [200_000, 200_000],
    [5_000_000, 2],
  ])('scales down a page of %i by %i points', async (width, height) => {
    const document = await PDFDocument.create();
    document.addPage([width, height]);
    const drawn = (await openBytes(await document.save())).renderPage(1, 4, 'grey');
    expect(drawn.data.length).toBeLessThanOrEqual(16_000_000);
    expect(drawn.scale).toBeLessThan(0.1);
  });
});
