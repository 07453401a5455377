import { mayImportProtocol } from '@/domain/allowances';
import { describeTrouble, IMPORT_MESSAGES, type ImportProblem } from '@/domain/library/messages';
import { nameFromFile } from '@/domain/library/names';
import { MAX_FILE_BYTES, MAX_PAGES } from '@/domain/protocol/model';
import { ReadError, type OpenDocument, type ReadFailure } from '@/reader/contract';
import {
  findProtocolByHash,
  getProtocol,
  insertProtocol,
  listProtocols,
  setFileUri,
} from '@/repositories/protocols';
import type { SqlReader } from '@/services/database/database';
import { fileUriFor, type PickedFile } from '@/services/filesContract';

import type { ImportDeps, ImportOptions, ImportOutcome } from './contract';

export type Admission = { kind: 'admitted'; document: OpenDocument } | ImportOutcome;

/** These save nothing. Any other fault of the file is saved as Failed. */
const REFUSALS: ReadFailure[] = ['password', 'too-many-pages', 'interrupted'];

const refuse = (problem: ImportProblem): ImportOutcome => ({
  kind: 'refused',
  message: IMPORT_MESSAGES[problem],
});

/** The Copying stage. It ends with a file and its protocol both stored, or neither. */
export async function admitFile(
  deps: ImportDeps,
  id: string,
  picked: PickedFile,
  options: ImportOptions,
): Promise<Admission> {
  try {
    return await copyAndInspect(deps, id, picked, options);
  } catch (error) {
    return { kind: 'refused', message: describeTrouble(error) };
  } finally {
    // Should this fail, the sweep at the next start does the same.
    await tidy(deps, fileUriFor(id), picked).catch(() => undefined);
  }
}

async function tidy({ db, files }: ImportDeps, fileUri: string, picked: PickedFile): Promise<void> {
  const isClaimed = (await listProtocols(db)).some((protocol) => protocol.fileUri === fileUri);
  if (!isClaimed) await files.remove(fileUri);
  await files.discard(picked);
}

async function copyAndInspect(
  deps: ImportDeps,
  id: string,
  picked: PickedFile,
  options: ImportOptions,
): Promise<Admission> {
  const { db, files, reader } = deps;
  const fileUri = fileUriFor(id);
  if (picked.size > MAX_FILE_BYTES) return refuse('too-large');
  await files.keep(picked, fileUri);
  const source = await files.open(fileUri);
  if (source.size > MAX_FILE_BYTES) return refuse('too-large');
  const fileHash = await files.sha256(fileUri);

  const obstacle = await findObstacle(deps, db, fileHash, options);
  if (obstacle?.kind === 'duplicate') await restoreLostFile(deps, obstacle.existingId, fileUri);
  if (obstacle) return obstacle;

  // Looked for again inside the write, since another import may have got there first.
  const save = (pageCount: number, failure: ReadFailure | null): Promise<ImportOutcome | null> =>
    db.write(async (tx) => {
      const lateObstacle = await findObstacle(deps, tx, fileHash, options);
      if (lateObstacle) return lateObstacle;
      const now = deps.clock.now().toISOString();
      await insertProtocol(tx, {
        id,
        name: nameFromFile(picked.name),
        agencyLabel: null,
        fileUri,
        pageCount,
        fileHash,
        status: failure ? 'Failed' : 'Processing',
        errorMessage: failure && IMPORT_MESSAGES[failure],
        isSample: options.isSample ?? false,
        replacesId: await replacedId(tx, options),
        createdAt: now,
        updatedAt: now,
      });
      return null;
    });

  let document: OpenDocument;
  try {
    document = await reader.open(source);
  } catch (error) {
    if (!(error instanceof ReadError)) throw error;
    if (REFUSALS.includes(error.failure)) return refuse(error.failure);
    return (await save(0, error.failure)) ?? { kind: 'ended' };
  }
  let admission: Admission | undefined;
  try {
    admission =
      document.pageCount > MAX_PAGES
        ? refuse('too-many-pages')
        : ((await save(document.pageCount, null)) ?? { kind: 'admitted', document });
    return admission;
  } finally {
    if (admission?.kind !== 'admitted') await document.close();
  }
}

/** The sample holds no free place, so it has none to hand on. */
async function replacedId(db: SqlReader, { replacesId }: ImportOptions): Promise<string | null> {
  const replaced = replacesId ? await getProtocol(db, replacesId) : null;
  return replaced && !replaced.isSample ? replaced.id : null;
}

async function findObstacle(
  deps: ImportDeps,
  db: SqlReader,
  fileHash: string,
  options: ImportOptions,
): Promise<ImportOutcome | null> {
  const existing = await findProtocolByHash(db, fileHash);
  if (existing) return { kind: 'duplicate', existingId: existing.id };
  if (options.isSample || (await replacedId(db, options))) return null;
  return mayImportProtocol(await listProtocols(db), deps.unlocked()) ? null : { kind: 'needs-unlock' };
}

/** A browser may clear a file and keep the database. The same file, imported again, takes its place. */
async function restoreLostFile({ db, files }: ImportDeps, id: string, copyUri: string): Promise<void> {
  const protocol = await getProtocol(db, id);
  if (protocol && !(await files.list()).includes(protocol.fileUri)) {
    await db.write((tx) => setFileUri(tx, id, copyUri));
  }
}
