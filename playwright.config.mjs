import { defineConfig } from '@playwright/test';

import { findChromium, QUIET_FLAGS } from './scripts/support/chromium.mjs';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: `test-results/${process.env.TEST_RUN ?? 'e2e'}`,
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: QUIET_FLAGS },
  },
});
