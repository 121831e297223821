import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

// Measurements, not tests: `npm run bench:app`.
export default defineConfig({
  ...baseConfig,
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../build/test-results',
  workers: 1,
  timeout: 900_000,
  projects: [{name: 'timings', testMatch: '*.timings.ts'}],
});
