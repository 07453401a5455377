import type { z } from 'zod';

import { Refusal } from '@/server/refusal';

const REASONS_SHOWN = 3;

export function parseBody<T>(schema: z.ZodType<T>, body: unknown): T {
  const parsed = schema.safeParse(body);
  if (parsed.success) return parsed.data;
  const reasons = parsed.error.issues
    .slice(0, REASONS_SHOWN)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`.slice(0, 200));
  throw new Refusal(400, reasons.join('; '));
}
