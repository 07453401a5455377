import type { Bookmark, DocumentInfo } from '@/domain/layout/rawPage';
import type { Engine } from './engine';

/** A bookmark whose target is still in PDF coordinates. */
export interface OutlineEntry extends Omit<Bookmark, 'top'> {
  y: number | null;
}

const MOST_BOOKMARKS = 20_000;

/** By page number. */
export function readOutline(engine: Engine, document: number): Map<number, OutlineEntry[]> {
  const { call, scratch } = engine;
  const byPage = new Map<number, OutlineEntry[]>();
  // A damaged outline can loop.
  const seen = new Set<number>();
  const waiting = [{ bookmark: call.FPDFBookmark_GetFirstChild(document, 0), depth: 0 }];
  for (let next = waiting.pop(); next && seen.size < MOST_BOOKMARKS; next = waiting.pop()) {
    const { bookmark, depth } = next;
    if (!bookmark || seen.has(bookmark)) continue;
    seen.add(bookmark);
    waiting.push(
      { bookmark: call.FPDFBookmark_GetNextSibling(document, bookmark), depth },
      { bookmark: call.FPDFBookmark_GetFirstChild(document, bookmark), depth: depth + 1 },
    );
    const target = call.FPDFBookmark_GetDest(document, bookmark);
    const pageNumber = target ? call.FPDFDest_GetDestPageIndex(document, target) + 1 : 0;
    if (pageNumber < 1) continue;
    const slots = [0, 1, 2, 3, 4, 5].map((slot) => scratch + slot * 4);
    const y = call.FPDFDest_GetLocationInPage(target, ...slots) && engine.int(1) ? engine.float(4) : null;
    const title = engine
      .text((buffer, length) => call.FPDFBookmark_GetTitle(bookmark, buffer, length), 2)
      .trim();
    const entries = byPage.get(pageNumber) ?? [];
    entries.push({ title, depth, order: seen.size - 1, y });
    byPage.set(pageNumber, entries);
  }
  return byPage;
}

export function readInfo(engine: Engine, document: number): DocumentInfo {
  const property = (name: string): string =>
    engine
      .withName(name, (key) =>
        engine.text((buffer, length) => engine.call.FPDF_GetMetaText(document, key, buffer, length), 2),
      )
      .trim();
  return { title: property('Title'), author: property('Author') };
}
