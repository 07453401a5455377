import { expect, it } from 'vitest';

import { generateForImport } from '@/jobs/generation';
import { listUnfinishedSpreads } from '@/repositories/generation';
import { builtInAnswer, inventedSections, setUpGeneration } from '@/tests/support/generation';

async function anEmtWhoQualifies() {
  const setup = await setUpGeneration(inventedSections(45));
  const spread = () => generateForImport(setup.deps, setup.id, { scenarios: 0 });
  setup.world.level = 'EMT';
  expect(await spread()).toMatchObject({ added: 120 });
  setup.world.level = 'Paramedic';
  const advanced = async () => (await setup.questions()).filter(({ level }) => level === 'Paramedic');
  return { ...setup, spread, advanced };
}

it('writes on what a wider level opens up, though the stored questions all suit it', async () => {
  const { spread, advanced, world } = await anEmtWhoQualifies();
  expect(await spread()).toMatchObject({ added: 60, stop: 'done' });
  expect(await advanced()).toHaveLength(60);
  world.level = 'Everything';
  expect(await spread()).toMatchObject({ added: 0 });
});

it('takes that work up again after losing the connection', async () => {
  const { spread, advanced, world, server, db, id } = await anEmtWhoQualifies();
  server.script.push((...exchange) => {
    world.online = false;
    return builtInAnswer(...exchange);
  });
  expect(await spread()).toMatchObject({ stop: 'offline' });
  expect(await listUnfinishedSpreads(db, 'Paramedic')).toEqual([id]);
  world.online = true;
  await spread();
  expect(await advanced()).toHaveLength(60);
});
