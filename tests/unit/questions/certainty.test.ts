import { describe, expect, test } from 'vitest';

import { findFacts } from '@/domain/facts/findFacts';
import { readSection } from '@/domain/facts/readSection';
import { ceilingOf } from '@/domain/facts/sums';
import { writeQuestions } from '@/domain/writing/writeQuestions';
import { writeScenario } from '@/domain/writing/writeScenario';
import { sectionOf, under } from '@/tests/support/sectionOf';

import { answerOf } from './support';

type Lines = Parameters<typeof sectionOf>[1];
const child = (...lines: Lines) => under({ population: 'pediatric' }, ...lines);
const factsIn = (title: string, ...lines: Lines) => findFacts(sectionOf(title, lines));
const answersIn = (title: string, ...lines: Lines) => factsIn(title, ...lines).map(({ answer }) => answer);
const stemsIn = (title: string, ...lines: Lines) =>
  writeQuestions(sectionOf(title, lines)).map(({ stem }) => stem);

describe('a figure is asked only where it can be read in one way', () => {
  test.each<[string, string, string, Lines, Lines]>([
    [
      'a sedative with no reason',
      'Tachycardia',
      '3 mg',
      ['Midazolam 3 mg IV'],
      ['Midazolam 3 mg IV before cardioversion'],
    ],
    [
      'an antiarrhythmic with no rhythm',
      'Tachycardia',
      '80 mg',
      ['Lidocaine 80 mg IV'],
      ['For a wide rhythm, lidocaine 80 mg IV'],
    ],
    [
      'a fallback in brackets',
      'Collapse',
      '2 mg',
      ['Dextrose 20 g IV if glucose is low. (Glucagon 2 mg IM if there is no vein)'],
      ['Glucagon 2 mg IM if there is no vein'],
    ],
    [
      'an alternative with no case',
      'Scalds',
      '4 mg',
      ['For pain, fentanyl 40 mcg IV', 'OR morphine 4 mg IV'],
      ['Morphine 4 mg IV'],
    ],
    [
      'a condition in a later sentence',
      'Collapse',
      '3 mcg/min',
      ['Epinephrine 3 mcg/min IV. Titrate upward, if the pacer fails.'],
      ['Epinephrine 3 mcg/min IV.'],
    ],
    [
      'one bolus for every child',
      'Collapse',
      '300 mL',
      child('Normal saline 300 mL IV'),
      ['Normal saline 300 mL IV'],
    ],
    [
      'an energy with an equivalent',
      'Collapse',
      '300 J',
      ['Defibrillate 300 J or biphasic equivalent'],
      ['Defibrillate 300 J'],
    ],
    [
      'a maximum for one dose or all',
      'Vomiting',
      '6 mg',
      child('Ondansetron 0.2 mg/kg IV, may repeat (max 6 mg)'),
      child('Ondansetron 0.2 mg/kg IV (max 6 mg), may repeat'),
    ],
    [
      'a case nested under its sibling',
      'Palpitations',
      '3 g',
      ['Sinus tachycardia', '  Atrial flutter: give magnesium sulfate 3 g IV'],
      ['Atrial flutter: give magnesium sulfate 3 g IV'],
    ],
    [
      'an age that only names a group',
      'Head Injury',
      '15 years',
      ['Adults (> 15 years) ventilate slowly by mask.'],
      ['Apply the large collar to anyone > 15 years.'],
    ],
    [
      'a blank that the line fills',
      'Head Injury',
      '30–40 mmHg',
      ['Keep the EtCO2 reading 30-40 mmHg (aim at 35 mmHg)'],
      ['Keep the EtCO2 reading 30-40 mmHg while bagging'],
    ],
  ])('%s', (_, title, answer, doubtful, plain) => {
    expect(answersIn(title, ...doubtful)).not.toContain(answer);
    expect(answersIn(title, ...plain)).toContain(answer);
  });
});

test.each<[Lines]>([
  [['Amiodarone 280 mg IV', 'If the rhythm persists, give amiodarone 140 mg IV']],
  [['Amiodarone 280 mg IV', 'If it goes on, repeat once', '  Amiodarone 140 mg IV']],
])('a dose that follows another is the repeat: %j', (lines) => {
  const stems = stemsIn('Ventricular Fibrillation', ...lines).filter((stem) => /dose of/.test(stem));
  expect(stems.map((stem) => /initial|repeat/.exec(stem)?.[0])).toEqual(['initial', 'repeat']);
});

test.each([
  ['Morphine 0.2 mg/kg IV, max 6 mg. Repeat as needed.', 'single'],
  ['Morphine 0.2 mg/kg IV. Maximum for any IV dose is 6 mg.', 'single'],
  ['Normal saline 400 mL IV, max 25 mL/kg', 'total'],
])('the maximum in "%s" is %s', (line, extent) => {
  expect(factsIn('Collapse', line).find(({ kind }) => kind === 'max')?.extent).toBe(extent);
});

