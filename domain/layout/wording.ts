import { levelOfLabel } from './levels';
import { isPopulationLabel } from './population';

const DOSE = /\d\s*(mg|mcg|µg|gm?|grams?|ml|cc|meq|j|joules|lpm|units?)\b(?!\s*\/\s*dl)/i;
/** Headings that every monograph has. They stand beside each other, and never under a population or a condition of equal weight. */
const TOPIC =
  /^\W*((special|key|clinical|additional|general|other|absolute|relative|adverse|side|expected|important) )*(notes?|pearls?|considerations?|points|(contra-?)?indications?|precautions?|cautions?|warnings?|effects?|reactions?|references?|documentation|definitions?|purpose|policy|procedure|equipment|complications?|classification|mechanism of action|actions?|routes?|dos(e|es|age|ing)|directions?|comments?|recognition|presentation|history|differential|background|overview|description|signs( (and|&) |\/)symptoms|information)\s*(:|$|\/\w+:?$)/i;
const CONDITIONAL =
  /^\W*(if|when|unless|otherwise|only|after|once|for (?!example)|in (patients?|cases?|the (event|presence|absence))|patients? (with|who|on|[<>≤≥]))\b|^\W*patients? ?[<>≤≥]/i;
const ORDER =
  /\b(base|medical (control|direction|command)|physician|on-?line|OLMC)\b.{0,30}\b(orders?|required|approval|only|consult\w*|contact)\b|\b(contact|consult|call|with|per)\b.{0,12}\b(base|medical (control|direction|command))\b|\bBHP?O\b|^((on-?line )?med(ical)? (control|direction|command)|OLMC)( (options?|considerations?))?:?$|\bpost[- ]?(radio|medical control)/i;
const VERB =
  '\\b(?:give|administer|consider|perform|treat|begin|initiate|use|apply|may|assist|repeat|start|infuse|add)\\b';
const BEFORE_VERB = new RegExp(
  `^(.{8,}?)(?:, (?:contact|call)\\b|(?:[,:;]| -| –)?\\s+(?:then\\s+)?${VERB})`,
  'i',
);
const WHOLE_ORDER = new RegExp(`(?<!\\b(?:you|to|not|they|drug|of|recent) )${VERB}( [^ :]+){4,}$`, 'i');
const NO_ORDER = /\b(prior to|before|without|not required|pre-)/i;
const OPTIONAL =
  /\b(optional|local|expanded) scope\b|\bif (locally )?(approved|authori[sz]ed|adopted)\b|\bMCA (selection|option)/i;

export type HeadKind = 'population' | 'level' | 'topic' | 'other';

export const hasDose = (text: string): boolean => DOSE.test(text);
export const isConditional = (text: string): boolean => CONDITIONAL.test(text);
/** "If no IV" is about the drug just named, and so keeps that drug's conditions. */
export const isFallback = (text: string): boolean =>
  /^if\b.{0,24}\b(no (IV|IO|vascular)|unavailable|not available)/i.test(text);
export const needsOrder = (text: string): boolean => ORDER.test(text) && !NO_ORDER.test(text);
/** It narrows who may, or for whom, as against giving advice. */
export const restricts = (text: string): boolean =>
  (needsOrder(text) && /\b(requir\w+|must)\b/i.test(text)) ||
  OPTIONAL.test(text) ||
  /^(only|for (agencies|services|providers|patients|use))\b|\bonly( (if|for|in|when|with|after|by)\b|$)/i.test(
    text,
  );
/** "For children, begin transport at once" is complete in itself, however large it is set. */
export const isWholeOrder = (text: string): boolean => isConditional(text) && WHOLE_ORDER.test(text);
/** It names one table, and is no peer of the bands that divide the page. */
export const isCaption = (text: string): boolean => /^(table|figure|chart) \d|^\w+ table$/i.test(text);
export const isCapitals = (text: string): boolean => /[A-Z]{4}/.test(text) && !/[a-z]{2}/.test(text);

export function kindOfHead(text: string): HeadKind {
  if (isPopulationLabel(text) && !/^\S+ (weight|age|size|length)$/i.test(text)) return 'population';
  if (levelOfLabel(text) || /^all (providers?|(provider )?levels):?$/i.test(text)) return 'level';
  return TOPIC.test(text) ? 'topic' : 'other';
}

export const namesAudience = (kind: HeadKind): boolean => kind === 'population' || kind === 'level';

/** The limit that a heading or a lead-in sets on what stands under it, in its own words. */
export function conditionIn(text: string, isHeading: boolean): string | null {
  const whole = text.replace(/[\s:,.]+$/, '');
  if (isConditional(text)) {
    // "If the pulse is weak, give …:" sets only its first clause.
    const label =
      (hasDose(whole) ? /^(.{6,}?)(?:: |\. [A-Z])/ : /^(.{6,}?)\. [A-Z]/).exec(whole)?.[1] ?? whole;
    return BEFORE_VERB.exec(label)?.[1] ?? label;
  }
  if (!isHeading && !text.endsWith(':')) return null;
  const last = whole.split(/\. (?=[A-Z])/).pop()!;
  if (needsOrder(last) || OPTIONAL.test(last)) return last;
  return /\b(if|unless|only)\b/i.test(last) && !levelOfLabel(text) ? last : null;
}
