import { describe, expect, it } from 'vitest';

import { IMPORT_STAGES } from '@/domain/library/importProgress';
import { IMPORT_MESSAGES } from '@/domain/library/messages';
import { MAX_FILE_BYTES } from '@/domain/protocol/model';
import { ReadError } from '@/reader/contract';
import { listReadPages } from '@/repositories/pages';
import { listProtocols, renameProtocol, suggestProtocolName, getProtocol } from '@/repositories/protocols';
import { countQuestions } from '@/repositories/questions';
import { inventedSections } from '@/tests/support/generation';
import { scriptedFile, setUpImport } from '@/tests/support/importing';

const manual = { sections: inventedSections(4) };
const another = { sections: inventedSections(5) };

describe('an import', () => {
  it('goes through the four stages to Ready, and keeps no working pages', async () => {
    const { db, world, run, strays } = await setUpImport();
    const { id, protocol } = await run(manual, {}, 'Valley_County.PDF');
    expect(protocol).toMatchObject({
      status: 'Ready',
      name: 'Valley County',
      pageCount: 4,
      errorMessage: null,
    });
    expect(protocol!.fileHash).toMatch(/^[0-9a-f]{64}$/);
    expect([...new Set(world.states.map((state) => state.stage))]).toEqual(IMPORT_STAGES);
    expect([...new Set(world.states.map((state) => state.pagesRead))]).toEqual([0, 1, 2, 3, 4]);
    expect(await countQuestions(db, id)).toBeGreaterThanOrEqual(10);
    expect([await listReadPages(db, id), await strays(), world.openDocuments]).toEqual([[], [], 0]);
  });

  it('is a Draft with the reason when it yields too few questions', async () => {
    const { protocol } = await (await setUpImport()).run({ sections: inventedSections(1) });
    expect(protocol).toMatchObject({ status: 'Draft', errorMessage: expect.stringContaining('needs 10') });
  });

  it('tells the time left in a scan from its pace', async () => {
    const { world, run } = await setUpImport();
    world.before = async (moment) => moment === 'page' && (world.time += 3000);
    await run({ sections: inventedSections(6), isScan: true });
    const estimates = new Set(world.states.map((state) => state.secondsLeft));
    expect([...estimates]).toEqual([null, 12, 9, 6, 3]);
  });

  it('keeps a name that the user gave while it ran', async () => {
    const { db, run } = await setUpImport();
    const { id } = await run(manual);
    await db.write(async (tx) => {
      await renameProtocol(tx, id, { name: 'Mine', agencyLabel: null }, new Date());
      await suggestProtocolName(tx, id, 'Printed name', 'Printed agency');
    });
    expect(await getProtocol(db, id)).toMatchObject({ name: 'Mine', agencyLabel: null });
  });
});

describe('a file that is turned away', () => {
  it.each(['password', 'too-many-pages'] as const)('saves nothing for %s', async (failure) => {
    const { db, files, run } = await setUpImport();
    const { outcome } = await run({ ...manual, failure });
    expect(outcome).toEqual({ kind: 'refused', message: IMPORT_MESSAGES[failure] });
    expect([await listProtocols(db), await files.list()]).toEqual([[], []]);
  });

  it('is not even copied when it is a byte too large', async () => {
    const { importer, world } = await setUpImport();
    world.before = async (moment) => expect.unreachable(moment);
    const { done } = importer.begin({ ...scriptedFile(manual), size: MAX_FILE_BYTES + 1 });
    expect(await done).toEqual({ kind: 'refused', message: IMPORT_MESSAGES['too-large'] });
  });

  it('points to the protocol that it duplicates, even when the free place is taken', async () => {
    const { run, files } = await setUpImport();
    const first = await run(manual);
    expect((await run(manual, {}, 'copy.pdf')).outcome).toEqual({ kind: 'duplicate', existingId: first.id });
    expect(await files.list()).toHaveLength(1);
  });

  it('gives a protocol its lost file back', async () => {
    const { run, files, strays } = await setUpImport();
    await files.remove((await run(manual)).protocol!.fileUri);
    expect((await run(manual)).outcome.kind).toBe('duplicate');
    expect(await strays()).toEqual([]);
  });
});

describe('the free place', () => {
  it('holds one protocol, beside the sample and any failed file', async () => {
    const { run, world, strays } = await setUpImport();
    expect((await run({ sections: inventedSections(3) }, { isSample: true })).protocol?.status).toBe('Ready');
    expect((await run({ ...manual, failure: 'damaged' })).protocol?.status).toBe('Failed');
    expect((await run(manual)).protocol?.status).toBe('Ready');
    expect(await run(another)).toMatchObject({ outcome: { kind: 'needs-unlock' }, protocol: null });
    expect(await strays()).toEqual([]);
    world.unlocked = true;
    expect((await run(another)).protocol?.status).toBe('Ready');
  });

  it('goes to one of two files picked at once', async () => {
    const { run, strays, world } = await setUpImport();
    const both = await Promise.all([run(manual), run(another)]);
    expect(both.map(({ outcome }) => outcome.kind).sort()).toEqual(['ended', 'needs-unlock']);
    expect([await strays(), world.openDocuments]).toEqual([[], 0]);
  });

  it('is not gained by replacing the sample, or by retrying a failed file', async () => {
    const { run, importer, protocol } = await setUpImport();
    const sample = await run({ sections: inventedSections(3) }, { isSample: true });
    const failed = await run({ ...manual, failure: 'damaged' });
    await run(manual);
    expect((await run(another, { replacesId: sample.id })).outcome.kind).toBe('needs-unlock');
    expect((await importer.proceed(failed.id)).kind).toBe('needs-unlock');
    expect((await protocol(failed.id))?.status).toBe('Failed');
  });
});

describe('a Failed protocol', () => {
  it('is what a file with no text becomes', async () => {
    const { protocol } = await (await setUpImport()).run({ sections: [{ title: 'Blank' }] });
    expect(protocol).toMatchObject({ status: 'Failed', errorMessage: IMPORT_MESSAGES['no-text'] });
  });

  it('is read afresh by Retry', async () => {
    const { run, world, importer, protocol } = await setUpImport();
    world.before = async (_moment, page) => page === 3 && Promise.reject(new ReadError('damaged'));
    const { id, protocol: failed } = await run(manual);
    expect(failed).toMatchObject({ status: 'Failed', errorMessage: IMPORT_MESSAGES.damaged });
    world.before = async () => undefined;
    await importer.proceed(id);
    expect(await protocol(id)).toMatchObject({ status: 'Ready', errorMessage: null });
    expect(world.pagesRead).toEqual([1, 2, 1, 2, 3, 4]);
  });
});
