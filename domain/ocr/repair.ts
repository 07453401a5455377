const UNITS =
  'mcg|mg|g|gm|grams?|kg|lbs?|mL|ml|cc|L|liters?|litres?|mEq|units?|J|joules?|mA|mmHg|lpm|LPM|bpm|gtts?|cm|mm|' +
  'inch(?:es)?|sec(?:onds?)?|min(?:utes?|s)?|hours?|hrs?|days?|weeks?|months?|years?|doses?|puffs?|tablets?';
const ROUTES = 'IV|IVP|IM|IN|ET|PO|SL|SQ';
const ROUTE_JOINER = String.raw` ?/ ?| or | and |, `;
/** A count after a route, as in "IV or 10 mg IM", is a real number. */
const NOT_A_QUANTITY = String.raw`(?! ?(?:${UNITS})\b)(?![.,:/]?\d| ?[%–-]| to \d)`;

const digitsOf = (lookalikes: string): string => lookalikes.replace(/[lI|!]/g, '1').replace(/[Oo]/g, '0');

type Mend = [pattern: RegExp, replace: (match: string, ...groups: string[]) => string];

/** Each changes letters in place and never a space, so that the words keep their boxes. In order. */
const MENDS: Mend[] = [
  // Routes: "lV", "1M", "IV or 10", "I0/IV", "10 access".
  [/(^|[\s(/])[l1|](V|VP|M)(?=$|[\s.,;:)/])/g, (_, before, rest) => `${before}I${rest}`],
  [/(^|[\s(/])(?:I0|lO|\|O)(?=$|[\s.,;:)/])(?! ?(?:mg|mcg|mL|ml|min|sec|kg))/g, (_, before) => `${before}IO`],
  [
    new RegExp(String.raw`\b((?:${ROUTES})(?: ?/ ?| or ))[1lI|][0O]\b${NOT_A_QUANTITY}`, 'g'),
    (_, route) => `${route}IO`,
  ],
  [
    new RegExp(String.raw`(^|[^\d.\s/–-]\s+|\()[1l][0O]((?:${ROUTE_JOINER})(?:${ROUTES})\b)`, 'g'),
    (match, before, rest) => (/^ ?\//.test(rest) ? `${before}IO${rest}` : match),
  ],
  [/\bIV[lI1|]{1,2}[O0]\b/g, () => 'IV/IO'],
  [
    /(^|\s)[1l]0( (?:access|needle|line|route|device|infusion|insertion|site|placement)\b)/gi,
    (_, before, rest) => `${before}IO${rest}`,
  ],
  [/(\/ ?)(?:1I0|I0O|1O|I0)(?= ?\/|$|[\s.,;)])/g, (_, slash) => `${slash}IO`],
  [/(\/ ?)(?:1IO|I10)(?=$|[\s.,;)/])/g, (_, slash) => `${slash}IO`],
  // Units: "10 m1", "5 rng", "6 I/min".
  [/(\d ?|\/)m[1I|](?=$|[\s.,;:)/])/g, (_, before) => `${before}ml`],
  [/(\d ?)(?:rng|mq)\b/g, (_, before) => `${before}mg`],
  [/(\d )[1I|](\/min)/g, (_, before, rest) => `${before}l${rest}`],
  [/\b([Ss][Pp]|Sa|E[Tt]C|etC|PaC?|Fi|C)[0O]{1,2}2\b/g, (_, start) => `${start}O2`],
  // Figures: "l mL", "1 mg/ImL", "O.5 mg", "1OO mg".
  [
    new RegExp(String.raw`(^|[\s(/<>≤≥–-])([\dlI|!Oo]+(?:[.,][\dlI|!Oo]+)?)(?= ?(?:${UNITS})\b)`, 'g'),
    (match, before, figure) => (isFigure(figure) ? before + digitsOf(figure) : match),
  ],
  [/\b(\d{1,3})(?:o0?f|0f)(\d{1,3})$/g, (_, page, pages) => `${page} of ${pages}`],
  [/\b([Rr]epeat )g(?= ?\d)/g, (_, before) => `${before}q`],
  // An underline takes the tail off a comma.
  [/\b(?!approx)([a-z]{6,})\.(?= [a-z]{3})/g, (_, word) => `${word},`],
  // Capitals that a sans-serif face draws like a small L: "Gl", "Ml", "STEMl".
  [/\b([A-Z]{2,}|[GM])l\b(?!\/)/g, (match, start) => (/^(?:HC|KC|NaC)$/.test(start) ? match : `${start}I`)],
];

/** "IO", "II" and "Ol" before a unit are not settled; a lone stroke, or a mix with true digits, is. */
function isFigure(lookalikes: string): boolean {
  return /\d/.test(lookalikes) || /^[lI|]$/.test(lookalikes);
}

/** Mends the confusions that context settles. Takes and gives the words of one line. */
export function repairWords(words: string[]): string[] {
  // Spaces that a mend adds stay inside their word.
  const mended = MENDS.reduce(
    (line, [pattern, replace]) =>
      line.replace(pattern, (match, ...groups: string[]) => {
        const replacement = replace(match, ...groups);
        return match.includes(' ') ? replacement : replacement.replace(/ /g, '\u00a0');
      }),
    words.join(' '),
  );
  return mended.split(' ').map((word) => word.replace(/\u00a0/g, ' '));
}

const LOOKALIKES: Record<string, string> = { f: 't', v: 'y' };

/** "fransport", "anaphvlactic": mends a non-word when just one exchange of a look-alike letter makes it a word. */
export function repairSpelling(text: string, isWord: (word: string) => boolean): string {
  return text.replace(/\b[A-Za-z][a-z]+\b/g, (word) => {
    if (word === 'fo') return 'to';
    if (word.length < 4 || !/[fv]/.test(word) || isWord(word)) return word;
    const mends = [...word.matchAll(/[fv]/g)]
      .map(({ 0: letter, index }) => word.slice(0, index) + LOOKALIKES[letter] + word.slice(index + 1))
      .filter(isWord);
    return mends.length === 1 ? mends[0]! : word;
  });
}

const UNIT = new RegExp(String.raw`^\(?(?:${UNITS})\b`, 'i');

/** Whether a misreading of this word would change a dose, a limit or an interval. */
export function isFigureOrUnit(word: string, before = ''): boolean {
  if (/(?:Sp|SP|Sa|C|Fi)O2/.test(word) && !/\d/.test(word.replace(/O2/g, ''))) return false;
  return /[\d<>≤≥]/.test(word) || (/\d$/.test(before) && (UNIT.test(word) || /^\S{1,3}(?:\/|$)/.test(word)));
}

/** A figure that no protocol would print, however sure Tesseract is: "05 mg", "1.O", "S mg", "5 meg". */
export function isMalformed(word: string, after = ''): boolean {
  const beforeUnit = UNIT.test(after);
  if (beforeUnit && /^\(?(?:0\d|\d+,\d{1,2}$|\d*[SBZOoIl|]\d*$|\d+[.:;]$)/.test(word)) return word !== 'IO';
  if (/^\(?[SBOl]\d+ ?m|\d(?:meg|mog)\b/.test(word)) return true;
  if (/\d$/.test(word) && /^(?:meg|mog|pg|yg|ng|ma|mo|rnL|mi)(?:$|[/.,)])/.test(after)) return true;
  // A lone "2" before a figure is how Tesseract reads a ≥ that has run together.
  if (word === '2' && /^\d/.test(after)) return true;
  return /\d[.,]?[OolI|]\d|\d\.[OolI|]|\d\.\.\d|[$£€§¥]\d|\d[?]/.test(word);
}
