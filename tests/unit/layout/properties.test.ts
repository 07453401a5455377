import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPassages } from '@/domain/layout/buildPassages';
import { layOutPage } from '@/domain/layout/layOutPage';
import type { RawPage } from '@/domain/layout/rawPage';

/** On a coarse grid, so that words line up and boxes meet as often as they do on real pages. */
const x = fc.integer({ min: 0, max: 11 }).map((step) => 40 + step * 45);
const y = fc.integer({ min: 0, max: 24 }).map((step) => 160 + step * 14);
const TEXTS = [
  '•',
  '1.',
  '2.',
  'Adult',
  'Pediatric',
  'ALS',
  'Notes:',
  'If',
  'OR',
  '5 mg',
  'Yes',
  'No',
  'P',
  'give',
];

const word = fc
  .record({
    left: x,
    baseline: y,
    text: fc.constantFrom(...TEXTS, null, null, null),
    bold: fc.boolean(),
    size: fc.constantFrom(9, 11, 14),
  })
  .map((spec) => ({
    ...spec,
    right: spec.left + 40,
    top: spec.baseline - spec.size * 0.8,
    bottom: spec.baseline + 2,
  }));
const shape = fc
  .record({
    left: x,
    top: y,
    across: fc.nat(6),
    down: fc.nat(6),
    fill: fc.constantFrom(null, 0xff8800, 0x3366ff),
    kind: fc.constantFrom('box', 'box', 'figure'),
  })
  .map(({ left, top, across, down, fill, kind }) => ({
    left: left - 3,
    top: top + 3,
    right: left + 42 + across * 45,
    bottom: top + 17 + down * 14,
    fill,
    kind,
    outlined: true,
  }));
const pages = fc
  .array(
    fc.record({
      words: fc.uniqueArray(word, { selector: (w) => `${w.left} ${w.baseline}`, maxLength: 60, size: 'max' }),
      shapes: fc.array(shape, { maxLength: 12 }),
    }),
    { minLength: 1, maxLength: 3 },
  )
  .map((specs) =>
    specs.map(({ words, shapes }, page): RawPage => ({
      pageNumber: page + 1,
      source: 'Embedded',
      width: 612,
      height: 792,
      turn: 0,
      words: words.map((spec, at) => ({ ...spec, text: spec.text ?? `W${page}x${at}z` })),
      rules: [],
      shapes,
      pictures: [],
      bookmarks: [],
    })),
  );

it('puts every word of any page in exactly one passage, under an earlier parent', () => {
  fc.assert(
    fc.property(pages, (raw) => {
      const passages = buildPassages(raw.map(layOutPage), []);
      const named = (texts: string[]) => (texts.join(' ').match(/W\d+x\d+z/g) ?? []).sort();
      expect(named(passages.map(({ text }) => text))).toEqual(
        named(raw.flatMap(({ words }) => words.map(({ text }) => text))),
      );
      passages.forEach(({ ordinal, parent, box, text }, at) => {
        expect([ordinal, (parent ?? -1) < at, text.length > 0]).toEqual([at, true, true]);
        expect(Math.max(box.x + box.width, box.y + box.height)).toBeLessThanOrEqual(1.0001);
      });
    }),
    { numRuns: 300 },
  );
});
