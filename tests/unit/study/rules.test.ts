import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { seededRandom } from '@/domain/random';
import { addDays, daysBetween } from '@/domain/study/localDate';
import { addCandidates, dailyQuizLength, mixSections, nextOptionOrder } from '@/domain/study/quizPlan';
import { reschedule, type Schedule } from '@/domain/study/schedule';
import { applySetupFilter, NO_FILTER } from '@/domain/study/setupFilter';
import { hasQualified, NO_STREAK, qualifyDay, type StreakRun } from '@/domain/study/streak';
import { judgeSection, trendOf, weaknessChange } from '@/domain/study/weakness';
import { describeMatches } from '@/domain/study/wording';

const results = (marks: string) => [...marks].map((mark) => mark === '1');

describe('weakness', () => {
  it.each([
    ['0000', 'notEnoughData'],
    ['11100', 'weak'],
    ['1111100000', 'weak'],
    ['1111111000', 'sound'],
    ['0000000000' + '11111111111111000000', 'sound'],
    ['1111111111' + '11111111111110000000', 'weak'],
  ])('judges %s as %s', (marks, verdict) => {
    expect(judgeSection(results(marks)).verdict).toBe(verdict);
  });

  it('agrees with a queue of the last 20 answers', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { maxLength: 60, size: 'max' }), (given) => {
        const queue: boolean[] = [];
        for (const correct of given) if (queue.push(correct) > 20) queue.shift();
        const share = queue.filter(Boolean).length / queue.length;
        expect(judgeSection(given).verdict).toBe(
          queue.length < 5 ? 'notEnoughData' : share < 0.7 ? 'weak' : 'sound',
        );
      }),
    );
  });

  it.each([
    ['000011111', undefined],
    ['0010011111', 'improving'],
    ['1111100100', 'slipping'],
    ['1101111111', 'steady'],
  ])('finds the trend of %s to be %s', (marks, direction) => {
    expect(trendOf(results(marks))?.direction).toBe(direction);
  });

  it.each([
    ['0011', '00110', 'becameWeak'],
    ['00110', '001101', 'stillWeak'],
    ['00111', '0011111', 'recovered'],
    ['00110', '0011', null],
    ['11111', '111110', null],
  ])('calls the step from %s to %s %s', (before, after, change) => {
    expect(weaknessChange(results(before), results(after))).toBe(change);
  });
});

it('follows the plain streak rule while dates run forward', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 3 }), { size: 'medium' }), (gaps) => {
      let [date, streak, runs] = ['2027-12-20', NO_STREAK, [] as StreakRun[]];
      const plain = { ...NO_STREAK };
      for (const gap of gaps) {
        date = addDays(date, gap);
        if (hasQualified(runs, date)) continue;
        const next = qualifyDay(streak, runs, date);
        [streak, runs] = [next.streak, [next.run]];
        plain.currentDays = plain.lastQualifiedDate === addDays(date, -1) ? plain.currentDays + 1 : 1;
        plain.bestDays = Math.max(plain.bestDays, plain.currentDays);
        plain.lastQualifiedDate = date;
      }
      expect(streak).toEqual(plain);
    }),
  );
});

describe('the schedule', () => {
  it('knows a question after two right answers apart, and not after one', () => {
    const first = reschedule(null, true, '2027-03-01');
    expect([first.mastery, reschedule(first, true, first.due).mastery]).toEqual(['learning', 'known']);
  });

  it('brings a miss back tomorrow and never loses ground on a right answer, whatever the clock does', () => {
    const answers = fc.array(fc.tuple(fc.boolean(), fc.integer({ min: -5, max: 400 })), { size: 'medium' });
    fc.assert(
      fc.property(answers, (given) => {
        let [today, schedule] = ['2027-03-01', null as Schedule | null];
        for (const [correct, gap] of given) {
          today = addDays(today, gap);
          const next = reschedule(schedule, correct, today);
          const wait = daysBetween(today, next.due);
          if (correct) expect(next.stability).toBeGreaterThanOrEqual(schedule?.stability ?? 0);
          else expect([wait, next.mastery]).toEqual([1, 'learning']);
          expect(wait >= 1 && wait <= 180).toBe(true);
          schedule = next;
        }
      }),
    );
  });
});

