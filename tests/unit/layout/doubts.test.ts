import { describe, expect, it } from 'vitest';
import { BOLD, read, type Sheet } from './sheets';

describe('what cannot be read from the words', () => {
  it('marks an unticked option and all that is under it', async () => {
    const { find } = await read((sheet) => {
      sheet.box(72, 191, 81, 200);
      sheet.text(90, 200, 'Cefazolin by infusion');
      sheet.lines(100, 214, ['1. Adults: 3 g over ten minutes']);
      sheet.lines(72, 240, ['Splint the limb.']);
    });
    expect(['Cefazolin', '3 g', 'Splint'].map((text) => find(text).doubts)).toEqual([
      ['unadopted'],
      ['unadopted'],
      [],
    ]);
  });

  it('marks an order that has an unticked Yes or No under it', async () => {
    const { find } = await read((sheet) => {
      sheet.lines(72, 200, ['1. Give cefazolin 3 g IV.']);
      sheet.box(110, 211, 119, 220);
      sheet.text(128, 220, 'Yes / No');
      sheet.lines(72, 244, ['2. Splint the limb.']);
    });
    expect([find('cefazolin').doubts, find('Splint').doubts]).toEqual([['unadopted'], []]);
  });

  it('reads the tick boxes of a form', async () => {
    const { find } = await read((sheet) => {
      ['Fentanyl 25 mcg', 'Morphine 2 mg'].forEach((option, at) => {
        const box = sheet.page.doc.getForm().createCheckBox(`option${at}`);
        box.addToPage(sheet.page, { x: 72, y: 590 - at * 20, width: 10, height: 10 });
        if (at === 0) box.check();
        sheet.text(90, 200 + at * 20, option);
      });
    });
    expect([find('Fentanyl').doubts, find('Morphine').doubts]).toEqual([[], ['unadopted']]);
  });

  it('doubts who may, and nothing else, beside a margin icon', async () => {
    const { find } = await read(async (sheet) => {
      sheet.lines(90, 200, ['1. Open the airway', '', '2. Naloxone 2 mg IN']);
      await sheet.picture(66, 216, 18, 18);
    });
    expect([find('airway').doubts, find('Naloxone').doubts]).toEqual([[], ['level']]);
  });

  it('gives no level where only colour says which of them may', async () => {
    const { find } = await read((sheet) => {
      sheet.row([60, 224], 200, [['# EMT']], 0xff0000);
      sheet.row([224, 388], 200, [['# AEMT']], 0xff0000);
      const y = sheet.row([388, 552], 200, [['# PARAMEDIC']], 0x88cc55);
      sheet.row([60, 552], y, [['# Dose', '• Ipratropium 500 mcg by mask']]);
    });
    expect(find('Ipratropium')).toMatchObject({ level: null, doubts: ['level'] });
  });

  it('gives no population where only colour tells the doses apart', async () => {
    const { find } = await read((sheet) => {
      const top = sheet.row([60, 250, 552], 200, [['# Indication'], ['# Dosing']]);
      const middle = sheet.row([250, 552], top, [['0.5 mg IM']], 0x7799ff);
      sheet.box(60, top, 250, sheet.row([250, 552], middle, [['0.15 mg IM']], 0xff88cc));
      sheet.text(66, top + 25, 'Asthma or pediatric wheeze');
    });
    expect(find('0.5 mg')).toMatchObject({ population: 'any', doubts: ['population'] });
  });

  it('doubts coloured text when the page says that colour has a meaning', async () => {
    const { find } = await read((sheet) => {
      sheet.text(72, 200, 'Dextrose 25 g IV.');
      sheet.text(72, 228, 'Dextrose 5 g IV.', { colour: 0x0044ff });
      sheet.text(72, 300, 'Pediatric doses are shown in blue.');
    });
    expect([find('25 g').doubts, find('Dextrose 5 g').doubts]).toEqual([[], ['population']]);
  });

  it('doubts a sentence that holds a dose for each population', async () => {
    const { find } = await read((sheet) =>
      sheet.lines(72, 200, ['• Give 1 mg IM. For children, give 0.5 mg.']),
    );
    expect(find('1 mg')).toMatchObject({ population: 'any', doubts: ['population'] });
  });
});

describe('flowcharts', () => {
  const chart = (sheet: Sheet) => {
    sheet.lines(72, 160, ['# Indications', 'A slow pulse with poor perfusion']);
    sheet.arrowDown(300, sheet.row([200, 400], 200, [['Attach the monitor']]), 250);
    sheet.arrowDown(300, sheet.row([200, 400], 250, [['Atropine 1 mg IV']]), 300);
    sheet.row([200, 400], 300, [['# If the pulse stays under 40', '• Dopamine 5 mcg/kg/min']]);
    sheet.row([420, 570], 300, [['# Pearls', '• Look for a cause']]);
  };

  it('keeps boxes apart, and out from under the heading above the chart', async () => {
    const { find } = await read(chart);
    expect(find('Atropine')).toMatchObject({ headings: [], population: 'any', doubts: ['flow'] });
    expect(find('cause')).toMatchObject({ headings: ['Pearls'], doubts: [] });
  });

  it('trusts a box that states its own condition', async () => {
    const { find } = await read(chart);
    expect(find('Dopamine')).toMatchObject({ conditions: ['If the pulse stays under 40'], doubts: [] });
  });

  it('doubts the level beside a lettered badge', async () => {
    const { find } = await read((sheet) => {
      sheet.box(180, 200, 200, 222, 0x88bbff);
      sheet.text(186, 215, 'P', BOLD);
      sheet.row([200, 400], 200, [['Adenosine 6 mg IV']]);
    });
    expect(find('Adenosine')).toMatchObject({ headings: [], doubts: ['level'] });
  });
});
