import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { PageLayout } from '@/domain/layout/pageLayout';
import { findSections } from '@/domain/sections/findSections';

import { AGENCY, protocol, footer, header, outline, prose, subhead, title, typeset } from './pages';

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
