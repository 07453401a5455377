import type { FastifyInstance } from 'fastify';

import {
  generateRequestSchema,
  MAX_CHUNK_CHARACTERS,
  MAX_CHUNKS_PER_REQUEST,
} from '@/domain/generation/contract';
import { generateItems } from '@/server/generate';
import type { Settings } from '@/server/settings';
import { createWorkQueue } from '@/server/workQueue';
import type { Writer } from '@/server/writers/writer';

import { parseBody } from './parseBody';

/** JSON spends at most six bytes on a character. */
const BODY_LIMIT = 6 * MAX_CHUNK_CHARACTERS * MAX_CHUNKS_PER_REQUEST + 4096;
/** A request that has waited longer than this share of its time would have too little left to write in. */
const WAITING_SHARE = 0.4;

export function addGenerationRoutes(app: FastifyInstance, settings: Settings, writer: Writer): void {
  const retryAfterSeconds = Math.ceil(settings.answerWithinMs / 2000);
  const queue = createWorkQueue(writer.capacity, writer.name === 'model' ? retryAfterSeconds : 1);
  const inFlight = new Set<() => void>();
  app.addHook('preClose', async () => inFlight.forEach((stop) => stop()));

  const limits = { bodyLimit: BODY_LIMIT, config: { rateLimit: { max: settings.generatePerMinute } } };
  app.post('/generate', limits, async (request, reply) => {
    const body = parseBody(generateRequestSchema, request.body);
    const [waiting, writing] = [new AbortController(), new AbortController()];
    const stop = () => [waiting, writing].forEach((each) => each.abort());
    const timers = [
      setTimeout(() => waiting.abort(), settings.answerWithinMs * WAITING_SHARE),
      setTimeout(stop, settings.answerWithinMs),
    ];
    reply.raw.once('close', stop);
    inFlight.add(stop);
    try {
      return await queue.run(() => generateItems(writer, body, writing.signal), waiting.signal);
    } finally {
      timers.forEach(clearTimeout);
      inFlight.delete(stop);
    }
  });

  app.get('/health', { config: { rateLimit: { max: settings.generatePerMinute } } }, async () => ({
    // The web app and feedback still work without the model, so this stays a 200.
    status: (await writer.isReady()) ? 'ok' : 'model-down',
    writer: writer.name,
    ...queue.load(),
  }));
}
