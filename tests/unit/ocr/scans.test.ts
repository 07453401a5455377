import { beforeAll, describe, expect, it } from 'vitest';

import type { AssembledProtocol } from '@/domain/reading/assembled';
import { createNodeReader } from '@/reader/hosts/node';
import { readWhole } from '@/tests/support/reading';
import { blankPdf, samplePdf, scannedPdf } from '@/tests/support/samplePdfs';

const COLUMNS_PAGE = 5;
const reader = createNodeReader({ cores: 1 });

/** Each dose with whom it is for, so that a dose in the wrong column shows. */
const dosesOn = ({ passages }: AssembledProtocol, page: number) =>
  passages
    .filter((passage) => passage.page === page)
    .flatMap(({ text, population, level }) =>
      (text.match(/\d+(?:\.\d+)? (?:mg|mcg|mL|mmHg)(?:\/kg)?/g) ?? []).map(
        (dose) => `${dose} ${population} ${level}`,
      ),
    );

let printed: AssembledProtocol;
beforeAll(async () => {
  printed = await readWhole(reader, await samplePdf());
});

describe('a scan gives the doses of the printed page, under the same headings', () => {
  it.each([
    ['straight', {}],
    ['askew', { skewDegrees: 2.5 }],
    ['sideways and askew', { turn: 1, skewDegrees: -1.5 }],
    ['upside down', { turn: 2 }],
    ['sideways the other way', { turn: 3 }],
  ] as const)('%s', async (_, options) => {
    const scanned = await readWhole(reader, await scannedPdf([COLUMNS_PAGE], options));
    expect(scanned.pages[0]!.source).toBe('OCR');
    expect(dosesOn(printed, COLUMNS_PAGE).length).toBeGreaterThan(3);
    expect(dosesOn(scanned, 1)).toEqual(dosesOn(printed, COLUMNS_PAGE));
  });
});

it('a smeared scan yields no figure that is both wrong and undoubted', async () => {
  const { passages } = await readWhole(reader, await scannedPdf([COLUMNS_PAGE], { dpi: 55, skewDegrees: 1 }));
  const figuresIn = (text: string) => text.match(/[\d.]+(?= ?(?:mg|mcg|mL))/g) ?? [];
  const real = figuresIn(printed.pages[COLUMNS_PAGE - 1]!.text);
  const believed = passages.filter((passage) => !passage.doubts.includes('number'));
  expect(believed.length).toBeLessThan(passages.length);
  expect(believed.flatMap(({ text }) => figuresIn(text)).filter((figure) => !real.includes(figure))).toEqual(
    [],
  );
});

it('blank pages are reported, and not scanned', async () => {
  const { pages, findings } = await readWhole(reader, await blankPdf(2));
  expect(pages.map((page) => page.source)).toEqual(['Embedded', 'Embedded']);
  expect(findings.map((finding) => finding.kind)).toEqual(['unreadable', 'unreadable']);
});
