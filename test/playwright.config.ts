import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@/dev/servers/browser';
import { addressOf, TEST_STACK } from '@/dev/servers/stacks';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../.local/test/results',
  globalSetup: './e2e/support/setup.ts',
  reporter: 'list',
  workers: 2,
  // The Firestore emulator can stall for seconds late in a run. A test that needs its retry is reported as flaky.
  retries: 1,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: addressOf(TEST_STACK.ports.app),
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
