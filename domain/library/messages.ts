import { MAX_FILE_BYTES, MAX_PAGES } from '@/domain/protocol/model';

export const MAX_FILE_MEGABYTES = MAX_FILE_BYTES / 1024 / 1024;

/** Each names its cause, and what to do about it. */
export const IMPORT_MESSAGES = {
  password: 'This PDF is password-protected. Remove the password and try again.',
  'too-large': `This file is over ${MAX_FILE_MEGABYTES} MB. Ask your agency for a smaller copy, or split it into parts.`,
  'too-many-pages': `This PDF has more than ${MAX_PAGES} pages. Split it into parts and import the one you need.`,
  empty: 'This file is empty. Download it again and import the new copy.',
  'word-document':
    'This is a Word or Office document, not a PDF. Open it, save it as a PDF, and import that copy.',
  'not-pdf': 'This file is not a PDF. Download the PDF from your agency and import that.',
  portfolio: 'This is a PDF portfolio, a bundle of other files. Save the protocol out of it and import that.',
  truncated: 'This PDF is incomplete: its download was cut short. Download it again and import the new copy.',
  damaged: 'This PDF is damaged and cannot be read. Download it again and import the new copy.',
  'no-text': 'No text was found in this PDF, even by scanning its pages. Try a text PDF or a sharper scan.',
  interrupted:
    'Reading stopped, perhaps because the device ran low on memory. Close other apps and try again.',
  'file-missing': 'The stored PDF is no longer on this device. Import the same file again to carry on.',
  'disk-full': 'There is not enough storage space on this device. Free some up and try again.',
  unrelated:
    'This does not look like a newer edition: almost none of its sections match. Continue replaces the old protocol and its progress anyway. Delete this one to keep things as they are.',
  cancelled: 'You stopped this import. Continue picks up where it left off.',
} as const;

export type ImportProblem = keyof typeof IMPORT_MESSAGES;

/** How SQLite, browsers, Android and iOS each say it. In a browser, SQLite sees only a failed write. */
const DISK_FULL =
  /disk is full|disk I\/O error|SQLITE_FULL|quota|ENOSPC|no space left|enough space|out of space/i;

export function describeTrouble(error: unknown): string {
  if (DISK_FULL.test(String(error))) return IMPORT_MESSAGES['disk-full'];
  const detail = error instanceof Error ? error.message : String(error);
  return `The import stopped unexpectedly (${detail.slice(0, 160)}). Try again.`;
}
