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

export interface SearchHit extends StoredPassage {
  sectionTitle: string | null;
  /** The bullet that it is nested under, which often holds its condition. */
  parentText: string | null;
}

/**
 * Passages that hold one of the words, and have the others in themselves, their headings or their section's
 * title. So "pediatric epinephrine" finds a dose under a pediatric column. The closest matches come first.
 */
export async function searchPassages(
  db: SqlReader,
  protocolId: string,
  words: string[],
  limit: number,
): Promise<SearchHit[]> {
  if (words.length === 0) return [];
  const within = (text: string) =>
    words.map((_, index) => `(instr(lower(${text}), lower(?${index + 3})) > 0)`);
  const inText = within('text').join(' + ');
  const surroundings = `text || ' ' || coalesce(title, '') || json_extract(context, '$.headings', '$.population')`;
  const rows = await db.all<PassageRow & { title: string | null; parentText: string | null }>(
    `SELECT passage.*, title, (
       SELECT above.text FROM passage above
       WHERE above.protocolId = ?1 AND above.ordinal = json_extract(passage.context, '$.parent')) AS parentText
     FROM passage LEFT JOIN section ON section.id = sectionId
     WHERE passage.protocolId = ?1 AND ${inText} > 0 AND ${within(surroundings).join(' AND ')}
     ORDER BY sectionId IS NULL, ${inText} DESC, ordinal LIMIT ?2`,
    [protocolId, limit, ...words],
  );
  return rows.map((row) => ({
    ...passageFromRow(row),
    sectionId: row.sectionId,
    sectionTitle: row.title,
    parentText: row.parentText,
  }));
}

export async function listPagePassages(db: SqlReader, protocolId: string, page: number): Promise<Passage[]> {
  const rows = await db.all<PassageRow>(
    'SELECT * FROM passage WHERE protocolId = ? AND page = ? ORDER BY ordinal',
    [protocolId, page],
  );
  return rows.map(passageFromRow);
}
