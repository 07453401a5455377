import type { StudyLevel } from '@/domain/protocol/level';
import type { Passage } from '@/domain/protocol/passage';
import { tierOfLearner } from '@/domain/study/tier';
import type { SqlReader, Transaction } from '@/services/database/database';

import { newId } from './newId';

export interface SkippedChunk {
  id: string;
  sectionId: string;
  sectionTitle: string;
  passageOrdinals: number[];
  firstPage: number;
  lastPage: number;
  reason: string;
}

export async function listSkippedChunks(db: SqlReader, protocolId: string): Promise<SkippedChunk[]> {
  const rows = await db.all<Omit<SkippedChunk, 'passageOrdinals'> & { passageOrdinals: string }>(
    `SELECT skippedChunk.*, section.title AS sectionTitle
     FROM skippedChunk JOIN section ON section.id = sectionId
     WHERE section.protocolId = ? ORDER BY firstPage`,
    [protocolId],
  );
  return rows.map((row) => ({ ...row, passageOrdinals: JSON.parse(row.passageOrdinals) }));
}

export async function saveSkippedChunk(
  tx: Transaction,
  sectionId: string,
  passages: readonly Passage[],
  reason: string,
): Promise<void> {
  const pages = passages.map((passage) => passage.page);
  await tx.insert('skippedChunk', [
    {
      id: newId(),
      sectionId,
      passageOrdinals: JSON.stringify(passages.map((passage) => passage.ordinal)),
      firstPage: Math.min(...pages),
      lastPage: Math.max(...pages),
      reason,
    },
  ]);
}

/** Of these sections, or of the whole protocol. */
export async function forgetSkippedChunks(
  tx: Transaction,
  protocolId: string,
  sectionIds?: readonly string[],
): Promise<void> {
  const among = sectionIds ? `AND id IN (${sectionIds.map(() => '?').join()})` : '';
  await tx.run(
    `DELETE FROM skippedChunk WHERE sectionId IN (SELECT id FROM section WHERE protocolId = ? ${among})`,
    [protocolId, ...(sectionIds ?? [])],
  );
}

export async function forgetFruitlessOffers(tx: Transaction, protocolId: string): Promise<void> {
  await tx.run(
    'DELETE FROM fruitlessOffer WHERE sectionId IN (SELECT id FROM section WHERE protocolId = ?)',
    [protocolId],
  );
}

/** How often each passage, by its ordinal, was offered to a writer and gave nothing new. */
export async function countFruitlessOffers(
  db: SqlReader,
  protocolId: string,
  level: StudyLevel,
): Promise<Map<number, number>> {
  const rows = await db.all<{ passageOrdinal: number; times: number }>(
    `SELECT passageOrdinal, times FROM fruitlessOffer JOIN section ON section.id = sectionId
     WHERE section.protocolId = ? AND studyLevel = ?`,
    [protocolId, level],
  );
  return new Map(rows.map((row) => [row.passageOrdinal, row.times]));
}

export async function addFruitlessOffers(
  tx: Transaction,
  sectionId: string,
  level: StudyLevel,
  timesByOrdinal: ReadonlyMap<number, number>,
): Promise<void> {
  for (const [ordinal, times] of timesByOrdinal) {
    await tx.run(
      `INSERT INTO fruitlessOffer (sectionId, passageOrdinal, studyLevel, times) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET times = times + excluded.times`,
      [sectionId, ordinal, level, times],
    );
  }
}

export async function markSpreadBegun(tx: Transaction, protocolId: string, level: StudyLevel): Promise<void> {
  await tx.run('INSERT OR IGNORE INTO begunSpread SELECT id, ? FROM protocol WHERE id = ?', [
    level,
    protocolId,
  ]);
}

/** The widest of the narrower levels that the protocol's questions have been written for. */
export async function findOutgrownLevel(
  db: SqlReader,
  protocolId: string,
  level: StudyLevel,
): Promise<StudyLevel | undefined> {
  const rows = await db.all<{ studyLevel: StudyLevel }>(
    'SELECT studyLevel FROM begunSpread WHERE protocolId = ?',
    [protocolId],
  );
  return rows
    .map((row) => row.studyLevel)
    .filter((earlier) => tierOfLearner(earlier) < tierOfLearner(level))
    .sort((a, b) => tierOfLearner(b) - tierOfLearner(a))[0];
}

export async function markSpreadFinished(
  tx: Transaction,
  protocolId: string,
  level: StudyLevel,
): Promise<void> {
  await tx.run('INSERT OR IGNORE INTO finishedSpread SELECT id, ? FROM protocol WHERE id = ?', [
    level,
    protocolId,
  ]);
}

/** Ready protocols whose first questions were interrupted, or were written for another level. */
export async function listUnfinishedSpreads(db: SqlReader, level: StudyLevel): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `SELECT id FROM protocol WHERE status = 'Ready' AND replacesId IS NULL
     AND id NOT IN (SELECT protocolId FROM finishedSpread WHERE studyLevel = ?)`,
    [level],
  );
  return rows.map((row) => row.id);
}
