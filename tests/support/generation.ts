import type { GenerateRequest } from '@/domain/generation/contract';
import { sectionContext } from '@/domain/generation/survey';
import type { StudyLevel } from '@/domain/protocol/level';
import { writeQuestions } from '@/domain/writing/writeQuestions';
import type { GenerationDeps } from '@/jobs/generation';
import { listSectionPassages } from '@/repositories/passages';
import { getProtocol } from '@/repositories/protocols';
import { listQuestions } from '@/repositories/questions';
import { generateItems } from '@/server/generate';
import { builtInWriter } from '@/server/writers/builtIn';
import { createGenerationClient } from '@/services/generationClient';

import { openTestDatabase } from './database';
import { type SeedSection, seedProtocol } from './library';
import { type Answer, json, startScriptedServer } from './scriptedServer';

const DRUGS = ['midazolam', 'morphine', 'ondansetron', 'ketorolac', 'diphenhydramine', 'dexamethasone'];
const TROUBLES = ['Fever', 'Vertigo', 'Nausea', 'Headache', 'Cramps', 'Rash', 'Syncope', 'Weakness', 'Cough'];
const PLACES = ['Mountain', 'Desert', 'Coastal', 'Forest', 'River', 'Valley'];

/** Up to 54 invented sections, each of six adult doses. The last three drugs are a paramedic's. */
export function inventedSections(count: number): SeedSection[] {
  return Array.from({ length: count }, (_, n) => ({
    title: `${PLACES[n % PLACES.length]} ${TROUBLES[Math.floor(n / PLACES.length)]}`,
    passages: DRUGS.map((drug, place) => ({
      text: `Give ${drug} ${4 + 2 * place + (n % 2)} mg.`,
      headings: ['Adult'],
      population: 'adult' as const,
      level: place < 3 ? ('EMT' as const) : ('Paramedic' as const),
    })),
  }));
}

export const builtInItems = (request: GenerateRequest) => generateItems(builtInWriter, request);
export const builtInAnswer: Answer = async (response, request) =>
  json(await builtInItems(request.body))(response, request);

/** A protocol being imported, and the job's real client talking to a scripted server. Waiting takes no time. */
export async function setUpGeneration(sections: SeedSection[], usual = builtInAnswer, timeoutMs?: number) {
  const db = await openTestDatabase();
  const seeded = await seedProtocol(db, { status: 'Processing', sections });
  const { id } = seeded.protocol;
  const server = await startScriptedServer(usual);
  const world = {
    online: true,
    unlocked: false,
    level: 'Everything' as StudyLevel,
    time: Date.parse('2027-03-01T12:00:00Z'),
    waits: [] as number[],
  };
  const deps: GenerationDeps = {
    db,
    client: createGenerationClient({ baseUrl: server.baseUrl, timeoutMs }),
    clock: {
      now: () => new Date(world.time),
      async sleep(milliseconds) {
        world.waits.push(milliseconds);
        world.time += milliseconds;
      },
    },
    isOnline: () => world.online,
    level: () => world.level,
    unlocked: () => world.unlocked,
  };
  return {
    db,
    id,
    sectionIds: seeded.sections.map((section) => section.id),
    server,
    world,
    deps,
    protocol: async () => (await getProtocol(db, id))!,
    /** How many questions the built-in writer has for a section that it sees whole. */
    async writable(place: number) {
      const section = seeded.sections[place];
      return writeQuestions(sectionContext(section, await listSectionPassages(db, section.id))).length;
    },
    questions: () => listQuestions(db, id),
  };
}
