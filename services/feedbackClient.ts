import type { FeedbackReport } from '@/domain/feedback';

import { type BackendAddress, postToBackend } from './backend';

export interface FeedbackClient {
  send(report: FeedbackReport): Promise<void>;
}

/** The server read the report and will never take it. Any other failure is worth another try. */
export class FeedbackRefusedError extends Error {}

const TRY_LATER = [408, 429];

export function createFeedbackClient(address: BackendAddress): FeedbackClient {
  return {
    async send(report) {
      const { status } = await postToBackend(address, '/feedback', report);
      // Only 204: a Wi-Fi sign-in page answers anything with 200.
      if (status === 204) return;
      const isRefusal = status >= 400 && status < 500 && !TRY_LATER.includes(status);
      const message = `The server answered with status ${status}.`;
      throw isRefusal ? new FeedbackRefusedError(message) : new Error(message);
    },
  };
}
