import { checkQuestion } from '@/domain/checks/checkQuestion';
import { checkScenario } from '@/domain/checks/checkScenario';
import { findFacts } from '@/domain/facts/findFacts';
import { decodeChunks } from '@/domain/generation/chunkText';
import type { GenerateRequest, Item } from '@/domain/generation/contract';

import { Refusal } from './refusal';
import type { Writer } from './writers/writer';

/** Eight full chunks of short table cells come to about this many. */
const MAX_PASSAGES = 2500;
/** Each is checked against all the others, on the event loop. The app asks about a dozen or two. */
const MAX_OPEN_FACTS = 300;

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
  if (request.kind === 'questions' && findFacts(context).length > MAX_OPEN_FACTS) {
    throw new Refusal(400, `A request may ask about at most ${MAX_OPEN_FACTS} facts. Send fewer passages.`);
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
