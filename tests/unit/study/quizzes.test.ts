import { describe, expect, it } from 'vitest';

import type { Question } from '@/domain/generation/question';
import { judgeSection } from '@/domain/study/weakness';
import { recordScenarioAnswer } from '@/repositories/answers';
import { listMissedFacts } from '@/repositories/missedFacts';
import { getProgressOverview, getTodayOverview } from '@/repositories/overviews';
import { deleteProtocolRow } from '@/repositories/protocols';
import { setQuestionFlag } from '@/repositories/questions';
import { findUnfinishedQuiz, getQuiz, leaveQuizItem, type Quiz } from '@/repositories/quizzes';
import { saveScenario, startScenarioRun } from '@/repositories/scenarios';
import { openTestDatabase } from '@/tests/support/database';
import { seedProtocol } from '@/tests/support/library';
import { seedQuestions } from '@/tests/support/questions';
import { answerOnce, giveAnswer, noonOn, openQuiz } from '@/tests/support/study';

const ALL = { protocolId: null, level: 'Everything' } as const;
const TODAY = { kind: 'today' } as const;

async function aLibrary(perSection = 8) {
  const db = await openTestDatabase();
  const titles = ['Burns', 'Seizure', 'Stroke'].map((title) => ({ title }));
  const { protocol, sections } = await seedProtocol(db, { sections: titles });
  const questions: Question[][] = [];
  for (const section of sections) questions.push(await seedQuestions(db, section, perSection));
  const [burns = [], seizure = [], stroke = []] = questions;
  return { db, protocol, sections, burns, seizure, stroke };
}

const ids = (questions: Question[]) => questions.map(({ id }) => id).sort();
const asked = (quiz: Quiz | null, reason?: string) =>
  ids(
    (quiz?.items ?? [])
      .filter((item) => (reason ?? item.reason) === item.reason)
      .map((item) => item.question),
  );

describe('today’s quiz', () => {
  it('asks what changed, what is due, weak sections, then new material', async () => {
    const { db, protocol, sections, burns } = await aLibrary();
    for (const question of burns.slice(0, 3)) await answerOnce(db, question, false);
    for (const question of burns.slice(3, 5)) await answerOnce(db, question, true);
    const change = { protocolId: protocol.id, kind: 'changed', sectionTitle: 'Stroke' };
    const early = await seedQuestions(db, sections[2]!, 1, { passageOrdinal: 7 });
    await db.write((tx) => tx.insert('editionChange', [{ ...change, passageOrdinal: 7 }]));
    const late = await seedQuestions(db, sections[2]!, 1, { passageOrdinal: 7 });

    const quiz = await openQuiz(db, TODAY, { now: noonOn(1) });
    expect(quiz?.items.map(({ reason }) => reason).join(' ')).toBe(
      'changed changed due due due weak weak weak new new',
    );
    expect(asked(quiz, 'changed')).toEqual(ids([...early, ...late]));
    expect(asked(quiz, 'due')).toEqual(ids(burns.slice(0, 3)));
    expect(asked(quiz, 'weak')).toEqual(ids(burns.slice(5)));

    await giveAnswer(db, quiz!.id, early[0]!, true, { now: noonOn(1) });
    expect(asked(await openQuiz(db, TODAY, { now: noonOn(1) }), 'changed')).toEqual(ids(late));
  });

  it('agrees with Progress on what is due, once a real protocol has put the sample aside', async () => {
    const db = await openTestDatabase();
    const sample = await seedProtocol(db, { isSample: true });
    for (const question of await seedQuestions(db, sample.sections[0]!, 2))
      await answerOnce(db, question, false);
    const dueIn = async (protocolId: string | null) =>
      (await getProgressOverview(db, { ...ALL, protocolId }, '2027-03-02')).dueThisWeek[0]?.due;
    expect(await dueIn(null)).toBe(2);

    const real = await seedProtocol(db);
    const [missed] = await seedQuestions(db, real.sections[0]!, 3);
    await answerOnce(db, missed!, false);
    expect(asked(await openQuiz(db, TODAY, { now: noonOn(1) }), 'due')).toHaveLength(1);
    expect([await dueIn(null), await dueIn(sample.protocol.id)]).toEqual([1, 2]);
  });

  it('spreads new material over the sections', async () => {
    const { db } = await aLibrary();
    const quiz = await openQuiz(db, TODAY, { count: 6 });
    expect(
      quiz?.items
        .map((item) => item.sectionTitle)
        .sort()
        .join(),
    ).toBe('Burns,Burns,Seizure,Seizure,Stroke,Stroke');
  });

  it('keeps to the level, and leaves out flagged questions and a waiting edition', async () => {
    const { db, protocol, sections, burns, seizure, stroke } = await aLibrary(1);
    const advanced = await seedQuestions(db, sections[0]!, 2, { level: 'ALS' });
    const edition = await seedProtocol(db, { replacesId: protocol.id });
    await seedQuestions(db, edition.sections[0]!, 3);
    await db.write((tx) => setQuestionFlag(tx, burns[0]!.id, true, false));
    expect(asked(await openQuiz(db, TODAY, { level: 'EMT' }))).toEqual(ids([...seizure, ...stroke]));
    expect(asked(await openQuiz(db, TODAY, { level: 'Paramedic' }))).toEqual(
      ids([...seizure, ...stroke, ...advanced]),
    );
  });

  it('asks the sample’s invented doses only while there is no real protocol', async () => {
    const { db, protocol, burns, seizure, stroke } = await aLibrary(1);
    const sample = await seedProtocol(db, { isSample: true });
    const invented = await seedQuestions(db, sample.sections[0]!, 4);
    expect(asked(await openQuiz(db, TODAY))).toEqual(ids([...burns, ...seizure, ...stroke]));
    await db.write((tx) => deleteProtocolRow(tx, protocol.id));
    expect(asked(await openQuiz(db, TODAY))).toEqual(ids(invented));
  });

  it('never asks two questions on one line of the page', async () => {
    const { db, sections } = await aLibrary(0);
    await seedQuestions(db, sections[0]!, 3, { sourceQuote: 'Cool the burn for 10 minutes, up to 2 times' });
    await seedQuestions(db, sections[1]!, 1);
    expect((await openQuiz(db, TODAY))?.items.map((item) => item.sectionTitle).sort()).toEqual([
      'Burns',
      'Seizure',
    ]);
  });

  it('still has questions when all were answered today, the longest ago first', async () => {
    const { db, burns, seizure, stroke } = await aLibrary(2);
    for (const question of [...stroke, ...seizure, ...burns]) await answerOnce(db, question, true);
    expect(asked(await openQuiz(db, TODAY, { count: 2 }))).toEqual(ids(stroke));
  });
});

