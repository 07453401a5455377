import { describeTrouble, IMPORT_MESSAGES, type ImportProblem } from '@/domain/library/messages';
import type { OpenDocument } from '@/reader/contract';
import { clearReadPages } from '@/repositories/pages';
import { getProtocol, setProtocolStatus } from '@/repositories/protocols';
import { isSectioned } from '@/repositories/reading';

import type { ImportDeps, ImportOutcome, ImportRun } from './contract';
import { ImportStop, readDocument } from './readDocument';
import { replaceEdition, writeOnChanges } from './replaceEdition';

/** The file is not at fault, so these leave a Draft to continue. */
const PASSING_PROBLEMS: ImportProblem[] = ['cancelled', 'interrupted', 'file-missing', 'unrelated'];

/** Takes a stored protocol through whichever stages it has left. Never rejects. */
export async function advanceImport(
  deps: ImportDeps,
  run: ImportRun,
  opened?: OpenDocument,
): Promise<ImportOutcome> {
  try {
    await runStages(deps, run, opened);
    if (run.signal.aborted) throw new ImportStop('cancelled');
    return { kind: 'ended' };
  } catch (error) {
    return recordStop(deps, run.protocolId, run.signal.aborted ? new ImportStop('cancelled') : error);
  }
}

async function runStages(deps: ImportDeps, run: ImportRun, opened?: OpenDocument): Promise<void> {
  const { protocolId, signal, report } = run;
  const protocol = await getProtocol(deps.db, protocolId);
  if (!protocol) return;
  if (!(await isSectioned(deps.db, protocolId))) await readDocument(deps, protocol, run, opened);
  if (signal.aborted) return;
  report({ stage: 'Generating' });
  if (!(await replaceEdition(deps, run))) return;
  await writeOnChanges(deps, run);
  if (!signal.aborted) await deps.generation.spread(protocolId, signal);
}

export async function recordStop(
  { db, clock }: ImportDeps,
  protocolId: string,
  error: unknown,
): Promise<ImportOutcome> {
  const problem = error instanceof ImportStop ? error.problem : null;
  const message = problem ? IMPORT_MESSAGES[problem] : describeTrouble(error);
  const failed = problem !== null && !PASSING_PROBLEMS.includes(problem);
  try {
    const isRecorded = await db.write(async (tx) => {
      const protocol = await getProtocol(tx, protocolId);
      // An edition is not yet in use, whatever its questions, until it has taken the old one's place.
      const isWaitingEdition = protocol?.status === 'Ready' && protocol.replacesId !== null;
      if (protocol?.status !== 'Processing' && !isWaitingEdition) return false;
      // So that Retry reads the file afresh.
      if (failed) await clearReadPages(tx, protocolId);
      await setProtocolStatus(tx, protocolId, failed ? 'Failed' : 'Draft', message, clock.now());
      return true;
    });
    return isRecorded || problem === 'cancelled' ? { kind: 'ended' } : { kind: 'stalled', message };
  } catch {
    return { kind: 'stalled', message };
  }
}
