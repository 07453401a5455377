import type { Scenario } from '@/domain/scenario';
import { saveScenario } from '@/repositories/scenarios';
import type { Database } from '@/services/database/database';

/** Three stages, at each of which the first choice is best. */
export function seedScenario(
  db: Database,
  section: { id: string; protocolId: string },
  overrides: Partial<Scenario> = {},
) {
  const stages = [1, 2, 3].map((stage) => ({
    vitals: `Pulse ${90 + stage}.`,
    prompt: `What do you do at step ${stage}?`,
    choices: ['The best thing', 'Another thing', 'A third thing'],
    bestIndex: 0,
    feedback: 'The protocol calls for the best thing.',
    sourcePage: 1,
    sourceQuote: 'Do the best thing.',
  }));
  const scenario = {
    protocolId: section.protocolId,
    sectionId: section.id,
    title: 'Test call',
    dispatch: 'An adult feels unwell.',
    stages,
    writer: 'built-in' as const,
    level: null,
    ...overrides,
  };
  return db.write((tx) => saveScenario(tx, scenario, new Date()));
}
