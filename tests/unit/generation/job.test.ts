import { describe, expect, it } from 'vitest';

import { decodeChunks } from '@/domain/generation/chunkText';
import { writeQuestions } from '@/domain/writing/writeQuestions';
import { generateForImport, generateForSections, topUpThinSections } from '@/jobs/generation';
import { listUnfinishedSpreads } from '@/repositories/generation';
import { deleteProtocolRow } from '@/repositories/protocols';
import { countQuestions, countQuestionsBySection, setQuestionFlag } from '@/repositories/questions';
import { editSection, getSection } from '@/repositories/sections';
import { builtInAnswer, builtInItems, inventedSections, setUpGeneration } from '@/tests/support/generation';
import { seedQuestions } from '@/tests/support/questions';
import { type Answer, json } from '@/tests/support/scriptedServer';

const NO_SCENARIOS = { scenarios: 0 };

describe('an import', () => {
  it('is Ready at 10 questions, and goes on to 120 on as many facts', async () => {
    const { deps, db, id, protocol, questions } = await setUpGeneration(inventedSections(40));
    const seen: Promise<[number, string]>[] = [];
    const outcome = await generateForImport(deps, id, {
      ...NO_SCENARIOS,
      onProgress: ({ written }) => seen.push(protocol().then(({ status }) => [written, status])),
    });
    expect(outcome).toEqual({ added: 120, stop: 'done', message: null });
    for (const [written, status] of await Promise.all(seen)) {
      expect(status).toBe(written >= 10 ? 'Ready' : 'Processing');
    }
    expect(new Set((await questions()).map(({ factKey }) => factKey)).size).toBe(120);
    expect(Object.keys(await countQuestionsBySection(db, id))).toHaveLength(40);
    expect(await listUnfinishedSpreads(db, 'Everything')).toEqual([]);
  });

  it('is a Draft, with the reason, when there is too little to ask', async () => {
    const { deps, id, protocol } = await setUpGeneration([
      { title: 'Nausea', passages: ['Give ondansetron 6 mg.'] },
    ]);
    const { stop, added } = await generateForImport(deps, id, NO_SCENARIOS);
    expect(stop).toBe('used-up');
    expect(await protocol()).toMatchObject({
      status: 'Draft',
      errorMessage: expect.stringContaining(`Only ${added} question`),
    });
  });

  it('resumes after a kill, and offers no passage that is used up', async () => {
    const { deps, db, id, server, questions, writable } = await setUpGeneration(inventedSections(8));
    // The app dies while it waits for its sixth reply: that run never wakes.
    await new Promise<void>((killed) => {
      const client = {
        generate: (request: any) =>
          server.received.length < 5 ? deps.client.generate(request) : new Promise<never>(() => killed()),
      };
      void generateForImport({ ...deps, client }, id, NO_SCENARIOS);
    });
    const beforeKill = await questions();
    expect(beforeKill).toHaveLength(15);
    expect(await listUnfinishedSpreads(db, 'Everything')).toEqual([id]);

    await generateForImport(deps, id, NO_SCENARIOS);
    expect(await questions()).toHaveLength(8 * (await writable(0)));
    expect((await questions()).slice(0, 15)).toEqual(beforeKill);

    server.received.length = 0;
    await generateForImport(deps, id, NO_SCENARIOS);
    expect(server.received).toEqual([]);
  });

  it('is still unfinished when it was asked only to reach Ready', async () => {
    const { deps, db, id } = await setUpGeneration(inventedSections(8));
    await generateForImport(deps, id, { ...NO_SCENARIOS, target: 10 });
    expect(await listUnfinishedSpreads(db, 'Everything')).toEqual([id]);
  });

  it('ends quietly when the protocol is deleted under it', async () => {
    const { deps, db, id, server, questions } = await setUpGeneration(inventedSections(8));
    server.script.push(builtInAnswer, async (...exchange) => {
      await db.write((tx) => deleteProtocolRow(tx, id));
      return builtInAnswer(...exchange);
    });
    await generateForImport(deps, id);
    expect([server.received.length, await questions()]).toEqual([2, []]);
  });

  it('sends nothing of a section that is left out of study', async () => {
    const { deps, db, id, sectionIds, server } = await setUpGeneration(inventedSections(3));
    const section = (await getSection(db, sectionIds[0]))!;
    await db.write((tx) => editSection(tx, section.id, { ...section, excluded: true }));
    await generateForImport(deps, id);
    expect(new Set(server.received.map(({ body }) => body.chunks[0].page))).toEqual(new Set([2, 3]));
  });
});

