import { findKnownDrugs } from '@/domain/facts/drugs';
import { CATEGORIES, type Category } from '@/domain/protocol/model';

import { anyOf, CLINICAL_TOPIC } from './vocabulary';
import { isDrugName } from './wording';

export interface CategoryEvidence {
  title: string;
  /** What is printed around the title, such as "Policy 12". */
  labels: string[];
  chapters: string[];
  /** The section's first lines. */
  lines: string[];
}

type Scores = Record<Category, number>;
type Vocabulary = Record<Category, RegExp>;

const words = (list: string): RegExp => new RegExp(`\\b${anyOf(list)}`, 'gi');

const IN_LABELS: Vocabulary = {
  Treatment: words(
    'treatment, patient care (?:protocol|guideline), (?:adult|pediatric|medical|trauma|cardiac|clinical) \\w* ?(?:protocol|guideline|emergenc), emergencies',
  ),
  Medication: words('medications?\\b, drugs?\\b, formulary, pharmacolog'),
  Procedure: words('procedures?\\b, skills?\\b'),
  Policy: words('polic(?:y|ies), administrative, operations, operational'),
};

const IN_TITLES: Vocabulary = {
  Treatment: new RegExp(CLINICAL_TOPIC, 'gi'),
  Medication: words('medications?\\b, drugs?\\b, formulary, dos(?:e|es|age|ing)\\b, drips?\\b'),
  Procedure:
    words(`procedure, skill, intubat, \\w+otomy, \\w+ostomy, \\w+scopy, \\w+graphy, oximetry, decompression, cpap, bipap, positive (?:airway )?pressure
    ventilator, suction, supraglottic, airway management, defibrillat, cardioversion, pacing, lead\\b, e[ck]g\\b, access\\b, int(?:ra|er)osseous, intravenous, intranasal
    catheter, injection, tourniquet, splint, immobiliz, motion restriction, restraint, insertion, placement, application, removal, measurement, analysis, cpr\\b, wound care, monitoring, maneuver, tube\\b`),
  Policy:
    words(`polic(?:y|ies), refus, consent, destination, diversion, transfer, transport, triage, determination, death, dnr\\b, do not resuscitate, directive, documentation
    report, records?\\b, certif, accredit, licens, training, education, approval, designation, authoriz, scope of, quality, requirement, standards\\b, provisions, responsibilit, roles?\\b
    abuse, confidential, communication, dispatch, staffing, equipment, inventory, controlled substance, casualty, mutual aid, air (?:ambulance|medical), law enforcement, on.scene
    abbreviation, definitions, glossary, introduction, program, system\\b, agency, discipl, criteria`),
};

const DRUG_LIST =
  /\b(?:formulary|(?:drug|medication|dos(?:e|age|ing))s? (?:list|table|chart|reference|guide|card|standard))/i;

/** Tested against each line. */
const IN_TEXT: Vocabulary = {
  Treatment:
    /^(?:[BA]LS|EM[RT]|AEMT|paramedic)\b.{0,25}$|^(?:signs (?:and|&) symptoms|differential|pearls|standing orders)\b|^(?:give|administer|treat|consider)\b|\d ?(?:mg|mcg)\b/i,
  Medication:
    /^(?:class(?:ification)?|pharmacolog\w+|(?:mechanism of )?actions?|side effects|adverse \w+|onset|duration|how supplied|(?:drug )?interactions|routes?)\b.{0,12}(?::|$)/i,
  Procedure:
    /^(?:(?:procedure|technique|equipment|complications|(?:clinical |contra)?indications)\b.{0,12}(?::|$)|(?:insert|attach|connect|inflate|advance|secure|clean|select|confirm|remove)\b)/i,
  Policy:
    /^(?:purpose|authority|policy|definitions)\b.{0,12}(?::|$)|\b(?:shall|personnel|agency|pursuant|regulations?|responsible)\b/i,
};

const scoresBy = (score: (category: Category) => number): Scores =>
  Object.fromEntries(CATEGORIES.map((category) => [category, score(category)])) as Scores;
const countOf = (pattern: RegExp, text: string): number => text.match(pattern)?.length ?? 0;

/** "Policies, Procedures and Protocols" names the whole manual, and says nothing of one section. */
function labelCategory(label: string): Category | null {
  const named = CATEGORIES.filter((category) => countOf(IN_LABELS[category], label));
  return named.length === 1 ? named[0]! : null;
}

function scoreSection({ title, lines }: CategoryEvidence, fromLabels: Scores): Scores {
  const hits = scoresBy((category) => lines.filter((line) => IN_TEXT[category].test(line)).length);
  hits.Medication *= 3;
  const allHits = CATEGORIES.reduce((sum, category) => sum + hits[category], 3);
  const scores = scoresBy(
    (category) =>
      fromLabels[category] +
      Math.min(3, 2.2 * Math.sqrt(countOf(IN_TITLES[category], title))) +
      (2.5 * hits[category]) / allHits,
  );
  if (isDrugName(title) || DRUG_LIST.test(title)) scores.Medication += 4;
  else if (findKnownDrugs(title).length) scores.Medication += 1;
  if (/glossary|abbreviation|definitions/i.test(title)) scores.Policy += 4;
  return scores;
}

/** Manuals keep like with like, so a section that says little of itself follows its neighbours. */
export function categorise(sections: CategoryEvidence[]): Category[] {
  const labelled = sections.map(
    ({ labels, chapters }) => new Set([...labels, ...chapters].map(labelCategory)),
  );
  // A word that is printed on every section may be only the name of the manual.
  const weights = scoresBy((category) =>
    labelled.filter((named) => named.has(category)).length > sections.length * 0.9 ? 2 : 3.5,
  );
  const scores = sections.map((section, index) =>
    scoreSection(
      section,
      scoresBy((category) => (labelled[index]!.has(category) ? weights[category] : 0)),
    ),
  );
  const winner = (of: Scores): Category =>
    CATEGORIES.reduce((best, next) => (of[next] > of[best] ? next : best));
  const alone = scores.map(winner);
  return scores.map((own, index) => {
    const neighbours = [-2, -1, 1, 2].map((step) => alone[index + step]);
    return winner(
      scoresBy((category) => own[category] + 0.4 * neighbours.filter((other) => other === category).length),
    );
  });
}
