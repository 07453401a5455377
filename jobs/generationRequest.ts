import type { GenerateRequest, Item } from '@/domain/generation/contract';
import type { Interruption } from '@/domain/generation/outcome';
import type { StudyLevel } from '@/domain/protocol/level';
import type { Clock } from '@/services/clock';
import type { Database } from '@/services/database/database';
import { type GenerationClient, ServerBusyError } from '@/services/generationClient';

export interface GenerationDeps {
  db: Database;
  client: GenerationClient;
  clock: Clock;
  isOnline(): boolean | Promise<boolean>;
  level(): StudyLevel;
  unlocked(): boolean;
}

export type Reply =
  | { kind: 'items'; items: Item[]; tookMs: number }
  | { kind: 'failed'; reason: string }
  | { kind: 'interrupted'; stop: Interruption };

const ATTEMPTS = 2;
/** Rather than wait longer than this on a Retry-After, the job stops and is taken up later. */
const LONGEST_WAIT_MS = 5 * 60_000;

async function interruption(deps: GenerationDeps, signal?: AbortSignal): Promise<Reply | null> {
  const online = await deps.isOnline();
  if (signal?.aborted) return { kind: 'interrupted', stop: 'cancelled' };
  return online ? null : { kind: 'interrupted', stop: 'offline' };
}

/** Sends one request by the retry rules. Losing the connection is an interruption, and no fault of the chunk. */
export async function requestItems(
  deps: GenerationDeps,
  request: GenerateRequest,
  signal?: AbortSignal,
): Promise<Reply> {
  const { client, clock } = deps;
  let reason = '';
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const interrupted = await interruption(deps, signal);
    if (interrupted) return interrupted;
    const startedAt = clock.now().getTime();
    try {
      const items = await client.generate(request, signal);
      if (!signal?.aborted) return { kind: 'items', items, tookMs: clock.now().getTime() - startedAt };
    } catch (error) {
      reason = error instanceof Error ? error.message : String(error);
      if (!(error instanceof ServerBusyError)) continue;
      const waitMs = error.waitMs(clock.now());
      if (waitMs > LONGEST_WAIT_MS) return { kind: 'interrupted', stop: 'unavailable' };
      // After the last attempt too, since the next chunk goes to the same server.
      await clock.sleep(waitMs, signal);
    }
  }
  return (await interruption(deps, signal)) ?? { kind: 'failed', reason };
}
