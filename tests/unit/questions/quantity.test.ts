import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findReadings, within } from '@/domain/facts/bounds';
import { findQuantities, formatAmount, overlaps, sameAmount, withSafeDoses } from '@/domain/facts/quantity';
import { findRoutes } from '@/domain/facts/routes';
import { wrongAmounts } from '@/domain/writing/wrongFigures';
import { seededRandom } from '@/domain/random';

const read = (text: string) =>
  findQuantities(text).map((amount) => `${amount.sign ?? ''}${formatAmount(amount)}`);

test.each([
  ['Give .50mg, then 1.0 gm', ['0.5 mg', '1 g']],
  ['20 cc / kg up to 1,000ml', ['20 mL/kg', '1,000 mL']],
  ['q3–5 min', ['3–5 minutes']],
  ['0.1 to 0.5 mcg per kg per minute', ['0.1–0.5 mcg/kg/min']],
  ['1:10,000 after a 12-lead, SpO2 and EtCO2', []],
  ['less than or equal to 40 kg, or 8 years old or older', ['≤40 kg', '≥8 years']],
  ['over 65 years, given over 10 minutes', ['>65 years', '10 minutes']],
])('reads %s', (text, expected) => expect(read(text)).toEqual(expected));

test('doses are rewritten safely, and other text is left alone', () => {
  expect(withSafeDoses('Give .5mg or 2.0 cc of 1:1000 at 12 cm')).toBe(
    'Give 0.5 mg or 2 mL of 1:1000 at 12 cm',
  );
});

test.each([
  ['IVP/IO or IN', ['IV', 'IO', 'IN']],
  ['REPEAT ONCE IN 5 MINUTES', []],
  ['If no IV access, give it IM', ['IM']],
])('finds the routes of %s', (text, expected) => expect(findRoutes(text)).toEqual(expected));

test('a value keeps a limit in any unit', () => {
  const keeps = (value: string, limit: string) => within(findReadings(value)[0]!, findReadings(limit)[0]!);
  expect(keeps('BP 88/50', 'systolic blood pressure < 90 mmHg')).toBe(true);
  expect(keeps('BP 90/50', 'SBP < 90')).toBe(false);
  expect(keeps('a 9-month-old', 'under 1 year')).toBe(true);
  expect(keeps('weighs 66 lbs', '> 30 kg')).toBe(false);
});

const amounts = fc
  .record({
    digits: fc.integer({ min: 1, max: 999 }),
    shift: fc.integer({ min: -3, max: 1 }),
    times: fc.constantFrom(1, 1, 2),
    unit: fc.constantFrom('mg', 'mcg', 'g', 'mL', 'mEq'),
    per: fc.constantFrom('', '/kg', '/kg/min'),
  })
  .map(({ digits, shift, times, unit, per }) => ({
    low: Number(`${digits}e${shift}`),
    high: Number(`${digits * times}e${shift}`),
    unit,
    per,
  }));

test('an amount reads back as it was written', () => {
  fc.assert(
    fc.property(amounts, (amount) =>
      sameAmount(findQuantities(`Give ${formatAmount(amount)} IV`)[0]!, amount),
    ),
  );
});

test('wrong amounts overlap neither the right one, nor each other, nor what is to be avoided', () => {
  fc.assert(
    fc.property(amounts, amounts, fc.string(), (right, other, seed) => {
      const avoid = { ...other, unit: right.unit, per: right.per };
      const wrong = wrongAmounts(right, [avoid], seededRandom(seed));
      return wrong.every((a, i) => [right, avoid, ...wrong.slice(i + 1)].every((b) => !overlaps(a, b)));
    }),
  );
});
