import { existsSync, readFileSync } from 'node:fs';

import type { Random } from '@/domain/random';
import { listQuestions } from '@/repositories/questions';
import { openMigratedDatabase } from '@/repositories/schema/migrate';
import type { SqlDriver } from '@/services/database/database';
import { openNodeDriver } from '@/services/database/nodeDriver';
import type { ProtocolFiles } from '@/services/filesContract';
import { createMemoryFiles } from '@/services/filesInMemory';
import { inventedSections } from '@/tests/support/generation';
import { answerAll, setUpImport } from '@/tests/support/importing';

export const KILLS = { import: 25, generation: 25, answering: 20, edition: 20, deletion: 10 };
export type Phase = keyof typeof KILLS;

/** All that a kill leaves on the disk, and what the user had been told was saved. */
export interface Remains {
  phase: Phase;
  step: string;
  database: Buffer;
  journal: Buffer | null;
  files: Map<string, Uint8Array>;
  answersSaved: number;
}

/** A killed process loses nothing that the system already holds, so no test need wait for the disk. */
export async function openUnsynced(path: string): Promise<SqlDriver> {
  const driver = openNodeDriver(path);
  await driver.script('PRAGMA synchronous = OFF');
  return driver;
}

const FIRST_EDITION = inventedSections(4);
const SECOND_EDITION = [...inventedSections(5).slice(4), ...FIRST_EDITION.slice(0, 3)];

/**
 * Lives through imports, study, a newer edition and deletions on a database file. Around each statement that
 * writes and each change to a file, it may copy the disk as a kill at that instant would leave it.
 */
export async function collectRemains(path: string, random: Random): Promise<Remains[]> {
  const kept: Record<string, Remains[]> = {};
  const seen: Record<string, number> = {};
  const disk = new Map<string, Uint8Array>();
  let phase: Phase | null = null;
  let answersSaved = 0;

  // Reservoir sampling: each instant of a phase is as likely as any other to be chosen.
  function mayKill(step: string): void {
    if (!phase) return;
    const count = (seen[phase] = (seen[phase] ?? 0) + 1);
    const slot = count <= KILLS[phase] ? count - 1 : Math.floor(random() * count);
    if (slot >= KILLS[phase]) return;
    const journal = existsSync(`${path}-journal`) ? readFileSync(`${path}-journal`) : null;
    const remains = {
      phase,
      step,
      database: readFileSync(path),
      journal,
      files: new Map(disk),
      answersSaved,
    };
    (kept[phase] ??= [])[slot] = remains;
  }

  const sqlite = await openUnsynced(path);
  const after = async <Result>(sql: string, result: Promise<Result>) => {
    await result;
    mayKill(`after ${sql.trim().slice(0, 40)}`);
    return result;
  };
  const driver: SqlDriver = {
    ...sqlite,
    run: (sql, params) => after(sql, sqlite.run(sql, params)),
    script: (sql) => after(sql, sqlite.script(sql)),
  };
  const memory = createMemoryFiles();
  const files: ProtocolFiles = {
    ...memory,
    async keep(picked, fileUri) {
      const bytes = new Uint8Array(await picked.blob!.arrayBuffer());
      for (const length of [0, bytes.length >> 1, bytes.length]) {
        disk.set(fileUri, bytes.slice(0, length));
        mayKill(`after copying ${length} bytes`);
      }
      await memory.keep(picked, fileUri);
    },
    async remove(fileUri) {
      disk.delete(fileUri);
      await memory.remove(fileUri);
      mayKill('after removing a file');
    },
  };

  const db = await openMigratedDatabase(driver);
  const { run, importer, world } = await setUpImport({ db, files });
  const study = async (protocolId: string) => {
    phase = 'answering';
    const ids = (await listQuestions(db, protocolId, { inUseOnly: true })).slice(0, 10).map(({ id }) => id);
    await answerAll(db, ids, new Date(world.time), () => (answersSaved += 1));
  };
  const importing = (options = {}, sections = FIRST_EDITION) => {
    phase = 'import';
    world.before = async (moment) => moment === 'request' && (phase = 'generation');
    return run({ sections }, options);
  };

  const sample = await importing({ isSample: true }, inventedSections(3));
  await study(sample.id);
  const first = await importing();
  await study(first.id);
  phase = 'edition';
  world.before = async () => undefined;
  const second = await run({ sections: SECOND_EDITION }, { replacesId: first.id });
  await study(second.id);
  phase = 'deletion';
  await importer.remove(sample.id);
  await importer.remove(second.id);
  await db.close();
  return Object.values(kept).flat();
}
