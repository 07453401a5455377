import { z } from 'zod';

import { CATEGORIES } from '@/domain/protocol/model';

export const MAX_CHUNK_CHARACTERS = 6000;
export const MAX_CHUNKS_PER_REQUEST = 8;

const text = z.string().trim().min(1);
const page = z.int().min(1);

export const generateRequestSchema = z.strictObject({
  kind: z.enum(['questions', 'scenario']),
  sectionTitle: text.max(300),
  category: z.enum(CATEGORIES),
  chunks: z
    .array(z.strictObject({ page, text: z.string().min(1).max(MAX_CHUNK_CHARACTERS) }))
    .min(1)
    .max(MAX_CHUNKS_PER_REQUEST),
});
export type GenerateRequest = z.infer<typeof generateRequestSchema>;

const writer = z.enum(['model', 'built-in']);
export type WriterName = z.infer<typeof writer>;

const sourced = {
  sourcePage: page,
  /** A verbatim run of the page's text. */
  sourceQuote: text,
  /** The inputs of a weight-based sum. */
  computed: z
    .object({
      perKg: z.number().positive(),
      weightKg: z.number().positive(),
      max: z.number().positive().optional(),
    })
    .optional(),
};

export const questionItemSchema = z
  .object({
    type: z.enum(['MCQ', 'TrueFalse']),
    stem: text,
    options: z.array(text),
    correctIndex: z.int().min(0),
    explanation: text,
    writer,
    ...sourced,
  })
  .refine((item) => item.options.length === (item.type === 'MCQ' ? 4 : 2), 'Wrong number of options')
  .refine((item) => item.correctIndex < item.options.length, 'correctIndex is out of range');
export type QuestionItem = z.infer<typeof questionItemSchema>;

export const stageSchema = z
  .object({
    vitals: text,
    prompt: text,
    choices: z.array(text).min(3).max(5),
    bestIndex: z.int().min(0),
    feedback: text,
    ...sourced,
  })
  .refine((stage) => stage.bestIndex < stage.choices.length, 'bestIndex is out of range');
export type Stage = z.infer<typeof stageSchema>;

export const scenarioItemSchema = z.object({
  title: text,
  dispatch: text,
  stages: z.array(stageSchema).min(1),
  writer,
});
export type ScenarioItem = z.infer<typeof scenarioItemSchema>;

/** `POST /generate` answers with a JSON array of these. */
export type Item = QuestionItem | ScenarioItem;
