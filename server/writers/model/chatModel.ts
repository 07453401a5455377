import OpenAI, { APIError } from 'openai';
import { z } from 'zod';

import { Refusal } from '@/server/refusal';
import type { ModelSettings } from '@/server/settings';

/** One kind of job for the model. All of it opens every prompt unchanged, so the server can cache it. */
export interface Task<Input, Reply> {
  name: string;
  instructions: string;
  examples: [Input, Reply][];
  reply(input: Input): z.ZodType<Reply>;
  maxTokens: number;
  temperature: number;
}

export interface ChatModel {
  /** Null if the reply is not of the task's shape. Throws a 503 `Refusal` if there is no reply. */
  ask<Input, Reply>(task: Task<Input, Reply>, input: Input, signal: AbortSignal): Promise<Reply | null>;
  isReady(): Promise<boolean>;
}

/**
 * Protocol text travels only as a JSON string in a user's turn. Model servers read markers such as
 * `<|im_start|>` and `[INST]` as a change of speaker wherever they stand, so those are broken up.
 */
export function asData(input: unknown): string {
  return JSON.stringify(input, (_key, value) =>
    typeof value === 'string'
      ? value.replace(/<(?=[|｜/\p{L}])/gu, '< ').replace(/\[(?=\/?[A-Z_]{4,}\])/g, '[ ')
      : value,
  );
}

function readReply<Reply>(schema: z.ZodType<Reply>, content: string | null | undefined): Reply | null {
  try {
    return schema.parse(JSON.parse(content ?? ''));
  } catch {
    return null;
  }
}

export function createChatClient({ url, apiKey }: ModelSettings): OpenAI {
  // Each is stated, or the library would take it from OPENAI_* variables meant for another service.
  return new OpenAI({
    baseURL: url,
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
    // llama-server drops a kept connection just as the next request goes out on it.
    defaultHeaders: { Connection: 'close' },
  });
}

export function connectModel(settings: ModelSettings): ChatModel {
  const client = createChatClient(settings);
  return {
    async ask(task, input, signal) {
      const schema = task.reply(input);
      const completion = await client.chat.completions
        .create(
          {
            model: settings.name,
            messages: [
              { role: 'system', content: task.instructions },
              ...task.examples.flatMap(([given, reply]) => [
                { role: 'user' as const, content: asData(given) },
                { role: 'assistant' as const, content: JSON.stringify(reply) },
              ]),
              { role: 'user', content: asData(input) },
            ],
            response_format: {
              type: 'json_schema',
              json_schema: { name: task.name, strict: true, schema: z.toJSONSchema(schema) },
            },
            max_tokens: task.maxTokens,
            temperature: task.temperature,
          },
          // The library leaves a listener on each signal that it is given.
          { signal: AbortSignal.any([signal]) },
        )
        .catch((error: unknown) => {
          // The model server's own message may quote the prompt, so only its status is passed on.
          const status = error instanceof APIError ? error.status : undefined;
          throw new Refusal(
            503,
            status ? `The model server answered ${status}.` : 'The model is not answering.',
          );
        });
      if (!Array.isArray(completion?.choices))
        throw new Refusal(503, 'MODEL_URL is not a chat-completions server.');
      return readReply(schema, completion.choices[0]?.message?.content);
    },

    isReady: () =>
      client.models.list({ timeout: 3000 }).then(
        () => true,
        () => false,
      ),
  };
}
