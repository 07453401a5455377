import { estimateSecondsLeft } from '@/domain/library/importProgress';
import { IMPORT_MESSAGES, type ImportProblem } from '@/domain/library/messages';
import type { Protocol } from '@/domain/protocol/model';
import { ReadError, type OpenDocument, type ReadPage } from '@/reader/contract';
import { listReadPages, saveReadPages } from '@/repositories/pages';
import { forgetIdleResumes, setPageCount } from '@/repositories/protocols';
import { saveAssembledProtocol } from '@/repositories/reading';

import type { ImportDeps, ImportRun } from './contract';

/** A reason to stop that the user is told in the app's own words. */
export class ImportStop extends Error {
  constructor(readonly problem: ImportProblem) {
    super(IMPORT_MESSAGES[problem]);
  }
}

/** A phone may kill the reader's web view at any time. It is started again for as long as that gets on. */
const MAX_IDLE_RESTARTS = 2;

/** The stages Reading pages and Sectioning. No stored page is read again. Closes `opened`. */
export async function readDocument(
  deps: ImportDeps,
  protocol: Protocol,
  run: ImportRun,
  opened?: OpenDocument,
): Promise<void> {
  const pages = await listReadPages(deps.db, protocol.id);
  run.report({ stage: 'Reading pages', pageCount: protocol.pageCount, pagesRead: pages.length });
  let document = opened;
  for (let idleRestarts = 0; ; document = undefined) {
    const readBefore = pages.length;
    try {
      document ??= await reopen(deps, protocol);
      await readMissingPages(deps, document, pages, run);
      return await sectionDocument(deps, document, pages, run);
    } catch (error) {
      if (!(error instanceof ReadError) || run.signal.aborted) throw error;
      idleRestarts = pages.length > readBefore ? 0 : idleRestarts + 1;
      if (error.failure !== 'interrupted' || idleRestarts > MAX_IDLE_RESTARTS) {
        throw new ImportStop(error.failure);
      }
    } finally {
      await document?.close();
    }
  }
}

async function reopen({ files, reader }: ImportDeps, { fileUri }: Protocol): Promise<OpenDocument> {
  if (!(await files.list()).includes(fileUri)) throw new ImportStop('file-missing');
  return reader.open(await files.open(fileUri));
}

async function readMissingPages(
  { db, clock }: ImportDeps,
  document: OpenDocument,
  pages: ReadPage[],
  { protocolId, signal, report }: ImportRun,
): Promise<void> {
  const { pageCount } = document;
  const done = new Set(pages.map((page) => page.pageNumber));
  const missing = Array.from({ length: pageCount }, (_, index) => index + 1).filter((n) => !done.has(n));
  report({ pageCount });
  if (missing.length === 0) return;

  // Text pages come first, so the scan starts when the last of them is saved.
  let scanStart = clock.now().getTime();
  let scansDone = 0;
  await document.readPages(missing, {
    signal,
    onScansLeft: (scansLeft) => report({ scansLeft }),
    async onPages(batch) {
      await db.write(async (tx) => {
        await saveReadPages(tx, protocolId, batch);
        await forgetIdleResumes(tx, protocolId);
      });
      pages.push(...batch);
      const now = clock.now().getTime();
      scansDone += batch.filter((page) => page.source === 'OCR').length;
      if (scansDone === 0) scanStart = now;
      const secondsLeft = estimateSecondsLeft(scansDone, pageCount - pages.length, now - scanStart);
      report({ pagesRead: pages.length, secondsLeft });
    },
  });
}

async function sectionDocument(
  { db }: ImportDeps,
  document: OpenDocument,
  pages: ReadPage[],
  { protocolId, signal, report }: ImportRun,
): Promise<void> {
  if (signal.aborted) throw new ImportStop('cancelled');
  report({ stage: 'Sectioning', scansLeft: 0, secondsLeft: null });
  const assembled = await document.assemble([...pages].sort((a, b) => a.pageNumber - b.pageNumber));
  if (!assembled.passages.some((passage) => passage.sectionIndex !== null)) throw new ImportStop('no-text');
  await db.write(async (tx) => {
    await saveAssembledProtocol(tx, protocolId, assembled);
    await setPageCount(tx, protocolId, document.pageCount);
  });
}
