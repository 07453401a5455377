import { describe, expect, it } from 'vitest';
import { BOLD, read, type Sheet } from './sheets';

const page =
  (lines: string[], x = 72) =>
  (sheet: Sheet) =>
    sheet.lines(x, 180, lines);
const EDGES = [60, 300, 550];

describe('a list that is broken into', () => {
  it('keeps its condition after a note', async () => {
    const { find, parentOf } = await read(
      page([
        '1. Warm the limb.',
        '2. If the limb stays trapped:',
        '  a. Give bicarbonate 40 mEq.',
        'NOTE: Flush the line in between.',
        '  b. Give calcium 500 mg.',
        'Caution: Watch the monitor.',
        '    • Push it over 4 minutes.',
        '3. Transport.',
      ]),
    );
    expect(find('calcium').conditions).toEqual(['If the limb stays trapped']);
    expect(find('Transport')).toMatchObject({ parent: null, conditions: [] });
    expect(parentOf('Flush')).toBeNull();
  });

  it('keeps the condition of bullets after a note', async () => {
    const { find } = await read(
      page([
        '• If wheezing goes on:',
        '  o Albuterol 4 mg',
        'Note: Sit the patient up.',
        '  o Magnesium 3 g',
      ]),
    );
    expect(find('Magnesium').conditions).toEqual(['If wheezing goes on']);
  });

  it('keeps its condition after a box', async () => {
    const { find } = await read((sheet) => {
      sheet.lines(72, 180, ['1. If the pulse is slow:', '  a. Give atropine 2 mg.']);
      sheet.row([60, 400], 205, [['Keep the pads within reach.']]);
      sheet.lines(72, 250, ['  b. Give epinephrine 8 mcg.']);
    });
    expect(find('epinephrine').conditions).toEqual(['If the pulse is slow']);
  });

  it('does not bring a condition back past a heading', async () => {
    const { find } = await read(
      page(['1. If pale:', '  a. Lie flat.', '', '# Pediatric', '  b. Give saline 15 mL/kg.']),
    );
    expect(find('saline')).toMatchObject({ conditions: [], population: 'pediatric' });
  });
});

describe('a page break', () => {
  it('doubts an alternative that comes back at another indent', async () => {
    const { find } = await read([
      page(['• Low sugar', '  o If dextrose fails,', '    • Repeat the dextrose or']),
      page(['  o Glucagon 2 mg IM', '• High sugar']),
    ]);
    expect(find('Glucagon').doubts).toEqual(['flow']);
    expect(find('High sugar').doubts).toEqual([]);
  });

  it('keeps a figure with the sentence that awaits it', async () => {
    const { parentOf } = await read([
      page(['• If in pain, give fentanyl up to a total of']),
      page(['150 mcg.']),
    ]);
    expect(parentOf('150 mcg')).toContain('fentanyl');
  });

  it('carries a table past the footnotes', async () => {
    const { find } = await read([
      (sheet) => {
        const top = sheet.row(EDGES, 560, [['# BLS'], ['# ALS']]);
        sheet.row(EDGES, top, [['• Splint the limb'], ['# For severe pain', '• Fentanyl 40 mcg']]);
        sheet.text(60, 700, '† Cold packs also help.', { size: 8 });
      },
      (sheet) => sheet.row(EDGES, 150, [['• Raise the limb'], ['• Ketamine 12 mg']]),
    ]);
    expect(find('Ketamine')).toMatchObject({ level: 'ALS', conditions: ['For severe pain'] });
    expect(find('Cold packs').headings).toEqual([]);
  });

  it('allows for the margins of facing pages', async () => {
    const facing = (x: number, lines: string[]) => (sheet: Sheet) => {
      sheet.text(x, 40, 'Heron Valley Field Manual');
      sheet.lines(x, 180, lines);
    };
    const { find, parentOf } = await read([
      facing(90, ['• If the fit goes on:', '  • Midazolam 4 mg']),
      facing(72, ['  • Diazepam 6 mg', '• Check the sugar']),
    ]);
    expect(find('Diazepam').conditions).toEqual(['If the fit goes on']);
    expect(parentOf('sugar')).toBeNull();
  });

  it('does not put the next page under a closing order in large type', async () => {
    const { find } = await read([
      (sheet) => {
        sheet.lines(72, 180, [
          '• Start compressions and keep every pause as short as can be',
          '• Attach the pads to the bare chest',
        ]);
        sheet.text(72, 260, 'For small patients begin transport after two full cycles', {
          ...BOLD,
          size: 16,
        });
      },
      page(['# Special Considerations', '• Run the drip at 3 mcg/min']),
    ]);
    expect(find('drip')).toMatchObject({ headings: ['Special Considerations'], conditions: [] });
  });
});

describe('footnotes', () => {
  it('makes a restriction a condition of what bears its mark', async () => {
    const { find } = await read((sheet) => {
      sheet.lines(72, 180, [
        '• Ketamine†',
        '  o 12 mg by slow push into a running line',
        '• Fentanyl 40 mcg‡',
        '• Morphine 3 mg',
      ]);
      sheet.text(72, 690, '† Only for agencies in the trial.', { size: 8 });
      sheet.text(72, 702, '‡ It may cause itching.', { size: 8 });
    });
    expect(find('12 mg').conditions).toEqual(['Only for agencies in the trial']);
    expect([find('Fentanyl').conditions, find('Morphine').conditions]).toEqual([[], []]);
  });
});

describe('newspaper columns', () => {
  const steps = (name: string, count: number) =>
    Array.from({ length: count }, (_, at) => `• Check ${name} number ${at} once again`);

  it('carries a heading from the foot of one column to the top of the next', async () => {
    const { find } = await read((sheet) => {
      sheet.lines(60, 150, [
        '# Bites',
        ...steps('wound', 24),
        '# Stings in children',
        ...steps('swelling', 3),
      ]);
      sheet.lines(320, 150, [
        '• Give epinephrine 0.2 mg',
        ...steps('pulse', 9),
        '# Burns',
        '• Give fentanyl 40 mcg',
        ...steps('skin', 9),
      ]);
    });
    expect(find('epinephrine').headings).toEqual(['Stings in children']);
    expect(find('fentanyl').headings).toEqual(['Burns']);
  });

  it('keeps columns for two audiences apart over the page', async () => {
    const { find } = await read([
      (sheet) => {
        sheet.lines(60, 150, ['# Adult', ...steps('wound', 28)]);
        sheet.lines(320, 150, ['# Pediatric', ...steps('pulse', 28)]);
      },
      (sheet) => {
        sheet.lines(60, 150, ['• Give fentanyl 40 mcg', ...steps('skin', 28)]);
        sheet.lines(320, 150, ['• Give fentanyl 2 mcg/kg', ...steps('limb', 28)]);
      },
    ]);
    expect([find('40 mcg').population, find('2 mcg/kg').population]).toEqual(['adult', 'pediatric']);
  });
});
