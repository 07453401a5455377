import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { generateForImport, retrySkipped } from '@/jobs/generation';
import { listSkippedChunks } from '@/repositories/generation';
import { createGenerationClient, oneAtATime } from '@/services/generationClient';
import { seizureRequest } from '@/tests/support/backend';
import { builtInAnswer, builtInItems, inventedSections, setUpGeneration } from '@/tests/support/generation';
import {
  type Answer,
  dropConnection,
  hang,
  json,
  startScriptedServer,
  status,
} from '@/tests/support/scriptedServer';

const SMALL = { target: 12, scenarios: 0 };
const OFFLINE = 'Generation needs a connection; study existing items.';

const FAILURES: [string, Answer][] = [
  ['a 500', status(500)],
  ['a 503', status(503)],
  ['a dropped connection', dropConnection],
  ['a reply that is not a list', json({ questions: [] })],
  ['a reply with no valid item', json([{ type: 'MCQ', stem: 'Half an item' }])],
  ['a 429', status(429, { 'Retry-After': '1' })],
];

describe.each(FAILURES)('after %s', (_, failure) => {
  it('tries the same chunk once more', async () => {
    const { deps, db, id, server } = await setUpGeneration(inventedSections(6));
    server.script.push(failure);
    expect(await generateForImport(deps, id, SMALL)).toMatchObject({ stop: 'done', added: 12 });
    expect(server.received[1].raw).toBe(server.received[0].raw);
    expect(await listSkippedChunks(db, id)).toEqual([]);
  });

  it('twice, skips the chunk, reports it and carries on', async () => {
    const { deps, db, id, server } = await setUpGeneration(inventedSections(6));
    server.script.push(failure, failure);
    expect(await generateForImport(deps, id, SMALL)).toMatchObject({ stop: 'done', added: 12 });
    const [first] = server.received;
    expect(server.received.filter(({ raw }) => raw === first.raw)).toHaveLength(2);
    expect(await listSkippedChunks(db, id)).toMatchObject([
      {
        sectionTitle: first.body.sectionTitle,
        firstPage: 1,
        lastPage: 1,
        reason: expect.stringMatching(/server/),
      },
    ]);
  });
});

describe('a timeout', () => {
  it.each<[string, Answer]>([
    ['no reply', hang],
    ['a reply that never ends', (response) => response.writeHead(200).write('[')],
  ])('comes after 30 seconds of %s', async (_, answer) => {
    let arrived = () => {};
    const arrival = new Promise<void>((resolve) => (arrived = resolve));
    const server = await startScriptedServer((...exchange) => [answer(...exchange), arrived()]);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const settled = vi.fn();
    const reply = createGenerationClient(server).generate(seizureRequest);
    reply.then(settled, settled);
    await arrival;
    await vi.advanceTimersByTimeAsync(29_999);
    expect(settled).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    await expect(reply).rejects.toThrow('took too long');
  });

  it('counts as a failure', async () => {
    const { deps, db, id } = await setUpGeneration(inventedSections(1), hang, 20);
    await generateForImport(deps, id, SMALL);
    expect((await listSkippedChunks(db, id))[0].reason).toBe('The server took too long.');
  });
});

describe('a 429', () => {
  it.each([
    ['seconds', { 'Retry-After': '7' }, 7000],
    ['a date', { 'Retry-After': 'Mon, 01 Mar 2027 12:00:42 GMT' }, 42_000],
    ['nothing', {}, 5000],
  ])('is waited out before the second try, when Retry-After holds %s', async (_, headers, waitMs) => {
    const { deps, id, server, world } = await setUpGeneration(inventedSections(6));
    let waitedFirst: number[] = [];
    server.script.push(status(429, headers), (...exchange) => {
      waitedFirst = [...world.waits];
      return builtInAnswer(...exchange);
    });
    await generateForImport(deps, id, SMALL);
    expect(waitedFirst).toEqual([waitMs]);
  });

  it('that asks for an hour stops the job, and skips nothing', async () => {
    const { deps, db, id, server } = await setUpGeneration(inventedSections(6));
    server.script.push(status(429, { 'Retry-After': '3600' }));
    expect(await generateForImport(deps, id, SMALL)).toMatchObject({ stop: 'unavailable' });
    expect([server.received.length, await listSkippedChunks(db, id)]).toEqual([1, []]);
  });
});

