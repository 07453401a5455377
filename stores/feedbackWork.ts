import { sendQueuedFeedback } from '@/jobs/feedbackQueue';
import { apiUrl } from '@/services/apiUrl';
import { createFeedbackClient } from '@/services/feedbackClient';
import { isOnline } from '@/services/network';

import { getDatabase } from './database';

const client = createFeedbackClient({ baseUrl: apiUrl() });

export function sendFeedback(): Promise<void> {
  return sendQueuedFeedback({ db: getDatabase(), client, isOnline });
}
