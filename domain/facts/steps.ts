import { imperativeAt } from './conditions';
import type { Statement } from './fact';
import { CLERICAL } from './instructions';
import { findQuantities, isDose } from './quantity';
import type { Outline, Placed } from './scope';
import { isNegated, sentencesOf, squeezed, textOf, withoutBrackets, wordCount } from './words';

const STEPS = /^(?:procedure|technique|steps)s?:?$/i;

export function labelOfSteps({ passage, leads }: Placed): string | null {
  const label = squeezed(leads.at(-1)?.text ?? passage.headings.at(-1) ?? '');
  return !passage.isHeading && STEPS.test(label) ? `${passage.headings}|${passage.parent}` : null;
}

/** A step's opening sentence, if that is a short command. */
export function stepText({ text }: Placed): string | null {
  const first = sentencesOf(text)[0];
  const step = withoutBrackets(first ? textOf(text, first) : '').replace(/\.$/, '');
  const isPlain =
    imperativeAt(step) === 0 && wordCount(step) >= 3 && wordCount(step) <= 20 && !/[:;]/.test(step);
  const isTimeless =
    /^(?:consider|keep|transport|monitor|continue|maintain|ensure|limit|repeat|use|see|refer|follow)|\b(?:if|before|prior|during|while|throughout)\b/i;
  return isPlain &&
    !isTimeless.test(step) &&
    !CLERICAL.test(step) &&
    !isNegated(step) &&
    !findQuantities(step).some(isDose)
    ? step
    : null;
}

/** The order of the steps in a skill. */
export function findSteps(outline: Outline): Statement[] {
  if (outline.context.category !== 'Procedure') return [];
  const steps = outline.placed.filter(labelOfSteps);
  return steps.flatMap((placed, index): Statement[] => {
    const before = steps[index - 1];
    const [answer, sentence] = [stepText(placed), sentencesOf(placed.text)[0]];
    if (!before || !answer || !sentence || !stepText(before) || labelOfSteps(before) !== labelOfSteps(placed))
      return [];
    const { passage, scope } = placed;
    const sure =
      before.passage.ordinal + 1 === passage.ordinal &&
      before.passage.page === passage.page &&
      sentencesOf(before.text).length === 1;
    const subject = outline.context.title;
    return [
      {
        kind: 'step',
        passage,
        sentence,
        span: sentence,
        subject,
        scope,
        answer,
        sure,
        follows: before.passage,
        routes: [],
        forms: [],
      },
    ];
  });
}
