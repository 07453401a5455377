import { expect, it } from 'vitest';

import { getEntitlement, saveEntitlement } from '@/repositories/entitlement';
import { queueFeedback } from '@/repositories/feedback';
import { answerStage, startScenarioRun } from '@/repositories/scenarios';
import { wipeStudyData } from '@/repositories/wipe';
import { openTestDatabase } from '@/tests/support/database';
import { seedProtocol } from '@/tests/support/library';
import { seedQuestions } from '@/tests/support/questions';
import { seedScenario } from '@/tests/support/scenarios';

it('empties every table but the entitlement', async () => {
  const db = await openTestDatabase();
  const now = new Date();
  const entitlement = { productId: 'unlock', active: true, verifiedAt: now.toISOString() };
  const { sections } = await seedProtocol(db);
  await seedQuestions(db, sections[0], 3);
  const scenarioId = await seedScenario(db, sections[0]);
  await db.write(async (tx) => {
    const runId = await startScenarioRun(tx, scenarioId, true, now);
    await answerStage(tx, { runId, stageIndex: 0, chosenIndex: 0, dailyGoal: 1, now });
    await queueFeedback(tx, { type: 'Bug', text: 'Something is wrong.', includeDevice: false }, now);
    await saveEntitlement(tx, entitlement);
  });
  async function tablesWithRows() {
    const tables = await db.all<{ name: string }>(`SELECT name FROM sqlite_master WHERE type = 'table'`);
    const rows = await Promise.all(tables.map(({ name }) => db.first(`SELECT 1 FROM ${name}`)));
    return tables.filter((_, index) => rows[index]).map(({ name }) => name);
  }
  expect(await tablesWithRows()).toEqual(expect.arrayContaining(['streak', 'answer', 'feedbackItem']));

  await db.write(wipeStudyData);
  expect(await tablesWithRows()).toEqual(['entitlement']);
  expect(await getEntitlement(db, 'unlock')).toEqual(entitlement);
});
