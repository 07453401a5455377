import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in these files' names. */
const HASHED_FILE = /[.-][0-9a-f]{32}\./;

export async function addWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const forever = HASHED_FILE.test(path.basename(file));
      response.setHeader('Cache-Control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('Vary', 'Accept-Encoding');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    // A missing script must fail as missing, not arrive as a page.
    const isAppRoute = ['GET', 'HEAD'].includes(request.method) && !path.posix.extname(pathname);
    if (isAppRoute) return reply.sendFile('index.html');
    return reply.code(404).send({ error: 'Not found.' });
  });
}
