import type { StudyLevel } from '@/domain/protocol/level';
import { seededRandom } from '@/domain/random';
import type { GenerationDeps } from '@/jobs/generation';
import type { ImportOptions } from '@/jobs/import/contract';
import { Importer, type ImportState } from '@/jobs/import/importer';
import { importGeneration } from '@/jobs/import/importGeneration';
import { ReadError, type DocumentReader, type ReadFailure } from '@/reader/contract';
import { recordQuizAnswer } from '@/repositories/answers';
import { getProtocol, listProtocols } from '@/repositories/protocols';
import { getQuiz, startQuiz } from '@/repositories/quizzes';
import type { Database } from '@/services/database/database';
import type { ProtocolFiles } from '@/services/filesContract';
import { createMemoryFiles, pickedFromBytes } from '@/services/filesInMemory';

import { openTestDatabase } from './database';
import { builtInItems } from './generation';
import { assembledFrom, type SeedSection } from './library';

export interface ScriptedFile {
  /** One to a page. */
  sections: SeedSection[];
  failure?: ReadFailure;
  isScan?: boolean;
}

/** A file for the scripted reader, which is quick enough to be run hundreds of times. */
export const scriptedFile = (file: ScriptedFile, name = 'protocol.pdf') =>
  pickedFromBytes(name, new TextEncoder().encode(JSON.stringify(file)));

export type Moment = 'copy' | 'open' | 'page' | 'assemble' | 'request';

interface Parts {
  db?: Database;
  files?: ProtocolFiles;
  reader?: DocumentReader;
}

/** The real import and generation jobs, with a hook before each thing that can go wrong. */
export async function setUpImport(parts: Parts = {}) {
  const db = parts.db ?? (await openTestDatabase());
  const files = parts.files ?? createMemoryFiles();
  const world = {
    online: true,
    unlocked: false,
    level: 'Everything' as StudyLevel,
    time: Date.parse('2027-03-01T12:00:00Z'),
    before: async (_moment: Moment, _page?: number): Promise<unknown> => undefined,
    pagesRead: [] as number[],
    openDocuments: 0,
    states: [] as ImportState[],
  };
  const scriptedReader: DocumentReader = {
    async open(source) {
      await world.before('open');
      const file: ScriptedFile = JSON.parse(new TextDecoder().decode(await source.read(0, source.size)));
      if (file.failure) throw new ReadError(file.failure);
      world.openDocuments += 1;
      return {
        pageCount: file.sections.length,
        async readPages(pageNumbers, { signal, onPages, onScansLeft }) {
          for (const [index, pageNumber] of pageNumbers.entries()) {
            if (file.isScan) onScansLeft?.(pageNumbers.length - index);
            await world.before('page', pageNumber);
            signal.throwIfAborted();
            const layout = JSON.stringify(file.sections[pageNumber - 1]);
            await onPages([{ pageNumber, source: file.isScan ? 'OCR' : 'Embedded', layout }]);
            world.pagesRead.push(pageNumber);
          }
        },
        async assemble(pages) {
          await world.before('assemble');
          return assembledFrom(pages.map((page) => JSON.parse(page.layout)));
        },
        close: async () => void (world.openDocuments -= 1),
      };
    },
  };
  const clock = { now: () => new Date(world.time), sleep: async () => undefined };
  const shared = { db, clock, level: () => world.level, unlocked: () => world.unlocked };
  const generationDeps: GenerationDeps = {
    ...shared,
    isOnline: () => world.online,
    client: {
      async generate(request) {
        await world.before('request');
        if (!world.online) throw new Error('Network Error');
        return builtInItems(request);
      },
    },
  };
  const startApp = () =>
    new Importer(
      {
        ...shared,
        files: { ...files, keep: (...copy) => world.before('copy').then(() => files.keep(...copy)) },
        reader: parts.reader ?? scriptedReader,
        generation: importGeneration(() => generationDeps),
      },
      (_id, state) => world.states.push(state),
    );
  const importer = startApp();
  return {
    db,
    files,
    world,
    importer,
    generationDeps,
    startApp,
    protocol: (id: string) => getProtocol(db, id),
    async run(file: ScriptedFile | Uint8Array, options?: ImportOptions, name = 'protocol.pdf') {
      const picked = file instanceof Uint8Array ? pickedFromBytes(name, file) : scriptedFile(file, name);
      const { id, done } = importer.begin(picked, options);
      return { id, outcome: await done, protocol: await getProtocol(db, id) };
    },
    /** Files with no protocol, and protocols with no file. */
    async strays() {
      const claimed = (await listProtocols(db)).map((protocol) => protocol.fileUri);
      const stored = await files.list();
      return [
        ...stored.filter((uri) => !claimed.includes(uri)),
        ...claimed.filter((uri) => !stored.includes(uri)),
      ];
    },
  };
}

/** Answers each of the questions rightly, each in a write of its own. */
export async function answerAll(db: Database, questionIds: string[], now: Date, onSaved = () => {}) {
  const settings = { count: questionIds.length, level: 'Everything' as const, now, random: seededRandom(1) };
  const sessionId = (await db.write((tx) => startQuiz(tx, { kind: 'chosen', questionIds }, settings)))!;
  const { items } = (await getQuiz(db, sessionId))!;
  for (const { question } of items) {
    const answer = {
      sessionId,
      questionId: question.id,
      chosenIndex: question.correctIndex,
      now,
      dailyGoal: 10,
    };
    await db.write((tx) => recordQuizAnswer(tx, answer));
    onSaved();
  }
  return items.map(({ question }) => question.id);
}
