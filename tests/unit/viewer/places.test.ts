import fc from 'fast-check';
import { expect, it } from 'vitest';

import { pageAt, stackPages } from '@/domain/viewer/pageStack';
import { quoteBoxes } from '@/domain/viewer/quoteBoxes';

it('finds each page again from its place, whatever the pages’ shapes', () => {
  const size = fc.record({ width: fc.nat(1e6), height: fc.nat(1e6) });
  fc.assert(
    fc.property(fc.array(size, { minLength: 1 }), (sizes) => {
      const slots = stackPages(sizes);
      expect(slots.map((slot) => pageAt(slots, slot.top + 0.09))).toEqual(sizes.map((_, index) => index + 1));
      expect([pageAt(slots, -1), pageAt(slots, 1e9)]).toEqual([1, sizes.length]);
    }),
  );
});

it('marks just the passages that a quote runs over', () => {
  const passages = ['Check the airway.', 'Give oxygen. Reassess.', 'Stop at 94%.', 'Transport.'].map(
    (text, y) => ({
      text,
      box: { x: 0, y, width: 1, height: 1 },
    }),
  );
  const rows = (quote: string) => quoteBoxes(passages, quote).map((box) => box.y);
  expect(rows('Reassess.\nStop at 94%.')).toEqual([1, 2]);
  expect(rows('Give oxygen.')).toEqual([1]);
  expect([rows('Not on the page'), rows('')]).toEqual([[], []]);
});
