import type { StudyLevel } from '@/domain/protocol/level';
import type { Protocol } from '@/domain/protocol/model';
import type { SqlReader } from '@/services/database/database';

import { getCoverageByProtocol, type Coverage } from './progress';
import { getProtocol, listProtocols } from './protocols';
import { countQuestions } from './questions';

/** A protocol as Home lists it. Its cost does not grow with the protocol or its history. */
export interface ListedProtocol extends Protocol {
  coverage: Coverage;
}

export async function listLibrary(db: SqlReader, level: StudyLevel): Promise<ListedProtocol[]> {
  const coverage = await getCoverageByProtocol(db, level);
  return (await listProtocols(db)).map((protocol) => ({
    ...protocol,
    coverage: coverage.get(protocol.id) ?? { unseen: 0, learning: 0, known: 0 },
  }));
}

/** How far an import has come, by what is stored. */
export interface ProtocolSummary extends Protocol {
  pagesRead: number;
  pagesScanned: number;
  sectionCount: number;
  questionCount: number;
  /** It took an older edition's place. */
  isNewEdition: boolean;
}

export async function getProtocolSummary(
  db: SqlReader,
  id: string,
  level: StudyLevel,
): Promise<ProtocolSummary | null> {
  const protocol = await getProtocol(db, id);
  if (!protocol) return null;
  const counts = await db.first<Omit<ProtocolSummary, keyof Protocol | 'questionCount'>>(
    `SELECT count(*) AS pagesRead, total(source = 'OCR') AS pagesScanned,
       (SELECT count(*) FROM section WHERE protocolId = ?1) AS sectionCount,
       EXISTS (SELECT 1 FROM edition WHERE protocolId = ?1) AS isNewEdition
     FROM (SELECT source FROM readPage WHERE protocolId = ?1
           UNION ALL SELECT source FROM pageText WHERE protocolId = ?1)`,
    [id],
  );
  return {
    ...protocol,
    ...counts!,
    isNewEdition: Boolean(counts?.isNewEdition),
    questionCount: await countQuestions(db, id, level),
  };
}
