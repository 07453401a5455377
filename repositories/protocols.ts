import type { Protocol, ProtocolStatus } from '@/domain/protocol/model';
import type { SqlReader, Transaction } from '@/services/database/database';

const COLUMNS = `id, name, agencyLabel, fileUri, pageCount, fileHash, status, errorMessage, isSample,
  replacesId, createdAt, updatedAt`;

async function selectProtocols(db: SqlReader, clause: string, params: string[] = []): Promise<Protocol[]> {
  const rows = await db.all<Protocol>(`SELECT ${COLUMNS} FROM protocol ${clause}`, params);
  return rows.map((row) => ({ ...row, isSample: Boolean(row.isSample) }));
}

export async function getProtocol(db: SqlReader, id: string): Promise<Protocol | null> {
  return (await selectProtocols(db, 'WHERE id = ?', [id]))[0] ?? null;
}

export async function findProtocolByHash(db: SqlReader, fileHash: string): Promise<Protocol | null> {
  return (await selectProtocols(db, 'WHERE fileHash = ?', [fileHash]))[0] ?? null;
}

/** The newer edition that is on its way to replace a protocol, or that failed to. There is at most one. */
export async function findPendingEdition(db: SqlReader, id: string): Promise<Protocol | null> {
  return (await selectProtocols(db, 'WHERE replacesId = ?', [id]))[0] ?? null;
}

/** Newest first, with the sample last. */
export function listProtocols(db: SqlReader): Promise<Protocol[]> {
  return selectProtocols(db, 'ORDER BY isSample, createdAt DESC, id DESC');
}

/** Imports that stopped without the user asking: the app was closed, or the connection went. */
export function listUnfinishedImports(db: SqlReader): Promise<Protocol[]> {
  return selectProtocols(
    db,
    `WHERE status = 'Processing' OR (status = 'Ready' AND replacesId IS NOT NULL)
       OR id IN (SELECT protocolId FROM edition WHERE NOT changesWritten) ORDER BY id`,
  );
}

export function insertProtocol(tx: Transaction, protocol: Protocol): Promise<void> {
  return tx.insert('protocol', [{ ...protocol }]);
}

export async function setProtocolStatus(
  tx: Transaction,
  id: string,
  status: ProtocolStatus,
  errorMessage: string | null,
  now: Date,
): Promise<void> {
  await tx.run('UPDATE protocol SET status = ?, errorMessage = ?, updatedAt = ? WHERE id = ?', [
    status,
    errorMessage,
    now.toISOString(),
    id,
  ]);
}

export async function setPageCount(tx: Transaction, id: string, pageCount: number): Promise<void> {
  await tx.run('UPDATE protocol SET pageCount = ? WHERE id = ?', [pageCount, id]);
}

export async function setFileUri(tx: Transaction, id: string, fileUri: string): Promise<void> {
  await tx.run('UPDATE protocol SET fileUri = ? WHERE id = ?', [fileUri, id]);
}

/** Counts one more resumed import, and gives how many in a row have saved no page. */
export async function countIdleResume(tx: Transaction, id: string): Promise<number> {
  const row = await tx.first<{ idleResumes: number }>(
    'UPDATE protocol SET idleResumes = idleResumes + 1 WHERE id = ? RETURNING idleResumes',
    [id],
  );
  return row?.idleResumes ?? 0;
}

export async function forgetIdleResumes(tx: Transaction, id: string): Promise<void> {
  await tx.run('UPDATE protocol SET idleResumes = 0 WHERE id = ?', [id]);
}

export async function renameProtocol(
  tx: Transaction,
  id: string,
  { name, agencyLabel }: Pick<Protocol, 'name' | 'agencyLabel'>,
  now: Date,
): Promise<void> {
  await tx.run('UPDATE protocol SET name = ?, agencyLabel = ?, namedByUser = 1, updatedAt = ? WHERE id = ?', [
    name,
    agencyLabel,
    now.toISOString(),
    id,
  ]);
}

/** What the document calls itself never overwrites what the user typed. */
export async function suggestProtocolName(
  tx: Transaction,
  id: string,
  name: string | null,
  agencyLabel: string | null,
): Promise<void> {
  await tx.run(
    'UPDATE protocol SET name = coalesce(?, name), agencyLabel = ? WHERE id = ? AND NOT namedByUser',
    [name, agencyLabel, id],
  );
}

/** Everything that belongs to it goes by cascade. Its file is the caller's to remove. */
export async function deleteProtocolRow(tx: Transaction, id: string): Promise<void> {
  await tx.run('DELETE FROM protocol WHERE id = ?', [id]);
}
