import { remembered } from './remembered';
import { plain, type Span } from './words';

export type Sign = '<' | '≤' | '>' | '≥';
export type Dimension =
  'mass' | 'volume' | 'mEq' | 'units' | 'energy' | 'time' | 'weight' | 'age' | 'length' | 'other';

export interface Amount {
  low: number;
  /** The same as `low` unless it is a range. */
  high: number;
  /** As safely written. Empty for a bare number. */
  unit: string;
  /** "/kg", "/kg/min", "/mL" and the like, or empty. */
  per: string;
}

/** The span covers the number and its unit, not the sign. */
export interface Quantity extends Amount, Span {
  sign: Sign | null;
}

type UnitRow = [unit: string, spellings: string, dimension: Dimension, size: number];
const UNITS: UnitRow[] = [
  ['mg/dL', 'mg ?/ ?dl', 'other', 1],
  ['L/min', 'lpm|l(?:iters?)? ?(?:/|per) ?min(?:ute)?', 'other', 1],
  ['mmHg', 'mm ?/? ?hg', 'other', 1],
  ['cmH2O', 'cm ?/? ?h ?2 ?[o0]', 'other', 1],
  ['breaths/min', 'breaths ?(?:/|per|a) ?min(?:ute)?', 'other', 1],
  ['bpm', 'bpm|beats ?(?:/|per|a) ?min(?:ute)?', 'other', 1],
  ['per minute', '(?:/|per) ?min(?:ute)?', 'other', 1],
  ['mcg', 'mcgs?|ug|micrograms?', 'mass', 0.001],
  ['mg', 'mgs?|milligrams?', 'mass', 1],
  ['kg', 'kgs?|kilograms?', 'weight', 1],
  ['lb', 'lbs?|pounds?', 'weight', 0.4536],
  ['g', 'gms?|grams?|g', 'mass', 1000],
  ['mL', 'mls?|ccs?|milliliters?', 'volume', 1],
  ['L', 'liters?|litres?|l', 'volume', 1000],
  ['mEq', 'meq', 'mEq', 1],
  ['units', 'units?', 'units', 1],
  ['J', 'joules?|j', 'energy', 1],
  ['mA', 'ma|milliamps?', 'other', 1],
  ['seconds', 'seconds?|secs?', 'time', 1 / 60],
  ['minutes', 'minutes?|mins?', 'time', 1],
  ['hours', 'hours?|hrs?', 'time', 60],
  ['days', 'days?', 'age', 1 / 365],
  ['weeks', 'weeks?|wks?', 'age', 1 / 52],
  ['months', 'months?|mos?', 'age', 1 / 12],
  ['years', 'years?|yrs?|y/?o', 'age', 1],
  ['cm', 'cm|centimeters?', 'length', 1],
  ['mm', 'mm', 'length', 0.1],
  ['inches', 'inch(?:es)?', 'length', 2.54],
  ['feet', 'feet|ft', 'length', 30.48],
  ['°F', '(?:°|degrees?) ?f(?:ahrenheit)?', 'other', 1],
  ['°C', '(?:°|degrees?) ?c(?:elsius)?', 'other', 1],
  ['degrees', 'degrees?', 'other', 1],
  ['%', '%|percent', 'other', 1],
  ['mph', 'mph', 'other', 1],
  ['gauge', 'gauge|ga', 'other', 1],
  ['doses', 'doses', 'other', 1],
  ['attempts', 'attempts', 'other', 1],
];
const SPELLINGS = UNITS.map(([unit, spellings]) => [unit, new RegExp(`^(?:${spellings})$`, 'i')] as const);
const ROWS = new Map(UNITS.map((row) => [row[0], row]));

