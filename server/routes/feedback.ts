import type { FastifyInstance } from 'fastify';

import { feedbackReportSchema } from '@/domain/feedback';
import { saveFeedback } from '@/server/feedbackFile';
import type { Settings } from '@/server/settings';

import { parseBody } from './parseBody';

const BODY_LIMIT = 24 * 1024;

export function addFeedbackRoute(app: FastifyInstance, settings: Settings): void {
  const limits = { bodyLimit: BODY_LIMIT, config: { rateLimit: { max: settings.feedbackPerMinute } } };
  app.post('/feedback', limits, async (request, reply) => {
    const { device, ...report } = parseBody(feedbackReportSchema, request.body);
    await saveFeedback(settings.dataDir, {
      receivedAt: new Date().toISOString(),
      ...report,
      device: report.includeDevice ? device : undefined,
    });
    return reply.code(204).send();
  });
}
