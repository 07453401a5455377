import type { StudyLevel } from '@/domain/protocol/level';
import { generateForImport, type GenerationDeps } from '@/jobs/generation';
import { Importer } from '@/jobs/import/importer';
import { importGeneration } from '@/jobs/import/importGeneration';
import { createNodeReader } from '@/reader/hosts/node';
import { listSkippedChunks } from '@/repositories/generation';
import { listPageTexts } from '@/repositories/pages';
import { listProtocolPassages } from '@/repositories/passages';
import { getProtocol } from '@/repositories/protocols';
import { listQuestions } from '@/repositories/questions';
import { listFindings } from '@/repositories/reading';
import { openMigratedDatabase } from '@/repositories/schema/migrate';
import { listSections } from '@/repositories/sections';
import { generateItems } from '@/server/generate';
import { readSettings } from '@/server/settings';
import { writerFromSettings } from '@/server/writers/fromSettings';
import { systemClock } from '@/services/clock';
import type { SqlReader } from '@/services/database/database';
import { openNodeDriver } from '@/services/database/nodeDriver';
import type { PickedFile } from '@/services/filesContract';
import { createMemoryFiles } from '@/services/filesInMemory';

export interface InspectOptions {
  questions: number;
  level: StudyLevel;
  /** In place of the configured writer. */
  generate?: GenerationDeps['client']['generate'];
}

export type Inspection = Awaited<ReturnType<typeof describeProtocol>>;

async function describeProtocol(db: SqlReader, id: string) {
  const protocol = await getProtocol(db, id);
  const sections = await listSections(db, id);
  if (!protocol || sections.length === 0) throw new Error(protocol?.errorMessage ?? 'Nothing was read.');
  const indexOf = new Map<string | null, number>(sections.map((section, index) => [section.id, index]));
  return {
    name: protocol.name,
    agency: protocol.agencyLabel,
    pages: await listPageTexts(db, id),
    passages: (await listProtocolPassages(db, id)).map(({ sectionId, level, ...passage }) => ({
      ...passage,
      level: level ?? undefined,
      section: indexOf.get(sectionId),
    })),
    sections: sections.map(({ title, category, startPage, endPage }) => ({
      title,
      category,
      startPage,
      endPage,
    })),
    questions: (await listQuestions(db, id)).map((question) => {
      const {
        id: _id,
        protocolId,
        sectionId,
        generatedAt,
        flagged,
        retired,
        boxes,
        level,
        ...item
      } = question;
      return { ...item, level: level ?? undefined, section: indexOf.get(sectionId) };
    }),
    findings: await listFindings(db, id),
    skipped: (await listSkippedChunks(db, id)).map(({ sectionTitle, firstPage, lastPage, reason }) => ({
      sectionTitle,
      firstPage,
      lastPage,
      reason,
    })),
  };
}

/** The app's own import, over a database in memory. Rejects with the app's message for a file it cannot use. */
export async function inspectFile(picked: PickedFile, options: InspectOptions): Promise<Inspection> {
  const db = await openMigratedDatabase(openNodeDriver());
  const writer = writerFromSettings(readSettings(process.env));
  const shared = { db, clock: systemClock, level: () => options.level, unlocked: () => true };
  const generationDeps: GenerationDeps = {
    ...shared,
    client: { generate: options.generate ?? ((request, signal) => generateItems(writer, request, signal)) },
    isOnline: () => true,
  };
  const importer = new Importer({
    ...shared,
    files: createMemoryFiles(),
    reader: createNodeReader(),
    // Questions are written below, where a failure is not turned into a Draft.
    generation: { ...importGeneration(() => generationDeps), spread: async () => undefined },
  });
  try {
    const { id, done } = importer.begin(picked);
    const outcome = await done;
    if ('message' in outcome) throw new Error(outcome.message);
    if (options.questions > 0 && (await getProtocol(db, id))?.status === 'Processing') {
      const { stop, message } = await generateForImport(generationDeps, id, {
        target: options.questions,
        scenarios: 0,
      });
      if (stop === 'unavailable') console.error(message);
    }
    return await describeProtocol(db, id);
  } finally {
    await db.close();
  }
}
