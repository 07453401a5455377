import { describe, expect, it } from 'vitest';
import { BOLD, read, type Sheet } from './sheets';

const HALVES = [60, 306, 552];
const WHOLE = [60, 552];

function levelledColumns(sheet: Sheet) {
  let y = sheet.row(HALVES, 150, [['# Adults'], ['# Pediatrics (12 years and under)']]);
  y = sheet.row(HALVES, y, [['# BLS Care'], ['# BLS Care']], 0x66cc66);
  y = sheet.row(HALVES, y, [['• Give aspirin 243 mg to chew.'], ['• Keep the child calm.']]);
  y = sheet.row(HALVES, y, [['# ALS: Paramedic only'], ['# ALS: Paramedic only']], 0xffff00);
  return sheet.row(HALVES, y, [
    ['• Fentanyl 40 mcg IV, and then give a second', '  dose of 20 mcg over'],
    ['• Fentanyl 1 mcg/kg IN, not to exceed the', '  adult dose.', '  o Max 35 mcg'],
  ]);
}

describe('columns and bands', () => {
  it('files each cell under its column head and its level band', async () => {
    const { find, parentOf } = await read(levelledColumns);
    expect(find('aspirin')).toMatchObject({
      population: 'adult',
      level: 'BLS',
      headings: ['Adults', 'BLS Care'],
    });
    expect(find('1 mcg/kg')).toMatchObject({
      text: 'Fentanyl 1 mcg/kg IN, not to exceed the adult dose.',
      population: 'pediatric',
      level: 'Paramedic',
      doubts: [],
    });
    expect(parentOf('Max 35')).toContain('1 mcg/kg');
  });

  const restOfTable = (sheet: Sheet) => {
    const y = sheet.row(HALVES, 150, [['  two minutes.'], ['• Ketorolac 0.4 mg/kg IV']]);
    sheet.lines(60, y + 30, ['# Notes', 'Record a pain score.']);
  };

  it('carries heads and an unfinished bullet over the page, and drops them after the table', async () => {
    const { find, parentOf } = await read([levelledColumns, restOfTable]);
    expect(find('Ketorolac')).toMatchObject({ page: 2, population: 'pediatric', level: 'Paramedic' });
    expect(parentOf('two minutes')).toContain('Fentanyl 40 mcg');
    expect(find('pain score')).toMatchObject({ population: 'any', level: null, headings: ['Notes'] });
  });

  it('carries nothing into the next section', async () => {
    const { find } = await read(
      [levelledColumns, restOfTable],
      [{ page: 2, line: 0, title: 'Fever', population: 'any' }],
    );
    expect(find('Ketorolac')).toMatchObject({ population: 'any', level: null, headings: [], parent: null });
  });

  it('keeps column heads across full-width bands, and off full-width cells', async () => {
    const { find } = await read((sheet) => {
      let y = sheet.row(HALVES, 150, [['# Adult'], ['# Pediatric']]);
      y = sheet.row(WHOLE, y, [['# BLS']], 0xffbb88);
      y = sheet.row(WHOLE, y, [['Listen to both lungs.']]);
      y = sheet.row(WHOLE, y, [['# ALS']], 0xbbdd99);
      y = sheet.row(WHOLE, y, [['# Stings']], 0xeeffdd);
      y = sheet.row(HALVES, y, [['Famotidine 20 mg IV'], ['Famotidine 0.25 mg/kg IV']]);
      y = sheet.row(WHOLE, y, [['# Wheeze']], 0xeeffdd);
      sheet.row(HALVES, y, [['Albuterol 5 mg'], ['Albuterol 2.5 mg']]);
    });
    expect(find('lungs')).toMatchObject({ population: 'any', level: 'BLS' });
    expect(find('0.25 mg/kg').headings).toEqual(['Pediatric', 'ALS', 'Stings']);
    expect(find('Albuterol 5').headings).toEqual(['Adult', 'ALS', 'Wheeze']);
  });

  it('takes column heads that are printed above the table', async () => {
    const { find } = await read((sheet) => {
      sheet.text(183, 190, 'BLS', { ...BOLD, centre: true });
      sheet.text(429, 190, 'ALS', { ...BOLD, centre: true });
      sheet.row(HALVES, 200, [['• Splint the limb'], ['• Morphine 3 mg IV']]);
    });
    expect([find('Splint').level, find('Morphine').level]).toEqual(['BLS', 'ALS']);
  });

  it('reads columns that have no lines one after the other', async () => {
    const { texts, find } = await read((sheet) => {
      sheet.lines(60, 200, ['# Adult', '• Ondansetron 4 mg IV', '• Repeat once']);
      sheet.lines(320, 200, ['# Pediatric', '• Ondansetron 0.1 mg/kg IV', '• No repeat']);
      sheet.lines(60, 270, [
        'Every patient who is given this drug is placed on a monitor before it is given.',
      ]);
    });
    expect(texts.slice(0, 4)).toEqual(['Adult', 'Ondansetron 4 mg IV', 'Repeat once', 'Pediatric']);
    expect(['Repeat once', 'No repeat', 'monitor'].map((text) => find(text).population)).toEqual([
      'adult',
      'pediatric',
      'any',
    ]);
  });

  it('does not put level bands under the topic above them', async () => {
    const { find } = await read((sheet) => {
      sheet.lines(60, 160, ['# Recognition', '• A tight chest']);
      sheet.row(WHOLE, sheet.row(WHOLE, 200, [['# EMT']], 0xddeeff), [['• Aspirin 243 mg']]);
    });
    expect(find('Aspirin').headings).toEqual(['EMT']);
  });

  it('makes a band that asks for an order a condition', async () => {
    const { find } = await read((sheet) => {
      const y = sheet.row(WHOLE, 200, [['# Base Physician Order Required']], 0xff6666);
      sheet.lines(66, y + 16, ['SEDATION:      Midazolam 2 mg IV']);
    });
    expect(find('Midazolam').conditions).toEqual(['Base Physician Order Required']);
  });
});

