import { findForms, sameDrug } from '@/domain/facts/drugs';
import type { Fact } from '@/domain/facts/fact';
import { extentIn, MAX_CUE } from '@/domain/facts/roles';
import { findRoutes } from '@/domain/facts/routes';

import type { Hearing } from './claim';
import { asksAboutRepeat } from './rivals';

const ASKS_MAXIMUM = new RegExp(
  `${MAX_CUE.source}|\\bthe most\\b(?! appropriate)|\\blimit|\\bhighest|\\bceiling|\\blargest`,
  'i',
);
const ASKS_INTERVAL = /how often|interval|\bevery\b|\bbetween\b|\brepeat|\bwait|\bagain\b/i;
const ASKS_DURATION = /\bover\b|how (?:slowly|quickly|fast)|how long should .* (?:take|run)/i;
const DEVICE = /^[a-z]/;

function asksForIt(fact: Fact, ask: string): boolean {
  if (fact.kind === 'dose') return !ASKS_MAXIMUM.test(ask) && !/\bminimum\b/i.test(ask);
  if (fact.kind === 'interval') return ASKS_INTERVAL.test(ask) && !ASKS_DURATION.test(ask);
  if (fact.kind === 'duration') return ASKS_DURATION.test(ask);
  if (fact.kind !== 'max') return true;
  return ASKS_MAXIMUM.test(ask) && (extentIn(ask) ?? fact.extent) === fact.extent;
}

/** Whether an item asks for the very part of an order that it answers with. */
export function askFault(fact: Fact, { stem, claim, section }: Hearing): string | null {
  if (stem.cloze !== null) return null;
  if (!asksForIt(fact, `${stem.ask} ${claim.answer}`))
    return `The stem does not ask for the ${fact.kind} that the answer gives`;

  const hasOwnRepeatDose = section.facts.some(
    (other) => other.kind === 'dose' && other.turn === 'repeat' && sameDrug(other.subject, fact.subject),
  );
  const mistakesTurn =
    fact.turn === 'repeat' ? !asksAboutRepeat(stem) : asksAboutRepeat(stem) && hasOwnRepeatDose;
  if (fact.kind === 'dose' && mistakesTurn) return 'The stem mistakes the first dose and the repeat';

  const routes = fact.kind === 'route' ? [] : [...stem.routes, ...findRoutes(claim.answer)];
  const inCase = findRoutes(fact.scope.conditions.join(', '));
  if (routes.some((route) => !fact.routes.includes(route) && !inCase.includes(route)))
    return 'The route is not the one ordered';

  const forms = [...stem.forms, ...findForms(claim.answer)];
  const known = [
    ...fact.forms,
    ...findForms([section.context.title, ...fact.passage.headings, ...fact.scope.conditions].join(', ')),
  ];
  if (forms.some((form) => !known.includes(form))) return 'The preparation is not the one ordered';
  // A volume means nothing without its strength.
  const needed = fact.forms.filter((form) => DEVICE.test(form) || fact.amount?.unit === 'mL');
  const isNamed = !needed.length || needed.some((form) => forms.includes(form));
  return isNamed || fact.kind === 'drug' ? null : 'The stem does not name the preparation';
}
