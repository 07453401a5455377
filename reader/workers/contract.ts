import type { Picture } from '@/domain/ocr/picture';
import type { Recognition } from '@/domain/ocr/recognition';
import type { AssembledProtocol } from '@/domain/reading/assembled';
import type { ByteSource, ReadFailure, ReadPage } from '@/reader/contract';

export interface PageSize {
  width: number;
  height: number;
}

/** RGBA, row by row. */
export interface PageImage extends PageSize {
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

export type Opened = { pageCount: number } | { failure: ReadFailure };

/** PDFium with one document, which it loads when it is first needed. */
export interface PdfEngine {
  start(size: number, read: ByteSource['read']): Promise<void>;
  open(): Promise<Opened>;
  /** `scans` are the pages among those asked for that need OCR. */
  readText(pageNumbers: number[]): Promise<{ pages: ReadPage[]; scans: number[] }>;
  drawScan(pageNumber: number): Promise<Picture>;
  layOutScan(pageNumber: number, recognition: Recognition): Promise<ReadPage>;
  /** Stands for a page that crashes or hangs the reader, so that the import report lists it. */
  layOutUnreadable(pageNumber: number): Promise<ReadPage>;
  assemble(pages: ReadPage[]): Promise<AssembledProtocol>;
  pageSizes(): Promise<PageSize[]>;
  drawPage(pageNumber: number, width: number): Promise<PageImage>;
}

export interface OcrEngine {
  start(): Promise<void>;
  recognise(picture: Picture): Recognition;
}

export type EngineName = 'pdf' | 'ocr';
