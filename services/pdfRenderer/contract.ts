import type { Ref } from 'react';
import type { PageBox } from '@/domain/protocol/passage';

/** At 1, a page is as wide as the viewer. */
export const MAX_ZOOM = 5;

export const withinZoom = (zoom: number): number => Math.min(MAX_ZOOM, Math.max(1, zoom));

export interface PdfControls {
  showPage(page: number): void;
  zoomBy(factor: number): void;
}

export interface PdfRendererProps {
  ref: Ref<PdfControls>;
  /** As stored on the protocol. */
  fileUri: string;
  firstPage: number;
  /** Highlighted on `firstPage`, where the renderer can draw over a page. */
  marks: PageBox[];
  onPageChange(page: number): void;
  onError(): void;
}
