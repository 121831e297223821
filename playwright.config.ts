import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/test-results',
  forbidOnly: true,
  fullyParallel: true,
  // A test that passes on the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: process.env.CI ? '75%' : undefined,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000,
    },
  ],
});