describe('a request', () => {
  const seizure = {
    title: 'Seizure',
    passages: [
      { text: 'Give midazolam 0.2 mg/kg IM.', population: 'pediatric' as const },
      { text: 'Maximum dose 5 mg.', population: 'pediatric' as const, parent: 0 },
      ...inventedSections(1)[0].passages!.slice(1),
      'Do not give midazolam if systolic BP is below 80 mmHg.',
    ],
  };

  it('carries each rule with its parents, caps and contraindications', async () => {
    const { deps, id, server } = await setUpGeneration([seizure]);
    await generateForImport(deps, id, NO_SCENARIOS);
    expect(server.received.length).toBeGreaterThan(1);
    for (const { raw } of server.received) expect(raw).toMatch(/0\.2 mg\/kg.*Maximum dose.*Do not give/);
  });

  it('has its reply checked against the whole section, not only what was sent', async () => {
    const [section] = inventedSections(1);
    const rival = {
      text: 'Give midazolam 9 mg.',
      headings: ['Adult'],
      population: 'adult',
      level: 'EMT',
    } as const;
    const blinkered: Answer = (response, request) => {
      const context = decodeChunks(request.body);
      const passages = context.passages.filter(({ text }) => text !== rival.text);
      json(writeQuestions({ ...context, passages: passages.map((p) => ({ ...p, contextOnly: false })) }))(
        response,
        request,
      );
    };
    const passages = [...section.passages!, { ...rival, headings: ['Adult'] }];
    const { deps, id, questions } = await setUpGeneration([{ ...section, passages }], blinkered);
    await generateForImport(deps, id, NO_SCENARIOS);
    const answers = (await questions()).map(({ explanation }) => explanation).join();
    expect(answers).toContain(' 6 mg');
    expect(answers).not.toContain(' 4 mg');
  });
});

describe('a slow model', () => {
  async function setUpSlow(sections: number, write: (items: any[]) => unknown[]) {
    const setup = await setUpGeneration(inventedSections(sections), async (response, request) => {
      setup.world.time += 25_000;
      const items = (await builtInItems(request.body)).map((item) => ({ ...item, writer: 'model' }));
      json(write(items))(response, request);
    });
    return setup;
  }

  it('that answers one passage of each request gets through them all', async () => {
    const { deps, id, questions } = await setUpSlow(3, (items) => items.slice(0, 1));
    await generateForImport(deps, id, NO_SCENARIOS);
    expect(new Set((await questions()).map(({ passageOrdinal }) => passageOrdinal)).size).toBe(18);
  });

  it('that only repeats itself comes to an end', async () => {
    let only: unknown;
    const { deps, id } = await setUpSlow(3, ([first]) => [(only ??= first)]);
    expect(await generateForImport(deps, id, NO_SCENARIOS)).toMatchObject({ added: 1, stop: 'used-up' });
  });

  it('that writes nothing is given ten minutes, however long the protocol', async () => {
    const { deps, id, server, protocol } = await setUpSlow(50, () => []);
    await generateForImport(deps, id, NO_SCENARIOS);
    expect([server.received.length, (await protocol()).status]).toEqual([24, 'Draft']);
  });
});

