import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { QuestionBank } from '@/domain/generation/bank';
import { sectionWeight } from '@/domain/generation/budget';
import { decodeChunks } from '@/domain/generation/chunkText';
import { generateRequestSchema } from '@/domain/generation/contract';
import { fruitlessOffers, planTurn, takeBest, USED_UP } from '@/domain/generation/plan';
import type { Survey } from '@/domain/generation/survey';
import type { Category } from '@/domain/protocol/model';
import { assembledFrom } from '@/tests/support/library';
import { aQuestion } from '@/tests/support/questions';

type Outline = { title: string; category?: Category; kinds: string[]; padding?: number; answer?: string };

/** Each passage holds one fact, whose key is its ordinal. */
function surveysOf(outlines: Outline[]): Survey[] {
  const { passages } = assembledFrom(
    outlines.map(({ title, kinds, padding = 0 }) => ({
      title,
      passages: kinds.map((kind) => `${kind} ${'x'.repeat(padding)}`),
    })),
  );
  return outlines.map(({ title, category = 'Treatment', kinds, answer }, index) => {
    const own = passages.filter(({ sectionIndex }) => sectionIndex === index);
    return {
      sectionId: title,
      weight: sectionWeight(title, category),
      context: { title, category, passages: own },
      sendable: own,
      candidates: own.map((passage, place) => {
        const kind = kinds[place];
        const key = `${passage.ordinal}`;
        const importance = kind === 'dose' ? 1 : 0.8;
        return { passage, facts: [{ key, kind, importance, subject: null, answer: answer ?? key }] };
      }),
    };
  });
}

/** Spends a budget against a writer that answers all that it is asked. */
function spend(surveys: Survey[], budget: number) {
  const facts = new Map(surveys.flatMap((s) => s.candidates.map(({ facts: [fact] }) => [fact.key, fact])));
  const bank = new QuestionBank([], 'Everything', facts);
  const kinds: string[] = [];
  while (bank.inUse < budget) {
    const turn = planTurn(surveys, { bank, isOpen: () => true, includeProse: false });
    if (!turn) break;
    const offered = turn.asked.map(({ ordinal }) =>
      aQuestion({ factKey: `${ordinal}`, passageOrdinal: ordinal }),
    );
    const taken = takeBest(bank, turn.survey.sectionId, offered, budget - bank.inUse);
    kinds.push(...taken.map(({ factKey }) => facts.get(factKey)!.kind));
  }
  return { bank, kinds };
}

const doses = (count: number) => Array<string>(count).fill('dose');

describe('the spread', () => {
  it('favours emergencies over other treatment, and both over policy', () => {
    const { bank } = spend(
      surveysOf([
        { title: 'Uniforms', category: 'Policy', kinds: doses(30) },
        { title: 'Nausea', kinds: doses(30) },
        { title: 'Cardiac Arrest', kinds: doses(30) },
      ]),
      30,
    );
    expect(bank.inSection('Cardiac Arrest')).toBeGreaterThan(bank.inSection('Nausea'));
    expect(bank.inSection('Nausea')).toBeGreaterThan(bank.inSection('Uniforms'));
  });

  it('reaches the last section before it returns to the first', () => {
    const surveys = surveysOf(
      Array.from({ length: 40 }, (_, n) => ({ title: `Call ${n}`, kinds: doses(12) })),
    );
    const { bank } = spend(surveys, 120);
    expect(new Set(surveys.map(({ sectionId }) => bank.inSection(sectionId)))).toEqual(new Set([3]));
  });

  it('mixes in other kinds of fact, though each dose matters more', () => {
    const kinds = [...doses(12), 'route', 'route', 'threshold', 'threshold', 'contraindication'];
    const surveys = surveysOf(Array.from({ length: 20 }, (_, n) => ({ title: `Call ${n}`, kinds })));
    const written = spend(surveys, 60).kinds;
    expect(new Set(written).size).toBe(4);
    expect(written.filter((kind) => kind === 'dose').length).toBeLessThan(36);
  });

  it('prefers a new lesson to one that another section has already taught', () => {
    const bolus = { kinds: doses(1), answer: '250 mL' };
    const surveys = surveysOf([
      { title: 'A', ...bolus },
      { title: 'B', ...bolus },
      { title: 'C', kinds: ['route'] },
    ]);
    const { bank } = spend(surveys, 2);
    expect(['A', 'B', 'C'].map((id) => bank.inSection(id))).toEqual([1, 0, 1]);
  });

  it('asks each fact once, and spends the budget or runs out of facts', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(9), { maxLength: 8 }), fc.nat(50), (sizes, budget) => {
        const surveys = surveysOf(sizes.map((size, n) => ({ title: `Call ${n}`, kinds: doses(size) })));
        const facts = sizes.reduce((sum, size) => sum + size, 0);
        expect(spend(surveys, budget).kinds).toHaveLength(Math.min(budget, facts));
      }),
    );
  });
});

it('plans a valid request about a few passages, however long the section', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 40 }), fc.nat(9000), (size, padding) => {
      const bank = new QuestionBank([], 'Everything', new Map());
      const surveys = surveysOf([{ title: 'Call', kinds: doses(size), padding }]);
      const { request, asked } = planTurn(surveys, { bank, isOpen: () => true, includeProse: false })!;
      const open = decodeChunks(generateRequestSchema.parse(request)).passages.filter((p) => !p.contextOnly);
      expect(open.map(({ ordinal }) => ordinal)).toEqual(asked.map(({ ordinal }) => ordinal));
      expect(asked.length).toBeLessThanOrEqual(4);
    }),
    { numRuns: 30 },
  );
});

describe('what a reply says about its passages', () => {
  const asked = surveysOf([{ title: 'Call', kinds: doses(3) }])[0].sendable;
  const onFirst = (writer: 'model' | 'built-in') => ({
    fresh: [aQuestion({ passageOrdinal: 0, writer })],
    repeats: [],
  });

  it('holds nothing against those that a slow model did not reach', () => {
    expect(fruitlessOffers(asked, onFirst('model'), true).size).toBe(0);
  });

  it('uses up only the one on which a slow model repeated itself', () => {
    const reply = { fresh: [], repeats: [aQuestion({ passageOrdinal: 2 })] };
    expect([...fruitlessOffers(asked, reply, true)]).toEqual([[2, USED_UP]]);
  });

  it('gives a quick model a second try, and the built-in writer none', () => {
    expect([...fruitlessOffers(asked, onFirst('model'), false).values()]).toEqual([1, 1]);
    expect([...fruitlessOffers(asked, onFirst('built-in'), false).values()]).toEqual([USED_UP, USED_UP]);
  });

  it.each([true, false])('uses one up when nothing is new (slow: %s)', (wasSlow) => {
    expect(fruitlessOffers(asked, { fresh: [], repeats: [] }, wasSlow).get(0)).toBe(USED_UP);
  });
});
