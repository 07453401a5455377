import { checkScenario, checkStage } from '@/domain/checks/checkScenario';

import { levelsMeet } from '@/domain/facts/audience';
import { findBounds, isBand } from '@/domain/facts/bounds';
import { isClause } from '@/domain/facts/conditions';
import type { SectionContext } from '@/domain/facts/context';
import type { Fact, FactKind } from '@/domain/facts/fact';
import { findFacts } from '@/domain/facts/findFacts';
import { formatAmount, single } from '@/domain/facts/quantity';
import { readSection, type SectionFacts } from '@/domain/facts/readSection';
import { isOnlyFigures } from '@/domain/facts/speakable';
import { protocolName } from '@/domain/facts/title';
import type { ScenarioItem, Stage } from '@/domain/generation/contract';
import { seededRandom, type Random } from '@/domain/random';

import { wordingOf } from './askOrders';
import { arranged } from './draft';
import { described, patientsFor, type Patient } from './patients';
import { asTitle, capitalised } from './prose';
import { quoteFor } from './quoteFor';
import { settingOf } from './setting';
import { workSum } from './sum';
import { vitalsFor } from './vitals';
import { statedAmounts, wrongAmounts } from './wrongFigures';
import { wrongWords } from './wrongWords';

const [FEWEST_STAGES, MOST_STAGES] = [2, 5];
const STAGE_ORDER: FactKind[] = ['drug', 'dose', 'interval', 'max'];

const isBandOnly = (condition: string): boolean =>
  isOnlyFigures(condition) && findBounds(condition).every(isBand);
const topicsOf = (fact: Fact): string =>
  String(fact.scope.conditions.filter((text) => !isClause(text) && !isOnlyFigures(text)));

type Choice = Pick<Stage, 'prompt' | 'feedback' | 'computed'> & {
  best: string;
  wrong: string[];
  quote?: string;
};

function choiceFor(fact: Fact, patient: Patient, section: SectionFacts, random: Random): Choice | null {
  if (fact.kind === 'drug') {
    if (section.context.category !== 'Treatment') return null;
    const wrong = wrongWords('drug', fact, section, random).map((drug) => `Give ${drug}`);
    return {
      prompt: 'What do you do next?',
      best: `Give ${fact.answer}`,
      wrong,
      feedback: `The protocol calls for ${fact.answer} here.`,
    };
  }
  if (!fact.amount || /[a-z]/i.test(fact.passage.text[fact.span.start - 1] ?? '')) return null;
  const [question, statement] = wordingOf(fact, section);
  const sum = fact.scope.population === 'any' ? null : workSum(fact, patient.kg, section);
  const stated = statedAmounts(fact, section);
  const sums = stated
    .filter(({ per }) => per === '/kg')
    .map(({ low, unit }) => single(low * patient.kg, unit));
  const right = sum?.dose ?? fact.amount;
  return {
    prompt: capitalised(question),
    best: formatAmount(right),
    wrong: wrongAmounts(right, [...stated, ...sums], random).map(formatAmount),
    feedback: sum?.explanation ?? capitalised(statement(fact.answer)),
    ...(sum && { computed: sum.computed, quote: sum.quote }),
  };
}

/** The vital signs, then whatever else must be true of the patient for the order to apply. */
function findingsFor(fact: Fact, patient: Patient, section: SectionFacts): string {
  const { provisos } = settingOf(fact, section, isOnlyFigures);
  const history = provisos.map((text) =>
    /^(?:if|when|once) /.test(text) ? text.replace(/^\w+ /, '') : `this is ${text}`,
  );
  return [vitalsFor(fact, patient, section), ...history].map((text) => `${capitalised(text)}.`).join(' ');
}

function scenarioAround(first: Fact, facts: Fact[], patient: Patient, section: SectionFacts): ScenarioItem {
  const random = seededRandom(first.key);
  const { provider, presentation, protocol } = settingOf(first, section, isBandOnly);
  const call = [
    provider ? `As ${provider}, you are called to` : 'You are called to',
    described(patient, true),
    presentation,
  ];
  const dispatch = `${call.filter(Boolean).join(' ')}.${protocol ? ` You are working under ${protocol}.` : ''}`;
  const stages: Stage[] = [];
  const asked = new Set<string>();
  for (const fact of facts) {
    const matter = `${fact.kind} ${fact.subject} ${fact.turn === 'repeat'}`;
    // Later stages stay with a drug that the learner has dosed, and only the opening one asks which drug.
    const follows =
      fact.kind === 'drug' ? !stages.length : fact.kind === 'dose' || asked.has(`dose ${fact.subject} false`);
    const choice =
      follows &&
      !asked.has(matter) &&
      stages.length < MOST_STAGES &&
      choiceFor(fact, patient, section, random);
    if (!choice || choice.wrong.length < 2) continue;
    const { options: choices, correctIndex: bestIndex } = arranged(choice.best, choice.wrong, random);
    const { prompt, feedback, computed, quote = quoteFor(fact, section) } = choice;
    const vitals = findingsFor(fact, patient, section);
    const stage = {
      vitals,
      prompt,
      choices,
      bestIndex,
      feedback,
      sourcePage: fact.passage.page,
      sourceQuote: quote,
      ...(computed && { computed }),
    };
    const ruling = checkStage(stage, dispatch, section);
    if (!ruling.ok || !ruling.settled || ruling.fact.key !== fact.key) continue;
    stages.push(stage);
    asked.add(matter);
  }
  const about = section.context.category === 'Medication' ? presentation.replace(/^for | ?\(.*/g, '') : '';
  return {
    title: capitalised(about) || asTitle(protocolName(section.context.title)),
    dispatch,
    stages,
    writer: 'built-in',
  };
}

/** One patient taken through the orders for one presentation, in the protocol's order. Null if it has too few. */
export function writeScenario(context: SectionContext): ScenarioItem | null {
  const section = readSection(context);
  const orderOf = (fact: Fact): number =>
    (fact.order ?? fact).passage.ordinal * 1e4 + (fact.order ?? fact).span.start;
  const facts = findFacts(context)
    .filter(({ kind }) => STAGE_ORDER.includes(kind))
    .sort((a, b) => orderOf(a) - orderOf(b) || STAGE_ORDER.indexOf(a.kind) - STAGE_ORDER.indexOf(b.kind));
  const together = (a: Fact, b: Fact): boolean =>
    topicsOf(a) === topicsOf(b) &&
    a.scope.population === b.scope.population &&
    levelsMeet(a.scope.level, b.scope.level);
  const openings = facts.filter(
    (fact, index) =>
      fact.kind === 'dose' &&
      !facts.slice(0, index).some((other) => other.kind === 'dose' && together(fact, other)),
  );
  const scenarios = openings.slice(0, 8).flatMap((first) => {
    const setting = settingOf(first, section);
    if (context.category !== 'Treatment' && !setting.presentation) return [];
    const [patient] = patientsFor(first, setting.patient, section, seededRandom(first.key));
    return patient
      ? [
          scenarioAround(
            first,
            facts.filter((fact) => together(first, fact)),
            patient,
            section,
          ),
        ]
      : [];
  });
  const playable = scenarios.filter(
    (scenario) => scenario.stages.length >= FEWEST_STAGES && checkScenario(scenario, context).ok,
  );
  return playable.sort((a, b) => b.stages.length - a.stages.length)[0] ?? null;
}
