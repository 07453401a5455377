import { SAMPLE_WARNING } from '@/domain/protocol/model';

import { editionLabel, SAMPLE_AGENCY, SAMPLE_NAME, type Edition } from './content/editions';
import { table, type Block } from './content/model';
import { drawBlock } from './drawBlocks';
import { INK, PAGE, type Pen } from './pen';
import type { PlacedSection } from './plan';

const RIGHT = PAGE.left + PAGE.inner;
const CONTENT_TOP = 124;
const SMALL = { size: 8.5, color: INK.quiet };

export function drawCover(pen: Pen, edition: Edition): void {
  pen.box({ x: 0, top: 0, width: PAGE.width, height: 470 }, INK.navy);
  pen.shape('M0 110 L70 10 L110 66 L140 30 L200 110 Z', PAGE.left, 120, INK.mist);
  pen.shape('M62 58 h16 v14 h14 v16 h-14 v14 h-16 v-14 h-14 v-16 h14 Z', PAGE.left, 120, INK.red);
  pen.write(SAMPLE_AGENCY, PAGE.left, 290, { size: 20, color: INK.white });
  pen.write(SAMPLE_NAME, PAGE.left, 326, { size: 36, bold: true, color: INK.white });
  pen.write(editionLabel(edition), PAGE.left, 384, { size: 14, color: INK.white });
  pen.box({ x: PAGE.left, top: 530, width: PAGE.inner, height: 104 }, INK.blush, INK.red);
  pen.write(SAMPLE_WARNING, PAGE.left + 18, 548, { size: 16, bold: true, color: INK.red });
  const notice =
    'This agency does not exist, and some of its doses differ on purpose from common practice. ' +
    'Use this document to try the app, then import the protocols of your own agency.';
  pen
    .wrap(notice, PAGE.inner - 36, { size: 12 })
    .forEach((line, index) => pen.write(line, PAGE.left + 18, 580 + index * 17, { size: 12 }));
}

export function drawRunningLines(pen: Pen, edition: Edition, pageNumber: number): void {
  pen.write(SAMPLE_AGENCY, PAGE.left, 30, SMALL);
  pen.writeRight(SAMPLE_NAME, RIGHT, 30, SMALL);
  pen.line(PAGE.left, 746, RIGHT, 746);
  pen.write(editionLabel(edition), PAGE.left, 754, SMALL);
  pen.writeCentred(SAMPLE_WARNING, PAGE.width / 2, 754, { size: 8.5, bold: true, color: INK.red });
  pen.writeRight(String(pageNumber), RIGHT, 754, SMALL);
}

function drawBanner(pen: Pen, title: string, chapter?: string): void {
  pen.box({ x: PAGE.left, top: 46, width: PAGE.inner, height: 58 }, INK.navy);
  if (chapter) pen.write(chapter, PAGE.left + 14, 56, { size: 9.5, color: INK.white });
  pen.write(title, PAGE.left + 14, chapter ? 73 : 66, { size: 20, bold: true, color: INK.white });
}

function drawBlocks(pen: Pen, title: string, blocks: Block[]): void {
  const gap = 20;
  const end = blocks.reduce((top, block) => drawBlock(pen, top, block) + gap, CONTENT_TOP) - gap;
  if (end > PAGE.bottom) throw new Error(`"${title}" does not fit on its page.`);
}

export function drawContents(pen: Pen, sections: PlacedSection[]): void {
  drawBanner(pen, 'Contents');
  const entry = { size: 10 };
  let top = CONTENT_TOP - 10;
  sections.forEach((section, index) => {
    if (section.category !== sections[index - 1]?.category) {
      pen.write(section.chapter, PAGE.left, top + 6, { size: 11, bold: true, color: INK.navy });
      top += 22;
    }
    const room = PAGE.inner - 40 - pen.widthOf(section.listedAs, entry);
    pen.write(section.listedAs, PAGE.left + 12, top, entry);
    pen.writeRight('.'.repeat(room / pen.widthOf('.', entry)), RIGHT - 20, top, {
      ...entry,
      color: INK.rule,
    });
    pen.writeRight(String(section.startPage), RIGHT, top, entry);
    top += 15.3;
  });
}

export function drawRevisionLog(pen: Pen, edition: Edition): void {
  const rows = [
    ['First edition', 'All sections', 'Adopted by the medical advisory committee.'],
    ['First edition', 'Medications', 'Drug table added, with the lowest level for each drug.'],
    ['Second edition', 'Treatment Protocols', 'Heat Illness added. Nausea and Vomiting withdrawn.'],
    ['Second edition', 'Medications', 'Adult doses of adenosine, aspirin and naloxone revised.'],
  ];
  drawBanner(pen, 'Revision History');
  drawBlocks(pen, 'Revision History', [
    table(['Edition', 'Part', 'Change'], [3, 4, 9], rows.slice(0, edition * 2)),
  ]);
}

export function drawSectionPage(pen: Pen, section: PlacedSection, index: number): void {
  drawBanner(pen, section.title, section.chapter);
  const corner = { size: 9.5, color: INK.white };
  pen.writeRight(`No. ${section.number}`, RIGHT - 14, 56, corner);
  pen.writeRight(`Page ${index + 1} of ${section.pages.length}`, RIGHT - 14, 81, corner);
  drawBlocks(pen, section.title, section.pages[index]!);
}
