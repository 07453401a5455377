import type { FeedbackReport } from '@/domain/feedback';
import type { SqlReader, Transaction } from '@/services/database/database';

import { newId } from './newId';

export type FeedbackStatus = 'Queued' | 'Sent' | 'Failed';

export interface FeedbackItem {
  id: string;
  report: FeedbackReport;
  status: FeedbackStatus;
  createdAt: string;
}

interface FeedbackRow extends Omit<FeedbackItem, 'report'>, Pick<FeedbackReport, 'type' | 'text'> {
  includeDevice: number;
  device: string | null;
}

/** Device details are not even stored unless the user chose to include them. */
export function queueFeedback(tx: Transaction, report: FeedbackReport, now: Date): Promise<void> {
  const { type, text, includeDevice } = report;
  const device = includeDevice && report.device ? JSON.stringify(report.device) : null;
  return tx.insert('feedbackItem', [
    { id: newId(), type, text, includeDevice, device, status: 'Queued', createdAt: now.toISOString() },
  ]);
}

/** Oldest first. */
export async function listFeedback(db: SqlReader): Promise<FeedbackItem[]> {
  const rows = await db.all<FeedbackRow>('SELECT * FROM feedbackItem ORDER BY rowid');
  return rows.map(({ type, text, includeDevice, device, ...item }) => ({
    ...item,
    report: {
      type,
      text,
      includeDevice: Boolean(includeDevice),
      ...(device && { device: JSON.parse(device) }),
    },
  }));
}

export async function setFeedbackStatus(tx: Transaction, id: string, status: FeedbackStatus): Promise<void> {
  await tx.run('UPDATE feedbackItem SET status = ? WHERE id = ?', [status, id]);
}
