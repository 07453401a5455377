import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { addDays, localDateOf } from '@/domain/study/localDate';
import { listDayTotals } from '@/repositories/progress';
import { deleteProtocolRow } from '@/repositories/protocols';
import { getDayStatus, getStreak, settleDay } from '@/repositories/streak';
import { openTestDatabase } from '@/tests/support/database';
import { seedProtocol } from '@/tests/support/library';
import { seedQuestions } from '@/tests/support/questions';
import { answerOnce, giveAnswer, noonOn, openQuiz } from '@/tests/support/study';

const HOUR = 3_600_000;
const ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Pacific/Auckland',
  'Pacific/Pago_Pago',
];

async function aLearner(goal = 2) {
  const db = await openTestDatabase();
  const stock = async () => {
    const { protocol, sections } = await seedProtocol(db);
    return { protocol, questions: await seedQuestions(db, sections[0]!, 10) };
  };
  let library = await stock();
  return {
    db,
    async answer(now: Date, times = goal, dailyGoal = goal) {
      for (let n = 0; n < times; n++) await answerOnce(db, library.questions[0]!, true, { now, dailyGoal });
    },
    async replaceProtocol() {
      await db.write((tx) => deleteProtocolRow(tx, library.protocol.id));
      library = await stock();
    },
    days: async (now: Date) => (await getDayStatus(db, localDateOf(now))).streakDays,
  };
}

afterEach(() => vi.unstubAllEnvs());

describe('the streak', () => {
  it('grows by one when 10 answers follow a day that qualified, and not again at 20', async () => {
    const learner = await aLearner(10);
    await learner.answer(noonOn(0));
    await learner.answer(noonOn(1), 9);
    expect(await learner.days(noonOn(1))).toBe(1);
    await learner.answer(noonOn(1), 1);
    expect(await learner.days(noonOn(1))).toBe(2);
    await learner.answer(noonOn(1));
    expect(await getStreak(learner.db)).toEqual({
      currentDays: 2,
      bestDays: 2,
      lastQualifiedDate: '2027-03-02',
    });
  });

  it('shows 0 after a whole missed day, then starts at 1 and keeps the best', async () => {
    const learner = await aLearner();
    for (const day of [0, 1, 2]) await learner.answer(noonOn(day));
    expect([await learner.days(noonOn(3)), await learner.days(noonOn(4))]).toEqual([3, 0]);
    await learner.answer(noonOn(4));
    expect(await getStreak(learner.db)).toMatchObject({ currentDays: 1, bestDays: 3 });
  });

  it('splits a quiz at midnight', async () => {
    const { db } = await aLearner();
    const [before, after] = [new Date(2027, 2, 1, 23, 59), new Date(2027, 2, 2, 0, 1)];
    const quiz = (await openQuiz(db, { kind: 'today' }, { now: before }))!;
    for (const { position, question } of quiz.items)
      await giveAnswer(db, quiz.id, question, true, { now: position < 6 ? before : after });
    expect((await listDayTotals(db, null, '2027-03-02', 2)).map((day) => day.answered)).toEqual([6, 4]);
    expect((await getStreak(db)).bestDays).toBe(0);
  });

  it.each([
    ['a 23-hour day', '2027-03-13T23:30-08:00', '2027-03-14T23:30-07:00', '2027-03-15T00:10-07:00'],
    ['a 25-hour day', '2027-11-06T00:10-07:00', '2027-11-07T23:50-08:00', '2027-11-08T23:50-08:00'],
  ])('runs through %s', async (_, ...moments) => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const learner = await aLearner();
    for (const moment of moments) await learner.answer(new Date(moment));
    expect((await getStreak(learner.db)).currentDays).toBe(3);
  });

  it('is neither lost nor counted twice when the clock is set back', async () => {
    const learner = await aLearner();
    for (const day of [10, 11, 12, 11]) await learner.answer(noonOn(day));
    expect(await Promise.all([0, 11, 12].map((day) => learner.days(noonOn(day))))).toEqual([3, 3, 3]);
  });

  it('survives a day of study under a clock that was a year ahead', async () => {
    const learner = await aLearner();
    for (const day of [0, 1, 365, 2]) await learner.answer(noonOn(day));
    expect([await learner.days(noonOn(2)), await learner.days(noonOn(4))]).toEqual([3, 0]);
  });

  const step = fc.oneof(
    { weight: 6, arbitrary: fc.record({ answers: fc.integer({ min: 1, max: 4 }) }) },
    { weight: 5, arbitrary: fc.record({ hours: fc.integer({ min: -30, max: 50 }) }) },
    fc.record({ zone: fc.constantFrom(...ZONES) }),
    fc.record({ goal: fc.integer({ min: 1, max: 4 }) }),
    fc.constant({ deletes: true }),
  );

  it('equals a walk along the days that reached their goal, under any clock, zone, goal or deletion', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), async (steps) => {
        let [zone, goal] = [ZONES[0]!, 2];
        let now = new Date('2027-03-11T20:00Z');
        vi.stubEnv('TZ', zone);
        const learner = await aLearner();
        const counts = new Map<string, number>();
        const reached = new Set<string>();
        const runThrough = (date: string) => {
          let [first, length] = [date, 0];
          while (reached.has(addDays(first, -1))) first = addDays(first, -1);
          while (reached.has(addDays(first, length))) length++;
          return length;
        };

        for (const next of steps) {
          if ('hours' in next) now = new Date(+now + next.hours * HOUR);
          if ('zone' in next) vi.stubEnv('TZ', (zone = next.zone));
          if ('deletes' in next) await learner.replaceProtocol();
          const today = now.toLocaleDateString('sv', { timeZone: zone });
          if ('goal' in next) await learner.db.write((tx) => settleDay(tx, today, (goal = next.goal)));
          if ('answers' in next) {
            await learner.answer(now, next.answers, goal);
            counts.set(today, (counts.get(today) ?? 0) + next.answers);
          }
          if (('goal' in next || 'answers' in next) && (counts.get(today) ?? 0) >= goal) reached.add(today);

          const status = await getDayStatus(learner.db, localDateOf(now));
          expect(status).toMatchObject({
            answered: counts.get(today) ?? 0,
            qualified: reached.has(today),
            bestDays: Math.max(0, ...[...reached].map(runThrough)),
          });
          const alive = [today, addDays(today, -1)].find((date) => reached.has(date));
          if (alive) expect(status.streakDays).toBe(runThrough(alive));
          else if ([...reached].every((date) => date < today)) expect(status.streakDays).toBe(0);
        }
        await learner.db.close();
      }),
      { numRuns: 20 },
    );
  });
});
