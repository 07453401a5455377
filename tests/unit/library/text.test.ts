import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  fromFirstMark,
  markDifferences,
  markWords,
  searchWords,
  type TextRun,
} from '@/domain/library/marking';
import { fittedName, nameFromFile } from '@/domain/library/names';
import { pageRanges } from '@/domain/library/pageRanges';
import { layOutForReading } from '@/domain/library/readingView';
import { searchPassages } from '@/repositories/passages';
import { openTestDatabase } from '@/tests/support/database';
import { assembledFrom, seedProtocol, type SeedSection } from '@/tests/support/library';

const joined = (runs: TextRun[]) => runs.map((run) => run.text).join('');
const marked = (runs: TextRun[]) => runs.filter((run) => run.marked).map((run) => run.text.trim());

describe('names', () => {
  it('always fit, whatever the file was called', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 250, size: 'max' }), (fileName) => {
        const name = nameFromFile(fileName);
        expect(name).toMatch(/^[^\0\n]{1,80}$/);
        expect(() => encodeURIComponent(name)).not.toThrow();
      }),
    );
  });

  it('are null when blank', () => expect(fittedName(' \n')).toBeNull());
});

describe('marking', () => {
  it('never alters the text, and takes a query as plain words', () => {
    fc.assert(
      fc.property(fc.string(), fc.string(), (text, query) => {
        expect(joined(markWords(text, searchWords(query)))).toBe(text);
      }),
    );
    expect(marked(markWords('0x5 or 0.5 MG (IV)', ['0.5', 'mg', '(iv']))).toEqual(['0.5', 'MG', '(IV']);
  });

  it('brings a late match into view', () => {
    const runs = fromFirstMark(markWords(`${'word '.repeat(60)}ketamine`, ['ketamine']));
    expect(joined(runs)).toMatch(/^….{40,60}ketamine$/);
  });

  it('shows what differs, even when the same words only change places', () => {
    expect(marked(markDifferences('Give 10 mg IM once', 'Give 5 mg IM'))).toEqual(['10', 'once']);
    expect(marked(markDifferences('2 mg IV or 4 mg IM', '4 mg IV or 2 mg IM'))).toEqual(['2', '4']);
  });

  it('leaves the same words unmarked on both sides', () => {
    const text = fc.array(fc.constantFrom('a', 'b', 'c')).map((words) => words.join(' '));
    const unmarked = (a: string, b: string) =>
      markDifferences(a, b).filter((run) => !run.marked && run.text.trim()).length;
    fc.assert(fc.property(text, text, (a, b) => unmarked(a, b) === unmarked(b, a)));
  });
});

it('joins pages into ranges', () => {
  expect(pageRanges([1, 2, 3, 7, 9, 10])).toEqual([
    [1, 3],
    [7, 7],
    [9, 10],
  ]);
});

const ALLERGY: SeedSection = {
  title: 'Allergy',
  passages: [
    { text: 'Adult', isHeading: true },
    { text: 'Epinephrine 0.5 mg IM', headings: ['Adult'], population: 'adult' },
    { text: 'Repeat once', headings: ['Adult'], population: 'adult', parent: 1, conditions: ['once'] },
    { text: 'Epinephrine 0.15 mg IM', population: 'pediatric', level: 'EMT', doubts: ['number'] },
    { text: 'Keep saturation at 94%' },
  ],
};

it('never lets a line be read under another column’s heading', () => {
  const [page] = layOutForReading(assembledFrom([ALLERGY]).passages);
  expect(
    page!.lines.map(({ scope, text, depth, warning }) => [scope, text, depth, warning !== null]),
  ).toEqual([
    ['Adult', 'Epinephrine 0.5 mg IM', 0, false],
    [null, 'Repeat once', 1, false],
    ['Pediatric › EMT', 'Epinephrine 0.15 mg IM', 0, true],
    ['General', 'Keep saturation at 94%', 0, false],
  ]);
});

it('searches text together with its headings and title, in one protocol', async () => {
  const db = await openTestDatabase();
  const { protocol } = await seedProtocol(db, { sections: [ALLERGY] });
  await seedProtocol(db, { sections: [ALLERGY] });
  const found = async (query: string) =>
    (await searchPassages(db, protocol.id, searchWords(query), 10)).map((hit) => hit.ordinal);
  expect(await found('EPINEPH')).toEqual([1, 3]);
  expect(await found('pediatric epinephrine')).toEqual([3]);
  expect(await found('allergy repeat')).toEqual([2]);
  expect(await searchPassages(db, protocol.id, ['repeat'], 1)).toMatchObject([
    { sectionTitle: 'Allergy', parentText: 'Epinephrine 0.5 mg IM' },
  ]);
  expect(await found('%')).toEqual([4]);
  expect(await found(`' OR 1=1 --`)).toEqual([]);
});
