import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isFigureOrUnit, isMalformed, repairSpelling, repairWords } from '@/domain/ocr/repair';

const repaired = (line: string) => repairWords(line.split(' ')).join(' ');

describe('repair', () => {
  it.each([
    ['Give 200 mL IV or 10 quickly', 'Give 200 mL IV or IO quickly'],
    ['0.2 mg IV / 10 (diluted)', '0.2 mg IV / IO (diluted)'],
    ['4 mg IV/10, then wait', '4 mg IV/IO, then wait'],
    ['4 mg lV/I0/1M', '4 mg IV/IO/IM'],
    ['Give by 10/IV push', 'Give by IO/IV push'],
    ['Secure the 10 needle', 'Secure the IO needle'],
    ['Draw up l mL', 'Draw up 1 mL'],
    ['(2 mg/l mL)', '(2 mg/1 mL)'],
    ['(2 mg/ImL)', '(2 mg/1mL)'],
    ['O.4 mg under the tongue', '0.4 mg under the tongue'],
    ['up to 1OO mg', 'up to 100 mg'],
    ['Flush with 20 m1', 'Flush with 20 ml'],
    ['Oxygen at 4 I/min', 'Oxygen at 4 l/min'],
    ['Sp02 and EtC02', 'SpO2 and EtCO2'],
    ['Page 2o0f3', 'Page 2 of 3'],
    ['STEMl or Gl bleeding', 'STEMI or GI bleeding'],
  ])('%s', (seen, meant) => expect(repaired(seen)).toBe(meant));

  it.each([
    '5 mg IV or 10 mg IM',
    '5 mg IV or 10-20 mg IM',
    '2 mg IV or 10 to 15 drops',
    'Dextrose IV / 10%',
    'Give 10 IV',
    '5/10 IV',
    'May repeat IV, 10 times at most',
    'Class II mL markings',
    'IO mg',
    'NaCl and HCl',
    'Glucose under 60 mg/dl',
    '2 L/min',
  ])('leaves alone: %s', (line) => expect(repaired(line)).toBe(line));

  it('keeps one word for each word', () => {
    const word = fc.oneof(
      fc.constantFrom('IV', 'or', '10', '/', 'l', 'mL', 'I/min', '2of3', '1M', 'access', '(', '5', 'm1'),
      fc.stringMatching(/^[!-~]{1,6}$/),
    );
    fc.assert(
      fc.property(fc.array(word, { minLength: 1 }), (words) => repairWords(words).length === words.length),
      { numRuns: 2000 },
    );
  });

  it('never changes a well-formed dose', () => {
    const dose = fc.tuple(
      fc.integer({ min: 1, max: 9999 }),
      fc.constantFrom(1, 10, 100),
      fc.constantFrom('mg', 'mcg/kg', 'mL', 'J', 'g'),
    );
    fc.assert(
      fc.property(dose, fc.constantFrom('IV or', 'IM /', 'Give', 'max'), ([count, divisor, unit], lead) => {
        const line = `${lead} ${count / divisor} ${unit} IO`;
        expect(repaired(line)).toBe(line);
        expect(isMalformed(String(count / divisor), unit)).toBe(false);
      }),
      { numRuns: 1000, examples: [[[10, 1, 'mg'], 'IV or']] },
    );
  });
});

describe('doubt', () => {
  it.each([
    ['05', 'mg'],
    ['S', 'mg'],
    ['2,5', 'mg'],
    ['S00mL', ''],
    ['50', 'meg'],
    ['1.O', ''],
    ['2', '90'],
  ])('falls on "%s %s" however sure Tesseract is', (word, after) =>
    expect(isMalformed(word, after)).toBe(true),
  );

  it('can fall on figures, signs and units, and on nothing else', () => {
    expect([isFigureOrUnit('0.3'), isFigureOrUnit('<'), isFigureOrUnit('mcg', '50')]).toEqual([
      true,
      true,
      true,
    ]);
    expect([isFigureOrUnit('airway', '2'), isFigureOrUnit('SpO2')]).toEqual([false, false]);
  });
});

it('mends a spelling only when the dictionary settles it', () => {
  const isWord = (word: string) => ['transport', 'time', 'fever', 'pyrexia'].includes(word.toLowerCase());
  expect(repairSpelling('fransport fime fo fever pvrexia famotidine', isWord)).toBe(
    'transport time to fever pyrexia famotidine',
  );
});
