import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';

import { SAMPLE_AGENCY, SAMPLE_NAME, type Edition } from './content/editions';
import { drawContents, drawCover, drawRevisionLog, drawRunningLines, drawSectionPage } from './drawPages';
import { embedFonts, PAGE, Pen } from './pen';
import { planSample, SAMPLE_PAGES, type PlacedSection } from './plan';

export interface SampleOptions {
  edition?: Edition;
  pageCount?: number;
  bookmarks?: boolean;
  /** Encrypts the file, which makes its bytes differ from run to run. With '' it opens without a password. */
  password?: string;
}

function addBookmarks(document: PDFDocument, sections: PlacedSection[]): void {
  const { context } = document;
  const root = context.nextRef();
  const refs = sections.map(() => context.nextRef());
  sections.forEach((section, index) => {
    const bookmark = context.obj({
      Title: PDFHexString.fromText(section.listedAs),
      Parent: root,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      Dest: [document.getPage(section.startPage - 1).ref, 'Fit'],
    });
    context.assign(refs[index]!, bookmark);
  });
  context.assign(
    root,
    context.obj({ Type: 'Outlines', First: refs[0], Last: refs.at(-1), Count: refs.length }),
  );
  document.catalog.set(PDFName.of('Outlines'), root);
}

/** The sample protocol. The same options give the same bytes. */
export async function buildSample(options: SampleOptions = {}): Promise<Uint8Array> {
  const { edition = 1, pageCount = SAMPLE_PAGES, bookmarks = true, password } = options;
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(SAMPLE_NAME);
  document.setAuthor(SAMPLE_AGENCY);
  document.setLanguage('en-US');

  const fonts = embedFonts(document);
  const blankPage = () => new Pen(document.addPage([PAGE.width, PAGE.height]), fonts);
  const nextPage = () => {
    const pen = blankPage();
    drawRunningLines(pen, edition, document.getPageCount());
    return pen;
  };

  const sections = planSample(edition, pageCount);
  if (sections[0]!.startPage > 1) {
    drawCover(blankPage(), edition);
    drawContents(
      nextPage(),
      sections.filter((section) => section.startPage <= SAMPLE_PAGES),
    );
    drawRevisionLog(nextPage(), edition);
  }
  for (const section of sections)
    section.pages.forEach((_, index) => drawSectionPage(nextPage(), section, index));

  if (bookmarks) addBookmarks(document, sections);
  if (password !== undefined) document.encrypt({ userPassword: password, ownerPassword: 'sample-owner' });
  return document.save();
}