describe('the provider level', () => {
  it('chooses what is sent and asked, and a new level is topped up', async () => {
    const { deps, db, id, server, world, questions } = await setUpGeneration(inventedSections(6));
    world.level = 'EMT';
    const levels = async () => new Set((await questions()).map(({ level }) => level));
    await generateForImport(deps, id, NO_SCENARIOS);
    expect(await levels()).toEqual(new Set(['EMT']));
    expect(server.received.map(({ raw }) => raw).join()).not.toMatch(/ketorolac|Paramedic/);

    world.level = 'Paramedic';
    expect(await listUnfinishedSpreads(db, 'Paramedic')).toEqual([id]);
    await generateForImport(deps, id, NO_SCENARIOS);
    expect(await levels()).toEqual(new Set(['EMT', 'Paramedic']));
  });

  it('is topped up when it changes just as the run is ending', async () => {
    const { deps, db, id, world } = await setUpGeneration(inventedSections(3), (response, request) => {
      if (request.body.kind === 'scenario') world.level = 'Paramedic';
      return builtInAnswer(response, request);
    });
    world.level = 'EMT';
    await generateForImport(deps, id);
    expect(await countQuestions(db, id, 'Paramedic')).toBeGreaterThan(await countQuestions(db, id, 'EMT'));
  });

  it('takes effect in the middle of a run', async () => {
    const { deps, id, server, world } = await setUpGeneration(inventedSections(6));
    server.script.push((...exchange) => {
      world.level = 'EMT';
      return builtInAnswer(...exchange);
    });
    await generateForImport(deps, id, NO_SCENARIOS);
    expect(
      server.received
        .slice(1)
        .map(({ raw }) => raw)
        .join(),
    ).not.toContain('ketorolac');
  });
});

describe('more questions', () => {
  async function setUpHolding(count: number) {
    const setup = await setUpGeneration(inventedSections(6));
    const section = { id: setup.sectionIds[5], protocolId: setup.id };
    return { ...setup, held: await seedQuestions(setup.db, section, count, { passageOrdinal: 35 }) };
  }

  it('come from the picked sections, on facts not yet asked, flagged ones included', async () => {
    const { deps, db, id, sectionIds, questions, writable } = await setUpGeneration(inventedSections(3));
    const all = await writable(1);
    await generateForSections(deps, id, [sectionIds[1]], { count: 2 });
    const [first] = await questions();
    await db.write((tx) => setQuestionFlag(tx, first.id, true, false));
    expect(await generateForSections(deps, id, [sectionIds[1]], { count: 50 })).toMatchObject({
      added: all - 2,
      stop: 'used-up',
    });
    expect(await countQuestionsBySection(db, id)).toEqual({ [sectionIds[1]]: all - 1 });
  });

  it('stop at 200 in use, which a flag or the unlock lifts', async () => {
    const { deps, db, id, sectionIds, world, held } = await setUpHolding(196);
    expect(await generateForSections(deps, id, sectionIds)).toMatchObject({ added: 4, stop: 'limit' });
    await db.write((tx) => setQuestionFlag(tx, held[0].id, true, false));
    expect(await generateForSections(deps, id, sectionIds)).toMatchObject({ added: 1, stop: 'limit' });
    world.unlocked = true;
    expect(await generateForSections(deps, id, sectionIds)).toMatchObject({ added: 10, stop: 'done' });
  });

  it('cannot pass 200, or ask a fact twice, by running side by side', async () => {
    const { deps, db, id, sectionIds, questions } = await setUpHolding(190);
    await Promise.all([1, 2, 3].map(() => generateForSections(deps, id, sectionIds)));
    expect(await countQuestions(db, id)).toBe(200);
    expect(new Set((await questions()).map(({ factKey }) => factKey)).size).toBe(200);
  });

  it('top up a practised section until it can fill a quiz, and no further', async () => {
    const { deps, id, sectionIds, server } = await setUpHolding(8);
    expect(await topUpThinSections(deps, id, [sectionIds[5]])).toMatchObject({ added: 2, stop: 'done' });
    await topUpThinSections(deps, id, [sectionIds[5]]);
    expect(server.received).toHaveLength(1);
  });
});
