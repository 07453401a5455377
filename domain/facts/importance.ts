import { isClause } from './conditions';
import { FLUIDS, SHOCKS } from './drugNames';
import { IMPORTANCE, isAboutOrder, type Statement } from './fact';
import { AILMENT, isOnlyFigures } from './speakable';
import { wordCount } from './words';

const DOUBT = 0.5;

/** From 0 to 1: how much its kind matters in care, less for each thing that would make its question harder to read. */
export function importanceOf(fact: Statement): number {
  const { conditions } = fact.scope;
  const isLabel = (text: string): boolean => !isClause(text) && !AILMENT.test(text) && !isOnlyFigures(text);
  const flaws = [
    conditions.length > 2,
    wordCount(conditions.join(' ').replace(/\//g, ' ')) > 18,
    conditions.some(isLabel),
    isAboutOrder(fact) && !fact.routes.length && ![...FLUIDS, ...SHOCKS].includes(fact.subject ?? ''),
    !isAboutOrder(fact) && !fact.list && fact.passage.text.length > 160,
  ];
  return IMPORTANCE[fact.kind] * DOUBT ** flaws.filter(Boolean).length;
}
