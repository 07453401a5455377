import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { checkQuestion } from '@/domain/checks/checkQuestion';
import { carryQuestions } from '@/domain/editions/carryOver';
import { contextOf, type EditionSection } from '@/domain/editions/edition';
import { findChanges, gravestFirst } from '@/domain/editions/findChanges';
import { matchSections } from '@/domain/editions/matchSections';
import type { Question } from '@/domain/generation/question';
import { writeQuestions } from '@/domain/writing/writeQuestions';
import { assembledFrom, type SeedSection } from '@/tests/support/library';

type Line = NonNullable<SeedSection['passages']>[number];

function edition(protocolId: string, sections: SeedSection[]): EditionSection[] {
  const assembled = assembledFrom(sections);
  return assembled.sections.map((section, index) => ({
    ...section,
    id: `${protocolId}${index}`,
    protocolId,
    extractedTitle: section.title,
    excluded: false,
    passages: assembled.passages.filter((passage) => passage.sectionIndex === index),
  }));
}

const adult = { headings: ['Adult'], population: 'adult' as const };
const DOSE = { text: 'Midazolam 5 mg IM', ...adult };
const OTHER = { text: 'Give dextrose 25 g IV', ...adult };

/** The questions on the midazolam line that outlive the edit, which also moves the section one page on. */
function carriedTo(passages: Line[], title = 'Seizure') {
  const [before] = edition('old', [{ title: 'Seizure', passages: [DOSE, OTHER] }]);
  const [, after] = edition('new', [{ title: 'Foreword' }, { title, passages }]);
  const context = contextOf(before!);
  const questions = writeQuestions(context)
    .map((item) => checkQuestion(item, context))
    .flatMap((check) =>
      check.ok && check.question.passageOrdinal === 0 ? [check.question as Question] : [],
    );
  expect(questions).not.toEqual([]);
  return carryQuestions(questions, { before: before!, after: after! });
}

describe('a question', () => {
  it('moves to its new page when only other lines changed', () => {
    const [carried] = carriedTo([{ ...OTHER, text: 'Give dextrose 10 g IV' }, DOSE]);
    expect(carried).toMatchObject({ sourcePage: 2, passageOrdinal: 1, sectionId: 'new1', protocolId: 'new' });
  });

  it.each<[string, Line[]]>([
    ['its dose changes', [{ ...DOSE, text: 'Midazolam 10 mg IM' }, OTHER]],
    ['its quote survives inside a longer rule', [{ ...DOSE, text: 'Midazolam 5 mg IM if over 65' }, OTHER]],
    [
      'it moves to the pediatric column',
      [{ ...DOSE, headings: ['Pediatric'], population: 'pediatric' }, OTHER],
    ],
    ['it becomes a paramedic’s', [{ ...DOSE, level: 'Paramedic' }, OTHER]],
    ['it needs a base order', [{ ...DOSE, conditions: ['Base order only'] }, OTHER]],
    ['it gains a child bullet', [DOSE, { text: 'Halve it in the frail', parent: 0, ...adult }, OTHER]],
    ['it gains a parent bullet', [{ text: 'If pregnant:', ...adult }, { ...DOSE, parent: 0 }, OTHER]],
    ['its figure is now in doubt', [{ ...DOSE, doubts: ['number'] }, OTHER]],
  ])('is retired when %s', (_, passages) => expect(carriedTo(passages)).toEqual([]));

  it('on the dose is retired when a rival dose appears beside it', () => {
    const onDose = (passages: Line[]) =>
      carriedTo(passages).filter((q) => `${q.stem} ${q.options}`.includes('5 mg'));
    expect(onDose([DOSE, OTHER])).not.toEqual([]);
    expect(onDose([DOSE, { ...DOSE, text: 'Midazolam 10 mg IM' }, OTHER])).toEqual([]);
  });

  it('is retired when its section is about something else', () => {
    expect(carriedTo([DOSE, OTHER], 'Agitation')).toEqual([]);
  });
});

describe('the changes', () => {
  const changesOf = (before: SeedSection[], after: SeedSection[]) => {
    const [a, b] = [edition('old', before), edition('new', after)];
    return findChanges(a, b, matchSections(a, b));
  };

  it('tell same-titled sections apart by their text, and follow a renamed one', () => {
    const grown = { title: 'Seizure', passages: ['Protect the head', 'Midazolam 10 mg IM'] };
    const child = { title: 'Seizure', passages: ['Use a length tape', 'Midazolam 0.2 mg/kg IM'] };
    const burns = { title: 'Burns', passages: ['Cool the burn', 'Remove rings'] };
    expect(changesOf([grown, child, burns], [child, grown, { ...burns, title: 'Thermal Injury' }])).toEqual(
      [],
    );
  });

  it('pair a line with its rewording, and put a changed figure first', () => {
    const changes = changesOf(
      [{ title: 'Seizure', passages: ['Protect the head and neck', 'Call ahead', DOSE] }],
      [
        {
          title: 'Seizure',
          passages: ['Protect the head and spine', { ...DOSE, text: 'Midazolam 10 mg IM' }],
        },
      ],
    );
    expect(gravestFirst(changes).map(({ kind, oldText, newText }) => [kind, oldText, newText])).toEqual([
      ['changed', 'Midazolam 5 mg IM', 'Midazolam 10 mg IM'],
      ['removed', 'Call ahead', null],
      ['changed', 'Protect the head and neck', 'Protect the head and spine'],
    ]);
  });

  it('account for every line: old, less what went, plus what came, is new', () => {
    const line = fc.array(fc.constantFrom('give', 'oxygen', '5', 'mg', 'if'), { minLength: 1, maxLength: 4 });
    const lines = fc.array(
      line.map((words) => words.join(' ')),
      { maxLength: 8 },
    );
    fc.assert(
      fc.property(lines, lines, (before, after) => {
        const changes = changesOf([{ title: 'A', passages: before }], [{ title: 'A', passages: after }]);
        const came = changes.flatMap((change) => change.newText ?? []);
        const went = changes.flatMap((change) => change.oldText ?? []);
        expect([...before, ...came].sort()).toEqual([...after, ...went].sort());
      }),
    );
  });
});
