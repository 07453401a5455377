import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { ContextPassage } from '@/domain/facts/context';
import { chunksAsking, decodeChunks, encodeChunks, type Chunk } from '@/domain/generation/chunkText';
import { generateRequestSchema, MAX_CHUNK_CHARACTERS } from '@/domain/generation/contract';
import { PAGE_LEVELS } from '@/domain/protocol/level';

const box = { x: 0, y: 0, width: 0, height: 0 };
const decode = (chunks: Chunk[]) =>
  decodeChunks({ sectionTitle: 'Seizure', category: 'Treatment', chunks }).passages;
const passage = (ordinal: number, page: number, rest: Partial<ContextPassage> = {}): ContextPassage => ({
  ordinal,
  page,
  text: `Step ${ordinal}`,
  box,
  isHeading: false,
  parent: null,
  headings: [],
  population: 'any',
  level: null,
  conditions: [],
  doubts: [],
  contextOnly: false,
  ...rest,
});

const awkward = fc
  .array(
    fc.oneof(
      { weight: 10, arbitrary: fc.string({ unit: 'binary', maxLength: 12 }) },
      {
        weight: 10,
        arbitrary: fc.constantFrom(
          '\n',
          '\\',
          '\\n',
          '[p3] ',
          '[p9 in p9] ',
          '[scope] {}',
          '[carried] ',
          '"',
        ),
      },
      { weight: 1, arbitrary: fc.integer({ min: 2000, max: 7000 }).map((length) => 'x'.repeat(length)) },
    ),
    { maxLength: 5 },
  )
  .map((parts) => parts.join(''));

const sections = fc
  .array(
    fc.record({
      gap: fc.integer({ min: 1, max: 3 }),
      turnsPage: fc.boolean(),
      parentAt: fc.option(fc.nat()),
      text: awkward,
      isHeading: fc.boolean(),
      contextOnly: fc.boolean(),
      headings: fc.array(awkward, { maxLength: 2 }),
      conditions: fc.array(awkward, { maxLength: 1 }),
      population: fc.constantFrom('adult', 'pediatric', 'any'),
      level: fc.constantFrom(null, ...PAGE_LEVELS),
      doubts: fc.subarray(['level', 'number', 'unadopted'] as ContextPassage['doubts']),
    }),
    { maxLength: 12 },
  )
  .map((rows) => {
    const passages: ContextPassage[] = [];
    for (const { gap, turnsPage, parentAt, ...rest } of rows) {
      const last = passages.at(-1) ?? passage(-1, 1);
      const parent = parentAt === null ? null : (passages[parentAt % passages.length]?.ordinal ?? null);
      passages.push(passage(last.ordinal + gap, last.page + Number(turnsPage), { ...rest, parent }));
    }
    return passages;
  });

describe('chunk text', () => {
  it('gives back every passage, in chunks within the limit', () => {
    fc.assert(
      fc.property(sections, (passages) => {
        const chunks = encodeChunks(passages);
        expect(chunks.filter((chunk) => chunk.text.length > MAX_CHUNK_CHARACTERS)).toEqual([]);
        expect(decode(chunks)).toEqual(passages);
      }),
      { numRuns: 300 },
    );
  });

  it('can be read by a person', () => {
    const scope = { headings: ['Children'], population: 'pediatric' as const };
    const chunks = encodeChunks([
      passage(4, 2, { ...scope, text: 'Calmazine 0.1 mg/kg IM' }),
      passage(5, 2, { ...scope, text: 'Maximum 4 mg', parent: 4, contextOnly: true }),
    ]);
    expect(chunks.map((chunk) => chunk.text.split('\n'))).toEqual([
      [
        '[scope] {"under":["Children"],"for":"pediatric"}',
        '[p4] Calmazine 0.1 mg/kg IM',
        '[p5 in p4 context] Maximum 4 mg',
      ],
    ]);
  });

  it('takes unmarked text as plain passages', () => {
    expect(decode([{ page: 3, text: 'Step 0\r\n\n  Step 1' }])).toEqual([passage(0, 3), passage(1, 3)]);
  });

  it('never yields a repeated ordinal or a loop of parents', () => {
    const line = fc.tuple(fc.nat(4), fc.nat(4)).map(([own, parent]) => `[p${own} in p${parent}] Step`);
    fc.assert(
      fc.property(fc.array(fc.oneof(line, awkward)), (lines) => {
        const passages = decode([{ page: 1, text: lines.join('\n') }]);
        expect(new Set(passages.map((each) => each.ordinal)).size).toBe(passages.length);
        expect(passages.filter((each) => (each.parent ?? -1) >= each.ordinal)).toEqual([]);
      }),
    );
  });

  it('sends a short section whole, with all but the asked passages as context', () => {
    const { chunks, sent } = chunksAsking([passage(0, 1), passage(1, 1), passage(2, 2)], new Set([1]));
    expect(decode(chunks).map((each) => each.contextOnly)).toEqual([true, false, true]);
    expect(sent).toEqual([1]);
  });

  it('sends the pages around the first asked passage of a long section', () => {
    const passages = Array.from({ length: 30 }, (_, index) => passage(index, index + 1));
    const { chunks, sent } = chunksAsking(passages, new Set([14, 15, 29]));
    generateRequestSchema.parse({ kind: 'questions', sectionTitle: 'Seizure', category: 'Policy', chunks });
    expect(chunks.map((chunk) => chunk.page)).toEqual([12, 13, 14, 15, 16, 17, 18, 19]);
    expect(sent).toEqual([14, 15]);
  });
});
