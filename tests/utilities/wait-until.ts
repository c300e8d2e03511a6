import { setTimeout } from 'node:timers/promises';

export async function waitUntil(isSatisfied: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) throw new Error(`${isSatisfied} was not satisfied within ${timeoutMs} ms`);
    await setTimeout(5);
  }
}
