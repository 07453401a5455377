import { describe, expect, it } from 'vitest';

import { STOP_MESSAGES } from '@/domain/generation/outcome';
import { IMPORT_MESSAGES } from '@/domain/library/messages';
import { ReadError } from '@/reader/contract';
import { listProtocols } from '@/repositories/protocols';
import { inventedSections } from '@/tests/support/generation';
import { scriptedFile, setUpImport, type Moment } from '@/tests/support/importing';

const manual = { sections: inventedSections(6) };
const EVERY_PAGE_ONCE = [1, 2, 3, 4, 5, 6];
const MOMENTS: Moment[] = ['copy', 'open', 'page', 'assemble', 'request'];

type App = Awaited<ReturnType<typeof setUpImport>>;

/** Runs an import, and does the harm once, at the moment given (for pages, at the third). */
async function importWith(moment: Moment, harm: (app: App, id: string) => unknown) {
  const app = await setUpImport();
  const { id, done } = app.importer.begin(scriptedFile(manual));
  app.world.before = async (now, page = 3) => {
    if (now !== moment || page !== 3) return;
    app.world.before = async () => undefined;
    await harm(app, id);
  };
  return { ...app, id, outcome: await done };
}

async function expectToFinish({ importer, protocol, world, strays, id }: App & { id: string }) {
  await importer.proceed(id);
  expect(await protocol(id)).toMatchObject({ status: 'Ready', errorMessage: null });
  expect([world.pagesRead, await strays(), world.openDocuments]).toEqual([EVERY_PAGE_ONCE, [], 0]);
}

describe.each(MOMENTS)('at %s', (moment) => {
  it('Cancel leaves a Draft, and Continue reads no page twice', async () => {
    const app = await importWith(moment, ({ importer }, id) => void importer.cancel(id));
    expect(await app.protocol(app.id)).toMatchObject({
      status: 'Draft',
      errorMessage: IMPORT_MESSAGES.cancelled,
    });
    await expectToFinish(app);
  });

  it('a lost connection leaves a Draft that Continue finishes', async () => {
    const app = await importWith(moment, ({ world }) => (world.online = false));
    expect(await app.protocol(app.id)).toMatchObject({
      status: 'Draft',
      errorMessage: STOP_MESSAGES.offline,
    });
    app.world.online = true;
    await expectToFinish(app);
  });

  it('Delete leaves nothing in any table, and no file', async () => {
    let removal: Promise<void> | undefined;
    const { db, files, world } = await importWith(
      moment,
      ({ importer }, id) => void (removal = importer.remove(id)),
    );
    await removal;
    expect([await files.list(), world.openDocuments]).toEqual([[], 0]);
    for (const table of ['protocol', 'readPage', 'pageText', 'section', 'passage', 'question', 'scenario']) {
      expect(await db.all(`SELECT * FROM ${table}`), table).toEqual([]);
    }
  });
});

describe('a full disk', () => {
  const NO_ROOM = 'database or disk is full';
  const setRoom = ({ db }: App, sql: string) => db.write((tx) => tx.script(sql));

  it('during the copy saves nothing, not even part of the file', async () => {
    const { outcome, files, db } = await importWith('copy', async ({ files }, id) => {
      await files.keep(scriptedFile({ sections: [] }), `protocols/${id}.pdf`);
      throw new Error('write failed: ENOSPC (No space left on device)');
    });
    expect(outcome).toEqual({ kind: 'refused', message: IMPORT_MESSAGES['disk-full'] });
    expect([await files.list(), await listProtocols(db)]).toEqual([[], []]);
  });

  it('as the protocol is saved leaves no file', async () => {
    const { outcome, files, world } = await importWith('open', (app) =>
      setRoom(
        app,
        `CREATE TRIGGER full BEFORE INSERT ON protocol BEGIN SELECT RAISE(ROLLBACK, '${NO_ROOM}'); END`,
      ),
    );
    expect(outcome).toEqual({ kind: 'refused', message: IMPORT_MESSAGES['disk-full'] });
    expect([await files.list(), world.openDocuments]).toEqual([[], 0]);
  });

  it.each(['page', 'assemble', 'request'] as const)('at %s loses nothing', async (moment) => {
    const app = await setUpImport();
    // Long pages, so that every stage needs more room.
    const long = manual.sections.map((section) => ({
      ...section,
      passages: [...section.passages!, 'Keep the patient warm. '.repeat(200)],
    }));
    app.world.before = async (now, page = 3) => {
      if (now !== moment || page !== 3) return;
      app.world.before = async () => undefined;
      // Fills the free pages, then forbids more: SQLite's own SQLITE_FULL follows.
      await setRoom(app, 'CREATE TABLE ballast (bytes); PRAGMA max_page_count = 1');
      const fill = () => setRoom(app, 'INSERT INTO ballast VALUES (zeroblob(3000))');
      while (
        await fill().then(
          () => true,
          () => false,
        )
      );
    };
    const { id, protocol } = await app.run({ sections: long });
    expect(protocol).toMatchObject({ status: 'Draft', errorMessage: IMPORT_MESSAGES['disk-full'] });
    await setRoom(app, 'PRAGMA max_page_count = 1000000');
    await expectToFinish({ ...app, id });
  });

  it('that cannot even record the stop says so, and the next start resumes', async () => {
    const refuse = (name: string, event: string) =>
      `CREATE TRIGGER ${name} BEFORE ${event} BEGIN SELECT RAISE(ROLLBACK, '${NO_ROOM}'); END;`;
    const app = await importWith('page', (app) => setRoom(app, refuse('full', 'UPDATE ON protocol')));
    expect(app.outcome).toEqual({ kind: 'stalled', message: IMPORT_MESSAGES['disk-full'] });
    await setRoom(app, 'DROP TRIGGER full');
    await app.startApp().resumeAll();
    expect([(await app.protocol(app.id))?.status, app.world.pagesRead]).toEqual(['Ready', EVERY_PAGE_ONCE]);
  });
});

describe('a reader that dies', () => {
  const die = () => Promise.reject(new ReadError('interrupted'));

  it.each(['page', 'assemble'] as const)('once at %s is started again unasked', async (moment) => {
    const { protocol, id, world } = await importWith(moment, die);
    expect([(await protocol(id))?.status, world.pagesRead]).toEqual(['Ready', EVERY_PAGE_ONCE]);
  });

  it('on the same page each time leaves a Draft', async () => {
    const app = await setUpImport();
    app.world.before = async (_moment, page) => page === 3 && die();
    const { id, protocol } = await app.run(manual);
    expect(protocol).toMatchObject({ status: 'Draft', errorMessage: IMPORT_MESSAGES.interrupted });
    app.world.before = async () => undefined;
    await expectToFinish({ ...app, id });
  });

  it('and takes the app with it is not resumed for ever', async () => {
    const app = await setUpImport();
    const untilCrash = (start: () => Promise<unknown>) =>
      new Promise<string>((resolve) => {
        app.world.before = async (_moment, page) => page === 3 && new Promise(() => resolve('crashed'));
        void start().then(() => resolve('started'));
      });
    const starts = [await untilCrash(() => app.run(manual))];
    for (let n = 0; n < 4; n++) starts.push(await untilCrash(() => app.startApp().resumeAll()));
    expect(starts).toEqual(['crashed', 'crashed', 'crashed', 'crashed', 'started']);
    expect(await listProtocols(app.db)).toMatchObject([{ status: 'Draft' }]);
  });
});
