import { create } from 'zustand';

import { feedbackReportSchema, type FeedbackReport } from '@/domain/feedback';

export const feedbackFormSchema = feedbackReportSchema.omit({ device: true });
export type FeedbackDraft = Omit<FeedbackReport, 'device'>;

export const EMPTY_DRAFT: FeedbackDraft = { type: 'Bug', text: '', includeDevice: false };

/** What was typed is still there after a look at another screen. */
export const feedbackDraft = create<FeedbackDraft>(() => EMPTY_DRAFT);