describe('offline', () => {
  it('nothing is attempted, and the protocol is a Draft that says why', async () => {
    const { deps, id, server, world, protocol } = await setUpGeneration(inventedSections(6));
    world.online = false;
    expect(await generateForImport(deps, id)).toEqual({ added: 0, stop: 'offline', message: OFFLINE });
    expect(server.received).toEqual([]);
    expect(await protocol()).toMatchObject({ status: 'Draft', errorMessage: OFFLINE });
  });

  it('a connection lost in mid-request skips no chunk, and the work resumes', async () => {
    const { deps, db, id, server, world, protocol } = await setUpGeneration(inventedSections(6));
    server.script.push(builtInAnswer, (response) => {
      world.online = false;
      response.destroy();
    });
    expect(await generateForImport(deps, id, SMALL)).toMatchObject({ stop: 'offline', added: 3 });
    expect(await listSkippedChunks(db, id)).toEqual([]);
    world.online = true;
    expect(await generateForImport(deps, id, SMALL)).toMatchObject({ stop: 'done', added: 9 });
    expect(await protocol()).toMatchObject({ status: 'Ready', errorMessage: null });
  });
});

describe('a server that is down', () => {
  it('costs three chunks, not the whole protocol, and Continue takes them up again', async () => {
    const { deps, db, id, server, protocol } = await setUpGeneration(inventedSections(20));
    server.script.push(...Array(6).fill(status(503)));
    expect(await generateForImport(deps, id, SMALL)).toMatchObject({ stop: 'unavailable', added: 0 });
    expect(await listSkippedChunks(db, id)).toHaveLength(3);
    expect(await protocol()).toMatchObject({
      status: 'Draft',
      errorMessage: expect.stringMatching(/not answering/),
    });

    await generateForImport(deps, id, SMALL);
    expect([(await protocol()).status, await listSkippedChunks(db, id)]).toEqual(['Ready', []]);
  });

  it('leaves skipped chunks that can be retried on their own', async () => {
    const { deps, db, id, server, questions } = await setUpGeneration(inventedSections(6));
    server.script.push(status(500), status(500));
    await generateForImport(deps, id, SMALL);
    const [{ passageOrdinals }] = await listSkippedChunks(db, id);
    await retrySkipped(deps, id);
    expect(
      (await questions())
        .slice(12)
        .map((q) => q.passageOrdinal)
        .sort(),
    ).toEqual(passageOrdinals.sort());
    expect(await listSkippedChunks(db, id)).toEqual([]);
  });
});

describe('a reply', () => {
  it('loses its invalid items and keeps the rest', async () => {
    const { deps, id, server, world, questions } = await setUpGeneration(inventedSections(2));
    let good: any;
    server.script.push(async (response, request) => {
      const [first, second, third, fourth] = (await builtInItems(request.body)) as any[];
      good = first;
      world.online = false;
      json([
        null,
        { ...second, options: ['1 mg', '2 mg', '3 mg'] },
        { ...third, correctIndex: 4 },
        { ...fourth, sourcePage: 2 },
        { ...second, correctIndex: (second.correctIndex + 1) % second.options.length },
        first,
      ])(response, request);
    });
    await generateForImport(deps, id, SMALL);
    expect(await questions()).toMatchObject([{ stem: good.stem }]);
  });

  it('may be empty, which is no failure', async () => {
    const { deps, db, id, server } = await setUpGeneration(inventedSections(2), json([]));
    expect(await generateForImport(deps, id, SMALL)).toMatchObject({ stop: 'used-up' });
    expect(new Set(server.received.map(({ raw }) => raw)).size).toBe(server.received.length);
    expect(await listSkippedChunks(db, id)).toEqual([]);
  });
});

describe('cancelling', () => {
  it('hangs up on the server, and saves nothing more', async () => {
    const { deps, db, id, server, protocol } = await setUpGeneration(inventedSections(6));
    const cancel = new AbortController();
    const hungUp = new Promise((closed) =>
      server.script.push((response) => [response.on('close', closed), cancel.abort()]),
    );
    expect(await generateForImport(deps, id, { signal: cancel.signal })).toMatchObject({ stop: 'cancelled' });
    await hungUp;
    expect([server.received.length, await listSkippedChunks(db, id)]).toEqual([1, []]);
    expect((await protocol()).status).toBe('Processing');
  });

  it('does not wait for the request ahead in the line', async () => {
    const server = await startScriptedServer(json([]));
    const ahead = new Promise<() => void>((held) =>
      server.script.push((...all) => held(() => json([])(...all))),
    );
    const client = oneAtATime(createGenerationClient(server));
    const cancel = new AbortController();
    const [first, second, third] = [undefined, cancel.signal, undefined].map((signal) =>
      client.generate(seizureRequest, signal),
    );
    const release = await ahead;
    cancel.abort();
    await expect(second).rejects.toThrow('cancelled');
    expect(server.received).toHaveLength(1);
    release();
    expect([await first, await third, server.received.length]).toEqual([[], [], 2]);
  });
});
