import type { PageText } from '@/domain/protocol/model';
import type { ReadPage } from '@/reader/contract';
import type { SqlReader, Transaction } from '@/services/database/database';

export async function saveReadPages(tx: Transaction, protocolId: string, pages: ReadPage[]): Promise<void> {
  await tx.insert(
    'readPage',
    pages.map(({ pageNumber, source, layout }) => ({ protocolId, pageNumber, source, layout })),
  );
}

export function listReadPages(db: SqlReader, protocolId: string): Promise<ReadPage[]> {
  return db.all('SELECT pageNumber, source, layout FROM readPage WHERE protocolId = ? ORDER BY pageNumber', [
    protocolId,
  ]);
}

export async function clearReadPages(tx: Transaction, protocolId: string): Promise<void> {
  await tx.run('DELETE FROM readPage WHERE protocolId = ?', [protocolId]);
}

export function insertPageTexts(tx: Transaction, protocolId: string, pages: PageText[]): Promise<void> {
  return tx.insert(
    'pageText',
    pages.map(({ pageNumber, text, source }) => ({
      id: `${protocolId}-${pageNumber}`,
      protocolId,
      pageNumber,
      text,
      source,
    })),
  );
}

export function listPageTexts(db: SqlReader, protocolId: string): Promise<PageText[]> {
  return db.all('SELECT pageNumber, text, source FROM pageText WHERE protocolId = ? ORDER BY pageNumber', [
    protocolId,
  ]);
}

export async function listScannedPages(db: SqlReader, protocolId: string): Promise<number[]> {
  const rows = await db.all<{ pageNumber: number }>(
    `SELECT pageNumber FROM pageText WHERE protocolId = ? AND source = 'OCR' ORDER BY pageNumber`,
    [protocolId],
  );
  return rows.map((row) => row.pageNumber);
}
