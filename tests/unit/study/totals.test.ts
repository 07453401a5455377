import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Question } from '@/domain/generation/question';
import { PAGE_LEVELS, suitsLevel, type StudyLevel } from '@/domain/protocol/level';
import { CATEGORIES, type Section } from '@/domain/protocol/model';
import { addDays, localDateOf } from '@/domain/study/localDate';
import { reschedule, type Schedule } from '@/domain/study/schedule';
import { getProgressOverview } from '@/repositories/overviews';
import { deleteProtocolRow } from '@/repositories/protocols';
import { editSection } from '@/repositories/sections';
import { listStandings } from '@/repositories/standings';
import type { Database } from '@/services/database/database';
import { openTestDatabase } from '@/tests/support/database';
import { seedProtocol } from '@/tests/support/library';
import { seedQuestions } from '@/tests/support/questions';
import { answerOnce, noonOn } from '@/tests/support/study';

/** The reference: plain lists, recounted from nothing each time. */
interface World {
  sections: Section[];
  questions: (Question & { schedule?: Schedule })[];
  answers: { question: Question; correct: boolean; date: string }[];
  day: number;
}

const at = fc.nat(99);
const step = fc.oneof(
  {
    weight: 10,
    arbitrary: fc.record({ answer: at, marks: fc.array(fc.boolean(), { minLength: 1, maxLength: 9 }) }),
  },
  { weight: 3, arbitrary: fc.record({ days: fc.integer({ min: 1, max: 6 }) }) },
  {
    weight: 3,
    arbitrary: fc.record({ toggle: at, column: fc.constantFrom('flagged', 'flagged', 'retired') }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ edit: at, excluded: fc.boolean(), category: fc.constantFrom(...CATEGORIES) }),
  },
  { weight: 2, arbitrary: fc.record({ move: at, to: at }) },
  fc.record({ drop: at }),
  fc.record({ deleteProtocol: fc.constant('first') }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function take(db: Database, world: World, next: Step) {
  const pick = <Item>(items: Item[], index: number) => items[index % items.length]!;
  const run = (sql: string, ...params: (string | boolean)[]) => db.write((tx) => tx.run(sql, params));
  if ('days' in next) world.day += next.days;
  else if ('deleteProtocol' in next) {
    await db.write((tx) => deleteProtocolRow(tx, 'first'));
    world.sections = world.sections.filter(({ protocolId }) => protocolId !== 'first');
    world.questions = world.questions.filter(({ protocolId }) => protocolId !== 'first');
  } else if ('edit' in next) {
    const section = Object.assign(pick(world.sections, next.edit), {
      excluded: next.excluded,
      category: next.category,
    });
    await db.write((tx) => editSection(tx, section.id, section));
  } else if (world.questions.length === 0) return;
  else if ('answer' in next) {
    const question = pick(world.questions, next.answer);
    const date = localDateOf(noonOn(world.day));
    for (const correct of next.marks) {
      const saved = await answerOnce(db, question, correct, { now: noonOn(world.day) });
      const excluded = world.sections.find(({ id }) => id === question.sectionId)!.excluded;
      expect(saved).toBe(!question.flagged && !question.retired && !excluded);
      if (!saved) return;
      if (question.schedule?.lastDate !== date)
        question.schedule = reschedule(question.schedule ?? null, correct, date);
      world.answers.push({ question, correct, date });
    }
  } else if ('toggle' in next) {
    const question = pick(world.questions, next.toggle);
    question[next.column] = !question[next.column];
    await run(`UPDATE question SET ${next.column} = ? WHERE id = ?`, question[next.column], question.id);
  } else if ('move' in next) {
    const { id: sectionId, protocolId } = pick(world.sections, next.to);
    const { id } = Object.assign(pick(world.questions, next.move), { sectionId, protocolId });
    await run('UPDATE question SET sectionId = ?, protocolId = ? WHERE id = ?', sectionId, protocolId, id);
  } else {
    const [dropped] = world.questions.splice(next.drop % world.questions.length, 1);
    await run('DELETE FROM question WHERE id = ?', dropped!.id);
  }
}

async function compare(db: Database, world: World, protocolId: string | null, level: StudyLevel) {
  const today = localDateOf(noonOn(world.day));
  const sections = world.sections.filter((s) => !s.excluded && (protocolId ?? s.protocolId) === s.protocolId);
  const count = (among: Section[]) => {
    const questions = world.questions.filter(
      (q) =>
        !q.flagged && !q.retired && suitsLevel(q.level, level) && among.some(({ id }) => id === q.sectionId),
    );
    const marks = world.answers.filter((a) => questions.includes(a.question)).map((a) => a.correct);
    const having = (mastery?: string) => questions.filter((q) => q.schedule?.mastery === mastery).length;
    const figures = {
      answered: marks.length,
      correct: marks.filter(Boolean).length,
      unseen: having(undefined),
      learning: having('learning'),
      known: having('known'),
    };
    return { questions, recent: marks.slice(-20), figures };
  };

  const overview = await getProgressOverview(db, { protocolId, level }, today);
  expect(overview.totals).toEqual({
    ...count(sections).figures,
    sections: sections.length,
    sectionsWithQuestions: sections.filter((section) => count([section]).questions.length > 0).length,
  });
  expect(overview.categories).toMatchObject(
    CATEGORIES.flatMap((category) => {
      const among = sections.filter((section) => section.category === category);
      return among.length > 0 ? [{ category, ...count(among).figures }] : [];
    }),
  );

  const standings = await listStandings(db, { protocolId, level });
  expect(standings).toHaveLength(sections.length);
  for (const section of sections) {
    const { figures, recent } = count([section]);
    expect(standings.find(({ sectionId }) => sectionId === section.id)).toMatchObject({ ...figures, recent });
  }
  const share = (marks: boolean[]) => marks.filter(Boolean).length / marks.length;
  const judged = sections.map((section) => count([section]).recent).filter((marks) => marks.length >= 5);
  expect(overview.weakest.map(({ recent }) => share(recent))).toEqual(
    judged
      .map(share)
      .filter((value) => value < 1)
      .sort()
      .slice(0, 5),
  );

  const dues = count(sections).questions.flatMap(({ schedule }) => (schedule ? [schedule.due] : []));
  expect(overview.dueThisWeek.map(({ due }) => due)).toEqual(
    [0, 1, 2, 3, 4, 5, 6].map(
      (n) => dues.filter((due) => (n ? due === addDays(today, n) : due <= today)).length,
    ),
  );
  for (const { localDate, ...day } of overview.days) {
    const given = world.answers.filter(
      ({ date, question }) =>
        date === localDate &&
        (!protocolId || (question.protocolId === protocolId && world.questions.includes(question))),
    );
    const scored = given.filter(({ question }) => !question.flagged);
    const correct = scored.filter((answer) => answer.correct).length;
    expect(day).toEqual({ answered: given.length, correct, wrong: scored.length - correct });
  }
}

it('keeps every total equal to a recount, through flags, exclusions, moves, retirement and deletion', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 50 }), async (steps) => {
      const db = await openTestDatabase();
      const world: World = { sections: [], questions: [], answers: [], day: 0 };
      for (const id of ['first', 'second']) world.sections.push(...(await seedProtocol(db, { id })).sections);
      for (const [index, level] of [null, ...PAGE_LEVELS].entries())
        world.questions.push(...(await seedQuestions(db, world.sections[index % 3]!, 1, { level })));

      for (const [index, next] of steps.entries()) {
        await take(db, world, next);
        if (index % 12 !== 0 && index !== steps.length - 1) continue;
        for (const protocolId of [null, 'first', 'second'])
          for (const level of ['EMT', 'AEMT', 'Everything'] as const)
            await compare(db, world, protocolId, level);
      }
      await db.close();
    }),
    { numRuns: 15 },
  );
});
