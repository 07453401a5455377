import { withSafeDoses } from '@/domain/facts/quantity';
import { AILMENT } from '@/domain/facts/speakable';
import { squeezed } from '@/domain/facts/words';

const ACRONYM =
  /^(?:[IVX]+|I[VOM]|[SD]?BP|HR|RR|CPR|CPAP|AED|E[CK]G|STEMI|ROSC|SVT|PEA|V[FT]|CHF|COPD|ACS|GCS|[AB]LS|A?EMT|A?LOC|AMS|T?BSA|OD|GI|CVA|TIA|AICD|VAD|BVM|ETT?|NG|OG|CO|MCI|TCP|QRS|WPW|BIAD|RSI|EMS|TXA|MI|AV|OB|DNR|POLST|MEDIC|ICP|SOB|BG|BS|MAP|CNS|NS|PO|SL)$/;
const SMALL = /^(?:a|an|and|the|of|or|for|in|to|with|on)$/i;

const isShouted = (text: string): boolean =>
  (text.match(/\b[A-Z]{5,}\b/g) ?? []).some((word) => !ACRONYM.test(word));

/** As it would stand inside a sentence. Acronyms keep their capitals. */
export function inSentence(text: string): string {
  const shouted = isShouted(text);
  return text.replace(/[A-Za-z][A-Za-z0-9']*/g, (word, at: number) => {
    const keeps =
      ACRONYM.test(word) ||
      (word.length === 1 && (at > 0 || word !== 'A')) ||
      /^[AV]-$/.test(text.slice(at - 2, at));
    const isPlainWord =
      /^[A-Z][a-z']+$|^A$/.test(word) ||
      ((shouted ||
        /^(?:OR|AND|IF|NO|NOT|FOR|DO|ONLY|THE|TO|OF|IS|WITH|ALL|ANY|USE|STOP|MUST|PUSH|DOSE|POST)$/.test(
          word,
        )) &&
        /^[A-Z']+$/.test(word));
    return isPlainWord && !keeps ? word.toLowerCase() : word;
  });
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function asTitle(text: string): string {
  if (!isShouted(text) && /[a-z]/.test(text)) return text;
  return text.replace(/[A-Za-z][A-Za-z']*/g, (word, at: number) => {
    if (ACRONYM.test(word) || /[a-z]/.test(word)) return word;
    return at > 0 && SMALL.test(word) ? word.toLowerCase() : capitalised(word.toLowerCase());
  });
}

export function withArticle(noun: string): string {
  return `${/^(?:[aeiou]|8|1[18]\b)/i.test(noun) ? 'an' : 'a'} ${noun}`;
}

const FULLER: [RegExp, string][] = [
  [/[\uE000-\uF8FF]|\s*\((?:see|refer)[^()]*\)?/gi, ''],
  [/\s*([<>≤≥])\s*/g, ' $1 '],
  [/\( /g, '('],
  [/\bpt\.?(?= )/gi, 'patient'],
  [
    /\b(if|when|unless|and|or|once|after|while) (patient|mother|infant|baby|child|rhythm|seizure)\b(?! [a-z]+s (?:is|are))/gi,
    '$1 the $2',
  ],
  [
    /\b(the patient) (on|in|unconscious|unresponsive|conscious|actively|hypotensive|still|not|unable|symptomatic|pregnant)\b(?! (?:has|is))/gi,
    '$1 is $2',
  ],
  [/\b(the patient) (?=[<>≤≥]|over \d|under \d)/gi, '$1 is '],
  [
    /^if (?=(?:un)?(?:conscious|responsive|stable)\b(?:$| and| or| with)|hypo(?:tensive|glycemic)|symptomatic$|febrile$|wheezing$|pregnant|apneic|pulseless$|actively)/i,
    'if the patient is ',
  ],
  [/^if no (signs|rales|pulses)\b(?!.*\b(?:is|are)\b)/i, 'if there are no $1'],
  [/^if no (?!.*\b(?:is|are|can|has|available|present|noted|occurs)\b(?<!patient is))/i, 'if there is no '],
  [/(\d)(kg|mmHg|bpm|mg\/dl)\b/gi, '$1 $2'],
  [/mmhg/gi, 'mmHg'],
  [/^(if [\w/]+) (?=achieved$|refractory to|not available$|unavailable$)/i, '$1 is '],
  [/^(if (?:seizures|symptoms)) persisting/i, '$1 persist'],
  [/^(if (?:systolic B\.P\.|transport time|BSL)) (?=[<>≤≥\d]|greater|less)/i, '$1 is '],
  [/^if (?=(?:less than|greater than|below|above|[<>≤≥]) \d+ mg\/dl)/i, 'if blood glucose is '],
  [/mg\/dl/gi, 'mg/dL'],
  [
    /(?<!\bwith (?:\w+ )?|\([^)]*)\b(SBP|B\/?P|HR|RR|SpO2|EtCO2|GCS|B[GS]|rate|pulse|pressure|glucose|temperature|age) (?=[<>≤≥]|(?:less|greater) than)/gi,
    '$1 is ',
  ],
  [/\b(rales|pulses|symptoms) (?=not present|present|unresolved|absent)/i, '$1 are '],
  [
    /\b(access|pain|bleeding|IV|distress) (?=not (?:present|available)|unavailable|present$|available$|unresolved|established)/,
    '$1 is ',
  ],
];

const FULL_CLAUSE =
  /^(?:the|there|a|an|no|not|unable|still|in|on|after|you)\b|\b(?:has|have|occurs|continues|remains|lasts|stops|recurs|develops|worsens|returns|begins|began|changes|not|pregnant)\b|(?:ed|(?<!poison)ing|ive|ic|ble)$|\w{3}ed \w+ \w+/;

/** A protocol's clipped condition, with its small words put back. */
export function spelledOut(condition: string): string {
  const text = squeezed(
    FULLER.reduce((all, [from, to]) => all.replace(from, to), withSafeDoses(inSentence(condition))),
  ).replace(/ ,/g, ',');
  const opening = /^if ([a-z/ -]+?)(?:$| (?:and|or|with|to|of|if)\b|,| \()/i.exec(text)?.[1] ?? '';
  return AILMENT.test(opening) &&
    !FULL_CLAUSE.test(opening) &&
    !/\b(?:is|are|persists?|present|suspected$)\b/.test(text)
    ? `if the patient has ${text.slice(3)}`
    : text;
}
