import { describe, expect, it } from 'vitest';

import { checkQuestion } from '@/domain/checks/checkQuestion';
import { IMPORT_MESSAGES } from '@/domain/library/messages';
import { createNodeReader } from '@/reader/hosts/node';
import { getEdition, listChangeQuestionIds, listEditionChanges } from '@/repositories/editions';
import { listPageTexts } from '@/repositories/pages';
import { listSectionPassages } from '@/repositories/passages';
import { listProtocols } from '@/repositories/protocols';
import { listQuestions, setQuestionFlag } from '@/repositories/questions';
import { getQuiz, startQuiz } from '@/repositories/quizzes';
import { editSection, getSection, listSections } from '@/repositories/sections';
import { generateForSections } from '@/jobs/generation';
import { inventedSections } from '@/tests/support/generation';
import { answerAll, scriptedFile, setUpImport } from '@/tests/support/importing';
import { samplePdf, SECOND_EDITION, secondEditionPdf } from '@/tests/support/samplePdfs';

const squeezed = (text: string) => text.replace(/\s+/g, ' ');

it('replaces the sample with its second edition', async () => {
  const { db, run, world, strays, generationDeps } = await setUpImport({
    reader: createNodeReader({ cores: 1 }),
  });
  const first = await run(await samplePdf());
  const oldSections = await listSections(db, first.id);
  const chestPain = oldSections.find(({ title }) => title.includes('Chest Pain'))!;
  await generateForSections(generationDeps, first.id, [chestPain.id], { count: 20 });
  const before = await listQuestions(db, first.id);
  const answered = await answerAll(
    db,
    before.slice(0, 50).map(({ id }) => id),
    new Date(world.time),
  );
  const cardsOf = () =>
    db.all<{ questionId: string }>('SELECT questionId, due, stability FROM card WHERE pool > 0 AND due');
  const cardsBefore = await cardsOf();

  const { id } = await run(await secondEditionPdf(), { replacesId: first.id });
  expect(await listProtocols(db)).toMatchObject([{ id, status: 'Ready', replacesId: null }]);
  expect(await strays()).toEqual([]);

  // All that is asked now stands on its page in the new edition, and no old dose is among it.
  const inUse = await listQuestions(db, id, { inUseOnly: true });
  const pages = await listPageTexts(db, id);
  for (const question of inUse) {
    const section = (await getSection(db, question.sectionId))!;
    const context = { ...section, passages: await listSectionPassages(db, section.id) };
    expect(checkQuestion(question, context).ok, question.stem).toBe(true);
    expect(squeezed(pages[question.sourcePage - 1]!.text)).toContain(squeezed(question.sourceQuote));
    for (const { from } of SECOND_EDITION.doses) expect(question.sourceQuote).not.toContain(from);
  }
  expect(new Set(inUse.map(({ factKey }) => factKey)).size).toBe(inUse.length);

  const kept = before.filter((old) => inUse.some((question) => question.id === old.id));
  const lost = before.filter((old) => !kept.includes(old));
  expect(await getEdition(db, id)).toEqual({
    keptQuestions: kept.length,
    retiredQuestions: lost.length,
    changesWritten: true,
  });
  expect(lost.some(({ sourceQuote }) => sourceQuote.includes('243 mg'))).toBe(true);
  expect(kept.length).toBeGreaterThan(before.length * 0.8);
  expect(kept.some((old) => inUse.find((q) => q.id === old.id)!.sourcePage !== old.sourcePage)).toBe(true);
  expect(answered.length).toBeGreaterThan(30);
  expect(await cardsOf()).toEqual(
    cardsBefore.filter((card) => kept.some((old) => old.id === card.questionId)),
  );

  const changes = await listEditionChanges(db, id);
  const titlesOf = (kind: string) => changes.filter((c) => c.kind === kind).map((c) => c.sectionTitle);
  expect([
    titlesOf('section-added'),
    titlesOf('section-removed'),
    titlesOf('added'),
    titlesOf('removed'),
  ]).toEqual([[SECOND_EDITION.added], [SECOND_EDITION.dropped], [], []]);
  for (const { from, to } of SECOND_EDITION.doses) {
    expect(
      changes.some((c) => c.oldText?.includes(from) && c.newText?.includes(to)),
      to,
    ).toBe(true);
  }

  const onChanges = await listChangeQuestionIds(db, id, 'Everything');
  expect(inUse.filter((q) => onChanges.includes(q.id)).some((q) => q.sourceQuote.includes('324 mg'))).toBe(
    true,
  );
  const settings = { count: 10, level: world.level, now: new Date(world.time), random: Math.random };
  const today = await getQuiz(db, (await db.write((tx) => startQuiz(tx, { kind: 'today' }, settings)))!);
  expect(today!.items.some(({ question }) => onChanges.includes(question.id))).toBe(true);
});

