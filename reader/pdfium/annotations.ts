import type { RawPage } from '@/domain/layout/rawPage';
import { heightOf, holdsMiddleOf, middleY, widthOf } from '@/domain/layout/rect';
import { EMPTY_BOX, TICKED_BOX } from '@/domain/layout/symbols';
import type { Engine } from './engine';
import { rectThrough, type Matrix } from './frame';

const STRIKE_OUT = 12;
const WIDGET = 20;
const LARGEST_TICK_BOX = 24;

/** Adds what a reviewer struck out, as rules, and the tick boxes of a form, as characters. */
export function addAnnotations(engine: Engine, handle: number, frame: Matrix, page: RawPage): void {
  const { call, scratch } = engine;

  const addStrikes = (annotation: number): void => {
    const count = call.FPDFAnnot_CountAttachmentPoints(annotation);
    for (let index = 0; index < count; index++) {
      call.FPDFAnnot_GetAttachmentPoints(annotation, index, scratch);
      const struck = rectThrough(frame, engine.float(0), engine.float(1), engine.float(6), engine.float(7));
      page.rules.push({ ...struck, top: middleY(struck) - 0.5, bottom: middleY(struck) + 0.5 });
    }
  };

  const addTickBox = (annotation: number): void => {
    const state = engine.withName('AS', (key) =>
      engine.text((buffer, length) => call.FPDFAnnot_GetStringValue(annotation, key, buffer, length), 2),
    );
    call.FPDFAnnot_GetRect(annotation, scratch);
    const box = rectThrough(frame, engine.float(0), engine.float(1), engine.float(2), engine.float(3));
    const size = heightOf(box);
    if (!state || Math.max(size, widthOf(box)) > LARGEST_TICK_BOX) return;
    page.words = page.words.filter((word) => word.text.length > 1 || !holdsMiddleOf(box, word));
    page.words.push({
      ...box,
      text: state === 'Off' ? EMPTY_BOX : TICKED_BOX,
      baseline: box.bottom - size * 0.2,
      size,
      bold: false,
    });
  };

  const count = call.FPDFPage_GetAnnotCount(handle);
  for (let index = 0; index < count; index++) {
    const annotation = call.FPDFPage_GetAnnot(handle, index);
    const subtype = call.FPDFAnnot_GetSubtype(annotation);
    if (subtype === STRIKE_OUT) addStrikes(annotation);
    else if (subtype === WIDGET) addTickBox(annotation);
    call.FPDFPage_CloseAnnot(annotation);
  }
}
