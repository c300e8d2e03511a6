import { execSync } from 'node:child_process';

/** Returns Playwright's launch options for the Chromium at CHROMIUM_PATH, or else on PATH. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--font-render-hinting=none',
    ],
  };
}
