import { fittedName } from '@/domain/library/names';
import type { Section } from '@/domain/protocol/model';
import type { AssembledProtocol, Finding } from '@/domain/reading/assembled';
import type { SqlReader, Transaction } from '@/services/database/database';

import { newId } from './newId';
import { clearReadPages, insertPageTexts } from './pages';
import { insertPassages } from './passages';
import { suggestProtocolName } from './protocols';
import { insertSections } from './sections';

/** Stores a whole document in place of its unsorted pages. From here on its sections are fixed. */
export async function saveAssembledProtocol(
  tx: Transaction,
  protocolId: string,
  assembled: AssembledProtocol,
): Promise<Section[]> {
  const sections = assembled.sections.map(({ title, category, startPage, endPage }) => ({
    id: newId(),
    protocolId,
    title,
    extractedTitle: title,
    category,
    startPage,
    endPage,
    excluded: false,
  }));
  // First, so that their space is used again.
  await clearReadPages(tx, protocolId);
  await insertPageTexts(tx, protocolId, assembled.pages);
  await insertSections(tx, sections);
  await insertPassages(
    tx,
    protocolId,
    assembled.passages.map(({ sectionIndex, ...passage }) => ({
      ...passage,
      sectionId: sections[sectionIndex ?? -1]?.id ?? null,
    })),
  );
  await tx.insert(
    'finding',
    assembled.findings.map(({ kind, page, detail }) => ({ protocolId, kind, page, detail })),
  );
  await suggestProtocolName(
    tx,
    protocolId,
    fittedName(assembled.suggestedName),
    fittedName(assembled.suggestedAgency),
  );
  return sections;
}

export async function isSectioned(db: SqlReader, protocolId: string): Promise<boolean> {
  return (await db.first('SELECT 1 FROM section WHERE protocolId = ? LIMIT 1', [protocolId])) !== null;
}

export function listFindings(db: SqlReader, protocolId: string): Promise<Finding[]> {
  return db.all('SELECT kind, page, detail FROM finding WHERE protocolId = ? ORDER BY page, rowid', [
    protocolId,
  ]);
}
