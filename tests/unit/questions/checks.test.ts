import fc from 'fast-check';
import { expect, test } from 'vitest';

import { checkQuestion } from '@/domain/checks/checkQuestion';
import { givesAway } from '@/domain/checks/givesAway';
import type { QuestionItem } from '@/domain/generation/contract';
import { choice } from '@/scripts/eval/plantedItem';
import { SECTIONS } from '@/scripts/eval/plantedSections';
import { sectionOf } from '@/tests/support/sectionOf';

import { verdict } from './support';

const section = SECTIONS.allergy;
const parts = {
  stem: 'How much IM epinephrine does an adult with anaphylaxis get?',
  quote: 'Epinephrine (1:1,000) 0.4 mg IM',
  answer: '0.4 mg',
  wrong: ['0.1 mg', '0.6 mg', '1 mg'],
};
const good = choice(parts);

test('a checked question says where it comes from and whom it is for', () => {
  expect(checkQuestion(good, section)).toMatchObject({
    ok: true,
    settled: true,
    question: { passageOrdinal: 0, level: 'ALS', population: 'adult', boxes: [section.passages[0]!.box] },
  });
});

test.each<[Partial<QuestionItem>, RegExp]>([
  [{ options: ['0.4 mg', '1 mg', '2 mg'] }, /malformed/],
  [{ correctIndex: 4 }, /malformed/],
  [{ sourceQuote: '4 mg IM\nMay repeat' }, /not on the cited page/],
  [{ options: ['0.4 mg', '0.1 mg', '1 mg', 'None of the above'] }, /catch-all/],
  [{ options: ['0.4 mg', '0.1 mg', '1 mg', '5 mL'] }, /alike in form/],
  [{ options: ['0.4 mg', '.1 mg', '1 mg', '2 mg'] }, /safely/],
  [{ options: ['0.4 mg', '0.1 mg', '1.0 mg', '2 mg'] }, /safely/],
  [{ options: ['0.4 mg given into the muscle of the thigh', '0.1 mg', '1 mg', '2 mg'] }, /length/],
  [{ stem: 'Which is NOT the dose of epinephrine for an adult with anaphylaxis?' }, /NOT/],
  [{ stem: `According to the text: ${parts.stem}` }, /stand alone/],
  [{ stem: parts.stem.replace('IM', 'IV') }, /route/],
  [{ stem: parts.stem.replace('epinephrine', 'epinephrine 1:10,000') }, /preparation/],
  [{ explanation: 'Give 0.4 mg, or 0.8 mg if it is severe.' }, /explanation/],
  [{ explanation: 'It constricts vessels and relaxes bronchial smooth muscle.' }, /explanation/],
])('refuses %j', (change, reason) => expect(verdict({ ...good, ...change }, section)).toMatch(reason));

test('a stem with a story of its own needs the blind pass', () => {
  const stem = `A hiker on dialysis collapses beside a beehive. ${parts.stem}`;
  expect(checkQuestion({ ...good, stem }, section)).toMatchObject({ ok: true, settled: false });
});

test('an answer in words that no fact covers needs the blind pass, and must be in the quote', () => {
  const quote = 'Rinse the stump with clean water and raise it on a pillow.';
  const stump = sectionOf('Amputation', [quote]);
  const item = {
    stem: 'What do you rinse the stump with after an amputation?',
    quote,
    wrong: ['Iodine wash', 'Peroxide', 'Alcohol'],
  };
  expect(checkQuestion(choice({ ...item, answer: 'Clean water' }), stump)).toMatchObject({
    ok: true,
    settled: false,
  });
  expect(verdict({ ...item, answer: 'Warm milk' }, stump)).toMatch(/does not give/);
});

test('two doses for one case make the question ambiguous', () => {
  const twice = sectionOf('Anaphylaxis', [parts.quote, 'Epinephrine (1:1,000) 0.5 mg IM']);
  expect(verdict(good, twice)).toMatch(/same case/);
});

test('the same line in two columns is cited for the patient of the stem', () => {
  const text = 'Albuterol 5 mg nebulized';
  const columns = sectionOf('Wheezing', [
    { text, population: 'adult' },
    { text, population: 'pediatric' },
  ]);
  const item = choice({
    stem: 'How much albuterol for a wheezing child?',
    quote: text,
    answer: '5 mg',
    wrong: parts.wrong,
  });
  expect(checkQuestion(item, columns)).toMatchObject({ question: { passageOrdinal: 1 } });
});

test('anything at all is judged without throwing', () => {
  const item = fc.oneof(
    fc.anything(),
    fc
      .record({ stem: fc.string(), sourceQuote: fc.constantFrom(parts.quote, '(((*+[ ]?\\\\') })
      .map((change) => ({ ...good, ...change })),
  );
  fc.assert(fc.property(item, (anything) => !checkQuestion(anything, section).ok));
});

test('a question gives away those whose answers its quote shows', () => {
  const interval = choice({
    stem: 'How often?',
    quote: `${parts.quote}\nMay repeat twice, every 10 minutes`,
    answer: '10 minutes',
    wrong: [],
  });
  const other = choice({
    stem: 'How much?',
    quote: 'Diphenhydramine 40 mg IV/IM',
    answer: '40 mg',
    wrong: [],
  });
  expect([givesAway(good, interval), givesAway(interval, good), givesAway(good, other)]).toEqual([
    true,
    true,
    false,
  ]);
});
