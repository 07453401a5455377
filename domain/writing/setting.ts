import { findBounds, isBand } from '@/domain/facts/bounds';
import { isClause } from '@/domain/facts/conditions';
import { FLUIDS } from '@/domain/facts/drugNames';
import { needsBaseOrder, type Fact } from '@/domain/facts/fact';
import { isAboutOrder, type SectionFacts } from '@/domain/facts/readSection';
import { AILMENT, isOnlyFigures } from '@/domain/facts/speakable';
import { isCatalogue, protocolName } from '@/domain/facts/title';
import { coverage } from '@/domain/facts/words';
import type { PageLevel } from '@/domain/protocol/level';

import { asTitle, capitalised, spelledOut, withArticle } from './prose';

const PROVIDERS: Record<PageLevel, string> = {
  'First aid': 'a first aid provider',
  BLS: 'a BLS provider',
  EMT: 'an EMT',
  AEMT: 'an AEMT',
  ALS: 'an ALS provider',
  Paramedic: 'a paramedic',
};

const NO_AILMENT_ITSELF =
  /\bpatients?\b|criteria|mechanism|^mother|^neonatal|^post[- ](?!partum)|(?:screen|evaluation)$|^\w+ed with|(?:blockers|opioids|narcotics|pesticides|organophosphates?|antidepressants)(?: \(.*)?$/;
const HAS_VERB = /\b(?:is|are|has|have|remains|persists|cannot|becomes)\b/i;

/** The case that a stem must name, in pieces that read well. */
export interface Setting {
  /** "an ALS provider" */
  provider: string | null;
  /** "adult", "child", "newborn", "infant" or "patient". */
  patient: string;
  /** "for anaphylaxis", "with a crush injury" */
  presentation: string;
  /** "the Burns protocol (tar burns)". Null for a drug's own page with nothing to add. */
  protocol: string | null;
  /** "if there is no IV access" */
  provisos: string[];
}

function patientNoun(fact: Fact, title: string): string {
  const { scope, passage } = fact;
  // An unmarked dose must not be taken for a child's.
  if (scope.population === 'any' && isAboutOrder(fact) && !scope.conditions.flatMap(findBounds).some(isBand))
    return 'adult';
  if (scope.population !== 'pediatric') return scope.population === 'adult' ? 'adult' : 'patient';
  const around = [
    title,
    ...passage.headings,
    ...scope.conditions,
    isAboutOrder(fact) ? passage.text : '',
  ].join(' ');
  if (/neonat|newborn|newly born/i.test(around)) return 'newborn';
  return /\binfants?\b/i.test(around) && !/child/i.test(around) ? 'infant' : 'child';
}

/** `known` leaves out conditions that a patient's own figures already meet. */
export function settingOf(
  fact: Fact,
  { context }: SectionFacts,
  known: (condition: string) => boolean = () => false,
): Setting {
  const [ailments, labels, provisos, described]: [string[], string[], string[], string[]] = [[], [], [], []];
  for (const condition of fact.scope.conditions.filter((text) => !known(text))) {
    const text = spelledOut(condition)
      .replace(/^(?:only )?(?:for|in) |^patient (?=\w+al )/, '')
      .replace(
        /(?<! to| of| after| with) (?:treatment|management)$|^(?:general )?(?:management|treatment) of | ?\((?:adult|pediatric)s?\)/g,
        '',
      )
      .replace(/^(?:adult|pediatric|peds) (?!patient|[<>≤≥(])/, '');
    const person =
      /^(?:an? |the |all )?(?:adult |pediatric )?(?:patients?|adults?|pediatrics|children) (?:is (?=[<>≤≥]))?(.*)/.exec(
        text,
      )?.[1];
    const state = /^(actively \w+|hypotensive|unconscious|intubated) (?:adult |pediatric )?patients?$/.exec(
      text,
    )?.[1];
    if (condition === 'optional scope') labels.push(condition);
    else if (state) described.push(`who is ${state}`);
    else if (isClause(text)) provisos.push(text.replace(/^only /, ''));
    else if (person && /^(?:with|who|on|in|taking|experiencing)\b/.test(person))
      described.push(person.replace(/^who have/, 'who has').replace(/^who are/, 'who is'));
    else if (isOnlyFigures(text) && findBounds(text).every(isBand))
      provisos.push(`if the patient is ${(person ?? text).replace(/^(?:age is|weight|age) /, '')}`);
    else if (
      isOnlyFigures(text) ||
      HAS_VERB.test(text.replace(/\b(?:that|who|which)\b.*|\(.*/, '')) ||
      /^(?:no|unable)\b/.test(text)
    )
      provisos.push(spelledOut(`if ${text}`));
    else if (/^with(?:out)? /.test(text)) described.push(text);
    else (AILMENT.test(text) && !NO_AILMENT_ITSELF.test(text) ? ailments : labels).push(text);
  }
  if (needsBaseOrder(fact)) provisos.push('once you have a base order');
  // The innermost ailment is what the order is for.
  const more = ailments.filter((text, index) =>
    ailments.every(
      (other, at) => at === index || coverage(text, other) < 1 || (at < index && coverage(other, text) === 1),
    ),
  );
  const innermost = more.pop();
  const ailment = labels.some((label) => label.includes(innermost ?? '')) ? undefined : innermost;
  const name = asTitle(protocolName(context.title));
  const kind = { Treatment: ' protocol', Procedure: ' procedure', Policy: ' policy', Medication: '' }[
    context.category
  ];
  const notes = [...more, ...labels]
    .filter(
      (text, index, all) =>
        !all.some((other, at) => at !== index && other.length > text.length && other.includes(text)),
    )
    .join('; ')
    .replace(/ \(([^()]*)\)/g, ', $1');
  const isSaid = !notes && context.category === 'Treatment' && coverage(name, ailment ?? '') === 1;
  // A drug list may differ from a protocol's own page, so it is named too.
  const source = isCatalogue(name) ? `the ${name}` : kind && !isSaid ? `the ${name}${kind}` : null;
  const presentation = [
    ...described,
    ailment && (described.length ? `(${ailment})` : `for ${ailment}`),
    !source && notes && `(${notes})`,
  ]
    .filter(Boolean)
    .join(' ');
  return {
    provider: fact.scope.level && !fact.passage.doubts.includes('level') ? PROVIDERS[fact.scope.level] : null,
    patient: patientNoun(fact, context.title),
    presentation,
    protocol: source && (notes ? `${source} (${notes})` : source),
    provisos,
  };
}

function provisosOf({ provisos }: Setting): string {
  const continues = (index: number): boolean =>
    !!provisos[index - 1]?.startsWith('if ') && !!provisos[index]?.startsWith('if ');
  return provisos
    .map((text, index) => (continues(index) ? ` and ${text.slice(3)}` : `, ${text}`))
    .join('')
    .slice(2);
}

/** Sets the scene, then asks. `question` starts in lower case. */
export function staged(setting: Setting, question: string, patient = withArticle(setting.patient)): string {
  const { provider, presentation, protocol } = setting;
  const asked = [provisosOf(setting), question].filter(Boolean).join(', ');
  if (!provider && !presentation && patient === 'a patient')
    return capitalised(protocol ? `under ${protocol}, ${asked}` : asked);
  if (!provider && !presentation && !protocol) return `For ${patient}, ${asked}`;
  const scene = [
    provider ? `As ${provider}, you are treating` : 'You are treating',
    patient,
    presentation,
    protocol && `under ${protocol}`,
  ];
  return `${scene.filter(Boolean).join(' ')}. ${capitalised(asked)}`;
}

/** "push-dose epinephrine (1:100,000)", or a procedure's name. */
export function subjectName(
  { subject, forms, list, order, kind }: Fact,
  { findDrugs }: SectionFacts,
): string {
  if (!subject) return '';
  if (list)
    return (
      findDrugs(subject)[0]?.name ??
      `the ${asTitle(protocolName(subject).replace(/^[\w ]+: /, ''))} procedure`
    );
  const strength = forms.find((form) => /^\d/.test(form));
  const name = FLUIDS[1] === subject ? 'IV fluid' : subject;
  const device = ['auto-injector', 'paste'].find((form) => forms.includes(form));
  return [
    forms.includes('push-dose') && 'push-dose',
    name,
    device,
    strength,
    kind !== 'dose' && /min|hr/.test(order?.amount?.per ?? '') && 'by infusion',
  ]
    .filter(Boolean)
    .join(' ');
}
