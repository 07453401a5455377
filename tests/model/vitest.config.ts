import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.resolve('.') } },
  test: { include: ['tests/model/*.test.ts'], testTimeout: 20 * 60_000, hookTimeout: 120_000 },
});
