import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

// Apart from the other browser tests, because each install may have to compile SQLite.
export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: '*.package.ts',
  globalSetup: '../support/setup.ts',
  outputDir: '../../test-results',
  timeout: 30 * 60_000,
});
