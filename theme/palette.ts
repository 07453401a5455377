export const lightPalette = {
  /** A fill that carries `onBrand`. For text and icons use `brandText`. */
  brand: '#7A1F2B',
  brandPressed: '#55161E',
  onBrand: '#FFFFFF',
  brandText: '#7A1F2B',
  brandTile: '#F0D9DC',
  selected: '#F9F0F1',
  /** Never text. */
  gold: '#D4AF37',
  page: '#FAF8F5',
  card: '#FFFFFF',
  /** Too dark for `quiet` text. */
  sunken: '#F3F0EB',
  hairline: '#E7E5E4',
  /** The edge of a control. */
  outline: '#8F8882',
  text: '#1C1917',
  secondary: '#57534E',
  quiet: '#78716C',
  good: '#15803D',
  goodFill: '#DCFCE7',
  caution: '#B45309',
  cautionFill: '#FEF3C7',
  bad: '#B91C1C',
  badFill: '#FEE2E2',
  note: '#1D4ED8',
  noteFill: '#DBEAFE',
  scrim: 'rgba(28, 25, 23, 0.45)',
  shadow: 'rgba(28, 25, 23, 0.06)',
  /** A PDF page is white in both schemes. */
  paper: '#FFFFFF',
  highlight: 'rgba(212, 175, 55, 0.35)',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,
  brand: '#A3303F',
  brandPressed: '#7A1F2B',
  brandText: '#F2A9B2',
  brandTile: '#46232A',
  selected: '#33201F',
  page: '#171412',
  card: '#231F1D',
  sunken: '#2F2A27',
  hairline: '#3A3431',
  outline: '#7D756F',
  text: '#F5F1EC',
  secondary: '#CFC8C1',
  quiet: '#A8A29E',
  good: '#6EDC96',
  goodFill: '#14321F',
  caution: '#F7C15C',
  cautionFill: '#3A2A0E',
  bad: '#FF9C8F',
  badFill: '#451A16',
  note: '#9DBEFF',
  noteFill: '#182848',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

export type Tone = 'brand' | 'neutral' | 'good' | 'caution' | 'bad' | 'note';

export function toneColours(palette: Palette, tone: Tone): { ink: string; fill: string } {
  if (tone === 'brand') return { ink: palette.brandText, fill: palette.brandTile };
  if (tone === 'neutral') return { ink: palette.secondary, fill: palette.sunken };
  return { ink: palette[tone], fill: palette[`${tone}Fill`] };
}
