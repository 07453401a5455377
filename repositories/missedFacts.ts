import type { Stage } from '@/domain/generation/contract';
import type { StudyLevel } from '@/domain/protocol/level';
import { tierOfLearner } from '@/domain/study/tier';
import type { SqlReader } from '@/services/database/database';

/** A question, or a stage of a scenario, that has been answered wrongly. */
export interface MissedFact {
  key: string;
  questionId: string | null;
  stem: string;
  /** The latest wrong choice. */
  given: string;
  right: string;
  sourcePage: number;
  sourceQuote: string;
  misses: number;
  attempts: number;
  rightLastTime: boolean;
}

interface MissRow {
  key: string;
  questionId: string | null;
  misses: number;
  attempts: number;
  rightLastTime: number;
  chosenIndex: number;
  /** The question, or the stage, in a stage's shape. */
  asked: string;
}

/** Those still being missed come first, then the most often missed. */
export async function listMissedFacts(
  db: SqlReader,
  sectionId: string,
  level: StudyLevel,
): Promise<MissedFact[]> {
  const rows = await db.all<MissRow>(
    `WITH tried AS (
       SELECT coalesce(questionId, scenarioId || ':' || stageIndex) AS key, scenarioId, count(*) AS attempts,
         sum(NOT correct) AS misses, max(seq) AS lastSeq, max(seq) FILTER (WHERE NOT correct) AS lastMissSeq
       FROM answer LEFT JOIN scenarioRun ON scenarioRun.id = scenarioRunId
       WHERE sectionId = ? AND tier <= ? AND NOT flagged AND NOT retired GROUP BY 1 HAVING key IS NOT NULL)
     SELECT key, questionId, misses, attempts, lastSeq > lastMissSeq AS rightLastTime, chosenIndex,
       coalesce(json_extract(stages, '$[' || stageIndex || ']'), json_object(
         'prompt', stem, 'choices', json(options), 'bestIndex', correctIndex,
         'sourcePage', sourcePage, 'sourceQuote', sourceQuote)) AS asked
     FROM tried JOIN answer ON seq = lastMissSeq
     LEFT JOIN question ON question.id = questionId LEFT JOIN scenario ON scenario.id = scenarioId
     ORDER BY rightLastTime, misses DESC, lastMissSeq DESC`,
    [sectionId, tierOfLearner(level)],
  );
  return rows.map(({ asked, chosenIndex, ...row }) => {
    const { vitals, prompt, choices, bestIndex, sourcePage, sourceQuote }: Stage = JSON.parse(asked);
    return {
      ...row,
      rightLastTime: Boolean(row.rightLastTime),
      stem: [vitals, prompt].filter(Boolean).join('\n'),
      given: choices[chosenIndex] ?? '',
      right: choices[bestIndex] ?? '',
      sourcePage,
      sourceQuote,
    };
  });
}
