import type { RawPage } from '@/domain/layout/rawPage';
import { heightOf, tenths, widthOf } from '@/domain/layout/rect';
import { addAnnotations } from './annotations';
import { readDrawings } from './drawings';
import type { Engine } from './engine';
import { frameOf, rectThrough, yOf, type Turn } from './frame';
import type { OutlineEntry } from './outline';
import { readTextRuns, type TextRun } from './textRuns';
import { visibleWords } from './visibleWords';

/** The way most of the visible text runs. A landscape table is often printed sideways on an upright page. */
function readingTurn(runs: TextRun[], displayed: Turn): Turn {
  const characters = [0, 0, 0, 0];
  for (const { style, text } of runs) {
    if (style.direction !== null && style.colour !== null) characters[style.direction]! += text.length;
  }
  const most = Math.max(...characters);
  return characters[displayed] === most ? displayed : (characters.indexOf(most) as Turn);
}

export function extractPage(
  engine: Engine,
  handle: number,
  pageNumber: number,
  outline: OutlineEntry[],
): RawPage {
  const { call, scratch } = engine;
  const displayed = call.FPDFPage_GetRotation(handle) as Turn;
  let textPage = call.FPDFText_LoadPage(handle);
  try {
    let runs = readTextRuns(engine, textPage);
    const reading = readingTurn(runs, displayed);
    if (reading !== displayed) {
      // PDFium orders the pieces of a line as they are displayed, which on a turned page is backward.
      call.FPDFText_ClosePage(textPage);
      call.FPDFPage_SetRotation(handle, reading);
      textPage = call.FPDFText_LoadPage(handle);
      call.FPDFPage_SetRotation(handle, displayed);
      runs = readTextRuns(engine, textPage);
    }
    call.FPDF_GetPageBoundingBox(handle, scratch);
    const box = {
      left: engine.float(0),
      top: engine.float(1),
      right: engine.float(2),
      bottom: engine.float(3),
    };
    const frame = frameOf(box, reading);
    const sheet = rectThrough(frame, box.left, box.top, box.right, box.bottom);
    const drawings = readDrawings(engine, handle, frame);
    const page: RawPage = {
      pageNumber,
      source: 'Embedded',
      width: widthOf(sheet),
      height: heightOf(sheet),
      turn: ((displayed - reading + 4) % 4) as Turn,
      words: visibleWords(engine, runs, drawings, frame, reading, sheet),
      rules: drawings.rules,
      shapes: drawings.shapes,
      pictures: drawings.pictures,
      bookmarks: outline.map(({ y, ...entry }) => ({
        ...entry,
        top: y === null || reading % 2 ? null : tenths(yOf(frame, 0, y)),
      })),
    };
    addAnnotations(engine, handle, frame, page);
    return page;
  } finally {
    call.FPDFText_ClosePage(textPage);
  }
}
