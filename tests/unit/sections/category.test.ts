import { expect, it } from 'vitest';

import { categorise } from '@/domain/sections/category';

const section = (title: string, lines: string[] = [], labels: string[] = []) => ({
  title,
  lines,
  labels,
  chapters: [],
});

it.each([
  ['Treatment', 'Hypoglycemia', ['Give dextrose 10% 150 mL IV.']],
  ['Treatment', 'Aspirin Overdose', ['Consider charcoal.']],
  ['Medication', 'Ketamine (Ketalar)', []],
  ['Medication', 'Zolvacaine', ['Class: anesthetic', 'Action: numbs', 'Side effects', 'Onset: fast']],
  ['Medication', 'Pediatric Dosing Chart', ['Give 1 mg.']],
  ['Procedure', 'Surgical Cricothyrotomy', []],
  ['Procedure', 'Ring Cutter', ['Indications:', 'Equipment', 'Insert the guard under the ring.']],
  ['Policy', 'Lost Property', ['Purpose', 'Personnel shall hand it in.']],
])('files under %s: %s', (category, title, lines) => {
  expect(categorise([section(title, lines)])).toEqual([category]);
});

it('lets a label outweigh the title, unless every section has it', () => {
  const policy = (title: string) => section(title, ['Give oxygen.'], ['Policy 12']);
  expect(categorise([policy('Burn Care'), section('Stroke')])[0]).toBe('Policy');
  expect(categorise([policy('Burn Care'), policy('Stroke')])).toEqual(['Treatment', 'Treatment']);
});

it('learns nothing from a label that names several kinds', () => {
  expect(categorise([section('Stroke', [], ['Policies and Procedures']), section('Burns')])[0]).toBe(
    'Treatment',
  );
});

it('follows the neighbours where a section says nothing of itself', () => {
  expect(categorise(['Splinting', 'Stair Chair', 'Suctioning'].map((title) => section(title)))[1]).toBe(
    'Procedure',
  );
});
