import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { PageLayout } from '@/domain/layout/pageLayout';
import { findSections } from '@/domain/sections/findSections';

import { bullet, footer, header, outline, prose, subhead, title, typeset, type Typed } from './pages';

const AGENCY = header('Heron County EMS Agency');
const protocol = (name: string): Typed[] => [AGENCY, title(name), ...prose()];
const rest: Typed[] = [AGENCY, ...prose()];

describe('where sections begin', () => {
  it('follows a title that only the first page of each protocol prints', () => {
    const pages = typeset(protocol('Snakebite'), rest, protocol('Drowning'), protocol('Frostbite'), rest);
    expect(outline(pages)).toEqual(['1-2 Snakebite', '3-3 Drowning', '4-5 Frostbite']);
  });

  it('reads a title in a running header, set no larger than the agency and chapter above it', () => {
    const page = (name: string) => [
      AGENCY,
      header('Section 4: Environment'),
      { ...header(name), top: 85 },
      ...prose(),
    ];
    const names = [
      'Snakebite',
      'Snakebite',
      'Drowning',
      'Frostbite',
      'Frostbite',
      'Frostbite',
      'Lightning',
      'Altitude',
      'Altitude',
      'Diving',
    ];
    expect(outline(typeset(...names.map(page)))).toEqual([
      '1-2 Snakebite',
      '3-3 Drowning',
      '4-6 Frostbite',
      '7-7 Lightning',
      '8-9 Altitude',
      '10-10 Diving',
    ]);
  });

  it('keeps a page that is counted, or marked as continued, with its protocol', () => {
    const pages = typeset(
      [...protocol('Snakebite'), footer('Page 1 of 2')],
      [...protocol('Local Species'), footer('Page 2 of 2')],
      protocol('Drowning'),
      protocol('Drowning (continued)'),
    );
    expect(outline(pages)).toEqual(['1-2 Snakebite', '3-4 Drowning']);
  });

  it('does not split one protocol at its subheadings', () => {
    const pages = typeset(
      [title('Snakebite', 22), ...prose(), subhead('Pit Vipers', 14), ...prose()],
      [subhead('Coral Snakes', 14), ...prose(), subhead('Exotic Pets', 14), ...prose()],
      [subhead('Special Considerations', 14), ...prose()],
    );
    expect(outline(pages)).toEqual(['1-3 Snakebite']);
  });

  it('joins a title that wraps', () => {
    const wrapped = [AGENCY, title('Transfer of Patients Between'), title('Hospitals by Air'), ...prose()];
    expect(outline(typeset(wrapped, protocol('Drowning')))[0]).toBe(
      '1-1 Transfer of Patients Between Hospitals by Air',
    );
  });

  it('lets sections that run on share a page', () => {
    const part = (name: string, lines: number) => [title(name, 15), subhead('Assessment'), ...prose(lines)];
    const pages = typeset(
      [...part('Snakebite', 12), ...part('Drowning', 8)],
      [...prose(14), ...part('Frostbite', 8)],
      [...part('Lightning', 10), ...part('Altitude', 6)],
      [{ text: 'Bring the patient down the mountain.' }, ...part('Diving', 12)],
    );
    expect(outline(pages)).toEqual([
      '1-1 Snakebite',
      '1-2 Drowning',
      '2-2 Frostbite',
      '3-3 Lightning',
      '3-4 Altitude',
      '4-4 Diving',
    ]);
  });

  it('gives each drug of a formulary a section, however small its name is set', () => {
    const drug = (name: string) => [subhead(name), { text: 'Class: see the package insert' }, ...prose(6)];
    const pages = typeset(...['Snakebite', 'Drowning', 'Frostbite', 'Lightning'].map(protocol), [
      AGENCY,
      ...drug('Adenosine'),
      ...drug('Albuterol'),
      ...drug('Aspirin'),
    ]);
    expect(outline(pages).slice(3)).toEqual([
      '4-4 Lightning',
      '5-5 Adenosine',
      '5-5 Albuterol',
      '5-5 Aspirin',
    ]);
  });

  it('trusts a bookmark for a title that is set like the text', () => {
    const pages = typeset([{ text: 'Snakebite' }, ...prose()], prose(), [{ text: 'Drowning' }, ...prose()]);
    pages[0]!.bookmarks = [{ title: '4.1 Snakebite.pdf', depth: 0, order: 0, top: null }];
    pages[2]!.bookmarks = [{ title: '4.2 DROWNING 3.1.24', depth: 0, order: 1, top: null }];
    expect(outline(pages)).toEqual(['1-2 Snakebite', '3-3 Drowning']);
  });

  it('takes a title that is a picture from the contents, whose page numbers are offset', () => {
    const names = ['Snakebite', 'Drowning', 'Frostbite', 'Lightning'];
    const contents = [
      title('Contents'),
      ...names.map((name, index) => ({ text: `${name} ........ ${index + 1}` })),
    ];
    const pages = typeset(contents, protocol('Snakebite'), protocol('Drowning'), rest, protocol('Lightning'));
    expect(outline(pages)).toEqual(['2-2 Snakebite', '3-3 Drowning', '4-4 Frostbite', '5-5 Lightning']);
  });

  it('prefers the subject of a form to the heads of its table', () => {
    const heads = ['DRUG NAME', 'VOLUME', 'STRENGTH'].map((text, column) => ({
      ...title(text, 13),
      top: 120,
      left: 60 + column * 170,
    }));
    const subject = [
      { text: 'SUBJECT:', bold: true as const },
      { text: 'Weight Chart', beside: true as const, left: 130 },
    ];
    expect(outline(typeset([...subject, ...heads, ...prose()]))).toEqual(['1-1 Weight Chart']);
  });

  it('divides a file with no structure into short runs of pages', () => {
    expect(outline(typeset(...Array.from({ length: 9 }, () => prose())))).toEqual([
      '1-4 Pages 1–4',
      '5-8 Pages 5–8',
      '9-9 Page 9',
    ]);
  });
});

