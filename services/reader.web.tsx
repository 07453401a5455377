import type { DocumentReader } from '@/reader/contract';
import { createReader } from '@/reader/core/createReader';
import { webHost } from '@/reader/hosts/web';

export const documentReader: DocumentReader = createReader(webHost());

/** Web Workers need no place on the screen. */
export function ReaderViews(): null {
  return null;
}
