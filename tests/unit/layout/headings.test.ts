import { describe, expect, it } from 'vitest';
import { buildPassages } from '@/domain/layout/buildPassages';
import { layOutPage } from '@/domain/layout/layOutPage';
import { BOLD, rawPagesOf, read, type Draw, type Sheet } from './sheets';

async function readAsScan(...pages: Draw[]) {
  const raw = await rawPagesOf(...pages);
  const passages = buildPassages(
    raw.map((page) => layOutPage({ ...page, source: 'OCR' })),
    [],
  );
  return (text: string) => passages.find((passage) => passage.text.includes(text))!;
}

describe('headings', () => {
  const sized = (size: number) =>
    read((sheet) => {
      sheet.text(72, 180, 'Opioid overdose', { ...BOLD, size });
      sheet.lines(72, 196, [
        '• Naloxone 3 mg into one nostril, then wait',
        '',
        '# Beta blocker overdose',
        '• Glucagon 4 mg by slow push',
      ]);
    });

  it('takes a heading that is one point larger for a peer', async () => {
    expect((await sized(12)).find('Glucagon').headings).toEqual(['Beta blocker overdose']);
    expect((await sized(15)).find('Glucagon').headings).toHaveLength(2);
  });

  it('takes a long bold line for the heading of the text close under it', async () => {
    const { find } = await read((sheet) =>
      sheet.lines(40, 180, [
        '# Severe wheezing, or too little relief from the first two nebulizers, in a patient who is tiring out',
        'Known asthma',
        '  • Epinephrine 0.4 mg IM',
      ]),
    );
    expect(find('Epinephrine').headings[0]).toMatch(/^Severe wheezing/);
  });

  it('keeps a band that stands straight above a band of levels', async () => {
    const { find } = await read((sheet) => {
      const rows = [
        '# Before the birth',
        '# BLS and ALS',
        '• Warm the cabin',
        '# After the birth',
        '# BLS and ALS',
        '• Rub the fundus',
      ];
      rows.reduce((top, row) => sheet.row([60, 550], top, [[row]]), 180);
    });
    expect(find('fundus').headings).toEqual(['After the birth', 'BLS and ALS']);
  });

  it('does not let a label on a form govern what is below the form', async () => {
    const { find } = await read((sheet) => {
      sheet.lines(72, 180, ['# Blade size:', '# Tube size:', '# Tube depth:']);
      sheet.lines(180, 180, ['2 straight', '5.5 cuffed']);
      sheet.box(175, 198, 260, 214, 0xffff00);
      sheet.text(180, 209, '16 cm');
      const top = sheet.row([60, 300, 550], 230, [['# Drug'], ['# Dose']]);
      sheet.row([60, 300, 550], top, [['Atropine'], ['0.4 mg']]);
    });
    expect(find('0.4 mg').headings).toEqual(['Dose', 'Atropine']);
  });

  it('does not take an amount in the first column for a row head', async () => {
    const { find } = await read((sheet) => {
      const top = sheet.row([60, 160, 400, 550], 230, [['# Volume'], ['# Drug'], ['# Dose']]);
      sheet.row([60, 160, 400, 550], top, [['1 tablet'], ['Ondansetron'], ['4 mg']]);
    });
    expect(find('4 mg').headings).toEqual(['Dose', 'Ondansetron']);
  });
});

describe('scans', () => {
  it('takes no heading from a picture of a flowchart, and goes on after it', async () => {
    const find = await readAsScan(
      (sheet) => sheet.lines(72, 180, ['# Withdrawal', '• Score the symptoms']),
      (sheet) => {
        sheet.lines(72, 180, ['# Feels better', '• Give buprenorphine 6 mg']);
        sheet.text(120, 260, 'YES');
        sheet.text(320, 300, 'NO');
      },
      (sheet) => sheet.lines(72, 180, ['• Offer a ride']),
    );
    expect(find('6 mg')).toMatchObject({ headings: [], doubts: ['flow'] });
    expect(find('ride')).toMatchObject({ headings: ['Withdrawal'], doubts: [] });
  });

  it('doubts what stands under a misread heading', async () => {
    const find = await readAsScan((sheet) => sheet.lines(72, 180, ['# _Worsens-»', '• Give naloxone 3 mg']));
    expect(find('3 mg')).toMatchObject({ headings: [], doubts: ['garbled'] });
  });
});

describe('badges', () => {
  const under = async (drawKey: (sheet: Sheet) => unknown) =>
    (
      await read((sheet) => {
        drawKey(sheet);
        sheet.lines(72, 260, ['1. Find the membrane.', '2. Advance the needle.']);
      })
    ).find('needle');
  const stack = (names: string[]) => (sheet: Sheet) =>
    names.reduce((top, name) => sheet.row([440, 462, 560], top, [[name[0]!], [name]]), 90);

  it('gives a sheet the least level in its stack, where that is an advanced one', async () => {
    expect(await under(stack(['PARAMEDIC']))).toMatchObject({ level: 'Paramedic', doubts: [] });
    expect(await under(stack(['AEMT', 'PARAMEDIC']))).toMatchObject({ level: 'AEMT', doubts: [] });
    expect(await under(stack(['EMT', 'AEMT', 'PARAMEDIC']))).toMatchObject({
      level: null,
      doubts: ['level'],
    });
  });

  it('keeps from an EMT what a strip marks red for them, and doubts it', async () => {
    const passage = await under((sheet) =>
      ['EMT', 'AEMT', 'PARAMEDIC'].forEach((name, at) =>
        sheet.row([60 + at * 160, 220 + at * 160], 150, [[name]], at < 2 ? 0xff0000 : 0x92d050),
      ),
    );
    expect(passage).toMatchObject({ level: 'Paramedic', doubts: ['level'] });
  });

  it('reads a coloured P beside a step', async () => {
    const { find } = await read((sheet) => {
      sheet.row([100, 122], 200, [['P']], 0x0070c0);
      sheet.row([122, 400], 200, [['Atropine 2 mg IV']]);
    });
    expect(find('Atropine')).toMatchObject({ level: 'Paramedic', doubts: ['level'] });
  });
});
