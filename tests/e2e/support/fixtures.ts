import { test as base, expect } from '@playwright/test';

import { startBackend, type Backend } from '@/tests/support/backendProcess';

/** Each test gets the real backend to itself, and fails on an uncaught error or a request to another origin. */
export const test = base.extend<{ backend: Backend }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  backend: async ({}, provide) => {
    const backend = await startBackend();
    await provide(backend);
    await backend.stop();
  },
  baseURL: ({ backend }, provide) => provide(backend.url),
  context: async ({ context, backend }, provide) => {
    const faults: string[] = [];
    context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
    context.on(
      'console',
      (line) => line.text().includes('Content Security Policy') && faults.push(line.text()),
    );
    context.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(backend.url))
        faults.push(request.url());
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
