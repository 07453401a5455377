import { checkStage } from '@/domain/checks/checkScenario';
import type { ScenarioItem, Stage } from '@/domain/generation/contract';
import { writeScenario } from '@/domain/writing/writeScenario';

import { caseOf, TOPICS } from './briefs';
import { driftFrom } from './drift';
import { blindPassAgrees, MALFORMED, tidied, tidiedQuestion, type Dropped, type Session } from './review';
import { tellScenario } from './tasks';

const FEWEST_STAGES = 2;

/**
 * Code picks a patient, vital signs and orders that fit the whole section. The model writes the
 * dispatch and each stage's question. A stage that fails is left out, and never told in code's words.
 */
export async function writeCall(session: Session): Promise<ScenarioItem | Dropped | null> {
  const { section } = session;
  const worked = writeScenario(section.context);
  const plan = (worked?.stages ?? []).flatMap((stage) => {
    const ruling = checkStage(stage, worked?.dispatch ?? '', section);
    const ask = ruling.ok && TOPICS[ruling.fact.kind]?.(ruling.fact, section).ask;
    return ruling.ok && ask ? [{ stage, fact: ruling.fact, ask }] : [];
  });
  if (!worked || !plan[0]) return null;

  const { when, ...given } = caseOf(plan[0].fact, section, worked.dispatch);
  // What else must be true of the patient is told with the vital signs.
  const presentation = when?.filter((text) => worked.dispatch.includes(text));
  const asks = plan.map(({ ask }) => ask);
  const reply = await session.ask(tellScenario, {
    ...given,
    when: presentation?.length ? presentation : undefined,
    asks,
  });
  const dispatch = reply && tidied(reply.dispatch);
  if (!dispatch) return MALFORMED;
  const drift = driftFrom({ ...given, when }, dispatch, section);
  if (drift) return drift;
  if (plan.some(({ fact }) => fact.kind === 'drug' && dispatch.toLowerCase().includes(fact.answer))) {
    return { reason: 'The dispatch gives an answer away' };
  }

  const stages: Stage[] = [];
  let reason = 'Too few stages passed';
  for (const [index, { stage, fact }] of plan.entries()) {
    const prompt = tidiedQuestion(reply.questions[index] ?? '');
    const ruling = prompt ? checkStage({ ...stage, prompt }, dispatch, section) : null;
    if (ruling && !ruling.ok) reason = ruling.reason;
    if (!prompt || !ruling?.ok || ruling.fact.key !== fact.key) continue;
    const question = `${dispatch} ${stage.vitals} ${prompt}`;
    const blind = { question, options: stage.choices, right: stage.bestIndex, quote: stage.sourceQuote };
    // Out of time for one stage's blind pass, the stages that have passed still make a scenario.
    const agrees = () =>
      blindPassAgrees(session, fact, blind).catch((error) =>
        stages.length < FEWEST_STAGES ? Promise.reject(error) : false,
      );
    if (ruling.settled || (await agrees())) stages.push({ ...stage, prompt });
  }
  return stages.length >= FEWEST_STAGES
    ? { title: worked.title, dispatch, stages, writer: 'model' }
    : { reason };
}
