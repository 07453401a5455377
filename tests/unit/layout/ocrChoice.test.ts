import { rgb } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';
import { buildPassages } from '@/domain/layout/buildPassages';
import { layOutPage } from '@/domain/layout/layOutPage';
import { needsOcr } from '@/domain/layout/needsOcr';
import { UNREADABLE } from '@/domain/layout/symbols';
import { withOcr } from '@/domain/layout/withOcr';
import { rawPagesOf, type Draw, type Sheet } from './sheets';

const SENTENCE = 'Check the breathing before giving another dose, then record every change within minutes.';
const typed = (sheet: Sheet) => sheet.text(72, 200, SENTENCE);
const shifted = SENTENCE.replace(/[a-z]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - 29));
const rawOf = async (draw: Draw) => (await rawPagesOf(draw))[0]!;

function outlinedLetters(sheet: Sheet) {
  for (let at = 0; at < 80; at++)
    sheet.page.drawSvgPath('M 0 0 L 2 -8 L 5 0 Z', { x: 60 + at * 6, y: 400, color: rgb(0, 0, 0) });
}

describe('needsOcr', () => {
  it.each<[string, Draw, ReturnType<typeof needsOcr>]>([
    ['19 characters', (sheet) => sheet.text(72, 200, 'Nineteen characters a'), 'no-text'],
    ['20 characters', (sheet) => sheet.text(72, 200, 'Twenty characters here'), false],
    [
      'doses and abbreviations',
      (sheet) =>
        sheet.text(
          72,
          200,
          'SpO2 EtCO2 mmHg 0.1mg/kg IV/IO 1:10,000 q3-5min STEMI V-Tach CPAP/BVM 10-20mL 12-lead',
        ),
      false,
    ],
    ['a wrong character map', (sheet) => sheet.text(72, 200, shifted), 'gibberish'],
    ['a large picture', (sheet) => (typed(sheet), sheet.picture(60, 250, 480, 400)), 'picture'],
    ['a logo', (sheet) => (typed(sheet), sheet.picture(60, 30, 120, 80)), false],
    ['letters drawn as outlines', (sheet) => (typed(sheet), outlinedLetters(sheet)), 'picture'],
  ])('on a page with %s', async (_, draw, reason) => {
    expect(needsOcr(await rawOf(draw))).toBe(reason);
  });
});

describe('withOcr', () => {
  it('keeps sound text, fills in what the file does not name, and passes on doubt', async () => {
    const seen = await rawOf((sheet) =>
      sheet.lines(72, 200, ['Give 10 mg IO.', '', 'Wait five minutes, then give 2 mg more.']),
    );
    const embedded = {
      ...seen,
      words: seen.words.map((word, at) =>
        at < 4 ? word : { ...word, text: UNREADABLE.repeat(word.text.length) },
      ),
    };
    const scanned = {
      ...seen,
      words: seen.words.map((word) => ({
        ...word,
        text: word.text.replace('IO', '10'),
        doubtful: word.text === '2',
      })),
    };
    expect(needsOcr(embedded)).toBe('gibberish');
    const page = withOcr(embedded, scanned);
    expect(page.source).toBe('OCR');
    expect(buildPassages([layOutPage(page)], [])).toMatchObject([
      { text: 'Give 10 mg IO.', doubts: [] },
      { text: 'Wait five minutes, then give 2 mg more.', doubts: ['number'] },
    ]);
  });

  it('never passes on a scrambled layer, even when OCR finds nothing', async () => {
    const embedded = await rawOf((sheet) => sheet.text(72, 200, shifted));
    expect(withOcr(embedded, { ...embedded, words: [] }).words).toEqual([]);
  });
});
