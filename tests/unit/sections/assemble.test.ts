import { beforeAll, describe, expect, it } from 'vitest';

import { layOutPage } from '@/domain/layout/layOutPage';
import { SAMPLE_WARNING } from '@/domain/protocol/model';
import { assembleProtocol } from '@/domain/reading/assemble';
import type { AssembledProtocol } from '@/domain/reading/assembled';
import { buildSample } from '@/scripts/sample/buildSample';
import { SAMPLE_AGENCY, SAMPLE_NAME } from '@/scripts/sample/content/editions';
import { openBytes } from '@/tests/support/openBytes';
import {
  encryptedPdf,
  pdfOfBytes,
  planSample,
  SECOND_EDITION,
  secondEditionPdf,
} from '@/tests/support/samplePdfs';

import { bullet, prose, title, typeset } from './pages';

async function layoutsOf(bytes: Uint8Array) {
  const pdf = await openBytes(bytes);
  const layouts = Array.from({ length: pdf.pageCount }, (_, index) => layOutPage(pdf.extractPage(index + 1)));
  pdf.close();
  return layouts;
}
const assembled = async (bytes: Promise<Uint8Array>) => assembleProtocol(await layoutsOf(await bytes));
const planned = (...edition: Parameters<typeof planSample>) =>
  planSample(...edition).map(({ listedAs, category, startPage, endPage }) => ({
    title: listedAs,
    category,
    startPage,
    endPage,
  }));

describe('the sample protocol', () => {
  let layouts: Awaited<ReturnType<typeof layoutsOf>>;
  let sample: AssembledProtocol;
  beforeAll(async () => {
    layouts = await layoutsOf(await buildSample());
    sample = assembleProtocol(layouts);
  });

  it('is built the same each time, so that a second import is a duplicate', async () => {
    expect(Buffer.from(await buildSample()).equals(await buildSample())).toBe(true);
  });

  it('has 40 pages that each say that it is fictional', () => {
    expect(
      layouts.filter(({ lines }) => lines.some(({ text }) => text.includes(SAMPLE_WARNING))),
    ).toHaveLength(40);
  });

  it('gives its sections, name and agency, and contradicts itself nowhere', () => {
    expect(sample).toMatchObject({
      sections: planned(),
      suggestedName: SAMPLE_NAME,
      suggestedAgency: SAMPLE_AGENCY,
    });
    expect(sample.findings.filter(({ kind }) => kind !== 'uncertain')).toEqual([]);
  });

  it('puts each passage in the section of its page, and the front matter in none', () => {
    for (const { page, sectionIndex } of sample.passages) {
      const index = sample.sections.findIndex(
        ({ startPage, endPage }) => page >= startPage && page <= endPage,
      );
      expect(sectionIndex).toBe(index < 0 ? null : index);
    }
  });

  it('passes the population of a chapter on to passages that do not name it', () => {
    const shock = (energy: string) => sample.passages.find(({ text }) => text.includes(energy))?.population;
    expect([shock('at 200 J'), shock('first shock at 2 J/kg')]).toEqual(['adult', 'pediatric']);
  });

  it('is assembled alike from pages in any order', () => {
    expect(assembleProtocol([...layouts].reverse())).toEqual(sample);
  });

  it.each([
    ['with no bookmarks', () => buildSample({ bookmarks: false })],
    ['encrypted', () => encryptedPdf()],
    ['padded', () => pdfOfBytes(1_000_000)],
  ])('gives the same sections %s', async (_, build) => {
    expect((await assembled(build())).sections).toEqual(planned());
  });

  it('has a second edition with other doses and sections', async () => {
    const second = await assembled(secondEditionPdf());
    const textOf = ({ pages }: AssembledProtocol) => pages.map(({ text }) => text).join('\n');
    expect(second.sections).toEqual(planned(2));
    expect(second.sections.map((section) => section.title)).toContain(SECOND_EDITION.added);
    expect(second.sections.map((section) => section.title)).not.toContain(SECOND_EDITION.dropped);
    for (const { from, to } of SECOND_EDITION.doses) {
      expect(textOf(sample)).toContain(from);
      expect(textOf(second)).toContain(to);
      expect(textOf(second)).not.toContain(from);
    }
  });
});

it('divides a shared page between its sections', () => {
  const part = (name: string) => [title(name, 15), ...prose(4), bullet(`Write ${name} on the form.`)];
  const { sections, passages } = assembleProtocol(
    typeset(
      [...part('Burns'), ...part('Stroke')],
      [...part('Sepsis'), ...part('Croup')],
      [...part('Fever'), ...part('Shock')],
    ),
  );
  const notes = passages.filter(({ text }) => text.startsWith('Write'));
  expect(notes.map(({ sectionIndex }) => `Write ${sections[sectionIndex!]!.title} on the form.`)).toEqual(
    notes.map(({ text }) => text),
  );
  expect(notes).toHaveLength(6);
});

it('reports, in page order, what could not be read and what contradicts itself', () => {
  const { findings } = assembleProtocol(
    typeset(
      [title('Burns'), ...prose(), bullet('Give morphine 12 mg IV, maximum 10 mg.')],
      [],
      [title('Stroke'), ...prose(), { ...bullet('Give aspirin 81 mg PO.'), doubtful: true }],
    ),
  );
  expect(findings.map(({ page, kind }) => `${page} ${kind}`)).toEqual([
    '1 contradiction',
    '2 unreadable',
    '3 uncertain',
  ]);
});

it('finds no sections in pages with no text', () => {
  expect(assembleProtocol(typeset([], []))).toMatchObject({
    sections: [],
    passages: [],
    suggestedName: null,
  });
});