const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+(?:\.\d+)?|\.\d+)`;
const UNIT = `(?:${UNITS.map(([, spellings]) => spellings).join('|')})(?![a-z])`;
const PER = String.raw`(?:(?: ?/ ?| per )(?:kg|kilogram|min(?:ute)?|hr|hour|ml|cc)(?![a-z]))*`;
const QUANTITY = new RegExp(
  String.raw`(?<![\d.]|\d[:,]|[a-pr-wyz])(${NUMBER})(?:(?: ?(${UNIT}))?(?: ?- ?|[ -]to ?)(${NUMBER}))?` +
    String.raw`(?:[ -]?(${UNIT})(${PER})|(?![a-z\d]|[.,:]\d|[ -]?lead))`,
  'gi',
);

const SIGNS_BEFORE: [Sign, RegExp][] = [
  ['≤', /(?:≤|<=|< ?or ?=|less than or equal to|equal to or less than|at or below|no more than|at most)$/],
  ['≥', /(?:≥|>=|> ?or ?=|(?:greater|more) than or equal to|equal to or (?:greater|more) than|at or above)$/],
  ['≥', /(?:at least|no less than|minimum of)$/],
  ['<', /(?:<|\b(?:less|lower|younger|fewer) than|\bbelow|\bunder)$/],
  ['>', /(?:>|\b(?:greater|more|higher|older|longer) than|\babove|\bexceeds)$/],
];
const OR_LESS = /^(?: old| of age)? (?:or|and) (?:less|lower|below|under|younger|fewer)\b(?! than)/i;
const OR_MORE = /^ ?\+|^(?: old| of age)? (?:or|and) (?:more|greater|higher|above|over|older)\b(?! than)/i;

function signAround(text: string, span: Span, unit: string): Sign | null {
  const before = text
    .slice(Math.max(0, span.start - 40), span.start)
    .toLowerCase()
    .replace(/(?:(?:the )?age(?: of)?)? *$/, '')
    .trimEnd();
  const after = text.slice(span.end, span.end + 30);
  const leading = SIGNS_BEFORE.find(([, pattern]) => pattern.test(before));
  if (leading) return leading[0];
  if (/\bover$/.test(before) && ROWS.get(unit)?.[2] !== 'time') return '>';
  if (OR_LESS.test(after)) return '≤';
  return OR_MORE.test(after) ? '≥' : null;
}

const unitNamed = (spelling = ''): string => SPELLINGS.find(([, is]) => is.test(spelling))?.[0] ?? '';
const numberIn = (digits: string): number => Number(digits.replace(/,/g, ''));

function perNamed(spelling = ''): string {
  const parts = spelling.toLowerCase().match(/k(?:g|ilo)|min|hr|hour|ml|cc/g) ?? [];
  const names: Record<string, string> = { kilo: 'kg', hour: 'hr', ml: 'mL', cc: 'mL' };
  return parts.map((part) => `/${names[part] ?? part}`).join('');
}

function readQuantities(raw: string): readonly Quantity[] {
  if (!/\d/.test(raw)) return [];
  const text = plain(raw);
  return [...text.matchAll(QUANTITY)].flatMap((match): Quantity[] => {
    const [whole, first = '', firstUnit, second, lastUnit, per] = match;
    const span = { start: match.index, end: match.index + whole.length };
    const unit = unitNamed(lastUnit);
    const [low, high] = [numberIn(first), numberIn(second ?? first)];
    const sign = signAround(text, span, unit);
    const isRange = low < high && (!firstUnit || unitNamed(firstUnit) === unit);
    if (!second || isRange) return [{ ...span, low, high, unit, per: perNamed(per), sign }];
    // "500 mL - 2 L", or a falling pair: two amounts, not one range.
    const cut = span.start + whole.lastIndexOf(second);
    return [
      { start: span.start, end: cut, low, high: low, unit: unitNamed(firstUnit), per: '', sign },
      { start: cut, end: span.end, low: high, high, unit, per: perNamed(per), sign: null },
    ];
  });
}

export const findQuantities = remembered(readQuantities);

export function dimensionOf(amount: Amount): Dimension {
  return ROWS.get(amount.unit)?.[2] ?? 'other';
}

const DOSED: Dimension[] = ['mass', 'volume', 'mEq', 'units', 'energy'];
export function isDose(amount: Amount): boolean {
  return DOSED.includes(dimensionOf(amount)) && !amount.per.includes('/mL');
}

export function rounded(value: number): number {
  return Math.round(value * 1e9) / 1e9;
}

/** In milligrams, millilitres, minutes, kilograms, years or centimetres. */
export function inBaseUnits(amount: Amount): [low: number, high: number] {
  const size = ROWS.get(amount.unit)?.[3] ?? 1;
  return [rounded(amount.low * size), rounded(amount.high * size)];
}

export function comparable(a: Amount, b: Amount): boolean {
  if (a.per !== b.per) return false;
  if (!a.unit || !b.unit) return dimensionOf(a) === 'other' && dimensionOf(b) === 'other';
  return dimensionOf(a) === dimensionOf(b) && (dimensionOf(a) !== 'other' || a.unit === b.unit);
}

/** Equal in any units: 0.5 mg and 500 mcg. */
export function sameAmount(a: Amount, b: Amount): boolean {
  return comparable(a, b) && inBaseUnits(a).every((end, index) => end === inBaseUnits(b)[index]);
}

/** The same figures in the same unit. */
export function sameFigures(a: Amount, b: Amount): boolean {
  return sameAmount(a, b) && a.low === b.low;
}

export function overlaps(a: Amount, b: Amount): boolean {
  if (!comparable(a, b)) return false;
  const [[aLow, aHigh], [bLow, bHigh]] = [inBaseUnits(a), inBaseUnits(b)];
  return aLow <= bHigh && bLow <= aHigh;
}

export function single(value: number, unit: string, per = ''): Amount {
  return { low: rounded(value), high: rounded(value), unit, per };
}

/** With a leading zero, no trailing zero, and units that cannot be misread. */
export function formatAmount({ low, high, unit, per }: Amount): string {
  const figure = (value: number): string => String(rounded(value)).replace(/^(\d+)(\d{3})$/, '$1,$2');
  const figures = low === high ? figure(low) : `${figure(low)}–${figure(high)}`;
  const name = high === 1 ? unit.replace(/^inches$/, 'inch').replace(/^([a-z]{3,})s$/, '$1') : unit;
  return `${figures}${/^[%°]|^$/.test(name) ? '' : ' '}${name}${per}`;
}

/** Rewrites every dose in a text safely, and leaves the rest alone. */
export function withSafeDoses(text: string): string {
  return findQuantities(text)
    .filter(
      (quantity) => DOSED.includes(dimensionOf(quantity)) && /[a-z]$/i.test(text[quantity.end - 1] ?? ''),
    )
    .reduceRight((all, dose) => all.slice(0, dose.start) + formatAmount(dose) + all.slice(dose.end), text);
}
