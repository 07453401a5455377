import { expect, it } from 'vitest';

import type { PageLayout } from '@/domain/layout/pageLayout';
import { findSections } from '@/domain/sections/findSections';
import { suggestIdentity } from '@/domain/sections/identity';

import { footer, header, prose, title, typeset } from './pages';

const identify = (layouts: PageLayout[]) => suggestIdentity(layouts, findSections(layouts));
const NAMES = ['Burns', 'Stroke', 'Sepsis', 'Croup'];

it('names a single protocol after its title', () => {
  expect(identify(typeset([header('COUNTY OF HERON EMS'), title('SNAKEBITE'), ...prose()]))).toEqual({
    suggestedName: 'Snakebite',
    suggestedAgency: 'County of Heron EMS',
  });
});

it('names a manual with no cover after its running header, not its disclaimer', () => {
  const page = (name: string) => [
    header('Field Care Guidelines'),
    title(name),
    ...prose(),
    footer('Printed protocols may be out of date'),
  ];
  expect(identify(typeset(...NAMES.map(page))).suggestedName).toBe('Field Care Guidelines');
});

it('suggests nothing where the document does not say', () => {
  const pages = typeset(
    ...NAMES.map((name) => [title(name), ...prose(), { text: 'Tell Arriving EMS crews what you saw.' }]),
  );
  pages[0]!.info = { title: 'Microsoft Word - protocols_v2.docx', author: 'Pat' };
  expect(identify(pages)).toEqual({ suggestedName: null, suggestedAgency: null });
});
