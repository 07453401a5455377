import type { Section } from '@/domain/protocol/model';
import type { SqlReader, Transaction } from '@/services/database/database';

const COLUMNS = 'id, protocolId, title, extractedTitle, category, startPage, endPage, excluded';

const sectionFromRow = (row: Section): Section => ({ ...row, excluded: Boolean(row.excluded) });

/** In the document's order, including those left out of study. */
export async function listSections(db: SqlReader, protocolId: string): Promise<Section[]> {
  const rows = await db.all<Section>(
    `SELECT ${COLUMNS} FROM section WHERE protocolId = ? ORDER BY position`,
    [protocolId],
  );
  return rows.map(sectionFromRow);
}

export async function getSection(db: SqlReader, id: string): Promise<Section | null> {
  const row = await db.first<Section>(`SELECT ${COLUMNS} FROM section WHERE id = ?`, [id]);
  return row && sectionFromRow(row);
}

export function insertSections(tx: Transaction, sections: Section[]): Promise<void> {
  return tx.insert(
    'section',
    sections.map((section, position) => ({ ...section, position })),
  );
}

export type SectionEdit = Pick<Section, 'title' | 'category' | 'excluded'>;

export async function editSection(tx: Transaction, id: string, edit: SectionEdit): Promise<void> {
  await tx.run('UPDATE section SET title = ?, category = ?, excluded = ? WHERE id = ?', [
    edit.title,
    edit.category,
    edit.excluded,
    id,
  ]);
}
