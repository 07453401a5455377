import { degrees, PDFDocument, PDFName, PDFString, type PDFObject, type PDFRef } from '@cantoo/pdf-lib';

export const latin1 = (text: string) => Buffer.from(text, 'latin1');
export const textOf = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');

export async function rewritten(
  pdf: Uint8Array,
  change: (document: PDFDocument) => unknown = () => undefined,
) {
  const document = await PDFDocument.load(pdf, { updateMetadata: false });
  await change(document);
  return document.save({ useObjectStreams: false });
}

export async function withObjectStreams(pdf: Uint8Array) {
  return (await PDFDocument.load(pdf, { updateMetadata: false })).save({ useObjectStreams: true });
}

/** Shown sideways or upside down, with its content untouched. */
export const rotated = (pdf: Uint8Array) =>
  rewritten(pdf, (document) =>
    document.getPages().forEach((page, index) => page.setRotation(degrees(90 * (1 + (index % 3))))),
  );

/** Stored on its side on a landscape sheet, and turned upright for showing. */
export const storedLandscape = (pdf: Uint8Array) =>
  rewritten(pdf, (document) => {
    for (const page of document.getPages()) {
      const { width, height } = page.getSize();
      const stream = (code: string) => document.context.register(document.context.stream(code));
      page.node.normalize();
      page.node.wrapContentStreams(stream(`q 0 1 -1 0 ${height} 0 cm`), stream('Q'));
      page.setMediaBox(0, 0, height, width);
      page.setRotation(degrees(90));
    }
  });

/** If either script ran, it would never end. */
export const withScripts = (pdf: Uint8Array) =>
  rewritten(pdf, (document) => {
    document.addJavaScript('main', 'while (true) {}');
    const action = document.context.obj({ S: 'JavaScript', JS: PDFString.of('while \\(true\\) {}') });
    document.catalog.set(PDFName.of('OpenAction'), action);
  });

export const withWrongOffsets = async (pdf: Uint8Array) =>
  latin1(textOf(await rewritten(pdf)).replace(/^\d{10}(?= 00000 n)/gm, '0000000123'));

export const withWrongIndexAddress = async (pdf: Uint8Array) =>
  latin1(textOf(await rewritten(pdf)).replace(/startxref\s+\d+/, 'startxref\n77'));

export async function portfolioOf(pdf: Uint8Array) {
  const document = await PDFDocument.create();
  document.addPage().drawText('Open this file in a viewer that can show its attachments.');
  await document.attach(pdf, 'protocols.pdf', { mimeType: 'application/pdf' });
  document.catalog.set(PDFName.of('Collection'), document.context.obj({ Type: 'Collection' }));
  return document.save({ useObjectStreams: false });
}

/** The layout of a file saved for fast web view: its first index comes first, and the last line points back at it. */
export async function linearized(pdf: Uint8Array) {
  const document = await PDFDocument.load(await rewritten(pdf));
  const { context } = document;
  const padded = (number: number) => String(number).padStart(10, '0');
  const written = ([ref, object]: [PDFRef, PDFObject]) => {
    const bytes = new Uint8Array(object.sizeInBytes());
    object.copyBytesInto(bytes, 0);
    return { number: ref.objectNumber, text: `${ref.objectNumber} 0 obj\n${textOf(bytes)}\nendobj\n` };
  };
  const objects = context.enumerateIndirectObjects().map(written);
  const own = context.largestObjectNumber + 1;
  const header = '%PDF-1.7\n';
  const parameters = (length: number, mainIndex: number) =>
    `${own} 0 obj\n<< /Linearized 1 /L ${padded(length)} /H [0 0] /O ${document.getPage(0).ref.objectNumber} ` +
    `/E ${padded(mainIndex)} /N ${document.getPageCount()} /T ${padded(mainIndex)} >>\nendobj\n`;
  const firstIndex = (mainIndex: number) =>
    `xref\n${own} 1\n${padded(header.length)} 00000 n \ntrailer\n<< /Size ${own + 1} /Prev ${padded(mainIndex)} ` +
    `/Root ${context.trailerInfo.Root} /Info ${context.trailerInfo.Info} >>\nstartxref\n0\n%%EOF\n`;

  const firstIndexAt = header.length + parameters(0, 0).length;
  let next = firstIndexAt + firstIndex(0).length;
  const entries = objects.map(({ number, text }) => {
    const entry = `${number} 1\n${padded(next)} 00000 n \n`;
    next += text.length;
    return entry;
  });
  const end = `xref\n0 1\n0000000000 65535 f \n${entries.join('')}trailer\n<< /Size ${own} >>\nstartxref\n${firstIndexAt}\n%%EOF\n`;
  const body = objects.map((object) => object.text).join('');
  return latin1(header + parameters(next + end.length, next) + firstIndex(next) + body + end);
}
