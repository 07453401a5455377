import { listFeedback, setFeedbackStatus } from '@/repositories/feedback';
import type { Database } from '@/services/database/database';
import { type FeedbackClient, FeedbackRefusedError } from '@/services/feedbackClient';

export interface FeedbackDeps {
  db: Database;
  client: FeedbackClient;
  isOnline(): boolean | Promise<boolean>;
}

async function sendEach({ db, client, isOnline }: FeedbackDeps): Promise<void> {
  const tried = new Set<string>();
  while (await isOnline()) {
    // Read afresh each time, so that a report deleted in the meantime is not sent.
    const item = (await listFeedback(db)).find(({ id, status }) => status === 'Queued' && !tried.has(id));
    if (!item) return;
    tried.add(item.id);
    const status = await client.send(item.report).then(
      () => 'Sent' as const,
      (error: unknown) => (error instanceof FeedbackRefusedError ? 'Failed' : 'Queued'),
    );
    if (status !== 'Queued') await db.write((tx) => setFeedbackStatus(tx, item.id, status));
  }
}

let lastPass: Promise<unknown> = Promise.resolve();

/** Tries each queued report once. Passes never overlap, so that no report is sent twice. */
export function sendQueuedFeedback(deps: FeedbackDeps): Promise<void> {
  const pass = lastPass.then(() => sendEach(deps));
  lastPass = pass.catch(() => undefined);
  return pass;
}
