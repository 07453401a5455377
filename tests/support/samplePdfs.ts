import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  rotateDegrees,
  translate,
} from '@cantoo/pdf-lib';

import { buildSample } from '@/scripts/sample/buildSample';

import { openBytes } from './openBytes';

export { SECOND_EDITION } from '@/scripts/sample/content/editions';
export { planSample } from '@/scripts/sample/plan';

export const SAMPLE_PASSWORD = 'open sesame';

export const samplePdf = () => buildSample();
export const secondEditionPdf = () => buildSample({ edition: 2 });
export const passwordPdf = () => buildSample({ pageCount: 3, password: SAMPLE_PASSWORD });

/** Encrypted, but opens without a password. */
export const encryptedPdf = (pageCount?: number) => buildSample({ pageCount, password: '' });

/** Under 10 pages it has no cover or contents. Each count gives another file, so it also serves as a second protocol. */
export const pdfOfPages = (pageCount: number) => buildSample({ pageCount });

export async function blankPdf(pageCount = 2) {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (let page = 0; page < pageCount; page += 1) document.addPage();
  return document.save();
}

/** A sound file of exactly this many bytes: the padding is a stream that no page uses. */
export async function pdfOfBytes(size: number, pageCount?: number) {
  const sample = await buildSample({ pageCount });
  const padded = async (length: number) => {
    const document = await PDFDocument.load(sample, { updateMetadata: false });
    document.context.register(document.context.stream(new Uint8Array(length)));
    return document.save({ useObjectStreams: false });
  };
  const roomForLongerNumbers = 32;
  const file = await padded(size - (await padded(0)).length - roomForLongerNumbers);
  const exact = new Uint8Array(size).fill(0x0a);
  exact.set(file);
  return exact;
}

interface ScanOptions {
  dpi?: number;
  skewDegrees?: number;
  /** Quarter turns, as when a sheet is fed sideways. */
  turn?: 0 | 1 | 2 | 3;
}

/** These pages of the sample as pictures with no text: by default, Chest Pain and Anaphylaxis. */
export async function scannedPdf(
  pages = [5, 11],
  { dpi = 200, skewDegrees = 0, turn = 0 }: ScanOptions = {},
) {
  const sample = await openBytes(await buildSample());
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const pageNumber of pages) {
    const { width, height } = sample.pageSize(pageNumber);
    const pixels = sample.renderPage(pageNumber, dpi / 72, 'grey');
    const picture = document.context.flateStream(pixels.data, {
      Type: 'XObject',
      Subtype: 'Image',
      Width: pixels.width,
      Height: pixels.height,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    });
    const page = document.addPage(turn % 2 ? [height, width] : [width, height]);
    page.pushOperators(
      translate(page.getWidth() / 2, page.getHeight() / 2),
      rotateDegrees(skewDegrees - turn * 90),
      concatTransformationMatrix(width, 0, 0, height, -width / 2, -height / 2),
      drawObject(page.node.newXObject('Scan', document.context.register(picture))),
    );
  }
  sample.close();
  return document.save();
}
