import { describe, expect, it } from 'vitest';

import { assembleProtocol } from '@/domain/reading/assemble';

import { bullet, header, outline, prose, subhead, title, typeset, type Typed } from './pages';

const AGENCY = header('Heron County EMS Agency');
const protocol = (name: string, ...lines: Typed[]): Typed[] => [AGENCY, title(name), ...lines, ...prose()];

function passagesOf(...pages: Typed[][]) {
  const { passages } = assembleProtocol(typeset(...pages));
  return (text: string) => passages.find((passage) => passage.text.includes(text))!;
}

describe('a title that comes back', () => {
  const opening = [subhead('First steps'), bullet('Check the pulse')];
  const before = [protocol('Cardiac Arrest', ...opening), protocol('Drowning', ...opening)];

  it('continues the open section, in doubt, on a page that does not open as a protocol does', () => {
    const pages = [
      ...before,
      protocol('Cardiac Arrest', subhead('Cold water'), bullet('Give epinephrine 2 mg')),
    ];
    expect(outline(typeset(...pages))).toEqual(['1-1 Cardiac Arrest', '2-3 Drowning']);
    expect(passagesOf(...pages)('2 mg').doubts).toEqual(['flow']);
  });

  it('begins a section on a page that does', () => {
    expect(outline(typeset(...before, protocol('Cardiac Arrest', ...opening)))).toHaveLength(3);
  });
});

describe('adults', () => {
  it('marks a protocol that has a twin for children, and no other', () => {
    const find = passagesOf(
      protocol('Seizures', bullet('Give midazolam 8 mg')),
      protocol('Burns', bullet('Give fentanyl 40 mcg')),
      protocol('Pediatric Seizure', bullet('Give midazolam 0.3 mg/kg')),
    );
    expect(['8 mg', '40 mcg', '0.3 mg/kg'].map((dose) => find(dose).population)).toEqual([
      'adult',
      'any',
      'pediatric',
    ]);
    expect(find('8 mg').headings).toEqual([]);
  });

  it('follows the chapters of the contents', () => {
    const names = ['Chest Pain', 'Stroke', 'Sepsis', 'Croup', 'Fever', 'Burns', 'Drowning'];
    const entries = names.map((name, at) => ({ text: `${name} ............ ${at + 2}` }));
    const contents = [
      title('Table of Contents'),
      subhead('Adult Protocols'),
      ...entries.slice(0, 3),
      subhead('Pediatric Protocols'),
      ...entries.slice(3, 5),
      subhead('Environment'),
      ...entries.slice(5),
    ];
    const find = passagesOf(
      contents,
      ...names.map((name, at) => protocol(name, bullet(`Give saline ${at + 1}00 mL`))),
    );
    expect([100, 300, 400, 500, 600].map((dose) => find(`${dose} mL`).population)).toEqual([
      'adult',
      'adult',
      'pediatric',
      'pediatric',
      'any',
    ]);
  });
});

describe('an order on a page that names no level', () => {
  const levelled = (name: string) =>
    protocol(name, subhead('BLS'), bullet('Naloxone 3 mg IN'), subhead('ALS'), bullet('Midazolam 4 mg IV'));
  const find = passagesOf(
    levelled('Seizures'),
    levelled('Agitation'),
    protocol('Slow Pulse', bullet('Midazolam 2 mg IV'), bullet('Naloxone 1 mg IN')),
  );

  it('takes the advanced level that its drug has everywhere else, in doubt', () => {
    expect(find('Midazolam 2 mg')).toMatchObject({ level: 'ALS', doubts: ['level'] });
  });

  it('stays open to all where a basic level may give the drug', () => {
    expect(find('Naloxone 1 mg')).toMatchObject({ level: null, doubts: [] });
  });
});

it('gives an injection into a vein the level that such orders have elsewhere', () => {
  const find = passagesOf(
    protocol('Seizures', subhead('ALS'), bullet('Midazolam 4 mg IV'), bullet('Dextrose 12 g IV')),
    protocol('Shock', bullet('Drip at 6 mcg/kg/min')),
  );
  expect(find('Drip')).toMatchObject({ level: 'ALS', doubts: ['level'] });
});

it('does not take a subheading that is often at the foot of a page for a chapter', () => {
  const drug = (name: string, dose: number) => [
    ...protocol(name, bullet(`Use in case ${dose}`)),
    { ...subhead('Pediatric dosing'), top: 700 },
    bullet(`${dose} mg/kg`),
  ];
  const find = passagesOf(drug('Dextrose', 1), drug('Ketamine', 2), drug('Naloxone', 3));
  expect(find('case 2').population).toBe('any');
});
