import type { Runtime } from '@/lib/runtime/runtime';

export function registerAssistantTasks(_runtimePromise: Promise<Runtime>): void {}