describe('an answer', () => {
  it('is saved once on a double tap, and the first tap stands', async () => {
    const { db } = await aLibrary();
    const quiz = (await openQuiz(db, TODAY))!;
    const { question } = quiz.items[0]!;
    const taps = [giveAnswer(db, quiz.id, question, false), giveAnswer(db, quiz.id, question, true)];
    expect(await Promise.all(taps)).toEqual([true, false]);
    expect(await db.all('SELECT chosenIndex, correct FROM answer')).toEqual([{ chosenIndex: 1, correct: 0 }]);
  });

  it('moves the schedule only when it is the question’s first of the day', async () => {
    const { db, burns } = await aLibrary();
    const schedule = () => db.first('SELECT due, stability FROM card WHERE questionId = ?', [burns[0]!.id]);
    await answerOnce(db, burns[0]!, false);
    const afterMiss = await schedule();
    await answerOnce(db, burns[0]!, true);
    expect(await schedule()).toEqual(afterMiss);
    await answerOnce(db, burns[0]!, true, { now: noonOn(1) });
    expect(await schedule()).not.toEqual(afterMiss);
  });

  it('makes a section with 5 right of 10 weak at 50%', async () => {
    const { db, burns } = await aLibrary(10);
    for (const [index, question] of burns.entries()) await answerOnce(db, question, index % 2 === 0);
    const { weakest } = await getProgressOverview(db, ALL, '2027-03-01');
    expect(weakest.map(({ title, recent }) => [title, judgeSection(recent)])).toEqual([
      ['Burns', { verdict: 'weak', correct: 5, answered: 10 }],
    ]);
  });
});

