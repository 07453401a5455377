import type { Passage } from '@/domain/protocol/passage';
import type { SqlReader, Transaction } from '@/services/database/database';

export interface StoredPassage extends Passage {
  /** Null on covers, contents and revision logs. */
  sectionId: string | null;
}

interface PassageRow {
  ordinal: number;
  sectionId: string | null;
  page: number;
  text: string;
  context: string;
}

function passageFromRow({ ordinal, page, text, context }: PassageRow): Passage {
  return { ordinal, page, text, ...(JSON.parse(context) as Omit<Passage, 'ordinal' | 'page' | 'text'>) };
}

export function insertPassages(
  tx: Transaction,
  protocolId: string,
  passages: StoredPassage[],
): Promise<void> {
  return tx.insert(
    'passage',
    passages.map(({ ordinal, sectionId, page, text, ...context }) => ({
      protocolId,
      ordinal,
      sectionId,
      page,
      text,
      context: JSON.stringify(context),
    })),
  );
}

/** In reading order. */
export async function listSectionPassages(db: SqlReader, sectionId: string): Promise<Passage[]> {
  const rows = await db.all<PassageRow>('SELECT * FROM passage WHERE sectionId = ? ORDER BY ordinal', [
    sectionId,
  ]);
  return rows.map(passageFromRow);
}

export async function listProtocolPassages(db: SqlReader, protocolId: string): Promise<StoredPassage[]> {
  const rows = await db.all<PassageRow>('SELECT * FROM passage WHERE protocolId = ? ORDER BY ordinal', [
    protocolId,
  ]);
  return rows.map((row) => ({ ...passageFromRow(row), sectionId: row.sectionId }));
}
