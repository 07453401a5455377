import { writeQuestions } from '@/domain/writing/writeQuestions';
import { writeScenario } from '@/domain/writing/writeScenario';

import type { Writer } from './writer';

export const builtInWriter: Writer = {
  name: 'built-in',
  // It computes on the event loop, so a second request at once would gain nothing.
  capacity: { running: 1, waiting: 64 },
  async *write(kind, context) {
    if (kind === 'questions') {
      yield* writeQuestions(context);
      return;
    }
    const scenario = writeScenario(context);
    if (scenario) yield scenario;
  },
  isReady: async () => true,
};
