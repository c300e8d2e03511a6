import { createId } from '@/lib/create-id';
import { createIntent, type Intent } from '@/lib/intent/intent';
import type { Runtime } from '@/lib/runtime/runtime';

import { renderApp } from './render-app';
import type { TestPhone } from './test-phone';

/** Opens the Result screen on a request with this intent, asked now or, as from history, at `createdAt`. */
export async function renderReply(phone: TestPhone, intent: Partial<Intent>, createdAt?: number): Promise<Runtime> {
  const runtime = await phone.startTestRuntime();
  const query = {
    id: createId(),
    text: 'request',
    language: 'en',
    viaVoice: false,
    intent: createIntent(intent),
    createdAt: createdAt ?? Date.now(),
  } as const;
  return renderApp(phone, { name: 'Result', params: { query } }, runtime);
}
