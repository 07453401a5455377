const GAP = 0.02;
/** However odd a page's shape, it can be scrolled to and past. */
const FLATTEST = 0.1;
const TALLEST = 10;

/** Where a page lies when all are drawn equally wide, one under another. In page widths, so zoom changes nothing. */
export interface PageSlot {
  top: number;
  height: number;
}

export function stackPages(sizes: { width: number; height: number }[]): PageSlot[] {
  let next = 0;
  return sizes.map((size) => {
    const slot = { top: next, height: Math.min(TALLEST, Math.max(FLATTEST, size.height / size.width || 1)) };
    next += slot.height + GAP;
    return slot;
  });
}

/** From 1. The gap under a page belongs to it. */
export function pageAt(slots: PageSlot[], place: number): number {
  const below = slots.findIndex((slot) => slot.top > place);
  return below < 0 ? slots.length : Math.max(1, below);
}
