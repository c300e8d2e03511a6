import { execFileSync } from 'node:child_process';
import nodePath from 'node:path';

export const PROJECT_DIRECTORY = nodePath.resolve(__dirname, '../..');

/** Runs a command of the Expo toolchain without network access and returns its output. */
export function runExpoTool(...commandLine: string[]): string {
  return execFileSync('npx', ['--no', '--', ...commandLine], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
  });
}
