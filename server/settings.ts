import { homedir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { readLocalModel } from './localModel';

export interface ModelSettings {
  /** The base of an OpenAI-compatible API, such as `http://127.0.0.1:8080/v1`. */
  url: string;
  name: string;
  apiKey: string | null;
  /** How many requests the model server works on at once. */
  concurrency: number;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  webDir: string;
  trustedProxies: string[];
  allowedOrigins: string[];
  generatePerMinute: number;
  feedbackPerMinute: number;
  /** From a request's arrival to its answer. The app gives up at 30 seconds. */
  answerWithinMs: number;
  model: ModelSettings | null;
}

type Environment = Record<string, string | undefined>;

const count = (fallback: number) => z.coerce.number().int().min(1).default(fallback);
const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4310),
    // This file runs from server/, or bundled from dist/.
    WEB_DIR: z.string().default(path.join(__dirname, '..', 'dist', 'web')),
    TRUSTED_PROXIES: list,
    ALLOWED_ORIGINS: list,
    GENERATE_PER_MINUTE: count(1200),
    FEEDBACK_PER_MINUTE: count(30),
    ANSWER_WITHIN_MS: count(25_000),
    MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_CONCURRENCY: count(1),
  })
  .refine((env) => !env.MODEL_URL === !env.MODEL_NAME, 'Set MODEL_URL and MODEL_NAME together.');

export function dataDirOf(env: Environment): string {
  return path.resolve(env.DATA_DIR || path.join(homedir(), '.protocol-quiz-study'));
}

/** Throws with a message for the operator if a setting is wrong. An empty value counts as unset. */
export function readSettings(env: Environment): Settings {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!parsed.success) throw new Error(`A setting is wrong.\n${z.prettifyError(parsed.error)}`);
  const given = parsed.data;
  const dataDir = dataDirOf(env);
  const model =
    given.MODEL_URL && given.MODEL_NAME
      ? { url: given.MODEL_URL, name: given.MODEL_NAME, apiKey: given.MODEL_API_KEY ?? null }
      : readLocalModel(dataDir);
  return {
    host: given.HOST,
    port: given.PORT,
    dataDir,
    webDir: path.resolve(given.WEB_DIR),
    trustedProxies: given.TRUSTED_PROXIES,
    allowedOrigins: given.ALLOWED_ORIGINS,
    generatePerMinute: given.GENERATE_PER_MINUTE,
    feedbackPerMinute: given.FEEDBACK_PER_MINUTE,
    answerWithinMs: given.ANSWER_WITHIN_MS,
    model: model && { ...model, concurrency: given.MODEL_CONCURRENCY },
  };
}
