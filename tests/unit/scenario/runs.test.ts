import { describe, expect, it } from 'vitest';

import {
  answerStage,
  findUnfinishedRun,
  getScenarioRun,
  listScenarios,
  startScenarioRun,
} from '@/repositories/scenarios';
import { editSection } from '@/repositories/sections';
import { getStreak } from '@/repositories/streak';
import { openTestDatabase } from '@/tests/support/database';
import { seedProtocol } from '@/tests/support/library';
import { seedScenario } from '@/tests/support/scenarios';

const now = new Date('2027-03-01T12:00:00');

async function setUp() {
  const db = await openTestDatabase();
  const { protocol, sections } = await seedProtocol(db);
  const scenarioId = await seedScenario(db, sections[0]);
  const runId = await db.write((tx) => startScenarioRun(tx, scenarioId, true, now));
  const answer = (stageIndex: number, chosenIndex: number) =>
    db.write((tx) => answerStage(tx, { runId, stageIndex, chosenIndex, now, dailyGoal: 3 }));
  return { db, protocol, sections, scenarioId, runId, answer };
}

describe('a scenario run', () => {
  it('ends with a score, and its answers count toward the goal', async () => {
    const { db, runId, answer } = await setUp();
    await answer(0, 0);
    await answer(1, 2);
    expect(await findUnfinishedRun(db, 'Everything')).toMatchObject({ id: runId, choices: [0, 2] });
    await answer(2, 0);
    expect(await getScenarioRun(db, runId)).toMatchObject({ score: 67, finishedAt: now.toISOString() });
    expect(await findUnfinishedRun(db, 'Everything')).toBeNull();
    expect(await getStreak(db)).toMatchObject({ currentDays: 1 });
  });

  it('is not offered to be finished above the provider’s level', async () => {
    const { db, sections } = await setUp();
    const advanced = await seedScenario(db, sections[0], { level: 'Paramedic' });
    const id = await db.write((tx) => startScenarioRun(tx, advanced, true, now));
    expect(await findUnfinishedRun(db, 'Paramedic')).toMatchObject({ id });
    expect(await findUnfinishedRun(db, 'EMT')).toBeNull();
  });

  it('takes one answer for each stage, in order', async () => {
    const { db, runId, answer } = await setUp();
    await Promise.all([answer(0, 1), answer(0, 0), answer(2, 0), answer(9, 0)]);
    expect(await getScenarioRun(db, runId)).toMatchObject({ choices: [1], score: 0, finishedAt: null });
    expect(await db.all('SELECT id FROM answer')).toHaveLength(1);
  });
});

it('lists unplayed scenarios first, within the level and the sections in study', async () => {
  const { db, protocol, sections, scenarioId: played } = await setUp();
  const advanced = await seedScenario(db, sections[0], { level: 'Paramedic' });
  const unplayed = await seedScenario(db, sections[1]);
  const ids = async (level: 'EMT' | 'Paramedic') =>
    (await listScenarios(db, protocol.id, level)).map(({ id }) => id);
  expect(await ids('Paramedic')).toEqual([advanced, unplayed, played]);
  expect(await ids('EMT')).toEqual([unplayed, played]);
  await db.write((tx) => editSection(tx, sections[1].id, { ...sections[1], excluded: true }));
  expect(await ids('EMT')).toEqual([played]);
});
