import { expect, it } from 'vitest';

import {
  countQuestionsBySection,
  getQuestion,
  listQuestions,
  saveQuestions,
  setQuestionFlag,
} from '@/repositories/questions';
import { openTestDatabase } from '@/tests/support/database';
import { seedProtocol } from '@/tests/support/library';
import { aQuestion, seedQuestions } from '@/tests/support/questions';

it('gives a question back as it was stored, whatever its text', async () => {
  const db = await openTestDatabase();
  const { protocol, sections } = await seedProtocol(db);
  const place = { protocolId: protocol.id, sectionId: sections[0].id };
  const question = aQuestion({
    stem: `'); DROP TABLE question; -- ≥ "?"`,
    computed: { perKg: 0.1, weightKg: 20 },
  });
  const [{ id }] = await db.write((tx) => saveQuestions(tx, { ...place, now: new Date(0) }, [question]));
  expect(await getQuestion(db, id)).toEqual({
    ...question,
    ...place,
    id,
    generatedAt: '1970-01-01T00:00:00.000Z',
    flagged: false,
    retired: false,
  });
});

it('lists and counts by section, level and flag', async () => {
  const db = await openTestDatabase();
  const { protocol, sections } = await seedProtocol(db);
  const [flagged] = await seedQuestions(db, sections[0], 3, { level: 'BLS' });
  await seedQuestions(db, sections[1], 2, { level: 'ALS' });
  await db.write((tx) => setQuestionFlag(tx, flagged.id, true, false));

  expect(await listQuestions(db, protocol.id)).toHaveLength(5);
  expect(await listQuestions(db, protocol.id, { sectionIds: [sections[1].id] })).toHaveLength(2);
  expect(await listQuestions(db, protocol.id, { level: 'EMT' })).toHaveLength(3);
  expect(await listQuestions(db, protocol.id, { inUseOnly: true })).toHaveLength(4);
  expect(await countQuestionsBySection(db, protocol.id, 'EMT')).toEqual({ [sections[0].id]: 2 });
});
