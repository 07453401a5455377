import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { afterAll, expect, it } from 'vitest';

import { seededRandom } from '@/domain/random';
import { generateForImport } from '@/jobs/generation';
import { listUnfinishedSpreads } from '@/repositories/generation';
import { listProtocols } from '@/repositories/protocols';
import { listQuestions } from '@/repositories/questions';
import { openMigratedDatabase } from '@/repositories/schema/migrate';
import type { Database } from '@/services/database/database';
import { createMemoryFiles, pickedFromBytes } from '@/services/filesInMemory';
import { setUpImport } from '@/tests/support/importing';

import { collectRemains, openUnsynced, type Remains } from './lifetime';

const folder = mkdtempSync(join(tmpdir(), 'kills-'));
afterAll(() => rmSync(folder, { recursive: true }));

const count = async (db: Database, sql: string) => (await db.first<{ n: number }>(`SELECT (${sql}) AS n`))!.n;
const ANSWERS_EVER = `SELECT total(answered) FROM dayTotal WHERE scope = ''`;

async function restartFrom(remains: Remains, path: string) {
  writeFileSync(path, remains.database);
  if (remains.journal) writeFileSync(`${path}-journal`, remains.journal);
  const files = createMemoryFiles();
  for (const [uri, bytes] of remains.files) await files.keep(pickedFromBytes(uri, bytes), uri);
  return setUpImport({ db: await openMigratedDatabase(await openUnsynced(path)), files });
}

async function expectSound(db: Database, where: string) {
  expect(await db.all('PRAGMA integrity_check'), where).toEqual([{ integrity_check: 'ok' }]);
  expect(await db.all('PRAGMA foreign_key_check'), where).toEqual([]);
}

it('recovers from a kill at 100 seeded points', async () => {
  const all = await collectRemains(join(folder, 'life.db'), seededRandom(process.env.SEED ?? 'kills'));
  expect(all).toHaveLength(100);
  let withOrphans = 0;

  for (const [index, remains] of all.entries()) {
    const where = `kill ${index}, in ${remains.phase}, ${remains.step}`;
    const { db, importer, world, strays, generationDeps } = await restartFrom(
      remains,
      join(folder, `${index}.db`),
    );
    await expectSound(db, where);
    // One more is an answer that was committed in the instant before the user would have been told.
    const answers = await count(db, ANSWERS_EVER);
    expect([0, 1], where).toContain(answers - remains.answersSaved);
    const unread = await count(
      db,
      `(SELECT total(pageCount) FROM protocol) - (SELECT count(*) FROM readPage) - (SELECT count(*) FROM pageText)`,
    );

    if ((await strays()).length > 0) withOrphans += 1;

    // What the app does at start.
    await importer.resumeAll();
    for (const id of await listUnfinishedSpreads(db, world.level))
      await generateForImport(generationDeps, id);

    await expectSound(db, where);
    expect(world.pagesRead.length, where).toBe(unread);
    expect(await strays(), where).toEqual([]);
    expect(await count(db, ANSWERS_EVER), where).toBe(answers);
    const protocols = await listProtocols(db);
    expect(protocols.filter((protocol) => !protocol.isSample).length, where).toBeLessThanOrEqual(1);
    for (const protocol of protocols) {
      expect(protocol, where).toMatchObject({ status: 'Ready', replacesId: null });
      const facts = (await listQuestions(db, protocol.id, { inUseOnly: true })).map(({ factKey }) => factKey);
      expect(new Set(facts).size, where).toBe(facts.length);
      expect(facts.length, where).toBeGreaterThanOrEqual(10);
    }
    await db.close();
    // Nothing above waits on the event loop, and the test runner needs it.
    await setImmediate();
  }
  // The kills did leave something to mend.
  expect(withOrphans).toBeGreaterThan(0);
  expect(all.some(({ journal }) => journal !== null)).toBe(true);
});
