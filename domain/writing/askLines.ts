import { clozeOf } from '@/domain/checks/cloze';
import type { Measure } from '@/domain/facts/bounds';
import { imperativeAt } from '@/domain/facts/conditions';
import { SHOCKS } from '@/domain/facts/drugNames';
import type { Fact } from '@/domain/facts/fact';
import { formatAmount, type Sign } from '@/domain/facts/quantity';
import type { SectionFacts } from '@/domain/facts/readSection';
import { isOnlyFigures } from '@/domain/facts/speakable';
import { labelOfSteps, stepText } from '@/domain/facts/steps';
import { TERMS } from '@/domain/facts/terms';
import {
  coverage,
  isNegated,
  plain,
  sharesKeyword,
  squeezed,
  withoutBrackets,
  wordCount,
} from '@/domain/facts/words';

import type { Ask } from './draft';
import { capitalised, inSentence, withArticle } from './prose';
import { settingOf, staged, subjectName } from './setting';
import { statedAmounts, wrongAmounts } from './wrongFigures';
import { alikeInLength, wrongWords } from './wrongWords';

const ruleOf = (fact: Fact, filling = fact.answer): string =>
  `The protocol says: “${capitalised(clozeOf(fact).replace('a(n) ____', withArticle(filling)).replace('____', filling))}”`;

function withBlank(fact: Fact, section: SectionFacts): string {
  const line = `“${capitalised(clozeOf(fact))}”`;
  const what =
    fact.list &&
    `this ${fact.list} ${fact.list === 'indication' ? 'for' : 'to'} ${subjectName(fact, section)}`;
  const kind =
    imperativeAt(fact.passage.text) < 0 && !/\b(?:should|shall|must)\b/i.test(line)
      ? 'criterion'
      : 'instruction';
  const setting = settingOf(fact, section);
  const isTitled = fact.list && fact.subject === section.context.title;
  const isUnnamed = !setting.protocol || !section.findDrugs(line).length;
  const drug = !what && isUnnamed && fact.subject ? ` for ${fact.subject}` : '';
  return `${staged(isTitled ? { ...setting, protocol: null } : setting, `what completes ${what ?? `this ${kind}${drug}`}?`)} ${line}`;
}

const MEASURE_WORDS: Partial<Record<Measure, string>> = {
  systolic: 'systolic pressure',
  pulse: 'heart rate',
  breathing: 'respiratory rate',
  saturation: 'SpO2',
  glucose: 'blood glucose',
  GCS: 'GCS',
  EtCO2: 'EtCO2',
};
const DIRECTIONS: Record<Sign, string> = {
  '<': 'below',
  '≤': 'at or below',
  '>': 'above',
  '≥': 'at or above',
};

/** "If HR < 60, begin compressions" becomes "below what heart rate should you begin compressions?" */
function asPlainQuestion(fact: Fact): string | null {
  const [measure, sign] = [fact.measure && MEASURE_WORDS[fact.measure], fact.amount?.sign];
  const line = squeezed(
    withoutBrackets(fact.passage.text.slice(fact.sentence.start, fact.sentence.end)),
  ).replace(/\.$/, '');
  const verb = imperativeAt(line);
  const [condition, action] = [line.slice(0, verb).replace(/^(?:if|when|for) /i, ''), line.slice(verb)];
  const isSimple =
    verb > 0 && isOnlyFigures(condition) && !/\d[^]*\b(?:and|or)\b/.test(condition) && wordCount(action) <= 9;
  return measure &&
    sign &&
    isSimple &&
    !fact.list &&
    !/\d|^may|^should|\bif\b/i.test(action) &&
    !isNegated(action)
    ? `${DIRECTIONS[sign]} what ${measure} does the protocol say to ${inSentence(action)}?`
    : null;
}

export const askFigure: Ask = (fact, section, random) => {
  if (!fact.amount || /[a-z]/i.test(fact.passage.text[fact.span.start - 1] ?? '')) return [];
  const wrong = wrongAmounts(fact.amount, statedAmounts(fact, section), random, fact.measure).map(
    formatAmount,
  );
  const options = { answer: fact.answer, wrong, explanation: ruleOf(fact) };
  const question = asPlainQuestion(fact);
  return [...(question ? [staged(settingOf(fact, section), question)] : []), withBlank(fact, section)].map(
    (stem) => ({ stem, ...options }),
  );
};

