import {
  degrees,
  pushGraphicsState,
  popGraphicsState,
  rectangle,
  clip,
  endPath,
  setTextRenderingMode,
  TextRenderingMode,
} from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';
import { characterOf, fontKindOf, plainSpelling, UNREADABLE } from '@/domain/layout/symbols';
import { read } from './sheets';

describe('signs', () => {
  it('reads the Symbol font', async () => {
    const { texts } = await read((sheet) => {
      let x = sheet.text(72, 200, 'Weight ');
      x = sheet.text(x, 200, '≥', { font: 'symbol' });
      x = sheet.text(x, 200, ' 40 kg: 50 ');
      sheet.text(sheet.text(x, 200, 'µ'.normalize('NFKC'), { font: 'symbol' }), 200, 'g');
    });
    expect(texts).toEqual(['Weight ≥ 40 kg: 50 µg']);
  });

  it.each([
    [0xf0b3, 'ABCDEF+SymbolMT', '≥'],
    [0xf0a3, 'CIDFont+F4', '≤'],
    [0x6d, 'Symbol', 'µ'],
    [0x6d, 'SegoeUISymbol', 'm'],
    [0xf0a8, 'Wingdings-Regular', '☐'],
    [0xf0fe, 'Wingdings-Regular', '☑'],
    [0x07, 'Arial', UNREADABLE],
  ])('reads code %i in %s as %s', (code, font, character) => {
    expect(characterOf(code, fontKindOf(font))).toBe(character);
  });

  it('spells out ligatures and leaves fractions alone', () => {
    expect(plainSpelling('deﬁbrillaƟon ½')).toBe('defibrillation ½');
  });

  it('reads an underlined sign as "or equal", but not one in an underlined sentence', async () => {
    const { texts } = await read((sheet) => {
      const x = sheet.text(sheet.text(72, 200, 'Age '), 200, '>', { underline: true });
      sheet.text(x, 200, ' 7 years.');
      sheet.text(72, 240, 'Hold if the pulse is < 50 at rest.', { underline: true });
    });
    expect(texts).toEqual(['Age ≥ 7 years.', 'Hold if the pulse is < 50 at rest.']);
  });

  it('keeps a footnote mark out of the figure before it, and a subscript in its word', async () => {
    const { texts } = await read((sheet) => {
      let x = sheet.text(72, 200, 'Keep SpO');
      x = sheet.text(x, 202, '2', { size: 7 });
      x = sheet.text(x, 200, ' above 92');
      sheet.text(x, 196, '1', { size: 7 });
    });
    expect(texts).toEqual(['Keep SpO2 above 92¹']);
  });
});

describe('text that is not protocol', () => {
  it('drops what is struck through', async () => {
    const { texts } = await read((sheet) => {
      const from = sheet.text(72, 200, 'Give ');
      const to = sheet.text(from, 200, '10 mg');
      sheet.line(from, 196.5, to, 196.5);
      sheet.text(to, 200, ' 5 mg IV.');
    });
    expect(texts).toEqual(['Give 5 mg IV.']);
  });

  it('drops what a reviewer struck out', async () => {
    const { texts } = await read((sheet) => {
      const right = sheet.text(72, 200, 'Withdrawn step.');
      sheet.text(72, 240, 'Current step.');
      const { context } = sheet.page.doc;
      const QuadPoints = [72, 601, right, 601, 72, 590, right, 590];
      sheet.page.node.addAnnot(
        context.register(
          context.obj({ Type: 'Annot', Subtype: 'StrikeOut', Rect: [72, 590, right, 601], QuadPoints }),
        ),
      );
    });
    expect(texts).toEqual(['Current step.']);
  });

  it('drops hidden text and stamps, and keeps white text on a dark ground', async () => {
    const { texts } = await read((sheet) => {
      sheet.text(72, 200, 'White on white.', { colour: 0xffffff });
      sheet.text(72, 230, 'Painted over.');
      sheet.box(60, 215, 300, 238, 0xffffff, false);
      sheet.text(700, 260, 'Off the page.');
      sheet.text(72, 290, 'Too small to see.', { size: 0.5 });
      sheet.page.drawText('DRAFT', { x: 150, y: 250, size: 90, rotate: degrees(45) });
      sheet.page.pushOperators(pushGraphicsState(), rectangle(0, 0, 50, 50), clip(), endPath());
      sheet.text(72, 320, 'Clipped away.');
      sheet.page.pushOperators(popGraphicsState());
      sheet.box(60, 385, 300, 410, 0x000033);
      sheet.text(72, 400, 'White on navy.', { colour: 0xffffff });
      sheet.page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      sheet.text(72, 350, 'Not painted.');
    });
    expect(texts).toEqual(['White on navy.']);
  });
});

describe('turned pages', () => {
  it.each([0, 90, 180, 270])(
    'reads a page displayed at %i degrees, and places its passages as displayed',
    async (angle) => {
      const { passages } = await read((sheet) => {
        sheet.lines(72, 200, ['# Adult', '• 5 mg IV']);
        sheet.page.setRotation(degrees(angle));
      });
      expect(passages[1]).toMatchObject({ text: '5 mg IV', population: 'adult' });
      const { x, y } = passages[1]!.box;
      expect([x > 0.5, y > 0.5]).toEqual([angle === 90 || angle === 180, angle >= 180]);
    },
  );

  it('reads text printed sideways on an upright page', async () => {
    const { texts } = await read((sheet) => {
      ['First line.', 'Second line.'].forEach((text, at) =>
        sheet.page.drawText(text, { x: 200 + at * 30, y: 100, size: 11, rotate: degrees(90) }),
      );
    });
    expect(texts).toEqual(['First line.', 'Second line.']);
  });
});
