import { checkScenario } from '@/domain/checks/checkScenario';
import { sectionWeight } from '@/domain/generation/budget';
import type { Item } from '@/domain/generation/contract';
import { type GenerationOutcome, outcomeOf, type Stop } from '@/domain/generation/outcome';
import { requestAbout } from '@/domain/generation/plan';
import { type Survey, surveySection } from '@/domain/generation/survey';
import { type StudyLevel, suitsLevel } from '@/domain/protocol/level';
import type { Section } from '@/domain/protocol/model';
import { seededRandom, shuffled } from '@/domain/random';
import { type Scenario, scenarioKey } from '@/domain/scenario';
import { listSectionPassages } from '@/repositories/passages';
import { listScenarios, saveScenario } from '@/repositories/scenarios';
import { getSection, listSections } from '@/repositories/sections';

import { type GenerationDeps, requestItems } from './generationRequest';

export interface ScenarioOptions {
  count: number;
  /** The whole protocol, when not given. */
  sectionIds?: readonly string[];
  signal?: AbortSignal;
}

/** Someone may be waiting, so the search for each scenario is bounded. */
const SECTIONS_PER_SCENARIO = 25;
const MS_PER_SCENARIO = 60_000;

/** Treatment sections before drugs; within each, those with the fewest scenarios, then those that matter most. */
function inOrderOfNeed(sections: Section[], stored: readonly Scenario[], seed: number): Section[] {
  const held = (section: Section) => stored.filter(({ sectionId }) => sectionId === section.id).length;
  const weight = (section: Section) => sectionWeight(section.extractedTitle, section.category);
  const mixed = shuffled(sections, seededRandom(seed));
  return (['Treatment', 'Medication'] as const).flatMap((wanted) =>
    mixed
      .filter(({ category }) => category === wanted)
      .sort((a, b) => held(a) - held(b) || weight(b) - weight(a)),
  );
}

function keepOne(deps: GenerationDeps, survey: Survey, items: Item[], level: StudyLevel): Promise<boolean> {
  return deps.db.write(async (tx) => {
    const section = await getSection(tx, survey.sectionId);
    if (!section) return false;
    const { protocolId } = section;
    const known = new Set((await listScenarios(tx, protocolId)).map(scenarioKey));
    const scenario = items
      .map((item) => checkScenario(item, survey.context))
      .flatMap((result) => (result.ok ? result.scenario : []))
      .find((each) => suitsLevel(each.level, level) && !known.has(scenarioKey(each)));
    if (!scenario) return false;
    await saveScenario(tx, { ...scenario, protocolId, sectionId: section.id }, deps.clock.now());
    return true;
  });
}

/** Stores up to `count` new scenarios, each from a different section. */
export async function generateScenarios(
  deps: GenerationDeps,
  protocolId: string,
  { count, sectionIds, signal }: ScenarioOptions,
): Promise<GenerationOutcome> {
  if (count <= 0) return outcomeOf('done', 0);
  const { db, clock } = deps;
  const level = deps.level();
  const startedAt = clock.now().getTime();
  const sections = (await listSections(db, protocolId)).filter(
    (section) => !section.excluded && (sectionIds?.includes(section.id) ?? true),
  );
  let added = 0;
  let tried = 0;
  for (const section of inOrderOfNeed(sections, await listScenarios(db, protocolId, level), startedAt)) {
    const isOverdue = clock.now().getTime() - startedAt >= count * MS_PER_SCENARIO;
    if (isOverdue || tried >= count * SECTIONS_PER_SCENARIO) break;
    const survey = surveySection(section, await listSectionPassages(db, section.id), level);
    if (survey.candidates.every(({ facts }) => facts.length === 0)) continue;

    tried++;
    const passages = survey.candidates.map(({ passage }) => passage);
    const reply = await requestItems(deps, requestAbout('scenario', survey, passages).request, signal);
    if (reply.kind !== 'items') return outcomeOf(reply.kind === 'failed' ? 'unavailable' : reply.stop, added);
    if (await keepOne(deps, survey, reply.items, level)) added++;
    if (added === count) return outcomeOf('done', added);
  }
  return outcomeOf('used-up', added);
}

/** An unplayed scenario if one is stored, else a new one, else the one played longest ago; or why there is none. */
export async function chooseScenario(
  deps: GenerationDeps,
  protocolId: string,
  options: Omit<ScenarioOptions, 'count'>,
): Promise<Scenario | Stop> {
  const nextInLine = async () =>
    (await listScenarios(deps.db, protocolId, deps.level())).find(
      ({ sectionId }) => options.sectionIds?.includes(sectionId) ?? true,
    );
  const stored = await nextInLine();
  if (stored && stored.lastStartedAt === null) return stored;
  const { stop } = await generateScenarios(deps, protocolId, { ...options, count: 1 });
  return (await nextInLine()) ?? stop;
}
