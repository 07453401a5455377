import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { beginScenario } from '@/features/scenario/beginScenario';
import { generateScenarios } from '@/jobs/generationScenarios';
import { getScenarioRun, listScenarios } from '@/repositories/scenarios';
import { generationDeps } from '@/stores/generationWork';
import { clearPreferences, loadPreferences, usePreferences } from '@/stores/preferences';
import { setUpGeneration } from '@/tests/support/generation';
import type { SeedSection } from '@/tests/support/library';
import { seedScenario } from '@/tests/support/scenarios';
import { status } from '@/tests/support/scriptedServer';

vi.mock('@react-native-async-storage/async-storage', async () => {
  return (await import('@/tests/support/appStandIns')).asyncStorageModule;
});
vi.mock('@/stores/generationWork', () => ({ generationDeps: vi.fn() }));

const adult = (...texts: string[]) =>
  texts.map((text) => ({ text, headings: ['Adult'], population: 'adult' as const }));
const SECTIONS: SeedSection[] = [
  {
    title: 'Uniforms',
    category: 'Policy',
    passages: ['Replace a worn jacket within 30 days of the inspection.'],
  },
  {
    title: 'Naloxone',
    category: 'Medication',
    passages: [
      {
        text: 'For opioid overdose, give naloxone 3 mg IN, may repeat every 4 minutes, maximum total dose 9 mg.',
        headings: ['Adult dose'],
        population: 'adult',
      },
    ],
  },
  {
    title: 'Seizure',
    passages: adult(
      'Give midazolam 7 mg IM, may repeat every 6 minutes, maximum total dose 14 mg.',
      'Give ondansetron 6 mg IV.',
    ),
  },
];

async function setUp(sections = SECTIONS) {
  const setup = await setUpGeneration(sections);
  vi.mocked(generationDeps).mockReturnValue(setup.deps);
  const begin = (sectionIds?: string[], signal = new AbortController().signal) =>
    beginScenario(setup.id, sectionIds, signal);
  const store = (place: number) =>
    seedScenario(setup.db, { id: setup.sectionIds[place], protocolId: setup.id });
  return { ...setup, begin, store };
}

const STARTED = { runId: expect.any(String) };
const lastFreeDate = () => usePreferences.getState().lastFreeScenarioDate;

beforeEach(clearPreferences);
afterEach(() => void vi.restoreAllMocks());

describe('the free scenario', () => {
  it('is used up at the start, is not refunded by a crash, and is back the next day', async () => {
    const { begin, store, world } = await setUp();
    await store(2);
    expect(await begin()).toEqual(STARTED);
    usePreferences.setState({ lastFreeScenarioDate: null });
    await loadPreferences();
    expect(await begin()).toEqual({ stop: 'limit' });
    world.time += 86_400_000;
    expect(await begin()).toEqual(STARTED);
  });

  it('goes to one of two starts at the same moment', async () => {
    const { begin, store } = await setUp();
    await store(2);
    expect(await Promise.all([begin(), begin()])).toEqual([STARTED, { stop: 'limit' }]);
  });

  it('costs nothing when none can be written, the user leaves, or the run cannot be saved', async () => {
    const { begin, store, server, world, db } = await setUp();
    server.script.push(status(500), status(500));
    expect(await begin()).toEqual({ stop: 'unavailable' });
    world.online = false;
    expect(await begin()).toEqual({ stop: 'offline' });
    await store(2);
    expect(await begin(undefined, AbortSignal.abort())).toEqual({ stop: 'cancelled' });
    vi.spyOn(db, 'write').mockRejectedValue(new Error('disk full'));
    await expect(begin()).rejects.toThrow('disk full');
    expect(lastFreeDate()).toBeNull();
  });

  it('is not touched while unlocked, when a played one can be replayed offline', async () => {
    const { begin, store, world } = await setUp();
    Object.assign(world, { unlocked: true, online: false });
    await store(2);
    expect([await begin(), await begin(), lastFreeDate()]).toEqual([STARTED, STARTED, null]);
  });
});

describe('a new scenario', () => {
  it('comes from a treatment before a drug, never from a policy, and is not stored twice', async () => {
    const { deps, db, id, sectionIds, server } = await setUp();
    await generateScenarios(deps, id, { count: 1 });
    expect(await listScenarios(db, id)).toMatchObject([{ sectionId: sectionIds[2] }]);
    await generateScenarios(deps, id, { count: 5 });
    expect(await listScenarios(db, id)).toMatchObject([
      { sectionId: sectionIds[2] },
      { sectionId: sectionIds[1] },
    ]);
    expect(server.received.map(({ body }) => body.category)).not.toContain('Policy');
  });

  it('is written for the picked section, though another section has one stored', async () => {
    const { begin, store, db, sectionIds } = await setUp();
    await store(1);
    const { runId } = (await begin([sectionIds[2]])) as { runId: string };
    expect((await getScenarioRun(db, runId))?.scenario.sectionId).toBe(sectionIds[2]);
  });
});