describe('an unfinished quiz', () => {
  it('stays on an answered question until it is left, and ends with its last answer', async () => {
    const { db } = await aLibrary();
    const { id, items } = (await openQuiz(db, TODAY, { count: 2 }))!;
    await giveAnswer(db, id, items[0]!.question, true);
    expect(await findUnfinishedQuiz(db, 'Everything')).toMatchObject({
      id,
      answered: 1,
      total: 2,
      shownPosition: 0,
    });
    await Promise.all([0, 0].map((position) => db.write((tx) => leaveQuizItem(tx, id, position))));
    await giveAnswer(db, id, items[1]!.question, false);
    expect(await findUnfinishedQuiz(db, 'Everything')).toBeNull();
    expect(await getQuiz(db, id)).toMatchObject({ total: 2, correct: 1, shownPosition: 1 });
  });

  it('is offered on a later day only if it was begun', async () => {
    const { db } = await aLibrary();
    const { id, items } = (await openQuiz(db, TODAY))!;
    const offeredOn = async (today: string) =>
      (await getTodayOverview(db, { level: 'Everything', today, dailyGoal: 10 })).unfinished?.id;
    expect([await offeredOn('2027-03-01'), await offeredOn('2027-03-02')]).toEqual([id, undefined]);
    await giveAnswer(db, id, items[0]!.question, true);
    expect(await offeredOn('2027-03-02')).toBe(id);
  });

  it('is not offered once the level is lowered beneath a question that is still to come', async () => {
    const { db, sections } = await aLibrary(1);
    await seedQuestions(db, sections[0]!, 1, { level: 'ALS' });
    const { id } = (await openQuiz(db, TODAY))!;
    const offeredTo = async (level: 'EMT' | 'Paramedic') =>
      (await getTodayOverview(db, { level, today: '2027-03-01', dailyGoal: 10 })).unfinished?.id;
    expect([await offeredTo('Paramedic'), await offeredTo('EMT')]).toEqual([id, undefined]);
  });

  it('ends with its answers kept when another starts', async () => {
    const { db } = await aLibrary();
    const first = (await openQuiz(db, TODAY))!;
    await giveAnswer(db, first.id, first.items[0]!.question, true);
    const second = await openQuiz(db, TODAY);
    expect((await findUnfinishedQuiz(db, 'Everything'))?.id).toBe(second?.id);
    expect(await getQuiz(db, first.id)).toMatchObject({
      total: 1,
      correct: 1,
      finishedAt: expect.any(String),
    });
  });

  it('loses the questions of a deleted protocol, and goes when none is left', async () => {
    const { db, protocol } = await aLibrary(1);
    const other = await seedProtocol(db);
    const kept = await seedQuestions(db, other.sections[0]!, 2);
    const { id, protocolId } = (await openQuiz(db, TODAY))!;
    expect(protocolId).toBeNull();
    await db.write((tx) => deleteProtocolRow(tx, protocol.id));
    expect(asked(await getQuiz(db, id))).toEqual(ids(kept));
    await db.write((tx) => deleteProtocolRow(tx, other.protocol.id));
    expect(await getQuiz(db, id)).toBeNull();
  });
});

it('practises the missed questions first, with their options in new places', async () => {
  const { db, sections, burns } = await aLibrary();
  const first = (await openQuiz(db, { kind: 'chosen', questionIds: [burns[6]!.id] }))!;
  await giveAnswer(db, first.id, burns[6]!, false);
  const practice = await openQuiz(db, { kind: 'practice', sectionIds: [sections[0]!.id] });
  expect(asked(practice)).toEqual(ids(burns));
  expect(practice?.items[0]).toMatchObject({ reason: 'missed', question: burns[6] });
  expect(practice?.items[0]?.optionOrder).not.toEqual(first.items[0]?.optionOrder);
});

it('lists a section’s missed facts, from quizzes and scenarios, with those still missed first', async () => {
  const { db, protocol, sections, burns } = await aLibrary();
  const [mended, stubborn] = [burns[0]!, burns[1]!];
  for (const correct of [false, false, false, true]) await answerOnce(db, mended, correct);
  for (const correct of [false, false]) await answerOnce(db, stubborn, correct);
  await answerOnce(db, burns[2]!, true);
  const stage = {
    vitals: 'HR 110',
    prompt: 'Next?',
    feedback: 'Cool it.',
    sourcePage: 1,
    sourceQuote: 'Cool',
  };
  const saved = await db.write(async (tx) => {
    const scenario = {
      protocolId: protocol.id,
      sectionId: sections[0]!.id,
      title: 'Scald',
      dispatch: 'A scald',
    };
    const stages = [{ ...stage, choices: ['Cool', 'Ice', 'Wait'], bestIndex: 0 }];
    const id = await saveScenario(tx, { ...scenario, stages, writer: 'built-in', level: null }, noonOn(0));
    const scenarioRunId = await startScenarioRun(tx, id, true, noonOn(0));
    const answer = {
      scenarioRunId,
      stageIndex: 0,
      chosenIndex: 1,
      correct: false,
      now: noonOn(0),
      dailyGoal: 10,
    };
    return [await recordScenarioAnswer(tx, answer), await recordScenarioAnswer(tx, answer)];
  });

  expect(saved).toEqual([true, false]);
  expect(await listMissedFacts(db, sections[0]!.id, 'Everything')).toMatchObject([
    {
      questionId: stubborn.id,
      misses: 2,
      given: stubborn.options[1],
      right: stubborn.options[0],
      sourcePage: 1,
    },
    { questionId: null, stem: 'HR 110\nNext?', given: 'Ice', right: 'Cool' },
    { stem: mended.stem, misses: 3, attempts: 4, rightLastTime: true },
  ]);
  const { totals, status } = await getProgressOverview(db, ALL, '2027-03-01');
  expect([totals.answered, totals.correct, status.answered]).toEqual([8, 2, 8]);
});
