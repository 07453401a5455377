import { z } from 'zod';

import type { ContextPassage, SectionContext } from '@/domain/facts/context';
import { PAGE_LEVELS } from '@/domain/protocol/level';
import type { Doubt } from '@/domain/protocol/passage';

import { MAX_CHUNK_CHARACTERS, MAX_CHUNKS_PER_REQUEST, type GenerateRequest } from './contract';

/*
 * The text of a chunk, one passage to a line:
 *
 *   [scope] {"under":["Children"],"for":"pediatric","level":"ALS"}
 *   [p40 heading context] Children
 *   [p41] Epinephrine 0.01 mg/kg IM
 *   [p42 in p41 context] Maximum 0.3 mg
 *
 * A scope governs the marked lines after it. A line with no mark is a plain passage.
 */

export type Chunk = GenerateRequest['chunks'][number];

const SCOPE_MARK = '[scope] ';
/** Opens a chunk that carries on a line too long for one. */
const CARRIED_MARK = '[carried] ';
const PASSAGE_MARK = /^\[p(\d{1,9})(?: in p(\d{1,9}))?( heading)?( context)?\] /;
const NO_BOX = { x: 0, y: 0, width: 0, height: 0 };

const scopeSchema = z.object({
  under: z.array(z.string()).default([]),
  for: z.enum(['adult', 'pediatric', 'any']).default('any'),
  level: z.enum(PAGE_LEVELS).nullable().default(null),
  only: z.array(z.string()).default([]),
  doubts: z.array(z.string()).default([]),
});
type Scope = z.infer<typeof scopeSchema>;
const NO_SCOPE = scopeSchema.parse({});
const NO_SCOPE_LINE = `${SCOPE_MARK}{}`;

function scopeLine({ headings, population, level, conditions, doubts }: ContextPassage): string {
  const listed = (items: string[]) => (items.length ? items : undefined);
  const scope = {
    under: listed(headings),
    for: population === 'any' ? undefined : population,
    level: level ?? undefined,
    only: listed(conditions),
    doubts: listed(doubts),
  };
  return SCOPE_MARK + JSON.stringify(scope);
}

function readScope(line: string): Scope | null {
  if (!line.startsWith(SCOPE_MARK)) return null;
  try {
    return scopeSchema.parse(JSON.parse(line.slice(SCOPE_MARK.length)));
  } catch {
    return null;
  }
}

function passageLine({ ordinal, parent, isHeading, contextOnly, text }: ContextPassage): string {
  const marks = `${parent === null ? '' : ` in p${parent}`}${isHeading ? ' heading' : ''}${contextOnly ? ' context' : ''}`;
  return `[p${ordinal}${marks}] ${text.replace(/[\\\n]/g, (sign) => (sign === '\n' ? '\\n' : '\\\\'))}`;
}

const unescaped = (text: string) => text.replace(/\\([\\n])/g, (_, sign) => (sign === 'n' ? '\n' : '\\'));

/** Each chunk holds one page, or part of one, and states its own scope. Boxes stay on the device. */
export function encodeChunks(passages: readonly ContextPassage[]): Chunk[] {
  const chunks: Chunk[] = [];
  let scopeInForce = NO_SCOPE_LINE;
  for (const passage of passages) {
    const scope = scopeLine(passage);
    const line = passageLine(passage);
    const last = chunks[chunks.length - 1];
    const added = scope === scopeInForce ? `\n${line}` : `\n${scope}\n${line}`;
    scopeInForce = scope;
    if (last?.page === passage.page && last.text.length + added.length <= MAX_CHUNK_CHARACTERS) {
      last.text += added;
      continue;
    }
    let rest = scope === NO_SCOPE_LINE ? line : `${scope}\n${line}`;
    while (rest.length > MAX_CHUNK_CHARACTERS) {
      chunks.push({ page: passage.page, text: rest.slice(0, MAX_CHUNK_CHARACTERS) });
      rest = CARRIED_MARK + rest.slice(MAX_CHUNK_CHARACTERS);
    }
    chunks.push({ page: passage.page, text: rest });
  }
  return chunks;
}

function rejoined(chunks: readonly Chunk[]): Chunk[] {
  const whole: Chunk[] = [];
  for (const { page, text } of chunks) {
    const last = whole[whole.length - 1];
    if (last?.page === page && text.startsWith(CARRIED_MARK)) last.text += text.slice(CARRIED_MARK.length);
    else whole.push({ page, text });
  }
  return whole;
}

/** Whatever was sent, ordinals rise and a parent is an earlier passage, so no walk over them can loop. */
export function decodeChunks(
  request: Pick<GenerateRequest, 'sectionTitle' | 'category' | 'chunks'>,
): SectionContext {
  const passages: ContextPassage[] = [];
  const ordinals = new Set<number>();
  let next = 0;
  for (const { page, text } of rejoined(request.chunks)) {
    let scopeInForce = NO_SCOPE;
    for (const line of text.split('\n')) {
      const stated = readScope(line);
      if (stated) scopeInForce = stated;
      if (stated || !line.trim()) continue;
      const mark = PASSAGE_MARK.exec(line);
      const scope = mark ? scopeInForce : NO_SCOPE;
      const ordinal = Math.max(next, Number(mark?.[1] ?? 0));
      const parent = Number(mark?.[2] ?? -1);
      passages.push({
        ordinal,
        page,
        text: mark ? unescaped(line.slice(mark[0].length)) : line.trim(),
        box: NO_BOX,
        isHeading: Boolean(mark?.[3]),
        parent: ordinals.has(parent) ? parent : null,
        headings: scope.under,
        population: scope.for,
        level: scope.level,
        conditions: scope.only,
        // A doubt that this release does not know still keeps its passage from being asked.
        doubts: scope.doubts as Doubt[],
        contextOnly: Boolean(mark?.[4]),
      });
      ordinals.add(ordinal);
      next = ordinal + 1;
    }
  }
  return { title: request.sectionTitle, category: request.category, passages };
}

/**
 * Chunks for one request, in which only the passages with the `asked` ordinals are open to questions.
 * The whole section travels if it fits. Otherwise the chunks around the first asked passage do,
 * and `sent` says which of the asked passages are among them.
 */
export function chunksAsking(
  passages: readonly ContextPassage[],
  asked: ReadonlySet<number>,
): { chunks: Chunk[]; sent: number[] } {
  const all = encodeChunks(passages.map((each) => ({ ...each, contextOnly: !asked.has(each.ordinal) })));
  const askedIn = (chunks: Chunk[]) =>
    decodeChunks({ sectionTitle: '', category: 'Policy', chunks })
      .passages.filter((passage) => !passage.contextOnly && asked.has(passage.ordinal))
      .map((passage) => passage.ordinal);
  const first = all.findIndex((chunk) => askedIn([chunk]).length > 0);
  const lead = Math.floor(MAX_CHUNKS_PER_REQUEST / 2) - 1;
  const start = Math.max(0, Math.min(first - lead, all.length - MAX_CHUNKS_PER_REQUEST));
  const chunks = all.slice(start, start + MAX_CHUNKS_PER_REQUEST);
  return { chunks, sent: askedIn(chunks) };
}
