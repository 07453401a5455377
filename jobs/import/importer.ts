import { mayImportProtocol } from '@/domain/allowances';
import type { ImportProgress } from '@/domain/library/importProgress';
import { describeTrouble, IMPORT_MESSAGES } from '@/domain/library/messages';
import { newId } from '@/repositories/newId';
import {
  countIdleResume,
  deleteProtocolRow,
  findPendingEdition,
  forgetIdleResumes,
  getProtocol,
  listProtocols,
  listUnfinishedImports,
  setProtocolStatus,
} from '@/repositories/protocols';
import { isSectioned } from '@/repositories/reading';
import type { PickedFile } from '@/services/filesContract';

import { admitFile } from './admitFile';
import { advanceImport, recordStop } from './advanceImport';
import type { ImportDeps, ImportOptions, ImportOutcome, ImportRun } from './contract';
import { ImportStop } from './readDocument';

/** A page that brings the whole app down must not do so at every start. */
const MAX_IDLE_RESUMES = 3;

export interface ImportState extends ImportProgress {
  /** Null while it runs. */
  outcome: ImportOutcome | null;
}

const AT_START: ImportState = {
  stage: 'Copying',
  pageCount: 0,
  pagesRead: 0,
  scansLeft: 0,
  secondsLeft: null,
  outcome: null,
};

/** Runs imports, at most one per protocol, and every change to the library that could collide with one. */
export class Importer {
  private readonly running = new Map<string, { abort: AbortController; done: Promise<ImportOutcome> }>();
  private sweep: Promise<void> | undefined;

  constructor(
    private readonly deps: ImportDeps,
    private readonly onState: (protocolId: string, state: ImportState) => void = () => undefined,
  ) {}

  /** The id is known at once, though a protocol with it is stored only if the file is admitted. */
  begin(picked: PickedFile, options: ImportOptions = {}): { id: string; done: Promise<ImportOutcome> } {
    const id = newId();
    const done = this.start(id, 'Copying', async (run) => {
      await this.sweepOnce();
      if (options.replacesId) await this.removePendingEdition(options.replacesId);
      const admission = await admitFile(this.deps, id, picked, options);
      if (admission.kind === 'admitted') return advanceImport(this.deps, run, admission.document);
      return admission;
    });
    return { id, done };
  }

  /** Continue for a Draft, and Retry for a Failed protocol. */
  proceed(id: string): Promise<ImportOutcome> {
    return this.start(id, 'Reading pages', async (run) => {
      const replacesAnyway =
        (await getProtocol(this.deps.db, id))?.errorMessage === IMPORT_MESSAGES.unrelated;
      if (!(await this.reopen(id))) return { kind: 'needs-unlock' };
      return advanceImport(this.deps, { ...run, replacesAnyway });
    });
  }

  /** Leaves a Draft. A protocol that is already Ready stays so. */
  async cancel(id: string): Promise<void> {
    const job = this.running.get(id);
    job?.abort.abort();
    await Promise.all([job?.done, this.deps.generation.stop(id)]);
    if (!job) await recordStop(this.deps, id, new ImportStop('cancelled'));
  }

  async cancelAll(): Promise<void> {
    await Promise.all([...this.running.keys()].map((id) => this.cancel(id)));
  }

  /** The row goes first: a file without one is swept at the next start. */
  async remove(id: string): Promise<void> {
    const { db, files } = this.deps;
    await this.cancel(id);
    const protocol = await getProtocol(db, id);
    if (!protocol) return;
    await db.write((tx) => deleteProtocolRow(tx, id));
    await files.remove(protocol.fileUri);
  }

  /** Only one file can be on its way to replace a protocol: the latest. */
  private async removePendingEdition(replacedId: string): Promise<void> {
    const pending = await findPendingEdition(this.deps.db, replacedId);
    if (pending) await this.remove(pending.id);
  }

  /** At start, and when the connection returns. */
  async resumeAll(): Promise<void> {
    await this.sweepOnce();
    const unfinished = await listUnfinishedImports(this.deps.db);
    await Promise.all(unfinished.map(({ id }) => this.start(id, 'Reading pages', (run) => this.resume(run))));
  }

  private async resume(run: ImportRun): Promise<ImportOutcome> {
    const { db } = this.deps;
    const { protocolId } = run;
    const isStuck =
      !(await isSectioned(db, protocolId)) &&
      (await db.write((tx) => countIdleResume(tx, protocolId))) > MAX_IDLE_RESUMES;
    if (isStuck) return recordStop(this.deps, protocolId, new ImportStop('interrupted'));
    return advanceImport(this.deps, run);
  }

  /** False when a Failed protocol would need a place that another has since taken. */
  private reopen(id: string): Promise<boolean> {
    const { db, clock, unlocked } = this.deps;
    return db.write(async (tx) => {
      const protocol = await getProtocol(tx, id);
      if (!protocol || protocol.status === 'Ready') return true;
      const needsPlace = protocol.status === 'Failed' && !protocol.isSample && !protocol.replacesId;
      if (needsPlace && !mayImportProtocol(await listProtocols(tx), unlocked())) return false;
      await forgetIdleResumes(tx, id);
      await setProtocolStatus(tx, id, 'Processing', null, clock.now());
      return true;
    });
  }

  private start(
    id: string,
    stage: ImportState['stage'],
    work: (run: ImportRun) => Promise<ImportOutcome>,
  ): Promise<ImportOutcome> {
    const existing = this.running.get(id);
    if (existing) return existing.done;
    const abort = new AbortController();
    let state = AT_START;
    const report = (change: Partial<ImportState>): void => {
      state = { ...state, ...change };
      this.onState(id, state);
    };
    report({ stage });
    const done = work({ protocolId: id, signal: abort.signal, report })
      .catch((error: unknown): ImportOutcome => ({ kind: 'stalled', message: describeTrouble(error) }))
      .then((outcome) => {
        this.running.delete(id);
        report({ outcome });
        return outcome;
      });
    this.running.set(id, { abort, done });
    return done;
  }

  /** Removes files that a closed app left without a protocol. No copy starts until it is done. */
  private sweepOnce(): Promise<void> {
    const { db, files } = this.deps;
    this.sweep ??= (async () => {
      const claimed = new Set((await listProtocols(db)).map((protocol) => protocol.fileUri));
      for (const fileUri of await files.list()) if (!claimed.has(fileUri)) await files.remove(fileUri);
    })().catch(() => undefined); // A file that will not go must not block imports.
    return this.sweep;
  }
}
