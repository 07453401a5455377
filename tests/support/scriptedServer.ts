import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export interface Received {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  raw: string;
  body: any;
}
export type Answer = (response: ServerResponse, request: Received) => unknown;

export const status =
  (code: number, headers = {}): Answer =>
  (response) =>
    response.writeHead(code, headers).end();
export const json =
  (value: unknown): Answer =>
  (response) =>
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(value));
export const hang: Answer = () => undefined;
export const dropConnection: Answer = (response) => response.destroy();

/** Real HTTP on loopback, for one test. Requests get the answers pushed onto `script`, then the usual one. */
export async function startScriptedServer(usual: Answer) {
  const received: Received[] = [];
  const script: Answer[] = [];
  const server = createServer(async (request, response) => {
    const raw = await text(request);
    const { method, url, headers } = request;
    const entry = { method, url, headers, raw, body: JSON.parse(raw) };
    received.push(entry);
    await (script.shift() ?? usual)(response, entry);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, received, script };
}
