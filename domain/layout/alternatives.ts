import { findKnownDrugs } from '@/domain/facts/drugs';
import { LEAD_LABEL, PART_OF_AN_ORDER, type Entry } from './outlineEntry';
import { underHeading, type Scope } from './scope';
import { hasDose, isConditional, kindOfHead } from './wording';

export const OPENS_WITH_OR = /^(OR|Or|-?or-)\b\W*/;

/** "For pain: ketamine …", "OR fentanyl …": the second order is for the same case as the first. */
export function asAlternative(outer: Scope, text: string, first: Entry): Scope {
  const own = text.replace(OPENS_WITH_OR, '');
  const ownLabel = LEAD_LABEL.exec(own)?.[0] ?? '';
  const namesCase = (label: string): boolean =>
    !!label && !PART_OF_AN_ORDER.test(label) && findKnownDrugs(label).length === 0;
  if (!hasDose(own) || isConditional(own) || namesCase(ownLabel)) return outer;
  const scope = { ...outer, headings: first.scope.headings, conditions: first.scope.conditions };
  const label = LEAD_LABEL.exec(first.block.text)?.[0] ?? '';
  const labelsAnOrder = findKnownDrugs(first.block.text).length > 0 && !OPENS_WITH_OR.test(label);
  return labelsAnOrder && namesCase(label) && kindOfHead(label) !== 'topic'
    ? underHeading(scope, label)
    : scope;
}