describe('the old edition', () => {
  const old = inventedSections(4);
  const withDosesRaised = (count: number) =>
    JSON.parse(
      JSON.stringify(old.slice(0, count)).replace(/(\d+) mg/g, (_, mg) => `${Number(mg) + 20} mg`),
    ).concat(old.slice(count));

  async function studied() {
    const app = await setUpImport();
    const { id: oldId } = await app.run({ sections: old });
    return { ...app, oldId, questions: await listQuestions(app.db, oldId) };
  }

  it('stays whole while the new one is cancelled or cannot become Ready', async () => {
    const { db, importer, world, oldId, questions, protocol, strays } = await studied();
    const { id, done } = importer.begin(scriptedFile({ sections: withDosesRaised(4) }), {
      replacesId: oldId,
    });
    world.before = async (moment) => moment === 'assemble' && void importer.cancel(id);
    await done;
    world.online = false;
    await importer.proceed(id);
    expect(await protocol(id)).toMatchObject({ status: 'Draft', replacesId: oldId });
    expect(await listQuestions(db, oldId)).toEqual(questions);

    world.online = true;
    await importer.proceed(id);
    expect(await listProtocols(db)).toMatchObject([{ id, status: 'Ready', replacesId: null }]);
    expect(await getEdition(db, id)).toMatchObject({ keptQuestions: 0, retiredQuestions: questions.length });
    expect(await strays()).toEqual([]);
  });

  it('survives when the new one is deleted at the instant that it becomes Ready', async () => {
    const { db, importer, oldId, questions, strays } = await studied();
    const { id, done } = importer.begin(scriptedFile({ sections: withDosesRaised(4) }), {
      replacesId: oldId,
    });
    let removal: Promise<void> | undefined;
    db.onWrite(async () => {
      if (await db.first(`SELECT 1 FROM protocol WHERE id = ? AND status = 'Ready'`, [id])) {
        removal ??= importer.remove(id);
      }
    });
    await done;
    await removal;
    expect(await listProtocols(db)).toMatchObject([{ id: oldId, status: 'Ready' }]);
    expect([await listQuestions(db, oldId), await strays()]).toEqual([questions, []]);
  });

  it('gives way offline when enough is kept, and the changes are asked once the connection returns', async () => {
    const { db, run, importer, world, oldId } = await studied();
    world.online = false;
    const { id, protocol } = await run({ sections: withDosesRaised(1) }, { replacesId: oldId });
    expect(protocol).toMatchObject({ status: 'Ready', replacesId: null });
    expect(await listChangeQuestionIds(db, id, 'Everything')).toEqual([]);
    world.online = true;
    await importer.resumeAll();
    expect(await listChangeQuestionIds(db, id, 'Everything')).not.toEqual([]);
  });

  it('hands on flags and the edits to its sections', async () => {
    const { db, run, oldId, questions } = await studied();
    const last = (await listSections(db, oldId))[3]!;
    const flagged = questions.find(({ sectionId }) => sectionId === last.id)!;
    const edit = { title: 'My name for it', category: 'Medication', excluded: true } as const;
    await db.write(async (tx) => {
      await editSection(tx, last.id, edit);
      await setQuestionFlag(tx, flagged.id, true, false);
    });
    const { id } = await run({ sections: withDosesRaised(1) }, { replacesId: oldId });
    expect((await listSections(db, id))[3]).toMatchObject(edit);
    expect((await listQuestions(db, id)).filter((q) => q.flagged).map((q) => q.id)).toEqual([flagged.id]);
  });

  it('is not given up for an unrelated file until the user says so', async () => {
    const { db, run, importer, oldId, questions } = await studied();
    const unrelated = withDosesRaised(4).map((section: object, n: number) => ({
      ...section,
      title: inventedSections(9)[n + 5]!.title,
    }));
    const { id, protocol } = await run({ sections: unrelated }, { replacesId: oldId });
    expect(protocol).toMatchObject({ status: 'Draft', errorMessage: IMPORT_MESSAGES.unrelated });
    expect(await listQuestions(db, oldId)).toEqual(questions);
    await importer.proceed(id);
    expect(await listProtocols(db)).toMatchObject([{ id, status: 'Ready' }]);
  });

  it('may be deleted first, and the new one then stands alone', async () => {
    const { db, run, importer, world, oldId, strays } = await studied();
    world.before = async (moment) => moment === 'assemble' && importer.remove(oldId);
    const { id } = await run({ sections: withDosesRaised(1) }, { replacesId: oldId });
    expect(await listProtocols(db)).toMatchObject([{ id, status: 'Ready', replacesId: null }]);
    expect([await getEdition(db, id), await strays()]).toEqual([null, []]);
  });
});