describe('what is left out', () => {
  const names = ['Snakebite', 'Drowning', 'Frostbite', 'Lightning'];

  it('leaves out the cover, a letter, the contents, dividers, blanks and the revision log', () => {
    const pages = typeset(
      [{ ...title('Field Protocols', 32), top: 300 }],
      [title('To Our Crews'), ...prose()],
      [
        title('Table of Contents'),
        ...names.flatMap((text, index): Typed[] => [{ text }, { text: `${index + 1}`, beside: true }]),
      ],
      [{ ...title('Environment', 30), top: 340 }],
      protocol('Snakebite'),
      [AGENCY, { text: 'This page intentionally left blank', top: 380 }],
      protocol('Drowning'),
      protocol('Frostbite'),
      protocol('Lightning'),
      protocol('Revision History'),
      rest,
    );
    expect(outline(pages)).toEqual(['5-5 Snakebite', '7-7 Drowning', '8-8 Frostbite', '9-9 Lightning']);
  });

  it('knows contents with no heading and no page numbers by the titles that they list', () => {
    const pages = typeset(
      names.map((text) => ({ text })),
      ...names.map(protocol),
    );
    expect(outline(pages)[0]).toBe('2-2 Snakebite');
  });

  it('keeps a scoring table with dotted leaders', () => {
    const scores = ['Obeys', 'Localizes', 'Withdraws', 'Flexes', 'Extends', 'None'].map((name, index) => ({
      text: `${name} ........ ${6 - index}`,
    }));
    expect(outline(typeset(protocol('Head Injury'), scores, protocol('Burns')))).toEqual([
      '1-2 Head Injury',
      '3-3 Burns',
    ]);
  });

  it('keeps a sparse first page that gives a dose, and a protocol that lists the contents of a kit', () => {
    const pages = typeset(
      [title('Snakebite', 30), { ...title('Stay calm', 24), top: 300 }, bullet('Give fentanyl 50 mcg IV.')],
      protocol('Drowning'),
      protocol('Airway Bag Contents'),
      protocol('Frostbite'),
    );
    expect(outline(pages)).toEqual([
      '1-1 Snakebite',
      '2-2 Drowning',
      '3-3 Airway Bag Contents',
      '4-4 Frostbite',
    ]);
  });
});

describe('adults and children', () => {
  const under = (chapter: string, name: string) => [header(chapter), title(name), ...prose()];

  it('tells apart neighbours of one title by the chapter above them', () => {
    const stretches = findSections(
      typeset(
        under('Adult Protocols', 'Drowning'),
        under('Adult Protocols', 'Burns'),
        under('Pediatric Protocols', 'Burns'),
      ),
    );
    expect(stretches.map(({ section, population }) => [section?.title, population])).toEqual([
      ['Drowning', 'adult'],
      ['Burns (Adult)', 'adult'],
      ['Burns (Pediatric)', 'pediatric'],
    ]);
  });

  it('takes no population from a title that names both, or from a column head', () => {
    const stretches = findSections(
      typeset(under('Pediatric Protocols', 'Adult and Pediatric Triage'), [
        title('Burns'),
        subhead('Adult'),
        ...prose(),
      ]),
    );
    expect(stretches.map(({ population }) => population)).toEqual(['any', 'any']);
  });

  it('tells apart other twins by their pages', () => {
    expect(outline(typeset(protocol('Burns'), protocol('Drowning'), protocol('Burns')))).toEqual([
      '1-1 Burns (p. 1)',
      '2-2 Drowning',
      '3-3 Burns (p. 3)',
    ]);
  });
});