export const askTerm: Ask = (fact, section, random) => {
  const { set, mention } = TERMS.find(({ name }) => name === fact.answer) ?? {};
  // The others of these sets are so unlike the answer that it could be picked with no study.
  if (set === 'therapy' || set === 'device' || /\b(?:facility|center) with\b|\bMI\b/i.test(fact.passage.text))
    return [];
  const { title } = section.context;
  const initials = title.match(/\b[A-Z]/g)?.join('') ?? '';
  if (mention?.test(title) || sharesKeyword(fact.answer, title) || initials.includes(fact.answer)) return [];
  const absent = TERMS.filter((term) => term.set === set && !term.mention.test(section.text)).map(
    ({ name }) => name,
  );
  const wrong = alikeInLength(fact.answer, absent, random).map(capitalised);
  return [
    {
      stem: withBlank(fact, section),
      answer: capitalised(fact.answer),
      wrong,
      // The option is the term's usual name, which may not be the page's.
      explanation: ruleOf(fact, plain(fact.passage.text).slice(fact.span.start, fact.span.end)),
    },
  ];
};

const LIST_QUESTIONS = {
  contraindication: [
    (subject: string) => `which of these does the protocol list as a contraindication to ${subject}?`,
    (subject: string) => `which of these is a listed reason to withhold ${subject}?`,
    (subject: string) => `you are considering ${subject}. Which of these is a listed contraindication?`,
  ],
  indication: [
    (subject: string) => `which of these does the protocol list as an indication for ${subject}?`,
    (subject: string) => `you are considering ${subject}. Which of these is a listed indication?`,
  ],
};

/** Each item of a list gets its own wording, so a list yields no more questions than there are wordings. */
export const askListed: Ask = (fact, section, random) => {
  const { list } = fact;
  if (!list) return [];
  const items = section.facts.filter(
    (other) => other.sure && other.kind === list && other.subject === fact.subject,
  );
  const isRelative = /relative/i.test(
    [
      ...fact.passage.headings,
      ...(section.placed.find(({ passage }) => passage === fact.passage)?.leads ?? []).map(
        ({ text }) => text,
      ),
    ].join(' '),
  );
  const subject = subjectName(fact, section);
  const question = LIST_QUESTIONS[list][items.indexOf(fact)]?.(subject);
  if (!question || (isRelative && question.includes('withhold'))) return [];
  // A skill's name gives its indication away.
  if (list === 'indication' && (SHOCKS.includes(subject) || !section.findDrugs(fact.subject ?? '').length))
    return [];
  // The only option that repeats the subject, or that has two parts, stands out.
  if (sharesKeyword(fact.answer, subject) || (list === 'indication' && /\w+ \w+.* and /.test(fact.answer)))
    return [];
  const setting = settingOf(fact, section);
  const isOwnPage = fact.subject === section.context.title;
  const stem = staged(
    isOwnPage ? { ...setting, protocol: null, provider: null } : setting,
    isRelative ? question.replace('contraindication', 'relative contraindication') : question,
  );
  const answer = capitalised(inSentence(fact.answer));
  const explanation = `The protocol lists this as ${list === 'indication' ? 'an indication for' : 'a contraindication to'} ${subject}.`;
  return [{ stem, answer, wrong: wrongWords(list, fact, section, random), explanation }];
};

export const askStep: Ask = (fact, section, random) => {
  const own = section.placed.find(({ passage }) => passage === fact.passage);
  const before = section.placed.find(({ passage }) => passage === fact.follows);
  const done = before && stepText(before);
  if (!own || !done) return [];
  const others = section.placed
    .filter((placed) => labelOfSteps(placed) === labelOfSteps(own) && placed !== own && placed !== before)
    .filter(({ passage }) => passage.ordinal !== fact.passageOrdinal + 1)
    .flatMap((placed) => stepText(placed) ?? [])
    .filter((step) => coverage(step, fact.answer) < 0.5 && coverage(step, done) < 0.5);
  return [
    {
      stem: staged(settingOf(fact, section), `which step comes directly after “${done}”?`),
      answer: fact.answer,
      wrong: alikeInLength(fact.answer, [...new Set(others)], random),
      explanation: `The next step is to ${inSentence(fact.answer)}.`,
    },
  ];
};
