import {
  type GenerateRequest,
  type Item,
  questionItemSchema,
  scenarioItemSchema,
} from '@/domain/generation/contract';

import { type BackendAddress, postToBackend } from './backend';

export interface GenerationClient {
  /** One attempt. Rejects with a message that the user can read. An empty list is not a failure. */
  generate(request: GenerateRequest, signal?: AbortSignal): Promise<Item[]>;
}

const WAIT_WHEN_UNTOLD_MS = 5000;

export class ServerBusyError extends Error {
  constructor(private readonly retryAfter: string) {
    super('The server was busy.');
  }

  /** Retry-After holds either seconds or a date. */
  waitMs(now: Date): number {
    if (/^\d+$/.test(this.retryAfter)) return Number(this.retryAfter) * 1000;
    const until = Date.parse(this.retryAfter);
    return Number.isNaN(until) ? WAIT_WHEN_UNTOLD_MS : Math.max(0, until - now.getTime());
  }
}

function validItems(kind: GenerateRequest['kind'], reply: unknown): Item[] {
  if (Array.isArray(reply)) {
    const schema = kind === 'questions' ? questionItemSchema : scenarioItemSchema;
    const items = reply.flatMap((item): Item | [] => schema.safeParse(item).data ?? []);
    if (items.length > 0 || reply.length === 0) return items;
  }
  throw new Error('The server’s reply could not be read.');
}

export function createGenerationClient(address: BackendAddress): GenerationClient {
  return {
    async generate(request, signal) {
      const { status, headers, data } = await postToBackend(address, '/generate', request, signal);
      if (status === 429) throw new ServerBusyError(String(headers['retry-after'] ?? ''));
      if (status !== 200) throw new Error(`The server answered with error ${status}.`);
      return validItems(request.kind, data);
    },
  };
}

/** A model on a CPU serves one request at a time, and a second would spend its 30 seconds waiting. */
export function oneAtATime(client: GenerationClient): GenerationClient {
  let line: Promise<unknown> = Promise.resolve();
  return {
    generate: (request, signal) =>
      new Promise((resolve, reject) => {
        const leaveLine = () => reject(new Error('The request was cancelled.'));
        signal?.addEventListener('abort', leaveLine);
        line = line
          .then(() => (signal?.aborted ? leaveLine() : client.generate(request, signal).then(resolve)))
          .catch(reject)
          .finally(() => signal?.removeEventListener('abort', leaveLine));
      }),
  };
}