it('divides any pages in order, from the first line', () => {
  const line = fc.oneof(
    fc.constantFrom(
      ...prose(1),
      AGENCY,
      footer('Page 1 of 2'),
      footer('Page 2 of 2'),
      title('Contents'),
      subhead('Indications'),
    ),
    fc
      .constantFrom('Burns', 'Aspirin', 'Atropine', 'Morphine', 'Pediatric Stroke')
      .map((name) => title(name)),
    fc.record({
      text: fc.string({ minLength: 1 }),
      size: fc.integer({ min: 4, max: 40 }),
      top: fc.integer({ min: 0, max: 780 }),
    }),
  );
  fc.assert(
    fc.property(fc.array(fc.array(line, { maxLength: 12 }), { minLength: 1, maxLength: 12 }), (pages) => {
      const stretches = findSections(typeset(...pages));
      const places = stretches.map(({ page, line: at }) => page * 100 + at);
      expect(places[0]).toBe(100);
      expect(places).toEqual([...new Set(places)].sort((a, b) => a - b));
      for (const { section } of stretches) {
        if (!section) continue;
        expect(section.title.trim()).not.toBe('');
        expect(section.endPage).toBeGreaterThanOrEqual(section.startPage);
        expect(section.endPage).toBeLessThanOrEqual(pages.length);
      }
    }),
  );
});

describe('titles that look alike', () => {
  it.each([
    ['Lidocaine 2%', 'Lidocaine 4%'],
    [
      'Heat Cramps, Heat Exhaustion and Exertional Collapse Care',
      'Pediatric Heat Cramps, Heat Exhaustion and Exertional Collapse Care',
    ],
  ])('keeps %j and %j apart', (one, other) => {
    expect(outline(typeset(protocol(one), protocol(other)))).toEqual([`1-1 ${one}`, `2-2 ${other}`]);
  });

  it('holds a protocol together by its number when a header misprints its title', () => {
    const numbered = (code: string, name: string) => [header(code), ...protocol(name)];
    const pages = typeset(
      numbered('Protocol 21', 'Crush Injury'),
      numbered('Protocol 21', 'Crush Injury Syndrome'),
      numbered('Protocol 22', 'Burns'),
    );
    expect(outline(pages)).toEqual(['1-2 Crush Injury', '3-3 Burns']);
  });
});

describe('chapters', () => {
  const populations = (layouts: PageLayout[]) =>
    findSections(layouts).flatMap(({ section, population }) =>
      section ? `${section.title}: ${population}` : [],
    );
  const divider = (name: string) => [{ ...title(name, 30), top: 340 }];

  it('passes the population of a divider on to the protocols after it', () => {
    const pages = typeset(
      protocol('Drowning'),
      divider('Adult Protocols'),
      protocol('Burns'),
      protocol('Stroke'),
      divider('Pediatric Protocols'),
      protocol('Croup'),
    );

    expect(populations(pages)).toEqual([
      'Drowning: any',
      'Burns: adult',
      'Stroke: adult',
      'Croup (Pediatric): pediatric',
    ]);
  });

  it('does not take the caption of a picture for a divider', () => {
    const pages = typeset(
      protocol('Burns'),
      divider('Rule of Nines'),
      divider('Pediatric Airway'),
      protocol('Stroke'),
    );
    expect(populations(pages)).toEqual(['Burns: any', 'Stroke: any']);
  });

  it('follows the bookmarks that protocols are filed under, but not across a gap in them', () => {
    const pages = typeset(protocol('Croup'), protocol('Burns'), protocol('Stroke'));
    const mark = (name: string, depth: number, order: number) => ({ title: name, depth, order, top: null });
    pages[0]!.bookmarks = [mark('Pediatric', 0, 0), mark('Croup', 1, 1)];
    pages[1]!.bookmarks = [mark('Burns', 1, 2)];
    pages[2]!.bookmarks = [mark('Stroke', 1, 4)];
    expect(populations(pages)).toEqual([
      'Croup (Pediatric): pediatric',
      'Burns (Pediatric): pediatric',
      'Stroke: any',
    ]);
  });

  it('changes population where a chapter begins in the middle of a page', () => {
    const part = (name: string) => [title(name, 14), ...prose(7)];
    const pages = typeset(
      [title('Adult Protocols', 16), ...part('Burns'), ...part('Stroke'), ...part('Sepsis')],
      [...part('Syncope'), ...part('Shock'), title('Pediatric Protocols', 16), ...part('Croup')],
      [...part('Fever'), ...part('Drowning'), ...part('Nausea')],
    );
    expect(populations(pages).slice(3, 7)).toEqual([
      'Syncope: adult',
      'Shock: adult',
      'Croup (Pediatric): pediatric',
      'Fever (Pediatric): pediatric',
    ]);
  });

  it('keeps the population of a counted protocol whose pages each have a title', () => {
    const counted = (name: string, page: number) => [...protocol(name), footer(`Page ${page} of 4`)];
    const pages = typeset(
      protocol('Stroke'),
      [header('Pediatric Protocol'), ...counted('Arrhythmias', 1)],
      counted('Bradycardia', 2),
      counted('Tachycardia', 3),
      counted('Asystole', 4),
    );
    expect(populations(pages).slice(2)).toEqual(
      ['Bradycardia', 'Tachycardia', 'Asystole'].map((name) => `${name} (Pediatric): pediatric`),
    );
  });

  it('does not give a mother the population of her baby', () => {
    expect(populations(typeset(protocol('Childbirth and Newborn Care')))).toEqual([
      'Childbirth and Newborn Care: any',
    ]);
  });
});
