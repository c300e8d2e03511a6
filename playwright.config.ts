import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/host/chromium-options';

const port = process.env.PREVIEW_PORT ?? '8099';

export default defineConfig({
  tsconfig: './tsconfig.json',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 3,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'tests/e2e', testMatch: '*.flow.ts' },
    { name: 'screenshots', testDir: 'tests/screenshots', testMatch: '*.screenshots.ts' },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://localhost:${port}`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
