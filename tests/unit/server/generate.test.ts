import { describe, expect, it, vi } from 'vitest';

import { questionItemSchema, type QuestionItem } from '@/domain/generation/contract';
import { builtInWriter } from '@/server/writers/builtIn';
import type { Writer } from '@/server/writers/writer';
import { feedbackReport, seizureRequest, startBackend } from '@/tests/support/backend';

const withText = (text: string, chunks = 1) => ({
  ...seizureRequest,
  chunks: Array.from({ length: chunks }, (_, index) => ({ page: index + 1, text })),
});

/** The built-in writer's items, after which it works on until it is stopped. */
const lingering: Writer = {
  ...builtInWriter,
  capacity: { running: 1, waiting: 1 },
  async *write(kind, context, signal) {
    yield* builtInWriter.write(kind, context, signal);
    if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
  },
};

describe('POST /generate', () => {
  it('answers with questions that cite the page, and with none where there is nothing to ask', async () => {
    const { post } = await startBackend();
    const items = questionItemSchema.array().parse(await (await post('/generate', seizureRequest)).json());
    expect(items[0]).toMatchObject({ sourcePage: 3, writer: 'built-in' });
    expect(items[0]?.sourceQuote).toContain('midazolam 7 mg');
    expect(await (await post('/generate', withText('This page is left blank.'))).json()).toEqual([]);
  });

  it('drops what fails the checks or repeats a fact, whoever wrote it', async () => {
    const careless: Writer = {
      ...builtInWriter,
      async *write(kind, context, signal) {
        for await (const item of builtInWriter.write(kind, context, signal)) {
          yield { ...(item as QuestionItem), sourcePage: 4 };
          yield item;
          yield item;
        }
      },
    };
    const answerOf = async (writer: Writer) =>
      (await (await startBackend({}, writer)).post('/generate', seizureRequest)).json();
    expect(await answerOf(careless)).toEqual(await answerOf(builtInWriter));
  });

  it.each([
    ['text that is not JSON', '{"kind":', 400, 'JSON'],
    ['a field beyond the contract', { ...seizureRequest, protocolName: 'Mine' }, 400, 'protocolName'],
    ['an unknown kind', { ...seizureRequest, kind: 'essay' }, 400, 'kind:'],
    ['no chunks', withText('x', 0), 400, 'chunks:'],
    ['too many chunks', withText('x', 9), 400, 'chunks:'],
    ['a chunk that is too long', withText('x'.repeat(6001)), 400, 'chunks.0.text:'],
    ['too many lines', withText('x\n'.repeat(3000), 8), 400, 'lines'],
    [
      'too many facts',
      withText(Array.from({ length: 150 }, (_, n) => `If HR > ${n}, give morphine 2 mg IV.`).join('\n')),
      400,
      'facts',
    ],
    ['a body that is too large', withText('x'.repeat(300_000)), 413, 'too large'],
  ])('refuses %s, with the reason', async (_name, body, status, reason) => {
    const response = await (await startBackend()).post('/generate', body);
    expect([response.status, (await response.json()).error]).toEqual([
      status,
      expect.stringContaining(reason),
    ]);
  });

  it('answers at the deadline with what has passed', async () => {
    const { post } = await startBackend({ ANSWER_WITHIN_MS: '50' }, lingering);
    expect(await (await post('/generate', seizureRequest)).json()).not.toEqual([]);
  });

  it('turns away those who would overfill the queue, and frees the place of one who leaves', async () => {
    const { post, health } = await startBackend({ ANSWER_WITHIN_MS: '600000' }, lingering);
    const clients = [new AbortController(), new AbortController()];
    for (const [waiting, { signal }] of clients.entries()) {
      post('/generate', seizureRequest, { signal }).catch(() => {});
      await expect.poll(health, { timeout: 30_000 }).toMatchObject({ running: 1, waiting });
    }
    const refused = await post('/generate', seizureRequest);
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '1']);

    clients[1]?.abort();
    await expect.poll(health, { timeout: 30_000 }).toMatchObject({ running: 1, waiting: 0 });
    clients[0]?.abort();
    await expect.poll(health, { timeout: 30_000 }).toMatchObject({ running: 0, waiting: 0 });
  });

  it('answers those it is serving, then stops, at shutdown', async () => {
    const { app, post, health } = await startBackend({ ANSWER_WITHIN_MS: '600000' }, lingering);
    const response = post('/generate', seizureRequest);
    await expect.poll(health, { timeout: 30_000 }).toMatchObject({ running: 1 });
    await app.close();
    expect(await (await response).json()).not.toEqual([]);
    await expect(health()).rejects.toThrow();
  });

  it('keeps protocol text out of the log and the answer when a writer throws', async () => {
    const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
    const { post } = await startBackend(
      {},
      {
        ...builtInWriter,
        write(_kind, context) {
          throw new Error(`Cannot read ${context.passages[0]?.text}`);
        },
      },
    );
    const response = await post('/generate', seizureRequest);
    expect([response.status, logged.mock.calls.length]).toEqual([500, 1]);
    expect(`${await response.text()} ${logged.mock.calls}`).not.toMatch(/midazolam|127\.0\.0\.1/);
    logged.mockRestore();
  });
});

describe('the rate limit', () => {
  const from = (address: string) => ({ headers: { 'x-forwarded-for': address } });

  it('lets a few imports through at once by default', async () => {
    const { post } = await startBackend();
    const statuses = new Set();
    for (let sent = 0; sent < 400; sent += 1)
      statuses.add((await post('/generate', withText('Notes'))).status);
    expect([...statuses]).toEqual([200]);
  });

  it('answers 429 with Retry-After, whatever address a client claims, and leaves feedback open', async () => {
    const { post } = await startBackend({ GENERATE_PER_MINUTE: '1' });
    await post('/generate', seizureRequest, from('192.0.2.1'));
    const refused = await post('/generate', seizureRequest, from('192.0.2.2'));
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await post('/feedback', feedbackReport)).status).toBe(204);
  });

  it('tells clients apart behind a trusted proxy', async () => {
    const { post } = await startBackend({ FEEDBACK_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' });
    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
      statuses.push((await post('/feedback', feedbackReport, from(address))).status);
    }
    expect(statuses).toEqual([204, 204, 429]);
  });
});
