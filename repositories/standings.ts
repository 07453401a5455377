import type { Category } from '@/domain/protocol/model';
import { tierOfLearner } from '@/domain/study/tier';
import type { Tally } from '@/domain/study/weakness';
import type { SqlReader, SqlValue } from '@/services/database/database';

import type { Coverage, StudyScope } from './progress';

/** How one section stands. Its tally is of all time. */
export interface Standing extends Tally, Coverage {
  sectionId: string;
  title: string;
  category: Category;
  protocolId: string;
  protocolName: string;
  position: number;
  /** The last 20 results, oldest first. */
  recent: boolean[];
}

const WEAKEST_SHOWN = 5;

export function resultsFromColumn(recent: string): boolean[] {
  return [...recent].reverse().map((mark) => mark === '1');
}

async function selectStandings(
  db: SqlReader,
  { protocolId, level }: StudyScope,
  clause: string,
  params: SqlValue[],
): Promise<Standing[]> {
  // CROSS JOIN holds the order of the tables, so that a LIMIT ends the walk along an index.
  const rows = await db.all<Omit<Standing, 'recent'> & { recent: string }>(
    `SELECT sectionId, title, s.category, s.protocolId, name AS protocolName, position,
       answered, correct, unseen, learning, known, recent
     FROM sectionStanding s
     CROSS JOIN section ON section.id = sectionId CROSS JOIN protocol ON protocol.id = s.protocolId
     WHERE pool > 0 AND tier = ? ${protocolId ? 'AND s.protocolId = ?' : ''} ${clause}`,
    [tierOfLearner(level), ...(protocolId ? [protocolId] : []), ...params],
  );
  return rows.map((row) => ({ ...row, recent: resultsFromColumn(row.recent) }));
}

const WEAKEST_FIRST = 'ORDER BY rank, answered DESC, s.rowid LIMIT ?';

/** Weakest first, then those with too few answers, none, and no questions. */
export function listStandings(
  db: SqlReader,
  scope: StudyScope,
  { category = null, limit = -1 }: { category?: Category | null; limit?: number } = {},
): Promise<Standing[]> {
  const clause = `AND s.category = coalesce(?, s.category) ${WEAKEST_FIRST}`;
  return selectStandings(db, scope, clause, [category, limit]);
}

/** Of the sections with enough answers and at least one recent miss. */
export function listWeakest(db: SqlReader, scope: StudyScope): Promise<Standing[]> {
  return selectStandings(db, scope, `AND rank < 1 ${WEAKEST_FIRST}`, [WEAKEST_SHOWN]);
}

/** A section that is out of study is absent. */
export function listStandingsOf(
  db: SqlReader,
  level: StudyScope['level'],
  sectionIds: string[],
): Promise<Standing[]> {
  const clause = `AND sectionId IN (${sectionIds.map(() => '?').join()}) ORDER BY position`;
  return selectStandings(db, { protocolId: null, level }, clause, sectionIds);
}
