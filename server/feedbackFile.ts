import { mkdir, open, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { feedbackReportSchema } from '@/domain/feedback';

import { Refusal } from './refusal';

/** Anyone may send feedback, so it must not be able to fill the disk. */
export const MAX_FEEDBACK_FILE_BYTES = 100 * 1024 * 1024;

const receivedSchema = feedbackReportSchema.extend({ receivedAt: z.string() });
export type ReceivedFeedback = z.infer<typeof receivedSchema>;

export function feedbackPath(dataDir: string): string {
  return path.join(dataDir, 'feedback.jsonl');
}

/** Resolves once the report is on disk. */
export async function saveFeedback(dataDir: string, report: ReceivedFeedback): Promise<void> {
  await mkdir(dataDir, { recursive: true });
  const file = await open(feedbackPath(dataDir), 'a', 0o600);
  try {
    if ((await file.stat()).size >= MAX_FEEDBACK_FILE_BYTES) {
      throw new Refusal(507, 'The feedback file is full. Try again later.');
    }
    // The line break comes first, so that a line cut short by a crash cannot spoil this one.
    await file.appendFile(`\n${JSON.stringify(report)}`);
    await file.sync();
  } finally {
    await file.close();
  }
}

/** Oldest first. A line cut short by a crash was never answered with 204, and is passed over. */
export async function loadFeedback(dataDir: string): Promise<ReceivedFeedback[]> {
  const text = await readFile(feedbackPath(dataDir), 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return '';
    throw error;
  });
  return text.split('\n').flatMap((line) => {
    try {
      return [receivedSchema.parse(JSON.parse(line))];
    } catch {
      return [];
    }
  });
}
