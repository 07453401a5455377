import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './run.mjs';

const TEXTS = ['@embedpdf/pdfium/LICENSE', '@embedpdf/pdfium/LICENSE.pdfium', 'tesseract.js-core/LICENSE'];

/** The engines' licences ask to travel with their binaries. */
export function writeEngineLicences() {
  const texts = TEXTS.map(
    (name) => `===== ${name}\n\n${readFileSync(join(root, 'node_modules', name), 'utf8')}`,
  );
  writeFileSync(
    join(root, 'public/engines/licences.txt'),
    [readFileSync(join(root, 'NOTICE.md'), 'utf8'), ...texts].join('\n'),
  );
}
