import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export interface ModelCall {
  task: string;
  /** The last user's turn, parsed. */
  input: Record<string, any>;
  messages: { role: string; content: string }[];
  headers: IncomingHttpHeaders;
  /** The backend hung up before there was a reply. */
  abandoned: boolean;
}

/** The reply's text, or an HTTP status to fail with. */
type Respond = (call: ModelCall) => string | number | Promise<string | number>;

export const never = () => new Promise<never>(() => {});

/** A chat-completions server on loopback, with the settings that point the backend at it. */
export async function startModelServer(respond: Respond) {
  const calls: ModelCall[] = [];
  const server = createServer(async (request, response) => {
    response.setHeader('content-type', 'application/json');
    if (request.method === 'GET') return response.end('{"object":"list","data":[]}');
    const body = (await json(request).catch(() => null)) as any;
    if (!body) return;
    const call: ModelCall = {
      task: body.response_format.json_schema.name,
      input: JSON.parse(body.messages.at(-1).content),
      messages: body.messages,
      headers: request.headers,
      abandoned: false,
    };
    calls.push(call);
    response.on('close', () => (call.abandoned = !response.writableEnded));
    const reply = await respond(call);
    if (typeof reply === 'string') {
      return response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content: reply } }] }));
    }
    response.statusCode = reply;
    response.end(JSON.stringify({ error: { message: `Could not read ${body.messages.at(-1).content}` } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => {
    server.close();
    server.closeAllConnections();
  };
  onTestFinished(stop);
  const env = {
    MODEL_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    MODEL_NAME: 'test',
  };
  return { env, calls, stop };
}
