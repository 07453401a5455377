import { checkQuestion } from '@/domain/checks/checkQuestion';
import { checkScenario } from '@/domain/checks/checkScenario';
import { decodeChunks } from '@/domain/generation/chunkText';
import type { GenerateRequest, Item } from '@/domain/generation/contract';

import { Refusal } from './refusal';
import type { Writer } from './writers/writer';

/** Eight full chunks of short table cells come to about this many. */
const MAX_PASSAGES = 2500;

/** Whichever writer serves, only items that pass the checks come out, one for each fact. */
export async function generateItems(
  writer: Writer,
  request: GenerateRequest,
  signal: AbortSignal = new AbortController().signal,
): Promise<Item[]> {
  const context = decodeChunks(request);
  if (context.passages.length > MAX_PASSAGES) {
    throw new Refusal(400, `A request may hold at most ${MAX_PASSAGES} lines of text.`);
  }
  const items: Item[] = [];
  const asked = new Set<string>();
  for await (const item of writer.write(request.kind, context, signal)) {
    if (request.kind === 'scenario') {
      if (checkScenario(item, context).ok) items.push(item);
      continue;
    }
    const checked = checkQuestion(item, context);
    if (!checked.ok || asked.has(checked.question.factKey)) continue;
    asked.add(checked.question.factKey);
    items.push(item);
  }
  return items;
}
