import type { Colour } from './rawPage';

export const WHITE: Colour = 0xffffff;

const channels = (colour: Colour): [number, number, number] => [
  colour >> 16,
  (colour >> 8) & 255,
  colour & 255,
];

export function looksSame(a: Colour, b: Colour): boolean {
  return (
    Math.abs((a >> 16) - (b >> 16)) <= 6 &&
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)) <= 6 &&
    Math.abs((a & 255) - (b & 255)) <= 6
  );
}

/** Clearly a hue, and so not black, grey, white or the pale tint of a striped table. */
export function isVivid(colour: Colour): boolean {
  if (colour === 0) return false;
  const parts = channels(colour);
  return Math.max(...parts) - Math.min(...parts) > 60;
}

export const isPale = (colour: Colour): boolean => Math.min(...channels(colour)) > 150;

/** The colours of a traffic light, where one clearly leads. */
export function hueOf(colour: Colour): 'red' | 'green' | null {
  const [red, green, blue] = channels(colour);
  if (red > Math.max(green, blue) + 120) return 'red';
  return green > Math.max(red, blue) + 30 ? 'green' : null;
}
