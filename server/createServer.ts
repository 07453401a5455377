import { createHmac, randomBytes } from 'node:crypto';

import fastifyCors from '@fastify/cors';
import fastifyRateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';

import { Refusal } from './refusal';
import { addFeedbackRoute } from './routes/feedback';
import { addGenerationRoutes } from './routes/generation';
import { addWebApp } from './routes/web';
import type { Settings } from './settings';
import { writerFromSettings } from './writers/fromSettings';
import type { Writer } from './writers/writer';

// No cross-origin isolation: expo-sqlite needs SharedArrayBuffer only for its synchronous calls.
const SECURITY_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval' blob:",
    "worker-src 'self' blob:",
    "connect-src 'self' blob: data:",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/** An error's message may quote the text that was being read, so only its kind and place are logged. */
function logFault(error: Error): void {
  const frames = (error.stack ?? '').replace(error.message, '');
  console.error(`A request failed: ${(error as NodeJS.ErrnoException).code ?? ''} ${frames}`);
}

export async function createServer(
  settings: Settings,
  writer: Writer = writerFromSettings(settings),
): Promise<FastifyInstance> {
  // Fastify's request log stays off, because it records addresses.
  const app = Fastify({
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: 30_000,
  });

  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    reply.headers(SECURITY_HEADERS);
    // Or a connection that was busy at shutdown would keep the process alive for its keep-alive time.
    if (closing) reply.header('Connection', 'close');
  });

  app.setErrorHandler<FastifyError | Refusal>((error, _request, reply) => {
    const status = error.statusCode ?? 500;
    if (error instanceof Refusal && error.retryAfterSeconds) {
      reply.header('Retry-After', error.retryAfterSeconds);
    }
    if (error instanceof Refusal || status < 500) return reply.code(status).send({ error: error.message });
    logFault(error);
    return reply.code(500).send({ error: 'The server failed. Try again later.' });
  });

  if (settings.allowedOrigins.length > 0) {
    await app.register(fastifyCors, { origin: settings.allowedOrigins, exposedHeaders: ['Retry-After'] });
  }
  const salt = randomBytes(16);
  await app.register(fastifyRateLimit, {
    global: false,
    timeWindow: 60_000,
    keyGenerator: (request) => createHmac('sha256', salt).update(String(request.ip)).digest('base64'),
  });

  addGenerationRoutes(app, settings, writer);
  addFeedbackRoute(app, settings);
  await addWebApp(app, settings.webDir);
  return app;
}
