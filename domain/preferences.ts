import { z } from 'zod';

import { STUDY_LEVELS } from '@/domain/protocol/level';

export const DAILY_GOAL = { min: 5, max: 100, usual: 10 } as const;

export const preferencesSchema = z.object({
  dailyGoal: z.int().min(DAILY_GOAL.min).max(DAILY_GOAL.max).default(DAILY_GOAL.usual),
  /** Local time, as HH:mm. */
  reminderTime: z.string().nullable().default(null),
  /** Null until the user has been asked. */
  studyLevel: z.enum(STUDY_LEVELS).nullable().default(null),
  /** Local date, as YYYY-MM-DD. */
  lastFreeScenarioDate: z.string().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
