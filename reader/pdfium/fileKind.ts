import type { ReadFailure } from '@/reader/contract';

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;
const HEAD_BYTES = 1024 * 1024;
const TAIL_BYTES = 64 * 1024;
const OLD_WORD_FILE = '\xd0\xcf\x11\xe0';

function find(bytes: Uint8Array, text: string): number {
  const first = text.charCodeAt(0);
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    let matched = 1;
    while (matched < text.length && bytes[at + matched] === text.charCodeAt(matched)) matched++;
    if (matched === text.length) return at;
  }
  return -1;
}

const startsWith = (bytes: Uint8Array, text: string): boolean =>
  find(bytes.subarray(0, text.length), text) === 0;

/** Where the PDF starts, past anything that a mail server or a web page put before it; or what the file is instead. */
export function findStart(file: Uint8Array): number | ReadFailure {
  const head = file.subarray(0, HEAD_BYTES);
  if (startsWith(head, OLD_WORD_FILE) || startsWith(head, '{\\rtf')) return 'word-document';
  if (startsWith(head, 'PK\x03\x04')) return find(file, 'word/document') >= 0 ? 'word-document' : 'not-pdf';
  const start = find(head, '%PDF-');
  return start < 0 ? 'not-pdf' : start;
}

/** PDFium can open the first part of a file, which would then pass for the whole protocol. */
export function isCutShort(pdf: Uint8Array): boolean {
  let end = pdf.length;
  while (end > 0 && pdf[end - 1]! <= 0x20) end--;
  const tail = pdf.subarray(Math.max(0, end - TAIL_BYTES), end);
  let afterLastEnd = tail;
  for (let at = find(tail, '%%EOF'); at >= 0; at = find(afterLastEnd, '%%EOF'))
    afterLastEnd = afterLastEnd.subarray(at + 5);
  // A whole file ends with its index, and no object follows its last end mark.
  if (afterLastEnd === tail)
    return find(tail.subarray(-2048), 'startxref') < 0 && find(tail.subarray(-2048), 'trailer') < 0;
  return find(afterLastEnd, ' obj') >= 0;
}

export function causeOfRefusal(errorCode: number): ReadFailure {
  return errorCode === PASSWORD_ERROR || errorCode === SECURITY_ERROR ? 'password' : 'damaged';
}

/** A portfolio is a cover page with the real documents attached. PDFium does not expose the catalog that says so. */
export function isPortfolio(pdf: Uint8Array, coverText: () => string): boolean {
  return find(pdf, '/Collection') >= 0 || /PDF (portfolio|package)/i.test(coverText());
}
