import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

// Measurements, not tests: `node scripts/playwright.mjs --config e2e/timings`.
export default defineConfig({
  ...baseConfig,
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../build/test-results',
  workers: 1,
  timeout: 900_000,
  projects: [{name: 'timings', testMatch: '*.timings.ts'}],
});