describe('row heads', () => {
  const EDGES = [60, 180, 360, 552];
  const header = (sheet: Sheet) =>
    sheet.row(EDGES, 200, [['# Drug'], ['# Indication'], ['# Dose']], 0xdddddd);

  it('gives a dose its drug from a merged cell, and its own indication', async () => {
    const { find } = await read((sheet) => {
      const top = header(sheet);
      let y = sheet.row(EDGES.slice(1), top, [['Slow pulse'], ['1 mg IV']]);
      y = sheet.row(EDGES.slice(1), y, [['Pesticide poisoning'], ['3 mg IV']]);
      sheet.box(60, top, 180, y);
      sheet.text(66, top + 26, 'Atropine');
    });
    expect(find('3 mg').headings).toEqual(['Dose', 'Atropine', 'Pesticide poisoning']);
  });

  it('pairs a list of indications with the list of doses beside it', async () => {
    const { find } = await read((sheet) =>
      sheet.row(EDGES, header(sheet), [['Midazolam'], ['• Seizure', '• Pacing'], ['• 8 mg IM', '• 2 mg IV']]),
    );
    expect([find('8 mg').headings[2], find('2 mg').headings[2]]).toEqual(['Seizure', 'Pacing']);
  });

  it('doubts two lists that cannot be paired', async () => {
    const { find } = await read((sheet) =>
      sheet.row(EDGES, header(sheet), [
        ['Midazolam'],
        ['• Seizure', '• Pacing', '• Agitation'],
        ['• 8 mg IM', '• 2 mg IV'],
      ]),
    );
    expect(find('2 mg').doubts).toEqual(['flow']);
  });

  it('takes the population from a row head, under a header in two tiers', async () => {
    const { find } = await read((sheet) => {
      sheet.box(60, 178, 180, 222, 0xccddee);
      sheet.text(66, 204, 'Age');
      sheet.row([180, 552], 178, [['Compressions']], 0xccddee);
      let y = sheet.row(EDGES.slice(1), 200, [['Depth'], ['Rate']], 0xccddee);
      y = sheet.row(EDGES, y, [['Infant'], ['4 cm'], ['110 a minute']]);
      sheet.row(EDGES, y, [['Adult'], ['6 cm'], ['105 a minute']]);
    });
    expect(find('4 cm')).toMatchObject({
      population: 'pediatric',
      headings: ['Compressions', 'Depth', 'Infant'],
    });
    expect(find('105').population).toBe('adult');
  });

  it('gives a row the level in its last column', async () => {
    const { find } = await read((sheet) => {
      const y = sheet.row(EDGES, 200, [['# Drug'], ['# Dose'], ['# Level']]);
      sheet.row(EDGES, sheet.row(EDGES, y, [['Aspirin'], ['243 mg PO'], ['EMT']]), [
        ['Atropine'],
        ['1 mg IV'],
        ['Paramedic'],
      ]);
    });
    expect([find('243 mg').level, find('1 mg').level]).toEqual(['EMT', 'Paramedic']);
  });

  it('gives a dose its weight band, from its row or from the top of a dosing card', async () => {
    const { find } = await read([
      (sheet) => {
        const y = sheet.row(EDGES, 200, [['Child weight'], ['Child age'], ['Ibuprofen 20 mg/mL']]);
        sheet.row(EDGES, y, [['6-7 kg'], ['6 months'], ['3 mL']]);
      },
      (sheet) => {
        sheet.lines(60, 150, ['# Weight range:        9-11 kg']);
        sheet.row(HALVES, sheet.row(HALVES, 300, [['# Drug'], ['# Dose']]), [['Adenosine'], ['1 mg']]);
      },
    ]);
    expect(find('3 mL').headings).toEqual(['Ibuprofen 20 mg/mL', '6-7 kg', '6 months']);
    expect(find('1 mg').conditions).toEqual(['Weight range: 9-11 kg']);
  });

  it('reads labels and values across when no lines are drawn', async () => {
    const { find } = await read((sheet) => {
      sheet.lines(60, 200, ['GLUCAGON:', '', 'DEXTROSE:']);
      sheet.lines(200, 200, ['1 mg IM when there is no line', 'in place.', '12.5 g IV']);
    });
    expect(find('1 mg')).toMatchObject({
      text: '1 mg IM when there is no line in place.',
      headings: ['GLUCAGON'],
    });
    expect(find('12.5 g').headings).toEqual(['DEXTROSE']);
  });

  it('finds cells in a table with no side borders', async () => {
    const { find } = await read((sheet) => {
      for (const y of [200, 222, 262]) sheet.line(60, y, 552, y);
      sheet.line(306, 200, 306, 262);
      sheet.lines(66, 215, ['# Adult', '', 'Naloxone 2 mg IN']);
      sheet.lines(312, 215, ['# Child', '', 'Naloxone 0.1 mg/kg IN']);
    });
    expect(find('0.1 mg/kg').population).toBe('pediatric');
  });
});
