import type { PageText } from '@/domain/protocol/model';
import type { AssembledProtocol } from '@/domain/reading/assembled';

/** A stored PDF, read in pieces so that 100 MB never crosses a bridge at once. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type ReadFailure =
  | 'password'
  | 'too-many-pages'
  | 'empty'
  | 'word-document'
  | 'not-pdf'
  | 'portfolio'
  | 'truncated'
  | 'damaged'
  /** The reader itself died, and the file may be sound. */
  | 'interrupted';

export class ReadError extends Error {
  constructor(readonly failure: ReadFailure) {
    super(failure);
  }
}

/** One finished page, saved as it arrives so that an import resumes without reading it again. */
export interface ReadPage {
  pageNumber: number;
  source: PageText['source'];
  /** The page's layout, serialised. Only the reader looks inside. */
  layout: string;
}

export interface ReadOptions {
  signal: AbortSignal;
  /** Awaited. Pages come in batches, in any order. */
  onPages(pages: ReadPage[]): Promise<void>;
  /** How many pages are known to be waiting for OCR. */
  onScansLeft?(count: number): void;
}

export interface OpenDocument {
  pageCount: number;
  readPages(pageNumbers: number[], options: ReadOptions): Promise<void>;
  /** Takes every page of the document. */
  assemble(pages: ReadPage[]): Promise<AssembledProtocol>;
  close(): Promise<void>;
}

export interface DocumentReader {
  /** Rejects with a `ReadError`. */
  open(file: ByteSource): Promise<OpenDocument>;
}
