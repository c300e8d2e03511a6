import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = process.env.PREVIEW_PORT ?? '8099';
const executablePath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  tsconfig: './tsconfig.json',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--font-render-hinting=none',
      ],
    },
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
