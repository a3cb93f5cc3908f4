import { defineConfig } from '@playwright/test';
import { createLaunchOptions } from './test/support/browser/chromium.js';

export default defineConfig({
  globalSetup: './test/support/browser/globalSetup.js',
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance', timeout: 120_000 },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000 },
  ],
  // The tests share one stack, with its clock and its stand-in bank.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  // Plain JavaScript needs no transpiling.
  build: { external: ['**/backend/**', '**/dev/**'] },
  expect: { timeout: 20_000 },
  use: {
    launchOptions: createLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
