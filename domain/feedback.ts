import { z } from 'zod';

export const feedbackReportSchema = z.strictObject({
  type: z.enum(['Bug', 'Feedback']),
  text: z.string().trim().min(10, 'Write at least 10 characters.').max(2000, 'Keep it to 2000 characters.'),
  includeDevice: z.boolean(),
  device: z.record(z.string().max(40), z.string().max(200)).optional(),
});
export type FeedbackReport = z.infer<typeof feedbackReportSchema>;
