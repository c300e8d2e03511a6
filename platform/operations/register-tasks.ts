import type { Runtime } from '@/lib/runtime/runtime';

export function registerOperationsTasks(_runtimePromise: Promise<Runtime>): void {}