test('a maximum that names no drug caps every sum before it', () => {
  const section = readSection(
    sectionOf('Scalds', [
      'Ketamine 0.6 mg/kg IN',
      'Ondansetron 6 mg IV',
      'Cool the skin.',
      'Cover it.',
      'The maximum by either route is 25 mg.',
    ]),
  );
  expect(ceilingOf(section.facts[0]!, section)).toBe(25);
});

test.each<[Lines, string]>([
  [
    ['Sodium bicarbonate 2 mEq/kg IV (max 80 mEq) for a wide QRS with hypotension'],
    'for a wide QRS with hypotension',
  ],
  [
    ['Dopamine 8 mcg/kg/min IV for hypotension (not caused by nitrates)'],
    'for hypotension (not caused by nitrates)',
  ],
  [
    child('Use the colour tape for all doses. If unavailable, read on.', 'Morphine 0.2 mg/kg IV'),
    'if the colour tape is not available',
  ],
])('%j keeps its condition', (lines, condition) => {
  expect(factsIn('Collapse', ...lines).find(({ kind }) => kind === 'dose')?.scope.conditions).toEqual([
    condition,
  ]);
});

test.each([
  ['Dosing: HEART FAILURE/SHOCK', ['Pulmonary edema']],
  ['Dosing: CARDIAC ARREST', ['CARDIAC ARREST', 'Pulmonary edema']],
])('an indication line stands in for the protocol named in "%s"', (heading, conditions) => {
  const lines = under({ headings: [heading] }, 'Indication: Pulmonary edema', 'Furosemide 30 mg IV');
  expect(findFacts(sectionOf('Furosemide', lines, 'Medication'))[0]?.scope.conditions).toEqual(conditions);
});

test('a line with a blank says that it needs a base order', () => {
  const lines = under(
    { headings: ['Base Order Required'] },
    'If SBP < 70 mmHg, begin dopamine by pump.',
    'Give oxygen by mask if SpO2 < 91%.',
  );
  expect(stemsIn('Exposure', ...lines)).toEqual([expect.stringMatching(/once you have a base order/i)]);
});

test('which drug is asked once, with an indication, against drugs that it is mixed up with', () => {
  const asked = (...lines: Lines) =>
    writeQuestions(sectionOf('Poisoning', lines)).filter(({ stem }) => /which of these drugs/i.test(stem));
  expect(asked('If over 30 kg, give atropine 3 mg IV')).toEqual([]);
  const [item, ...more] = asked(
    'For opioid overdose, give naloxone 3 mg IN',
    'For narcotic exposure, give naloxone 1 mg IM',
  );
  expect([answerOf(item!), more]).toEqual(['Naloxone', []]);
  expect(
    item!.options.filter((option) => /flumazenil|nal|physostigmine|pralidoxime|acetylcysteine/i.test(option)),
  ).toHaveLength(4);
});

test('a capped sum offers the uncapped one as a wrong option', () => {
  const sums = Array.from({ length: 20 }, (_, n) =>
    writeQuestions(
      sectionOf(`Ailment ${n}`, under({ population: 'adult' }, 'Diphenhydramine 1 mg/kg IV, max 40 mg')),
    ),
  )
    .flat()
    .filter(({ computed }) => computed);
  expect(sums.length).toBeGreaterThan(0);
  for (const item of sums) {
    expect(answerOf(item)).toBe('40 mg');
    expect(item.options).toContain(`${item.computed!.weightKg} mg`);
  }
});

test('an interval that every band shares is asked once', () => {
  const lines = [2, 4].map(
    (mg, n) => `If SBP ${'<>'[n]} 140, give morphine ${mg} mg IV. Repeat every 7 minutes.`,
  );
  expect(answersIn('Angina', ...lines).filter((answer) => answer === '7 minutes')).toHaveLength(1);
});

test('a plain order outranks one with a tangled case', () => {
  const rank = (line: Lines[number]) => factsIn('Scalds', line)[0]!.importance;
  expect(rank('Morphine 4 mg IV')).toBeGreaterThan(
    rank({ text: 'Morphine 4 mg IV', headings: ['Second tier'] }),
  );
});

test('a drug that is infused anywhere in the section never has the vein as a wrong route', () => {
  const items = writeQuestions(sectionOf('Scalds', ['Ketamine 12 mg infused slowly', 'Ketamine 30 mg IN']));
  const route = items.find(({ stem }) => /route/.test(stem));
  expect(route && answerOf(route)).toBe('Intranasal');
  expect(route!.options).not.toContain('Intravenous');
});

test('a scenario about a life threat is not built on a drug for comfort', () => {
  const lines = ['Acetaminophen 700 mg PO. Repeat in 50 minutes.'];
  expect(writeScenario(sectionOf('Fever', lines))).not.toBeNull();
  expect(writeScenario(sectionOf('Sepsis', lines))).toBeNull();
});
