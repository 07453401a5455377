/** Stands for a character that the file does not name. */
export const UNREADABLE = '\ufffd';
export const EMPTY_BOX = '☐';
export const TICKED_BOX = '☑';

export type FontKind = 'text' | 'symbol' | 'wingdings' | 'wingdings2' | 'dingbats';

export function fontKindOf(name: string): FontKind {
  if (/wingdings[ -]?2/i.test(name)) return 'wingdings2';
  if (/wingdings[ -]?3|webdings|dingbats|sorts/i.test(name)) return 'dingbats';
  if (/wingdings/i.test(name)) return 'wingdings';
  return /(^|\+)symbol/i.test(name) ? 'symbol' : 'text';
}

const table = (codes: string, meanings: string): Map<number, string> =>
  new Map([...meanings].map((meaning, index) => [codes.charCodeAt(index), meaning]));

/** Where Adobe's Symbol encoding differs from Latin-1. A Symbol "m" read as a letter turns µg into mg. */
const SYMBOL = table(
  'abdgmDW-@\xa2\xa3\xa5\xa7\xa8\xab\xac\xad\xae\xaf\xb2\xb3\xb4\xb7\xb8\xb9\xbb\xbe\xd2\xd3\xd4\xd6\xd7\xde\xe0\xe2\xe3\xe4',
  'αβδγµΔΩ-≅′≤∞•♦↔←↑→↓″≥×•÷≠≈—®©™√·⇒◊®©™',
);
const WINGDINGS = table(
  'opqr\xa8\xfd\xfe\xfc\xd8\xa7\xdf\xe0\xe1\xe2\xe7\xe8\xe9\xea\xf0\xb5\xab',
  '☐☐☐☐☐☑☑✓➢▪←→↑↓←→↑↓→✪★',
);
const WINGDINGS_2 = table('\xa3\x2a\x30RSTQP', '☐☐☐☑☑☑☑✓');
/** Word's usual bullets, for fonts whose name was lost. */
const NAMELESS = table('\xd8\xfc\xa8oq\x76\x9f', '➢✓☐☐☐❖•');

const isPrivate = (code: number): boolean => code >= 0xe000 && code <= 0xf8ff;

/** The character that a reader sees, given the code that the file reports and the font that it is set in. */
export function characterOf(code: number, font: FontKind): string {
  const slot = code >= 0xf020 && code <= 0xf0ff ? code - 0xf000 : code;
  if (slot === 0x20) return ' ';
  if (slot < 0x100 && (font !== 'text' || slot !== code)) {
    if (font === 'wingdings') return WINGDINGS.get(slot) ?? '•';
    if (font === 'wingdings2') return WINGDINGS_2.get(slot) ?? '•';
    if (font === 'dingbats') return '•';
    const meaning = (font === 'text' ? NAMELESS.get(slot) : undefined) ?? SYMBOL.get(slot);
    if (meaning) return meaning;
    if (slot < 0x20) return UNREADABLE;
    return slot === code || slot < 0x40 || slot === 0xb0 || slot === 0xb1 ? String.fromCharCode(slot) : '•';
  }
  if (code < 0x20 || (code >= 0x7f && code < 0xa0) || (code >= 0xfffe && code <= 0xffff) || code > 0x10ffff)
    return UNREADABLE;
  return isPrivate(code) ? UNREADABLE : String.fromCodePoint(code);
}

const LIGATURES: Record<string, string> = {
  ﬀ: 'ff',
  ﬁ: 'fi',
  ﬂ: 'fl',
  ﬃ: 'ffi',
  ﬄ: 'ffl',
  ﬅ: 'st',
  ﬆ: 'st',
  // Calibri's ligatures, as print drivers misname them.
  Ɵ: 'ti',
  Ʃ: 'tt',
  Ō: 'ft',
  μ: 'µ',
  '\u00ad': '-',
  '\u2010': '-',
  '\u2011': '-',
  '\u2044': '/',
  '⩾': '≥',
  '⩽': '≤',
  '≧': '≥',
  '≦': '≤',
  '˃': '>',
  '˂': '<',
  '\u200b': '',
  '\ufeff': '',
};
const LIGATURE = new RegExp(`[${Object.keys(LIGATURES).join('')}]`, 'g');

export const plainSpelling = (text: string): string =>
  text.replace(LIGATURE, (found) => LIGATURES[found] ?? found);
