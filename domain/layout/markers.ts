import { EMPTY_BOX, UNREADABLE } from './symbols';

const BULLETS = `•·●○◦▪▫■◆◇♦◊❖➢➤➔►▶▸‣⁃∙✓✔✦★→⇒☐☑☒□❑❏▢${UNREADABLE}`;
const BULLET = new RegExp(`^([${BULLETS}]|[-–—*o§Ø])$`);
const LEADING_BULLET = new RegExp(`^[${BULLETS.replace(UNREADABLE, '')}](?=.)`);
const NUMBERING =
  /^(\(?(\d{1,2}|[a-zA-Z]|[ivx]{2,5}|[IVX]{2,5})(\.?\)|\.\.?)|\d{1,2}(\.\d{1,2})+\.|\d{1,2}(\.\d{1,2}){2,})$/;
const NUMERALS = [
  'i',
  'ii',
  'iii',
  'iv',
  'v',
  'vi',
  'vii',
  'viii',
  'ix',
  'x',
  'xi',
  'xii',
  'xiii',
  'xiv',
  'xv',
  'xvi',
  'xvii',
  'xviii',
  'xix',
  'xx',
];

export const isNumbering = (text: string): boolean => text.length <= 12 && NUMBERING.test(text);
export const isMarker = (text: string): boolean =>
  text.length === 1 ? BULLET.test(text) : isNumbering(text);
/** How a bullet comes through from a font that has lost its name. */
export const isStrayLetter = (text: string): boolean => /^[lnqvxü]$/.test(text);
export const startsWithBullet = (text: string): boolean => LEADING_BULLET.test(text);
export const isEmptyBox = (marker: string | undefined): boolean =>
  !!marker && `${EMPTY_BOX}□❑❏▢`.includes(marker);
export const isTickBox = (marker: string | undefined): boolean =>
  isEmptyBox(marker) || marker === '☑' || marker === '☒';

export interface Place {
  /** Markers of one list share it. */
  series: string;
  /** From 1, or 0 for a bullet. */
  count: number;
}

/** Every way to read a marker: "i." is the ninth letter and the first numeral. */
export function placesOf(marker: string): Place[] {
  const label = /[\da-z]+(?=\W*$)/i.exec(marker)?.[0];
  if (!label || marker.length === 1) return [{ series: isTickBox(marker) ? EMPTY_BOX : marker, count: 0 }];
  const form = marker.slice(0, marker.lastIndexOf(label)) + (marker.endsWith(')') ? ')' : '');
  if (/\d/.test(label)) return [{ series: `1${form}`, count: Number(label) }];
  const lower = label.toLowerCase();
  const [letters, numerals] = lower === label ? ['a', 'i'] : ['A', 'I'];
  const places = label.length === 1 ? [{ series: letters + form, count: lower.charCodeAt(0) - 96 }] : [];
  if (NUMERALS.includes(lower)) places.push({ series: numerals + form, count: NUMERALS.indexOf(lower) + 1 });
  return places;
}

export const comesNext = (before: Place[], after: Place[]): boolean =>
  before.some((a) => a.count > 0 && after.some((b) => a.series === b.series && b.count === a.count + 1));

export const sameSeries = (a: Place[], b: Place[]): boolean =>
  a.some((x) => b.some((y) => x.series === y.series));
