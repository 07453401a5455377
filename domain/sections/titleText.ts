import { squeezed } from '@/domain/facts/words';

const CODE = String.raw`(?:[A-Z]{1,4}[- ]?)?\d{1,5}(?:[.-][A-Z]{0,2}\d{1,4})*(?:[.-]?[A-Z])?`;
const CODE_LABEL = '(?:protocol|policy|procedure|guideline|section|chapter|reference|ref\\.?|appendix|no\\.)';
const LABELLED_CODE = new RegExp(
  String.raw`^${CODE_LABEL}(?: ?(?:no\.?|number|#))?:? ?#?${CODE}(?:[.:]|\b)[\s–—-]*`,
  'i',
);
const LEADING_CODE = new RegExp(String.raw`^(?:${CODE}[.:)]?|[IVX]{1,4}\.)\s[\s–—-]*(?=[A-Z(]|12)`);
const TRAILING_CODE = new RegExp(
  String.raw`\s(?:\(${CODE}\)|[–—-] \d{3,5}|\d{1,2}(?:\.\d{1,4})+|[A-Z]{1,2}-\d{3,4}[A-Z]?)$`,
);
const TRAILING_NUMBER = new RegExp(
  String.raw`[\s,–—-]+(?:(?:protocol|policy|reference|ref\.?) ?(?:no\.?|number|#|:) ?|#)${CODE}$`,
  'i',
);
/** Names that open with a figure. */
const NOT_A_CODE = /^(?:1[25]\W+lead|911\b|CO2|ETCO2|SPO2|D\d\dW?\b|COVID|TYPE \d)/i;
const FIELD_LABEL =
  /^(?:subject|title|re|topic|(?:policy|protocol|procedure|drug|medication|generic) (?:title|name)) ?: ?/i;
const KIND_LABEL = /^(?:treatment )?(?:protocol|policy|procedure|guideline) ?(?::|[–—-] ) ?/i;
const CONTINUED = /[\s,–—-]*[([]?\b(?:continued|cont['’]?d|con['’]t|cont(?=[.)]|$))\.?[)\]]?[\s.…]*$/i;
const PAGE_NOTE = /[\s,–—-]*\(?\b(?:(?:page|pg\.?|part) ?\d+(?: ?(?:of|\/) ?\d+)?|\d+ of \d+)\)?$/i;

/** A title without what is printed around it: its code, a field label, "continued", a page count. */
export function bareTitle(printed: string): string {
  let title = squeezed(printed).replace(FIELD_LABEL, '').replace(PAGE_NOTE, '').replace(CONTINUED, '');
  title = title
    .replace(LABELLED_CODE, '')
    .replace(KIND_LABEL, '')
    .replace(/[†‡*]|[¹²³⁴-⁹]+$/g, '')
    .replace(TRAILING_CODE, '')
    .replace(TRAILING_NUMBER, '');
  if (!NOT_A_CODE.test(title)) title = title.replace(LEADING_CODE, '');
  return title.replace(/^[^\p{L}\d("“]+|[\s:*–—,.-]+$/gu, '');
}

const WHOLE_CODE = new RegExp(
  String.raw`^(?:(?:protocol|policy|procedure|guideline|no\.)(?: ?(?:no\.?|number|#))?:? ?#?${CODE}(?:-[A-Z])?|(?!page|rev|pg)[A-Z]{1,4}[- ]\d{1,4}[A-Z]?)$`,
  'i',
);

/** "Policy 214", "AR 3": the number of one protocol, on a line of its own. */
export const isCode = (printed: string): boolean => WHOLE_CODE.test(printed);
export const hasFieldLabel = (printed: string): boolean => FIELD_LABEL.test(printed);
export const saysContinued = (printed: string): boolean => CONTINUED.test(printed);

/** Equal for two printings of one title, whatever their case, spacing and figures. */
export const titleKey = (title: string): string =>
  title
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[^a-zà-ÿ]/g, '');

/** Two strengths of one drug differ only in these. */
export const figuresIn = (title: string): string => title.replace(/\D/g, '');

const SMALL_WORDS = new Set('a an and as at by for from in of on or the to vs with without'.split(' '));

export function titleWords(title: string): Set<string> {
  const words = title.toLowerCase().match(/[a-zà-ÿ]{2,}/g) ?? [];
  return new Set(
    words.filter((word) => !SMALL_WORDS.has(word)).map((word) => word.replace(/(?:ies|y|s)$/, '')),
  );
}

/** From 0 to 1: Dice's coefficient over the words of two titles. */
export function likeness(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  for (const word of a) if (b.has(word)) shared += 1;
  return shared && (2 * shared) / (a.size + b.size);
}

/** Those with no vowel need no listing. */
const ABBREVIATIONS = new Set(
  `ACLS ACS AED AEMT ALOC ALS ALTE AMA AMS BIAD BIPAP BRUE CE CISM CO COPD COWS CPAP CVA CVAD DAI DOA ECG ECMO ECPR ED EKG
   EMD EMR EMS EMSA EMT EMTS ET ETI ETT EZ GI GU ICD ICS IFT II III IM IO IV LEMSA LMA LVAD MCA MCI MDI MI MICN MOLST
   NIPPV NSAID OB OD OG PALS PEA PICC POLST PPE ROSC RSI SGA SIDS STEMI TBI TIA TOR TXA VAD`.split(/\s+/),
);

/** A title in capitals is set in title case. Any other keeps the case it was printed in. */
export function readableCase(title: string): string {
  if (/[a-z]{3}/.test(title.replace(/\(.*?\)/g, ''))) return title;
  return title.replace(/\p{Lu}[\p{Lu}'’]*(?![\p{L}\d])/gu, (word, at: number) => {
    const lower = word.toLowerCase();
    const bracketed = title[at - 1] === '(' && title[at + word.length] === ')' && word.length <= 4;
    if (/\p{L}/u.test(title[at - 1] ?? '') || ABBREVIATIONS.has(word) || bracketed || !/[AEIOUY]/.test(word))
      return word;
    return at > 0 && word.length > 1 && SMALL_WORDS.has(lower) ? lower : word[0] + lower.slice(1);
  });
}
