import type { Runtime } from '@/lib/runtime/runtime';

export function registerSystemEntryTasks(_runtimePromise: Promise<Runtime>): void {}
