import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { heightOf, widthOf, type Rect } from '@/domain/layout/rect';
import { settleFigures } from '@/domain/ocr/figures';
import { findSlope } from '@/domain/ocr/orientation';
import { levelled, turned, type Picture } from '@/domain/ocr/picture';
import type { SeenLine } from '@/domain/ocr/recognition';
import { liftRuledLines } from '@/domain/ocr/ruledLines';
import { optionBox, withOrEqualSign } from '@/domain/ocr/signs';

const paper = (width = 800, height = 600): Picture => ({
  width,
  height,
  scale: 4,
  pixels: new Uint8Array(width * height).fill(255),
});
const rect = (left: number, top: number, width: number, height: number): Rect => ({
  left,
  top,
  right: left + width,
  bottom: top + height,
});
function paint(picture: Picture, area: Rect, grey = 0) {
  for (let y = area.top; y < area.bottom; y++) {
    picture.pixels.fill(grey, y * picture.width + area.left, y * picture.width + area.right);
  }
  return picture;
}
const greyAt = (picture: Picture, x: number, y: number) => picture.pixels[y * picture.width + x]!;

describe('turning and levelling', () => {
  it('turns clockwise, and comes back after a whole turn', () => {
    const picture = { ...paper(3, 2), pixels: Uint8Array.of(1, 2, 3, 4, 5, 6) };
    expect([...turned(picture, 1).pixels]).toEqual([4, 1, 5, 2, 6, 3]);
    expect(turned(turned(picture, 1), 3)).toEqual(picture);
    expect(turned(turned(picture, 1), 1)).toEqual(turned(picture, 2));
  });

  it('finds any slight slope', () => {
    const level = paper();
    for (let top = 100; top < 500; top += 50)
      for (let left = 60; left < 740; left += 30) paint(level, rect(left, top, 20, 20));
    fc.assert(
      fc.property(fc.integer({ min: -100, max: 100 }), (thousandths) => {
        const slope = thousandths / 1000;
        expect(Math.abs(findSlope(levelled(level, -slope)) - slope)).toBeLessThan(0.002);
      }),
      { numRuns: 15 },
    );
  });
});

describe('ruled lines', () => {
  it('are lifted out of a table, and its print is left', () => {
    const picture = paper();
    for (const top of [100, 160, 400]) paint(picture, rect(100, top, 603, 3));
    for (const left of [100, 700]) paint(picture, rect(left, 100, 3, 303));
    paint(picture, rect(400, 100, 3, 60));
    const letterStem = rect(200, 250, 4, 40);
    paint(picture, letterStem);

    const rules = liftRuledLines(picture);
    expect(rules.filter((rule) => widthOf(rule) > 500).map((rule) => rule.top)).toEqual([100, 160, 400]);
    expect(rules.filter((rule) => heightOf(rule) > 50).map((rule) => rule.left)).toEqual([100, 400, 700]);
    expect(picture.pixels.filter((grey) => grey === 0)).toHaveLength(160);
  });

  it.each([
    ['white on black', 0, 255],
    ['white on grey', 170, 255],
    ['black on dark grey', 90, 0],
  ])('%s becomes black on white, inside a ruled box', (_, fill, print) => {
    const picture = paint(paint(paper(), rect(100, 100, 500, 80), fill), rect(300, 120, 5, 30), print);
    expect(liftRuledLines(picture)).toHaveLength(4);
    expect(greyAt(picture, 302, 130)).toBe(0);
    expect(picture.pixels.filter((grey) => grey < 200)).toHaveLength(150);
  });
});

describe('signs that Tesseract lacks', () => {
  function wedge(pointsRight: boolean, withBar: boolean) {
    const picture = paper(60, 60);
    for (let row = 0; row <= 22; row++) {
      const reach = 22 - 2 * Math.abs(row - 11);
      paint(picture, rect(10 + (pointsRight ? reach : 22 - reach), 10 + row, 4, 1));
    }
    return withBar ? paint(picture, rect(10, 37, 26, 3)) : picture;
  }
  const read = (picture: Picture, text: string) =>
    withOrEqualSign(picture, { ...rect(8, 8, 40, 33), text, confidence: 95 }).text;

  it('tells ≥ and ≤ by their shape', () => {
    expect(read(wedge(true, true), '290')).toBe('≥90');
    expect(read(wedge(false, true), '<')).toBe('≤');
    expect(read(wedge(true, false), '>90')).toBe('>90');
  });

  it('tells an empty option box from a ticked one and from a square bullet', () => {
    const box = rect(10, 10, 36, 36);
    const picture = paint(paper(60, 60), box);
    expect(optionBox(picture, box)).toBeNull();
    expect(optionBox(paint(picture, rect(13, 13, 30, 30), 255), box)).toBe('☐');
    expect(optionBox(paint(picture, rect(26, 16, 4, 24)), box)).toBe('☒');
  });
});

describe('an unsure figure', () => {
  const line = (figure: string, confidence: number): SeenLine => ({
    ...rect(0, 0, 300, 40),
    baseline: 30,
    words: ['Give', figure, 'mg'].map((text, index) => ({
      ...rect(index * 100, 0, 80, 40),
      text,
      confidence: index === 1 ? confidence : 96,
    })),
  });
  const doubted = (confidence: number, secondReading: string) =>
    settleFigures(paper(), [line('1.5', confidence)], () => [line(secondReading, 90)])[0]!
      .words.filter((word) => word.doubtful)
      .map((word) => word.text);

  it('is believed only if a second reading agrees', () => {
    expect(doubted(70, '1.5')).toEqual([]);
    expect(doubted(70, '15')).toEqual(['1.5']);
    expect(doubted(20, '1.5')).toEqual(['1.5']);
  });
});