describe('a quiz', () => {
  const candidates = fc
    .array(fc.record({ sectionId: fc.constantFrom('a', 'b', 'c'), spoils: fc.nat(30) }), { size: 'medium' })
    .map((all) => all.map((each, id) => ({ reason: 'new' as const, question: { ...each, id: String(id) } })));
  type Asked = { id: string; spoils: number };
  const spoils = (a: Asked, b: Asked) => String(a.spoils) === b.id || String(b.spoils) === a.id;

  it('holds no question twice, and none that gives another away', () => {
    fc.assert(
      fc.property(candidates, (offered) => {
        const asked = addCandidates([], [...offered, ...offered], 10, spoils).map(({ question }) => question);
        expect(new Set(asked).size).toBe(asked.length);
        expect(asked.length).toBeLessThanOrEqual(10);
        expect(asked.some((a) => asked.some((b) => a !== b && spoils(a, b)))).toBe(false);
      }),
    );
  });

  it('visits every section before it returns to one', () => {
    fc.assert(
      fc.property(candidates, fc.nat(), (plan, seed) => {
        const mixed = mixSections(plan, seededRandom(seed));
        const sections = mixed.map(({ question }) => question.sectionId);
        const distinct = new Set(sections).size;
        expect(new Set(mixed)).toEqual(new Set(plan));
        expect(new Set(sections.slice(0, distinct)).size).toBe(distinct);
      }),
    );
  });

  it('moves the options at every showing, with the right one equally often in each place', () => {
    const random = seededRandom('places');
    const places = [0, 0, 0, 0];
    let last: number[] | null = null;
    for (let showing = 0; showing < 4000; showing++) {
      const order = nextOptionOrder(4, last, random);
      expect(order).not.toEqual(last);
      expect([...order].sort()).toEqual([0, 1, 2, 3]);
      places[order.indexOf(0)]!++;
      last = order;
    }
    expect(Math.max(...places) - Math.min(...places)).toBeLessThan(150);
    expect(nextOptionOrder(2, [0, 1], random)).toEqual([0, 1]);
  });

  it.each([
    [0, 10, 10],
    [3, 10, 7],
    [9, 10, 5],
    [10, 10, 10],
    [0, 100, 20],
  ])('with %i of %i answered today has %i questions', (answered, goal, length) => {
    expect(dailyQuizLength(answered, goal)).toBe(length);
  });
});

describe('quiz setup', () => {
  const sections = [
    { sectionId: 'pain', category: 'Treatment' as const, recent: results('00011') },
    { sectionId: 'burns', category: 'Treatment' as const, recent: results('000') },
    { sectionId: 'naloxone', category: 'Medication' as const, recent: results('11111') },
  ];

  it.each([
    [{}, ['pain', 'burns', 'naloxone']],
    [{ weakOnly: true }, ['pain']],
    [{ categories: ['Treatment' as const], picked: ['burns', 'naloxone'] }, ['burns']],
    [{ categories: ['Medication' as const], weakOnly: true }, []],
  ])('narrows by %j', (filter, ids) => {
    const { chosen } = applySetupFilter(sections, { ...NO_FILTER, ...filter });
    expect(chosen.map(({ sectionId }) => sectionId)).toEqual(ids);
  });

  it('says why a quiz will be short', () => {
    expect(describeMatches(42, 10, 10)).toBe('42 questions match');
    expect(describeMatches(1, 1, 10)).toBe('Only 1 question matches, of the 10 you asked for');
    expect(describeMatches(12, 8, 10)).toContain('only 8 can be asked together');
  });
});
