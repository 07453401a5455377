import type { Category } from '@/domain/protocol/model';

/** An import leaves the rest of the free allowance to the sections that the user picks or practises. */
export const QUESTIONS_AT_IMPORT = 120;
/** On what a wider level opens up. With an import's, they still fit the free allowance. */
export const QUESTIONS_FOR_WIDER_LEVEL = 60;
export const QUESTIONS_PER_TOP_UP = 10;
/** A section with fewer questions than one quiz holds is thin. */
export const WELL_STOCKED = 10;
export const SCENARIOS_AT_IMPORT = 3;
/** A section gains about this many questions at a turn, so that a small budget reaches many sections. */
export const QUESTIONS_PER_TURN = 3;

const CATEGORY_WEIGHT: Record<Category, number> = {
  Treatment: 1,
  Medication: 0.9,
  Procedure: 0.5,
  Policy: 0.25,
};

/** Emergencies in which minutes count, and the calls that make up most of a shift. */
const TIME_CRITICAL =
  /arrest|cardi|asystole|fibrillation|resuscitat|chest pain|coronary|stemi|stroke|seizure|eclamp|anaphyla|allerg|airway|respirat|asthma|bronch|dyspnea|shock|sepsis|h(a)?emorrhag|bleed|trauma|burn|overdose|poison|opioid|glyc(a)?emi|diabet|altered|\bpain/i;

/** How much a section matters in patient care. */
export function sectionWeight(title: string, category: Category): number {
  return CATEGORY_WEIGHT[category] * (TIME_CRITICAL.test(title) ? 1.5 : 1);
}

/** Seats are shared out as in a highest-averages election: each turn taken weakens a section's claim to the next. */
export function claimToNextTurn(
  weight: number,
  bestValues: readonly number[],
  questionsHeld: number,
): number {
  const onOffer = bestValues.reduce((sum, value, rank) => sum + value / (rank + 1), 0);
  return (weight * onOffer) / (1 + questionsHeld / QUESTIONS_PER_TURN);
}

/** A kind of fact loses value as it fills the bank, so that doses do not crowd out everything else. */
export function varietyFactor(ofThisKind: number, ofAllKinds: number): number {
  return 1 - ofThisKind / (ofAllKinds + QUESTIONS_PER_TURN);
}
