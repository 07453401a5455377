import { describe, expect, test } from 'vitest';

import { darkPalette, lightPalette, toneColours } from '@/theme/palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}
const contrast = (a, b) =>
  (Math.max(luminance(a), luminance(b)) + 0.05) / (Math.min(luminance(a), luminance(b)) + 0.05);

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_, palette) => {
  test.each(['text', 'secondary', 'quiet', 'brandText', 'good', 'caution', 'bad', 'note'])(
    '%s is legible on page and card',
    (ink) => {
      expect(contrast(palette[ink], palette.page)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(palette[ink], palette.card)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(['brand', 'neutral', 'good', 'caution', 'bad', 'note'] as const)(
    '%s is legible on its own fill',
    (tone) => {
      const { ink, fill } = toneColours(palette, tone);
      expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('a filled button is legible', () => {
    expect(contrast(palette.onBrand, palette.brand)).toBeGreaterThanOrEqual(4.5);
  });
});
