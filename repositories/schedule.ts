import type { LocalDate } from '@/domain/study/localDate';
import { reschedule, type Schedule } from '@/domain/study/schedule';
import type { Transaction } from '@/services/database/database';

/** Call it before the answer is stored: only a question's first answer of a day moves its schedule. */
export async function scheduleAfterAnswer(
  tx: Transaction,
  questionId: string,
  correct: boolean,
  today: LocalDate,
): Promise<void> {
  if (await tx.first('SELECT 1 FROM answer WHERE questionId = ? AND localDate = ?', [questionId, today])) {
    await tx.run('UPDATE card SET missedLast = missedLast OR ?, askFirst = 0 WHERE questionId = ?', [
      !correct,
      questionId,
    ]);
    return;
  }
  const previous = await tx.first<Schedule>(
    'SELECT stability, difficulty, lastDate, due, mastery FROM card WHERE questionId = ? AND due IS NOT NULL',
    [questionId],
  );
  const next = reschedule(previous, correct, today);
  await tx.run(
    `UPDATE card SET stability = ?, difficulty = ?, lastDate = ?, due = ?, mastery = ?, missedLast = ?, askFirst = 0
     WHERE questionId = ?`,
    [next.stability, next.difficulty, next.lastDate, next.due, next.mastery, !correct, questionId],
  );
}
